// The first walk to school along an avenue of cherry trees, in early sun. Shiratama leads with the crossing flag.
import { Kinako, Shiratama } from '../mascots';
import { Randoseru } from '../props/Randoseru';
import { SakuraTree } from '../props/SakuraTree';
import { SchoolBuilding } from '../props/SchoolBuilding';
import {
  Band,
  CloudBank,
  createLine,
  createRange,
  createStroke,
  Foliage,
  Glow,
  GradientPath,
  GroundShadow,
  KINAKO_OUTLINE,
  LightRays,
  OUTLINE_COLOR,
  Place,
  Radial,
  SakuraBlossom,
  SakuraPetal,
  Scatter,
  SHIRATAMA_OUTLINE,
  Sky,
  type Placement,
} from '../scenery';

export const accentColor = '#C93A32';
export const textColor = '#5E2A26';
export const backgroundColor = '#FAE8CF';

const SCHOOL_YELLOW = '#FFD53E';
const NEAR_TONES = ['#F0A0AE', '#F8BAC2', '#FDD3D4', '#FFE9E4'];
const FAR_TONES = ['#F7C1C4', '#FBD2D0', '#FEE4DE'];
const SUNLIT_TONES = ['#FBD0CB', '#FDDBD4', '#FFE7DE'];
const CRAYON_COLORS = ['#E8564E', '#F59A42', '#F9CF45', '#7DBE68', '#56A6DA', '#9A7FD0', '#F291B2'];

function Distance() {
  return (
    <>
      <Sky colors={['#FFF3D6', '#CFEAEC', '#FFF4D8']} bottom={156} />
      <CloudBank seed={4} y={152} height={34} color="#C5E0BC" />
      <Band top={150} bottom={290} colors={['#D3E6A4', '#A6CF82', backgroundColor]} />
      <SchoolBuilding x={222} y={151} scale={0.98} />
      <GradientPath d="M208 151H236L420 204V290H-20V226Z" colors={['#FFF3DC', '#F0D0AC', backgroundColor]} />
      <path d="M208 151L-20 226M236 151L420 204" {...createLine('#FFF9EC', 2.4)} />
      {[158, 166, 178, 196].map((y) => (
        <Glow
          key={y}
          x={222 - (y - 151) * 1.6}
          y={y}
          radius={(y - 146) * 2.4}
          radiusY={(y - 144) / 7}
          color="#C58F9C"
          opacity={0.5}
        />
      ))}
      <Scatter
        seed={3}
        count={46}
        area={{ x: 120, y: 180, width: 270, height: 34 }}
        scaleRange={[0.7, 1.3]}
        maxRotation={20}
      >
        <ellipse rx={2.4} ry={1} fill="#F5A5B5" />
      </Scatter>
    </>
  );
}

function Avenue() {
  return (
    <>
      <SakuraTree seed={1} x={170} y={157} scale={0.3} colors={FAR_TONES} trunkColor="#D3AC9A" />
      <SakuraTree seed={5} x={130} y={169} scale={0.5} colors={SUNLIT_TONES} trunkColor="#DDB5A0" />
      <SakuraTree seed={9} x={66} y={189} scale={0.78} colors={SUNLIT_TONES} trunkColor="#DDB5A0" />
      <SakuraTree seed={13} x={-4} y={212} scale={1.15} colors={FAR_TONES} trunkColor="#DDB5A0" />
      <Glow x={62} y={104} radius={150} radiusY={76} color="#FFF4DE" opacity={1} />
      <Glow x={80} y={128} radius={130} radiusY={50} color="#FFF4DE" opacity={1} />
      <Glow x={30} y={120} radius={110} radiusY={60} color="#FFF4DE" opacity={0.8} />
      <SakuraTree seed={17} x={276} y={157} scale={0.3} colors={FAR_TONES} trunkColor="#C9A08E" />
      <SakuraTree seed={21} x={304} y={165} scale={0.52} colors={FAR_TONES} trunkColor="#B98F7C" />
      <SakuraTree seed={25} x={342} y={176} scale={0.85} colors={NEAR_TONES} trunkColor="#A67C68" blossomCount={22} />
      <SakuraTree seed={29} x={394} y={194} scale={1.2} colors={NEAR_TONES} trunkColor="#92685A" blossomCount={30} />
      <Foliage seed={2} x={150} y={4} width={190} height={62} colors={FAR_TONES} clumpRadius={8} />
      <Foliage seed={6} x={268} y={8} width={150} height={70} colors={NEAR_TONES} clumpRadius={8} />
      <Scatter
        seed={8}
        count={40}
        area={{ x: 0, y: 0, width: 330, height: 38 }}
        scaleRange={[0.35, 0.6]}
        maxRotation={36}
      >
        <SakuraBlossom />
      </Scatter>
      <LightRays x={70} y={10} angles={[24, 33, 43, 54]} length={300} opacity={0.55} />
    </>
  );
}

function Verges() {
  const shrubs = [
    [172, 159, 0.5],
    [152, 165, 0.6],
    [130, 172, 0.75],
    [100, 182, 0.9],
    [66, 193, 1.1],
    [4, 210, 1.4],
    [392, 196, 0.8],
  ] as const;
  return shrubs.map(([x, y, scale]) => (
    <Place key={x} x={x} y={y} scale={scale}>
      <Foliage
        seed={x}
        x={0}
        y={-3}
        width={34}
        height={15}
        colors={['#8CC078', '#A6D086', '#C4E29C']}
        clumpRadius={3}
      />
      <Scatter seed={x} count={8} area={{ x: -13, y: -9, width: 26, height: 9 }}>
        <circle r={1.4} fill="#FFF3A0" />
      </Scatter>
    </Place>
  ));
}

function SchoolHat() {
  return (
    <g fill={SCHOOL_YELLOW} {...KINAKO_OUTLINE}>
      <path d="M66 44C64 4 136 4 134 44Z" />
      <path d="M66 38Q100 30 134 38L148 54Q146 60 138 58Q100 48 62 58Q54 60 52 54Z" fill="#FFC92E" />
      <path d="M78 28Q83 21 94 20" {...createLine('#FFF3B8', 4)} />
    </g>
  );
}

function CrossingFlag() {
  return (
    <Place rotation={-4}>
      <path d="M0 18V-92" {...createLine(OUTLINE_COLOR, 7)} />
      <path d="M0-90Q-36-100-72-88V-34Q-36-46 0-36Z" fill={SCHOOL_YELLOW} {...SHIRATAMA_OUTLINE} />
      <SakuraBlossom x={-36} y={-67} scale={1.9} color="#F0788F" />
    </Place>
  );
}

function Pupils() {
  return (
    <>
      <GroundShadow x={320} y={205} width={84} color="#8A4E4A" />
      <GroundShadow x={236} y={206} width={38} color="#8A4E4A" />
      <Kinako
        x={316}
        y={205}
        scale={0.57}
        pose="walking"
        expression="happy"
        headTilt={-4}
        leftPaw={[42, 162]}
        rightPaw={[122, 164]}
        outfit={{ kind: 'coat', color: '#44598F', trimColor: '#FFFFFF' }}
        bootColor="#FFFFFF"
        clothes={<Randoseru />}
        headwear={<SchoolHat />}
      />
      <Shiratama
        x={235}
        y={202}
        scale={0.31}
        pose="hopping"
        gaze="right"
        expression="wink"
        rightWing="down"
        leftProp={<CrossingFlag />}
        headwear={
          <g fill={SCHOOL_YELLOW} {...SHIRATAMA_OUTLINE}>
            <path d="M64 72C62 24 138 24 136 72Z" />
            <path d="M64 66Q100 56 136 66L152 86Q100 72 48 86Z" fill="#FFC92E" />
          </g>
        }
      />
    </>
  );
}

function Crayon({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <path d="M-5.5 0V-38L-1.4-48H1.4L5.5-38V0Z" fill={color} {...createStroke(color, 1.4)} />
      <rect x={-6.2} y={-33} width={12.4} height={26} fill="#FFFAF0" />
      <path d="M-5.6-30H5.6M-5.6-11H5.6" {...createLine(color, 1.3)} />
      <ellipse cy={-20.5} rx={2.8} ry={5.4} fill={color} />
      <path d="M3 0V-38L1.4-48L6.2-38V0Z" fill={OUTLINE_COLOR} opacity={0.1} />
    </Place>
  );
}

function Dandelion() {
  return (
    <>
      <path d="M0 0V-12" {...createLine('#5E9C58', 1.4)} />
      <path d="M0 0L-5 0L-6-2L-9-1L-12-6L-7-6L-5-3L-3-4ZM0 0L5 0L6-2L9-1L12-6L7-6L5-3L3-4Z" fill="#5E9C58" />
      <Place y={-14}>
        <Radial count={14}>
          <ellipse cy={-4} rx={1.2} ry={2.8} fill={SCHOOL_YELLOW} />
        </Radial>
        <Radial count={9}>
          <ellipse cy={-2} rx={0.8} ry={2} fill="#FFEB8A" />
        </Radial>
      </Place>
    </>
  );
}

function Footer() {
  return (
    <>
      <Band top={766} bottom={844} colors={[backgroundColor, '#FAD2C6']} />
      <path d="M0 797H390M0 811H390" {...createLine('#E2BA94', 3)} />
      {[...CRAYON_COLORS, ...CRAYON_COLORS, ...CRAYON_COLORS].map((color, index) => (
        <Crayon
          key={index}
          color={color}
          x={10 + index * 20.5}
          y={index % 2 === 0 ? 823 : 828}
          rotation={((index * 5) % 7) - 3}
        />
      ))}
      {createRange(9).map((index) => (
        <Foliage
          key={index}
          seed={index}
          x={index * 49}
          y={836}
          width={72}
          height={38}
          colors={['#93C478', '#A8D287', '#BDDE98']}
        />
      ))}
      <Scatter
        seed={5}
        count={11}
        area={{ x: 8, y: 828, width: 310, height: 8 }}
        scaleRange={[0.8, 1.1]}
        maxRotation={12}
      >
        <Dandelion />
      </Scatter>
    </>
  );
}

export function Picture() {
  return (
    <>
      <Distance />
      <Avenue />
      <Verges />
      <Scatter
        seed={7}
        count={18}
        area={{ x: 178, y: 50, width: 200, height: 110 }}
        scaleRange={[0.35, 0.65]}
        maxRotation={180}
      >
        <SakuraPetal color="#F5A5B8" />
      </Scatter>
      <Pupils />
      <Footer />
    </>
  );
}
