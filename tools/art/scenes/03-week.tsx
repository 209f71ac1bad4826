// A walk through a rapeseed field in low evening sun. Shiratama follows a butterfly as the local train passes.
import { Kinako, Shiratama } from '../mascots';
import { Ladybird } from '../props/Ladybird';
import { LocalTrainCar } from '../props/LocalTrain';
import { Rapeseed } from '../props/Rapeseed';
import {
  Band,
  Cloud,
  createLine,
  createRange,
  createStroke,
  getCurvePoint,
  Glow,
  GradientPath,
  GrassTufts,
  GroundShadow,
  Hill,
  LightRays,
  OUTLINE_COLOR,
  Place,
  Radial,
  Scatter,
  Sky,
  Tree,
  type Placement,
} from '../scenery';

export const accentColor = '#2F7D4A';
export const textColor = '#1E4638';
export const backgroundColor = '#F8EFB4';

const SUN = { x: 200, y: 98 };
const BLOSSOM_TONES = ['#F2A6BE', '#F9C4D2', '#FFE4E8'];

function Distance() {
  return (
    <>
      <Sky colors={['#86D2D6', '#BCE8DC', '#FFE8B4', '#FFC68C']} bottom={160} />
      <Glow {...SUN} radius={110} radiusY={70} color="#FFF8D0" opacity={1} />
      <circle cx={SUN.x} cy={SUN.y} r={13} fill="#FFFEF0" />
      <Cloud x={300} y={58} scale={0.9} color="#FFFBEC" shadeColor="#FFE2B8" />
      <Cloud x={384} y={80} scale={0.75} color="#FFFBEC" shadeColor="#FFE2B8" />
      <Cloud x={56} y={46} scale={0.8} color="#FFFBEC" shadeColor="#FFE2B8" opacity={0.7} />
      <Hill ridge={[140, 132, 128, 112, 104]} bottom={170} colors={['#8FCFC0', '#E4F0C0']} />
      <LightRays {...SUN} angles={[-160, -128, -96, -62, -30]} length={190} opacity={0.4} />
      <Hill ridge={[152, 148, 141, 130, 134]} bottom={170} colors={['#96D08C', '#DCEC94']} />
    </>
  );
}

function Railway() {
  return (
    <>
      {[192, 216, 242, 270, 300, 332, 362].map((x, index) => (
        <Tree key={x} seed={x} x={x} y={145} scale={1.05 + index * 0.1} colors={BLOSSOM_TONES} />
      ))}
      <LocalTrainCar x={196} y={152} scale={0.78} />
      <LocalTrainCar x={242} y={152} scale={0.78} />
      <path d="M0 152.6H390" stroke="#C4CC78" strokeWidth={1.4} />
    </>
  );
}

function Field() {
  return (
    <>
      <Band top={153} bottom={290} colors={['#FFEB70', '#F2D63E', '#A8CC5A', backgroundColor, backgroundColor]} />
      <Scatter seed={2} count={200} area={{ x: 0, y: 158, width: 390, height: 22 }} scaleRange={[0.6, 1.3]}>
        {(random) => <ellipse rx={2.6} ry={1.4} fill={random.pickItem(['#FFF6A6', '#FFF6A6', '#EBC52A', '#C4D458'])} />}
      </Scatter>
      <Scatter
        seed={4}
        count={90}
        area={{ x: 0, y: 184, width: 390, height: 14 }}
        scaleRange={[0.42, 0.56]}
        maxRotation={8}
      >
        <Rapeseed />
      </Scatter>
      <GradientPath d="M120 216Q170 196 250 193T392 190V222H120Z" colors={['#FBE8BC', '#E9C894']} />
      <GrassTufts seed={5} count={22} area={{ x: 190, y: 193, width: 200, height: 3 }} color="#6CAE54" />
      <Scatter
        seed={7}
        count={26}
        area={{ x: 0, y: 216, width: 176, height: 16 }}
        scaleRange={[0.75, 1]}
        maxRotation={10}
      >
        <Rapeseed />
      </Scatter>
    </>
  );
}

/** Sized for Kinako's slots. */
function Floret({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <Radial count={4}>
        <circle cy={-5} r={4.8} fill={color} {...createStroke(OUTLINE_COLOR, 1.6)} />
      </Radial>
      <circle r={3.4} fill="#F2A02A" />
    </Place>
  );
}

function FlowerCrown() {
  return (
    <>
      <path d="M54 54Q100 26 146 54" {...createLine('#4F9E4E', 7)} />
      {createRange(7).map((index) => {
        const [x, y] = getCurvePoint([54, 54], [100, 26], [146, 54], index / 6);
        return <Floret key={index} x={x} y={y} rotation={index * 20} color={index % 2 === 0 ? '#FFDF38' : '#FFFFFF'} />;
      })}
    </>
  );
}

function Bouquet() {
  return (
    <Place rotation={-14}>
      <path d="M0 0L-7 26M0 0V28M0 0L7 26" {...createLine('#3F8A46', 4)} />
      {[-50, -22, 18, 46].map((rotation) => (
        <Place key={rotation} y={-8} rotation={rotation}>
          <path d="M0 0Q-20-30 0-56Q20-30 0 0Z" fill="#4F9E4E" {...createStroke(OUTLINE_COLOR, 2.4)} />
        </Place>
      ))}
      <Place y={-42}>
        <Radial count={5}>
          <Floret y={-15} color="#FFDF38" />
        </Radial>
        <Floret color="#FFFFFF" />
      </Place>
      <path d="M0-13L-16-21V-5ZM0-13L16-21V-5Z" fill="#F2688E" {...createStroke(OUTLINE_COLOR, 2.4)} />
    </Place>
  );
}

function CabbageButterfly({ color = '#FFFFFF', ...placement }: Placement & { color?: string }) {
  return (
    <Place {...placement}>
      {[false, true].map((mirrored) => (
        <Place key={String(mirrored)} mirrored={mirrored}>
          <path d="M0 0C2-9 12-11 10-3Q9 0 5 1C11 4 5 10 0 2Z" fill={color} {...createStroke(OUTLINE_COLOR, 0.8)} />
          <circle cx={6} cy={-3.6} r={1} fill="#7A7078" />
          <path d="M0-3Q1-7 2.6-8" {...createLine(OUTLINE_COLOR, 0.6)} />
        </Place>
      ))}
      <path d="M0-3V4" {...createLine(OUTLINE_COLOR, 1.6)} />
    </Place>
  );
}

function Walkers() {
  return (
    <>
      <GroundShadow x={318} y={206} width={72} />
      <Kinako
        x={316}
        y={206}
        pose="walking"
        expression="happy"
        gaze="upLeft"
        headTilt={6}
        headwear={<FlowerCrown />}
        outfit={{ kind: 'coat', color: '#6AAEDE', trimColor: '#FFFFFF' }}
        bootColor="#EE7A68"
        leftPaw={[16, 166]}
        leftProp={<Bouquet />}
        rightPaw={[122, 166]}
      />
      <GroundShadow x={212} y={207} width={34} />
      <Shiratama x={210} y={204} scale={0.3} pose="hopping" gaze="upLeft" expression="surprised" scarfColor="#7CC06A" />
      <CabbageButterfly x={164} y={170} rotation={-24} />
      <CabbageButterfly x={258} y={90} rotation={24} scale={0.8} color="#FFF0A0" />
      <Rapeseed x={372} y={222} rotation={-4} scale={1.1} />
      <Rapeseed x={386} y={224} scale={1.5} />
    </>
  );
}

/** Tsukushi, the spore shoot of the horsetail. */
function Horsetail(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M0 0V-24" {...createLine('#F3D9AC', 3)} />
      <path d="M-2-7l2 2l2-2M-2-16l2 2l2-2" {...createLine('#8A5A3A', 1.4)} />
      <ellipse cy={-29} rx={3.6} ry={7} fill="#C8925A" />
      <path d="M-2.4-32H2.4M-3-29H3M-2.4-26H2.4" stroke="#8A5A3A" strokeWidth={0.9} strokeDasharray="1.2 .7" />
    </Place>
  );
}

function Footer() {
  return (
    <>
      <Hill ridge={[786, 792, 784, 790]} bottom={844} colors={['#C6E08A', '#8CC466']} />
      <Hill ridge={[812, 806, 812, 808]} bottom={844} colors={['#A6D474', '#80C064']} />
      <GrassTufts seed={3} count={36} area={{ x: 0, y: 818, width: 390, height: 26 }} color="#4C964C" />
      {[22, 148, 278, 386].map((x) => (
        <Place key={x} x={x} y={832}>
          <Rapeseed x={-16} rotation={-10} scale={1.1} />
          <Rapeseed x={18} rotation={9} scale={1.15} />
          <Rapeseed y={4} scale={1.45} />
        </Place>
      ))}
      {[74, 202].map((x) => (
        <Place key={x} x={x} y={828}>
          <Horsetail rotation={-10} scale={0.8} />
          <Horsetail x={11} />
          <Horsetail x={22} rotation={12} scale={0.7} />
        </Place>
      ))}
      <CabbageButterfly x={104} y={782} rotation={20} />
      <CabbageButterfly x={234} y={783} rotation={-18} scale={0.85} color="#CDE8FA" />
      <Ladybird x={114} y={818} rotation={40} />
    </>
  );
}

export function Picture() {
  return (
    <>
      <Distance />
      <Railway />
      <Field />
      <Walkers />
      <Footer />
    </>
  );
}
