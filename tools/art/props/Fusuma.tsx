import { Kasumi } from './Kasumi';
import { Clip, createLine } from '../scenery';

interface FusumaProps {
  top: number;
  frameColor: string;
  paintingColor: string;
}

const WIDTH = 178;
const BOTTOM = 166;

/** Two sliding doors behind the title, painted faintly with mountains and mist. */
export function Fusuma({ top, frameColor, paintingColor }: FusumaProps) {
  const outline = `M-2 ${top}H${WIDTH}V${BOTTOM}H-2Z`;
  return (
    <>
      <Clip d={outline}>
        <g fill={paintingColor}>
          <path d={outline} opacity={0.1} />
          <circle cx={136} cy={78} r={15} opacity={0.22} />
          <path d="M-4 150Q20 118 44 136Q64 116 92 140Q130 104 180 134V170H-4Z" opacity={0.16} />
          <path d="M-4 156Q40 138 84 154Q130 136 180 152V170H-4Z" opacity={0.2} />
        </g>
        <Kasumi x={112} y={82} scale={0.7} color={paintingColor} opacity={0.2} />
        <Kasumi x={26} y={58} scale={0.6} color={paintingColor} opacity={0.16} />
      </Clip>
      <path d={`M88 ${top}V${BOTTOM}`} {...createLine(frameColor, 1.2)} opacity={0.35} />
      <path d={outline} {...createLine(frameColor, 2.4)} />
    </>
  );
}
