// At sunset on the winter solstice, Kinako soaks in an open-air yuzu bath as Shiratama sails past in a pail.
import { Kinako, Shiratama, Symmetric } from '../mascots';
import { SnowyFir } from '../props/SnowyFir';
import { Camellia, FloatingYuzu, RubberDuck, SnowyRock, Yuzu } from '../props/yuzuBath';
import {
  Band,
  Blur,
  Clip,
  Cloud,
  createLine,
  createRange,
  createStroke,
  Foliage,
  Glow,
  Hill,
  KINAKO_OUTLINE,
  Place,
  PROP_OUTLINE,
  Scatter,
  Sky,
  type Placement,
  type Point,
} from '../scenery';

export const accentColor = '#4B4A9E';
export const textColor = '#4E2C14';
export const backgroundColor = '#EBDDE6';

const WATER_COLORS = ['#5FB2AC', '#8ED2C4', '#A8E0CC'];
const CAMELLIA_POSITIONS: readonly Point[] = [
  [286, 62],
  [312, 48],
  [334, 68],
  [356, 44],
  [378, 62],
  [362, 90],
  [382, 112],
  [384, 22],
];

function Valley() {
  return (
    <>
      <Sky colors={['#D9B8DE', '#FBC9B4', '#FFE0A8', '#FFF0C4']} bottom={160} />
      <Glow x={214} y={104} radius={120} radiusY={80} color="#FFFBE0" opacity={1} />
      <circle cx={214} cy={104} r={17} fill="#FFFEF4" />
      <Cloud x={60} y={44} scale={0.9} color="#FFE6DC" shadeColor="#FFD0B4" opacity={0.8} />
      <Cloud x={236} y={72} scale={0.6} color="#FFF2E0" shadeColor="#FFD8B0" />
      <Hill ridge={[122, 108, 126, 112, 96, 104]} bottom={170} colors={['#FFF6F0', '#E2C2D6', '#E9CCD4']} />
      {createRange(22).map((index) => (
        <SnowyFir
          key={index}
          x={index * 18.5}
          y={164}
          scale={0.36 + ((index * 5) % 3) * 0.08}
          color="#D2B2CC"
          snowColor="#F8E6E8"
        />
      ))}
      <Hill ridge={[160, 158, 160, 156]} bottom={290} colors={['#FFFAF6', backgroundColor]} />
    </>
  );
}

function BambooScreen() {
  return (
    <>
      {createRange(17).map((index) => (
        <rect
          key={index}
          x={272 + index * 7}
          y={120}
          width={7}
          height={48}
          rx={2}
          fill={index % 2 === 0 ? '#DDB478' : '#D0A468'}
        />
      ))}
      <path d="M270 132H392M270 154H392" {...createLine('#A87848', 3)} />
      <path d="M270 119H392" {...createLine('#FFFAF6', 6)} />
    </>
  );
}

function CamelliaTree() {
  return (
    <>
      <Foliage
        seed={4}
        x={378}
        y={80}
        width={84}
        height={84}
        colors={['#8CBC9C', '#A8D0AC', '#F4F6EE']}
        clumpRadius={5.5}
      />
      <path d="M396 124Q366 80 288 63M352 87L313 50M374 102L357 46M392 116L384 24" {...createLine('#9A7468', 2.4)} />
      {CAMELLIA_POSITIONS.map(([x, y], index) => (
        <Camellia key={x} x={x} y={y} scale={index % 3 === 0 ? 0.9 : 1.1} mirrored={index % 2 === 0} />
      ))}
    </>
  );
}

function Pool() {
  return (
    <>
      <Band top={170} bottom={226} colors={WATER_COLORS} />
      <Glow x={214} y={182} radius={80} radiusY={14} color="#FFF0B8" opacity={0.8} />
      <Scatter seed={6} count={30} area={{ x: 0, y: 178, width: 390, height: 32 }} scaleRange={[0.5, 1.2]}>
        <ellipse rx={9} ry={0.6} fill="#FFFFFF" opacity={0.6} />
      </Scatter>
      {createRange(14).map((index) => (
        <SnowyRock
          key={index}
          x={index * 29}
          y={174}
          scale={index % 3 === 0 ? 0.76 : 0.62}
          mirrored={index % 2 === 0}
        />
      ))}
    </>
  );
}

function Spout() {
  return (
    <>
      <path d="M372 152Q362 156 362 184" {...createLine('#D9F6EE', 4)} />
      <ellipse cx={362} cy={185} rx={11} ry={2.8} {...createLine('#FFFFFF', 1.2)} />
      <path d="M396 140L370 146L368 154L396 149Z" fill="#8EB862" {...PROP_OUTLINE} />
      <path d="M383 143l1 8" {...createLine('#4F7A3C', 1.2)} />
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

/** The clip's lower edge is the waterline. */
function Bather() {
  return (
    <>
      <ellipse cx={298} cy={198} rx={58} ry={9.5} {...createLine('#E9FAF2', 0.9)} />
      <ellipse cx={298} cy={197} rx={44} ry={7} fill="#C4EEDC" {...createStroke('#FFFFFF', 1.3)} />
      <Clip d="M230 60H366V194H331Q298 206 265 194H230Z">
        <Kinako
          x={298}
          y={210}
          scale={0.62}
          expression="happy"
          headTilt={-6}
          neckwear="none"
          hidesTail
          held={<Yuzu x={100} y={153} scale={2.1} />}
          leftPaw={[73, 155]}
          rightPaw={[127, 155]}
          headwear={
            <>
              <HeadTowel />
              <Symmetric>
                <Glow x={55} y={104} radius={19} radiusY={13} color="#F77E7A" />
              </Symmetric>
            </>
          }
        />
      </Clip>
      <path d="M264 194Q298 206 332 194" {...createLine('#FFFFFF', 1.8)} />
    </>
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

function Mist() {
  return (
    <Blur radius={2.6}>
      <g {...createLine('#FFFFFF', 7)} opacity={0.65}>
        <path d="M166 182C154 168 176 160 166 144M246 180C236 166 256 158 246 140S248 126 250 122" />
        <path d="M8 180C-2 168 18 162 10 150M346 178C338 166 354 158 348 144" />
      </g>
    </Blur>
  );
}

function Footer() {
  return (
    <>
      <Band top={782} bottom={844} colors={WATER_COLORS} />
      {createRange(13).map((index) => (
        <SnowyRock
          key={index}
          x={index * 33}
          y={789}
          scale={index % 3 === 1 ? 0.86 : 0.72}
          mirrored={index % 2 === 0}
        />
      ))}
      {[48, 182, 280].map((x) => (
        <Camellia key={x} x={x} y={782} scale={0.8} />
      ))}
      <Scatter seed={2} count={40} area={{ x: 0, y: 794, width: 390, height: 48 }} scaleRange={[0.5, 1.2]}>
        <ellipse rx={10} ry={0.7} fill="#FFFFFF" opacity={0.5} />
      </Scatter>
      {[24, 56, 92, 184, 218, 254, 290].map((x, index) => (
        <FloatingYuzu
          key={x}
          x={x}
          y={index % 2 === 0 ? 803 : 817}
          scale={index % 2 === 0 ? 1.15 : 1.35}
          rotation={((index * 23) % 50) - 25}
          hasLeaf={index % 3 === 0}
        />
      ))}
      <RubberDuck x={140} y={819} scale={1.1} />
    </>
  );
}

export function Picture() {
  return (
    <>
      <Valley />
      <BambooScreen />
      <CamelliaTree />
      <Scatter seed={3} count={30} area={{ x: 186, y: 50, width: 200, height: 100 }} scaleRange={[0.6, 1.3]}>
        <circle r={1.3} fill="#FFFFFF" />
      </Scatter>
      <Pool />
      <Mist />
      <Spout />
      <FloatingYuzu x={146} y={184} scale={0.8} rotation={-14} hasLeaf />
      <FloatingYuzu x={158} y={201} rotation={16} />
      <Sailor x={210} y={202} />
      <Bather />
      <FloatingYuzu x={366} y={201} rotation={12} hasLeaf />
      <Band top={222} bottom={290} colors={['#FFFAF6', backgroundColor]} />
      <SnowyRock y={226} />
      <SnowyRock x={394} y={226} mirrored />
      <Footer />
    </>
  );
}
