import { Kinako, Shiratama } from '../mascots';
import { createLine, OUTLINE_COLOR, Place, Sparkle } from '../scenery';
import { Backdrop } from './parts/Backdrop';
import { Arrow, Bar, Card } from './parts/controls';
import { COLORS, GUIDE_AREA, OUTLINE } from './parts/style';

export const area = GUIDE_AREA;

function HolidayLabel({ y }: { y: number }) {
  return (
    <Place y={y}>
      <rect x={7} y={-13} width={80} height={26} rx={7} fill="#FBDADD" />
      <path d="M14 9V-8" {...createLine(OUTLINE_COLOR, 1.5)} />
      <rect x={14} y={-8} width={19} height={13} fill="#FFFFFF" {...OUTLINE} strokeWidth={1.2} />
      <circle cx={23.5} cy={-1.5} r={3.8} fill={COLORS.holiday} />
      <Bar x={40} y={0} width={40} height={7} color={COLORS.holiday} />
    </Place>
  );
}

function DateCell({ x, labelCount }: { x: number; labelCount: 1 | 2 }) {
  return (
    <Place x={x} y={88}>
      <Card x={0} y={0} width={94} height={100} />
      <circle cx={18} cy={20} r={8} fill={COLORS.holiday} />
      <Bar x={32} y={20} width={20} />
      <HolidayLabel y={48} />
      {labelCount === 2 && <HolidayLabel y={79} />}
    </Place>
  );
}

export function Picture() {
  return (
    <Backdrop area={area} color="#FDF0DC" groundColor="#F5E0BE">
      <DateCell x={28} labelCount={2} />
      <Arrow x={133} y={140} length={35} />
      <DateCell x={178} labelCount={1} />
      <Shiratama x={78} y={88} scale={0.36} expression="worried" gaze="down" wings="up" mirrored />
      <Kinako x={225} y={88} pose="peeking" expression="happy" headTilt={-5} />
      <Sparkle x={165} y={56} scale={1.7} color="#F5B73B" />
      <Sparkle x={153} y={74} color="#F5B73B" />
      <Sparkle x={254} y={165} scale={1.5} color="#F5B73B" />
      <Sparkle x={241} y={174} scale={0.8} color="#F5B73B" />
    </Backdrop>
  );
}
