import { useId } from 'react';
import { Symmetric } from '../mascots';
import { createLine, createStroke, Place } from '../scenery';

/** Mask colours. */
const SOLID = '#FFFFFF';
const CUT_OUT = '#000000';

const HEAD_PATH =
  'M100 32C132 32 153 48 160 72C163 81 169 88 168 98C166 122 136 134 100 134C64 134 34 122 32 98C31 88 37 81 40 72C47 48 68 32 100 32Z';

function KinakoGlyph() {
  return (
    <Place x={-100} y={-134}>
      <path d={HEAD_PATH} {...createLine(CUT_OUT, 14)} />
      <Symmetric>
        <path d="M41 70C35 46 37 24 46 13C51 7 58 9 64 12C76 19 86 28 92 40Z" fill={SOLID} />
      </Symmetric>
      <path d={HEAD_PATH} fill={SOLID} />
      <Symmetric>
        <path d="M52 46Q50 34 54 25Q64 29 69 35Z" fill={CUT_OUT} {...createStroke(CUT_OUT, 2)} />
        <ellipse cx={76} cy={63} rx={7.5} ry={4.5} fill={CUT_OUT} />
        <ellipse cx={70} cy={84} rx={8} ry={9} fill={CUT_OUT} />
        <path d="M100 99C98 112 88 114 83 106" {...createLine(CUT_OUT, 5.5)} />
      </Symmetric>
      <ellipse cx={100} cy={94} rx={9.5} ry={7} fill={CUT_OUT} />
    </Place>
  );
}

function ShiratamaGlyph() {
  return (
    <>
      <path d="M8-7L17-15" {...createLine(SOLID, 3.6)} />
      <path d="M0-22L-1.6-26.4M1-22L3-26" {...createLine(SOLID, 2.2)} />
      <ellipse cy={-11.6} rx={12} ry={11.6} fill={SOLID} />
      <g fill={CUT_OUT}>
        <circle cx={-5} cy={-13} r={1.9} />
        <circle cx={5} cy={-13} r={1.9} />
        <path d="M-2.2-11H2.2L0-7.4Z" />
      </g>
    </>
  );
}

function DiaryGlyph() {
  return [false, true].map((mirrored) => (
    <Place key={String(mirrored)} mirrored={mirrored}>
      <path d="M3 13Q16 6 36 9V31Q16 29 3 37Z" fill={SOLID} {...createStroke(SOLID, 3)} />
      <path d="M9 18Q18 14.5 30 15.6M9 26.5Q18 23 30 24" {...createLine(CUT_OUT, 2.8)} />
    </Place>
  ));
}

/** The emblem in one colour, for Android's themed icons. It fits a circle of radius 50 about the origin. */
export function Glyph() {
  const id = useId();
  return (
    <>
      <mask id={id}>
        <Place x={25} y={4.6}>
          <ShiratamaGlyph />
        </Place>
        <Place x={-13} y={4.8} scale={0.34}>
          <KinakoGlyph />
        </Place>
        <DiaryGlyph />
      </mask>
      <circle r={50} fill="#000000" mask={`url(#${id})`} />
    </>
  );
}
