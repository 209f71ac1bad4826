// On the morning after a snowfall, Kinako gives the snowman its arm while Shiratama pats a snow twin.
import { Kinako, Shiratama } from '../mascots';
import { SnowyFir } from '../props/SnowyFir';
import {
  Clip,
  Cloud,
  createLine,
  createRange,
  createStroke,
  EYE_COLOR,
  Glow,
  GradientPath,
  GroundShadow,
  Hill,
  KINAKO_OUTLINE,
  LightRays,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  Scatter,
  SHIRATAMA_OUTLINE,
  Sky,
  Sparkle,
  type Placement,
} from '../scenery';

export const accentColor = '#17708F';
export const textColor = '#1B3D5E';
export const backgroundColor = '#C8DEF6';

const SNOW_SHADE = '#CFE0F6';
const SHADOW_COLOR = '#5A82C4';
const SNOW_OUTLINE = createStroke('#6682B0', 1.4);
const RED = '#E04A48';

function Mountains() {
  const ridge = 'M-4 152L40 138L76 146L120 134L164 134L214 84L244 104L292 62L330 92L356 76L396 104V180H-4Z';
  return (
    <>
      <GradientPath d={ridge} colors={['#7E9EDC', '#9DB6E6', '#D2DDF4']} />
      <Clip d={ridge}>
        <path
          d="M170 50H400V116L376 106L364 118L346 104L328 120L312 100L296 114L280 98L262 122L246 112L232 126L216 108L202 124L196 112L170 122Z"
          fill="#FFF8F6"
        />
        <path
          d="M214 84L244 104L262 150L226 124L230 110L216 100ZM292 62L330 92L344 146L306 108L310 94L294 82ZM356 76L396 104V150L366 112L368 98Z"
          fill="#4F82DC"
          opacity={0.4}
        />
      </Clip>
    </>
  );
}

function Snowfield() {
  return (
    <>
      <Sky colors={['#8EC6F2', '#B4D6F6', '#EEDDF0', '#FFD9C8']} bottom={170} />
      <Glow x={110} y={20} radius={140} color="#FFF8F4" opacity={0.95} />
      <Cloud x={362} y={60} scale={0.8} />
      <Cloud x={214} y={72} scale={0.6} />
      <Mountains />
      {createRange(24).map((index) => (
        <SnowyFir
          key={index}
          x={index * 17}
          y={176}
          scale={0.36 + ((index * 7) % 4) * 0.06}
          color="#8DB8D0"
          snowColor="#D9E9F8"
        />
      ))}
      <Hill ridge={[174, 171, 175, 168]} bottom={230} colors={['#EEF5FE', '#A9C8F0']} />
      <SnowyFir x={382} y={178} scale={0.9} color="#6AA6AC" />
      <Hill
        ridge={[196, 190, 186, 188]}
        bottom={290}
        colors={['#F2F8FF', '#C2DAF6', backgroundColor, backgroundColor]}
      />
      <LightRays x={110} y={20} angles={[22, 34, 46]} color="#FFFFFF" opacity={0.45} />
      <Scatter seed={4} count={14} area={{ x: 190, y: 50, width: 196, height: 34 }} scaleRange={[0.35, 0.8]}>
        <Sparkle color="#FFFFFF" />
      </Scatter>
    </>
  );
}

function Snowball({ x = 0, y, radiusX, radiusY }: { x?: number; y: number; radiusX: number; radiusY: number }) {
  const d = `M${x - radiusX} ${y}a${radiusX} ${radiusY} 0 1 1 ${2 * radiusX} 0a${radiusX} ${radiusY} 0 1 1 ${-2 * radiusX} 0Z`;
  return (
    <>
      <path d={d} fill={SNOW_SHADE} />
      <Clip d={d}>
        <ellipse cx={x - radiusX * 0.18} cy={y - radiusY * 0.18} rx={radiusX} ry={radiusY} fill="#FFFFFF" />
      </Clip>
      <path d={d} fill="none" {...SNOW_OUTLINE} />
    </>
  );
}

function MittenTwig(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M0 6V-20M0-8L5-13" {...createLine('#7A5440', 2.2)} />
      <path d="M-4-20V-24C-10-26-8-31-4.6-28C-6-37 6-37 5-28L4-20Z" fill={RED} {...PROP_OUTLINE} />
      <rect x={-5} y={-21} width={10} height={3.6} rx={1.5} fill="#FFFFFF" {...PROP_OUTLINE} />
    </Place>
  );
}

/** Two snowballs with a bucket and charcoal eyebrows, as a Japanese yukidaruma has. */
function Snowman(placement: Placement) {
  return (
    <Place {...placement}>
      <GroundShadow x={10} y={-1} width={84} color={SHADOW_COLOR} />
      <MittenTwig x={-24} y={-46} rotation={-38} />
      <Snowball y={-28} radiusX={33} radiusY={29} />
      <Snowball y={-70} radiusX={25} radiusY={22} />
      <g fill="#F2B63C" {...PROP_OUTLINE}>
        <path d="M-16-50L-19-28L-9-27L-7-47Z" />
        <path d="M-20-56Q0-46 20-56Q24-52 21-48Q0-38-21-48Q-24-52-20-56Z" />
      </g>
      <path d="M-9-71h.01M9-71h.01M3-31h.01M3-18h.01" {...createLine(EYE_COLOR, 5)} />
      <path d="M-13-78L-6-79.5M13-78L6-79.5M-5-61Q0-57 5-61" {...createLine(EYE_COLOR, 2)} />
      <path d="M-17-64h3M14-64h3" {...createLine('#FAC4C0', 4.4)} />
      <circle cy={-66} r={2.8} fill="#F5902E" {...createStroke(OUTLINE_COLOR, 0.9)} />
      <Place x={-4} y={-88} rotation={-12}>
        <path d="M-15 0L-11-20H11L15 0Z" fill="#3E9CC4" {...PROP_OUTLINE} />
        <path d="M-8-16L-10-5" {...createLine('#A4DEF2', 2)} />
        <rect x={-17} y={-2} width={34} height={4} rx={2} fill="#7CC6E4" {...PROP_OUTLINE} />
        <path d="M-15-3C-26-2-27 10-20 10" {...createLine(OUTLINE_COLOR, 1.1)} />
      </Place>
    </Place>
  );
}

function SnowBird(placement: Placement) {
  return (
    <Place {...placement}>
      <GroundShadow x={4} y={0} width={42} color={SHADOW_COLOR} />
      <path d="M-12-8L-29-22" {...createLine('#7A5440', 2.6)} />
      <Snowball y={-16} radiusX={17} radiusY={16.5} />
      <path
        d="M-16-20Q-23-14-19-6Q-12-11-16-20ZM16-20Q23-14 19-6Q12-11 16-20Z"
        fill="#4F9468"
        {...createStroke('#2F6A4A', 0.8)}
      />
      <path d="M-6-19h.01M6-19h.01" {...createLine(EYE_COLOR, 3.2)} />
      <path d="M-1.8-16.5H1.8L0-13.5Z" fill={EYE_COLOR} />
    </Place>
  );
}

function Earmuffs() {
  return (
    <>
      <path d="M42 92C44 42 156 42 158 92" {...createLine('#C9506E', 8)} />
      <circle cx={42} cy={94} r={16} fill="#F8A0B8" {...SHIRATAMA_OUTLINE} />
      <circle cx={158} cy={94} r={16} fill="#F8A0B8" {...SHIRATAMA_OUTLINE} />
    </>
  );
}

function BobbleHat() {
  return (
    <g {...KINAKO_OUTLINE}>
      <circle cx={100} cy={8} r={10} fill="#FFFFFF" />
      <path d="M68 42C68 6 132 6 132 42Z" fill={RED} />
      <path d="M82 29h.01M94 25h.01M106 25h.01M118 29h.01" {...createLine('#FFFFFF', 4)} />
      <path d="M65 39Q100 30 135 39L137 51Q100 42 63 51Z" fill="#FFF6E6" />
    </g>
  );
}

function Builders() {
  return (
    <>
      <Snowman x={257} y={202} scale={0.97} />
      <SnowBird x={150} y={206} scale={0.85} />
      <GroundShadow x={205} y={206} width={36} color={SHADOW_COLOR} />
      <Shiratama
        x={204}
        y={201}
        scale={0.32}
        pose="hopping"
        wings="down"
        leftWing="spread"
        gaze="left"
        expression="eating"
        headwear={<Earmuffs />}
      />
      <GroundShadow x={338} y={204} width={76} color={SHADOW_COLOR} />
      <Kinako
        x={339}
        y={205}
        scale={0.54}
        pose="walking"
        expression="happy"
        gaze="left"
        headTilt={5}
        outfit={{ kind: 'coat', color: '#2E9AA6', trimColor: '#FFF6E6', pattern: 'dots' }}
        neckwear={{ kind: 'scarf', color: RED }}
        bootColor="#F2B63C"
        headwear={<BobbleHat />}
        leftPaw={[22, 152]}
        leftProp={<MittenTwig x={-8} y={-2} scale={1.9} rotation={-8} />}
      />
    </>
  );
}

/** A yuki-usagi, with nandina leaves for ears and a berry for an eye. */
function SnowRabbit(placement: Placement) {
  return (
    <Place {...placement}>
      <GroundShadow x={2} y={0} width={52} color={SHADOW_COLOR} />
      <path d="M-21-3C-20-26 19-28 20-4Q20 0 0 0T-21-3Z" fill="#FFFFFF" {...SNOW_OUTLINE} />
      <path
        d="M-8-17Q-8-28 2-32Q1-21-8-17ZM-5-15Q1-25 13-24Q6-14-5-15Z"
        fill="#4F9E68"
        {...createStroke('#2F6A4A', 0.8)}
      />
      <path d="M-14-2Q8 0 17-11Q20-2 14-1.4Q0 0-14-2Z" fill={SNOW_SHADE} />
      <circle cx={20} cy={-5} r={3.6} fill="#FFFFFF" {...SNOW_OUTLINE} />
      <circle cx={-12} cy={-10} r={2.3} fill={RED} />
    </Place>
  );
}

function Nandina(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M0 0Q-2-18 2-34" {...createLine('#7A5440', 1.4)} />
      {[-78, -58, 60, 80].map((rotation) => (
        <Place key={rotation} y={-6 - (80 - Math.abs(rotation)) / 3} rotation={rotation}>
          <path d="M0 0Q-6-9 0-21Q6-9 0 0Z" fill={rotation > 0 ? '#3F8A5C' : '#5EAA72'} />
        </Place>
      ))}
      <path d="M-3-32h.01M3-33h.01M8-30h.01M0-27h.01M5-26h.01M2-21.5h.01M-5-26h.01" {...createLine(RED, 4.8)} />
      <path d="M-6-34Q1-43 10-33Q2-35-6-34Z" fill="#FFFFFF" {...createStroke('#FFFFFF', 1.5)} />
    </Place>
  );
}

function Footer() {
  return (
    <>
      <Hill ridge={[780, 772, 782, 774]} bottom={820} colors={['#9CC0EC', '#BCD6F4']} />
      <Hill ridge={[810, 804, 809, 803]} bottom={844} colors={['#FFFFFF', '#DCE9F9']} />
      {[18, 152, 296].map((x) => (
        <Nandina key={x} x={x} y={816} mirrored={x === 152} />
      ))}
      <SnowRabbit x={62} y={817} mirrored />
      <SnowRabbit x={112} y={819} scale={0.72} />
      <SnowRabbit x={198} y={818} scale={1.1} />
      <SnowRabbit x={254} y={820} scale={0.66} />
    </>
  );
}

export function Picture() {
  return (
    <>
      <Snowfield />
      <Builders />
      <Footer />
    </>
  );
}
