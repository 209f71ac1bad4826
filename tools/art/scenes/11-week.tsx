// On a golden afternoon, Kinako pulls Shiratama down the ginkgo avenue in a wagon full of leaves.
import { Kinako, Shiratama } from '../mascots';
import { GinkgoLeaf } from '../props/autumnLeaves';
import { Beret } from '../props/clothing';
import { GinkgoTree } from '../props/GinkgoTree';
import {
  Band,
  CloudBank,
  createLine,
  createRandom,
  createRange,
  Glow,
  GradientPath,
  GroundShadow,
  Hill,
  LightRays,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  Radial,
  Scatter,
  SHIRATAMA_OUTLINE,
  Sky,
  type Placement,
} from '../scenery';

export const accentColor = '#28588F';
export const textColor = '#4A2E0C';
export const backgroundColor = '#F7DC82';

const VANISHING_POINT = { x: 258, y: 158 };
const LEAF_COLORS = ['#FFD23E', '#F5B820', '#FFE680', '#E9A318'];
const LEAF_OUTLINE_COLOR = '#9A6414';

/** From far to near. */
const TREE_ROWS = [
  { scale: 0.2, colors: ['#F8E7A0', '#FCF0BA'] },
  { scale: 0.32, colors: ['#F5DC7C', '#FAE89A', '#FDF1B8'] },
  { scale: 0.5, colors: ['#F1CA50', '#F9DC6E', '#FDEA96'] },
  { scale: 0.76, colors: ['#EDB92E', '#F9D148', '#FFE578'] },
  { scale: 1.14, colors: ['#EFB624', '#FACD3A', '#FFE066'] },
];

function Avenue() {
  const { x, y } = VANISHING_POINT;
  return (
    <>
      <Sky colors={['#8FCDF0', '#BFE4F4', '#FFF8DA']} bottom={y} />
      <CloudBank seed={3} y={y + 2} height={22} color="#F3E2A0" />
      <Band top={y} bottom={290} colors={['#FBE9A4', '#EDBC3C', '#F3CE5C', backgroundColor]} />
      <GradientPath d={`M${x - 7} ${y}H${x + 7}L380 214H130Z`} colors={['#FFF6DC', '#DDB98E', '#CFA67C']} />
      {TREE_ROWS.map(({ scale, colors }, index) => (
        <g key={scale}>
          <path
            d={`M${x - 104 * scale} ${y + 27 * scale}l${190 * scale} ${6 * scale}`}
            {...createLine('#A9742A', 4 * scale)}
            opacity={0.14}
          />
          <GinkgoTree
            seed={index}
            x={x + 106 * scale}
            y={y + 27 * scale}
            scale={scale}
            colors={colors}
            trunkColor={index < 3 ? '#C9A66E' : '#8A6644'}
          />
          {index < 4 && (
            <GinkgoTree
              seed={index + 7}
              x={x - 104 * scale}
              y={y + 27 * scale}
              scale={scale}
              colors={colors}
              trunkColor={index < 3 ? '#C9A66E' : '#A98250'}
            />
          )}
        </g>
      ))}
      {[112, 20].map((treeX) => (
        <GinkgoTree
          key={treeX}
          seed={treeX}
          x={treeX}
          y={194 - treeX / 14}
          scale={1.4 - treeX / 400}
          colors={['#F8D050', '#FBDA64', '#FDE27A']}
          trunkColor="#C9A05C"
        />
      ))}
      <Glow x={50} y={70} radius={170} radiusY={130} color="#FFFBE0" opacity={0.6} />
      <Glow x={x} y={y - 6} radius={50} color="#FFFFF0" opacity={0.8} />
      <Scatter
        seed={4}
        count={170}
        area={{ x: 0, y: 178, width: 390, height: 36 }}
        scaleRange={[0.3, 0.6]}
        maxRotation={180}
      >
        {(random) => <GinkgoLeaf color={random.pickItem(LEAF_COLORS)} />}
      </Scatter>
    </>
  );
}

function Wheel(placement: Placement) {
  return (
    <Place {...placement}>
      <circle r={8} fill="#55484A" {...PROP_OUTLINE} />
      <circle r={5.2} fill="#FFF6E6" />
      <Radial count={6}>
        <path d="M0 0V-5" {...createLine('#B5A496', 0.8)} />
      </Radial>
      <circle r={1.8} fill="#D9483F" />
    </Place>
  );
}

function LeafHeap({ seed, y }: { seed: number; y: number }) {
  const random = createRandom(seed);
  return createRange(8).map((index) => (
    <GinkgoLeaf
      key={index}
      x={188 + index * 8.4}
      y={y + random.getNumber(-2, 2)}
      scale={0.75}
      rotation={index * 14 - 49 + random.getNumber(-20, 20)}
      color={random.pickItem(LEAF_COLORS)}
      outlineColor={LEAF_OUTLINE_COLOR}
    />
  ));
}

/** Runs from the paw to the wagon's front edge, in Kinako's mirrored model coordinates. */
function WagonHandle() {
  return (
    <>
      <path d="M-10-4L76 26" {...createLine(OUTLINE_COLOR, 9)} />
      <path d="M-10-4L76 26" {...createLine('#C9935A', 4)} />
    </>
  );
}

function Wagon() {
  return (
    <>
      <GroundShadow x={220} y={205} width={80} />
      <LeafHeap seed={1} y={168} />
      <Shiratama
        x={220}
        y={180}
        scale={0.37}
        mirrored
        expression="eating"
        wings="up"
        leftProp={<GinkgoLeaf x={-6} y={-36} scale={3.8} rotation={-10} color="#FFD23E" outlineColor={OUTLINE_COLOR} />}
        headwear={
          <path
            d="M58 76C40 52 90 36 126 48C156 58 150 80 138 80Q100 66 58 76ZM100 44l2-12"
            fill="#3F8F70"
            {...SHIRATAMA_OUTLINE}
          />
        }
      />
      <LeafHeap seed={3} y={174} />
      <path d="M184 178H252L248 192Q247 195 243 195H193Q189 195 188 192Z" fill="#D9483F" {...PROP_OUTLINE} />
      <rect x={182} y={176} width={72} height={4} rx={2} fill="#EE6E5E" {...PROP_OUTLINE} />
      <path d="M194 185H242" {...createLine('#FFF6E6', 1.2)} />
      <Wheel x={200} y={197} />
      <Wheel x={237} y={197} />
    </>
  );
}

function Acorn(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-5-2Q-6 7 0 10Q6 7 5-2Z" fill="#B5703A" {...PROP_OUTLINE} />
      <path d="M-6.4-1Q-6-7 0-7T6.4-1ZM0-7V-10" fill="#D9B584" {...PROP_OUTLINE} />
      <path d="M-2.4 2V5" {...createLine('#E9B580', 1.2)} />
    </Place>
  );
}

function Footer() {
  return (
    <>
      <Hill ridge={[774, 771, 775, 772]} bottom={844} colors={['#7FA6CE', '#5F8ABC']} />
      {createRange(40).map((index) => (
        <rect
          key={index}
          x={(index % 10) * 42 - (Math.floor(index / 10) % 2) * 21}
          y={779 + Math.floor(index / 10) * 18}
          width={39}
          height={15}
          rx={4}
          fill="#FFF0D0"
          opacity={0.16}
        />
      ))}
      <Scatter
        seed={5}
        count={90}
        area={{ x: 0, y: 764, width: 390, height: 12 }}
        scaleRange={[0.55, 0.8]}
        maxRotation={180}
      >
        {(random) => <GinkgoLeaf color={random.pickItem(LEAF_COLORS)} />}
      </Scatter>
      <Scatter
        seed={7}
        count={22}
        area={{ x: 0, y: 822, width: 390, height: 22 }}
        scaleRange={[0.6, 0.95]}
        maxRotation={180}
      >
        {(random) => <GinkgoLeaf color={random.pickItem(LEAF_COLORS)} />}
      </Scatter>
      {createRange(5).map((index) => (
        <GinkgoLeaf
          key={index}
          x={30 + index * 62}
          y={index % 2 === 0 ? 805 : 801}
          scale={1.8}
          rotation={index % 2 === 0 ? -20 : 24}
          color={index % 2 === 0 ? '#FFD23E' : '#FFE680'}
          outlineColor={LEAF_OUTLINE_COLOR}
        />
      ))}
      {[62, 124, 186, 248].map((x, index) => (
        <Acorn key={x} x={x} y={index % 2 === 0 ? 812 : 796} scale={0.9} rotation={index % 2 === 0 ? 30 : -35} />
      ))}
    </>
  );
}

export function Picture() {
  return (
    <>
      <Avenue />
      <LightRays x={150} y={-30} angles={[50, 60, 70, 80]} opacity={0.45} />
      <Scatter
        seed={2}
        count={18}
        area={{ x: 196, y: 50, width: 190, height: 70 }}
        scaleRange={[0.4, 0.75]}
        maxRotation={180}
      >
        {(random) => <GinkgoLeaf color={random.pickItem(['#E9A318', '#F5B820', '#FFF3B0'])} />}
      </Scatter>
      <GroundShadow x={328} y={204} width={76} />
      <Kinako
        x={324}
        y={204}
        mirrored
        pose="walking"
        expression="wink"
        gaze="right"
        headTilt={6}
        outfit={{ kind: 'coat', color: '#35649E', trimColor: '#F5E2B8' }}
        neckwear={{ kind: 'scarf', color: '#D9534F' }}
        bootColor="#8E5A3A"
        hidesTail
        rightPaw={[172, 170]}
        rightProp={<WagonHandle />}
        headwear={<Beret color="#D9534F" />}
      />
      <Wagon />
      <Footer />
    </>
  );
}
