// At night in the town square, Shiratama flies the star to the top of the tree while Kinako brings a present.
import { Kinako, Shiratama } from '../mascots';
import { ChristmasTree } from '../props/ChristmasTree';
import { GiftBox } from '../props/GiftBox';
import { SnowyFir } from '../props/SnowyFir';
import {
  createLine,
  createRange,
  createStroke,
  Glow,
  GroundShadow,
  Hill,
  KINAKO_OUTLINE,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  Scatter,
  SHIRATAMA_OUTLINE,
  Sky,
  Sparkle,
  type Area,
  type Placement,
} from '../scenery';

export const accentColor = '#BE2B3B';
export const textColor = '#FFFFFF';
export const backgroundColor = '#A9BEE4';

const RED = '#DB3F44';
const GREEN = '#3F9468';
const GOLD = '#FFD25E';
const SNOW = '#F4F8FF';
const WINDOW_COLOR = '#FFD98A';

const HOUSES = [
  { x: 8, scale: 0.5, color: '#6A5A8E' },
  { x: 36, scale: 0.46, color: '#4F6A9A' },
  { x: 64, scale: 0.5, color: '#8A5A78' },
  { x: 94, scale: 0.46, color: '#4F7A8A' },
  { x: 122, scale: 0.48, color: '#8A6A78' },
  { x: 146, scale: 0.5, color: '#5A66A0' },
  { x: 168, scale: 0.48, color: '#96607A' },
  { x: 198, scale: 0.9, color: '#4F7A8A' },
  { x: 256, scale: 1.1, color: '#6A5A8E' },
  { x: 344, scale: 0.9, color: '#5A66A0' },
  { x: 378, scale: 1.05, color: '#8E5670' },
];

function House({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <path d="M8-44V-54H14V-38Z" fill={color} />
      <path d="M-19 0V-34L0-51L19-34V0Z" fill={color} />
      <path d="M-21-33L0-52L21-33M8-55H14" {...createLine('#DCE6FA', 4)} />
      <Glow y={-16} radius={28} color="#FFC26E" opacity={0.45} />
      <path
        d="M-13-30h9v9h-9ZM4-30h9v9H4ZM-13-15h9v9h-9ZM4 0V-11a4.5 4.5 0 0 1 9 0V0ZM0-43a2.6 2.6 0 1 0 .1 0"
        fill={WINDOW_COLOR}
      />
      <path d="M-8.5-30v24M8.5-30v9M-13-25.5H13M-13-10.5h9" {...createLine(color, 0.9)} />
    </Place>
  );
}

function Snowfall({ seed, count, area }: { seed: number; count: number; area: Area }) {
  return (
    <Scatter seed={seed} count={count} area={area} scaleRange={[0.5, 1.3]}>
      {(random) => <circle r={1.4} fill="#FFFFFF" opacity={random.getNumber(0.5, 0.95)} />}
    </Scatter>
  );
}

function Town() {
  return (
    <>
      <Sky colors={['#0E2148', '#163668', '#255288', '#3C6EA2']} />
      <Hill ridge={[128, 140, 124, 112, 122]} bottom={190} colors={['#3F689C', '#2E5488']} />
      {createRange(20).map((index) => (
        <SnowyFir
          key={index}
          x={index * 21}
          y={174}
          scale={0.55 + (index % 3) * 0.12}
          color="#27497A"
          snowColor="#436A9E"
        />
      ))}
      <Glow x={300} y={130} radius={124} color="#58B4F0" opacity={0.7} />
      {HOUSES.map((house) => (
        <House key={house.x} y={186} {...house} />
      ))}
      <Hill ridge={[186, 183, 185, 182]} bottom={290} colors={['#D2DFF7', '#B4C6EA', backgroundColor]} />
      <Glow x={300} y={200} radius={150} radiusY={22} color="#FFF0C8" opacity={1} />
      {createRange(8).map((index) => (
        <ellipse key={index} cx={118 + index * 10} cy={index % 2 === 0 ? 200 : 204} rx={3} ry={1.3} fill="#97ACD8" />
      ))}
      <Snowfall seed={1} count={30} area={{ x: 0, y: 0, width: 390, height: 48 }} />
      <Snowfall seed={2} count={46} area={{ x: 186, y: 48, width: 204, height: 120 }} />
    </>
  );
}

function SantaHat() {
  return (
    <g {...KINAKO_OUTLINE}>
      <path d="M70 38Q80-2 112 0Q138 2 146 28L128 22L130 38Z" fill={RED} />
      <circle cx={146} cy={32} r={9} fill="#FFFFFF" />
      <path d="M68 32Q100 22 132 32C141 36 138 49 130 47Q100 39 70 47C62 49 59 36 68 32Z" fill="#FFFFFF" />
    </g>
  );
}

function Antlers() {
  const d = 'M76 64L62 26M68 44L48 42M66 36L78 22M124 64L138 26M132 44L152 42M134 36L122 22';
  return (
    <>
      <path d={d} {...createLine(OUTLINE_COLOR, 14)} />
      <path d={d} {...createLine('#E0A868', 7)} />
    </>
  );
}

function Star() {
  return (
    <Place x={-38} y={-16} scale={1.2} rotation={8}>
      <Glow radius={70} color="#FFE48A" opacity={0.95} />
      <path
        d="M0-40L12-15L39-12L19 7L24 33L0 20L-24 33L-19 7L-39-12L-12-15Z"
        fill="#FFDE5E"
        {...SHIRATAMA_OUTLINE}
        stroke="#C98A24"
      />
      <path d="M0-22L-6-8L-20-6" {...createLine('#FFFBE0', 5)} />
    </Place>
  );
}

function Square() {
  return (
    <>
      <GroundShadow x={306} y={204} width={96} color="#5A6EA8" />
      <GroundShadow x={219} y={205} width={80} color="#5A6EA8" opacity={0.35} />
      <ChristmasTree x={302} y={203} scale={1.08} />
      <GiftBox x={280} y={208} scale={0.8} color={GOLD} ribbonColor={RED} />
      <GiftBox x={336} y={207} scale={0.9} color={RED} ribbonColor={SNOW} />
      <GiftBox x={358} y={208} scale={0.62} color="#8ED4F0" ribbonColor={SNOW} />
      <Shiratama
        x={347}
        y={123}
        scale={0.3}
        pose="flying"
        expression="happy"
        scarfColor={GREEN}
        headwear={<Antlers />}
        leftProp={<Star />}
      />
      <Kinako
        x={217}
        y={206}
        scale={0.53}
        mirrored
        pose="walking"
        gaze="upLeft"
        expression="wink"
        headTilt={7}
        outfit={{ kind: 'coat', color: RED, trimColor: '#FFFFFF' }}
        clothes={
          <path
            d="M46 177Q100 188 154 177C160 180 160 188 153 190Q100 200 47 190C40 188 40 180 46 177Z"
            fill="#FFFFFF"
            {...KINAKO_OUTLINE}
          />
        }
        bootColor="#5A4448"
        headwear={<SantaHat />}
        held={<GiftBox x={68} y={182} scale={2.1} color={GREEN} ribbonColor={GOLD} />}
        leftPaw={[40, 168]}
        rightPaw={[96, 168]}
      />
      <Sparkle x={280} y={84} scale={0.9} />
      <Sparkle x={274} y={106} scale={0.6} />
    </>
  );
}

function Wheels() {
  return [-13, 13].map((x) => (
    <g key={x}>
      <circle cx={x} cy={-5} r={5} fill={GOLD} {...PROP_OUTLINE} />
      <circle cx={x} cy={-5} r={1.4} fill={OUTLINE_COLOR} />
    </g>
  ));
}

function Locomotive(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-12-38h.01M-3-42h.01M7-43h.01" {...createLine('#FFFFFF', 7)} />
      <g {...PROP_OUTLINE}>
        <path d="M-18-22L-20-32H-10L-12-22Z" fill={GOLD} />
        <rect x={-24} y={-24} width={30} height={16} rx={6} fill={GREEN} />
        <path d="M3-7V-32H22V-7ZM-29-4L-24-11H3V-6H-20Z" fill={RED} />
        <rect y={-35} width={25} height={4} rx={2} fill={SNOW} />
        <rect x={8} y={-27} width={9} height={9} rx={1.5} fill={WINDOW_COLOR} />
      </g>
      <Wheels />
    </Place>
  );
}

function Carriage({ color, giftColor, ...placement }: Placement & { color: string; giftColor: string }) {
  return (
    <Place {...placement}>
      <path d="M-36-10H-20" {...createLine(OUTLINE_COLOR, 1.8)} />
      <GiftBox x={-8} y={-15} scale={0.9} rotation={-6} color={giftColor} ribbonColor={SNOW} />
      <GiftBox x={11} y={-16} scale={0.68} rotation={8} color={GOLD} ribbonColor={RED} />
      <rect x={-22} y={-19} width={44} height={12} rx={2} fill={color} {...PROP_OUTLINE} />
      <path d="M-16-14H16" {...createStroke(SNOW, 1.8)} strokeDasharray="0 4" />
      <Wheels />
    </Place>
  );
}

function Footer() {
  return (
    <>
      {createRange(14).map((index) => (
        <SnowyFir
          key={index}
          x={index * 30}
          y={810}
          scale={index % 2 === 0 ? 0.66 : 0.5}
          color="#8099CC"
          snowColor="#D2DFF7"
        />
      ))}
      <Hill ridge={[808, 804, 808, 803]} bottom={844} colors={[SNOW, '#B4C6EA']} />
      <path d="M0 822H390" stroke="#B58E78" strokeWidth={4} strokeDasharray="4 6" />
      <path d="M0 820H390" stroke="#7E6E80" strokeWidth={1.6} />
      <Locomotive x={44} y={819} />
      <Carriage x={102} y={819} color={GREEN} giftColor="#F8A0B8" />
      <Carriage x={160} y={819} color={RED} giftColor="#8ED4F0" />
      <Carriage x={218} y={819} color="#4A7BC0" giftColor={RED} />
      <Carriage x={276} y={819} color={RED} giftColor={GREEN} />
    </>
  );
}

export function Picture() {
  return (
    <>
      <Town />
      <Square />
      <Footer />
    </>
  );
}
