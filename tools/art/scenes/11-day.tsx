// At dusk in a farmyard, Shiratama roasts the next sweet potato while Kinako tastes the first.
import { Kinako, Shiratama } from '../mascots';
import { MapleLeaf } from '../props/autumnLeaves';
import { Minka } from '../props/Minka';
import { Steam } from '../props/Steam';
import { SweetPotato, SweetPotatoHalf } from '../props/SweetPotato';
import {
  Band,
  Blur,
  CloudBank,
  createLine,
  createRange,
  createStroke,
  CrescentMoon,
  Glow,
  GradientPath,
  GrassTufts,
  GroundShadow,
  Hill,
  KINAKO_OUTLINE,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  Scatter,
  SHIRATAMA_OUTLINE,
  Sky,
  Stars,
  type Placement,
} from '../scenery';

export const accentColor = '#9C3364';
export const textColor = '#FFFFFF';
export const backgroundColor = '#4A2F4E';

const DRY_LEAF_COLORS = ['#DE7430', '#F0A63E', '#C9482E', '#B5683A'];
const PERSIMMON_POSITIONS = [
  [312, 82],
  [332, 66],
  [340, 92],
  [358, 80],
  [366, 56],
  [376, 104],
  [292, 72],
  [384, 76],
  [356, 106],
] as const;

function RiceRack(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-6 0L3-21M6 0L-3-21M58 0L67-21M70 0L61-21M-4-16H68" {...createLine('#382E44', 1.4)} />
      {createRange(9).map((index) => (
        <path
          key={index}
          d={`M${7 + index * 6.2} -19l2 0l-.2 3l3 12h-7.6l3-12Z`}
          fill={index % 2 === 0 ? '#B58E5C' : '#9A7652'}
        />
      ))}
    </Place>
  );
}

function Countryside() {
  return (
    <>
      <Sky colors={['#1C2C56', '#2C4074', '#58528A', '#96587E']} bottom={160} />
      <Glow x={318} y={134} radius={160} radiusY={62} color="#FF8A78" opacity={1} />
      <Glow x={318} y={136} radius={90} radiusY={28} color="#FFD08A" opacity={1} />
      <Stars seed={3} count={22} area={{ x: 0, y: 0, width: 390, height: 48 }} />
      <Stars seed={4} count={8} area={{ x: 190, y: 48, width: 100, height: 36 }} />
      <CrescentMoon x={266} y={85} scale={0.85} />
      <Hill ridge={[140, 136, 142, 138, 128]} bottom={180} colors={['#54477A', '#7A5478']} />
      <CloudBank seed={2} y={174} height={28} color="#3C405E" />
      <Band top={170} bottom={290} colors={['#5A4062', '#62384E', backgroundColor, backgroundColor]} />
      <Minka x={148} y={184} scale={1.1} roofColor="#8A6A68" wallColor="#382E44" windowColor="#FFD88E" />
      <Glow x={146} y={182} radius={34} radiusY={12} color="#FFC26E" opacity={0.55} />
      <RiceRack x={2} y={179} scale={0.8} />
      <Glow x={300} y={192} radius={160} radiusY={38} color="#FFA450" opacity={0.85} />
      <GrassTufts seed={3} count={20} area={{ x: 0, y: 188, width: 180, height: 24 }} color="#7E5C4A" />
      <Scatter
        seed={4}
        count={44}
        area={{ x: 110, y: 190, width: 280, height: 22 }}
        scaleRange={[0.35, 0.55]}
        maxRotation={180}
      >
        {(random) => <MapleLeaf color={random.pickItem(DRY_LEAF_COLORS)} />}
      </Scatter>
    </>
  );
}

function Persimmon(placement: Placement) {
  return (
    <Place {...placement}>
      <rect x={-5.6} y={-4.4} width={11.2} height={9.6} rx={4.6} fill="#F5862E" />
      <path d="M-3.4 0Q-3.4 2.4-1 3" {...createLine('#FFBE6E', 1.2)} />
      <path d="M0-6.4L1.4-5L4.6-4L1.6-3L0-1.6L-1.6-3L-4.6-4L-1.4-5Z" fill="#4F6A44" />
    </Place>
  );
}

function PersimmonBranch() {
  return (
    <>
      <path d="M396 98Q366 92 348 74Q322 62 292 66" {...createLine('#2C2638', 2.4)} />
      <path
        d="M396 100L372 91M372 90Q364 70 366 50M348 74Q338 66 332 60M326 66L312 76M354 80L340 86M364 87L356 100M378 94L376 98M392 96L384 70M358 74L365 70"
        {...createLine('#2C2638', 1.5)}
      />
      {PERSIMMON_POSITIONS.map(([x, y]) => (
        <Persimmon key={x} x={x} y={y} scale={0.9} />
      ))}
    </>
  );
}

function Bonfire(placement: Placement) {
  return (
    <Place {...placement}>
      <Glow y={-22} radius={74} color="#FFB45C" opacity={0.7} />
      <Blur radius={2}>
        <path d="M0-44C-14-60 14-72 2-88S10-110 16-120" {...createLine('#FFE9D6', 7)} opacity={0.3} />
      </Blur>
      <GradientPath
        d="M-17-8C-24-20-15-26-15-34Q-10-31-9-26C-10-38-2-42-1-52C7-44 9-38 8-30Q13-32 14-38C21-28 23-18 17-8Z"
        colors={['#FF8A3C', '#F2562E']}
      />
      <GradientPath
        d="M-10-8C-15-16-9-20-8-24L-4-20Q-4-30 1-36Q3-26 7-22L10-25C14-18 14-14 10-8Z"
        colors={['#FFD650', '#FFF6C8']}
      />
      <path d="M-28 0Q-20-14 0-14T28 0Z" fill="#6E3E2E" />
      <Scatter
        seed={6}
        count={22}
        area={{ x: -23, y: -10, width: 46, height: 9 }}
        scaleRange={[0.5, 0.7]}
        maxRotation={180}
      >
        {(random) => <MapleLeaf color={random.pickItem(DRY_LEAF_COLORS)} />}
      </Scatter>
      <Scatter seed={2} count={12} area={{ x: -18, y: -92, width: 40, height: 40 }} scaleRange={[0.5, 1.2]}>
        <circle r={1} fill="#FFE08A" />
      </Scatter>
    </Place>
  );
}

function Taster() {
  return (
    <Kinako
      x={222}
      y={205}
      scale={0.58}
      mirrored
      expression="eating"
      gaze="left"
      headTilt={6}
      outfit={{ kind: 'coat', color: '#C9463F', trimColor: '#C9463F', pattern: 'checks', patternColor: '#DE6650' }}
      clothes={<path d="M78 124L95 193H105L122 124H110L100 164L90 124Z" fill="#3A3244" {...KINAKO_OUTLINE} />}
      leftPaw={[28, 150]}
      leftProp={
        <>
          <SweetPotatoHalf x={-5} y={-27} scale={1.8} rotation={-10} />
          <Steam x={-10} y={-54} scale={2} />
        </>
      }
      rightPaw={[130, 162]}
      rightProp={<SweetPotatoHalf x={-17} y={-21} scale={1.8} rotation={-38} />}
    />
  );
}

function Cook() {
  return (
    <>
      <GroundShadow x={354} y={205} width={56} />
      <path d="M331 188V200L328 205H372L369 200V188Z" fill="#8E5E3E" {...PROP_OUTLINE} />
      <path d="M338 194v8M350 196v6M362 194v7" {...createLine('#6A422E', 1)} />
      <ellipse cx={350} cy={188} rx={19} ry={4.4} fill="#EDC088" {...PROP_OUTLINE} />
      <Shiratama
        x={350}
        y={189}
        scale={0.34}
        gaze="left"
        scarfColor="#5EA88A"
        leftWing="spread"
        headwear={
          <path
            d="M54 82Q60 48 100 48T146 82Q100 70 54 82ZM100 48a11 11 0 1 1 .1 0"
            fill="#F2B84B"
            {...SHIRATAMA_OUTLINE}
          />
        }
        leftProp={
          <Place rotation={8}>
            <path d="M30 0H-96" {...createLine(OUTLINE_COLOR, 11)} />
            <path d="M30 0H-96" {...createLine('#D9A868', 4.6)} />
            <SweetPotato x={-54} scale={2} />
          </Place>
        }
      />
    </>
  );
}

function Chestnut(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M0-15C4-11 10-9 9-3Q8 1 0 1T-9-3C-10-9-4-11 0-15Z" fill="#A85E34" {...createStroke('#3A2622', 1)} />
      <path d="M-8.4-3.4Q0-5.6 8.4-3.4Q7 .4 0 .4T-8.4-3.4Z" fill="#E9C48E" />
      <path d="M-5-7Q-4-9-2-10" {...createLine('#DE9A64', 1.2)} />
    </Place>
  );
}

function HarvestBasket(placement: Placement) {
  return (
    <Place {...placement}>
      <Glow y={-14} radius={56} radiusY={32} color="#FFB45C" opacity={0.5} />
      <SweetPotato x={-13} y={-19} rotation={24} />
      <SweetPotato x={13} y={-19} rotation={-24} />
      <SweetPotatoHalf y={-23} />
      <Steam y={-35} scale={0.7} />
      <path d="M-32-15Q-26 0-16 0H16Q26 0 32-15Z" fill="#D9A45C" {...PROP_OUTLINE} />
      <path d="M-27-9H27M-22-4H22M-18-14L-13 0M-6-14L-4 0M6-14L4 0M18-14L13 0" {...createLine('#A8743C', 0.9)} />
      <path d="M-32-15H32" {...createLine('#F0C680', 3)} />
    </Place>
  );
}

function Footer() {
  return (
    <>
      <CloudBank seed={5} y={804} height={28} color="#5E3A62" />
      <Hill ridge={[800, 794, 800, 796]} bottom={844} colors={['#7A4252', '#44283F']} />
      <Scatter
        seed={8}
        count={46}
        area={{ x: 0, y: 818, width: 390, height: 26 }}
        scaleRange={[0.55, 0.9]}
        maxRotation={180}
      >
        {(random) => <MapleLeaf color={random.pickItem(DRY_LEAF_COLORS)} />}
      </Scatter>
      <Glow x={200} y={810} radius={130} radiusY={26} color="#FF9A5C" opacity={0.6} />
      <HarvestBasket x={56} y={819} />
      <path d="M222 815L230 792L252 795L270 788L288 812L256 823Z" fill="#F3DFB8" {...PROP_OUTLINE} />
      <SweetPotato x={250} y={812} scale={1.2} rotation={-6} />
      <SweetPotato x={260} y={801} scale={1.1} rotation={16} />
      <Chestnut x={300} y={819} scale={0.9} rotation={-8} />
      <Persimmon x={142} y={805} scale={2.2} rotation={-8} />
      <Persimmon x={166} y={809} scale={1.9} rotation={12} />
      <Chestnut x={108} y={817} rotation={-12} />
      <Chestnut x={200} y={817} scale={1.15} rotation={12} />
    </>
  );
}

export function Picture() {
  return (
    <>
      <Countryside />
      <PersimmonBranch />
      <Bonfire x={299} y={207} scale={0.92} />
      <GroundShadow x={222} y={204} width={84} />
      <Taster />
      <Cook />
      <Footer />
    </>
  );
}
