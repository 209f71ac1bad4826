// Watermelon on a riverside deck, under the summer fireworks.
import { Kinako, Shiratama, type Outfit } from '../mascots';
import {
  Band,
  Clip,
  CloudBank,
  createLine,
  createRandom,
  createRange,
  EYE_COLOR,
  getCurvePoint,
  Glow,
  GradientPath,
  GroundShadow,
  Hill,
  KINAKO_OUTLINE,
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
  { x: 236, y: 90, scale: 1.25, color: '#FF9FBC', tipColor: '#FFE9A8' },
  { x: 356, y: 76, scale: 0.85, color: '#8FE0F0', tipColor: '#FFFFFF' },
  { x: 296, y: 44, scale: 0.6, color: '#FFD67A', tipColor: '#FFF3D0' },
  { x: 194, y: 138, scale: 0.36, color: '#BDF0B0', tipColor: '#FFFFFF' },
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

/** Sized for a mascot's slot. */
function WatermelonSlice(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-34 0A34 32 0 0 0 34 0Z" fill="#5DA86B" />
      <path d="M-29 0A29 27 0 0 0 29 0Z" fill="#F4F7DC" />
      <path d="M-26 0A26 23.5 0 0 0 26 0Z" fill="#F2706F" />
      <path d="M-14 7v2M-5 14v2M0 6v2M6 14v2M14 7v2" {...createLine(EYE_COLOR, 2.6)} />
      <path d="M-34 0A34 32 0 0 0 34 0Z" fill="none" {...KINAKO_OUTLINE} />
    </Place>
  );
}

function Watermelon(placement: Placement) {
  const outline = 'M-14-13A14 13 0 1 1 14-13A14 13 0 1 1-14-13Z';
  return (
    <Place {...placement}>
      <path d={outline} fill="#6DB877" />
      <Clip d={outline}>
        {[-20, -7, 7, 20].map((bulge) => (
          <path key={bulge} d={`M0-27Q${bulge} -13 0 1`} {...createLine('#2F6B48', 2.4)} />
        ))}
      </Clip>
      <path d={`${outline}M0-26q0-4 4-4`} fill="none" {...PROP_OUTLINE} />
    </Place>
  );
}

function Deck() {
  return (
    <>
      <GradientPath d="M160 191H390V290H51Z" colors={['#CC9C6E', '#A97A55']} />
      <path d="M155 197H390M149 203.5H390M143 210H390" {...createLine('#8A5F42', 0.7)} />
      <Glow x={270} y={197} radius={90} radiusY={8} color="#FFD9B0" opacity={0.5} />
      <GroundShadow x={314} y={203} width={78} />
      <GroundShadow x={240} y={204} width={40} />
      <GroundShadow x={180} y={204} width={30} />
      <Watermelon x={179} y={204} scale={0.9} />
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
      <Shiratama x={240} y={204} mirrored expression="eating" held={<WatermelonSlice x={100} y={141} scale={1.1} />} />
    </>
  );
}

function Lantern({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <Glow y={11} radius={26} color="#FFC978" opacity={0.55} />
      <rect x={-4} width={8} height={22} rx={1} fill="#3A2F4A" />
      <ellipse cy={11} rx={8.5} ry={9} fill={color} />
      <Glow y={11} radius={8} color="#FFFBE6" opacity={0.9} />
      <path d="M-7 6.5H7M-8.3 9.5H8.3M-8.3 12.5H8.3M-7 15.5H7" {...createLine('#B8553F', 0.5)} opacity={0.45} />
    </Place>
  );
}

function LanternString({ start, end }: { start: Point; end: Point }) {
  const control: Point = [(start[0] + end[0]) / 2, start[1] + 26];
  return (
    <>
      <path d={`M${start}Q${control} ${end}`} {...createLine('#8E8BC0', 1)} />
      {createRange(4).map((index) => {
        const [x, y] = getCurvePoint(start, control, end, (index + 0.6) / 4.2);
        return <Lantern key={index} x={x} y={y} color={index % 2 === 0 ? '#F7806E' : '#FFD98A'} />;
      })}
    </>
  );
}

function Footer() {
  return (
    <>
      <Band top={750} bottom={844} colors={[backgroundColor, '#45448A']} />
      <CloudBank seed={2} y={844} height={30} color="#2C3068" />
      <CloudBank seed={6} y={846} height={18} color="#20254F" />
      <LanternString start={[-2, 774]} end={[156, 774]} />
      <LanternString start={[156, 774]} end={[314, 774]} />
      <path d="M314 774Q360 792 394 776" {...createLine('#8E8BC0', 1)} />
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
      {FIREWORKS.map((firework) => (
        <Firework key={firework.x} {...firework} />
      ))}
      <Hill ridge={[150, 142, 158, 152, 140]} bottom={SHORE_Y} colors={['#4A4684', '#5E5394']} />
      <Hill ridge={[154, 161, 156, 163, 150, 156]} bottom={SHORE_Y} colors={['#35376E', '#403F7A']} />
      <Town />
      <River />
      <Deck />
      <Footer />
    </>
  );
}
