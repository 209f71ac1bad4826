import { Kinako, Shiratama } from '../mascots';
import { createLine, GroundShadow } from '../scenery';
import { Backdrop } from './parts/Backdrop';
import { Notebook } from './parts/stationery';
import { COLORS, OUTLINE, STATE_AREA } from './parts/style';

export const area = STATE_AREA;

function CalendarLabel() {
  return (
    <>
      <rect x={-12} y={-13} width={24} height={25} rx={4} fill={COLORS.paper} {...OUTLINE} />
      <path d="M-12-5H12M-6-16v6M6-16v6" {...OUTLINE} />
      <path d="M-6 .5H7M-6 6.5H7" {...createLine(COLORS.ink, 3)} strokeDasharray="0.1 5.9" />
    </>
  );
}

export function Picture() {
  return (
    <Backdrop area={area} color="#FDF1DC" groundColor="#F3DDB9">
      <GroundShadow x={100} y={135} width={150} opacity={0.1} />
      <Notebook x={44} y={134} height={58} rotation={-7} color={COLORS.blue}>
        <CalendarLabel />
      </Notebook>
      <Notebook x={156} y={134} height={56} rotation={5} color={COLORS.green}>
        <CalendarLabel />
      </Notebook>
      <Notebook x={100} y={137} width={60} height={60} color={COLORS.rose}>
        <CalendarLabel />
      </Notebook>
      <Kinako x={98} y={77} scale={0.53} pose="peeking" gaze="downLeft" headTilt={-6} />
      <Shiratama x={157} y={78} scale={0.28} rotation={5} gaze="downLeft" />
    </Backdrop>
  );
}
