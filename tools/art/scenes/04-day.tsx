// Night blossom from a boat. Kinako holds out the lantern, and Shiratama greets the petals from the bow.
import { Kinako, Shiratama } from '../mascots';
import { Bonbori } from '../props/Bonbori';
import { Pagoda } from '../props/Pagoda';
import {
  Band,
  Blur,
  createLine,
  createRandom,
  createRange,
  Foliage,
  getCurvePoint,
  Glow,
  GradientPath,
  Hill,
  KINAKO_OUTLINE,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  SakuraBlossom,
  SakuraPetal,
  Scatter,
  Sky,
  Stars,
  type Point,
} from '../scenery';

export const accentColor = '#93357F';
export const textColor = '#FFF4F6';
export const backgroundColor = '#33204F';

const SHADED_TONES = ['#5B3470', '#6C3D7C', '#7E4886'];
const LIT_TONES = ['#84468C', '#A85C9E', '#CC7EB0', '#E8A4C6'];
const PETAL_COLORS = ['#F7B5CF', '#FFD9E4', '#DB8DB8'];
const BRANCH_TIPS: Point[] = [
  [182, 70],
  [194, 92],
  [218, 76],
  [242, 80],
  [264, 72],
  [280, 100],
  [306, 62],
  [336, 58],
  [360, 100],
  [380, 122],
];

function Distance() {
  return (
    <>
      <Sky colors={['#1E163E', '#38235A', '#6A3876']} bottom={170} />
      <Stars seed={4} count={16} area={{ x: 0, y: 4, width: 170, height: 44 }} />
      <Glow x={320} y={104} radius={84} color="#FFD9C8" opacity={0.55} />
      <circle cx={318} cy={100} r={31} fill="#FFEFCB" />
      <Hill ridge={[140, 134, 144, 146, 132, 130]} bottom={170} colors={['#482A64', '#56306C']} />
      <Pagoda x={318} y={133} scale={0.7} roofColor="#44285E" wallColor="#54306A" windowColor="#FFCF8C" />
      {createRange(13).map((index) => {
        const isLit = index > 5;
        return (
          <Foliage
            key={index}
            seed={index}
            x={index * 33}
            y={isLit ? 150 : 156}
            width={46}
            height={isLit ? 30 : 22}
            colors={isLit ? LIT_TONES : SHADED_TONES}
            clumpRadius={3.6}
          />
        );
      })}
      <Band top={156} bottom={170} colors={['#35204A00', '#35204A']} />
      <Band top={168} bottom={290} colors={['#75407E', '#3E265C', backgroundColor]} />
      <Hill ridge={[167, 166, 167]} bottom={172} colors={['#35204A', '#2C1B42']} />
      {createRange(13).map((index) => (
        <g key={index}>
          <Bonbori x={8 + index * 31} y={175} scale={0.26} />
          <Glow x={8 + index * 31} y={186} radius={4} radiusY={15} color="#FFC58A" opacity={0.75} />
        </g>
      ))}
      <Scatter
        seed={6}
        count={70}
        area={{ x: 0, y: 178, width: 390, height: 44 }}
        scaleRange={[0.6, 1.3]}
        maxRotation={10}
      >
        {(random) => <ellipse rx={2.6} ry={0.9} fill={random.pickItem(PETAL_COLORS)} opacity={0.85} />}
      </Scatter>
    </>
  );
}

function WeepingBranch({ tip }: { tip: Point }) {
  const random = createRandom(tip[0]);
  const start: Point = [tip[0] + 58, 8];
  const control: Point = [tip[0] + 4, 4];
  return (
    <>
      <path d={`M${start}Q${control} ${tip}`} {...createLine('#8A5078', 1.1)} />
      {createRange(15).map((index) => {
        const ratio = 0.3 + index * 0.05;
        const [x, y] = getCurvePoint(start, control, tip, ratio);
        const color = y < random.getNumber(48, 72) ? '#DB8DB8' : '#FFD9E4';
        const offsetX = (index % 2 === 0 ? 1 : -1) * random.getNumber(1, 4.5);
        return (
          <Place key={index} x={x + offsetX} y={y} opacity={Math.min(1, (y / 66) ** 1.6)}>
            <SakuraBlossom scale={random.getNumber(0.36, 0.56)} rotation={index * 23} color={color} />
          </Place>
        );
      })}
    </>
  );
}

function Canopy() {
  return (
    <>
      <Foliage seed={3} x={250} y={8} width={150} height={76} colors={['#4C2C66', ...SHADED_TONES]} clumpRadius={7} />
      <Foliage seed={4} x={360} y={16} width={140} height={88} colors={['#4C2C66', ...SHADED_TONES]} clumpRadius={7} />
      <path d="M392 52C356 26 310 30 236 14C310 22 340 18 358 20L340 0H352Q372 22 392 28Z" fill="#2A1838" />
      {BRANCH_TIPS.map((tip) => (
        <WeepingBranch key={tip[0]} tip={tip} />
      ))}
    </>
  );
}

function HandLantern() {
  return (
    <>
      <path d="M-8 10L44-76" {...createLine(OUTLINE_COLOR, 7)} />
      <path d="M-8 10L44-76" {...createLine('#E8C98F', 3)} />
      <Place x={44} y={-28} scale={1.08}>
        <Glow radius={100} color="#FFC078" opacity={0.7} />
        <path d="M0-42V-26" {...createLine('#E8C98F', 2.4)} />
        <rect x={-11} y={-30} width={22} height={60} rx={3} fill="#7A3048" {...KINAKO_OUTLINE} />
        <ellipse rx={23} ry={25} fill="#FFD992" {...KINAKO_OUTLINE} />
        <Glow radius={22} color="#FFFFF0" opacity={1} />
        <path d="M-17-14Q0-10 17-14M-21-4Q0 0 21-4M-20 6Q0 10 20 6M-15 16Q0 19 15 16" {...createLine('#F0A860', 1.2)} />
        <SakuraBlossom scale={1.2} color="#F58CA8" />
      </Place>
    </>
  );
}

const HULL_PATH = 'M172 183Q270 200 376 176Q366 200 342 207H196Q180 200 172 183Z';

function Boat() {
  return (
    <>
      <Blur radius={2}>
        <ellipse cx={272} cy={208} rx={96} ry={5} fill="#1E163E" />
      </Blur>
      <path d="M172 183Q270 172 376 176Q270 204 172 183Z" fill="#7A4A3E" {...PROP_OUTLINE} />
      <Kinako
        x={236}
        y={192}
        scale={0.55}
        gaze="right"
        expression="wink"
        headTilt={-4}
        leftPaw={[80, 162]}
        hidesTail
        rightPaw={[176, 168]}
        rightProp={<HandLantern />}
        outfit={{ kind: 'kimono', color: '#F4A6BC', trimColor: '#93357F', pattern: 'flowers' }}
      />
      <Shiratama
        x={349}
        y={182}
        scale={0.3}
        gaze="upLeft"
        expression="surprised"
        leftWing="up"
        scarfColor="#E76C92"
        headwear={<SakuraPetal x={128} y={72} scale={3.4} rotation={40} />}
      />
      <GradientPath d={HULL_PATH} colors={['#D49A66', '#8E5A46']} />
      <Glow x={304} y={194} radius={44} radiusY={10} color="#FFD48C" opacity={0.7} />
      <path d="M180 193Q270 206 368 189" {...createLine('#7A4A3E', 0.9)} />
      <path d={HULL_PATH} fill="none" {...PROP_OUTLINE} />
      <path d="M160 206Q180 210 210 208M318 209Q350 210 372 204" {...createLine('#E9B8DA', 1.2)} />
    </>
  );
}

function Footer() {
  return (
    <>
      <Band top={760} bottom={844} colors={[backgroundColor, '#5B3272', '#2C1B46']} />
      <Glow x={170} y={820} radius={240} radiusY={20} color="#E58CB8" opacity={0.55} />
      <Scatter
        seed={2}
        count={130}
        area={{ x: 0, y: 812, width: 390, height: 30 }}
        scaleRange={[0.35, 0.65]}
        maxRotation={180}
      >
        {(random) => <SakuraPetal color={random.pickItem(PETAL_COLORS)} />}
      </Scatter>
      <path d="M0 800H390M0 809H390" {...createLine('#B04460', 2.6)} />
      {createRange(5).map((index) => (
        <g key={index}>
          <path d={`M${58 + index * 64} 797V815`} {...createLine('#B04460', 3.4)} />
          <Bonbori x={26 + index * 64} y={816} scale={0.92} />
          <SakuraBlossom x={52 + index * 58} y={821 + (index % 2) * 3} scale={0.75} rotation={index * 20} />
        </g>
      ))}
    </>
  );
}

export function Picture() {
  return (
    <>
      <Distance />
      <Canopy />
      <Scatter
        seed={9}
        count={12}
        area={{ x: 176, y: 84, width: 116, height: 64 }}
        scaleRange={[0.3, 0.55]}
        maxRotation={180}
      >
        <SakuraPetal color="#FFD9E4" />
      </Scatter>
      <Boat />
      <Footer />
    </>
  );
}
