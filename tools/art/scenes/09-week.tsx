// Shiratama leads the red dragonflies over the cosmos at sunset, and Kinako runs after them.
import { Kinako, Shiratama, type Outfit } from '../mascots';
import { Cosmos } from '../props/Cosmos';
import { RedDragonfly } from '../props/RedDragonfly';
import {
  Band,
  Clip,
  Cloud,
  CloudBank,
  createLine,
  createRange,
  Glow,
  GradientPath,
  GrassTufts,
  GroundShadow,
  Hill,
  KINAKO_OUTLINE,
  LightRays,
  OUTLINE_COLOR,
  Place,
  Scatter,
  Sky,
  type Area,
} from '../scenery';

export const accentColor = '#BE3468';
export const textColor = '#4E1F36';
export const backgroundColor = '#FBD5BE';

const JACKET: Outfit = { kind: 'coat', color: '#4E9A94', trimColor: '#FFF1D8' };
const PETAL_COLORS = ['#F78FB5', '#FFC2D6', '#FFF6F4', '#E0558F', '#F9A3C4'];
const NET_PATH = 'M0-112C34-116 62-100 64-84C62-68 30-64 0-66Z';

/** Bands of small puffs that fan out from the sun. */
function MackerelClouds() {
  return [-56, -44, -33].map((rotation, index) => (
    <Place key={rotation} x={200} y={152} rotation={rotation}>
      <Scatter seed={index} count={34} area={{ x: 96, y: -9, width: 130, height: 18 }} scaleRange={[0.5, 1.3]}>
        <ellipse rx={4.6} ry={2} fill="#FFE9D6" opacity={0.5} transform={`rotate(${-rotation - 8})`} />
      </Scatter>
    </Place>
  ));
}

function Sunset() {
  return (
    <>
      <Sky colors={['#D9B0DC', '#F9B2B8', '#FFB98E', '#FFDA8E']} bottom={160} />
      <MackerelClouds />
      <Cloud x={34} y={48} scale={0.9} color="#F9CDD2" shadeColor="#FFE2C8" />
      <Glow x={206} y={148} radius={120} radiusY={86} color="#FFF2B8" opacity={0.95} />
      <LightRays x={206} y={150} angles={[-150, -122, -92, -62, -34]} length={170} color="#FFF2C8" opacity={0.45} />
      <circle cx={200} cy={152} r={22} fill="#FFFBE0" />
      <Hill ridge={[138, 147, 158, 140, 122]} bottom={180} colors={['#DE9AB0', '#F9BFA0']} />
      <Hill ridge={[160, 164, 161, 166, 150, 146]} bottom={185} colors={['#C27F9E', '#E8A294']} />
    </>
  );
}

interface CosmosBedProps {
  seed: number;
  count: number;
  area: Area;
  scale: number;
}

function CosmosBed({ scale, ...scatter }: CosmosBedProps) {
  return (
    <Scatter {...scatter} scaleRange={[scale * 0.7, scale]} maxRotation={16}>
      {(random) => <Cosmos color={random.pickItem(PETAL_COLORS)} />}
    </Scatter>
  );
}

function Field() {
  return (
    <>
      <Hill
        ridge={[169, 167, 169, 164]}
        bottom={290}
        colors={['#F5A8B0', '#A3AE66', '#8A9E5C', '#B9B97C', '#E0C8A0', backgroundColor]}
      />
      <Scatter seed={5} count={240} area={{ x: 0, y: 168, width: 390, height: 12 }} scaleRange={[0.6, 1.3]}>
        {(random) => <ellipse rx={1.8} ry={1.2} fill={random.pickItem(PETAL_COLORS)} />}
      </Scatter>
      <CosmosBed seed={2} count={64} area={{ x: 0, y: 177, width: 390, height: 12 }} scale={0.46} />
      <GradientPath d="M150 214Q200 194 290 194T390 190V214Z" colors={['#FFDFA3', '#E8B588']} />
      <GrassTufts seed={4} count={14} area={{ x: 240, y: 194, width: 150, height: 2 }} color="#7E9654" />
    </>
  );
}

/** Sized for Kinako's paw slot. */
function InsectNet() {
  const mesh = createRange(8).map((index) => `M${index * 9}-120V-60M0 ${index * 9 - 120}H70`);
  return (
    <Place rotation={22}>
      <path d={NET_PATH} fill="#FFFFFF" opacity={0.8} />
      <Clip d={NET_PATH}>
        <path d={mesh.join('')} {...createLine('#C9A8A8', 1.2)} />
      </Clip>
      <path d={NET_PATH} {...createLine(OUTLINE_COLOR, 2.2)} />
      <path d="M0 20V-66" {...createLine(OUTLINE_COLOR, 9)} />
      <path d="M0 20V-66" {...createLine('#E8C98F', 4)} />
      <ellipse cy={-89} rx={12} ry={24} fill="#FFE9DC" {...KINAKO_OUTLINE} strokeWidth={4} />
      <RedDragonfly x={8} y={-118} scale={1.5} rotation={-84} />
    </Place>
  );
}

function Footer() {
  return (
    <>
      <Band top={750} bottom={844} colors={[backgroundColor, '#F7B49A']} />
      <CloudBank seed={3} y={846} height={44} color="#CFC088" />
      <CloudBank seed={8} y={848} height={28} color="#A3B070" />
      <CosmosBed seed={6} count={30} area={{ x: 0, y: 806, width: 390, height: 24 }} scale={0.65} />
      <CosmosBed seed={11} count={17} area={{ x: 10, y: 794, width: 296, height: 22 }} scale={1.25} />
      <RedDragonfly x={84} y={780} scale={0.65} rotation={-66} />
      <RedDragonfly x={238} y={780} scale={0.6} rotation={-100} />
    </>
  );
}

export function Picture() {
  return (
    <>
      <Sunset />
      <Field />
      <GroundShadow x={322} y={206} width={84} color="#7A3E56" />
      <Kinako
        x={306}
        y={203}
        scale={0.55}
        pose="running"
        expression="happy"
        headTilt={4}
        outfit={JACKET}
        neckwear={{ kind: 'neckerchief', color: '#F2B84B' }}
        leftPaw={[28, 132]}
        hidesTail
        rightPaw={[186, 134]}
        rightProp={<InsectNet />}
      />
      <Shiratama x={216} y={122} scale={0.29} pose="flying" expression="wink" gaze="right" />
      <RedDragonfly x={262} y={80} scale={0.75} rotation={-74} />
      <RedDragonfly x={232} y={146} scale={0.85} rotation={-58} />
      <RedDragonfly x={232} y={62} scale={0.5} rotation={-64} />
      <CosmosBed seed={7} count={10} area={{ x: 118, y: 178, width: 104, height: 26 }} scale={0.95} />
      <CosmosBed seed={9} count={4} area={{ x: 364, y: 166, width: 24, height: 40 }} scale={1} />
      <CosmosBed seed={1} count={7} area={{ x: 0, y: 196, width: 110, height: 12 }} scale={0.8} />
      <Footer />
    </>
  );
}
