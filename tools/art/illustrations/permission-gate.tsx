import type { ComponentType } from 'react';
import { Kinako, Shiratama } from '../mascots';
import {
  Clip,
  Cloud,
  CloudBank,
  getCurvePoint,
  Glow,
  GradientPath,
  GrassTufts,
  GroundShadow,
  Hill,
  LightRays,
  Place,
  SakuraBlossom,
  Scatter,
  Sky,
  Sparkle,
  type Area,
  type Placement,
  type Point,
} from '../scenery';
import { OpenDiary } from './parts/OpenDiary';
import { MapleLeaf, Snowflake, Sunflower } from './parts/seasonMotifs';
import { AutumnScene, SpringScene, SummerScene, WinterScene } from './parts/seasonScenes';

export const area: Area = { x: 0, y: 0, width: 390, height: 400 };

interface Season {
  center: Point;
  /** The control point of the curve from the diary to `center`. */
  bend: Point;
  color: string;
  Scene: ComponentType;
  Motif: ComponentType<Placement>;
}

const SPINE: Point = [182, 304];
const CIRCLE_PATH = 'M-48 0a48 48 0 0 1 96 0a48 48 0 0 1-96 0Z';

const SEASONS: Season[] = [
  { center: [56, 212], bend: [140, 250], color: '#F9B4CA', Scene: SpringScene, Motif: SakuraBlossom },
  { center: [334, 194], bend: [226, 244], color: '#AFB9EE', Scene: WinterScene, Motif: Snowflake },
  { center: [141, 160], bend: [176, 236], color: '#8FD3F2', Scene: SummerScene, Motif: Sunflower },
  { center: [243, 154], bend: [194, 232], color: '#FFC880', Scene: AutumnScene, Motif: MapleLeaf },
];

/** A band that widens from the diary's spine to the season's circle. */
function Stream({ center, bend, color }: Season) {
  const length = Math.hypot(center[0] - bend[0], center[1] - bend[1]);
  const normalX = (bend[1] - center[1]) / length;
  const normalY = (center[0] - bend[0]) / length;
  const offsetPoint = ([x, y]: Point, distance: number): Point => [x + normalX * distance, y + normalY * distance];
  const d = `M${offsetPoint(SPINE, -8)}Q${offsetPoint(bend, -12)} ${offsetPoint(center, -50)}L${offsetPoint(center, 50)}Q${offsetPoint(bend, 12)} ${offsetPoint(SPINE, 8)}Z`;
  return <GradientPath d={d} colors={[color, color, `${color}99`]} />;
}

function SeasonCircle({ center, bend, color, Scene, Motif }: Season) {
  return (
    <>
      <Place x={center[0]} y={center[1]}>
        <circle r={53} fill={color} />
        <circle r={50.5} fill="#FFFFFF" />
        <Clip d={CIRCLE_PATH}>
          <Scene />
        </Clip>
      </Place>
      {[0.3, 0.45, 0.62].map((ratio) => {
        const [x, y] = getCurvePoint(SPINE, bend, center, ratio);
        return <Motif key={ratio} x={x} y={y} scale={ratio * 1.4} rotation={ratio * 200 - 100} />;
      })}
    </>
  );
}

function DriftingMotifs() {
  return (
    <>
      <SakuraBlossom x={26} y={140} scale={1.1} color="#FBC6D7" />
      <SakuraBlossom x={64} y={134} scale={0.7} color="#FBC6D7" rotation={30} />
      <SakuraBlossom x={44} y={104} scale={0.55} color="#FBC6D7" />
      <Sunflower x={104} y={96} scale={0.75} />
      <Sunflower x={150} y={82} scale={0.55} />
      <MapleLeaf x={222} y={80} scale={0.7} rotation={-25} color="#F08A43" />
      <MapleLeaf x={280} y={90} scale={0.95} rotation={25} />
      <Snowflake x={326} y={120} scale={0.9} color="#97A4E4" />
      <Snowflake x={366} y={126} scale={0.6} color="#97A4E4" />
      <Snowflake x={350} y={92} scale={0.5} color="#97A4E4" />
    </>
  );
}

export function Picture() {
  return (
    <>
      <Sky colors={['#CFE9F8', '#EAF4F8', '#FFF3E6', '#FFEBDD']} bottom={400} />
      <LightRays
        x={SPINE[0]}
        y={SPINE[1]}
        angles={[-165, -148, -128, -110, -88, -70, -50, -30, -14]}
        length={300}
        color="#FFFFFF"
        opacity={0.9}
      />
      <Cloud x={30} y={86} opacity={0.9} />
      <Cloud x={372} y={78} scale={0.8} opacity={0.9} mirrored />
      <CloudBank seed={5} y={312} height={48} color="#FFFFFF" opacity={0.9} />
      <Hill ridge={[292, 310, 306, 288]} bottom={400} colors={['#C6E3C0', '#C6E3C0']} />
      <Hill ridge={[322, 314, 320]} bottom={400} colors={['#C4E3A2', '#97CB82']} />
      <GrassTufts seed={3} count={24} area={{ x: 4, y: 330, width: 382, height: 52 }} color="#84BD72" />
      {SEASONS.map((season) => (
        <Stream key={season.color} {...season} />
      ))}
      <Glow x={SPINE[0]} y={292} radius={70} radiusY={40} color="#FFFBE0" opacity={0.95} />
      {SEASONS.map((season) => (
        <SeasonCircle key={season.color} {...season} />
      ))}
      <DriftingMotifs />
      <Scatter seed={9} count={9} area={{ x: 14, y: 64, width: 362, height: 36 }} scaleRange={[0.6, 1.1]}>
        <Sparkle color="#FFFFFF" />
      </Scatter>
      <Scatter
        seed={12}
        count={12}
        area={{ x: 10, y: 362, width: 370, height: 22 }}
        scaleRange={[0.35, 0.55]}
        maxRotation={40}
      >
        <SakuraBlossom />
      </Scatter>
      <GroundShadow x={182} y={357} width={210} opacity={0.16} />
      <OpenDiary x={182} y={356} scale={0.94} />
      <GroundShadow x={326} y={365} width={92} opacity={0.16} />
      <Kinako x={324} y={366} scale={0.68} expression="happy" headTilt={6} leftPaw={[26, 128]} />
      <GroundShadow x={54} y={364} width={50} opacity={0.16} />
      <Shiratama x={54} y={364} scale={0.4} wings="up" expression="surprised" gaze="upLeft" mirrored />
    </>
  );
}
