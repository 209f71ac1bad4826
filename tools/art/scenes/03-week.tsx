// A rapeseed field in low evening sun. Shiratama leads the way after a butterfly as the local train passes.
import { Kinako, Shiratama } from '../mascots';
import { LocalTrainCar } from '../props/LocalTrain';
import { Rapeseed } from '../props/Rapeseed';
import {
  Band,
  Cloud,
  createLine,
  createStroke,
  EYE_COLOR,
  Glow,
  GrassTufts,
  Hill,
  KINAKO_OUTLINE,
  OUTLINE_COLOR,
  Place,
  Scatter,
  Sky,
  type Placement,
} from '../scenery';

export const accentColor = '#2F7D4A';
export const textColor = '#1E4638';
export const backgroundColor = '#F8EFB4';

const SUN = { x: 182, y: 122 };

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
      <Hill ridge={[152, 148, 141, 130, 134]} bottom={170} colors={['#96D08C', '#DCEC94']} />
    </>
  );
}

function Railway() {
  return (
    <>
      <LocalTrainCar x={198} y={150} scale={0.75} />
      <LocalTrainCar x={242} y={150} scale={0.75} />
      <path d="M0 150.6H390" stroke="#C4CC78" strokeWidth={1.4} />
      <Band top={151} bottom={290} colors={['#FFEB70', '#F2D63E', '#A8CC5A', backgroundColor, backgroundColor]} />
      <Scatter seed={2} count={200} area={{ x: 0, y: 157, width: 390, height: 22 }} scaleRange={[0.6, 1.3]}>
        {(random) => <ellipse rx={2.6} ry={1.4} fill={random.pickItem(['#FFF6A6', '#FFF6A6', '#EBC52A', '#C4D458'])} />}
      </Scatter>
      <Scatter
        seed={4}
        count={70}
        area={{ x: 0, y: 186, width: 390, height: 16 }}
        scaleRange={[0.45, 0.62]}
        maxRotation={8}
      >
        <Rapeseed />
      </Scatter>
    </>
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

function Beret() {
  return (
    <>
      <path d="M104 22l3-10" {...createLine(OUTLINE_COLOR, 5)} />
      <path d="M70 46C52 30 84 16 108 20C136 22 152 46 130 50Q100 40 70 46Z" fill="#EE7A68" {...KINAKO_OUTLINE} />
    </>
  );
}

function Walkers() {
  return (
    <>
      <Kinako
        x={322}
        y={197}
        scale={0.54}
        pose="jumping"
        rotation={-3}
        expression="happy"
        gaze="upLeft"
        headwear={<Beret />}
        outfit={{ kind: 'coat', color: '#6AAEDE', trimColor: '#FFFFFF' }}
        bootColor="#EE7A68"
        leftPaw={[22, 130]}
        rightPaw={[186, 140]}
        rightProp={
          <>
            {[18, -2].map((rotation) => (
              <Rapeseed key={rotation} y={18} rotation={rotation} scale={rotation > 0 ? 1.8 : 2.3} />
            ))}
          </>
        }
      />
      <Shiratama x={238} y={122} scale={0.28} pose="flying" scarfColor="#7CC06A" />
      <CabbageButterfly x={199} y={86} rotation={-24} scale={0.9} />
      <CabbageButterfly x={272} y={82} rotation={24} scale={0.6} color="#FFF0A0" />
    </>
  );
}

function Ladybird(placement: Placement) {
  return (
    <Place {...placement}>
      <circle cy={-4.4} r={2.6} fill={EYE_COLOR} />
      <circle r={4.8} fill="#E8483C" {...createStroke(OUTLINE_COLOR, 0.8)} />
      <path d="M0-4.6V4.6" stroke={EYE_COLOR} strokeWidth={0.7} />
      <path d="M-2.4-1.4h.01M2.4-1.4h.01M-2 2h.01M2 2h.01" {...createLine(EYE_COLOR, 1.7)} />
    </Place>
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
      <Walkers />
      <Scatter
        seed={7}
        count={46}
        area={{ x: 0, y: 222, width: 390, height: 12 }}
        scaleRange={[0.75, 0.95]}
        maxRotation={10}
      >
        <Rapeseed />
      </Scatter>
      <Footer />
    </>
  );
}
