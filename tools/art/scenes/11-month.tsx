// On a misty morning at the temple pond, Shiratama brings Kinako the finest maple leaf.
import { Kinako, Shiratama, type Outfit } from '../mascots';
import { ArchedBridge } from '../props/ArchedBridge';
import { MapleLeaf } from '../props/autumnLeaves';
import { Pagoda } from '../props/Pagoda';
import { PondKoi } from '../props/PondKoi';
import {
  Band,
  CloudBank,
  createLine,
  createRange,
  createStroke,
  Foliage,
  Glow,
  GradientPath,
  Hill,
  KINAKO_OUTLINE,
  LightRays,
  OUTLINE_COLOR,
  Place,
  Radial,
  Scatter,
  Sky,
} from '../scenery';

export const accentColor = '#B92F2A';
export const textColor = '#571F1E';
export const backgroundColor = '#8FC3BE';

const MAPLE_TONES = ['#B3252E', '#D23A30', '#E95C38'];
const SUNLIT_TONES = ['#F4915E', '#F9AC6C', '#FCC884'];
const DISTANT_TONES = ['#F2B096', '#F7C6A0', '#FADBB0'];
const LEAF_COLORS = ['#D9302E', '#EE5A32', '#F58A3C', '#B3252E'];
const KIMONO: Outfit = {
  kind: 'kimono',
  color: '#2F7F80',
  trimColor: '#F2C35B',
  pattern: 'flowers',
  patternColor: '#FFE9C4',
};
function Distance() {
  return (
    <>
      <Sky colors={['#F9DFC8', '#FFF1DC', '#FFF6E8']} bottom={176} />
      <Glow x={120} y={30} radius={140} color="#FFFFF4" opacity={0.95} />
      <Hill ridge={[112, 100, 118, 88, 98]} bottom={176} colors={['#E9D5D2', '#FFF3E6']} />
      <Hill ridge={[126, 138, 128, 112, 120]} bottom={176} colors={['#F4CDB8', '#FFEBD8']} />
      <Pagoda x={198} y={160} scale={0.85} roofColor="#A98E94" wallColor="#DE9C8A" windowColor="#FBE8D2" />
      <CloudBank seed={4} y={172} height={34} color="#F8D5B0" />
      {createRange(10).map((index) => (
        <Foliage
          key={index}
          seed={index}
          x={index * 42}
          y={index % 2 === 0 ? 158 : 163}
          width={56}
          height={28}
          colors={index % 3 === 1 ? ['#BCCBAA', '#D2D9B0'] : DISTANT_TONES}
        />
      ))}
      <Band top={172} bottom={260} colors={['#D9E4D0', '#6FB0AE', backgroundColor]} />
      <Glow x={110} y={172} radius={170} radiusY={9} color="#FFFFFF" opacity={0.9} />
      <Scatter seed={3} count={36} area={{ x: 0, y: 180, width: 390, height: 32 }} scaleRange={[0.5, 1.3]}>
        {(random) => <ellipse rx={10} ry={0.7} fill={random.pickItem(['#FFFFFF', '#F7B08A'])} opacity={0.7} />}
      </Scatter>
    </>
  );
}

function MapleTree() {
  return (
    <>
      <Foliage seed={1} x={344} y={22} width={130} height={70} colors={SUNLIT_TONES} clumpRadius={6} />
      <Foliage seed={7} x={340} y={46} width={140} height={34} colors={['#EE6E48', '#F4885A']} clumpRadius={5} />
      <Foliage seed={8} x={366} y={144} width={90} height={56} colors={SUNLIT_TONES} clumpRadius={5} />
      <path
        d="M396 190H374Q384 150 372 118Q360 90 300 76L250 70L302 72Q340 76 364 96L356 58H362Q372 96 396 124Z"
        fill="#6E4A42"
      />
      <Foliage seed={2} x={346} y={68} width={120} height={38} colors={MAPLE_TONES} clumpRadius={4.6} />
      <Foliage seed={3} x={262} y={70} width={84} height={24} colors={MAPLE_TONES} clumpRadius={4} />
      <Foliage seed={4} x={378} y={106} width={70} height={34} colors={MAPLE_TONES} clumpRadius={4.4} />
      <Scatter
        seed={9}
        count={50}
        area={{ x: 274, y: 0, width: 116, height: 52 }}
        scaleRange={[0.6, 0.95]}
        maxRotation={180}
      >
        {(random) => <MapleLeaf color={random.pickItem(['#F58A52', '#FCC070', '#F27A50'])} />}
      </Scatter>
      <Scatter
        seed={5}
        count={40}
        area={{ x: 262, y: 50, width: 128, height: 30 }}
        scaleRange={[0.55, 0.9]}
        maxRotation={180}
      >
        {(random) => <MapleLeaf color={random.pickItem(LEAF_COLORS)} />}
      </Scatter>
      <Scatter
        seed={8}
        count={20}
        area={{ x: 212, y: 62, width: 60, height: 24 }}
        scaleRange={[0.55, 0.9]}
        maxRotation={180}
      >
        {(random) => <MapleLeaf color={random.pickItem(LEAF_COLORS)} />}
      </Scatter>
      <Scatter
        seed={6}
        count={26}
        area={{ x: 340, y: 80, width: 50, height: 46 }}
        scaleRange={[0.55, 0.9]}
        maxRotation={180}
      >
        {(random) => <MapleLeaf color={random.pickItem(LEAF_COLORS)} />}
      </Scatter>
    </>
  );
}

function Parasol() {
  return (
    <>
      <Place x={160} y={78} rotation={12}>
        <circle r={66} fill="#7A4A9A" {...KINAKO_OUTLINE} />
        <circle r={48} {...createLine('#FFF6E6', 14)} />
        <Radial count={24}>
          <path d="M0 0V-66" {...createLine('#4A2A62', 1.2)} opacity={0.55} />
        </Radial>
      </Place>
      <path d="M160 78L164 140" {...createLine(OUTLINE_COLOR, 5)} />
    </>
  );
}

function MossyBanks() {
  return (
    <>
      <GradientPath
        d="M104 226Q112 198 146 196T200 226ZM346 226Q348 184 396 180V290H346Z"
        colors={['#9DB86A', '#5E8E5C', backgroundColor]}
      />
      <Place x={141} y={198} scale={0.9}>
        <g fill="#C4C0B4" {...createStroke('#6E6860', 1)}>
          <path d="M-9 0Q-9-10-5-12H5Q9-10 9 0H5Q4-7 0-7T-5 0ZM-8-12V-15H8V-12ZM-5-15V-24H5V-15Z" />
          <path d="M-13-24Q-6-26-2-31H2Q6-26 13-24Q0-21-13-24ZM0-31a2.2 2.2 0 1 1 .1 0" />
        </g>
        <rect x={-2.2} y={-21} width={4.4} height={4.4} fill="#FFE9A8" />
      </Place>
    </>
  );
}

function Visitors() {
  return (
    <>
      <Kinako
        x={304}
        y={185}
        scale={0.52}
        pose="standing"
        expression="happy"
        gaze="left"
        headTilt={-5}
        outfit={KIMONO}
        leftPaw={[26, 148]}
        hidesTail
        rightPaw={[165, 156]}
        behind={<Parasol />}
        rightProp={<path d="M-1.4-26L1 20" {...createLine(OUTLINE_COLOR, 5)} />}
        headwear={<MapleLeaf x={140} y={50} scale={1.7} rotation={24} color="#D9302E" outlineColor={OUTLINE_COLOR} />}
      />
      <Shiratama
        x={224}
        y={185}
        mirrored
        gaze="upLeft"
        leftWing="up"
        scarfColor="#F2B84B"
        leftProp={<MapleLeaf x={6} y={-48} scale={5} rotation={6} color="#E2372E" outlineColor={OUTLINE_COLOR} />}
      />
    </>
  );
}

function Footer() {
  return (
    <>
      <GradientPath d="M0 740H390V844H0Z" colors={[backgroundColor, '#5AA3A6', '#3F8A94']} />
      <PondKoi x={56} y={796} rotation={-14} mirrored scale={1.15} color="#FFFAF0" patchColor="#E2502F" />
      <PondKoi x={166} y={802} rotation={12} scale={1.05} color="#FFCB5C" patchColor="#F5A038" />
      <PondKoi x={258} y={793} rotation={-10} scale={1.15} color="#FFFAF0" patchColor="#D9302E" />
      {[
        [16, 818],
        [108, 788],
        [118, 818],
        [204, 782],
        [222, 816],
        [300, 816],
        [66, 828],
        [382, 828],
      ].map(([x, y], index) => (
        <Place key={x} x={x} y={y}>
          <ellipse cy={2} rx={16} ry={8} {...createLine('#D6F0EA', 0.7)} opacity={0.6} />
          <MapleLeaf rotation={index * 67} color={index % 2 === 0 ? '#D9302E' : '#F58A3C'} />
        </Place>
      ))}
    </>
  );
}

export function Picture() {
  return (
    <>
      <Distance />
      <MapleTree />
      <MossyBanks />
      <LightRays x={120} y={-20} angles={[50, 60, 71]} opacity={0.45} />
      <Scatter
        seed={11}
        count={4}
        area={{ x: 208, y: 90, width: 54, height: 20 }}
        scaleRange={[0.35, 0.55]}
        maxRotation={180}
      >
        <MapleLeaf color="#EE5A32" />
      </Scatter>
      <Scatter
        seed={2}
        count={12}
        area={{ x: 0, y: 186, width: 104, height: 24 }}
        scaleRange={[0.4, 0.6]}
        maxRotation={180}
      >
        {(random) => <MapleLeaf color={random.pickItem(LEAF_COLORS)} />}
      </Scatter>
      <ArchedBridge />
      <Visitors />
      <Footer />
    </>
  );
}
