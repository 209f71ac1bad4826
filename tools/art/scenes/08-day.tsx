// A goldfish tears Kinako's scoop and dives into the bowl on Shiratama's head, at a festival stall.
import { Kinako, Shiratama, type Outfit } from '../mascots';
import { Chochin } from '../props/Chochin';
import { CatchBowl, Goldfish, TornPoi, WaterYoyo } from '../props/GoldfishScooping';
import {
  Band,
  Blur,
  CloudBank,
  createLine,
  createRange,
  Glow,
  GradientPath,
  GroundShadow,
  KINAKO_OUTLINE,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  Scatter,
  Sky,
  Stars,
  type Placement,
} from '../scenery';

export const accentColor = '#C5362F';
export const textColor = '#FFFFFF';
export const backgroundColor = '#5A2237';

const STALL_X = 194;
const YUKATA: Outfit = { kind: 'yukata', color: '#2F5FAE', trimColor: '#F2C35B', pattern: 'waves' };
const WATER_PATH = 'M178 178H396V200H164Z';

function Torii(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-17 0L-14-44h5L-11 0ZM17 0L14-44h-5L11 0ZM-22-37H22v4H-22ZM-2-44H2v8H-2Z" fill="#E8483A" />
      <path d="M-28-52Q0-46 28-52L25-45Q0-41-25-45Z" fill="#35172F" />
    </Place>
  );
}

function DistantStall({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <Glow y={-8} radius={24} radiusY={18} color="#FFC06E" opacity={0.7} />
      <path d="M-13 0V-18H13V0Z" fill="#FFD48E" />
      <path d="M-13 0V-7H13V0Z" fill="#9A4A46" />
      <path d="M-16-15L-12-23H12L16-15q-4 4-8 0q-4 4-8 0q-4 4-8 0q-4 4-8 0Z" fill={color} />
    </Place>
  );
}

function ShrineApproach() {
  return (
    <>
      <Sky colors={['#35172F', '#5E2140', '#962F49', '#D65A48']} bottom={190} />
      <Stars seed={3} count={16} area={{ x: 0, y: 0, width: 390, height: 44 }} color="#FFE2C4" />
      <CloudBank seed={9} y={176} height={62} color="#7A2944" opacity={0.7} />
      <CloudBank seed={2} y={186} height={44} color="#5F2240" />
      <Glow x={150} y={176} radius={34} radiusY={22} color="#FFB060" opacity={0.7} />
      <Torii x={152} y={186} scale={0.57} />
      <Band top={183} bottom={250} colors={['#B85F4C', '#7C3640', backgroundColor]} />
      <path d="M146 183H158L170 214H100Z" fill="#E5A072" opacity={0.55} />
      <path
        d="M142 189H160M134 195H162M124 202H165M150 189L147 195M153 195L152 202M138 202L133 212"
        {...createLine('#9A4A46', 0.7)}
        opacity={0.7}
      />
      {['#E86A5A', '#58A6B5', '#F0B04A', '#E86A8E'].map((color, index) => (
        <DistantStall key={color} x={6 + index * 36} y={188 - index} scale={1.1 - index * 0.04} color={color} />
      ))}
    </>
  );
}

function GoldfishBag(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M0-30V0" {...createLine('#E8483F', 1)} />
      <path d="M-3 0C-18 16-14 27 0 27S18 16 3 0Z" fill="#F2FCFF" opacity={0.9} />
      <path d="M-11 13C-16 31 16 31 11 13Z" fill="#8FDCF0" />
      <Goldfish x={-1.5} y={19.5} scale={0.6} />
      <path d="M-4-4L-2 0C-18 16-14 27 0 27S18 16 2 0L4-4Z" {...createLine(OUTLINE_COLOR, 1)} />
    </Place>
  );
}

function Stall() {
  return (
    <>
      <GradientPath d={`M${STALL_X} 70H390V190H${STALL_X}Z`} colors={['#D9703E', '#F7B868', '#F2A45E']} />
      <rect x={STALL_X} y={146} width={200} height={44} fill="#FFF1D8" />
      {createRange(8).map((index) => (
        <rect key={index} x={STALL_X + index * 26} y={146} width={13} height={44} fill="#E8655A" />
      ))}
      <path d={`M${STALL_X} 146H390`} {...createLine('#B5503F', 1.6)} />
      <Glow x={296} y={112} radius={80} radiusY={56} color="#FFF0C0" opacity={0.6} />
      <path d={`M${STALL_X} 70V190M387 70V190`} {...createLine('#8A5038', 5)} />
      <GoldfishBag x={374} y={100} scale={0.85} />
      <path d="M212 42H390V60H186Z" fill="#7E2838" />
      {createRange(5).map((index) => (
        <path key={index} d={`M${228 + index * 36} 42h18L${228 + index * 42} 60h-21Z`} fill="#A0484A" />
      ))}
      <path d={`M186 60H396V80${'q-10.5 10-21 0'.repeat(10)}Z`} fill="#D9423A" />
      <path d={`M396 77${'q-10.5 10-21 0'.repeat(10)}`} {...createLine('#FFE7BE', 1.2)} />
      {createRange(5).map((index) => (
        <Goldfish key={index} x={206 + index * 42} y={70} scale={0.72} color="#FFE7BE" />
      ))}
      <path d="M204 82V122" {...createLine(OUTLINE_COLOR, 0.9)} />
      <Chochin x={204} y={89} scale={0.85} />
      <Chochin x={204} y={120} scale={0.85} />
    </>
  );
}

/** The tank lies in front of Kinako, so it is drawn after the figure. */
function Tank() {
  return (
    <>
      <GroundShadow x={276} y={209} width={240} opacity={0.3} />
      <path d="M164 200H396V209H164Z" fill="#3E92C9" {...PROP_OUTLINE} />
      <GradientPath d={WATER_PATH} colors={['#55BFE3', '#B5F0F5']} />
      <path d={WATER_PATH} {...createLine(OUTLINE_COLOR, 5.4)} />
      <path d={WATER_PATH} {...createLine('#EAF8FF', 2.8)} />
      <ellipse cx={292} cy={188} rx={14} ry={3.4} {...createLine('#FFFFFF', 1)} />
      <ellipse cx={292} cy={188} rx={6} ry={1.4} {...createLine('#FFFFFF', 1)} />
      <Goldfish x={192} y={190} scale={0.7} mirrored />
      <Goldfish x={216} y={187} scale={0.62} color="#3F3A4A" rotation={10} />
      <Goldfish x={242} y={189.5} scale={0.72} patchColor="#FFFFFF" mirrored rotation={-8} />
      <Goldfish x={266} y={187} scale={0.55} color="#FF9440" />
      <Goldfish x={322} y={191} scale={0.68} rotation={-8} />
      <Goldfish x={364} y={190} scale={0.68} color="#FF9440" patchColor="#FFFFFF" />
    </>
  );
}

function FoxMask() {
  return (
    <Place x={60} y={52} rotation={-18} scale={0.95}>
      <path d="M-21-6L-21-33L-7-20H7L21-33L21-6C25 12 8 17 0 25C-8 17-25 12-21-6Z" fill="#FFFFFF" {...KINAKO_OUTLINE} />
      <path d="M-17-16V-24L-12-19ZM17-16V-24L12-19ZM0-15Q4-9 0-5Q-4-9 0-15Z" fill="#E8483F" />
      <path d="M-15-3Q-9-4-6 2M15-3Q9-4 6 2M-17 7l6 2M17 7l-6 2" {...createLine('#E8483F', 2.6)} />
      <circle cy={17} r={2.6} fill={OUTLINE_COLOR} />
    </Place>
  );
}

function Footer() {
  return (
    <>
      <Band top={774} bottom={844} colors={['#2F8FB8', '#1F6A9C']} />
      <path d="M0 773H390" stroke="#C98A5A" strokeWidth={5} />
      <path d="M0 777H390" stroke="#174A70" strokeWidth={3} opacity={0.4} />
      <Blur radius={4}>
        <path d="M20 788h50M130 786h40M230 788h56" {...createLine('#FFD48E', 4)} opacity={0.6} />
      </Blur>
      <Scatter seed={4} count={18} area={{ x: 0, y: 786, width: 390, height: 54 }} scaleRange={[0.5, 1.1]}>
        <ellipse rx={14} ry={3.4} {...createLine('#9FE3F2', 0.8)} opacity={0.5} />
      </Scatter>
      {['#FF8FB1', '#FFC94A', '#8FDCA8', '#C4A0F2'].map((color, index) => (
        <Place key={color} x={26 + index * 88} y={index % 2 === 0 ? 798 : 803}>
          <ellipse cy={9} rx={18} ry={5} {...createLine('#C9F3FA', 1)} />
          <WaterYoyo color={color} rotation={index % 2 === 0 ? -16 : 14} />
        </Place>
      ))}
      <Goldfish x={70} y={808} scale={1.25} rotation={-14} mirrored color="#FF6B52" patchColor="#FFFFFF" />
      <Goldfish x={156} y={798} scale={1.2} rotation={12} color="#FFA04A" />
      <Goldfish x={248} y={809} scale={1.25} rotation={10} mirrored color="#FF6B52" />
    </>
  );
}

export function Picture() {
  return (
    <>
      <ShrineApproach />
      <Stall />
      <Kinako
        x={258}
        y={185}
        scale={0.52}
        expression="surprised"
        gaze="right"
        headTilt={-3}
        outfit={YUKATA}
        headwear={<FoxMask />}
        leftPaw={[34, 150]}
        hidesTail
        rightPaw={[182, 146]}
        rightProp={<TornPoi rotation={22} scale={1.05} />}
      />
      <Tank />
      <path d="M316 118Q316 110 320 105" {...createLine('#3FAAD6', 2.4)} strokeDasharray="0.1 5" />
      <Goldfish x={339} y={107} scale={1.1} rotation={34} mirrored isOutlined patchColor="#FFFFFF" />
      <Shiratama
        x={353}
        y={179}
        scale={0.29}
        wings="up"
        expression="happy"
        headwear={<CatchBowl x={100} y={34} scale={2} />}
      />
      <Footer />
    </>
  );
}
