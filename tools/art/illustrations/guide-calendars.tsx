import { Kinako, Shiratama } from '../mascots';
import { createLine, GroundShadow, Place } from '../scenery';
import { Backdrop } from './parts/Backdrop';
import { Bar, Card, TapRings, Toggle } from './parts/controls';
import { COLORS, GUIDE_AREA } from './parts/style';

export const area = GUIDE_AREA;

const CALENDARS = [
  { y: 84, color: COLORS.rose, titleWidth: 62, isOn: true },
  { y: 114, color: COLORS.gold, titleWidth: 44, isOn: false },
  { y: 144, color: COLORS.blue, titleWidth: 68, isOn: true },
  { y: 174, color: COLORS.green, titleWidth: 52, isOn: true },
];

export function Picture() {
  return (
    <Backdrop area={area} color="#EAF4DF" groundColor="#D3E8C1">
      <Card x={26} y={65} width={174} height={128} />
      <path d="M58 99H190M58 129H190M58 159H190" {...createLine(COLORS.grid, 1.2)} />
      {CALENDARS.map(({ y, color, titleWidth, isOn }) => (
        <Place key={y} y={y}>
          <Place opacity={isOn ? 1 : 0.45}>
            <circle cx={45} r={8} fill={color} />
            <Bar x={61} y={0} width={titleWidth} height={7} />
          </Place>
          <Toggle x={170} isOn={isOn} />
        </Place>
      ))}
      <TapRings x={186} y={144} />
      <Shiratama x={84} y={65} scale={0.33} gaze="downLeft" leftWing="spread" mirrored />
      <GroundShadow x={240} y={200} width={66} opacity={0.12} />
      <Kinako x={240} y={201} scale={0.6} pose="standing" gaze="left" headTilt={7} leftPaw={[14, 120]} />
    </Backdrop>
  );
}
