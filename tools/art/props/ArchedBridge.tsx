import {
  Blur,
  createLine,
  createRange,
  createStroke,
  getCurvePoint,
  Glow,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  type Placement,
  type Point,
} from '../scenery';

const VERMILION = '#E2502F';
const BRIDGE_ARC: [Point, Point, Point] = [
  [150, 204],
  [276, 160],
  [402, 204],
];

/** A railing post with a bronze giboshi finial. */
function BridgePost(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-3 2V-26H3V2Z" fill={VERMILION} {...PROP_OUTLINE} />
      <path
        d="M-3.4-25V-29H-2C-6-32-3-35 0-38C3-35 6-32 2-29H3.4V-25Z"
        fill="#EDC05C"
        {...createStroke(OUTLINE_COLOR, 1.1)}
      />
    </Place>
  );
}

function BridgeBeam({ offsetY, width, color }: { offsetY: number; width: number; color: string }) {
  const [start, control, end] = BRIDGE_ARC;
  const d = `M${start}Q${control} ${end}`;
  return (
    <Place y={offsetY}>
      <path d={d} {...createLine(OUTLINE_COLOR, width + 2.4)} />
      <path d={d} {...createLine(color, width)} />
    </Place>
  );
}

/** A vermilion arched bridge in canvas coordinates, from x 150 to 402, with its deck peaking at y 182. */
export function ArchedBridge() {
  return (
    <>
      <Blur radius={2}>
        <path d="M180 208Q276 222 372 208" {...createLine(VERMILION, 7)} opacity={0.5} />
      </Blur>
      <Glow x={276} y={200} radius={100} radiusY={12} color="#2F6F76" opacity={0.6} />
      <path d="M214 192V214M338 192V214" {...createLine('#8E3428', 6)} />
      {createRange(15).map((index) => {
        const [x, y] = getCurvePoint(...BRIDGE_ARC, (index + 0.5) / 15);
        return <path key={index} d={`M${x} ${y}v-20`} {...createLine('#B83A28', 2)} />;
      })}
      <BridgeBeam offsetY={-11} width={1.6} color={VERMILION} />
      <BridgeBeam offsetY={-21} width={3} color={VERMILION} />
      {[0.02, 0.9].map((ratio) => {
        const [x, y] = getCurvePoint(...BRIDGE_ARC, ratio);
        return <BridgePost key={ratio} x={x} y={y} />;
      })}
      <BridgeBeam offsetY={1} width={6} color="#E9C596" />
      <BridgeBeam offsetY={8} width={6} color={VERMILION} />
      {createRange(9).map((index) => {
        const [x, y] = getCurvePoint(...BRIDGE_ARC, (index + 0.5) / 9);
        return <circle key={index} cx={x} cy={y + 8} r={1.3} fill="#FFD873" />;
      })}
    </>
  );
}
