// Sports day at noon: Kinako rolls the giant ball while Shiratama runs on top of it.
import { Kinako, Shiratama } from '../mascots';
import { SchoolBuilding } from '../props/SchoolBuilding';
import {
  Band,
  Clip,
  Cloud,
  CloudBank,
  createLine,
  createRange,
  createStroke,
  getCurvePoint,
  Glow,
  GroundShadow,
  Hill,
  LightRays,
  KINAKO_OUTLINE,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  SHIRATAMA_OUTLINE,
  Sky,
  Tree,
  type Placement,
  type Point,
} from '../scenery';

export const accentColor = '#CE3434';
export const textColor = '#16365E';
export const backgroundColor = '#F2D9AC';

const RED = '#E5484A';
const BLUE = '#3572C4';
const YELLOW = '#FFD04E';
const GREEN = '#46A872';
const WHITE = '#FFFFFF';
const TREE_TONES = ['#7DBE96', '#9AD0A2', '#C2E2A8'];

const FLAG_DESIGNS = [
  <circle key="Japan" cy={5} r={2.9} fill={RED} />,
  <g key="France">
    <path d="M-7 0h4.7v10H-7Z" fill={BLUE} />
    <path d="M7 0H2.3v10H7Z" fill={RED} />
  </g>,
  <g key="Sweden">
    <path d="M-7 0H7V10H-7Z" fill={BLUE} />
    <path d="M-7 5H7M-2 0V10" stroke={YELLOW} strokeWidth={2} />
  </g>,
  <g key="Italy">
    <path d="M-7 0h4.7v10H-7Z" fill={GREEN} />
    <path d="M7 0H2.3v10H7Z" fill={RED} />
  </g>,
  <g key="Spain">
    <path d="M-7 0H7V10H-7Z" fill={RED} />
    <path d="M-7 5H7" stroke={YELLOW} strokeWidth={5} />
  </g>,
  <path key="Finland" d="M-7 5H7M-2 0V10" stroke={BLUE} strokeWidth={2.4} />,
  <g key="Brazil">
    <path d="M-7 0H7V10H-7Z" fill={GREEN} />
    <path d="M-6 5L0 1L6 5L0 9Z" fill={YELLOW} />
    <circle cy={5} r={2} fill={BLUE} />
  </g>,
];

function FlagString({ start, control, end, count }: { start: Point; control: Point; end: Point; count: number }) {
  return (
    <>
      <path d={`M${start}Q${control} ${end}`} {...createLine(WHITE, 0.9)} />
      {createRange(count).map((index) => {
        const ratio = (index + 0.6) / count;
        const [x, y] = getCurvePoint(start, control, end, ratio);
        const [nextX, nextY] = getCurvePoint(start, control, end, ratio + 0.01);
        return (
          <Place key={index} x={x} y={y} rotation={(Math.atan2(nextY - y, nextX - x) * 180) / Math.PI}>
            <rect x={-7} width={14} height={10} fill={WHITE} />
            {FLAG_DESIGNS[(index + count) % FLAG_DESIGNS.length]}
          </Place>
        );
      })}
    </>
  );
}

function Tent({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <rect x={-24} y={-16} width={48} height={16} fill="#6F93A6" opacity={0.35} />
      {createRange(6).map((index) => (
        <Place key={index} x={-19 + index * 7.6} y={-7}>
          <path d="M-3.4 7V4a3.4 3 0 0 1 6.8 0V7Z" fill={WHITE} />
          <circle r={2.8} fill="#F6CFA6" />
          <path d="M-3-.4a3 3 0 0 1 6 0Z" fill={color} />
        </Place>
      ))}
      <path d="M-24 0V-16M24 0V-16" {...createLine('#8FA3B5', 1)} />
      <path d="M-26-16L-16-26H16L26-16Z" fill={WHITE} {...createStroke('#CFDCE8', 0.6)} />
      <path d="M-26-15H26" stroke={color} strokeWidth={2.6} />
    </Place>
  );
}

function Schoolyard() {
  return (
    <>
      <Sky colors={['#6EC0F5', '#9AD6F8', '#E2F5FB']} bottom={165} />
      <Glow x={60} y={0} radius={150} color="#FFFFFF" opacity={0.75} />
      <LightRays x={60} y={-10} angles={[24, 38, 54]} color="#FFFFFF" opacity={0.35} />
      <CloudBank seed={6} y={160} height={50} color={WHITE} opacity={0.75} />
      <Hill ridge={[152, 150, 142, 124, 132]} bottom={168} colors={['#A6D2DC', '#CDE8D8']} />
      <CloudBank seed={2} y={168} height={24} color="#B5DDBE" />
      <Place opacity={0.8}>
        <SchoolBuilding x={188} y={165} scale={0.74} />
      </Place>
      {[6, 64, 122, 262, 356, 384].map((x) => (
        <Tree key={x} seed={x} x={x} y={168} scale={x > 170 ? 1.15 : 0.7} colors={TREE_TONES} />
      ))}
      <Band top={164} bottom={290} colors={['#F6E2B8', '#E9BF86', '#EECB98', backgroundColor]} />
      <Tent x={142} y={178} scale={0.9} color={RED} />
      <Tent x={378} y={176} scale={0.9} color={BLUE} />
      <path d="M0 184Q200 180 390 180M0 196Q200 191 390 192M0 208Q200 205 390 206" {...createLine(WHITE, 1.6)} />
      <FlagString start={[186, -14]} control={[246, 104]} end={[396, 84]} count={14} />
      <FlagString start={[226, -14]} control={[280, 70]} end={[396, 54]} count={11} />
    </>
  );
}

function Dust(placement: Placement) {
  return <Cloud {...placement} color="#FFF8E6" shadeColor="#F6E4C2" />;
}

function Runner() {
  return (
    <Kinako
      x={324}
      y={199}
      scale={0.55}
      pose="running"
      expression="happy"
      outfit={{ kind: 'coat', color: WHITE, trimColor: BLUE }}
      clothes={
        <g {...KINAKO_OUTLINE}>
          <path d="M66 120C55 136 48 160 45 180H155C152 160 145 136 134 120Z" fill={WHITE} />
          <path d="M46 175Q100 184 154 175L155 188Q128 200 104 196L100 190L96 196Q70 200 45 188Z" fill={BLUE} />
          <path d="M72 128Q100 156 128 128" {...createLine(BLUE, 6)} />
        </g>
      }
      bootColor={YELLOW}
      leftPaw={[16, 134]}
      headwear={
        <g fill={RED} {...KINAKO_OUTLINE}>
          <path d="M154 58Q176 38 204 50L198 62Q178 52 156 63ZM154 61Q176 64 196 84L184 90Q172 72 154 66Z" />
          <path d="M54 48Q100 36 146 48L156 63Q100 49 44 63Z" />
          <circle cx={155} cy={60} r={6} />
        </g>
      }
    />
  );
}

function GiantBall(placement: Placement) {
  const outline = 'M-35 0A35 35 0 1 1 35 0A35 35 0 1 1-35 0Z';
  return (
    <Place {...placement}>
      <path d={outline} fill="#C93540" />
      <Clip d={outline}>
        <circle cx={-6} cy={-7} r={35} fill={RED} />
        <g transform="rotate(-32)">
          <ellipse rx={12} ry={35} {...createLine('#B52E3A', 0.7)} />
          <ellipse rx={26} ry={35} {...createLine('#B52E3A', 0.7)} />
          <path d="M-36-4Q0 14 36-4" {...createLine(WHITE, 9)} />
        </g>
        <path d="M-27-10Q-24-22-12-27" {...createLine('#FFB0A8', 3.4)} />
      </Clip>
      <path d={outline} fill="none" {...createStroke(OUTLINE_COLOR, 1.7)} />
      <path d="M-41-10Q-43 4-38 16M-46-2Q-47 6-44 12" {...createLine(WHITE, 1.6)} />
    </Place>
  );
}

function BallRider() {
  return (
    <Shiratama
      x={228}
      y={137}
      rotation={-4}
      pose="hopping"
      expression="surprised"
      gaze="right"
      headwear={
        <g fill={RED} {...SHIRATAMA_OUTLINE}>
          <path d="M146 80Q160 46 196 42L198 58Q168 60 150 86Z" />
          <path d="M62 70Q100 58 138 70L151 90Q100 76 49 90Z" />
        </g>
      }
    />
  );
}

function Beanbag({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <circle r={5.4} fill={color} {...createStroke(OUTLINE_COLOR, 1)} />
      <path d="M-1-5Q2.5 0-1 5" {...createLine(OUTLINE_COLOR, 0.5)} strokeDasharray="1 1.3" opacity={0.6} />
    </Place>
  );
}

function BeanbagBasket({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <GroundShadow x={2} y={0} width={38} />
      {[-4, 5, -10, 0, 10].map((x, index) => (
        <Beanbag key={x} x={x} y={index < 2 ? -29 : -23} color={color} />
      ))}
      <path d="M-16-21L-12 0H12L16-21Z" fill="#E2B065" {...PROP_OUTLINE} />
      <path d="M-14-14H14M-13-7H13M-8-20L-6 0M0-20V0M8-20L6 0" {...createLine('#AD7A3C', 0.9)} />
      <path d="M-16-21H16" {...createLine('#8E6234', 3)} />
      <Beanbag x={24} y={-3} color={color} />
      <Beanbag x={40} y={1} rotation={50} color={color} />
    </Place>
  );
}

function TugRope() {
  return createRange(66).map((index) => (
    <Place key={index} x={index * 6} y={785 + Math.sin(index / 4.2) * 4} rotation={48 + Math.cos(index / 4.2) * 9}>
      <ellipse
        rx={5.6}
        ry={2.6}
        fill={index === 26 || index === 27 ? RED : '#F7E3B0'}
        {...createStroke('#8E6234', 0.8)}
      />
    </Place>
  ));
}

function Medal({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <path d="M-10-19H-4L3-7H-3Z" fill={BLUE} {...PROP_OUTLINE} />
      <path d="M10-19H4L-3-7H3Z" fill={RED} {...PROP_OUTLINE} />
      <circle r={10} fill={color} {...PROP_OUTLINE} />
      <path d="M0-6L1.8-2L6-1.8L2.8 1L3.8 5L0 2.8L-3.8 5L-2.8 1L-6-1.8L-1.8-2Z" fill={WHITE} />
    </Place>
  );
}

function Footer() {
  return (
    <>
      <Band top={750} bottom={844} colors={[backgroundColor, '#E6B67C']} />
      <path d="M0 804H390M0 826H390" {...createLine(WHITE, 2)} opacity={0.8} />
      <TugRope />
      <Medal x={130} y={812} scale={0.85} rotation={-12} color="#C5CFD9" />
      <Medal x={157} y={812} scale={1.05} color={YELLOW} />
      <Medal x={184} y={812} scale={0.85} rotation={12} color="#D99562" />
      <BeanbagBasket x={38} y={817} color={RED} />
      <BeanbagBasket x={276} y={817} mirrored color={WHITE} />
      <Beanbag x={98} y={809} rotation={100} color={RED} />
      <Beanbag x={216} y={809} rotation={20} color={WHITE} />
    </>
  );
}

export function Picture() {
  return (
    <>
      <Schoolyard />
      <GroundShadow x={326} y={203} width={70} />
      <GroundShadow x={240} y={204} width={66} />
      <Dust x={374} y={202} scale={0.45} />
      <GiantBall x={236} y={170} />
      <Runner />
      <BallRider />
      <Footer />
    </>
  );
}
