// Children's Day above the flooded rice fields, at noon. Shiratama rides the smallest carp while Kinako cheers.
import { Kinako, Shiratama } from '../mascots';
import { Hanashobu } from '../props/Hanashobu';
import { Fukinagashi, Koinobori, Yaguruma } from '../props/Koinobori';
import { Minka } from '../props/Minka';
import { PaperKabuto } from '../props/PaperKabuto';
import {
  Band,
  Cloud,
  CloudBank,
  createLine,
  createRange,
  Foliage,
  Glow,
  GrassTufts,
  GroundShadow,
  Hill,
  KINAKO_OUTLINE,
  OUTLINE_COLOR,
  Place,
  Scatter,
  Sky,
  type Placement,
} from '../scenery';

export const accentColor = '#1767B8';
export const textColor = '#12365C';
export const backgroundColor = '#D3EDF0';

const LEAF_TONES = ['#62B07C', '#83C585', '#AADA92'];
const IRIS_COLORS = ['#6A4FC0', '#8A6AD4', '#5560C8', '#B58BE0'];

function Swallow(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-9 0Q-6-3-2-2Q0-10 11-13Q4-7 3-1L15-1L7 1.5L14 6L2 3Q2 8 7 13Q-2 9-3 3Q-6 3-9 0Z" fill="#35507E" />
      <circle cx={-6} cy={1} r={1.3} fill="#E2504A" />
    </Place>
  );
}

function Distance() {
  return (
    <>
      <Sky colors={['#72C2F2', '#A5DBF8', '#E6F7FA']} bottom={170} />
      <Glow x={70} y={10} radius={150} color="#FFFFFF" opacity={0.65} />
      <Cloud x={44} y={48} scale={0.9} />
      <Cloud x={160} y={50} scale={0.75} opacity={0.9} />
      <Foliage
        seed={4}
        x={330}
        y={134}
        width={170}
        height={100}
        colors={['#CDE9FA', '#DDF1FC', '#EDF8FE']}
        clumpRadius={17}
      />
      <CloudBank seed={5} y={160} height={40} color="#FFFFFF" opacity={0.85} />
      <Hill ridge={[150, 140, 151, 138, 150, 140]} bottom={176} colors={['#A9D6DA', '#CDEADA']} />
      <Hill ridge={[160, 164, 157, 162, 156]} bottom={176} colors={['#97D09C', '#B7DF9E']} />
      {[4, 66, 124, 184, 290, 384].map((x) => (
        <Foliage key={x} seed={x} x={x} y={165} width={34} height={17} colors={LEAF_TONES} clumpRadius={3.4} />
      ))}
      <Minka x={148} y={172} scale={0.54} roofColor="#B99668" wallColor="#FFF8E8" windowColor="#A98866" />
      <Swallow x={188} y={78} scale={0.7} rotation={14} />
      <Swallow x={222} y={66} scale={0.5} rotation={-8} />
    </>
  );
}

function RiceFields() {
  return (
    <>
      <Band top={172} bottom={215} colors={['#DFF4F8', '#8CCDEE']} />
      <path
        d="M0 173H390M0 184Q150 180 390 186M150 173L96 210M60 173L-10 196M310 173L350 200"
        {...createLine('#93CA78', 2.4)}
      />
      {createRange(4).map((row) =>
        createRange(44).map((column) => (
          <Place key={`${row}-${column}`} x={column * (9 + row) - row * 3} y={180 + row * 8} scale={0.6 + row * 0.2}>
            <path d="M0 0L-2-4M0 0V-5M0 0L2-4" {...createLine('#5FAE68', 0.8)} />
          </Place>
        )),
      )}
      <Hill ridge={[216, 214, 210, 195, 197, 210, 210]} bottom={290} colors={['#A4D57A', '#78BB6C', backgroundColor]} />
      <GrassTufts seed={3} count={22} area={{ x: 170, y: 208, width: 220, height: 8 }} color="#5FA85F" />
    </>
  );
}

function CarpPole() {
  return (
    <>
      <path d="M379 230V24" {...createLine(OUTLINE_COLOR, 5)} />
      <path d="M379 230V24" {...createLine('#EBD49A', 2.8)} />
      <Yaguruma x={379} y={22} scale={0.85} />
      <Fukinagashi x={369} y={50} rotation={3} />
      <Koinobori x={367} y={84} scale={1.1} rotation={0} color="#3B4560" scaleColor="#E9BC52" />
      <Koinobori x={369} y={114} scale={0.86} rotation={1} color="#E6504A" scaleColor="#FFB4A0" />
      <Shiratama
        x={338}
        y={180}
        scale={0.28}
        rotation={-5}
        mirrored
        gaze="right"
        wings="up"
        expression="happy"
        headwear={<PaperKabuto x={100} y={86} scale={0.95} color="#E6504A" foldColor="#FFD75E" outlineWidth={4.6} />}
      />
      <Koinobori x={372} y={186} scale={0.76} rotation={3} color="#2F86D6" scaleColor="#A9DCF8" />
    </>
  );
}

/** Sweet flag leaves, which children use as a sword on this day. */
function ShobuSword() {
  return (
    <Place rotation={-14}>
      <g {...KINAKO_OUTLINE} strokeWidth={2.6}>
        <path d="M-4 18Q-8-24-24-54Q0-34 4 18Z" fill="#4E9C6C" />
        <path d="M-4 20Q-10-40 0-84Q10-40 5 20Z" fill="#86CB7C" />
        <path d="M-12-18H12V-11H-12Z" fill="#E6504A" />
      </g>
    </Place>
  );
}

function Footer() {
  return (
    <>
      <Band top={770} bottom={844} colors={[backgroundColor, '#9AD3EC', '#7DC1E4']} />
      <GrassTufts seed={8} count={70} area={{ x: 0, y: 796, width: 390, height: 14 }} color="#8CC9A4" />
      <Scatter seed={3} count={16} area={{ x: 0, y: 824, width: 390, height: 18 }} scaleRange={[0.7, 1.3]}>
        <ellipse rx={11} ry={2} {...createLine('#E6F7FA', 0.9)} />
      </Scatter>
      {createRange(20).map((index) => (
        <Place
          key={index}
          x={6 + index * 20}
          y={index % 2 === 0 ? 816 : 828}
          scale={0.85 + (index % 3) * 0.07}
          rotation={((index * 7) % 13) - 6}
        >
          <ellipse rx={9} ry={1.8} fill="#5FA9CC" opacity={0.6} />
          <Hanashobu color={IRIS_COLORS[(index * 3) % IRIS_COLORS.length] ?? accentColor} />
        </Place>
      ))}
    </>
  );
}

export function Picture() {
  return (
    <>
      <Distance />
      <RiceFields />
      <CarpPole />
      <GroundShadow x={234} y={206} width={70} />
      <Kinako
        x={232}
        y={206}
        scale={0.52}
        pose="standing"
        gaze="right"
        expression="wink"
        headTilt={5}
        leftPaw={[24, 144]}
        hidesTail
        rightPaw={[184, 126]}
        leftProp={<ShobuSword />}
        outfit={{ kind: 'kimono', color: '#2C5FA8', trimColor: '#FFD75E', pattern: 'waves' }}
        hidesEars
        headwear={<PaperKabuto x={100} y={62} scale={1.2} color="#3FA07A" foldColor="#FFD75E" outlineWidth={2.7} />}
      />
      <Footer />
    </>
  );
}
