import { Kinako, Shiratama } from '../mascots';
import { GroundShadow } from '../scenery';
import { Backdrop } from './parts/Backdrop';
import { Arrow, TapRings } from './parts/controls';
import { PlannerPage } from './parts/PlannerPage';
import { COLORS, GUIDE_AREA } from './parts/style';

export const area = GUIDE_AREA;

export function Picture() {
  return (
    <Backdrop area={area} color="#E4F1F9" groundColor="#D3E9CB">
      <PlannerPage season="winter" x={58} y={112} scale={0.78} rotation={-9} />
      <PlannerPage season="summer" x={206} y={98} scale={0.78} rotation={9} />
      <PlannerPage season="spring" x={130} y={96} scale={1.08} rotation={-2} />
      <Shiratama x={58} y={63} scale={0.29} rotation={-9} expression="happy" wings="up" mirrored />
      <Arrow x={110} y={187} length={44} mirrored />
      <Arrow x={150} y={187} length={44} />
      <TapRings x={130} y={187} scale={0.9} />
      <circle cx={130} cy={187} r={7} fill={COLORS.accent} />
      <GroundShadow x={238} y={200} width={56} opacity={0.12} />
      <Kinako x={240} y={201} pose="walking" expression="happy" leftPaw={[24, 128]} headTilt={8} />
    </Backdrop>
  );
}
