// Fireflies over a stream after dusk. One settles on Kinako's paw, and Shiratama watches from above.
import { getKinakoPoint, Kinako, Shiratama, type KinakoProps } from '../mascots';
import { Minka } from '../props/Minka';
import {
  Band,
  Clip,
  CloudBank,
  createLine,
  createRange,
  CrescentMoon,
  Foliage,
  Glow,
  GradientPath,
  GrassTufts,
  GroundShadow,
  Hill,
  KINAKO_OUTLINE,
  OUTLINE_COLOR,
  Place,
  Scatter,
  Sky,
  Stars,
  type Area,
  type Placement,
} from '../scenery';

export const accentColor = '#17705E';
export const textColor = '#F4FBE6';
export const backgroundColor = '#11333A';

const FIREFLY_COLOR = '#DFFA6A';
const STREAM_PATH =
  'M250 151C212 154 236 166 188 173C130 180 60 180 0 192V290H390V198C330 196 270 192 258 178C252 166 226 160 250 151Z';

function Firefly(placement: Placement) {
  return (
    <Place {...placement}>
      <Glow y={3} radius={20} color={FIREFLY_COLOR} opacity={0.85} />
      <ellipse cy={3.4} rx={3.8} ry={4.6} fill="#FEFFE8" />
      <path d="M0-4C-6-3-7 1-6 3C-2 2 0-1 0-4C0-1 2 2 6 3C7 1 6-3 0-4Z" fill="#2E2A33" />
      <circle cy={-4.6} r={2.1} fill="#F0705C" />
      <path d="M-1-6.5L-3-9M1-6.5L3-9" {...createLine('#2E2A33', 0.6)} />
    </Place>
  );
}

function FireflyLights(scatter: { seed: number; count: number; area: Area }) {
  return (
    <Scatter {...scatter} scaleRange={[0.4, 1.15]}>
      <Glow radius={9} color={FIREFLY_COLOR} opacity={0.75} />
      <circle r={1.5} fill="#FAFFC4" />
    </Scatter>
  );
}

function Bamboo({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <path d="M0 0V-220" stroke={color} strokeWidth={6} strokeDasharray="27 1.4" />
      {[-86, -120, -150, -178].map((y, index) => (
        <Place key={y} y={y} mirrored={index % 2 === 1}>
          <path
            d="M0 0Q-8-8-16-7Q-28-12-38-6Q-26-3-16-7Q-28-2-32 9Q-20 4-16-7Q-18 4-13 12Q-10 2-16-7"
            fill={color}
            stroke={color}
            strokeWidth={0.7}
          />
        </Place>
      ))}
    </Place>
  );
}

function Valley() {
  return (
    <>
      <Sky colors={['#0C2238', '#154058', '#2A6C72']} bottom={150} />
      <Stars seed={3} count={24} area={{ x: 0, y: 4, width: 300, height: 44 }} color="#CFE8F0" />
      <CrescentMoon x={244} y={76} />
      <Hill ridge={[116, 104, 126, 130, 100, 92]} bottom={170} colors={['#17425A', '#2A6468']} />
      <CloudBank seed={9} y={156} height={34} color="#184650" />
      <Hill ridge={[154, 148, 152, 150, 144]} bottom={290} colors={['#235A4E', '#153E3C', backgroundColor]} />
      <Glow x={198} y={150} radius={24} color="#FFC878" opacity={0.5} />
      <Minka x={200} y={155} scale={0.85} roofColor="#4C6660" wallColor="#24403F" windowColor="#FFD48A" />
      {[318, 346, 372].map((x, index) => (
        <Bamboo key={x} x={x} y={170} scale={0.8} rotation={index * 2 - 5} color="#1C5558" />
      ))}
      <Bamboo x={366} y={196} rotation={-2} color="#2C7060" />
      <Bamboo x={386} y={204} scale={1.15} rotation={1} color="#387E62" />
      <Foliage seed={3} x={356} y={176} width={110} height={44} colors={['#17463F', '#1F5848', '#2C6C50']} />
    </>
  );
}

function Stream() {
  return (
    <>
      <GradientPath d={STREAM_PATH} colors={['#5CA8A8', '#27707F', '#17485A', backgroundColor]} />
      <Clip d={STREAM_PATH}>
        <Scatter seed={5} count={80} area={{ x: 0, y: 158, width: 390, height: 56 }} scaleRange={[0.5, 1.3]}>
          {(random) => (
            <ellipse rx={6} ry={0.6} fill={random.pickItem(['#A8DCD4', '#6CB4B8', FIREFLY_COLOR])} opacity={0.75} />
          )}
        </Scatter>
      </Clip>
      {[
        [140, 198, 1],
        [160, 202, 0.6],
        [206, 190, 0.8],
        [184, 174, 0.6],
      ].map(([x, y, scale]) => (
        <Place key={x} x={x} y={y} scale={scale}>
          <ellipse rx={17} ry={2.6} {...createLine('#A8DCD4', 0.9)} />
          <path d="M-12 0C-12-11 9-13 12 0Q0 3-12 0Z" fill="#35585E" />
          <path d="M-10-4C-7-10 6-11 9-5Q0-7-10-4Z" fill="#5C9470" />
        </Place>
      ))}
      <GrassTufts seed={4} count={30} area={{ x: 0, y: 168, width: 176, height: 9 }} color="#3A7C5C" />
      <GrassTufts seed={6} count={22} area={{ x: 290, y: 186, width: 100, height: 10 }} color="#3F8660" />
    </>
  );
}

function Uchiwa() {
  return (
    <Place x={3} y={-6} rotation={26}>
      <path d="M0 14V-24" {...createLine(OUTLINE_COLOR, 7)} />
      <circle cy={-40} r={24} fill="#FFF8E4" {...KINAKO_OUTLINE} />
      <path d="M-14-44Q-6-54 4-46T16-46M-14-34Q-6-44 4-36T16-36" {...createLine('#5CA8C0', 3)} />
      <path d="M0 14V-24M0-18L-9-25M0-18L9-25" {...createLine('#E0B870', 2.6)} />
    </Place>
  );
}

const KINAKO: KinakoProps = {
  x: 298,
  y: 199,
  scale: 0.52,
  gaze: 'left',
  expression: 'surprised',
  leftPaw: [18, 146],
  hidesTail: true,
  rightPaw: [178, 170],
  rightProp: <Uchiwa />,
  outfit: { kind: 'yukata', color: '#F4F6EC', trimColor: '#E8705C', pattern: 'flowers', patternColor: '#6C9CD4' },
};

function Watchers() {
  const [headX, headY] = getKinakoPoint(KINAKO, [100, 40]);
  const [fireflyX, fireflyY] = getKinakoPoint(KINAKO, [10, 119]);
  return (
    <>
      <Glow x={262} y={160} radius={86} color="#B8E878" opacity={0.4} />
      <ellipse cx={302} cy={207} rx={62} ry={4} {...createLine('#A8DCD4', 0.9)} />
      <GradientPath d="M250 206Q250 192 272 190H332Q352 192 354 206Q302 212 250 206Z" colors={['#9CB49C', '#456468']} />
      <GroundShadow x={302} y={198} width={76} color="#061A20" opacity={0.35} />
      <Kinako {...KINAKO} />
      <Shiratama x={headX} y={headY} scale={0.26} rotation={-6} gaze="left" expression="happy" />
      <Glow x={fireflyX} y={fireflyY} radius={36} color="#F2FF9C" opacity={0.45} />
      <Firefly x={fireflyX} y={fireflyY} scale={1.15} rotation={14} />
    </>
  );
}

/** Hotarubukuro, the bellflower in which children are said to have carried fireflies. */
function Bellflower({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <path d="M0 0C0-30 0-56 16-52M1-32Q-4-42-13-38" {...createLine('#58A070', 1.3)} />
      <path d="M0-8Q-10-10-14-22Q-3-20 0-8ZM0-14Q10-16 14-26Q4-26 0-14Z" fill="#3F8660" />
      {[
        [16, -52],
        [-13, -38],
      ].map(([x, y]) => (
        <Place key={x} x={x} y={y}>
          <Glow y={13} radius={21} color={FIREFLY_COLOR} opacity={0.5} />
          <GradientPath
            d="M0 0C-7 0-6 10-6 14L-8 19L-3 17L0 20L3 17L8 19L6 14C6 10 7 0 0 0Z"
            colors={[color, color, '#FCFFC8']}
          />
          <path d="M-4 3L0-1L4 3L0 2Z" fill="#58A070" stroke="#58A070" />
        </Place>
      ))}
    </Place>
  );
}

function Footer() {
  return (
    <>
      <Band top={764} bottom={844} colors={[backgroundColor, '#1C5250']} />
      <Scatter
        seed={3}
        count={44}
        area={{ x: 0, y: 834, width: 390, height: 12 }}
        scaleRange={[0.7, 1.3]}
        maxRotation={14}
      >
        <path d="M-2 0Q-3-24-14-36Q0-26 1-6Q2-30 10-44Q5-24 4 0Z" fill="#236450" />
      </Scatter>
      {createRange(5).map((index) => (
        <Bellflower
          key={index}
          x={30 + index * 62}
          y={index % 2 === 0 ? 829 : 836}
          mirrored={index % 2 === 1}
          color={index % 2 === 0 ? '#DCA4DC' : '#EEF0E8'}
        />
      ))}
      <Hill ridge={[830, 826, 832, 827]} bottom={844} colors={['#17463F', '#0E2C32']} />
      <FireflyLights seed={8} count={22} area={{ x: 4, y: 772, width: 384, height: 52 }} />
    </>
  );
}

export function Picture() {
  return (
    <>
      <Valley />
      <Stream />
      <path
        d="M186 124C200 96 232 132 240 106S262 80 266 94M206 180C180 160 226 150 232 132"
        {...createLine(FIREFLY_COLOR, 0.9)}
        strokeDasharray="0.1 3"
        opacity={0.8}
      />
      <FireflyLights seed={1} count={46} area={{ x: 184, y: 78, width: 202, height: 112 }} />
      <FireflyLights seed={2} count={16} area={{ x: 4, y: 168, width: 176, height: 38 }} />
      <Watchers />
      <Footer />
    </>
  );
}
