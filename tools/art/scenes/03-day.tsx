// Morning in a strawberry greenhouse. Kinako waits with the basket while Shiratama tugs at the largest berry.
import { Kinako, Shiratama } from '../mascots';
import { Overalls } from '../props/clothing';
import { Strawberry, StrawberryFlower, StrawberryLeaf } from '../props/strawberryPlant';
import {
  Band,
  CloudBank,
  createLine,
  createRandom,
  createRange,
  createStroke,
  Glow,
  GradientPath,
  GrassTufts,
  GroundShadow,
  KINAKO_OUTLINE,
  LightRays,
  OUTLINE_COLOR,
  Place,
  Scatter,
  Sky,
  type Placement,
} from '../scenery';

export const accentColor = '#D02A3C';
export const textColor = '#5A2430';
export const backgroundColor = '#FFF0DE';

const VANISHING_POINT = { x: 276, y: 142 };
const LEAF_COLORS = ['#3F9456', '#58AC5E', '#7AC46C'];

function Greenhouse() {
  return (
    <>
      <Sky colors={['#9CD6F0', '#C6EAF2', '#FFF6D2']} bottom={170} />
      <Glow x={200} y={20} radius={130} color="#FFFDE8" opacity={1} />
      <Place {...VANISHING_POINT}>
        {[0.36, 0.55, 0.85, 1.3, 1.9].map((scale) => (
          <Place key={scale} scale={scale}>
            <path d="M-130 50V-20C-130-120 130-120 130-20V50" {...createLine('#FFFFFF', 2.6)} />
            <path d="M-128 50V-20C-128-117 128-117 128-20V50" {...createLine('#A9D0CC', 0.8)} opacity={0.6} />
          </Place>
        ))}
        <path d="M0-34V-150M-33-26L-190-150M33-26L190-150M47-7L200-30" {...createLine('#FFFFFF', 1.6)} />
      </Place>
      <GradientPath
        d="M0 0H250V160H0Z"
        colors={['#BFE6F4', '#C4E9F4F2', '#CDEDF4E0', '#CDEDF400']}
        direction="right"
        opacity={0.85}
      />
      <Band top={96} bottom={160} colors={['#FFF3D000', '#FFF3D0']} />
      <CloudBank seed={6} y={160} height={26} color="#CBE8AE" />
      <CloudBank seed={9} y={162} height={14} color="#A9D898" />
      <LightRays x={130} y={-20} angles={[42, 54, 66]} length={290} opacity={0.7} />
      <Band top={158} bottom={290} colors={['#F8E2B4', '#E4B47C', backgroundColor]} />
      <Glow x={290} y={192} radius={110} radiusY={18} color="#FFF8D8" opacity={0.9} />
      <GrassTufts seed={4} count={16} area={{ x: 0, y: 202, width: 390, height: 10 }} color="#9CC06C" />
    </>
  );
}

interface PlanterProps extends Placement {
  seed: number;
  length: number;
  legHeight: number;
  opacity?: number;
}

/** A raised trough on legs, with the origin at the left end of its rim. */
function Planter({ seed, length, legHeight, ...placement }: PlanterProps) {
  const random = createRandom(seed);
  return (
    <Place {...placement}>
      {createRange(Math.ceil(length / 84)).map((index) => (
        <path key={index} d={`M${12 + index * 84} 10V${legHeight}`} {...createLine('#B4C4C4', 3)} />
      ))}
      <rect width={length} height={17} rx={4} fill="#FFFFFF" {...createStroke('#C9D8D0', 1)} />
      <rect y={-9} width={length} height={11} rx={5} fill="#2F7A4A" />
      <Scatter
        seed={seed}
        count={Math.round(length / 4.5)}
        area={{ x: 2, y: -11, width: length - 4, height: 13 }}
        scaleRange={[0.7, 1]}
        maxRotation={60}
      >
        {(leafRandom) => <StrawberryLeaf color={leafRandom.pickItem(LEAF_COLORS)} />}
      </Scatter>
      {createRange(Math.floor(length / 16)).map((index) => {
        const stemLength = random.getNumber(5, 17);
        return (
          <Place key={index} x={8 + index * 16} y={2}>
            <path d={`M-2 0Q1 2 0 ${stemLength}`} {...createLine('#6CB25C', 1)} />
            <Strawberry
              y={stemLength}
              scale={random.getNumber(0.55, 0.78)}
              rotation={random.getNumber(-14, 14)}
              color={index % 5 === 3 ? '#F6C8A8' : undefined}
            />
            {index % 2 === 0 && <StrawberryFlower x={4} y={-stemLength} scale={0.7} />}
          </Place>
        );
      })}
    </Place>
  );
}

function HangingPot(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M0-70V-28L-14 0M0-28L14 0" {...createLine('#8FB4B8', 0.9)} />
      <path d="M-16 0H16Q14 14 0 14Q-14 14-16 0Z" fill="#E8A070" />
      {[-13, 13, -5, 5].map((x, index) => (
        <StrawberryLeaf key={x} x={x} y={-1} rotation={x * 5} scale={0.8} color={index < 2 ? '#3F9456' : '#68B864'} />
      ))}
      {[-18, 2, 19].map((x) => (
        <Place key={x} x={x}>
          <path d="M0 0V11" {...createLine('#58AC5E', 1)} />
          <Strawberry y={x === 2 ? 11 : 8} scale={0.6} />
        </Place>
      ))}
      <StrawberryFlower x={-4} y={-5} scale={0.7} />
    </Place>
  );
}

function Basket() {
  return (
    <Place y={2}>
      <path d="M-27 34C-27-12 27-12 27 34" {...createLine(OUTLINE_COLOR, 9)} />
      <path d="M-27 34C-27-12 27-12 27 34" {...createLine('#E6B870', 4)} />
      {[-16, 16, 0].map((x) => (
        <Strawberry key={x} x={x} y={x === 0 ? 17 : 19} scale={1.25} rotation={x} outlineWidth={1.8} />
      ))}
      <path d="M-32 34H32L25 60H-25Z" fill="#E6B870" {...KINAKO_OUTLINE} />
      <path d="M-27 43H27M-25 52H25M-14 36V58M0 36V58M14 36V58" {...createLine('#B9843E', 2)} />
    </Place>
  );
}

function Headscarf() {
  const scarfPath = 'M58 54Q70 24 100 24Q130 24 142 54Q100 42 58 54Z';
  return (
    <>
      <path d={scarfPath} fill="#EE3E4C" {...KINAKO_OUTLINE} />
      <path d="M76 43h.01M90 39h.01M110 39h.01M124 43h.01" {...createLine('#FFE9A8', 4)} />
      <path d="M100 20L122 25L110 29L112 36L100 31L88 36L90 29L78 25ZM100 20l2-9" fill="#5CB05C" {...KINAKO_OUTLINE} />
    </>
  );
}

function Honeybee(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M8 0Q16 4 20-4T32-12" {...createLine('#7FA8A8', 0.8)} strokeDasharray="1 3" />
      <path d="M0-3C-8-12 1-14 1-4C4-14 11-8 2-3Z" fill="#FFFFFF" {...createStroke(OUTLINE_COLOR, 0.7)} />
      <ellipse rx={6.4} ry={4.6} fill="#FFD23E" {...createStroke(OUTLINE_COLOR, 0.9)} />
      <path d="M0-4V4M3.4-3V3M-3.6-1h.01" {...createLine(OUTLINE_COLOR, 1.6)} />
    </Place>
  );
}

function Pickers() {
  return (
    <>
      <GroundShadow x={234} y={206} width={78} />
      <GroundShadow x={334} y={205} width={70} />
      <Kinako
        x={225}
        y={206}
        scale={0.54}
        pose="standing"
        expression="surprised"
        gaze="downRight"
        headTilt={7}
        neckwear="none"
        clothes={<Overalls color="#5E8ED0" trimColor="#FFD765" />}
        headwear={<Headscarf />}
        bootColor="#F7C94F"
        leftPaw={[22, 138]}
        leftProp={<Basket />}
        rightPaw={[118, 148]}
      />
      <path d="M374 98Q372 130 356 153" {...createLine('#4C9A4C', 2.4)} />
      <Strawberry x={356} y={153} scale={2.4} rotation={30} outlineWidth={0.62} />
      <Shiratama
        x={316}
        y={204}
        scale={0.3}
        mirrored
        rotation={-10}
        expression="happy"
        gaze="left"
        leftWing="spread"
        rightWing="up"
        headwear={<StrawberryFlower x={134} y={68} scale={3.4} />}
        scarfColor="#F7A8B8"
      />
    </>
  );
}

function Footer() {
  return (
    <>
      <g fill="#F2606C" fillOpacity={0.18}>
        {createRange(17).map((index) => (
          <rect key={index} x={index * 24} y={760} width={12} height={84} />
        ))}
        {createRange(4).map((index) => (
          <rect key={index} y={764 + index * 24} width={390} height={12} />
        ))}
      </g>
      <Scatter
        seed={3}
        count={70}
        area={{ x: 0, y: 764, width: 390, height: 16 }}
        scaleRange={[0.9, 1.2]}
        maxRotation={180}
      >
        {(random) => <StrawberryLeaf color={random.pickItem(LEAF_COLORS)} />}
      </Scatter>
      {createRange(8).map((index) => {
        const stemLength = index % 2 === 0 ? 18 : 11;
        return (
          <Place key={index} x={22 + index * 38} y={780}>
            <path d={`M-4 0Q1 4 0 ${stemLength}`} {...createLine('#4C9A4C', 1.5)} />
            <Strawberry
              y={stemLength}
              scale={index % 2 === 0 ? 1.4 : 1.05}
              rotation={(index % 3) * 10 - 10}
              outlineWidth={0.9}
              color={index === 3 ? '#FCC2BC' : undefined}
            />
            <StrawberryFlower x={18} y={index % 2 === 0 ? -2 : 3} />
          </Place>
        );
      })}
    </>
  );
}

export function Picture() {
  return (
    <>
      <Greenhouse />
      <Planter seed={1} x={196} y={152} length={480} legHeight={44} scale={0.42} opacity={0.5} />
      <Planter seed={2} x={-6} y={175} length={220} legHeight={40} scale={0.76} />
      <Planter seed={5} x={296} y={98} length={104} legHeight={90} />
      <HangingPot x={214} y={58} />
      <HangingPot x={296} y={52} scale={0.8} />
      <Pickers />
      <Honeybee x={272} y={92} rotation={-10} />
      <Footer />
    </>
  );
}
