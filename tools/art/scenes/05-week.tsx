// A hazy morning under the wisteria. Kinako has dozed off on the bench, and Shiratama creeps up with a sprig.
import { Kinako, Shiratama } from '../mascots';
import { Karugamo, KarugamoDuckling } from '../props/Karugamo';
import { WaterLily } from '../props/WaterLily';
import { WisteriaRaceme } from '../props/WisteriaRaceme';
import {
  Band,
  CloudBank,
  createLine,
  createRandom,
  createRange,
  Foliage,
  Glow,
  GradientPath,
  GrassTufts,
  GroundShadow,
  Hill,
  LightRays,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  Radial,
  Sparkle,
  Scatter,
  Sky,
  type Placement,
} from '../scenery';

export const accentColor = '#7444B4';
export const textColor = '#402868';
export const backgroundColor = '#E6DEF5';

const FAR_TONES = ['#EEE4FA', '#E4D6F7', '#DAC9F3'];
const MIDDLE_TONES = ['#E6D6FA', '#D2BCF2', '#BFA4EA', '#AD90E2'];
const NEAR_TONES = ['#F1E6FD', '#D5BBF5', '#B08CE6', '#9068D4', '#7650C0'];
/** The x and length of each raceme in the front row. They frame the title and the mascots. */
const NEAR_RACEMES = [
  [6, 40],
  [30, 32],
  [56, 38],
  [84, 28],
  [112, 36],
  [138, 30],
  [162, 38],
  [184, 66],
  [206, 88],
  [229, 70],
  [251, 98],
  [274, 80],
  [297, 92],
  [320, 78],
  [342, 104],
  [364, 92],
  [384, 136],
] as const;

function ArchedBridge(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-34 0Q0-28 34 0" {...createLine('#E07868', 4)} />
      <path
        d="M-34-8Q0-36 34-8M-34 0V-10M-20-9V-18M-7-13V-22M7-13V-22M20-9V-18M34 0V-10M-15-10V2M15-10V2"
        {...createLine('#E88A78', 1.5)}
      />
    </Place>
  );
}

function Garden() {
  return (
    <>
      <Sky colors={['#EBDFF8', '#FBF0F6', '#FFF3CC']} bottom={170} />
      <CloudBank seed={6} y={168} height={44} color="#DCECCE" />
      <CloudBank seed={2} y={174} height={22} color="#B8DAA4" />
      <Band top={172} bottom={290} colors={['#C2E8E2', '#8CC2DC', backgroundColor]} />
      {[6, 66, 214, 250, 372].map((x, index) => (
        <Foliage
          key={x}
          seed={x}
          x={x}
          y={168}
          width={48}
          height={20}
          colors={index % 2 === 0 ? ['#9CC796', '#F09CC0', '#F9BED6'] : ['#9CC796', '#B2D6A2', '#CBE5B4']}
          clumpRadius={3.2}
        />
      ))}
      <Glow x={150} y={191} radius={36} radiusY={7} color="#E88A78" opacity={0.4} />
      <ArchedBridge x={150} y={183} scale={0.9} />
      {[112, 188].map((x) => (
        <Foliage
          key={x}
          seed={x}
          x={x}
          y={182}
          width={30}
          height={14}
          colors={['#8CBC8A', '#A6D09A', '#C2E0AC']}
          clumpRadius={3}
        />
      ))}
      <Scatter seed={4} count={22} area={{ x: 0, y: 184, width: 220, height: 28 }} scaleRange={[0.6, 1.3]}>
        <ellipse rx={7} ry={0.7} fill="#FFFFFF" opacity={0.8} />
      </Scatter>
      <WaterLily x={136} y={204} scale={0.7} />
      <WaterLily x={6} y={200} scale={0.6} />
      <Hill ridge={[222, 214, 196, 180, 178]} bottom={290} colors={['#BCDB9C', '#9CC88C', backgroundColor]} />
      <Glow x={222} y={202} radius={46} radiusY={9} color="#FBFCCB" opacity={0.9} />
      <GrassTufts seed={2} count={14} area={{ x: 176, y: 202, width: 76, height: 10 }} color="#84B878" />
      <Scatter seed={5} count={30} area={{ x: 200, y: 197, width: 190, height: 16 }} maxRotation={30}>
        <ellipse rx={2.2} ry={1.1} fill="#B896EA" />
      </Scatter>
    </>
  );
}

function WisteriaLeaf(placement: Placement) {
  return (
    <Place {...placement}>
      {createRange(4).map((index) => (
        <path
          key={index}
          d="M0 0Q-7-1-9 5Q-2 6 0 0Q2 6 9 5Q7-1 0 0Z"
          fill={index % 2 === 0 ? '#B9D982' : '#A2CC78'}
          transform={`translate(0 ${index * 5.5})`}
        />
      ))}
      <ellipse cy={23} rx={2.2} ry={5} fill="#B9D982" />
    </Place>
  );
}

function Trellis() {
  const random = createRandom(3);
  return (
    <>
      {createRange(30).map((index) => {
        const x = 4 + index * 13.4;
        const length = x < 176 ? random.getNumber(42, 58) : random.getNumber(112, 156);
        return (
          <WisteriaRaceme key={index} seed={index} x={x} y={-4} length={length / 0.7} scale={0.7} colors={FAR_TONES} />
        );
      })}
      <LightRays x={120} y={-10} angles={[38, 48, 58, 70]} opacity={0.7} />
      <path d="M374 196C362 170 388 150 376 120S384 50 372 0" {...createLine('#A78C84', 9)} />
      <path d="M384 198C392 170 366 158 380 126S368 60 386 0" {...createLine('#BFA496', 5)} />
      {createRange(21).map((index) => {
        const x = index * 19.5;
        const length = x < 180 ? random.getNumber(38, 50) : random.getNumber(92, 126);
        return (
          <WisteriaRaceme key={index} seed={index} x={x} length={length / 0.85} scale={0.85} colors={MIDDLE_TONES} />
        );
      })}
      {NEAR_RACEMES.map(([x, length]) => (
        <WisteriaRaceme
          key={x}
          seed={x}
          x={x}
          y={8}
          length={length}
          scale={1.05}
          colors={x < 170 ? MIDDLE_TONES : NEAR_TONES}
        />
      ))}
      <path d="M0 5H390" {...createLine('#DCC896', 3.4)} />
      {createRange(24).map((index) => (
        <WisteriaLeaf
          key={index}
          x={index * 17}
          y={-3}
          scale={random.getNumber(0.6, 0.85)}
          rotation={random.getNumber(-55, 55)}
        />
      ))}
    </>
  );
}

function Bench() {
  return (
    <>
      <GroundShadow x={304} y={206} width={150} color="#4A3A78" opacity={0.2} />
      <path d="M246 192h7v15h-7ZM354 192h7v15h-7Z" fill="#B98A62" {...PROP_OUTLINE} />
      <path d="M242 177H364L372 187V198H234V187Z" fill="#D8504E" {...PROP_OUTLINE} />
      <GradientPath d="M242.4 177.8H363.6L371 187H235Z" colors={['#E8665E', '#F2857A']} />
    </>
  );
}

function Nap() {
  return (
    <>
      <Place x={8}>
        <Bench />
      </Place>
      <GroundShadow x={318} y={183} width={96} opacity={0.12} />
      <Kinako
        x={302}
        y={184}
        scale={0.58}
        pose="lying"
        expression="sleepy"
        headTilt={-8}
        outfit={{ kind: 'yukata', color: '#6FB8A6', trimColor: '#FFFFFF', pattern: 'flowers' }}
      />
      <Shiratama
        x={210}
        y={146}
        scale={0.3}
        pose="flying"
        mirrored
        expression="wink"
        gaze="left"
        leftProp={
          <>
            <path d="M10 4Q-18-22-40-6" {...createLine(OUTLINE_COLOR, 11)} />
            <path d="M10 4Q-18-22-40-6" {...createLine('#9CCB72', 4)} />
            <WisteriaRaceme
              seed={5}
              x={-42}
              y={0}
              length={44}
              scale={2.7}
              rotation={22}
              colors={NEAR_TONES}
              outlineWidth={1.5}
            />
          </>
        }
      />
    </>
  );
}

function Footer() {
  return (
    <>
      <Band top={780} bottom={844} colors={['#CFE8E4', '#A5D0DE', '#A9B4E4']} />
      {createRange(9).map((index) => (
        <Foliage
          key={index}
          seed={index}
          x={index * 50}
          y={781}
          width={64}
          height={20}
          colors={['#86BA88', '#9FCB94', '#B9DAA4']}
          clumpRadius={3.6}
        />
      ))}
      <Scatter
        seed={3}
        count={46}
        area={{ x: 0, y: 773, width: 390, height: 13 }}
        scaleRange={[0.7, 1.1]}
        maxRotation={36}
      >
        <Radial count={5}>
          <ellipse cy={-2.4} rx={1.6} ry={2.4} fill="#F283B4" />
        </Radial>
        <circle r={0.9} fill="#FFF4F8" />
      </Scatter>
      <Scatter seed={6} count={40} area={{ x: 0, y: 798, width: 390, height: 44 }} maxRotation={20}>
        <ellipse rx={2.2} ry={1} fill="#F1E6FD" />
      </Scatter>
      <WaterLily x={22} y={822} />
      <WaterLily x={296} y={806} scale={0.8} />
      <WaterLily x={302} y={834} />
      <Karugamo x={74} y={819} />
      {[124, 156, 188, 220].map((x, index) => (
        <KarugamoDuckling key={x} x={x} y={index % 2 === 0 ? 818 : 815} scale={1.05} />
      ))}
      <KarugamoDuckling x={262} y={818} scale={1.05} mirrored />
    </>
  );
}

export function Picture() {
  return (
    <>
      <Garden />
      <Trellis />
      <Nap />
      {[
        [186, 108, 0.9],
        [348, 122, 0.9],
        [198, 160, 0.6],
      ].map(([x, y, scale]) => (
        <Sparkle key={x} x={x} y={y} scale={scale} color="#FFFFFF" />
      ))}
      <Footer />
    </>
  );
}
