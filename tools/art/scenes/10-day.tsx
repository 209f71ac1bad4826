// In the afternoon shade of an osmanthus, Shiratama reads aloud and Kinako dozes over a picture book.
import { Kinako, Shiratama, Symmetric } from '../mascots';
import { OsmanthusFloret, OsmanthusSprig } from '../props/Osmanthus';
import { Steam } from '../props/Steam';
import {
  Band,
  Clip,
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
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  Scatter,
  SHIRATAMA_OUTLINE,
  Sky,
  type Placement,
} from '../scenery';

export const accentColor = '#2B7352';
export const textColor = '#27442F';
export const backgroundColor = '#DDE6B4';

const LEAF_TONES = ['#2A6149', '#367553', '#4A8C5E', '#6BA66A'];
const SHRUB_TONES = ['#86B484', '#A0C68E', '#BDD89C'];
const COVER_COLORS = ['#C9524E', '#4A7BA8', '#E8B04A', '#5E9C7C', '#8E68A6'];
const PAGE_COLOR = '#FFFAEA';
const THIN_OUTLINE = createStroke(OUTLINE_COLOR, 1.1);

function Garden() {
  return (
    <>
      <Sky colors={['#8FCFE0', '#CFEAD8', '#FFE6A8']} bottom={160} />
      <Glow x={110} y={20} radius={150} color="#FFFDE6" opacity={0.9} />
      <Cloud x={40} y={48} scale={0.8} shadeColor="#F3F2DA" opacity={0.8} />
      <Cloud x={208} y={70} scale={0.7} shadeColor="#F3F2DA" />
      <Hill ridge={[132, 124, 134, 118, 126]} bottom={170} colors={['#AFCFC4', '#E8EFCC']} />
      <CloudBank seed={9} y={160} height={30} color="#C3DBAC" />
      <Band top={159} bottom={184} colors={['#E6D9B8', '#FFF8E4', '#FBF0D4']} />
      <path d="M0 160H390" stroke="#93A5A6" strokeWidth={5} />
      {createRange(56).map((index) => (
        <circle key={index} cx={index * 7 + 2} cy={163} r={2} fill="#B4C2BE" {...createStroke('#82959A', 0.7)} />
      ))}
      <Hill ridge={[182, 180, 179, 178]} bottom={290} colors={['#B9D388', '#A6C47A', backgroundColor]} />
      {[4, 128, 176, 386].map((x) => (
        <Foliage key={x} seed={x} x={x} y={177} width={48} height={20} colors={SHRUB_TONES} />
      ))}
      <GrassTufts seed={4} count={26} area={{ x: 0, y: 190, width: 390, height: 24 }} color="#86AE66" />
      <Glow x={280} y={200} radius={160} radiusY={18} color="#FFC45C" opacity={0.9} />
      <Scatter
        seed={8}
        count={40}
        area={{ x: 0, y: 186, width: 170, height: 26 }}
        scaleRange={[0.5, 0.9]}
        maxRotation={45}
      >
        <OsmanthusFloret />
      </Scatter>
      <Scatter
        seed={1}
        count={200}
        area={{ x: 160, y: 186, width: 230, height: 26 }}
        scaleRange={[0.55, 1]}
        maxRotation={45}
      >
        {(random) => <OsmanthusFloret color={random.pickItem(['#FFA02E', '#FFC45C', '#F58A24'])} />}
      </Scatter>
    </>
  );
}

function OsmanthusTree() {
  return (
    <>
      <path
        d="M326 188Q306 194 286 188Q298 170 296 140L278 110H288L302 128L306 104H314L313 130L330 110H338L316 144Q314 172 326 188Z"
        fill="#8E7660"
      />
      <path d="M308 188Q310 160 308 138L316 144Q314 172 326 188Z" fill="#735C4A" />
      <Foliage seed={3} x={312} y={88} width={176} height={76} colors={LEAF_TONES} clumpRadius={7} />
      <Foliage seed={5} x={238} y={98} width={80} height={46} colors={LEAF_TONES} clumpRadius={5.5} />
      <Foliage seed={6} x={380} y={104} width={70} height={52} colors={LEAF_TONES} clumpRadius={5.5} />
      <Scatter
        seed={2}
        count={32}
        area={{ x: 246, y: 62, width: 142, height: 56 }}
        scaleRange={[0.7, 1]}
        maxRotation={60}
      >
        {(random) => <OsmanthusSprig leafColor={random.pickItem(['#5EA268', '#7DB874', '#2A6149'])} />}
      </Scatter>
      <OsmanthusSprig x={208} y={100} rotation={-70} />
      <OsmanthusSprig x={224} y={83} scale={0.9} rotation={-30} />
      <OsmanthusSprig x={228} y={111} scale={0.9} rotation={200} />
    </>
  );
}

/** A closed book lying flat, 44 by 9 points, with the origin at the centre of its base. */
function ClosedBook({ color, ...placement }: Placement & { color?: string }) {
  return (
    <Place {...placement}>
      <rect x={-22} y={-9} width={44} height={9} rx={2.4} fill={color} {...THIN_OUTLINE} />
      <path d="M-15-8.2V-.8M15-8.2V-.8" stroke="#FFE6A0" strokeWidth={1.4} />
      <rect x={-8} y={-6.4} width={16} height={3.8} rx={1} fill={PAGE_COLOR} />
    </Place>
  );
}

function PictureBook(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-27-11H27L34 2H4Q0 4-4 2H-34Z" fill="#4A7BA8" {...PROP_OUTLINE} />
      <path d="M0-12Q-12-17-25-13L-31-1Q-14-5 0 0Q14-5 31-1L25-13Q12-17 0-12V0" fill={PAGE_COLOR} {...THIN_OUTLINE} />
      <path d="M6-11L7-5M10-12L11.4-5.5M14-12L16-6M18-12L20-8" {...createLine('#A8957E', 0.9)} />
      <path d="M-24-5L-18-11L-13-7L-10-9L-5-4Q-15-7-24-5Z" fill="#7DB874" />
      <circle cx={-8} cy={-11} r={1.6} fill="#F58A24" />
    </Place>
  );
}

function Teacup(placement: Placement) {
  return (
    <Place {...placement}>
      <ellipse rx={12} ry={2.4} fill="#FFFFFF" {...THIN_OUTLINE} />
      <path d="M7-10C14-11 13-3 6-4" fill="none" {...PROP_OUTLINE} />
      <path d="M-8-12Q-8-1 0-1T8-12Z" fill="#FFFFFF" {...THIN_OUTLINE} />
      <ellipse cy={-12} rx={8} ry={2} fill="#E39A44" {...THIN_OUTLINE} />
      <OsmanthusFloret y={-5.6} />
      <Steam y={-16} scale={0.8} />
    </Place>
  );
}

function Reader(placement: Placement) {
  return (
    <Shiratama
      {...placement}
      gaze="downLeft"
      headwear={
        <g fill="#FFFFFF22" transform="translate(-5 4)" {...createStroke('#B9752C', 4)}>
          <circle cx={75} cy={112} r={17} />
          <circle cx={125} cy={112} r={17} />
          <path d="M92 108Q100 102 108 108" fill="none" />
        </g>
      }
      held={
        <Symmetric>
          <path d="M100 146Q82 132 60 134V142L100 156Z" fill={PAGE_COLOR} {...createStroke(OUTLINE_COLOR, 3.6)} />
          <path d="M100 152L54 140V176L100 188Z" fill="#E8B04A" {...SHIRATAMA_OUTLINE} />
        </Symmetric>
      }
    />
  );
}

function Blanket() {
  const outline = 'M120 88Q152 78 182 83Q196 116 184 152H146Z';
  return (
    <>
      <path d={outline} fill="#C9524E" />
      <Clip d={outline}>
        <path
          d="M110 100H200M110 120H200M110 140H200M152 80V156M174 80V156"
          {...createLine('#FFD9B0', 6)}
          opacity={0.5}
        />
      </Clip>
      <path d={outline} fill="none" {...KINAKO_OUTLINE} />
    </>
  );
}

function ReadingCorner() {
  return (
    <>
      <GroundShadow x={346} y={205} width={60} />
      <GroundShadow x={246} y={198} width={130} />
      <Kinako
        x={268}
        y={196}
        scale={0.6}
        mirrored
        pose="lying"
        expression="sleepy"
        headTilt={-9}
        neckwear="none"
        clothes={<Blanket />}
        headwear={<OsmanthusSprig x={140} y={52} scale={1.5} rotation={40} leafColor="#2A6149" />}
      />
      <PictureBook x={274} y={207} scale={0.95} />
      {createRange(4).map((index) => (
        <ClosedBook
          key={index}
          x={346 + (index % 2) * 4}
          y={205 - index * 9}
          scale={1.06 - index * 0.04}
          color={COVER_COLORS[4 - index]}
        />
      ))}
      <Reader x={343} y={171} scale={0.35} />
      <Teacup x={166} y={204} scale={1.1} />
    </>
  );
}

function BookRow({ count, ...placement }: Placement & { count: number }) {
  return (
    <Place {...placement}>
      {createRange(count).map((index) => (
        <ClosedBook
          key={index}
          x={index * 7.4}
          y={-18}
          scale={0.82}
          rotation={90}
          color={COVER_COLORS[(index + count) % COVER_COLORS.length]}
        />
      ))}
    </Place>
  );
}

function Footer() {
  return (
    <>
      <Band top={750} bottom={816} colors={[backgroundColor, '#BCD494']} />
      {createRange(6).map((index) => (
        <Place key={index} x={index * 78 + 4} y={800}>
          <Foliage seed={index} x={0} y={0} width={92} height={44} colors={LEAF_TONES.slice(1)} clumpRadius={5} />
          <OsmanthusSprig x={-22} y={-10} scale={0.8} rotation={-30} leafColor="#7DB874" />
          <OsmanthusSprig x={-2} y={4} rotation={10} leafColor="#2A6149" />
          <OsmanthusSprig x={18} y={-13} scale={0.9} rotation={30} leafColor="#7DB874" />
        </Place>
      ))}
      <Band top={815} bottom={844} colors={['#D2A470', '#B5824F']} />
      <path d="M0 824H390M0 835H390" {...createLine('#9A6B40', 0.7)} />
      <BookRow x={16} y={818} count={5} />
      <PictureBook x={134} y={817} scale={1.1} />
      <ClosedBook x={202} y={818} color="#4A7BA8" />
      <ClosedBook x={204} y={809} scale={0.9} color="#E8B04A" />
      <Teacup x={203} y={799} />
      <BookRow x={274} y={818} count={4} />
      <Scatter seed={5} count={50} area={{ x: 0, y: 820, width: 390, height: 22 }} maxRotation={45}>
        <OsmanthusFloret color="#FFC45C" />
      </Scatter>
    </>
  );
}

export function Picture() {
  return (
    <>
      <Garden />
      <LightRays x={120} y={-10} angles={[48, 57, 66, 76]} length={270} opacity={0.6} />
      <OsmanthusTree />
      <Scatter
        seed={6}
        count={26}
        area={{ x: 180, y: 118, width: 206, height: 56 }}
        scaleRange={[0.7, 1.1]}
        maxRotation={45}
      >
        <OsmanthusFloret />
      </Scatter>
      <ReadingCorner />
      <Footer />
    </>
  );
}
