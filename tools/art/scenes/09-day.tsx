// Kinako picks grapes under the trellis, and Shiratama eats the harvest in the basket.
import { Kinako, Shiratama } from '../mascots';
import { Beret, Overalls } from '../props/clothing';
import { Grape, GrapeBunch, GrapeLeaf, HarvestBasket, Tendril, type GrapeVariety } from '../props/Grapevine';
import {
  Band,
  CloudBank,
  createLine,
  createRange,
  Foliage,
  Glow,
  GrassTufts,
  GroundShadow,
  Hill,
  KINAKO_OUTLINE,
  LightRays,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  Scatter,
  Sky,
  type Placement,
} from '../scenery';

export const accentColor = '#86307F';
export const textColor = '#3F2A5C';
export const backgroundColor = '#E9E2F2';

const LEAF_COLORS = ['#8FC468', '#B1D674', '#74B366', '#CFE083'];
const SUNLIT_LEAF_COLORS = ['#C4E09A', '#D9EAA6', '#B3D890'];
const FOOTER_VARIETIES: GrapeVariety[] = ['kyoho', 'muscat', 'koshu', 'kyoho', 'muscat', 'koshu', 'kyoho'];

function Valley() {
  return (
    <>
      <Sky colors={['#E9F2C8', '#FDF3C4', '#FDE3C0']} bottom={170} />
      <CloudBank seed={6} y={156} height={34} color="#FFFFFF" opacity={0.6} />
      <Hill ridge={[150, 144, 140, 120, 132, 116]} bottom={180} colors={['#C6B6E6', '#EADFF0']} />
      <Hill ridge={[156, 150, 158, 148]} bottom={190} colors={['#BBD3B0', '#DDE8B5']} />
      {createRange(13).map((index) => (
        <Place key={index} x={index * 32} y={179}>
          <path d="M0 0V-14" {...createLine('#B09A82', 1.4)} />
          <Foliage seed={index} x={0} y={-16} width={42} height={12} colors={['#98C286', '#B9D897']} clumpRadius={3} />
          <GrapeBunch x={-8} y={-15} scale={0.24} variety="kyoho" opacity={0.6} />
          <GrapeBunch x={9} y={-16} scale={0.22} variety="koshu" opacity={0.6} />
        </Place>
      ))}
      <Hill ridge={[178, 177, 178]} bottom={290} colors={['#B5D47C', '#76AE62', '#B9D3A0']} />
      <Scatter seed={3} count={34} area={{ x: 0, y: 182, width: 390, height: 30 }} scaleRange={[0.5, 1.3]}>
        <ellipse rx={10} ry={2} fill="#FBF7B8" opacity={0.65} />
      </Scatter>
      <GrassTufts seed={8} count={24} area={{ x: 0, y: 190, width: 390, height: 24 }} color="#5E9A54" />
    </>
  );
}

function Trellis() {
  return (
    <>
      <path
        d="M366 200C378 184 366 152 375 122C378 100 372 84 346 70L352 64C370 72 380 84 382 98L390 70V106C378 140 382 180 388 200Q376 203 366 200Z"
        fill="#96705A"
      />
      <path d="M373 194C379 170 371 150 378 124" {...createLine('#B8927A', 1.4)} />
      <Scatter
        seed={1}
        count={90}
        area={{ x: 0, y: -4, width: 390, height: 42 }}
        scaleRange={[1, 1.4]}
        maxRotation={70}
      >
        {(random) => <GrapeLeaf color={random.pickItem(SUNLIT_LEAF_COLORS)} />}
      </Scatter>
      <Glow x={150} y={10} radius={110} radiusY={60} color="#FFFDE0" opacity={0.8} />
      <LightRays x={160} y={0} angles={[42, 54, 66, 80]} length={250} color="#FFFFF0" opacity={0.75} />
      <path d="M204 66L390 72" {...createLine('#B8926A', 3.4)} />
      <GrapeBunch x={206} y={70} scale={0.75} variety="muscat" />
      <GrapeBunch x={274} y={66} scale={0.62} variety="koshu" />
      <GrapeBunch x={354} y={72} scale={0.85} variety="muscat" />
      <GrapeBunch x={379} y={82} scale={0.9} variety="koshu" />
      <Tendril x={224} y={72} />
      <path d="M250 68Q253 84 250 100" {...createLine('#7A6A3A', 2)} />
      <Scatter
        seed={4}
        count={44}
        area={{ x: 200, y: 44, width: 190, height: 26 }}
        scaleRange={[0.8, 1.1]}
        maxRotation={60}
      >
        {(random) => <GrapeLeaf color={random.pickItem(LEAF_COLORS)} />}
      </Scatter>
    </>
  );
}

function Crate(placement: Placement) {
  return (
    <Place {...placement}>
      <rect x={-27} y={-13} width={54} height={13} rx={1} fill="#E0B57C" {...PROP_OUTLINE} />
      <path d="M-27-6.5H27" {...createLine('#A9794A', 1)} />
      <path d="M-27-13h6V0h-6ZM21-13h6V0h-6Z" fill="#C9975C" {...PROP_OUTLINE} />
    </Place>
  );
}

function Harvest() {
  return (
    <>
      <GroundShadow x={210} y={207} width={66} />
      <Shiratama
        x={212}
        y={187}
        scale={0.3}
        mirrored
        expression="eating"
        held={<Grape x={100} y={152} scale={4.4} variety="muscat" isOutlined />}
      />
      <GrapeBunch x={190} y={172} scale={0.5} rotation={-14} variety="kyoho" isOutlined />
      <GrapeBunch x={231} y={171} scale={0.5} rotation={16} variety="koshu" isOutlined />
      <HarvestBasket x={210} y={207} scale={0.95} />
      <GroundShadow x={156} y={204} width={46} />
      <GrapeBunch x={134} y={191} scale={0.54} rotation={-96} variety="muscat" isOutlined />
      <GrapeBunch x={176} y={191} scale={0.54} rotation={98} variety="kyoho" isOutlined />
      <Crate x={155} y={204} scale={0.76} />
    </>
  );
}

/** Sized for Kinako's paw slot. */
function Snips() {
  return (
    <Place rotation={24}>
      <path
        d="M-5-12Q-2-32 10-42Q10-26 4-10ZM5-12Q2-32-10-42Q-10-26-4-10Z"
        fill="#E6EDF2"
        {...KINAKO_OUTLINE}
        strokeWidth={2.4}
      />
      <path d="M0-16L-9 14M0-16L9 14" {...createLine(OUTLINE_COLOR, 9)} />
      <path d="M0-16L-9 14M0-16L9 14" {...createLine('#E8605A', 4.4)} />
    </Place>
  );
}

function Footer() {
  return (
    <>
      <Band top={750} bottom={844} colors={[backgroundColor, '#D3C2EA']} />
      <Hill ridge={[834, 826, 834, 828]} bottom={844} colors={['#C0ACE0']} />
      <path d={`M-20 778${'q25-8 50 0t50 0'.repeat(5)}`} {...createLine('#96705A', 2.6)} />
      {FOOTER_VARIETIES.map((variety, index) => (
        <Place key={index} x={22 + index * 45} y={778}>
          <Tendril x={20} y={6} />
          <GrapeBunch y={index % 2 === 0 ? 2 : 0} scale={index % 2 === 0 ? 0.95 : 0.8} variety={variety} />
        </Place>
      ))}
      {createRange(18).map((index) => (
        <GrapeLeaf
          key={index}
          x={10 + index * 22.5}
          y={778}
          scale={0.8}
          rotation={index % 2 === 0 ? 40 : -50}
          color={LEAF_COLORS[index % 3] ?? accentColor}
        />
      ))}
    </>
  );
}

export function Picture() {
  return (
    <>
      <Valley />
      <Trellis />
      <Harvest />
      <GroundShadow x={308} y={206} width={76} />
      <GrapeBunch x={250} y={97} scale={1.2} variety="kyoho" isOutlined />
      <Kinako
        x={300}
        y={206}
        pose="standing"
        gaze="upLeft"
        headTilt={9}
        neckwear="none"
        clothes={<Overalls color="#D9705A" trimColor="#FFE2B0" />}
        headwear={<Beret color="#8A5CC0" />}
        bootColor="#F2C35B"
        leftPaw={[22, 122]}
        hidesTail
        rightPaw={[174, 150]}
        rightProp={<Snips />}
      />
      <Footer />
    </>
  );
}
