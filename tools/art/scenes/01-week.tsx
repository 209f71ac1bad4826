// Kite flying on a riverbank at a windy noon. The kite has lifted Shiratama by its tail.
import {
  getKinakoPoint,
  getShiratamaPoint,
  Kinako,
  Shiratama,
  type KinakoProps,
  type ShiratamaProps,
} from '../mascots';
import { Narcissus } from '../props/Narcissus';
import { EdoKite, Hagoita, Shuttlecock, SpinningTop } from '../props/newYearToys';
import {
  Band,
  Cloud,
  CloudBank,
  createLine,
  createRange,
  Glow,
  GradientPath,
  GrassTufts,
  GroundShadow,
  Hill,
  KINAKO_OUTLINE,
  LightRays,
  OUTLINE_COLOR,
  Place,
  Scatter,
  Sky,
  transformPoint,
  Tree,
  type Placement,
  type Point,
} from '../scenery';

export const accentColor = '#1F66B8';
export const textColor = '#14305C';
export const backgroundColor = '#D2ECF8';

const REEL_PAW: Point = [188, 150];
const KINAKO: KinakoProps = { x: 232, y: 203, scale: 0.54, pose: 'running' };
const KITE: Placement = { x: 346, y: 104, scale: 0.9, rotation: 16 };
const SHIRATAMA: ShiratamaProps = { x: 344, y: 186, scale: 0.29, pose: 'hopping', rotation: -4 };
const BRIDLE_KNOT: Point = [308, 124];
const ROOF_COLORS = ['#6C86AE', '#C9756A', '#7FA0B4'];

function Town() {
  return createRange(17).map((index) => (
    <Place key={index} x={6 + index * 24} y={172} scale={index % 3 === 1 ? 0.85 : 0.68}>
      {index % 4 === 2 ? (
        <Tree seed={index} scale={0.62} colors={['#6FA394', '#8AB8A0']} />
      ) : (
        <>
          <path d="M-9 0V-9H9V0Z" fill="#FFF9EE" />
          <path d="M-13-8L-7-15H7L13-8Z" fill={ROOF_COLORS[index % 3]} />
          <path d="M-6-4h4M2-4h4" stroke="#A9BCD2" strokeWidth={3} />
        </>
      )}
    </Place>
  ));
}

function Riverbank() {
  return (
    <>
      <Sky colors={['#62B4F2', '#92D0F8', '#E6F6FB']} bottom={170} />
      <Glow x={70} y={0} radius={150} color="#FFFDEB" opacity={0.9} />
      <LightRays x={70} y={-20} angles={[26, 38, 50]} length={300} opacity={0.35} />
      <Cloud x={298} y={58} scale={0.9} />
      <CloudBank seed={11} y={165} height={46} color="#FFFFFF" opacity={0.85} />
      <GradientPath
        d="M0 170V158L40 149L70 156L120 144L150 150L178 136L230 152L290 140L316 148L366 132L390 142V170Z"
        colors={['#F4F9FF', '#B5CEEC', '#9FBFE2']}
      />
      <Town />
      <Band top={171} bottom={176} colors={['#D8CF9A', '#C5BE88']} />
      <Band top={176} bottom={215} colors={['#A5DBF5', '#58A8E0']} />
      <Scatter seed={5} count={22} area={{ x: 0, y: 179, width: 390, height: 20 }} scaleRange={[0.5, 1.2]}>
        <path d="M-6 0H6" {...createLine('#FFFFFF', 1)} opacity={0.8} />
      </Scatter>
      <Hill ridge={[184, 186, 193, 203]} bottom={290} colors={['#F8E298', '#E4C470', backgroundColor]} />
      <GrassTufts seed={2} count={30} area={{ x: 0, y: 196, width: 290, height: 20 }} color="#C9A455" />
      <Narcissus x={128} y={211} scale={0.85} />
      <Narcissus x={158} y={215} scale={0.7} mirrored />
      <Narcissus x={4} y={214} scale={0.8} />
      <GrassTufts seed={7} count={14} area={{ x: 280, y: 205, width: 110, height: 10 }} color="#C9A455" />
    </>
  );
}

function DistantKite({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <path d="M0 0Q-4 40-12 82" {...createLine('#FFFFFF', 0.6)} />
      <path d="M-4 7q4 8 0 13t3 10M4 7q4 8 0 13t3 10" {...createLine(color, 1.2)} />
      <rect x={-6} y={-8} width={12} height={16} fill={color} />
      <circle r={3.6} fill="#FFFFFF" />
    </Place>
  );
}

function Wind() {
  return (
    <g {...createLine('#FFFFFF', 1.4)} opacity={0.85}>
      <path d="M182 80Q214 68 246 78C262 82 268 68 259 66C253 65 251 72 256 73" />
      <path d="M204 86Q230 79 252 86M282 182Q298 176 312 180" />
    </g>
  );
}

function KiteRig() {
  const spool = getKinakoPoint(KINAKO, [REEL_PAW[0] + 10, REEL_PAW[1] - 12]);
  const leftWingTip = getShiratamaPoint(SHIRATAMA, [17, 88]);
  const rightWingTip = getShiratamaPoint(SHIRATAMA, [183, 88]);
  const leftCorner = transformPoint([-20, 28], KITE);
  const rightCorner = transformPoint([20, 28], KITE);
  const tails = `M${leftCorner}q-8 12-2 22T${leftWingTip}q-2 12 4 20t8 20M${rightCorner}q10 8 7 15T${rightWingTip}q10 6 10 16t12 16`;
  const bridlePoints: Point[] = [
    [-22, -28],
    [-22, 0],
    [-22, 26],
  ];
  return (
    <>
      <path d={tails} {...createLine(OUTLINE_COLOR, 5)} />
      <path d={tails} {...createLine('#EE5A50', 3)} />
      <path d={`M${spool}Q296 146 ${BRIDLE_KNOT}`} {...createLine(OUTLINE_COLOR, 1)} />
      <path
        d={bridlePoints.map((point) => `M${BRIDLE_KNOT}L${transformPoint(point, KITE)}`).join('')}
        {...createLine(OUTLINE_COLOR, 0.6)}
      />
      <EdoKite {...KITE} />
    </>
  );
}

function Reel() {
  return (
    <Place rotation={42}>
      <path d="M-10-28V4M10-28V4M-15-22H15" {...createLine(OUTLINE_COLOR, 7)} />
      <path d="M-10-28V4M10-28V4M-15-22H15" {...createLine('#E9B872', 2.6)} />
      <rect x={-12} y={-19} width={24} height={12} rx={3} fill="#FFFFFF" {...KINAKO_OUTLINE} />
    </Place>
  );
}

function Footer() {
  return (
    <>
      <Band top={740} bottom={812} colors={[backgroundColor, '#A9DCF6', '#D8F0FA']} />
      <CloudBank seed={2} y={803} height={22} color="#FFFFFF" opacity={0.9} />
      <Hill ridge={[798, 801, 796, 799]} bottom={844} colors={['#EBC97C', '#DFB064']} />
      <GrassTufts seed={8} count={22} area={{ x: 0, y: 826, width: 390, height: 18 }} color="#B08544" />
      {[32, 118, 160, 202, 288].map((x) => (
        <GroundShadow key={x} x={x} y={820} width={36} opacity={0.16} />
      ))}
      {[74, 248, 384].map((x) => (
        <Narcissus key={x} x={x} y={824} scale={0.95} />
      ))}
      <SpinningTop x={32} y={819} scale={1.15} rotation={-10} color="#D93F3A" />
      <Hagoita x={92} y={820} rotation={76} color="#D93F3A" />
      <Hagoita x={228} y={820} rotation={-76} color="#2F62B0" />
      <Shuttlecock x={160} y={817} rotation={8} />
      <SpinningTop x={288} y={819} scale={1.05} rotation={12} color="#7A5CB8" />
    </>
  );
}

export function Picture() {
  return (
    <>
      <Riverbank />
      <Wind />
      <DistantKite x={290} y={88} rotation={14} scale={0.8} color="#F08CA0" />
      <GroundShadow x={232} y={205} width={70} />
      <KiteRig />
      <Kinako
        {...KINAKO}
        expression="happy"
        gaze="left"
        headTilt={4}
        hidesTail
        rightPaw={REEL_PAW}
        rightProp={<Reel />}
        outfit={{ kind: 'coat', color: '#2F8F74', trimColor: '#FFF6E6' }}
        neckwear={{ kind: 'scarf', color: '#E2453F' }}
        bootColor="#E2453F"
      />
      <Shiratama {...SHIRATAMA} expression="surprised" gaze="left" scarfColor="#FFCE5C" />
      <Footer />
    </>
  );
}
