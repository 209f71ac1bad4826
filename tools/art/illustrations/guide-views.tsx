import { Kinako, Shiratama } from '../mascots';
import { createLine, createStroke, Place } from '../scenery';
import { Backdrop } from './parts/Backdrop';
import { Bar, Card, MonthGrid } from './parts/controls';
import { COLORS, GUIDE_AREA, OUTLINE } from './parts/style';

export const area = GUIDE_AREA;

const { blue, gold, green, rose, grid, accent } = COLORS;

function DayLayout() {
  return (
    <>
      <path d="M-21 10H21M-21 26H21M-21 42H21M-21 58H21" {...createLine(grid, 1.2)} />
      <Bar x={-14} y={19} width={35} height={15} color={blue} />
      <Bar x={-14} y={46} width={35} height={21} color={gold} />
    </>
  );
}

function WeekLayout() {
  return (
    <>
      <path d="M-11 8V60M0 8V60M11 8V60" {...createLine(grid, 1.2)} />
      <Bar x={-21} y={20} width={9} height={20} color={blue} />
      <Bar x={-10} y={42} width={9} height={24} color={green} />
      <Bar x={1} y={24} width={9} height={16} color={rose} />
      <Bar x={12} y={48} width={9} height={18} color={gold} />
    </>
  );
}

function MonthLayout() {
  return <MonthGrid x={-22} y={8} width={44} height={52} />;
}

function ListLayout() {
  return [blue, rose, green, gold].map((color, index) => (
    <Place key={color} y={13 + index * 14}>
      <circle cx={-16} r={4} fill={color} />
      <Bar x={-8} y={0} width={index % 2 ? 20 : 28} height={4} />
    </Place>
  ));
}

const VIEWS = [
  { x: 60, Layout: DayLayout, iconPath: 'M-6-6H6V6H-6Z' },
  { x: 120, Layout: WeekLayout, iconPath: 'M-9-6V6M-3-6V6M3-6V6M9-6V6' },
  { x: 180, Layout: MonthLayout, iconPath: 'M-9-7H9V7H-9ZM-3-7V7M3-7V7M-9 0H9', isSelected: true },
  { x: 240, Layout: ListLayout, iconPath: 'M-9-6h.1M-4-6H9M-9 0h.1M-4 0H9M-9 6h.1M-4 6H9' },
];

export function Picture() {
  return (
    <Backdrop area={area} color="#FDF0DC" groundColor="#F5E0BE">
      <rect x={26} y={78} width={248} height={38} rx={12} fill={COLORS.accentTint} {...OUTLINE} />
      {VIEWS.map(({ x, Layout, iconPath, isSelected }) => (
        <Place key={x} x={x}>
          {isSelected && <rect x={-28} y={82} width={56} height={30} rx={9} fill={accent} />}
          <Place y={98}>
            <path d={iconPath} {...createLine(isSelected ? '#FFFFFF' : '#8C7A72', 2.2)} />
          </Place>
          <Place y={128}>
            <Card x={-26} y={0} width={52} height={68} />
            <Layout />
            {isSelected && (
              <>
                <rect x={-26} width={52} height={68} rx={10} {...createLine(accent, 3.4)} />
                <path d="M-6-1L0-7L6-1Z" fill={accent} {...createStroke(accent, 2)} />
              </>
            )}
          </Place>
        </Place>
      ))}
      <Shiratama x={104} y={78} scale={0.3} gaze="downLeft" leftWing="spread" mirrored />
      <Kinako x={180} y={76} scale={0.52} pose="peeking" expression="wink" headTilt={5} />
    </Backdrop>
  );
}
