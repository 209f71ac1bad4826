// Soft rain in a temple garden of hydrangeas. Kinako leans the umbrella over Shiratama.
import { Kinako, Shiratama } from '../mascots';
import { Hydrangea, HydrangeaLeaf } from '../props/Hydrangea';
import { JanomeUmbrella } from '../props/JanomeUmbrella';
import { Snail, TeruTeruBozu } from '../props/rainySeason';
import {
  Band,
  Blur,
  CloudBank,
  createLine,
  createRange,
  Foliage,
  Glow,
  GradientPath,
  GroundShadow,
  Hill,
  Place,
  PROP_OUTLINE,
  Scatter,
  Sky,
  type Placement,
} from '../scenery';

export const accentColor = '#4B55BE';
export const textColor = '#2A3266';
export const backgroundColor = '#D6DDF2';

const TONES = ['blue', 'violet', 'blue', 'pink'] as const;
const RIBBON_COLORS = ['#E0525C', '#5673C8', '#F0B840'];
const MIST_TONES = ['#9CBFBE', '#AECCC8', '#C2DAD6'];
const FLOWER_HEADS = [
  [388, 98, 0.8],
  [362, 116, 0.9],
  [390, 128, 1],
  [348, 146, 0.85],
  [376, 160, 1.1],
  [356, 184, 0.9],
  [388, 194, 1.05],
  [4, 174, 0.8],
  [34, 178, 0.75],
  [66, 172, 0.7],
  [98, 178, 0.75],
  [126, 173, 0.7],
  [176, 172, 0.8],
  [152, 180, 0.85],
  [8, 204, 1],
  [64, 206, 0.95],
  [126, 201, 1],
  [166, 204, 0.9],
] as const;

function TempleGate(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-17 0V-26H17V0H12V-20H-12V0Z" fill="#A4AECC" />
      <path d="M-30-27Q-18-29-14-40H14Q18-29 30-27L26-23H-26Z" fill="#96A2C6" />
      <path d="M-16-41H16" {...createLine('#96A2C6', 2.6)} />
    </Place>
  );
}

function Distance() {
  return (
    <>
      <Sky colors={['#B9C6E6', '#DCE3F3', '#F0F1F8']} bottom={170} />
      <Glow x={90} y={50} radius={150} radiusY={90} color="#FFFDF6" opacity={0.6} />
      <Blur radius={1}>
        {[20, 110, 210, 300, 380].map((x) => (
          <Foliage
            key={x}
            seed={x}
            x={x}
            y={6}
            width={130}
            height={60}
            colors={['#B4BFE2', '#C3CDEA']}
            clumpRadius={14}
          />
        ))}
      </Blur>
      <Hill ridge={[134, 122, 130, 96, 70]} bottom={180} colors={['#BBC9E0', '#E6ECF4']} />
      <Foliage seed={1} x={388} y={70} width={70} height={66} colors={MIST_TONES} clumpRadius={6} />
      <TempleGate x={352} y={98} scale={1.05} />
      <Foliage seed={2} x={340} y={114} width={110} height={46} colors={MIST_TONES} clumpRadius={6} />
      <CloudBank seed={4} y={170} height={36} color="#C5D8DA" />
      <Band top={164} bottom={290} colors={['#D2D8EA', '#9FAACC', backgroundColor]} />
      {[190, 250, 280, 320].map((x, index) => (
        <Foliage
          key={x}
          seed={x}
          x={x + (index === 0 ? -14 : 0)}
          y={166}
          width={44}
          height={26}
          colors={['#98BDB4', '#AEBDEA', '#C8CBF2']}
          clumpRadius={4}
        />
      ))}
    </>
  );
}

function StonePath() {
  return (
    <>
      {[
        [208, 170, 14],
        [212, 178, 20],
        [204, 190, 26],
        [262, 191, 26],
        [208, 207, 26],
        [330, 207, 34],
        [266, 208, 28],
      ].map(([x, y, radius = 0]) => (
        <ellipse key={`${x}-${y}`} cx={x} cy={y} rx={radius} ry={radius / 5} fill="#DFE3F0" />
      ))}
      <Glow x={280} y={207} radius={80} radiusY={9} color="#E0525C" opacity={0.3} />
    </>
  );
}

function Hydrangeas() {
  const leafTones = ['#3F8068', '#4F9476', '#66A884'];
  return (
    <>
      <Foliage seed={3} x={384} y={154} width={90} height={120} colors={leafTones} clumpRadius={8} />
      <Foliage seed={5} x={76} y={198} width={220} height={54} colors={leafTones} clumpRadius={7} />
      {FLOWER_HEADS.map(([x, y, scale], index) => (
        <Hydrangea key={index} seed={index} x={x} y={y} scale={scale} tone={TONES[index % TONES.length] ?? 'blue'} />
      ))}
      <Snail x={182} y={163} scale={0.6} rotation={16} mirrored />
    </>
  );
}

function Rain() {
  const drop = <path d="M0 0L-2.4 12" {...createLine('#FFFFFF', 1)} opacity={0.85} />;
  return (
    <>
      <Scatter seed={2} count={56} area={{ x: 178, y: 20, width: 212, height: 150 }} scaleRange={[0.6, 1.2]}>
        {drop}
      </Scatter>
      <g opacity={0.55}>
        <Scatter seed={3} count={40} area={{ x: 0, y: 10, width: 176, height: 160 }} scaleRange={[0.6, 1.1]}>
          {drop}
        </Scatter>
      </g>
    </>
  );
}

function SharedUmbrella() {
  return (
    <>
      <JanomeUmbrella x={266} y={114} rotation={-7} shaftLength={74} />
      {[
        [195, 142],
        [196, 156],
      ].map(([x, y]) => (
        <path key={y} d="M0-4Q4 2 0 2Q-4 2 0-4Z" fill="#FFFFFF" transform={`translate(${x} ${y})`} />
      ))}
      <GroundShadow x={314} y={206} width={70} color="#3A3A78" />
      <path
        d="M212 204Q213 195 221 191Q234 184 250 188Q260 191 263 203Q240 210 212 204Z"
        fill="#A4ABC4"
        {...PROP_OUTLINE}
      />
      <path
        d="M217 195Q230 184 249 189Q256 191 258 195Q252 198 246 195Q238 200 231 195Q224 198 217 195Z"
        fill="#8CBC84"
      />
      <Shiratama
        x={236}
        y={191}
        scale={0.32}
        mirrored
        gaze="left"
        expression="happy"
        leftWing="up"
        headwear={<Hydrangea seed={2} tone="blue" x={130} y={66} scale={1.35} rotation={25} />}
      />
      <Kinako
        x={314}
        y={206}
        scale={0.52}
        pose="standing"
        gaze="left"
        headTilt={3}
        leftPaw={[24, 156]}
        rightPaw={[118, 162]}
        outfit={{ kind: 'kimono', color: '#8CC8C4', trimColor: '#6F5FC0', pattern: 'stripes', patternColor: '#E6F6F2' }}
      />
    </>
  );
}

function Footer() {
  return (
    <>
      <GradientPath d="M0 764H390V844H0Z" colors={[backgroundColor, '#B2BFE6']} />
      <Scatter seed={4} count={40} area={{ x: 0, y: 766, width: 390, height: 40 }} scaleRange={[0.6, 1]}>
        <path d="M0 0L-2.4 12" {...createLine('#FFFFFF', 1)} />
      </Scatter>
      {createRange(18).map((index) => (
        <HydrangeaLeaf
          key={index}
          x={index * 23}
          y={850}
          scale={1.4}
          rotation={-60 - ((index * 29) % 60)}
          color={index % 2 === 0 ? '#3F8068' : '#58A07C'}
        />
      ))}
      {[18, 104, 190, 276, 372].map((x, index) => (
        <Hydrangea key={x} seed={x} x={x} y={812} scale={1.2} tone={TONES[(index + 1) % TONES.length] ?? 'blue'} />
      ))}
      {RIBBON_COLORS.map((color, index) => (
        <TeruTeruBozu key={color} x={61 + index * 86} y={770} rotation={index % 2 === 0 ? 7 : -6} ribbonColor={color} />
      ))}
      <Snail x={106} y={797} scale={0.9} />
      <Snail x={275} y={796} scale={0.7} mirrored />
    </>
  );
}

export function Picture() {
  return (
    <>
      <Distance />
      <StonePath />
      <Hydrangeas />
      <Rain />
      <SharedUmbrella />
      <Footer />
    </>
  );
}
