import { Clip, KINAKO_OUTLINE, Place, type Placement } from '../scenery';
import { Garment, type Outfit } from './kinakoClothes';
import { Foot, LegShape } from './kinakoLimbs';
import { SKELETONS, type KinakoPose } from './kinakoPoses';
import { KINAKO_COLORS, Symmetric } from './model';

const { fur, cream, shade } = KINAKO_COLORS;

const SITTING_TORSO =
  'M66 120C54 138 48 158 52 174C55 187 74 190 100 190C126 190 145 187 148 174C152 158 146 138 134 120Z';
const UPRIGHT_TORSO =
  'M66 120C56 136 52 156 56 171C60 186 78 191 100 191C122 191 140 186 144 171C148 156 144 136 134 120Z';
const LYING_TORSO =
  'M70 110C110 84 160 80 194 88C222 95 230 122 222 138C216 150 200 150 180 150H92C66 150 58 126 70 110Z';
const PEEKING_TORSO = 'M66 120Q58 130 56 142H144Q142 130 134 120Z';

const TAIL_PLACEMENTS: Partial<Record<KinakoPose, Placement>> = {
  sitting: {},
  standing: { x: 1, y: 10 },
  walking: { x: 2, y: 8 },
  running: { x: 0, y: 3 },
  jumping: { x: -1, y: 15 },
  lying: { x: 14, y: -22, rotation: -14 },
};

export function KinakoTail({ pose }: { pose: KinakoPose }) {
  const placement = TAIL_PLACEMENTS[pose];
  if (!placement) return null;
  return (
    <Place {...placement}>
      <path
        d="M134 170C164 182 186 164 182 143C179 127 158 122 149 134C142 143 146 152 134 160Z"
        fill={fur}
        {...KINAKO_OUTLINE}
      />
      <path d="M179 143C178 130 160 125 152 135C147 142 152 152 161 152C166 158 179 155 179 143Z" fill={cream} />
      <path d="M149 134C143 144 150 155 160 153C167 151 168 143 162 141" fill="none" {...KINAKO_OUTLINE} />
    </Place>
  );
}

function Torso({ d }: { d: string }) {
  return (
    <>
      <path d={d} fill={fur} />
      <Clip d={d}>
        <ellipse cx={100} cy={164} rx={28} ry={42} fill={cream} />
        <path d="M134 120C143 150 142 176 126 192H160V120Z" fill={shade} opacity={0.55} />
      </Clip>
      <path d={d} fill="none" {...KINAKO_OUTLINE} />
    </>
  );
}

function LyingBody({ paint }: { paint?: string }) {
  return (
    <>
      <path d={LYING_TORSO} fill={fur} />
      <Clip d={LYING_TORSO}>
        <ellipse cx={90} cy={140} rx={40} ry={24} fill={cream} />
        {paint && <path d="M40 70H176Q192 110 174 160H40Z" fill={paint} {...KINAKO_OUTLINE} />}
      </Clip>
      <g fill="none" {...KINAKO_OUTLINE}>
        <path d={LYING_TORSO} />
        <path d="M204 112C188 108 178 124 186 138" />
        <ellipse cx={190} cy={143} rx={16} ry={8.5} fill={cream} />
      </g>
    </>
  );
}

interface KinakoBodyProps {
  pose: KinakoPose;
  outfit?: Outfit;
  fabricPaint: string;
  bootColor?: string;
}

/** The torso, garment and hind legs. */
export function KinakoBody({ pose, outfit, fabricPaint, bootColor }: KinakoBodyProps) {
  if (pose === 'lying') return <LyingBody paint={outfit && fabricPaint} />;

  const garment = outfit && <Garment outfit={outfit} paint={fabricPaint} />;
  if (pose === 'peeking') return garment ? <Clip d="M0 0H200V142H0Z">{garment}</Clip> : <Torso d={PEEKING_TORSO} />;

  if (pose === 'sitting') {
    return (
      <>
        {garment ?? <Torso d={SITTING_TORSO} />}
        <Symmetric>
          <ellipse
            rx={15}
            ry={9}
            fill={bootColor ?? cream}
            transform="translate(60 184) rotate(8)"
            {...KINAKO_OUTLINE}
          />
        </Symmetric>
      </>
    );
  }

  const { legs, gaze } = SKELETONS[pose];
  const facesFront = gaze === 'front';
  return (
    <>
      {legs.map((leg, index) => (
        <g key={index}>
          <LegShape leg={leg} />
          <Foot leg={leg} bootColor={bootColor} mirrored={facesFront && leg.hip[0] > 100} />
        </g>
      ))}
      {garment ?? <Torso d={UPRIGHT_TORSO} />}
    </>
  );
}
