import { Kinako, Shiratama } from '../mascots';
import { Cloud, createLine, GroundShadow, Place, Radial } from '../scenery';
import { Backdrop } from './parts/Backdrop';
import { COLORS, OUTLINE, STATE_AREA } from './parts/style';

export const area = STATE_AREA;

function Cushion() {
  return (
    <>
      <path d="M22 118l-8-3M22 118l-7 4M178 118l8-3M178 118l7 4" {...createLine(COLORS.holiday, 2.6)} />
      <path
        d="M22 118Q28 102 46 102H154Q172 102 178 118Q174 136 150 136H50Q26 136 22 118Z"
        fill="#6C9BD9"
        {...OUTLINE}
      />
      <path d="M22 118Q28 102 46 102H154Q172 102 178 118Q160 127 100 127Q40 127 22 118Z" fill="#93BCEC" {...OUTLINE} />
    </>
  );
}

export function Picture() {
  return (
    <Backdrop area={area} color="#E1F0F8" groundColor="#CFE7C6">
      <Place x={140} y={36}>
        <circle r={8} fill="#FFD45E" />
        <Radial count={8}>
          <path d="M0-11.5V-14" {...createLine('#FFD45E', 2.2)} />
        </Radial>
      </Place>
      <Cloud x={154} y={50} scale={0.55} />
      <GroundShadow x={100} y={134} width={150} opacity={0.12} />
      <Cushion />
      <Kinako x={70} y={118} scale={0.62} pose="lying" expression="sleepy" headTilt={-7} />
      <Shiratama x={152} y={122} scale={0.31} rotation={-10} expression="sleepy" />
      <g fill="#FFFFFF" {...OUTLINE} stroke="#8DB8DC">
        <circle cx={21} cy={74} r={3} />
        <circle cx={20} cy={61} r={5} />
      </g>
    </Backdrop>
  );
}
