// Moon viewing: Kinako reaches for the top dango and finds that it is Shiratama, in rabbit ears.
import { Kinako, Shiratama, Symmetric, type Outfit } from '../mascots';
import { Kasumi } from '../props/Kasumi';
import { Pagoda } from '../props/Pagoda';
import { Susuki } from '../props/Susuki';
import { DangoOffering, HarvestMoon, Rabbit } from '../props/Tsukimi';
import {
  Band,
  createLine,
  Glow,
  GradientPath,
  GrassTufts,
  GroundShadow,
  Hill,
  Place,
  Radial,
  Scatter,
  SHIRATAMA_OUTLINE,
  Sky,
  Stars,
  type Placement,
} from '../scenery';

export const accentColor = '#74489E';
export const textColor = '#FFF8E6';
export const backgroundColor = '#33232E';

const KIMONO: Outfit = {
  kind: 'kimono',
  color: '#7D5BB0',
  trimColor: '#F2C35B',
  pattern: 'dots',
  patternColor: '#FFE9A0',
};
const GOLDEN_SUSUKI = { plumeColor: '#FFE7B0', stemColor: '#C99A52' };
const SHADED_SUSUKI = { plumeColor: '#C4925A', stemColor: '#8A623F' };

function Moor() {
  return (
    <>
      <Sky colors={['#1A1524', '#2A1D36', '#4E2B44', '#96503F']} bottom={176} />
      <Stars seed={6} count={20} area={{ x: 0, y: 0, width: 390, height: 48 }} color="#FFE7B0" />
      <HarvestMoon x={312} y={120} />
      <Kasumi x={238} y={72} scale={0.8} color="#F2C06E" opacity={0.8} />
      <Kasumi x={378} y={74} scale={0.6} color="#E5AE62" opacity={0.85} />
      <Pagoda x={184} y={164} scale={0.5} roofColor="#2E2130" wallColor="#2E2130" />
      <Hill ridge={[148, 160, 157, 174, 172, 164]} bottom={200} colors={['#3F2A3A', '#7A5040']} />
      <Hill ridge={[176, 172, 179, 180]} bottom={290} colors={['#A97643', '#4A3032', backgroundColor]} />
      <Glow x={300} y={186} radius={130} radiusY={16} color="#FFD98A" opacity={0.7} />
      <Scatter
        seed={2}
        count={70}
        area={{ x: 0, y: 182, width: 390, height: 10 }}
        scaleRange={[0.24, 0.38]}
        maxRotation={10}
      >
        {(_, index) => <Susuki {...(index % 3 === 0 ? GOLDEN_SUSUKI : SHADED_SUSUKI)} />}
      </Scatter>
      <GrassTufts seed={3} count={30} area={{ x: 0, y: 198, width: 390, height: 16 }} color="#B58547" />
    </>
  );
}

function TallSusuki() {
  return (
    <>
      {[40, 50, 42, 52, 36].map((height, index) => (
        <Susuki
          key={height}
          x={116 + index * 12}
          y={212}
          scale={0.85}
          rotation={index * 4 - 12}
          height={height}
          {...GOLDEN_SUSUKI}
        />
      ))}
      {[100, 68, 40].map((height, index) => (
        <Susuki key={height} x={388 + index * 2} y={212} rotation={-1} mirrored height={height} {...SHADED_SUSUKI} />
      ))}
    </>
  );
}

function RabbitEars() {
  return (
    <Symmetric>
      <path d="M74 68C48 20 60-8 72-8C88-8 96 26 92 64Z" fill="#FFFFFF" {...SHIRATAMA_OUTLINE} />
      <path d="M80 52L73 12" {...createLine('#F7B5C0', 10)} />
      <path d="M56 78Q74 60 100 60" {...createLine('#E0605A', 9)} />
    </Symmetric>
  );
}

function Bellflower(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M0 0Q3 14 0 28M1 18l7-6M1 23l-7-6" {...createLine('#7E8A52', 1.2)} />
      <Radial count={5}>
        <path d="M0 0L-4-3.5Q-3-7 0-9Q3-7 4-3.5Z" fill="#A68AE8" />
        <path d="M0-2V-7" {...createLine('#7D5BC0', 0.6)} />
      </Radial>
      <circle r={1.6} fill="#FFF8E6" />
    </Place>
  );
}

function Footer() {
  return (
    <>
      <Band top={750} bottom={844} colors={[backgroundColor, '#7A4A3E']} />
      <Scatter
        seed={7}
        count={30}
        area={{ x: 0, y: 822, width: 390, height: 8 }}
        scaleRange={[0.55, 0.8]}
        maxRotation={10}
      >
        {(_, index) => <Susuki {...(index % 3 === 0 ? GOLDEN_SUSUKI : SHADED_SUSUKI)} />}
      </Scatter>
      <Hill ridge={[822, 817, 821, 816, 820]} bottom={844} colors={['#5A3A36', '#2E2028']} />
      {[16, 104, 120, 204, 296].map((x, index) => (
        <Bellflower key={x} x={x} y={index % 2 === 0 ? 808 : 802} scale={0.8} rotation={index * 5 - 10} />
      ))}
      <GrassTufts seed={5} count={30} area={{ x: 0, y: 826, width: 390, height: 20 }} color="#7A5A3E" />
      <Rabbit x={58} y={822} mirrored />
      <Rabbit x={162} y={814} rotation={-18} mirrored />
      <Rabbit x={252} y={821} />
    </>
  );
}

export function Picture() {
  return (
    <>
      <Moor />
      <TallSusuki />
      <GradientPath d="M206 191H368L380 210H192Z" colors={['#D9574A', '#A8363A']} />
      <GroundShadow x={250} y={204} width={80} />
      <GroundShadow x={338} y={205} width={46} />
      <Kinako
        x={250}
        y={203}
        scale={0.55}
        expression="surprised"
        gaze="right"
        headTilt={-7}
        outfit={KIMONO}
        hidesTail
        rightPaw={[188, 132]}
        leftPaw={[80, 162]}
      />
      <Shiratama x={338} y={165} scale={0.27} expression="wink" gaze="left" headwear={<RabbitEars />} />
      <DangoOffering x={338} y={206} scale={1.25} />
      <Footer />
    </>
  );
}
