// Kinako shades Shiratama with a sunflower parasol, on a morning walk through the field.
import { Kinako, Shiratama, type Outfit } from '../mascots';
import { Ladybird } from '../props/Ladybird';
import { MugiwaraHat } from '../props/MugiwaraHat';
import { DistantSunflower, Sunflower, SunflowerHead, SunflowerLeaf } from '../props/Sunflower';
import {
  Band,
  Cloud,
  CloudBank,
  createLine,
  createRange,
  Glow,
  GrassTufts,
  GroundShadow,
  Hill,
  LightRays,
  OUTLINE_COLOR,
  Place,
  Radial,
  Scatter,
  Sky,
  type Placement,
} from '../scenery';

export const accentColor = '#B95700';
export const textColor = '#4A3410';
export const backgroundColor = '#FBEBAE';

const SMOCK: Outfit = {
  kind: 'coat',
  color: '#6DB4E8',
  trimColor: '#FFFFFF',
  pattern: 'checks',
  patternColor: '#B5DDF7',
};

function Windmill(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-7 0L-4-22H4L7 0Z" fill="#FFFDF4" />
      <path d="M-6-21Q0-32 6-21ZM-2 0V-6H2V0Z" fill="#DB7F66" />
      <Place y={-22} rotation={28}>
        <Radial count={4}>
          <path d="M0 0V-17h4.5v12H0" fill="#FFFFFF" stroke="#B58F6E" strokeWidth={0.8} />
        </Radial>
      </Place>
    </Place>
  );
}

function Distance() {
  return (
    <>
      <Sky colors={['#8FD6DC', '#C4EBDD', '#FFF6C8', '#FFEBA8']} bottom={170} />
      <Glow x={60} y={110} radius={150} color="#FFFDE6" opacity={0.95} />
      <LightRays x={40} y={130} angles={[-72, -54, -38, -24, -11]} length={380} opacity={0.5} />
      <Cloud x={270} y={72} scale={0.8} shadeColor="#FBF3D0" />
      <Cloud x={324} y={58} scale={0.5} shadeColor="#FBF3D0" opacity={0.9} />
      <Hill ridge={[150, 146, 136, 126, 134]} bottom={170} colors={['#AED6C4', '#E1EEBC']} />
      <Windmill x={181} y={154} scale={0.7} />
      <Hill ridge={[156, 153, 151, 146]} bottom={215} colors={['#FFE26A', '#A9CB58', '#6BAE52', '#5BA552']} />
      <Scatter seed={2} count={150} area={{ x: 0, y: 158, width: 390, height: 8 }} scaleRange={[0.2, 0.3]}>
        <DistantSunflower />
      </Scatter>
      <Scatter seed={3} count={70} area={{ x: 0, y: 167, width: 390, height: 10 }} scaleRange={[0.4, 0.55]}>
        <DistantSunflower />
      </Scatter>
    </>
  );
}

function FieldPath() {
  return (
    <>
      <Scatter
        seed={6}
        count={70}
        area={{ x: 0, y: 183, width: 390, height: 10 }}
        scaleRange={[0.4, 0.6]}
        maxRotation={40}
      >
        {(random, index) => (
          <SunflowerLeaf mirrored={index % 2 === 0} color={random.pickItem(['#79BB58', '#4C9448'])} />
        )}
      </Scatter>
      <Hill ridge={[197, 193, 190, 192]} bottom={290} colors={['#F3D595', '#F9E6AE', backgroundColor]} />
      <GrassTufts seed={5} count={30} area={{ x: 0, y: 195, width: 390, height: 2 }} color="#6BAE52" />
      <Scatter seed={9} count={16} area={{ x: 0, y: 200, width: 390, height: 11 }} scaleRange={[0.6, 1.2]}>
        <ellipse rx={2.2} ry={1} fill="#DDB878" />
      </Scatter>
      <Sunflower x={6} y={174} scale={0.62} height={36} />
      <Sunflower x={130} y={172} scale={0.66} rotation={-6} height={34} />
      <Sunflower x={160} y={172} scale={0.52} rotation={6} height={44} />
      <Sunflower x={384} y={66} scale={1.1} rotation={-3} height={116} />
      <Sunflower x={356} y={96} scale={0.85} rotation={-6} height={114} />
      <Sunflower x={382} y={140} scale={0.95} rotation={4} height={56} />
    </>
  );
}

/** Sized for Kinako's paw slot. */
function SunflowerParasol() {
  const stem = 'M5 26Q0-60-56-88';
  return (
    <>
      <SunflowerLeaf x={-6} y={-28} scale={1.3} rotation={-6} mirrored color="#4C9448" />
      <path d={stem} {...createLine(OUTLINE_COLOR, 10)} />
      <path d={stem} {...createLine('#6BB556', 5)} />
      <SunflowerHead x={-58} y={-88} scale={2.2} outlineColor={OUTLINE_COLOR} />
    </>
  );
}

function Footer() {
  return (
    <>
      <Band top={750} bottom={844} colors={[backgroundColor, '#D5E79A']} />
      <CloudBank seed={4} y={844} height={52} color="#B3D67E" />
      <CloudBank seed={7} y={848} height={34} color="#8CC268" />
      {createRange(9).map((index) => (
        <Sunflower key={index} x={2 + index * 46} y={index % 2 === 0 ? 786 : 812} scale={0.5} height={120} />
      ))}
      {createRange(8).map((index) => (
        <Sunflower
          key={index}
          x={25 + index * 46}
          y={index % 2 === 0 ? 800 : 793}
          scale={index % 3 === 0 ? 0.92 : 0.78}
          rotation={index % 2 === 0 ? -7 : 6}
          height={70}
        />
      ))}
      <Ladybird x={173} y={791} rotation={-30} />
    </>
  );
}

export function Picture() {
  return (
    <>
      <Distance />
      <FieldPath />
      <GroundShadow x={312} y={205} width={78} />
      <GroundShadow x={224} y={205} width={60} />
      <Kinako
        x={306}
        y={206}
        scale={0.55}
        pose="walking"
        gaze="downLeft"
        headTilt={4}
        outfit={SMOCK}
        expression="happy"
        headwear={<MugiwaraHat x={100} y={51} scale={0.8} ribbonColor="#E8605A" outlineWidth={4} />}
        leftPaw={[22, 142]}
        leftProp={<SunflowerParasol />}
      />
      <Shiratama
        x={220}
        y={203}
        scale={0.3}
        pose="hopping"
        wings="down"
        gaze="up"
        expression="surprised"
        headwear={<MugiwaraHat x={102} y={76} scale={0.8} rotation={4} ribbonColor="#4F9BDB" outlineWidth={6} />}
      />
      <Footer />
    </>
  );
}
