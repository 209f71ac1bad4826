// The sun returns to the lane. Kinako leaps into a puddle, and Shiratama shelters from the splash under a leaf.
import { Kinako, Shiratama } from '../mascots';
import { RainBoots, TreeFrog } from '../props/rainySeason';
import {
  Band,
  Clip,
  Cloud,
  CloudBank,
  createLine,
  createRange,
  createStroke,
  Foliage,
  Glow,
  GrassTufts,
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

export const accentColor = '#0A7C84';
export const textColor = '#17464E';
export const backgroundColor = '#DDF1E6';

const RAINBOW_COLORS = ['#F68A8E', '#FAB470', '#FCE478', '#98DA8E', '#7CC8EE', '#8EA2EA', '#BB9CE8'];
const ROOF_COLORS = ['#E89A88', '#7FB0CC', '#E8BE78', '#8CC0AE'];
const HEDGE_TONES = ['#62AE80', '#80C488', '#A8DA96'];
const PUDDLE_PATH =
  'M150 200C146 190 190 186 226 187C262 182 330 184 362 190C394 194 384 208 344 208C300 214 230 211 196 209C170 209 152 206 150 200Z';

function Rainbow({ opacity, ...placement }: Placement & { opacity: number }) {
  return (
    <Place {...placement} opacity={opacity}>
      {RAINBOW_COLORS.map((color, index) => {
        const radius = 128 - index * 5.6;
        return (
          <path
            key={color}
            d={`M${-radius} 0A${radius} ${radius} 0 0 1 ${radius} 0`}
            fill="none"
            stroke={color}
            strokeWidth={6}
          />
        );
      })}
    </Place>
  );
}

function House({ roofColor, ...placement }: Placement & { roofColor: string }) {
  return (
    <Place {...placement}>
      <path d="M-15 0V-22H15V0Z" fill="#FFF9EC" />
      <path d="M8 0V-22H15V0Z" fill="#EDE4D8" />
      <path d="M-19-21L-10-31H10L19-21ZM-19-8L-16-12H16L19-8Z" fill={roofColor} />
      <path d="M-10-19h6v5h-6ZM-1-19h6v5h-6Z" fill="#A9D8E6" />
      <path d="M-8-28H2" {...createLine('#FFFFFF', 1)} opacity={0.7} />
    </Place>
  );
}

function Distance() {
  return (
    <>
      <Sky colors={['#8FD8E2', '#C2EEEA', '#FFF6D8']} bottom={170} />
      <Cloud x={352} y={52} scale={1.5} color="#E2EEF8" shadeColor="#BCD2E8" mirrored />
      <path
        d="M330 56l-2 6M346 58l-2 6M362 56l-2 6M378 60l-2 6M370 70l-2 6M386 72l-2 6"
        {...createLine('#FFFFFF', 1.2)}
      />
      <Glow x={20} y={10} radius={150} color="#FFFBD8" opacity={0.95} />
      <LightRays x={10} y={0} angles={[14, 26, 38, 52]} length={300} opacity={0.45} />
      <Rainbow x={308} y={198} opacity={0.9} />
      <Cloud x={212} y={70} scale={0.75} />
      <CloudBank seed={7} y={168} height={42} color="#FFFDF4" opacity={0.92} />
      <CloudBank seed={3} y={178} height={30} color="#BDE4CE" />
      {createRange(10).map((index) => (
        <House
          key={index}
          x={14 + index * 41}
          y={176}
          scale={index < 5 ? 0.62 : 0.78}
          roofColor={ROOF_COLORS[index % ROOF_COLORS.length] ?? accentColor}
        />
      ))}
      {createRange(12).map((index) => (
        <Foliage
          key={index}
          seed={index}
          x={index * 36}
          y={178}
          width={44}
          height={11}
          colors={HEDGE_TONES}
          clumpRadius={3.2}
        />
      ))}
      <Band top={180} bottom={290} colors={['#F6E6C0', '#DEC69C', backgroundColor]} />
      <GrassTufts seed={2} count={34} area={{ x: 0, y: 180, width: 390, height: 4 }} color="#74B87C" />
    </>
  );
}

function Puddle() {
  return (
    <>
      <ellipse cx={66} cy={206} rx={54} ry={6} fill="#A5E0E6" {...createStroke('#BBA482', 1.4)} />
      <path d={PUDDLE_PATH} fill="#8AD4E4" {...createStroke('#BBA482', 2)} />
      <Clip d={PUDDLE_PATH}>
        {RAINBOW_COLORS.map((color, index) => (
          <path
            key={color}
            d={`M${176 + index * 6} 184Q${180 + index * 6} 204 ${206 + index * 6} 214`}
            {...createLine(color, 6)}
            opacity={0.5}
          />
        ))}
        <ellipse cx={256} cy={199} rx={52} ry={7.5} {...createLine('#FFFFFF', 1.2)} />
        <ellipse cx={342} cy={201} rx={36} ry={4.5} {...createLine('#FFFFFF', 1)} />
      </Clip>
    </>
  );
}

function Splash(placement: Placement) {
  return (
    <Place {...placement}>
      <g fill="#DDF6FB" {...createStroke('#4FB0CC', 1)}>
        <path d="M4 3Q18 4 30 0Q34-10 46-14C50-20 38-22 28-10Q29-17 33-24C34-31 22-27 19-8Q14-12 12-7Q10 0 4 3Z" />
        <path d="M42-30Q44-40 50-39Q53-34 42-30ZM54-20Q60-27 64-23Q63-18 54-20ZM54-44Q55-52 60-51Q62-47 54-44Z" />
      </g>
    </Place>
  );
}

function FrogHood() {
  return (
    <g fill="#8FD65E" {...KINAKO_OUTLINE}>
      <path d="M28 104C18 52 52 20 100 20C148 20 182 52 172 104Q166 108 164 98C158 66 136 52 100 52C64 52 42 66 36 98Q34 108 28 104Z" />
      {[62, 138].map((x) => (
        <g key={x}>
          <circle cx={x} cy={28} r={18} />
          <circle cx={x} cy={27} r={10} fill="#FFFFFF" strokeWidth={2} />
          <circle cx={x + 1} cy={27} r={3.6} fill={OUTLINE_COLOR} />
        </g>
      ))}
      <path d="M88 38Q100 46 112 38" fill="none" strokeWidth={2.6} />
    </g>
  );
}

function LeafUmbrella() {
  return (
    <>
      <path d="M-2 20Q-4-40 22-84" {...createLine(OUTLINE_COLOR, 13)} />
      <path d="M-2 20Q-4-40 22-84" {...createLine('#A8D878', 5)} />
      <Place x={40} y={-86} rotation={-8} scale={1.15}>
        <path
          d="M-80 14C-70-44 70-44 84 14Q66 24 44 14Q22 26 2 14Q-20 26-40 14Q-62 24-80 14Z"
          fill="#66B862"
          {...SHIRATAMA_OUTLINE}
        />
        <path d="M2-24V8M2-24Q-30-14-40 8M2-24Q34-14 44 8" {...createLine('#BCE49A', 3.6)} />
      </Place>
    </>
  );
}

function PaperBoat(placement: Placement) {
  return (
    <Place {...placement}>
      <g {...PROP_OUTLINE}>
        <path d="M-32-20L0-12L32-20L19 0H-19Z" fill="#F58A8A" />
        <path d="M0-12L19 0H-19Z" fill="#FBB6AE" />
      </g>
    </Place>
  );
}

function PuddlePlay() {
  return (
    <>
      <ellipse cx={250} cy={200} rx={26} ry={3.4} fill="#3F9CBC" opacity={0.5} />
      <Splash x={269} y={200} scale={0.85} />
      <Splash x={231} y={201} scale={0.85} mirrored />
      <Kinako
        x={250}
        y={191}
        scale={0.55}
        rotation={-5}
        pose="jumping"
        expression="happy"
        hidesEars
        leftPaw={[20, 128]}
        rightPaw={[180, 128]}
        headwear={<FrogHood />}
        outfit={{ kind: 'coat', color: '#8FD65E', trimColor: '#FFF3A8' }}
        bootColor="#E6504A"
      />
      <Shiratama
        x={346}
        y={195}
        scale={0.29}
        rotation={7}
        gaze="left"
        expression="surprised"
        leftWing="up"
        leftProp={<LeafUmbrella />}
      />
      <PaperBoat x={345} y={202} rotation={7} scale={0.92} />
      <TreeFrog x={143} y={203} scale={0.85} />
      {[
        [194, 104],
        [318, 108],
        [372, 110],
        [346, 100],
      ].map(([x, y], index) => (
        <Sparkle key={x} x={x} y={y} scale={1.1 - (index % 2) * 0.4} color="#FFFFFF" />
      ))}
    </>
  );
}

function Footer() {
  return (
    <>
      {createRange(9).map((index) => (
        <Foliage
          key={index}
          seed={index}
          x={index * 50}
          y={796}
          width={66}
          height={32}
          colors={['#9CD2A6', '#B2DEB2', '#C8E8C0']}
        />
      ))}
      <Band top={802} bottom={844} colors={['#F0E2C2', '#DCC8A4']} />
      <GrassTufts seed={6} count={44} area={{ x: 0, y: 803, width: 390, height: 4 }} color="#74B87C" />
      {['#F07C84', '#5CA8E0', '#A88CE0'].map((color, index) => (
        <Place key={color} x={56 + index * 104} y={817}>
          <path d="M-46 2C-48-7-10-8 10-7C50-9 56 4 30 7C10 12-42 12-46 2Z" fill="#8AD4E4" />
          <ellipse cx={-14} cy={1} rx={25} ry={4.5} {...createLine('#FFFFFF', 1)} />
          <RainBoots x={-13} color={color} scale={1.1} />
          <TreeFrog x={28} y={index === 1 ? -10 : 2} rotation={index === 1 ? 14 : 0} scale={0.9} />
        </Place>
      ))}
      <Scatter seed={2} count={16} area={{ x: 0, y: 830, width: 390, height: 12 }} scaleRange={[0.6, 1.2]}>
        <ellipse rx={4} ry={1.6} fill="#C4AE8A" />
      </Scatter>
    </>
  );
}

export function Picture() {
  return (
    <>
      <Distance />
      <Puddle />
      <PuddlePlay />
      <Footer />
    </>
  );
}
