// Hanami picnic under a cherry tree, on a clear morning.
import { Kinako, Shiratama } from '../mascots';
import {
  Cloud,
  CloudBank,
  createLine,
  createRange,
  createStroke,
  Foliage,
  Glow,
  GrassTufts,
  GroundShadow,
  Hill,
  KINAKO_OUTLINE,
  LightRays,
  MountFuji,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  SakuraBlossom,
  SakuraPetal,
  Scatter,
  Sky,
  Tree,
  type Placement,
} from '../scenery';

export const accentColor = '#C43D68';
export const textColor = '#58283A';
export const backgroundColor = '#DCEDC4';

const BLOSSOM_TONES = ['#EC9FB7', '#F5B8CA', '#FAD0DC', '#FEE6EC'];
const DISTANT_BLOSSOM_TONES = ['#F3BFCF', '#F9D5DF', '#FEE9EE'];
const DANGO_COLORS = ['#A9D18E', '#FFFFFF', '#F8B4C4'];
const TULIP_COLORS = ['#F28C9F', '#FFD873', '#FFFFFF', '#EE7482'];

function Distance() {
  return (
    <>
      <Sky colors={['#B5DDF5', '#DCEFF8', '#FFF1EE']} />
      <Glow x={150} y={0} radius={130} color="#FFFBE6" opacity={0.8} />
      <Cloud x={186} y={72} scale={0.7} opacity={0.9} />
      <Cloud x={14} y={50} scale={0.8} opacity={0.75} />
      <CloudBank seed={3} y={168} height={48} color="#FFFDF8" opacity={0.85} />
      <CloudBank seed={8} y={170} height={28} color="#FCE6EA" />
      <MountFuji x={198} y={168} scale={1.05} colors={['#A3BAE2', '#D3DFF1']} />
      <Hill ridge={[156, 163, 166, 158, 152]} bottom={200} colors={['#C5E0C6', '#E2F0D2']} />
      {createRange(14).map((index) => (
        <Tree
          key={index}
          seed={index}
          x={4 + index * 29}
          y={177}
          scale={index % 2 === 0 ? 0.85 : 0.62}
          colors={DISTANT_BLOSSOM_TONES}
        />
      ))}
      <Hill ridge={[180, 175, 178, 172]} bottom={290} colors={['#CBE6A8', '#B4D996', backgroundColor]} />
      <Glow x={170} y={186} radius={90} radiusY={12} color="#F7FACF" opacity={0.8} />
      <GrassTufts seed={2} count={26} area={{ x: 0, y: 186, width: 390, height: 34 }} color="#96C57E" />
    </>
  );
}

function CherryTree() {
  return (
    <>
      <Foliage seed={5} x={350} y={46} width={150} height={80} colors={['#E795B0', '#EFA8BE']} clumpRadius={8} />
      <path
        d="M396 198C382 196 368 196 362 194C374 186 374 170 373 150C372 124 368 104 354 88C340 74 316 64 284 62L284 57C318 55 346 63 364 77C362 60 358 48 350 34L360 30C372 52 382 72 396 88Z"
        fill="#96705F"
      />
      <path d="M396 198L381 196C388 160 386 116 372 84L396 96Z" fill="#7F5B4D" />
      <path d="M372 120h6M376 140h7M375 164h6M364 98h6" {...createLine('#B58F7A', 1.2)} />
      <Foliage seed={1} x={268} y={16} width={130} height={70} colors={BLOSSOM_TONES} clumpRadius={7} />
      <Foliage seed={2} x={356} y={12} width={140} height={80} colors={BLOSSOM_TONES} clumpRadius={7} />
      <Foliage seed={3} x={286} y={58} width={76} height={36} colors={BLOSSOM_TONES} clumpRadius={5.5} />
      <Foliage seed={4} x={386} y={70} width={64} height={44} colors={BLOSSOM_TONES} clumpRadius={5.5} />
      <Scatter
        seed={6}
        count={44}
        area={{ x: 246, y: 4, width: 144, height: 68 }}
        scaleRange={[0.35, 0.68]}
        maxRotation={36}
      >
        <SakuraBlossom />
      </Scatter>
    </>
  );
}

function Dango() {
  return (
    <Place rotation={-14}>
      <path d="M0 16V-70" {...createLine(OUTLINE_COLOR, 7)} />
      <path d="M0 16V-70" {...createLine('#E8C98F', 2.6)} />
      {DANGO_COLORS.map((color, index) => (
        <circle key={color} cy={-26 - index * 19} r={11.5} fill={color} {...KINAKO_OUTLINE} />
      ))}
    </Place>
  );
}

function LunchBox(placement: Placement) {
  return (
    <Place {...placement}>
      {[-8, 8].map((x) => (
        <Place key={x} x={x} y={-11}>
          <path d="M-3-12Q0-16 3-12L8-3Q9 2 4 2H-4Q-9 2-8-3Z" fill="#FFFFFF" {...PROP_OUTLINE} />
          <rect x={-2.8} y={-6} width={5.6} height={7} rx={1} fill="#3D4F45" />
        </Place>
      ))}
      <rect x={-18} y={-11} width={36} height={11} rx={2} fill="#8E3441" {...PROP_OUTLINE} />
      <path d="M-15-8H15" {...createLine('#F2C35B', 1)} />
      <SakuraBlossom y={-4} scale={0.28} />
    </Place>
  );
}

function Picnic() {
  return (
    <>
      <path d="M166 185L354 183L376 207L136 208Z" fill="#E8787C" {...createStroke('#E8787C', 4)} />
      <path d="M168 187.5L352 186L368 204.5L145 205.5Z" {...createLine('#FBD3CF', 1)} strokeDasharray="3 3" />
      <GroundShadow x={314} y={200} width={80} />
      <GroundShadow x={228} y={201} width={40} />
      <GroundShadow x={174} y={201} width={44} />
      <LunchBox x={173} y={201} scale={0.95} />
      <Kinako
        x={312}
        y={201}
        scale={0.58}
        expression="happy"
        headTilt={7}
        leftPaw={[30, 146]}
        leftProp={<Dango />}
        headwear={<SakuraBlossom x={138} y={48} scale={1.6} color="#FFD6E0" />}
      />
      <Shiratama
        x={228}
        y={201}
        mirrored
        gaze="upLeft"
        wings="up"
        expression="surprised"
        headwear={<SakuraBlossom x={132} y={70} scale={2} color="#FFD6E0" />}
      />
    </>
  );
}

function Tulip({ color }: { color: string }) {
  return (
    <>
      <path d="M0 0V-17" {...createLine('#5F9E68', 1.8)} />
      <path d="M0-1C-8-4-9-11-8-15C-3-12-1-7 0-1ZM0-1C7-3 9-9 8-12C3-10 1-6 0-1Z" fill="#6DAE72" />
      <path
        d="M-6-28L-2.8-24.5L0-29.5L2.8-24.5L6-28C8-19 5-15 0-15C-5-15-8-19-6-28Z"
        fill={color}
        {...createStroke(color, 1)}
      />
      <path d="M6-28C8-19 5-15 0-15C1-20 2-24 6-28Z" fill="#A8405C" opacity={0.14} />
    </>
  );
}

function Footer() {
  return (
    <>
      <Hill ridge={[786, 778, 788, 780]} bottom={844} colors={['#C8E4AB', '#B5DA99']} />
      {createRange(6).map((index) => (
        <Foliage
          key={index}
          seed={index}
          x={10 + index * 76}
          y={795}
          width={62}
          height={26}
          colors={['#9CCB8B', '#AFD799', '#C4E3A8']}
        />
      ))}
      <Hill ridge={[802, 798, 804, 799]} bottom={844} colors={['#B9DD9B', '#97C882']} />
      <GrassTufts seed={4} count={34} area={{ x: 0, y: 810, width: 390, height: 34 }} color="#7FB772" />
      <Scatter
        seed={9}
        count={14}
        area={{ x: 0, y: 812, width: 390, height: 28 }}
        scaleRange={[0.35, 0.55]}
        maxRotation={36}
      >
        <SakuraBlossom />
      </Scatter>
      <Scatter
        seed={12}
        count={17}
        area={{ x: 12, y: 810, width: 290, height: 12 }}
        scaleRange={[0.8, 1.1]}
        maxRotation={9}
      >
        {(random) => <Tulip color={random.pickItem(TULIP_COLORS)} />}
      </Scatter>
    </>
  );
}

export function Picture() {
  return (
    <>
      <Distance />
      <LightRays x={150} y={-30} angles={[52, 63, 74, 88]} />
      <CherryTree />
      <Scatter
        seed={7}
        count={22}
        area={{ x: 178, y: 66, width: 206, height: 110 }}
        scaleRange={[0.35, 0.65]}
        maxRotation={180}
      >
        <SakuraPetal />
      </Scatter>
      <Picnic />
      <Footer />
    </>
  );
}
