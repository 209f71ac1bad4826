// Shiratama cranks out shaved ice and Kinako takes the first spoonful, on a veranda in the afternoon heat.
import { Kinako, Shiratama } from '../mascots';
import { Cumulonimbus } from '../props/Cumulonimbus';
import { IceBanner, IceShaver, ShavedIce } from '../props/ShavedIce';
import { MorningGlory, MorningGloryLeaf, MosquitoCoilPig, Sudare, WindChime } from '../props/SummerVeranda';
import {
  Band,
  Cloud,
  CloudBank,
  createLine,
  createRange,
  Foliage,
  GradientPath,
  GroundShadow,
  Hill,
  KINAKO_OUTLINE,
  LightRays,
  Place,
  PROP_OUTLINE,
  Scatter,
  SHIRATAMA_OUTLINE,
  Sky,
} from '../scenery';

export const accentColor = '#2F7D4B';
export const textColor = '#3E3A22';
export const backgroundColor = '#EEF0C9';

const FLOOR_Y = 176;
const GARDEN_TONES = ['#5BAA72', '#7FC47F', '#A9DB8C', '#CFEBA2'];
const BLOOM_COLORS = ['#5F86E8', '#E873AE', '#9570DB', '#6DB7F0'];
const LEAF_COLORS = ['#4E9E62', '#6DB870', '#3E8A5C'];

function Garden() {
  return (
    <>
      <Sky colors={['#7CC6F0', '#9AD8F5', '#D8F2F0', '#FBFBD9']} />
      <Cumulonimbus x={84} y={150} scale={0.9} colors={['#D6ECFA', '#EBF6FD', '#FFFFFF']} opacity={0.55} />
      <Cloud x={204} y={82} scale={0.65} />
      <Hill ridge={[146, 150, 138, 118, 124]} bottom={180} colors={['#9AD0BC', '#D2ECBC']} />
      <Foliage seed={3} x={380} y={128} width={84} height={70} colors={GARDEN_TONES} clumpRadius={6} />
      {createRange(8).map((index) => (
        <Foliage
          key={index}
          seed={index}
          x={index * 56}
          y={index < 4 ? 172 : 162}
          width={76}
          height={index < 4 ? 26 : 42}
          colors={GARDEN_TONES}
          clumpRadius={4.5}
        />
      ))}
      {[8, 122, 164].map((x, index) => (
        <MorningGlory key={x} x={x} y={166 + index} scale={0.55} color={BLOOM_COLORS[index] ?? accentColor} />
      ))}
    </>
  );
}

function MorningGloryVine() {
  return (
    <>
      <path d="M384 176Q370 150 384 128T380 84T386 44" {...createLine('#3E8A5C', 1.2)} />
      <Scatter
        seed={4}
        count={15}
        area={{ x: 370, y: 54, width: 20, height: 112 }}
        scaleRange={[0.7, 0.95]}
        maxRotation={50}
      >
        {(random) => <MorningGloryLeaf color={random.pickItem(LEAF_COLORS)} />}
      </Scatter>
      <MorningGlory x={376} y={72} scale={0.85} color="#E873AE" />
      <MorningGlory x={372} y={104} color="#5F86E8" />
      <MorningGlory x={379} y={134} scale={0.8} color="#9570DB" />
    </>
  );
}

function Veranda() {
  return (
    <>
      <Sudare x={-4} width={398} height={42} />
      <Band top={FLOOR_Y} bottom={290} colors={['#E0AE72', '#C48C55', '#C48C55', '#DDC48E']} />
      <path d="M0 176.5H390M0 183H390M0 191H390M0 200H390M0 210H390" {...createLine('#A9713F', 0.7)} />
      <GradientPath d="M186 177H382L420 214H214Z" colors={['#FFF3C0', '#FFE9A866']} opacity={0.55} />
      <Scatter seed={2} count={22} area={{ x: 0, y: 180, width: 190, height: 30 }} scaleRange={[0.5, 1.2]}>
        <ellipse rx={8} ry={1.5} fill="#FFF0BC" opacity={0.5} />
      </Scatter>
      <GradientPath d="M382 0H390V184H382Z" colors={['#E9CD98', '#B9814D', '#A9713F']} />
    </>
  );
}

function Hachimaki() {
  return (
    <g fill="#6DB7F0" {...SHIRATAMA_OUTLINE}>
      <path d="M148 82L164 56L174 70ZM148 82L180 82L174 96Z" />
      <path d="M53 76Q100 62 147 76L154 92Q100 78 46 92Z" />
      <path d="M68 81h.01M89 77.5h.01M111 77.5h.01M132 81h.01" {...createLine('#FFFFFF', 6)} />
    </g>
  );
}

function Spoon() {
  return (
    <Place rotation={-18}>
      <path d="M-2.5 14V-28C-14-34-10-54 0-54S14-34 2.5-28V14Z" fill="#E6EDF2" {...KINAKO_OUTLINE} />
      <ellipse cy={-42} rx={5} ry={7} fill="#F5657A" />
    </Place>
  );
}

function Footer() {
  return (
    <>
      <Band top={750} bottom={844} colors={[backgroundColor, '#CFE6A8']} />
      <CloudBank seed={3} y={846} height={30} color="#B1D895" />
      <path d="M0 788H390M0 814H390" {...createLine('#CDAE6C', 3.4)} />
      {createRange(12).map((index) => (
        <Place key={index} x={12 + index * 34}>
          <path d="M0 776V844" {...createLine('#DDC283', 4)} />
          <path d="M-2.5 785.5l5 5m0-5l-5 5M-2.5 811.5l5 5m0-5l-5 5" {...createLine('#7A5C3E', 1)} />
          <path d="M6 844Q-10 826 2 812T-2 786q-6-6 0-8" {...createLine('#4E9E62', 1)} />
        </Place>
      ))}
      <Scatter
        seed={6}
        count={50}
        area={{ x: 0, y: 792, width: 390, height: 34 }}
        scaleRange={[0.7, 1]}
        maxRotation={50}
      >
        {(random) => <MorningGloryLeaf color={random.pickItem(LEAF_COLORS)} />}
      </Scatter>
      {createRange(9).map((index) => (
        <MorningGlory
          key={index}
          x={22 + index * 34}
          y={index % 2 === 0 ? 795 : 811}
          scale={index % 3 === 0 ? 1.2 : 1}
          rotation={index * 23}
          color={BLOOM_COLORS[index % BLOOM_COLORS.length] ?? accentColor}
        />
      ))}
    </>
  );
}

function Snack() {
  return (
    <>
      <GroundShadow x={154} y={206} width={32} />
      <GroundShadow x={205} y={199} width={66} />
      <GroundShadow x={330} y={205} width={82} />
      <path d="M142 195C132 186 144 182 138 174" {...createLine('#FFFFFF', 1.6)} opacity={0.8} />
      <MosquitoCoilPig x={154} y={206} scale={0.85} />
      <IceShaver x={205} y={199} />
      <Shiratama x={209} y={135} scale={0.3} mirrored expression="wink" gaze="left" headwear={<Hachimaki />} />
      <ellipse cx={263} cy={205} rx={27} ry={4.4} fill="#B8483C" {...PROP_OUTLINE} />
      <ShavedIce x={263} y={205} scale={1.2} syrupColor="#F5657A" />
      <Kinako
        x={328}
        y={205}
        scale={0.56}
        expression="eating"
        gaze="left"
        headTilt={8}
        outfit={{ kind: 'yukata', color: '#FFF3C4', trimColor: '#4C8FD6', pattern: 'stripes', patternColor: '#9AD0F0' }}
        leftPaw={[26, 144]}
        leftProp={<Spoon />}
      />
    </>
  );
}

export function Picture() {
  return (
    <>
      <Garden />
      <LightRays x={130} y={10} angles={[30, 42, 54]} length={220} opacity={0.4} />
      <IceBanner x={326} y={60} scale={0.92} rotation={-2} />
      <WindChime x={256} y={64} scale={1.2} />
      <Veranda />
      <MorningGloryVine />
      <Snack />
      <Footer />
    </>
  );
}
