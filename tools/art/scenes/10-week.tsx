// Sports day at noon: Kinako rolls the giant ball while Shiratama runs on top of it.
import { Kinako, Shiratama } from '../mascots';
import { SchoolBuilding } from '../props/SchoolBuilding';
import { BeanbagBasket, EntranceGate, FlagString, TEAM_COLORS, Tent, Trophy } from '../props/sportsDay';
import {
  Band,
  Clip,
  Cloud,
  CloudBank,
  createLine,
  createStroke,
  Glow,
  GroundShadow,
  Hill,
  KINAKO_OUTLINE,
  LightRays,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  Scatter,
  SHIRATAMA_OUTLINE,
  Sky,
  Tree,
  type Placement,
} from '../scenery';

export const accentColor = '#CE3434';
export const textColor = '#16365E';
export const backgroundColor = '#F2D9AC';

const { RED, BLUE, YELLOW, WHITE } = TEAM_COLORS;
const TREE_TONES = ['#7DBE96', '#9AD0A2', '#C2E2A8'];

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
      <Tent x={6} y={178} scale={0.8} color={RED} />
      <Tent x={384} y={176} scale={0.9} color={BLUE} />
      <Band top={180} bottom={290} colors={['#E9A878', '#DE9464', '#E9B888', backgroundColor]} />
      <path d="M0 180H390M0 192H390M0 207H390" {...createLine(WHITE, 1.6)} />
      <GroundShadow x={166} y={203} width={54} opacity={0.14} />
      <EntranceGate x={164} y={202} scale={0.92} />
      <FlagString start={[186, -14]} control={[246, 104]} end={[396, 84]} count={14} />
      <FlagString start={[226, -14]} control={[280, 70]} end={[396, 54]} count={11} />
      <Scatter seed={3} count={26} area={{ x: 184, y: 62, width: 200, height: 70 }} maxRotation={90}>
        {(random) => <rect width={3.6} height={2.2} fill={random.pickItem([RED, YELLOW, WHITE, '#F98CA8'])} />}
      </Scatter>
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
      y={202}
      scale={0.55}
      pose="running"
      expression="happy"
      outfit={{ kind: 'coat', color: WHITE, trimColor: BLUE }}
      clothes={
        <g {...KINAKO_OUTLINE}>
          <path d="M66 120C55 136 48 160 45 180H155C152 160 145 136 134 120Z" fill={WHITE} />
          <path d="M46 175Q100 184 154 175L155 188Q128 200 104 196L100 190L96 196Q70 200 45 188Z" fill={BLUE} />
          <path d="M72 128Q100 156 128 128" {...createLine(BLUE, 6)} />
          <path d="M76 153H108V172H76Z" fill={YELLOW} strokeWidth={2} />
          <path d="M88 160L93 157V168" {...createLine(OUTLINE_COLOR, 3)} />
        </g>
      }
      bootColor={YELLOW}
      leftPaw={[16, 134]}
      rightPaw={[178, 136]}
      hidesTail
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
      <path d={outline} fill={RED} />
      <Clip d={outline}>
        <g transform="rotate(-32)" {...createStroke('#B52E3A', 0.6)}>
          <ellipse rx={24} ry={35} fill={WHITE} />
          <ellipse rx={9} ry={35} fill={RED} />
        </g>
        <path d="M28-24C34 14 4 36-26 26L0 44L44 20Z" fill="#7A2440" opacity={0.2} />
        <path d="M-30-4Q-29-14-23-21" {...createLine('#FFB0A8', 2.6)} />
      </Clip>
      <path d={outline} fill="none" {...createStroke(OUTLINE_COLOR, 1.7)} />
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

function Podium(placement: Placement) {
  return (
    <Place {...placement}>
      <GroundShadow x={4} y={0} width={104} />
      <path d="M-45 0V-11H-15V0ZM15 0V-7H45V0Z" fill={WHITE} {...PROP_OUTLINE} />
      <path d="M-15 0V-17H15V0Z" fill={RED} {...PROP_OUTLINE} />
      <path d="M-2.4-11L.6-13V-4" {...createLine(WHITE, 2)} />
      <Trophy x={-30} y={-11} scale={0.8} color="#C5CFD9" />
      <Trophy y={-17} color={YELLOW} />
      <Trophy x={30} y={-7} scale={0.75} color="#D99562" />
    </Place>
  );
}

function Footer() {
  return (
    <>
      <Band top={736} bottom={806} colors={[backgroundColor, '#DDF0F4', '#A9DCF8', '#C9ECFA']} />
      <CloudBank seed={4} y={808} height={24} color="#A6D6A4" />
      <Band top={804} bottom={844} colors={['#E9A878', '#D98C5C']} />
      <path d="M0 804H390M0 826H390" {...createLine(WHITE, 2)} opacity={0.8} />
      <FlagString start={[-4, 768]} control={[66, 782]} end={[136, 764]} count={8} />
      <FlagString start={[178, 764]} control={[284, 784]} end={[394, 768]} count={12} />
      <BeanbagBasket x={34} y={821} scale={0.9} color={RED} />
      <Podium x={157} y={821} />
      <BeanbagBasket x={280} y={821} scale={0.9} mirrored color={WHITE} />
    </>
  );
}

export function Picture() {
  return (
    <>
      <Schoolyard />
      <GroundShadow x={326} y={205} width={70} />
      <GroundShadow x={240} y={204} width={66} />
      <Dust x={374} y={202} scale={0.45} />
      <GiantBall x={236} y={171} />
      <Runner />
      <BallRider />
      <Footer />
    </>
  );
}
