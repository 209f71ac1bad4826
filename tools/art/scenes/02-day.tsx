// Valentine's baking in a sunlit kitchen. Shiratama ices a heart while Kinako tastes the chocolate.
import { Kinako, Shiratama } from '../mascots';
import { CHOCOLATE_COLORS, Heart, HeartChocolate, Truffle } from '../props/chocolates';
import { GiftBox } from '../props/GiftBox';
import {
  Band,
  Clip,
  Cloud,
  createLine,
  createRange,
  createStroke,
  getCurvePoint,
  Glow,
  GradientPath,
  GroundShadow,
  KINAKO_OUTLINE,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  SHIRATAMA_OUTLINE,
  Sky,
  Tree,
  type Placement,
  type Point,
} from '../scenery';

export const accentColor = '#8A4A2F';
export const textColor = '#4A2A1E';
export const backgroundColor = '#FBDDE0';

const { dark, milk, strawberry, white } = CHOCOLATE_COLORS;
const WINDOW_PATH = 'M196 146V100A40 40 0 0 1 276 100V146Z';
const GARLAND: readonly [Point, Point, Point] = [
  [130, -6],
  [270, 72],
  [396, 44],
];

function Wall() {
  return (
    <>
      <Sky colors={['#9ADACA', '#C2EBDC']} />
      {createRange(15).map((index) => (
        <rect key={index} x={index * 28} width={14} height={156} fill="#FFFFFF" opacity={0.16} />
      ))}
      {createRange(14).map((column) => (
        <Place key={column} x={7 + column * 28} y={column % 2 === 0 ? 10 : 25} opacity={0.5}>
          {createRange(5).map((row) => (
            <Heart key={row} y={row * 30} scale={0.34} color="#FFFFFF" />
          ))}
        </Place>
      ))}
      <Band top={156} bottom={190} colors={['#FFFDF6', '#F3EBDD']} />
      <path d="M0 157H390M0 168H390M0 179H390" stroke="#B9DDD0" strokeWidth={1.2} />
      {createRange(25).map((index) => (
        <path key={index} d={`M${index * 16} 157v11m8 0v11m-8 0v11`} stroke="#B9DDD0" strokeWidth={1} />
      ))}
      <path d={`M${GARLAND[0]}Q${GARLAND[1]} ${GARLAND[2]}`} {...createLine('#C9A08A', 0.9)} />
      {createRange(10).map((index) => {
        const [x, y] = getCurvePoint(...GARLAND, (index + 0.6) / 10);
        return <Heart key={index} x={x} y={y + 3} scale={0.58} color={index % 2 === 0 ? strawberry : '#FFFDF6'} />;
      })}
    </>
  );
}

function ArchedWindow() {
  return (
    <>
      <GradientPath d={WINDOW_PATH} colors={['#9FD2F4', '#FFF4D6']} />
      <Clip d={WINDOW_PATH}>
        <Glow x={210} y={88} radius={44} color="#FFFBE0" opacity={1} />
        <Cloud x={262} y={98} scale={0.5} />
        {[204, 230, 262].map((x, index) => (
          <Tree key={x} seed={x} x={x} y={150} scale={1.1 - index * 0.12} colors={['#B6D4DC', '#DCEBF0', '#FFFFFF']} />
        ))}
      </Clip>
      <path d={`${WINDOW_PATH}M236 60V146M196 104H276M190 147H282`} {...createLine('#FFFDF6', 4)} />
      <path
        d="M194 100A42 42 0 0 1 236 58Q230 94 200 112L204 144H190ZM278 100A42 42 0 0 0 236 58Q242 94 272 112L268 144H282Z"
        fill="#F9B4C2"
      />
      <path d="M220 68Q214 92 198 108M252 68Q258 92 274 108M192 112h9M271 112h9" {...createLine('#EC8CA2', 1.3)} />
    </>
  );
}

function Shelf() {
  return (
    <>
      {[strawberry, milk].map((color, index) => (
        <Place key={color} x={364 + index * 17} y={88}>
          <rect x={-7} y={-18} width={14} height={18} rx={3} fill="#F6FFFC" />
          <rect x={-5.5} y={-12} width={11} height={11} rx={2} fill={color} />
          <rect x={-6} y={-21} width={12} height={4} rx={1.4} fill="#DDAE72" />
        </Place>
      ))}
      <path d="M354 90H392" {...createLine('#C8965A', 4)} />
    </>
  );
}

function ChefHat() {
  return (
    <>
      <path d="M78 32C56 26 62 0 82 6C88-12 114-12 120 6C140 0 146 26 122 32Z" fill="#FFFFFF" {...KINAKO_OUTLINE} />
      <path d="M77 30Q100 24 123 30V45Q100 39 77 45Z" fill="#FFFFFF" {...KINAKO_OUTLINE} />
      <path d="M90 14v8M110 14v8" {...createLine('#D9CFCF', 2.6)} />
      <path d="M122 108q8-5 13 1q0 9-7 7q-7 0-6-8" fill={dark} />
    </>
  );
}

function Whisk() {
  return (
    <Place rotation={12} scale={1.15}>
      <path d="M0-22C-40-64 40-64 0-22C-15-64 15-64 0-22" {...createLine(OUTLINE_COLOR, 2.6)} />
      <path d="M-7-46C-6-55 6-55 7-46Q4-42 2-46Q-2-40-7-46Z" fill={dark} {...createStroke(OUTLINE_COLOR, 2)} />
      <rect x={-4.5} y={-24} width={9} height={42} rx={4} fill="#E2455F" {...KINAKO_OUTLINE} />
    </Place>
  );
}

function MixingBowl(placement: Placement) {
  return (
    <Place {...placement}>
      <GroundShadow x={4} y={0} width={52} />
      <path d="M-27-23C-27-6-16 0-9 0H9C16 0 27-6 27-23Z" fill="#5FBFB0" {...PROP_OUTLINE} />
      <ellipse cy={-23} rx={27} ry={6} fill="#FFFDF6" {...PROP_OUTLINE} />
      <ellipse cy={-22.4} rx={23.5} ry={4.2} fill={dark} />
      <path d="M-12-22Q0-26 12-23" {...createLine(milk, 1.3)} />
      <path d="M6-20H19V-15q-2 3-4 0V-10q-3 4-5 0V-16Z" fill={dark} />
      <Heart x={-6} y={-9} scale={0.48} color="#FFFDF6" />
    </Place>
  );
}

/** The origin is at the twisted end, and the nozzle points down and to the left. */
function PipingBag() {
  return (
    <Place x={0} y={-4} rotation={34} scale={1.15}>
      <path d="M0-14L-15-40H15Z" fill="#FFD6DE" {...SHIRATAMA_OUTLINE} />
      <path d="M-7 62H7L2 82H-2Z" fill="#EEF1F6" {...SHIRATAMA_OUTLINE} />
      <path d="M-8 62L-27 8C-30-26 30-26 27 8L8 62Z" fill={strawberry} {...SHIRATAMA_OUTLINE} />
      <path d="M-16 6L-7 36" {...createLine('#FFFFFF', 4.5)} opacity={0.8} />
    </Place>
  );
}

function Counter() {
  return (
    <>
      <Band top={186} bottom={208} colors={['#E6BC86', '#F6D9A8']} />
      <Band top={208} bottom={290} colors={['#F5B4C0', backgroundColor]} />
      <path d="M0 208.5H390" stroke="#C8965A" strokeWidth={3} />
      <path d="M200 187H280L320 207H222Z" fill="#FFF8DC" opacity={0.5} />
      <GroundShadow x={148} y={203} width={32} />
      <GiftBox x={146} y={203} scale={0.95} color="#B79AE0" ribbonColor="#FFE08A" />
    </>
  );
}

function Baking() {
  return (
    <>
      <Kinako
        x={320}
        y={200}
        scale={0.55}
        pose="standing"
        expression="eating"
        headTilt={-5}
        headwear={<ChefHat />}
        neckwear={{ kind: 'neckerchief', color: '#E2455F' }}
        clothes={<path d="M74 140H126L130 160L146 166V196H54V166L70 160Z" fill="#FFFFFF" {...KINAKO_OUTLINE} />}
        leftPaw={[58, 168]}
        hidesTail
        rightPaw={[178, 148]}
        rightProp={<Whisk />}
      />
      <Counter />
      <MixingBowl x={318} y={205} />
      <Truffle x={368} y={203} scale={0.85} color={strawberry} cupColor="#FFFDF6" />
      <ellipse cx={190} cy={202} rx={19} ry={4} fill="#FFFFFF" {...PROP_OUTLINE} />
      <HeartChocolate x={189} y={189} scale={1.7} rotation={-8} color={dark} icingColor={strawberry} />
      <GroundShadow x={251} y={204} width={48} />
      <GiftBox x={248} y={204} scale={1.25} color="#E2455F" ribbonColor="#FFE08A" />
      <Shiratama
        x={248}
        y={180}
        scale={0.31}
        gaze="downLeft"
        leftWing="spread"
        leftProp={<PipingBag />}
        headwear={
          <path d="M52 84Q100 18 148 84Q100 72 52 84ZM146 80l20-14v20Z" fill="#5FBFB0" {...SHIRATAMA_OUTLINE} />
        }
      />
    </>
  );
}

function Footer() {
  const fillings = [dark, strawberry, milk, white];
  return (
    <>
      {createRange(20).map((index) => (
        <rect key={index} x={index * 20} y={690} width={10} height={154} fill="#FFFFFF" opacity={0.3} />
      ))}
      <Band top={818} bottom={844} colors={['#C99468', '#B47C52']} />
      {createRange(10).map((index) => (
        <rect
          key={index}
          x={3 + index * 39}
          y={825}
          width={33}
          height={22}
          rx={3}
          fill="#D2A076"
          {...createStroke('#A26C44', 1)}
        />
      ))}
      {createRange(28).map((index) => (
        <circle key={index} cx={index * 14.4} cy={817} r={7.4} fill="#FFFDF6" />
      ))}
      {createRange(28).map((index) => (
        <circle key={index} cx={index * 14.4} cy={820.5} r={1.2} fill="#E9B8B8" />
      ))}
      {fillings.map((color, index) => (
        <Place key={color} x={26 + index * 76} y={814}>
          <Truffle
            scale={1.2}
            color={index % 2 === 0 ? dark : milk}
            cupColor={index % 2 === 0 ? '#5FBFB0' : '#F7C94F'}
          />
          <HeartChocolate
            x={38}
            y={-14}
            scale={1.6}
            rotation={index % 2 === 0 ? -10 : 10}
            color={color}
            icingColor={color === white ? dark : white}
          />
          <Heart x={17} y={-35} scale={0.36} rotation={14} color={strawberry} />
        </Place>
      ))}
    </>
  );
}

export function Picture() {
  return (
    <>
      <Wall />
      <Glow x={236} y={110} radius={110} color="#FFFBDC" opacity={0.8} />
      <ArchedWindow />
      <Shelf />
      <GradientPath d="M204 112H270L340 190H236Z" colors={['#FFF6C800', '#FFF6C8']} opacity={0.7} />
      <Baking />
      <Footer />
    </>
  );
}
