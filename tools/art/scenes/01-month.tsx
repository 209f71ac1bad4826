// The first sunrise of the year over Mount Fuji, greeted between a pair of kadomatsu.
import { Kinako, Shiratama, type Outfit } from '../mascots';
import { Daruma } from '../props/Daruma';
import { FoldingFan } from '../props/FoldingFan';
import { Kadomatsu, PineSprig } from '../props/Kadomatsu';
import { Kasumi } from '../props/Kasumi';
import {
  Band,
  Cloud,
  CloudBank,
  createLine,
  createRange,
  createStroke,
  Glow,
  GradientPath,
  GroundShadow,
  Hill,
  LightRays,
  MountFuji,
  Place,
  Scatter,
  Sky,
  Sparkle,
  type Placement,
} from '../scenery';

export const accentColor = '#C2332E';
export const textColor = '#55202C';
export const backgroundColor = '#FBE6D2';

const KIMONO: Outfit = {
  kind: 'kimono',
  color: '#D43C38',
  trimColor: '#F2C35B',
  pattern: 'flowers',
  patternColor: '#FFE9D0',
};
const SUN = { x: 230, y: 104 };

function Sunrise() {
  return (
    <>
      <Sky colors={['#D9C3E6', '#F9C6C0', '#FFD3A4', '#FFE9B0']} bottom={180} />
      <LightRays
        {...SUN}
        angles={createRange(20).map((index) => index * 18 + 6)}
        length={230}
        color="#FFF6D0"
        opacity={0.5}
      />
      <Glow {...SUN} radius={115} color="#FFF3B8" opacity={1} />
      <circle cx={SUN.x} cy={SUN.y} r={36} fill="#FFF3C4" opacity={0.6} />
      <Place {...SUN}>
        <GradientPath d="M-29 0A29 29 0 1 1 29 0A29 29 0 1 1-29 0Z" colors={['#EE4F3E', '#FF8A48', '#FFC266']} />
      </Place>
      <Cloud x={40} y={48} color="#FFE6DC" shadeColor="#FFD9B8" opacity={0.8} />
      <Cloud x={366} y={52} scale={1.1} color="#FFE6DC" shadeColor="#FFD9B8" opacity={0.85} />
    </>
  );
}

function Lake() {
  return (
    <>
      <CloudBank seed={4} y={170} height={36} color="#FFF0D8" opacity={0.85} />
      <MountFuji x={230} y={175} scale={1.06} colors={['#5C68B4', '#7C7CC2', '#E6B4C4']} />
      <Kasumi x={388} y={110} scale={0.7} color="#FFF3D6" opacity={0.9} mirrored />
      <Hill ridge={[158, 164, 171, 174, 166, 154]} bottom={180} colors={['#B79AC6', '#D9AEC4']} />
      <Band top={174} bottom={204} colors={['#FFD9A0', '#E9A9B4', '#B79CCB']} />
      <Glow x={222} y={180} radius={70} radiusY={9} color="#FFF8D0" opacity={1} />
      <Scatter seed={3} count={26} area={{ x: 0, y: 177, width: 390, height: 14 }} scaleRange={[0.5, 1.2]}>
        <path d="M-7 0H7" {...createLine('#FFF3D0', 0.9)} />
      </Scatter>
      <Hill ridge={[199, 196, 192, 188]} bottom={290} colors={['#FFF9F0', '#F7DCCB', backgroundColor]} />
    </>
  );
}

function Crane(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M8 2L25 6M8 3L24 9" {...createLine('#4C4148', 0.8)} />
      <path d="M-4-1Q-9-10-8-19Q1-13 4-2Z" fill="#F6E6E6" />
      <path d="M4-2Q14-5 17-13L9-10ZM8-1L16 3L7 5Z" fill="#4C4148" />
      <path d="M-8 0Q-4-3-2-3Q0-16 19-21Q15-9 6-2Q10 0 10 3Q0 7-8 2Z" fill="#FFFFFF" />
      <path d="M-8 1Q-13 1-18-2" {...createLine('#4C4148', 2)} />
      <path d="M-20-2.5L-26-2" {...createLine('#B98A3C', 1)} />
      <circle cx={-19} cy={-2.5} r={1.9} fill="#FFFFFF" />
      <circle cx={-19.3} cy={-3.8} r={1.1} fill="#E2453F" />
    </Place>
  );
}

function Greeting() {
  return (
    <>
      <Kadomatsu x={148} y={210} scale={0.65} />
      <Kadomatsu x={364} y={201} scale={0.95} mirrored />
      <GroundShadow x={305} y={206} width={74} color="#8A4A68" />
      <GroundShadow x={201} y={206} width={34} color="#8A4A68" />
      <Kinako
        x={302}
        y={207}
        scale={0.54}
        pose="standing"
        outfit={KIMONO}
        expression="happy"
        headTilt={-6}
        leftPaw={[91, 148]}
        rightPaw={[109, 148]}
      />
      <Shiratama
        x={201}
        y={204}
        scale={0.32}
        pose="hopping"
        mirrored
        expression="eating"
        scarfColor="#D43C38"
        leftProp={<FoldingFan x={0} y={2} scale={2.5} rotation={-28} color="#FFD765" emblemColor="#D93F3A" />}
      />
    </>
  );
}

/** Rows of seigaiha, the wave pattern that wishes for calm years. */
function Waves({ y, rowCount }: { y: number; rowCount: number }) {
  return createRange(rowCount).flatMap((row) =>
    createRange(13).map((column) => (
      <Place key={`${row}-${column}`} x={column * 34 - (row % 2) * 17} y={y + row * 9}>
        {[17, 12, 7].map((radius) => (
          <circle
            key={radius}
            r={radius}
            fill={(row + column * 2) % 5 === 0 ? '#E4675A' : '#CF4540'}
            {...createStroke('#F9D28C', 0.9)}
          />
        ))}
      </Place>
    )),
  );
}

function Footer() {
  return (
    <>
      <Band top={750} bottom={830} colors={[backgroundColor, '#FFD59C']} />
      <Kasumi x={110} y={778} scale={0.7} color="#FFF3D6" opacity={0.9} />
      <Kasumi x={270} y={776} scale={0.7} color="#FFF3D6" opacity={0.9} mirrored />
      <Waves y={822} rowCount={1} />
      {[16, 120, 196, 298].map((x) => (
        <PineSprig key={x} x={x} y={814} scale={1.4} rotation={x % 3 === 0 ? 10 : -10} />
      ))}
      <FoldingFan x={88} y={815} scale={1.15} rotation={-12} color="#FFFDF8" emblemColor="#D93F3A" />
      <FoldingFan x={228} y={815} scale={1.15} rotation={12} color="#FFD765" emblemColor="#D93F3A" />
      <Daruma x={46} y={814} rotation={-8} color="#FFFDF8" />
      <Daruma x={158} y={815} scale={1.2} />
      <Daruma x={270} y={814} rotation={8} color="#F4A0B0" />
      <Place x={17}>
        <Waves y={829} rowCount={4} />
      </Place>
    </>
  );
}

export function Picture() {
  return (
    <>
      <Sunrise />
      <Lake />
      <Crane x={302} y={80} scale={0.85} rotation={-6} />
      <Crane x={356} y={92} scale={0.7} rotation={-4} />
      <Sparkle x={186} y={84} />
      <Sparkle x={262} y={76} scale={0.7} />
      <Greeting />
      <Footer />
    </>
  );
}
