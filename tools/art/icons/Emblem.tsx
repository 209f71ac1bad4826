import { Kinako, Shiratama } from '../mascots';
import { Clip, createLine, createRange, createStroke, OUTLINE_COLOR, SakuraBlossom } from '../scenery';

const OUTLINE = createStroke(OUTLINE_COLOR, 1.3);
const COLUMN_COUNT = 6;
const MARKED_DAY_INDEX = 4;

function DiaryPage({ bottom }: { bottom: number }) {
  const d = `M-32 6H32Q37 6 37 11V${bottom - 7}q0 7-7 7H-30q-7 0-7-7V11Q-37 6-32 6Z`;
  return (
    <>
      <path d={d} fill="#FFFDF9" />
      <Clip d={d}>
        <rect x={-40} y={6} width={80} height={8} fill="#DB4A78" />
        {createRange(2 * COLUMN_COUNT).map((index) => {
          const x = ((index % COLUMN_COUNT) - 2.3) * 10;
          const y = 20.4 + Math.floor(index / COLUMN_COUNT) * 8.6;
          return index === MARKED_DAY_INDEX ? (
            <SakuraBlossom key={index} x={x} y={y + 0.3} scale={0.47} color="#F0709B" />
          ) : (
            <rect key={index} x={x - 3.5} y={y - 3} width={7} height={6} rx={1.8} fill="#E8D6C2" />
          );
        })}
      </Clip>
      <path d={d} fill="none" {...OUTLINE} />
      <path d="M-37 14H37" {...createLine(OUTLINE_COLOR, 1.1)} />
      {[19, 26].map((y) => (
        <rect key={y} x={-40.4} y={y - 1.8} width={9.4} height={3.6} rx={1.8} fill="#F6C453" {...OUTLINE} />
      ))}
    </>
  );
}

/** Both mascots on a diary page. With the default `pageBottom` it fits a circle of radius 50 about the origin. */
export function Emblem({ pageBottom = 34.5 }: { pageBottom?: number }) {
  return (
    <>
      <DiaryPage bottom={pageBottom} />
      <Shiratama x={25.5} y={6.2} scale={0.19} mirrored />
      <Kinako pose="peeking" x={-12} y={8} scale={0.35} headTilt={3} />
    </>
  );
}
