// Watermelon on a riverside deck, under the summer fireworks.
import { Kinako, Shiratama, type Outfit } from '../mascots';
import { Chochin } from '../props/Chochin';
import { Watermelon, WatermelonSlice } from '../props/watermelons';
import {
  Band,
  CloudBank,
  createLine,
  createRandom,
  createRange,
  getCurvePoint,
  Glow,
  GradientPath,
  GroundShadow,
  Hill,
  Place,
  PROP_OUTLINE,
  Radial,
  Scatter,
  Sky,
  Stars,
  type Placement,
  type Point,
} from '../scenery';

export const accentColor = '#4650AC';
export const textColor = '#FFFFFF';
export const backgroundColor = '#2A326B';

const SHORE_Y = 172;
const YUKATA: Outfit = { kind: 'yukata', color: '#7FB2E5', trimColor: '#FFD873', pattern: 'dots' };

const FIREWORKS = [
  { x: 234, y: 92, scale: 1.15, color: '#FF9FBC', tipColor: '#FFE9A8' },
  { x: 362, y: 96, scale: 0.8, color: '#8FE0F0', tipColor: '#FFFFFF' },
  { x: 196, y: 130, scale: 0.36, color: '#BDF0B0', tipColor: '#FFFFFF' },
];

function Firework({ color, tipColor, ...placement }: Placement & { color: string; tipColor: string }) {
  return (
    <Place {...placement}>
      <Glow radius={54} color={color} opacity={0.5} />
      <Radial count={24}>
        <path d="M0-15L1.1-31Q0-33.5-1.1-31Z" fill={color} />
        <circle cy={-37} r={1.2} fill={tipColor} />
        <Place rotation={7.5}>
          <path d="M0-7L.7-20Q0-22-.7-20Z" fill={tipColor} />
          <circle cy={-26} r={0.7} fill={tipColor} />
          <circle cy={-41} r={0.6} fill={color} />
        </Place>
      </Radial>
      <Glow radius={11} color="#FFFFFF" opacity={0.9} />
    </Place>
  );
}

/** A kamuro shell, whose gold trails droop like a willow. */
function WillowFirework(placement: Placement) {
  return (
    <Place {...placement}>
      <Glow radius={64} color="#FFC45C" opacity={0.45} />
      {createRange(30).map((index) => {
        const angle = (index * Math.PI) / 15;
        const radius = index % 2 === 0 ? 44 : 30;
        const [x, y] = [Math.cos(angle) * radius, Math.sin(angle) * radius * 0.7];
        return (
          <g key={index}>
            <path d={`M${x * 0.12} ${y * 0.12}Q${x * 0.8} ${y - 8} ${x} ${y + 14}`} {...createLine('#FFD67A', 0.9)} />
            <circle cx={x * 1.02} cy={y + 18} r={1} fill="#FFF6D6" />
          </g>
        );
      })}
      <Glow radius={10} color="#FFFFFF" opacity={0.9} />
    </Place>
  );
}

/** A yakatabune, the roofed pleasure boat. The origin is at its waterline. */
function PleasureBoat(placement: Placement) {
  return (
    <Place {...placement}>
      <Glow y={3} radius={44} radiusY={10} color="#FFC978" opacity={0.8} />
      <rect x={-21} y={-17} width={44} height={12} fill="#FFDF9A" />
      <path d="M-21-17V-5M-10-17V-5M1-17V-5M12-17V-5M23-17V-5" {...createLine('#7A4A4A', 1)} />
      <path d="M-27-16L-20-23H22L29-16ZM-38-10Q-28-6-20-6H31L28 0H-24Q-32-2-38-10Z" fill="#2A2450" />
      {createRange(6).map((index) => (
        <ellipse key={index} cx={-21.5 + index * 9} cy={-14} rx={2} ry={2.5} fill="#F7685A" />
      ))}
    </Place>
  );
}

function Town() {
  const random = createRandom(4);
  return createRange(27).map((index) => {
    const height = random.getNumber(5, 11);
    return (
      <Place key={index} x={index * 15 + random.getNumber(-2, 2)} y={SHORE_Y}>
        <path d={`M-6 0V${-height}h-2l4-4h8l4 4h-2V0Z`} fill="#272A58" />
        <Glow y={-3} radius={7} color="#FFC978" opacity={0.4} />
        <rect x={random.getNumber(-4, 1)} y={1 - height} width={2.6} height={3} fill="#FFD98A" />
      </Place>
    );
  });
}

function River() {
  return (
    <>
      <Band top={SHORE_Y} bottom={260} colors={['#6560A6', '#3A4082', backgroundColor]} />
      {FIREWORKS.map(({ x, color }) => (
        <Glow key={x} x={x} y={182} radius={40} radiusY={10} color={color} opacity={0.5} />
      ))}
      <Scatter seed={5} count={70} area={{ x: 0, y: 174, width: 390, height: 36 }} scaleRange={[0.4, 1.2]}>
        {(random) => (
          <ellipse rx={8} ry={0.6} fill={random.pickItem(['#B9C2F5', '#FFD98A', '#FFB3C7'])} opacity={0.6} />
        )}
      </Scatter>
    </>
  );
}

function Deck() {
  return (
    <>
      <GradientPath d="M206 191H390V290H97Z" colors={['#CC9C6E', '#A97A55']} />
      <path d="M200 197H390M193 203.5H390M186 210H390" {...createLine('#8A5F42', 0.7)} />
      <Glow x={270} y={197} radius={90} radiusY={8} color="#FFD9B0" opacity={0.5} />
      <GroundShadow x={314} y={203} width={78} />
      <GroundShadow x={244} y={204} width={40} />
      <GroundShadow x={373} y={207} width={28} />
      <Watermelon x={372} y={207} scale={0.9} />
      <Kinako
        x={314}
        y={203}
        scale={0.58}
        expression="wink"
        gaze="upLeft"
        headTilt={5}
        outfit={YUKATA}
        held={<WatermelonSlice x={100} y={141} scale={1.1} />}
        leftPaw={[66, 163]}
        rightPaw={[134, 163]}
      />
      <Shiratama x={244} y={204} mirrored expression="eating" held={<WatermelonSlice x={100} y={141} scale={1.1} />} />
    </>
  );
}

function LanternString({ start, end }: { start: Point; end: Point }) {
  const control: Point = [(start[0] + end[0]) / 2, start[1] + 14];
  return (
    <>
      <path d={`M${start}Q${control} ${end}`} {...createLine('#8E8BC0', 1)} />
      {createRange(4).map((index) => {
        const [x, y] = getCurvePoint(start, control, end, (index + 0.6) / 4.2);
        return <Chochin key={index} x={x} y={y} scale={0.52} color={index % 2 === 0 ? '#F7806E' : '#FFD98A'} />;
      })}
    </>
  );
}

/** A marble-stoppered soda bottle, 32 points tall, with the origin at its base. */
function Ramune(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-6 0V-14Q-3-17-5.5-20Q-6-24-3-27H3Q6-24 5.5-20Q3-17 6-14V0Z" fill="#A4E6EE" {...PROP_OUTLINE} />
      <rect x={-3.6} y={-32} width={7.2} height={5} rx={1.2} fill="#4A86DC" {...PROP_OUTLINE} />
      <path d="M-3-11V-3M0-21h.01" {...createLine('#FFFFFF', 2)} />
    </Place>
  );
}

function Sparkler(placement: Placement) {
  return (
    <Place {...placement}>
      <Glow y={-26} radius={20} color="#FFC45C" opacity={0.9} />
      <path d="M0-8V-26" {...createLine('#F9A8C0', 1.3)} />
      <Place y={-26}>
        <Radial count={10}>
          <path d="M0-3V-8M0-7L2-10.5M0-7L-2-10.5" {...createLine('#FFF0B8', 0.7)} />
        </Radial>
        <circle r={2} fill="#FFFFFF" />
      </Place>
      <path d="M-8-12H8L6 0H-6Z" fill="#B4C0D8" {...PROP_OUTLINE} />
    </Place>
  );
}

function Footer() {
  return (
    <>
      <Band top={750} bottom={812} colors={[backgroundColor, '#6560A6']} />
      <Band top={811} bottom={844} colors={['#CC9C6E', '#946846']} />
      <path d="M0 811H390M0 819H390M0 828H390M0 838H390" {...createLine('#7A5238', 0.7)} />
      {[-2, 156, 314].map((x) => (
        <LanternString key={x} start={[x, 769]} end={[x + 158, 769]} />
      ))}
      {[40, 198].map((x) => (
        <Place key={x} x={x} y={821}>
          <ellipse rx={31} ry={4.4} fill="#E6F0FA" {...PROP_OUTLINE} />
          <WatermelonSlice x={-12} y={-17} scale={0.5} rotation={-10} />
          <WatermelonSlice x={12} y={-15} scale={0.5} rotation={10} />
        </Place>
      ))}
      {[86, 244].map((x) => (
        <Ramune key={x} x={x} y={823} scale={0.85} />
      ))}
      <Sparkler x={114} y={824} scale={0.85} />
      <Watermelon x={146} y={823} />
      <Sparkler x={280} y={824} scale={0.85} />
    </>
  );
}

export function Picture() {
  return (
    <>
      <Sky colors={['#1D2454', '#2F3877', '#4F4A91', '#8468A4']} bottom={SHORE_Y} />
      <Stars seed={1} count={26} area={{ x: 0, y: 0, width: 390, height: 50 }} />
      <Stars seed={2} count={26} area={{ x: 178, y: 50, width: 212, height: 90 }} />
      <CloudBank seed={5} y={165} height={40} color="#7A64A6" opacity={0.45} />
      <WillowFirework x={300} y={62} scale={0.9} />
      {FIREWORKS.map((firework) => (
        <Firework key={firework.x} {...firework} />
      ))}
      <Hill ridge={[150, 142, 158, 152, 140]} bottom={SHORE_Y} colors={['#4A4684', '#5E5394']} />
      <Hill ridge={[154, 161, 156, 163, 150, 156]} bottom={SHORE_Y} colors={['#35376E', '#403F7A']} />
      <Town />
      <River />
      <PleasureBoat x={168} y={188} scale={0.92} />
      <Deck />
      <Footer />
    </>
  );
}
