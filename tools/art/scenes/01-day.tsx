// A snowy night at the kotatsu. Shiratama poses as a second kagami mochi under Kinako's mikan.
import { Kinako, Shiratama, type Outfit } from '../mascots';
import { Fusuma } from '../props/Fusuma';
import { Mikan } from '../props/Mikan';
import { GrilledMochi, KagamiMochi, MochiBrazier } from '../props/mochi';
import { Yunomi } from '../props/teaHarvest';
import {
  Band,
  Clip,
  createLine,
  createRange,
  Glow,
  GradientPath,
  GroundShadow,
  Hill,
  Place,
  PROP_OUTLINE,
  Radial,
  Scatter,
  Sky,
  type Placement,
} from '../scenery';

export const accentColor = '#B4500F';
export const textColor = '#FFFAEE';
export const backgroundColor = '#7A4430';

const WINDOW_PATH = 'M214 60H364V150H214Z';
const QUILT_PATH = 'M206 172H356C368 178 368 196 384 205Q386 212 372 213H188Q174 212 178 205C194 196 194 178 206 172Z';
const HANTEN: Outfit = {
  kind: 'coat',
  color: '#3E62A8',
  trimColor: '#2B2F4A',
  pattern: 'checks',
  patternColor: '#5F82C4',
};

function SnowWindow() {
  return (
    <>
      <GradientPath d={WINDOW_PATH} colors={['#1F2E62', '#4A66A8']} />
      <Clip d={WINDOW_PATH}>
        <Hill ridge={[130, 126, 120, 112, 124]} bottom={152} colors={['#7C93CA', '#5F79B6']} />
        {[232, 262, 352].map((x, index) => (
          <Place key={x} x={x} y={126 + index * 3}>
            <path d="M-9 10V-2H9V10Z" fill="#37406E" />
            <path d="M-13 0Q-6-11 0-11Q6-11 13 0Z" fill="#E4ECFC" />
            <rect x={-3} y={2} width={6} height={4} fill="#FFD67E" />
          </Place>
        ))}
        <Hill ridge={[140, 138, 136, 140]} bottom={152} colors={['#D2DEF6', '#AEC0E8']} />
        <Scatter seed={3} count={46} area={{ x: 214, y: 60, width: 150, height: 74 }} scaleRange={[0.5, 1.3]}>
          <circle r={1.3} fill="#FFFFFF" opacity={0.9} />
        </Scatter>
      </Clip>
      {[190, 364].map((x) => (
        <Place key={x} x={x} y={60}>
          <GradientPath d="M0 0H28V90H0Z" colors={['#E9C48A', '#FCE6B4']} />
          <path d="M0 0H28V90H0ZM14 0V90M0 18H28M0 36H28M0 54H28M0 72H28" {...createLine('#A87848', 1.3)} />
        </Place>
      ))}
      <path d="M188 59H390M186 151H390M188 59V151" {...createLine('#6E4630', 4.5)} />
    </>
  );
}

/** A ranma, the latticed transom above the lintel. */
function Transom() {
  return (
    <>
      {createRange(20).map((index) => (
        <path
          key={index}
          d={`M${index * 20} 22l10-14l10 14l-10 14Zm10-14v28`}
          {...createLine('#7A5040', 1)}
          opacity={0.45}
        />
      ))}
      <Band top={38} bottom={46} colors={['#3A2324', '#33201F']} />
    </>
  );
}

function Room() {
  return (
    <>
      <Sky colors={['#43292C', '#653C34', '#8A5438']} bottom={176} />
      <Glow x={268} y={110} radius={175} radiusY={110} color="#F2A254" opacity={0.6} />
      <Fusuma top={45} frameColor="#3E2624" paintingColor="#A06A3C" />
      <Transom />
      <SnowWindow />
      <Band top={160} bottom={174} colors={['#6E4630', '#5A3828']} />
      <Band top={174} bottom={290} colors={['#B8AC62', '#D6C478', backgroundColor]} />
      <path d="M0 194H390M178 174L160 194" {...createLine('#55603E', 2.2)} />
      <Glow x={260} y={200} radius={160} radiusY={26} color="#FFD98A" opacity={0.7} />
    </>
  );
}

function PendantLamp(placement: Placement) {
  return (
    <Place {...placement}>
      <GradientPath d="M-14 6H14L78 104H-78Z" colors={['#FFE2A0', '#FFE2A000']} opacity={0.3} />
      <Glow y={6} radius={42} color="#FFD98A" opacity={0.8} />
      <path d="M0-90V-12" {...createLine('#2B1B1B', 1.4)} />
      <circle cy={5} r={6} fill="#FFFBE0" />
      <path d="M-19 4Q-15-12 0-12Q15-12 19 4Z" fill="#F9B950" {...PROP_OUTLINE} />
      <path d="M-12 0Q-10-6-4-8" {...createLine('#FFE9B0', 1.8)} />
    </Place>
  );
}

function QuiltFlower() {
  return (
    <>
      <Radial count={5}>
        <circle cy={-2.7} r={1.9} fill="#FFE2BC" />
      </Radial>
      <circle r={1.3} fill="#F5B23E" />
    </>
  );
}

function Kotatsu() {
  return (
    <>
      <path d={QUILT_PATH} fill="#D2503C" />
      <Clip d={QUILT_PATH}>
        <Scatter
          seed={8}
          count={16}
          area={{ x: 184, y: 183, width: 196, height: 26 }}
          scaleRange={[0.8, 1.2]}
          maxRotation={36}
        >
          <QuiltFlower />
        </Scatter>
        <path d="M216 180Q212 198 200 212M346 180Q350 198 362 212" {...createLine('#9E3328', 1.5)} />
        <Band top={176} bottom={188} colors={['#7A221CAA', '#7A221C00']} />
      </Clip>
      <path d={QUILT_PATH} fill="none" {...PROP_OUTLINE} />
      <path d="M208 167H354L364 175V179H198V175Z" fill="#B97C48" {...PROP_OUTLINE} />
      <path d="M208.5 168H353.5L361 174.5H201Z" fill="#EBBA7C" />
    </>
  );
}

function MikanBasket(placement: Placement) {
  return (
    <Place {...placement}>
      <Mikan y={-19} hasLeaf />
      {[-15, 15, 0].map((x) => (
        <Mikan key={x} x={x} y={-8} />
      ))}
      <path d="M-26-12H26Q23 0 13 0H-13Q-23 0-26-12Z" fill="#D9A862" {...PROP_OUTLINE} />
      <path d="M-20-10l6 8l6-8l6 8l6-8l6 8l6-8l3 4" {...createLine('#A8743C', 1)} />
    </Place>
  );
}

function Footer() {
  return (
    <>
      <Band top={750} bottom={844} colors={[backgroundColor, '#C68A50', '#E0A866']} />
      <path
        d="M0 780Q90 774 190 781T390 778M0 794Q120 800 220 792T390 796M0 810Q80 805 180 811T390 808"
        {...createLine('#8A5232', 0.8)}
        opacity={0.4}
      />
      <Band top={823} bottom={844} colors={['#9E3328', '#D2503C', '#D2503C']} />
      {createRange(16).map((index) => (
        <Place key={index} x={10 + index * 25} y={834 + (index % 2) * 6}>
          <QuiltFlower />
        </Place>
      ))}
      <Band top={822} bottom={826} colors={['#8A5232', '#6E4028']} />
      <Glow x={150} y={800} radius={190} radiusY={34} color="#FFDC94" opacity={0.55} />
      {[46, 132, 218, 290].map((x) => (
        <GroundShadow key={x} x={x} y={816} width={x === 290 ? 22 : 56} />
      ))}
      <MikanBasket x={46} y={816} scale={1.1} />
      <Mikan x={92} y={818} rotation={20} />
      <Yunomi x={124} y={816} scale={1.05} />
      <Yunomi x={145} y={818} scale={0.75} />
      <Mikan x={172} y={816} rotation={-14} hasLeaf />
      <ellipse cx={220} cy={812} rx={30} ry={6} fill="#9E3328" {...PROP_OUTLINE} />
      <GrilledMochi x={208} y={812} scale={1.15} />
      <GrilledMochi x={233} y={813} mirrored />
      <Mikan x={268} y={818} rotation={-10} />
      <Mikan x={290} y={815} scale={1.15} rotation={12} hasLeaf />
    </>
  );
}

export function Picture() {
  return (
    <>
      <Room />
      <PendantLamp x={256} y={86} />
      <GroundShadow x={154} y={207} width={46} />
      <MochiBrazier x={154} y={207} scale={0.92} />
      <Kinako
        x={327}
        y={184}
        scale={0.56}
        outfit={HANTEN}
        expression="happy"
        headTilt={-9}
        leftPaw={[64, 154]}
        hidesTail
        rightPaw={[150, 140]}
        rightProp={<Mikan x={2} y={-2} scale={2} />}
      />
      <Kotatsu />
      <Shiratama
        x={257}
        y={174}
        scale={0.3}
        mirrored
        expression="sleepy"
        headwear={<Mikan x={100} y={62} scale={3.2} hasLeaf />}
      />
      <KagamiMochi x={214} y={174} scale={0.98} />
      <Footer />
    </>
  );
}
