// On the morning after a snowfall, Kinako gives the snowman an arm and Shiratama brings its nose.
import { Kinako, Shiratama } from '../mascots';
import { Kamakura, MittenTwig, Nandina, Sled, SNOW_SHADOW_COLOR, Snowball, SnowBird, Snowman } from '../props/snowPlay';
import { SnowyFir } from '../props/SnowyFir';
import {
  Clip,
  Cloud,
  createLine,
  createRange,
  createStroke,
  Glow,
  GradientPath,
  GroundShadow,
  Hill,
  KINAKO_OUTLINE,
  LightRays,
  OUTLINE_COLOR,
  Place,
  Scatter,
  SHIRATAMA_OUTLINE,
  Sky,
  Sparkle,
  type Placement,
} from '../scenery';

export const accentColor = '#17708F';
export const textColor = '#1B3D5E';
export const backgroundColor = '#C8DEF6';

const RED = '#E04A48';

function Peak({ opacity, ...placement }: Placement & { opacity?: number }) {
  const outline = 'M-110 0Q-60-22-34-52L-22-58L-4-82Q0-86 4-82L26-56L36-54Q64-20 110 0Z';
  return (
    <Place {...placement} opacity={opacity}>
      <GradientPath d={outline} colors={['#7E9EDC', '#A4BAE8', '#DADFF4']} />
      <Clip d={outline}>
        <path d="M-60-90H60V-34L40-42L30-32L18-48L6-34L-6-52L-20-38L-28-46L-50-30Z" fill="#FFF8F6" />
        <path d="M0-86L8-62L2-50L20-28L16 0H112V-86Z" fill="#4F72CC" opacity={0.22} />
      </Clip>
    </Place>
  );
}

function Snowfield() {
  return (
    <>
      <Sky colors={['#8EC6F2', '#B4D6F6', '#EEDDF0', '#FFD9C8']} bottom={170} />
      <Glow x={110} y={20} radius={140} color="#FFF8F4" opacity={0.95} />
      <Cloud x={362} y={60} scale={0.8} />
      <Cloud x={226} y={68} scale={0.6} />
      <Peak x={40} y={172} scale={0.5} opacity={0.4} />
      <Peak x={136} y={172} scale={0.6} opacity={0.5} />
      <Peak x={366} y={172} scale={1.1} opacity={0.8} />
      <Peak x={290} y={172} scale={1.35} />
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

function Carrot() {
  return (
    <Place rotation={-6}>
      <path d="M0-52L-16-78L-4-72L0-86L5-72L16-78Z" fill="#5EAA72" {...createStroke(OUTLINE_COLOR, 4)} />
      <path d="M-14-48Q0-62 14-48L4 12H-4Z" fill="#F5902E" {...SHIRATAMA_OUTLINE} />
      <path d="M-10-38h8M9-26h-7" {...createLine('#C9661A', 3)} />
    </Place>
  );
}

function Builders() {
  return (
    <>
      <Kamakura x={159} y={194} scale={0.8} />
      <Snowman x={264} y={203} scale={0.97} />
      <GroundShadow x={212} y={206} width={44} color={SNOW_SHADOW_COLOR} />
      <Snowball x={208} y={189} radiusX={19} radiusY={17} />
      <Shiratama
        x={208}
        y={174}
        scale={0.3}
        mirrored
        expression="happy"
        leftWing="up"
        leftProp={<Carrot />}
        headwear={<Earmuffs />}
      />
      <GroundShadow x={341} y={204} width={76} color={SNOW_SHADOW_COLOR} />
      <Kinako
        x={342}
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
        rightPaw={[124, 168]}
        leftPaw={[22, 152]}
        leftProp={<MittenTwig x={-8} y={-2} scale={1.9} rotation={-8} />}
      />
    </>
  );
}

function Footer() {
  return (
    <>
      <Hill ridge={[780, 772, 782, 774]} bottom={820} colors={['#9CC0EC', '#BCD6F4']} />
      <Hill ridge={[810, 804, 809, 803]} bottom={844} colors={['#FFFFFF', '#DCE9F9']} />
      {[110, 190, 382].map((x) => (
        <SnowyFir key={x} x={x} y={808} scale={0.55} color="#6AA6AC" />
      ))}
      <Nandina x={18} y={818} />
      <Sled x={72} y={820} />
      <Kamakura x={150} y={819} scale={1.1} />
      <SnowBird x={220} y={821} scale={0.9} />
      <SnowBird x={260} y={822} scale={0.7} />
      <SnowBird x={292} y={822} scale={0.52} />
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
