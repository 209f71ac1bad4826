import {
  Clip,
  createLine,
  createStroke,
  KINAKO_OUTLINE,
  OUTLINE_COLOR,
  Place,
  Radial,
  useIsMirrored,
} from '../scenery';
import { KINAKO_COLORS, REFLECTION } from './model';

type FabricPattern = 'dots' | 'stripes' | 'checks' | 'flowers' | 'waves';

export interface Outfit {
  kind: 'kimono' | 'yukata' | 'coat';
  color: string;
  /** The sash of a kimono or yukata, or the collar and buttons of a coat. */
  trimColor: string;
  pattern?: FabricPattern;
  patternColor?: string;
}

export type Neckwear = { kind: 'neckerchief' | 'scarf'; color: string } | 'none';

const TILE_SIZE = 22;

function PatternTile({ pattern, color }: { pattern: FabricPattern; color: string }) {
  switch (pattern) {
    case 'dots':
      return <path d="M5.5 5.5h.01M16.5 16.5h.01" {...createLine(color, 5)} />;
    case 'stripes':
      return <path d="M4 0V22M15 0V22" stroke={color} strokeWidth={3} />;
    case 'checks':
      return <path d="M0 0H11V22H22V11H0Z" fill={color} />;
    case 'waves':
      return <path d="M0 9Q5.5 0 11 9Q16.5 0 22 9M0 20Q5.5 11 11 20Q16.5 11 22 20" {...createLine(color, 1.6)} />;
    case 'flowers':
      return (
        <Place x={11} y={11}>
          <Radial count={5}>
            <circle cy={-3.9} r={2.4} fill={color} />
          </Radial>
        </Place>
      );
  }
}

/** Defines the paint `url(#id)` that the garment and its sleeves share. */
export function Fabric({ id, outfit: { color, pattern, patternColor = '#FFFFFF' } }: { id: string; outfit: Outfit }) {
  return (
    <pattern id={id} width={TILE_SIZE} height={TILE_SIZE} patternUnits="userSpaceOnUse">
      <rect x={-1} y={-1} width={TILE_SIZE + 2} height={TILE_SIZE + 2} fill={color} />
      {pattern && <PatternTile pattern={pattern} color={patternColor} />}
    </pattern>
  );
}

const ROBE_PATH = 'M66 120C55 136 50 160 50 186Q50 193 60 194Q100 198 140 194Q150 193 150 186C150 160 145 136 134 120Z';
const COAT_PATH = 'M66 120C55 136 48 160 45 180Q45 186 54 188Q100 197 146 188Q155 186 155 180C152 160 145 136 134 120Z';
const SEAM = createStroke(OUTLINE_COLOR, 2.4);

/**
 * The wearer's left panel lies over the right, so the viewer sees a "y". The reverse is funeral dress, so this cancels
 * any mirroring of the figure.
 */
function RobeOverlap() {
  return (
    <g transform={useIsMirrored() ? REFLECTION : undefined}>
      <path d="M80 126L100 148L120 126Z" fill={KINAKO_COLORS.cream} />
      <path d="M72 128L98 156L105 149L84 126Z" fill="#FFFDF8" />
      <path d="M129 128L93 165H80L117 126Z" fill="#FFFDF8" />
      <path d="M82 176L84 198" fill="none" />
    </g>
  );
}

export function Garment({ outfit: { kind, trimColor }, paint }: { outfit: Outfit; paint: string }) {
  const d = kind === 'coat' ? COAT_PATH : ROBE_PATH;
  return (
    <>
      <path d={d} fill={paint} />
      <Clip d={d}>
        {kind === 'coat' ? (
          <g fill={trimColor} {...SEAM}>
            <path d="M100 136V196" />
            <circle cx={109} cy={160} r={4} />
            <circle cx={109} cy={177} r={4} />
            <path d="M100 134Q94 152 80 147Q68 141 66 124ZM100 134Q106 152 120 147Q132 141 134 124Z" />
          </g>
        ) : (
          <g {...SEAM}>
            <RobeOverlap />
            <path d="M44 158Q100 166 156 158V174Q100 182 44 174Z" fill={trimColor} />
            {kind === 'kimono' && <path d="M44 166Q100 174 156 166M96 170h8" {...createLine('#FFFDF8', 2.6)} />}
          </g>
        )}
        <path d="M134 120C144 150 144 176 132 200H160V120Z" fill={OUTLINE_COLOR} opacity={0.12} />
      </Clip>
      <path d={d} fill="none" {...KINAKO_OUTLINE} />
    </>
  );
}

export function NeckwearShape({ neckwear }: { neckwear: Neckwear }) {
  if (neckwear === 'none') return null;
  if (neckwear.kind === 'scarf') {
    return (
      <g fill={neckwear.color} {...KINAKO_OUTLINE}>
        <path d="M106 140L109 173Q119 176 129 170L124 138Z" />
        <path d="M112 165L124 163M111 158L123 156" {...createLine('#FFFFFF', 2.6)} opacity={0.8} />
        <path d="M60 120H140Q148 130 140 139Q100 156 60 139Q52 130 60 120Z" />
      </g>
    );
  }
  return (
    <>
      <path
        d="M62 124C76 132 124 132 138 124L139 133C128 143 112 150 100 157C88 150 72 143 61 133Z"
        fill={neckwear.color}
        {...KINAKO_OUTLINE}
      />
      <path d="M82 139h.01M100 147h.01M118 139h.01M100 138h.01" {...createLine('#FFFFFF', 4)} opacity={0.85} />
    </>
  );
}
