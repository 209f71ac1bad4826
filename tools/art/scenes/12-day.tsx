// On the winter solstice, Kinako soaks in a yuzu bath while Shiratama sails past in a wooden pail.
import { Kinako, Shiratama, Symmetric } from '../mascots';
import { SnowyFir } from '../props/SnowyFir';
import {
  Band,
  Blur,
  Clip,
  createLine,
  createRange,
  createStroke,
  Glow,
  GradientPath,
  KINAKO_OUTLINE,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  Radial,
  Scatter,
  Sky,
  type Placement,
} from '../scenery';

export const accentColor = '#4B4A9E';
export const textColor = '#4E2C14';
export const backgroundColor = '#E9C48E';

const WATER_COLOR = '#8ED2C4';
const WATER_TOP = 166;
const WINDOW_PATH = 'M256 158A70 64 0 1 1 364 158Z';

function Yuzu({ hasLeaf, ...placement }: Placement & { hasLeaf?: boolean }) {
  return (
    <Place {...placement}>
      <path
        d="M-10 0C-10-6-6-8-3-8Q0-10 3-8C6-8 10-6 10 0S5 8.6 0 8.6S-10 6-10 0Z"
        fill="#FFD83E"
        {...createStroke('#9A6414', 1.1)}
      />
      <path d="M8.6-2C9 6 0 9-6 5.6C2 6 7 3 8.6-2Z" fill="#F2B622" />
      <path d="M-7-1Q-6.6-4-4-5" {...createLine('#FFF6C0', 1.5)} />
      <path d="M2-2h.01M5-3h.01M4 1h.01M-1 2h.01" {...createLine('#D99A1A', 0.9)} />
      <circle cy={-7.4} r={1.3} fill="#4F8A48" />
      {hasLeaf && <path d="M0-8Q3-16 12-13Q8-6 0-8Z" fill="#5EA45A" {...createStroke('#3A6A3C', 0.9)} />}
    </Place>
  );
}

function FloatingYuzu({ hasLeaf, rotation, ...placement }: Placement & { hasLeaf?: boolean }) {
  return (
    <Place {...placement}>
      <ellipse cy={4} rx={15} ry={4} fill="#FFE98A55" {...createStroke('#E9FAF2', 0.9)} />
      <Clip d="M-16-20H16V1Q0 10-16 1Z">
        <Yuzu hasLeaf={hasLeaf} rotation={rotation} />
      </Clip>
    </Place>
  );
}

function CamelliaBranch() {
  return (
    <>
      <path d="M386 112Q358 94 326 80M362 98L356 76" {...createLine('#3A3450', 1.8)} />
      {[
        [328, 81],
        [354, 78],
        [366, 103],
      ].map(([x, y]) => (
        <Place key={x} x={x} y={y}>
          <path d="M0 0Q-6 10-16 6Q-10-3 0 0ZM0 0Q4 12 14 10Q12 0 0 0Z" fill="#3F8A66" />
          <Radial count={5}>
            <circle cy={-3.8} r={4} fill="#E5484E" />
          </Radial>
          <circle r={2.4} fill="#FFD83E" />
          <path d="M-7-5Q0-13 7-5Q0-7-7-5Z" fill="#FFFFFF" {...createStroke('#FFFFFF', 1.4)} />
        </Place>
      ))}
    </>
  );
}

function GardenWindow() {
  return (
    <>
      <Clip d={WINDOW_PATH}>
        <Band top={50} bottom={160} colors={['#3F4E94', '#7A76B8', '#E3A8B4']} />
        <GradientPath d="M236 128Q270 108 320 128T384 126V160H236Z" colors={['#C9CCEC', '#EEF0FC']} />
        <SnowyFir x={366} y={152} scale={0.7} color="#4A5E8E" snowColor="#F2F4FF" />
        <SnowyFir x={250} y={132} scale={0.55} color="#6E7AB0" snowColor="#F2F4FF" />
        <Scatter seed={3} count={44} area={{ x: 240, y: 56, width: 144, height: 80 }} scaleRange={[0.6, 1.3]}>
          <circle r={1.2} fill="#FFFFFF" />
        </Scatter>
        <CamelliaBranch />
      </Clip>
      <path d={WINDOW_PATH} {...createLine('#8E5A30', 4.4)} />
    </>
  );
}

function WallLamp(placement: Placement) {
  return (
    <Place {...placement}>
      <Glow radius={90} color="#FFFBE0" opacity={0.95} />
      <rect x={-10} y={-14} width={20} height={28} rx={2} fill="#FFFBE6" {...createStroke('#A8703E', 1.8)} />
      <Glow radius={12} color="#FFD25E" opacity={0.9} />
      <path d="M-10-7H10M-10 7H10M-5-14V14M5-14V14" {...createLine('#C9955A', 0.7)} />
      <path d="M-13-15H13" {...createLine('#8E5A30', 2.6)} />
    </Place>
  );
}

function Bathroom() {
  return (
    <>
      <Sky colors={['#EFCB94', '#F8DEB0', '#E9BC80']} />
      {createRange(15).map((index) => (
        <path key={index} d={`M${index * 28 + 6} 0V166`} stroke="#C98E52" strokeWidth={1} opacity={0.25} />
      ))}
      <Band top={0} bottom={50} colors={['#DDA664', '#DDA66400']} />
      <WallLamp x={211} y={96} />
      <GardenWindow />
      <Band top={158} bottom={WATER_TOP} colors={['#FBE6BC', '#F0CC94', '#C9955A']} />
      <Band top={WATER_TOP} bottom={206} colors={['#5FB2AC', WATER_COLOR, '#A8E0CC']} />
      <Glow x={209} y={180} radius={70} radiusY={12} color="#FFF6C8" opacity={0.7} />
      <Scatter seed={6} count={30} area={{ x: 0, y: 170, width: 390, height: 32 }} scaleRange={[0.5, 1.2]}>
        <ellipse rx={9} ry={0.6} fill="#FFFFFF" opacity={0.6} />
      </Scatter>
    </>
  );
}

function Spout() {
  return (
    <>
      <path d="M374 156Q364 158 364 180" {...createLine('#D9F6EE', 4)} />
      <ellipse cx={364} cy={181} rx={11} ry={2.8} {...createLine('#FFFFFF', 1.2)} />
      <path d="M396 144L372 150L370 158L396 153Z" fill="#8EB862" {...PROP_OUTLINE} />
      <path d="M385 147l1 8" {...createLine('#4F7A3C', 1.2)} />
    </>
  );
}

function HeadTowel() {
  return (
    <g {...KINAKO_OUTLINE}>
      <path d="M74 38Q100 32 126 38Q134 44 128 51Q100 44 72 51Q66 44 74 38Z" fill="#E4ECF8" />
      <path d="M76 26Q100 20 124 26Q134 33 128 42Q100 35 72 42Q66 33 76 26Z" fill="#FFFFFF" />
      <path d="M82 32h.01M94 30h.01M106 30h.01M118 32h.01" {...createLine('#3F6AB0', 4)} />
    </g>
  );
}

function Bather() {
  return (
    <Kinako
      x={300}
      y={200}
      scale={0.7}
      pose="peeking"
      expression="sleepy"
      headTilt={-5}
      neckwear="none"
      headwear={
        <>
          <HeadTowel />
          <Yuzu x={100} y={9} scale={1.7} hasLeaf />
          <Symmetric>
            <Glow x={55} y={104} radius={19} radiusY={13} color="#F77E7A" />
          </Symmetric>
        </>
      }
    />
  );
}

function Sailor(placement: Placement) {
  return (
    <Place {...placement}>
      <ellipse cy={-1} rx={32} ry={5.5} fill="#C4EEDC" {...createStroke('#FFFFFF', 1.1)} />
      <Place rotation={-5}>
        <ellipse cy={-16} rx={26} ry={5} fill="#B98450" {...PROP_OUTLINE} />
        <Shiratama
          y={-4}
          scale={0.34}
          mirrored
          expression="eating"
          leftWing="up"
          headwear={<Yuzu x={104} y={40} scale={2.3} rotation={10} hasLeaf />}
        />
        <path d="M-26-16Q0-7 26-16L23-2Q0 5-23-2Z" fill="#F5D6A0" {...PROP_OUTLINE} />
        <path d="M-15-12L-14 0M-5-11V1M5-11V1M15-12L14 0" {...createLine('#C9955A', 0.7)} />
        <path d="M-24-7Q0 0 24-7" {...createLine('#B8643A', 2)} />
      </Place>
    </Place>
  );
}

function TubRim() {
  return (
    <>
      <Band top={202} bottom={290} colors={['#DDAE70', backgroundColor]} />
      <rect x={-2} y={200} width={394} height={9} fill="#FBE6BC" {...createStroke('#B98450', 1)} />
      <path d="M20 204H110M140 205H230M340 204H386" {...createLine('#E9C48E', 0.8)} />
    </>
  );
}

function Steam() {
  return (
    <Blur radius={2.4}>
      <g {...createLine('#FFFFFF', 7)} opacity={0.7}>
        <path d="M150 168C138 154 160 146 150 130S152 112 156 106M180 164C170 152 188 144 180 128" />
        <path d="M30 166C20 154 40 148 32 136M96 166C86 154 106 148 98 136" />
      </g>
    </Blur>
  );
}

function RubberDuck(placement: Placement) {
  return (
    <Place {...placement}>
      <ellipse rx={22} ry={4.6} {...createLine('#E9FAF2', 0.9)} />
      <g {...PROP_OUTLINE}>
        <path d="M-13-10Q0-15 9-11L17-16Q19 1 4 1H-6Q-18 0-13-10Z" fill="#FFFBF0" />
        <path d="M-13-21L-21-19Q-19-14-12-16Z" fill="#F58A3C" />
        <circle cx={-7} cy={-19} r={8} fill="#FFFBF0" />
        <path d="M-1-7Q4-1 10-7" fill="none" />
      </g>
      <circle cx={-9.5} cy={-20.5} r={1.3} fill={OUTLINE_COLOR} />
    </Place>
  );
}

function Footer() {
  return (
    <>
      <Band top={772} bottom={844} colors={['#5FB2AC', WATER_COLOR, '#A8E0CC']} />
      <Band top={764} bottom={774} colors={['#FBE6BC', '#F0CC94', '#C9955A']} />
      <Scatter seed={2} count={40} area={{ x: 0, y: 778, width: 390, height: 64 }} scaleRange={[0.5, 1.2]}>
        <ellipse rx={10} ry={0.7} fill="#FFFFFF" opacity={0.5} />
      </Scatter>
      {[24, 56, 92, 184, 218, 254, 290].map((x, index) => (
        <FloatingYuzu
          key={x}
          x={x}
          y={index % 2 === 0 ? 796 : 812}
          scale={index % 2 === 0 ? 1.15 : 1.35}
          rotation={((index * 23) % 50) - 25}
          hasLeaf={index % 3 === 0}
        />
      ))}
      <RubberDuck x={140} y={813} scale={1.1} />
    </>
  );
}

export function Picture() {
  return (
    <>
      <Bathroom />
      <Glow x={110} y={164} radius={130} radiusY={22} color="#FFFFFF" opacity={0.6} />
      <Steam />
      <Spout />
      <FloatingYuzu x={153} y={173} scale={0.75} />
      <FloatingYuzu x={126} y={184} scale={0.9} rotation={-14} hasLeaf />
      <FloatingYuzu x={157} y={192} scale={1.05} rotation={16} />
      <FloatingYuzu x={6} y={186} scale={0.9} />
      <Sailor x={208} y={194} />
      <FloatingYuzu x={368} y={193} rotation={12} hasLeaf />
      <TubRim />
      <Bather />
      <Footer />
    </>
  );
}
