// Shiratama cranks out shaved ice for a lounging Kinako, on a veranda in the afternoon heat.
import { Kinako, Shiratama } from '../mascots';
import { IceBanner, IceShaver, ShavedIce } from '../props/ShavedIce';
import { MorningGlory, MorningGloryLeaf, MosquitoCoilPig, Sudare, WindChime } from '../props/SummerVeranda';
import {
  Band,
  CloudBank,
  createLine,
  createRange,
  Foliage,
  Glow,
  GradientPath,
  GroundShadow,
  Hill,
  KINAKO_OUTLINE,
  LightRays,
  Place,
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
      <Sky colors={['#A9DCF5', '#A5DDF5', '#E3F6EC', '#FBFBD9']} />
      <CloudBank seed={7} y={134} height={34} color="#FFFFFF" opacity={0.9} />
      <Hill ridge={[134, 124, 128, 112, 118]} bottom={180} colors={['#8FCAB0', '#C9E8B4']} />
      <Foliage
        seed={9}
        x={362}
        y={22}
        width={140}
        height={84}
        colors={['#A9DB8C', '#C2E69C', '#DDF2B0']}
        clumpRadius={6}
      />
      <Foliage seed={3} x={378} y={96} width={88} height={92} colors={GARDEN_TONES} clumpRadius={6} />
      {createRange(7).map((index) => (
        <Foliage
          key={index}
          seed={index}
          x={index * 64}
          y={156}
          width={88}
          height={index % 2 === 0 ? 56 : 42}
          colors={GARDEN_TONES}
          clumpRadius={5}
        />
      ))}
      <Glow x={250} y={110} radius={70} color="#FFFBD0" opacity={0.3} />
    </>
  );
}

function MorningGloryVine() {
  return (
    <>
      <path d="M360 176Q372 150 358 128T366 84T360 56" {...createLine('#3E8A5C', 1.2)} />
      <Scatter
        seed={4}
        count={17}
        area={{ x: 350, y: 60, width: 34, height: 106 }}
        scaleRange={[0.7, 0.95]}
        maxRotation={50}
      >
        {(random) => <MorningGloryLeaf color={random.pickItem(LEAF_COLORS)} />}
      </Scatter>
      <MorningGlory x={366} y={78} scale={0.85} color="#E873AE" />
      <MorningGlory x={354} y={100} color="#5F86E8" />
      <MorningGlory x={372} y={118} scale={0.8} color="#9570DB" />
    </>
  );
}

function Veranda() {
  return (
    <>
      <Sudare x={-2} width={178} height={157} />
      <Band top={FLOOR_Y} bottom={250} colors={['#E0AE72', '#C48C55', '#C48C55']} />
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

export function Picture() {
  return (
    <>
      <Garden />
      <MorningGloryVine />
      <LightRays x={150} y={-20} angles={[40, 52, 64]} length={220} opacity={0.5} />
      <Veranda />
      <IceBanner x={256} y={79} rotation={-2} />
      <WindChime x={305} y={76} />
      <GroundShadow x={142} y={204} width={36} />
      <GroundShadow x={203} y={199} width={66} />
      <GroundShadow x={330} y={204} width={112} />
      <GroundShadow x={243} y={207} width={30} />
      <path d="M128 191C116 182 130 178 124 170S126 162 124 161" {...createLine('#FFFFFF', 1.6)} opacity={0.8} />
      <MosquitoCoilPig x={142} y={204} scale={0.95} />
      <IceShaver x={203} y={199} />
      <Shiratama x={207} y={135} scale={0.3} mirrored expression="wink" gaze="left" headwear={<Hachimaki />} />
      <Kinako
        x={313}
        y={204}
        scale={0.55}
        pose="lying"
        expression="eating"
        gaze="left"
        headTilt={6}
        neckwear={{ kind: 'neckerchief', color: '#4C6FB5' }}
        leftPaw={[27, 130]}
        leftProp={<Spoon />}
        headwear={<MorningGlory x={142} y={52} scale={1.6} color="#5F86E8" />}
      />
      <ShavedIce x={243} y={207} scale={1.1} syrupColor="#F5657A" />
      <Footer />
    </>
  );
}
