import { createLine, createRange, GradientPath, Place, type Placement } from '../../scenery';
import { COLORS, OUTLINE } from './style';

const PAGE_PATH = 'M0-8C24-22 56-20 88-16L100-74C68-78 24-78 0-62Z';
const DAY_COLORS: Partial<Record<number, string>> = {
  1: COLORS.rose,
  7: COLORS.blue,
  8: COLORS.gold,
  14: COLORS.green,
};

function DiaryHalf({ dayOffset }: { dayOffset: number }) {
  return (
    <>
      <path d="M0 3H10Q14-3 22-3H92Q98-3 99-8L110-64Q111-70 104-70L0-58Z" fill={COLORS.accent} {...OUTLINE} />
      <path d="M0-3C24-14 58-11 93-9L104-68L0-62Z" fill="#F1E4D2" {...OUTLINE} />
      <GradientPath d={PAGE_PATH} colors={['#F6EADA', COLORS.paper, COLORS.paper, COLORS.paper]} direction="right" />
      <path d={PAGE_PATH} fill="none" {...OUTLINE} />
      {createRange(12).map((index) => {
        const column = index % 4;
        const row = Math.floor(index / 4);
        const x = 15 + column * (19 - row * 0.7);
        const y = -62 + row * 13.5 - Math.sqrt(column) * 3.4;
        const fill = DAY_COLORS[index + dayOffset] ?? '#EFE3D5';
        return <rect key={index} x={x} y={y} width={14.5} height={10} rx={3} fill={fill} />;
      })}
    </>
  );
}

/** 220 by 80 points, with the origin at the foot of its spine. */
export function OpenDiary(placement: Placement) {
  return (
    <Place {...placement}>
      <Place mirrored>
        <DiaryHalf dayOffset={0} />
      </Place>
      <DiaryHalf dayOffset={5} />
      <path d="M-3-9H4L8 11L3 8L-1 12Z" fill={COLORS.gold} {...OUTLINE} />
      <path d="M0-62V-9" {...createLine(OUTLINE.stroke, 1.7)} />
    </Place>
  );
}
