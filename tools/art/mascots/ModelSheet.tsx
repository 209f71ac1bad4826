import { createLine, KINAKO_OUTLINE, OUTLINE_COLOR, SakuraBlossom, SHIRATAMA_OUTLINE, type Area } from '../scenery';
import { EXPRESSIONS } from './face';
import { Kinako, type KinakoProps } from './Kinako';
import type { Outfit } from './kinakoClothes';
import { Shiratama, type ShiratamaProps } from './Shiratama';

export const MODEL_SHEET_AREA: Area = { x: 0, y: 0, width: 980, height: 690 };

const KIMONO: Outfit = { kind: 'kimono', color: '#D9534F', trimColor: '#F2C35B', pattern: 'flowers' };
const YUKATA: Outfit = { kind: 'yukata', color: '#5E86C9', trimColor: '#F08C8A', pattern: 'waves' };
const COAT: Outfit = { kind: 'coat', color: '#FFD45E', trimColor: '#FFF6E6' };

const flag = <path d="M0 16V-70L-38-55L0-40" fill="#F08C8A" {...KINAKO_OUTLINE} />;
const ball = <circle cx={100} cy={160} r={22} fill="#F7A23B" {...KINAKO_OUTLINE} />;
const hat = <path d="M56 74Q100 0 144 74Q100 88 56 74Z" fill="#7FB6D9" {...SHIRATAMA_OUTLINE} />;

const KINAKO_ROWS: KinakoProps[][] = [
  [
    { pose: 'sitting' },
    { pose: 'standing' },
    { pose: 'walking' },
    { pose: 'running', expression: 'happy' },
    { pose: 'jumping', expression: 'happy' },
    { pose: 'lying', expression: 'sleepy', headTilt: -6 },
    { pose: 'peeking' },
  ],
  [
    { leftPaw: [28, 120], expression: 'happy', headTilt: 8 },
    { held: ball, leftPaw: [77, 160], rightPaw: [123, 160], expression: 'eating' },
    { pose: 'standing', leftPaw: [22, 132], leftProp: flag, expression: 'wink', headTilt: 6 },
    { gaze: 'upLeft', headTilt: 8, expression: 'surprised' },
    { expression: 'worried', leftPaw: [84, 146], rightPaw: [116, 146], headTilt: -6 },
    { pose: 'walking', mirrored: true, neckwear: { kind: 'scarf', color: '#D9534F' }, bootColor: '#5E86C9' },
    { gaze: 'up', headwear: <SakuraBlossom x={138} y={48} scale={1.6} /> },
  ],
  [
    { outfit: KIMONO },
    { outfit: KIMONO, pose: 'standing', leftPaw: [26, 128], rightPaw: [118, 160] },
    { outfit: YUKATA, pose: 'walking', mirrored: true },
    { outfit: COAT, pose: 'jumping', bootColor: '#D9534F', expression: 'happy' },
    { outfit: COAT, pose: 'running', bootColor: '#D9534F' },
    { outfit: YUKATA, pose: 'lying' },
    { outfit: KIMONO, pose: 'peeking', gaze: 'right' },
  ],
];

const SHIRATAMA_ROWS: ShiratamaProps[][] = [
  [
    {},
    { pose: 'hopping', expression: 'happy' },
    { pose: 'flying' },
    { held: ball },
    { leftWing: 'up', leftProp: flag },
    { headwear: hat, scarfColor: '#D9534F' },
    { pose: 'flying', mirrored: true, wings: 'up', beakProp: <SakuraBlossom x={-18} y={12} scale={2} /> },
  ],
  EXPRESSIONS.map((expression) => ({ expression })),
];

export function ModelSheet() {
  return (
    <>
      <rect {...MODEL_SHEET_AREA} fill="#FBF3E8" />
      <path d="M0 145H980M0 300H980M0 455H980M0 565H980M0 670H980" {...createLine(OUTLINE_COLOR, 0.5)} opacity={0.3} />
      {KINAKO_ROWS.flatMap((row, rowIndex) =>
        row.map((props, index) => (
          <Kinako key={`${rowIndex}-${index}`} x={65 + index * 140} y={145 + rowIndex * 155} scale={0.62} {...props} />
        )),
      )}
      {SHIRATAMA_ROWS.flatMap((row, rowIndex) =>
        row.map((props, index) => (
          <Shiratama
            key={`${rowIndex}-${index}`}
            x={65 + index * 140}
            y={565 + rowIndex * 105}
            scale={0.48}
            {...props}
          />
        )),
      )}
    </>
  );
}
