// A rest after the first tea harvest, in low golden sun. Shiratama pops out of the basket for a kashiwa mochi.
import { Kinako, Shiratama } from '../mascots';
import { KashiwaMochi, Kyusu, TeaBasket, TeaShoot, Yunomi } from '../props/teaHarvest';
import {
  Band,
  Cloud,
  createLine,
  createRandom,
  createRange,
  Foliage,
  getCurvePoint,
  Glow,
  GradientPath,
  GroundShadow,
  Hill,
  KINAKO_OUTLINE,
  LightRays,
  Place,
  PROP_OUTLINE,
  Sky,
  Tree,
  type Point,
} from '../scenery';

export const accentColor = '#48761E';
export const textColor = '#33300E';
export const backgroundColor = '#EEF0C6';

const TASUKI_COLOR = '#E0483F';
const CLUMP_COUNT = 64;
const FIELD_PATH = 'M0 166C130 168 200 158 250 132S350 102 390 100V290H0Z';
/** Start, control and end points of each hedge, from the farthest row to the nearest. */
const TEA_ROWS: (readonly [Point, Point, Point])[] = [
  [
    [300, 112],
    [236, 158],
    [176, 158],
  ],
  [
    [330, 105],
    [236, 178],
    [-10, 164],
  ],
  [
    [352, 103],
    [250, 190],
    [-10, 177],
  ],
  [
    [374, 102],
    [270, 204],
    [-10, 195],
  ],
  [
    [396, 104],
    [300, 210],
    [-20, 222],
  ],
  [
    [414, 112],
    [350, 200],
    [160, 226],
  ],
  [
    [426, 132],
    [390, 196],
    [290, 220],
  ],
];
const HEDGE_LAYERS = [
  { color: '#38733A', radiusRatio: 1, lift: 0 },
  { color: '#6BA844', radiusRatio: 0.82, lift: 0.3 },
  { color: '#A3CC58', radiusRatio: 0.48, lift: 0.66 },
];

/** One clipped hedge that thickens as it runs down the slope towards the viewer. */
function TeaRow({ curve, maxRadius }: { curve: readonly [Point, Point, Point]; maxRadius: number }) {
  const random = createRandom(curve[0][0]);
  const clumps = createRange(CLUMP_COUNT).map((index) => {
    const ratio = index / (CLUMP_COUNT - 1);
    const [x, y] = getCurvePoint(...curve, ratio);
    return { x, y, radius: maxRadius * (0.5 + ratio * 0.5) * random.getNumber(0.92, 1.08) };
  });
  return (
    <>
      {HEDGE_LAYERS.map(({ color, radiusRatio, lift }) => (
        <g key={color} fill={color}>
          {clumps.map(({ x, y, radius }) => (
            <ellipse
              key={x}
              cx={x - radius * lift * 0.5}
              cy={y - radius * lift}
              rx={radius * radiusRatio * 1.3}
              ry={radius * radiusRatio}
            />
          ))}
        </g>
      ))}
      {clumps.map(({ x, y, radius }) => (
        <Place
          key={x}
          x={x - radius * 0.3}
          y={y - radius * random.getNumber(0.2, 1)}
          scale={radius / 13}
          rotation={random.getNumber(-30, 30)}
        >
          <path d="M0 1Q-4 0-4-3Q-1-3 0 1Q1-4 4-3Q4 0 0 1Z" fill="#E6F09C" />
        </Place>
      ))}
    </>
  );
}

function Distance() {
  return (
    <>
      <Sky colors={['#FBCFA2', '#FFE3A8', '#FFF5CE']} bottom={160} />
      <Glow x={214} y={104} radius={130} color="#FFFBE0" opacity={0.95} />
      <LightRays x={214} y={104} angles={[200, 226, 250, 276, 300, 324]} length={200} opacity={0.55} />
      <circle cx={214} cy={104} r={19} fill="#FFFEF2" />
      <Cloud x={50} y={46} scale={0.9} color="#FFF3DC" shadeColor="#FBD9B4" />
      <Cloud x={286} y={84} scale={1.1} color="#FFF3DC" shadeColor="#FBD2AC" mirrored />
      <Cloud x={372} y={40} scale={0.7} color="#FFF3DC" shadeColor="#FBD2AC" />
      <Hill ridge={[136, 126, 138, 116, 100, 108]} bottom={180} colors={['#F2CE9C', '#FAE8B4']} />
      <Hill ridge={[146, 152, 140, 134, 104, 112]} bottom={190} colors={['#C4CF8C', '#E3E6A4']} />
      {[0, 5, 10, 15].map((offset) => (
        <path
          key={offset}
          d={`M176 ${144 + offset}Q236 ${142 + offset} 290 ${111 + offset}`}
          {...createLine('#B0C478', 1.6)}
        />
      ))}
      <Tree seed={2} x={354} y={108} scale={0.8} colors={['#7FA85C', '#9BBC68', '#C2D47C']} />
      <Tree seed={3} x={380} y={104} scale={1.05} colors={['#7FA85C', '#9BBC68', '#C2D47C']} />
    </>
  );
}

function TeaField() {
  return (
    <>
      <GradientPath d={FIELD_PATH} colors={['#7CAC4C', '#2F6436', '#2F6436']} />
      {TEA_ROWS.map((curve, index) => (
        <TeaRow key={index} curve={curve} maxRadius={4.6 + index * 2.1} />
      ))}
      <Glow x={200} y={146} radius={130} radiusY={34} color="#FFF0A0" opacity={0.5} />
      <Hill ridge={[222, 206, 197, 195, 196]} bottom={290} colors={['#F0DCA0', '#DDC88C', backgroundColor]} />
    </>
  );
}

function Headscarf() {
  return (
    <g fill="#FFFDF6" {...KINAKO_OUTLINE}>
      <path d="M154 60Q176 50 186 62Q174 72 156 68Q176 76 174 92Q156 86 152 66Z" />
      <path d="M36 74C38 44 62 24 100 24C138 24 162 44 164 74Q100 38 36 74Z" />
      <path d="M44 61Q100 30 156 61" {...createLine('#46609E', 3)} strokeDasharray="0.1 8" />
      <path d="M58 46Q100 24 142 46" {...createLine('#46609E', 3)} strokeDasharray="0.1 8" />
    </g>
  );
}

function TasukiAndApron() {
  return (
    <g fill={TASUKI_COLOR} {...KINAKO_OUTLINE} strokeWidth={2.4}>
      <path d="M76 174H124L127 196H73Z" />
      <path d="M76 128Q78 150 56 158L55 151Q69 144 68 126ZM124 128Q122 150 144 158L145 151Q131 144 132 126Z" />
    </g>
  );
}

function TeaBreak() {
  return (
    <>
      <GroundShadow x={212} y={206} width={62} />
      <GroundShadow x={321} y={205} width={80} />
      <Shiratama
        x={208}
        y={184}
        scale={0.32}
        mirrored
        wings="up"
        gaze="left"
        expression="surprised"
        headwear={<TeaShoot x={100} y={58} scale={2.6} rotation={12} />}
      />
      {[-22, -14, 15, 22].map((offset) => (
        <TeaShoot key={offset} x={208 + offset} y={181} scale={0.6} rotation={offset * 1.6} />
      ))}
      <TeaBasket x={208} y={207} scale={0.9} />
      <Kinako
        x={318}
        y={204}
        scale={0.57}
        gaze="left"
        expression="happy"
        headTilt={4}
        leftPaw={[14, 160]}
        rightPaw={[122, 166]}
        leftProp={<KashiwaMochi x={-13} y={-7} scale={1.6} />}
        outfit={{ kind: 'yukata', color: '#35497F', trimColor: '#F5CB58', pattern: 'dots' }}
        clothes={<TasukiAndApron />}
        headwear={<Headscarf />}
      />
      <ellipse cx={155} cy={205} rx={27} ry={4.4} fill="#9A5A3C" {...PROP_OUTLINE} />
      <Kyusu x={146} y={205} scale={0.66} />
      <Yunomi x={172} y={206} scale={0.66} />
    </>
  );
}

function Footer() {
  return (
    <>
      <Band top={764} bottom={812} colors={[backgroundColor, '#D5E294']} />
      {createRange(18).map((index) => (
        <TeaShoot
          key={index}
          x={index * 23}
          y={790 + (index % 2) * 3}
          scale={0.85}
          rotation={((index * 17) % 40) - 20}
        />
      ))}
      {createRange(9).map((index) => (
        <Foliage
          key={index}
          seed={index}
          x={index * 50}
          y={799}
          width={70}
          height={24}
          colors={['#A9CC6C', '#BDD97E', '#D2E596']}
        />
      ))}
      <Band top={803} bottom={844} colors={['#FBF4DA', '#F3E8C2']} />
      {createRange(26).map((column) =>
        [0, 1].map((row) => (
          <rect
            key={`${column}-${row}`}
            x={column * 15}
            y={803 + row * 21 + (column % 2) * 10.5}
            width={15}
            height={10.5}
            fill="#A9C778"
            opacity={0.55}
          />
        )),
      )}
      {[48, 158, 268].map((x) => (
        <Place key={x} x={x} y={820}>
          <ellipse rx={35} ry={6} fill="#A8443A" {...PROP_OUTLINE} />
          <KashiwaMochi x={-14} scale={0.92} />
          <KashiwaMochi x={14} y={1} scale={0.92} mochiColor="#FAC8CE" />
        </Place>
      ))}
      <Yunomi x={103} y={821} scale={1.1} />
      <Yunomi x={213} y={821} scale={1.1} />
    </>
  );
}

export function Picture() {
  return (
    <>
      <Distance />
      <TeaField />
      <TeaBreak />
      <Footer />
    </>
  );
}
