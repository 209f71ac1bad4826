// Tanabata: Shiratama flies Kinako's wishes up to the bamboo, across the Milky Way.
import { Kinako, Shiratama, type Outfit } from '../mascots';
import { Minka } from '../props/Minka';
import {
  BambooBranch,
  BambooStalk,
  Fukinagashi,
  OrigamiStar,
  PaperChain,
  Tanzaku,
  TANZAKU_COLORS,
} from '../props/TanabataBamboo';
import {
  Band,
  Blur,
  CloudBank,
  createLine,
  createRandom,
  createRange,
  getCurvePoint,
  Glow,
  GrassTufts,
  GroundShadow,
  Hill,
  KINAKO_OUTLINE,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  Sky,
  Sparkle,
  Stars,
  type Placement,
} from '../scenery';

export const accentColor = '#0B7A78';
export const textColor = '#FFFFFF';
export const backgroundColor = '#0C3F48';

const FARMHOUSE_COLORS = { roofColor: '#0A3544', wallColor: '#0E4A52', windowColor: '#FFDF94' };
const YUKATA: Outfit = { kind: 'yukata', color: '#F79BB0', trimColor: '#FFE08A', pattern: 'flowers' };
const LEAF_COLORS = ['#5DBE7E', '#86D68C', '#3FA375'];
const SHADED_LEAF_COLORS = ['#17655C', '#1F7868'];
const GALAXY_CURVE = [
  [120, -6],
  [296, 52],
  [318, 180],
] as const;

function MilkyWay() {
  const random = createRandom(3);
  const dust = createRange(620).map(() => {
    const [x, y] = getCurvePoint(...GALAXY_CURVE, random.getNumber(0, 1) ** 0.7);
    const offset = random.getNumber(-20, 20) + random.getNumber(-20, 20);
    return { cx: x + offset, cy: y - offset * 0.7 + random.getNumber(-5, 5), r: random.getNumber(0.2, 0.8) };
  });
  return (
    <>
      {createRange(22).map((index) => {
        const ratio = index / 21;
        const [x, y] = getCurvePoint(...GALAXY_CURVE, ratio);
        return (
          <Place key={index} x={x + random.getNumber(-7, 7)} y={y} opacity={Math.min(1, 0.12 + ratio ** 2 * 2.2)}>
            <Glow radius={56} color="#25B9C9" opacity={0.32} />
            <Glow x={index % 2 === 0 ? 18 : -14} radius={24} color="#B6A8FF" opacity={0.4} />
            <Glow radius={random.getNumber(14, 24)} color="#E2FFF4" opacity={0.55} />
          </Place>
        );
      })}
      <Blur radius={2.6}>
        <path d="M226 42Q250 52 256 66T284 94T304 140" {...createLine('#135B7A', 4)} opacity={0.4} />
      </Blur>
      {dust.map((star, index) => (star.cx > 190 || star.cy < 50) && <circle key={index} {...star} fill="#FFFFFF" />)}
    </>
  );
}

function BrightStar({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <Glow radius={11} color={color} opacity={0.8} />
      <Sparkle rotation={45} scale={0.7} color={color} />
      <Sparkle scale={1.4} color="#FFFFFF" />
    </Place>
  );
}

function RicePaddies() {
  return (
    <>
      <Hill ridge={[146, 138, 152, 146, 162, 150]} bottom={180} colors={['#0F4A62', '#1D7480']} />
      <CloudBank seed={4} y={174} height={17} color="#12565F" />
      <Band top={173} bottom={200} colors={['#3CA5A6', '#176876']} />
      <Glow x={312} y={180} radius={56} radiusY={12} color="#D6FFF2" opacity={0.9} />
      <Stars seed={8} count={30} area={{ x: 0, y: 176, width: 390, height: 14 }} />
      <path
        d="M0 180Q200 177 390 181M0 190Q90 185 200 188M128 174L104 196M60 174L8 196"
        {...createLine('#135A58', 1.6)}
      />
      <Minka x={124} y={174} scale={0.54} {...FARMHOUSE_COLORS} />
      <Minka x={176} y={174} scale={0.42} {...FARMHOUSE_COLORS} />
      <Minka x={8} y={174} scale={0.48} {...FARMHOUSE_COLORS} />
      <Hill ridge={[204, 199, 189, 187, 190]} bottom={290} colors={['#2C8566', '#0F4A4C', backgroundColor]} />
      <GrassTufts seed={3} count={34} area={{ x: 110, y: 198, width: 280, height: 16 }} color="#4BA777" />
    </>
  );
}

function WishTree() {
  return (
    <>
      <BambooStalk start={[388, 200]} control={[392, 90]} end={[378, -4]} color="#1B6E62" width={5} />
      <BambooBranch seed={1} start={[384, 30]} control={[350, 4]} end={[306, 16]} colors={SHADED_LEAF_COLORS} />
      <BambooBranch seed={2} start={[388, 62]} control={[356, 30]} end={[318, 42]} colors={SHADED_LEAF_COLORS} />
      <BambooBranch seed={3} start={[392, 176]} control={[378, 156]} end={[356, 166]} colors={SHADED_LEAF_COLORS} />
      <BambooStalk start={[372, 203]} control={[384, 110]} end={[362, 50]} color="#63B878" width={6} />
      <BambooBranch seed={9} start={[368, 68]} control={[364, 52]} end={[360, 46]} colors={LEAF_COLORS} nodeCount={2} />
      <BambooBranch seed={4} start={[364, 54]} control={[352, 40]} end={[330, 50]} colors={LEAF_COLORS} nodeCount={3} />
      <BambooBranch seed={5} start={[372, 86]} control={[340, 60]} end={[300, 78]} colors={LEAF_COLORS} />
      <BambooBranch seed={6} start={[370, 78]} control={[378, 56]} end={[394, 58]} colors={LEAF_COLORS} nodeCount={3} />
      <BambooBranch
        seed={7}
        start={[376, 150]}
        control={[382, 134]}
        end={[394, 134]}
        colors={LEAF_COLORS}
        nodeCount={2}
      />
      <Tanzaku x={302} y={77} rotation={10} scale={0.85} color={TANZAKU_COLORS[3]} />
      <Tanzaku x={320} y={72} rotation={6} scale={0.85} color={TANZAKU_COLORS[0]} />
      <Tanzaku x={338} y={72} rotation={8} scale={0.85} color={TANZAKU_COLORS[2]} />
      <Tanzaku x={383} y={136} rotation={4} scale={0.85} color={TANZAKU_COLORS[4]} />
      <Fukinagashi x={366} y={80} scale={0.9} />
      <GrassTufts seed={6} count={7} area={{ x: 364, y: 205, width: 22, height: 3 }} color="#5DBE7E" />
    </>
  );
}

function Andon(placement: Placement) {
  return (
    <Place {...placement}>
      <Glow y={-14} radius={42} color="#FFD98A" opacity={0.65} />
      <rect x={-9} y={-27} width={18} height={22} fill="#FFE6A6" {...PROP_OUTLINE} />
      <Glow y={-15} radius={9} color="#FFFFFF" opacity={1} />
      <path d="M-9-22H9M-9-10H9M-5-27V-5M5-27V-5" {...createLine('#C58B52', 0.6)} />
      <path d="M-9 0V-29M9 0V-29" {...createLine(OUTLINE_COLOR, 2)} />
    </Place>
  );
}

function WritingBrush() {
  return (
    <Place rotation={-16}>
      <path d="M-3.5 18V-28H3.5V18Z" fill="#E8C98F" {...KINAKO_OUTLINE} />
      <path d="M-4-28C-10-38-3-46 0-54C3-46 10-38 4-28Z" fill="#FFFAF0" {...KINAKO_OUTLINE} />
      <path d="M-5-41L0-54L5-41Z" fill="#2E2626" />
    </Place>
  );
}

function StarHairpin() {
  return (
    <Place x={58} y={50}>
      <circle r={15} fill="#3F6FC4" {...KINAKO_OUTLINE} />
      <OrigamiStar scale={1.5} rotation={-12} />
    </Place>
  );
}

function Footer() {
  return (
    <>
      <Band top={750} bottom={844} colors={[backgroundColor, '#14666E']} />
      <Glow x={170} y={832} radius={220} radiusY={34} color="#4FD3CE" opacity={0.5} />
      <Stars seed={5} count={80} area={{ x: 0, y: 786, width: 390, height: 58 }} />
      {createRange(5).map((index) => (
        <Place key={index} x={index * 78} y={772}>
          <BambooBranch seed={index} start={[-14, 2]} control={[20, 8]} end={[64, 3]} colors={SHADED_LEAF_COLORS} />
          <PaperChain start={[0, 4]} control={[39, 24]} end={[78, 4]} linkCount={14} />
          <BambooBranch
            seed={index}
            start={[-22, 0]}
            control={[-10, 0]}
            end={[2, 5]}
            colors={LEAF_COLORS}
            nodeCount={2}
          />
          <path d="M39 14V31" {...createLine('#FFF3D6', 0.7)} />
          <Glow x={39} y={36} radius={16} opacity={0.4} />
          <OrigamiStar x={39} y={37} />
        </Place>
      ))}
      {createRange(8).map((index) => (
        <Tanzaku
          key={index}
          x={19.5 + index * 39}
          y={784}
          scale={1.1}
          rotation={index % 3 === 0 ? 7 : -3}
          color={TANZAKU_COLORS[index % TANZAKU_COLORS.length] ?? TANZAKU_COLORS[0]}
        />
      ))}
    </>
  );
}

export function Picture() {
  return (
    <>
      <Sky colors={['#061E33', '#08344D', '#0D5265', '#1A747E']} bottom={176} />
      <Stars seed={1} count={28} area={{ x: 0, y: 0, width: 390, height: 50 }} />
      <Stars seed={2} count={34} area={{ x: 192, y: 50, width: 198, height: 100 }} />
      <MilkyWay />
      <BrightStar x={203} y={76} color="#FFC2DA" />
      <BrightStar x={288} y={48} scale={0.8} color="#A8E4FF" />
      <RicePaddies />
      <WishTree />
      <GroundShadow x={234} y={204} width={74} color="#06282E" opacity={0.4} />
      <GroundShadow x={152} y={205} width={30} color="#06282E" opacity={0.4} />
      <Andon x={152} y={205} />
      <Andon x={312} y={205} scale={0.8} />
      <Kinako
        x={234}
        y={205}
        pose="standing"
        gaze="upRight"
        expression="happy"
        headTilt={-6}
        outfit={YUKATA}
        leftPaw={[24, 148]}
        leftProp={<WritingBrush />}
        rightPaw={[174, 150]}
        rightProp={<Tanzaku y={-2} scale={2} rotation={-8} color={TANZAKU_COLORS[2]} />}
        headwear={<StarHairpin />}
      />
      <Shiratama
        x={322}
        y={156}
        scale={0.3}
        wings="up"
        pose="flying"
        mirrored
        gaze="upLeft"
        beakProp={<Tanzaku scale={3.2} rotation={-16} color={TANZAKU_COLORS[1]} />}
      />
      <Footer />
    </>
  );
}
