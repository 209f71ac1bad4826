import { Kinako, Shiratama } from '../mascots';
import { createLine, GroundShadow, OUTLINE_COLOR, Place, Sparkle } from '../scenery';
import { Backdrop } from './parts/Backdrop';
import { Notebook } from './parts/stationery';
import { COLORS, OUTLINE, STATE_AREA } from './parts/style';

export const area = STATE_AREA;

const SHACKLE_PATH = 'M-10-4V-13a10 10 0 0 1 20 0V-4';

function Padlock() {
  return (
    <>
      <path d={SHACKLE_PATH} {...createLine(OUTLINE_COLOR, 8.4)} />
      <path d={SHACKLE_PATH} {...createLine('#EDEBF0', 5)} />
      <rect x={-18} y={-6} width={36} height={29} rx={7} fill={COLORS.gold} {...OUTLINE} />
      <path d="M-13 6V2q0-3 3-3" {...createLine('#FFEBA8', 2.4)} />
      <path d="M-2.2 9.6a4.4 4.4 0 1 1 4.4 0L3.4 17H-3.4Z" fill={OUTLINE_COLOR} />
    </>
  );
}

function Key() {
  return (
    <Place scale={1.75} rotation={-14}>
      <g fill={COLORS.gold} {...OUTLINE}>
        <path d="M-3 10V-19H-11V-24H-6V-28H-11V-33H-3V-35a3 3 0 0 1 6 0V10Z" />
        <path d="M-10 17a10 10 0 1 0 20 0a10 10 0 1 0-20 0ZM-4 18a4 4 0 1 1 8 0a4 4 0 1 1-8 0Z" />
      </g>
    </Place>
  );
}

export function Picture() {
  return (
    <Backdrop area={area} color="#FCE9DF" groundColor="#F6D5C4">
      <GroundShadow x={52} y={132} width={74} opacity={0.12} />
      <Notebook x={49} y={132} width={66} height={80} color={COLORS.rose}>
        <rect x={-35} y={-14} width={67} height={12} rx={2} fill="#B83A63" {...OUTLINE} />
        <Place y={3}>
          <Padlock />
        </Place>
      </Notebook>
      <Shiratama x={52} y={52} scale={0.27} expression="worried" gaze="downLeft" mirrored />
      <GroundShadow x={146} y={135} width={62} opacity={0.12} />
      <Kinako x={146} y={136} pose="standing" gaze="left" headTilt={7} leftPaw={[22, 150]} leftProp={<Key />} />
      <Sparkle x={98} y={46} scale={1.3} color="#F5B73B" />
    </Backdrop>
  );
}
