// The doll festival by lamplight. Kinako and Shiratama have taken the places of the emperor and empress.
import { Kinako, Shiratama, type Outfit } from '../mascots';
import { FoldingFan } from '../props/FoldingFan';
import { Fusuma } from '../props/Fusuma';
import { CourtLady, HinaLamp, Hishimochi } from '../props/hinaDolls';
import { PeachBlossom, PeachShoot } from '../props/PeachBlossom';
import {
  Band,
  createLine,
  createRange,
  createStroke,
  Glow,
  GradientPath,
  GroundShadow,
  KINAKO_OUTLINE,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  Scatter,
  SHIRATAMA_OUTLINE,
  Sky,
  type Placement,
} from '../scenery';

export const accentColor = '#C42B55';
export const textColor = '#5E1F38';
export const backgroundColor = '#F9CFD2';

const COURT_ROBE: Outfit = {
  kind: 'kimono',
  color: '#40509E',
  trimColor: '#F2C35B',
  pattern: 'flowers',
  patternColor: '#8392D8',
};
const ROBE_LAYER_COLORS = ['#FFFDF6', '#8CC66E', '#FFD765', '#F2688E'];
const ARARE_COLORS = ['#FFC4D6', '#FFFFFF', '#B4DE96', '#FFE48A'];
const PANEL_WIDTH = 30;

function Room() {
  return (
    <>
      <Sky colors={['#F4AFC2', '#FBCBCF', '#FFE2CC']} />
      <Glow x={270} y={110} radius={190} radiusY={120} color="#FFF2CE" opacity={0.85} />
      <Scatter
        seed={3}
        count={14}
        area={{ x: 0, y: 0, width: 390, height: 42 }}
        scaleRange={[0.7, 1.3]}
        maxRotation={36}
      >
        <Place opacity={0.28}>
          <PeachBlossom color="#FFFFFF" />
        </Place>
      </Scatter>
      <Fusuma top={-4} frameColor="#EDB8A4" paintingColor="#FFFFFF" />
      <Band top={166} bottom={172} colors={['#D9A078', '#C48862']} />
      <Band top={172} bottom={290} colors={['#D8DC9E', '#EEE6B4', backgroundColor]} />
      <path d="M0 190H390" stroke="#9CB07C" strokeWidth={2.4} />
    </>
  );
}

function GoldScreen(placement: Placement) {
  return (
    <Place {...placement}>
      {createRange(6).map((index) => {
        const isLit = index % 2 === 0;
        const d = isLit ? `M0 0L${PANEL_WIDTH} 5V114H0Z` : `M0 5L${PANEL_WIDTH} 0V114H0Z`;
        return (
          <Place key={index} x={index * PANEL_WIDTH}>
            <GradientPath
              d={d}
              colors={isLit ? ['#FFE694', '#FFF2BC', '#F2C65C'] : ['#EFBE50', '#F9D878', '#DEA63C']}
            />
            <path d={isLit ? `M0 0L${PANEL_WIDTH} 5` : `M0 5L${PANEL_WIDTH} 0`} {...createLine('#6A3A3A', 2.4)} />
          </Place>
        );
      })}
      <path d={`M0 0V114M${PANEL_WIDTH * 6} 0V114`} {...createLine('#6A3A3A', 2.4)} />
      <path d="M104 24H140M116 30H160M10 22H30" {...createLine('#FFFBE6', 4.6)} opacity={0.7} />
    </Place>
  );
}

/** Tsurushi-bina, a cord of sewn charms. The origin is at the lowest charm. */
function HangingCharms({ colors, ...placement }: Placement & { colors: readonly string[] }) {
  return (
    <Place {...placement}>
      <path d="M0-120V10" {...createLine('#E2566C', 0.9)} />
      <path d="M0 7L-2.4 16H2.4Z" fill="#E2566C" />
      {colors.map((color, index) => (
        <Place key={color} y={-index * 15}>
          {index % 2 === 1 ? (
            <PeachBlossom scale={0.75} color={color} />
          ) : (
            <>
              <circle r={5} fill={color} />
              <path d="M-5 0H5M0-5Q-5 0 0 5Q5 0 0-5" {...createLine('#FFFFFF', 0.8)} />
            </>
          )}
        </Place>
      ))}
    </Place>
  );
}

/** A tatami seat with the striped ungen border of the imperial pair. */
function Dais({ width, height, ...placement }: Placement & { width: number; height: number }) {
  const stripeColors = ['#E2566C', '#FFFDF6', '#5FA878', '#FFD765', '#7A62B4'];
  return (
    <Place {...placement}>
      {createRange(width / 4).map((index) => (
        <rect
          key={index}
          x={index * 4 - width / 2}
          y={-height}
          width={4.2}
          height={height}
          fill={stripeColors[index % 5]}
        />
      ))}
      <rect x={-width / 2} y={-height - 4} width={width} height={4} fill="#B8D48A" {...PROP_OUTLINE} />
      <rect x={-width / 2} y={-height} width={width} height={height} fill="none" {...PROP_OUTLINE} />
    </Place>
  );
}

function Kanmuri() {
  return (
    <g fill="#3E3442" {...KINAKO_OUTLINE}>
      <path d="M100 20C98 0 102-14 114-20L122-10C112-6 110 6 111 22Z" />
      <path d="M89 34V16Q100 8 111 16V34Z" />
      <path d="M78 44Q78 27 100 27Q122 27 122 44Q100 50 78 44Z" />
      <path d="M82 24H118" {...createLine('#F7C94F', 3)} />
    </g>
  );
}

function EmpressCrown() {
  return (
    <>
      <path d="M74 66L68 34L88 46L100 20L112 46L132 34L126 66Q100 58 74 66Z" fill="#FFD24E" {...SHIRATAMA_OUTLINE} />
      <circle cx={100} cy={48} r={5.5} fill="#E2455F" />
      <path d="M68 36Q52 36 52 58M132 36Q148 36 148 58" {...createLine('#B8303A', 3.4)} />
      <PeachBlossom x={146} y={76} scale={2} />
    </>
  );
}

/** Each layer's collar runs from the viewer's upper right to lower left, over the other panel. */
function LayeredRobe() {
  return ROBE_LAYER_COLORS.map((color, index) => (
    <Place key={color} y={index * 7}>
      <g fill={color} {...createStroke(OUTLINE_COLOR, index === 0 ? 3.6 : 1.6)}>
        <path d="M20 122L100 146L180 122V200H20Z" />
        <path d="M100 146L76 153" />
      </g>
    </Place>
  ));
}

function ImperialPair() {
  return (
    <>
      <Dais x={256} y={196} width={84} height={7} />
      <Dais x={332} y={196} width={56} height={19} />
      <Kinako
        x={258}
        y={185}
        scale={0.5}
        outfit={COURT_ROBE}
        expression="smile"
        gaze="right"
        headTilt={-3}
        headwear={<Kanmuri />}
        leftPaw={[34, 162]}
        rightPaw={[126, 168]}
        leftProp={<path d="M-4 16L-9-46Q0-54 9-46L4 16Z" transform="rotate(-16)" fill="#FFF8E6" {...KINAKO_OUTLINE} />}
      />
      <Shiratama
        x={332}
        y={174}
        scale={0.31}
        expression="happy"
        clothes={<LayeredRobe />}
        headwear={<EmpressCrown />}
        behind={<path d="M40 140Q22 170 12 190H188Q178 170 160 140Z" fill="#F2688E" {...SHIRATAMA_OUTLINE} />}
        leftWing="up"
        leftProp={<FoldingFan x={2} y={2} scale={1.9} rotation={-2} color="#FFFDF6" emblemColor="#F2688E" />}
      />
    </>
  );
}

function PeachVase(placement: Placement) {
  return (
    <Place {...placement}>
      {[-44, -16, 16, 42].map((rotation, index) => (
        <PeachShoot key={rotation} y={-16} rotation={rotation} length={index % 3 === 0 ? 38 : 36} />
      ))}
      <GroundShadow x={2} y={0} width={28} />
      <path d="M-5-20H5Q3-16 8-12Q12-4 6 0H-6Q-12-4-8-12Q-3-16-5-20Z" fill="#7CC4C0" {...PROP_OUTLINE} />
    </Place>
  );
}

function Footer() {
  return (
    <>
      <Band top={750} bottom={806} colors={[backgroundColor, '#FFE6C4']} />
      <Band top={804} bottom={821} colors={['#E0484E', '#F0605C']} />
      <Band top={821} bottom={844} colors={['#C22E40', '#D23C48']} />
      {['#FFD765', '#FFFDF6', '#5FA878'].map((color, index) => (
        <rect key={color} y={836 + index * 2.7} width={390} height={2.7} fill={color} />
      ))}
      {[-62, -24].map((rotation) => (
        <PeachShoot key={rotation} x={-2} y={812} rotation={-rotation} length={40} />
      ))}
      <CourtLady x={66} y={816} scale={1.1} utensil="pitcher" />
      <Hishimochi x={113} y={816} />
      <CourtLady x={160} y={816} scale={1.1} utensil="cupStand" />
      <Hishimochi x={207} y={816} />
      <CourtLady x={254} y={816} scale={1.1} utensil="ladle" />
      <PeachVase x={295} y={816} scale={0.64} />
      <Scatter seed={5} count={36} area={{ x: 0, y: 817, width: 390, height: 2 }} scaleRange={[0.8, 1.1]}>
        {(random) => <circle r={2} fill={random.pickItem(ARARE_COLORS)} />}
      </Scatter>
    </>
  );
}

export function Picture() {
  return (
    <>
      <Room />
      <GoldScreen x={192} y={72} />
      <HangingCharms x={180} y={82} colors={['#E2566C', '#FFFFFF', '#7CC4C0', '#FFE48A', '#B79AE0']} />
      <HangingCharms x={206} y={50} colors={['#F7C94F', '#FFFFFF', '#7CC4C0']} />
      <HangingCharms x={232} y={42} colors={['#8CC66E', '#FFE48A', '#FFA0B8']} />
      {[112, 134, 158].map((angle) => (
        <PeachShoot key={angle} x={400} y={44} rotation={-angle + 10} length={angle === 112 ? 100 : 72} />
      ))}
      <path d="M180 184H392V200H168Z" fill="#EE5A56" />
      <GradientPath d="M168 200H392V290H168Z" colors={['#C9323F', '#E0606A', backgroundColor]} />
      <path d="M168 205H392" stroke="#FFD765" strokeWidth={1.4} />
      <HinaLamp x={192} y={196} />
      <HinaLamp x={372} y={196} />
      <ImperialPair />
      <PeachVase x={152} y={209} scale={0.75} />
      <Footer />
    </>
  );
}
