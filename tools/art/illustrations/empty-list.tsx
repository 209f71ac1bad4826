import { Kinako, Shiratama } from '../mascots';
import { createLine, GroundShadow, Place } from '../scenery';
import { Backdrop } from './parts/Backdrop';
import { Pencil } from './parts/stationery';
import { COLORS, OUTLINE, STATE_AREA } from './parts/style';

export const area = STATE_AREA;

function BlankPage() {
  return (
    <Place x={53} y={132} rotation={-3}>
      <path d="M-36-76q0-5 5-5H31q5 0 5 5V-14L22 0H-31q-5 0-5-5Z" fill={COLORS.paper} {...OUTLINE} />
      <path d="M36-14H26q-4 0-4 4V0Z" fill={COLORS.grid} {...OUTLINE} />
      <path d="M-36-68V-76q0-5 5-5H31q5 0 5 5V-68Z" fill={COLORS.green} {...OUTLINE} />
      {[-54, -38, -22].map((y) => (
        <g key={y} {...createLine('#DDD0C1', 2)}>
          <circle cx={-24} cy={y} r={3.6} />
          <path d={`M-13 ${y}H26`} strokeDasharray="4 5" />
        </g>
      ))}
    </Place>
  );
}

export function Picture() {
  return (
    <Backdrop area={area} color="#EAF4DF" groundColor="#D3E8C1">
      <GroundShadow x={53} y={133} width={80} opacity={0.12} />
      <BlankPage />
      <Shiratama x={50} y={51} scale={0.27} gaze="downLeft" mirrored />
      <GroundShadow x={147} y={135} width={62} opacity={0.12} />
      <Kinako
        x={147}
        y={136}
        pose="standing"
        expression="wink"
        headTilt={8}
        leftPaw={[20, 146]}
        leftProp={<Pencil scale={1.9} length={76} rotation={-12} />}
      />
    </Backdrop>
  );
}
