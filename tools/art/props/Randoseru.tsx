import { createLine, KINAKO_OUTLINE, Place } from '../scenery';

const LEATHER_COLOR = '#DE4640';

/** A school satchel seen from the side, for Kinako's `clothes` slot in the walking pose. */
export function Randoseru() {
  return (
    <>
      <Place x={142} y={184} rotation={5}>
        <g {...KINAKO_OUTLINE}>
          <path d="M0-54Q0-68 20-68Q48-68 50-40V-6Q50 0 44 0H0Z" fill="#C23534" />
          <path d="M-2-56Q0-74 26-73Q66-72 67-36L66-8Q65 2 55 2H44Q38 2 38-6V-38Q37-60 16-59Z" fill={LEATHER_COLOR} />
          <rect x={46} y={-10} width={13} height={12} rx={3} fill="#F7CF5C" strokeWidth={2.4} />
          <path d="M26-40V-30" fill="none" strokeWidth={2.4} />
          <path d="M20-27L26-32L32-27V-12H20Z" fill="#FFE9A8" strokeWidth={2.4} />
        </g>
        <path d="M44-14V-40Q43-58 32-63" {...createLine('#FFC9B8', 1.6)} strokeDasharray="3 4" />
        <path d="M48-62Q59-54 60-36" {...createLine('#FFFFFF', 4)} opacity={0.75} />
      </Place>
      <g fill={LEATHER_COLOR} {...KINAKO_OUTLINE} strokeWidth={2.4}>
        <path d="M120 128Q116 160 143 176L145 166Q128 154 131 126Z" />
        <path d="M80 128Q82 158 52 174L52 164Q71 152 69 126Z" />
      </g>
    </>
  );
}
