import { Kinako, Shiratama } from '../mascots';
import { Clip, createLine, GroundShadow, OUTLINE_COLOR, Place } from '../scenery';
import { Backdrop } from './parts/Backdrop';
import { FlatBook } from './parts/stationery';
import { COLORS, OUTLINE, STATE_AREA } from './parts/style';

export const area = STATE_AREA;

const LENS_PATH = 'M-30 0a30 30 0 0 1 60 0a30 30 0 0 1-60 0Z';
const HANDLE_PATH = 'M28 19L55 39';

/** The lens shows Shiratama enlarged. */
function MagnifyingGlass() {
  return (
    <Place x={57} y={66}>
      <path d={HANDLE_PATH} {...createLine(OUTLINE_COLOR, 12.4)} />
      <path d={HANDLE_PATH} {...createLine(COLORS.accent, 9)} />
      <circle r={36} fill={COLORS.gold} {...OUTLINE} />
      <path d={LENS_PATH} fill="#C5E7F8" />
      <Clip d={LENS_PATH}>
        <Shiratama y={44} scale={0.47} expression="surprised" mirrored />
        <path d="M-32 6L6-32H16L-32 16Z" fill="#FFFFFF" opacity={0.3} />
      </Clip>
      <path d={LENS_PATH} fill="none" {...OUTLINE} />
    </Place>
  );
}

export function Picture() {
  return (
    <Backdrop area={area} color="#EDE8F8" groundColor="#DAD2EE">
      <GroundShadow x={58} y={134} width={76} opacity={0.12} />
      <FlatBook x={58} y={134} width={66} color={COLORS.blue} />
      <FlatBook x={56} y={121} width={54} color={COLORS.green} />
      <Shiratama x={57} y={108} scale={0.34} mirrored />
      <GroundShadow x={147} y={135} width={62} opacity={0.12} />
      <MagnifyingGlass />
      <Kinako x={147} y={136} pose="standing" expression="worried" gaze="left" headTilt={6} leftPaw={[28, 150]} />
    </Backdrop>
  );
}
