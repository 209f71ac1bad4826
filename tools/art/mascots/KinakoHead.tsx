import type { ReactNode } from 'react';
import { BLUSH_COLOR, Clip, createLine, EYE_COLOR, KINAKO_OUTLINE } from '../scenery';
import { Eyes, GAZE_OFFSETS, type Expression, type Gaze } from './face';
import { KINAKO_COLORS, Symmetric } from './model';

const { fur, cream, highlight, innerEar, tongue } = KINAKO_COLORS;

const HEAD_PATH =
  'M100 32C132 32 153 48 160 72C163 81 169 88 168 98C166 122 136 134 100 134C64 134 34 122 32 98C31 88 37 81 40 72C47 48 68 32 100 32Z';
const MUZZLE_PATH = 'M20 100C38 90 54 93 68 97C80 99 84 82 100 82C116 82 120 99 132 97C146 93 162 90 180 100V160H20Z';

function Mouth({ expression }: { expression: Expression }) {
  switch (expression) {
    case 'happy':
    case 'wink':
      return (
        <>
          <path d="M91 106C92 120 108 120 109 106C105 107 102 105 100 102C98 105 95 107 91 106Z" fill={tongue} />
          <path d="M86 102C89 108 97 108 100 101C103 108 111 108 114 102" />
        </>
      );
    case 'surprised':
      return <path d="M100 100V105C108 105 108 119 100 119C92 119 92 105 100 105" fill={tongue} />;
    case 'worried':
      return <path d="M100 100V105M91 111Q100 101 109 111" />;
    case 'eating':
      return (
        <>
          <path d="M102 106C103 118 117 115 112 104Q107 109 102 106Z" fill={tongue} strokeWidth={2.4} />
          <path d="M86 102C89 109 97 108 100 101C103 108 111 109 114 102" />
        </>
      );
    case 'smile':
    case 'sleepy':
      return <path d="M88 103C91 109 98 108 100 101C102 108 109 109 112 103" />;
  }
}

interface KinakoHeadProps {
  expression: Expression;
  gaze: Gaze;
  tilt: number;
  headwear?: ReactNode;
  hidesEars?: boolean;
}

export function KinakoHead({ expression, gaze, tilt, headwear, hidesEars }: KinakoHeadProps) {
  const [gazeX, gazeY] = GAZE_OFFSETS[gaze];
  const faceTransform = `translate(${gazeX} ${gazeY})`;
  const browY = expression === 'surprised' ? 63 : 67;
  const browRotation = expression === 'worried' ? -26 : 8;
  return (
    <g transform={`rotate(${tilt} 100 124)`}>
      {!hidesEars && (
        <g transform={`translate(${gazeX * -0.1} ${Math.max(0, gazeY * -0.4)})`}>
          <Symmetric>
            <path d="M46 64C39 46 40 26 48 15C52 10 58 11 63 14C74 21 84 30 89 40Z" fill={fur} {...KINAKO_OUTLINE} />
            <path d="M53 50C49 41 50 31 54 24C61 28 68 33 72 39Z" fill={innerEar} />
          </Symmetric>
        </g>
      )}
      <path d={HEAD_PATH} fill={fur} />
      <Clip d={HEAD_PATH}>
        <path d="M60 50C72 40 90 37 104 38" {...createLine(highlight, 6)} opacity={0.8} />
        <g transform={faceTransform}>
          <path d={MUZZLE_PATH} fill={cream} />
          <Symmetric>
            <ellipse cx={55} cy={105} rx={10} ry={6.5} fill={BLUSH_COLOR} opacity={0.75} />
            <ellipse rx={7} ry={4.6} fill={cream} transform={`translate(76 ${browY}) rotate(${browRotation})`} />
          </Symmetric>
        </g>
      </Clip>
      <path d={HEAD_PATH} fill="none" {...KINAKO_OUTLINE} />
      <g transform={faceTransform}>
        <Eyes expression={expression} y={86} spacing={56} radius={5.8} strokeWidth={3.2} />
        <g fill="none" {...KINAKO_OUTLINE}>
          <Mouth expression={expression} />
        </g>
        <path d="M93 92C95 88.5 105 88.5 107 92C108 96 103 100 100 100C97 100 92 96 93 92Z" fill={EYE_COLOR} />
      </g>
      {headwear}
    </g>
  );
}
