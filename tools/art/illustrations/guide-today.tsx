import { Kinako, Shiratama } from '../mascots';
import { createLine, createStroke, GroundShadow, Place, Radial } from '../scenery';
import { Backdrop } from './parts/Backdrop';
import { Bar, Card, MonthGrid, TapRings } from './parts/controls';
import { COLORS, GUIDE_AREA } from './parts/style';

export const area = GUIDE_AREA;

function TodayButton() {
  return (
    <Place x={162} y={76}>
      <TapRings scale={1.7} />
      <rect x={-29} y={-15} width={58} height={30} rx={10} fill={COLORS.paper} {...createStroke(COLORS.accent, 2.6)} />
      <path d="M-19-5h14v13h-14ZM-19-.5h14M-15.5-8v4M-8.5-8v4" {...createLine(COLORS.accent, 1.9)} />
      <Bar x={1} y={1} width={20} color={COLORS.accent} />
    </Place>
  );
}

function TodayMarker() {
  return (
    <Place x={112} y={154}>
      <circle r={19} fill={COLORS.paper} />
      <circle r={12} fill={COLORS.accent} />
      <circle r={4} fill="#FFFFFF" />
      <Radial count={10}>
        <path d="M0-16V-20" {...createLine('#F5B73B', 2.4)} />
      </Radial>
    </Place>
  );
}

export function Picture() {
  return (
    <Backdrop area={area} color="#FCE9E6" groundColor="#F6D5CF">
      <Card x={26} y={54} width={172} height={140} />
      <rect x={35} y={63} width={88} height={26} rx={9} fill={COLORS.accentTint} />
      {[42, 62, 82, 102].map((x) => (
        <Bar key={x} x={x} y={76} width={13} height={4} />
      ))}
      <MonthGrid x={34} y={98} width={156} height={90} hasEvents={false} />
      <Bar x={69} y={112} width={23} color={COLORS.blue} />
      <Bar x={38} y={157} width={23} color={COLORS.green} />
      <Bar x={163} y={179} width={23} color={COLORS.gold} />
      <TodayButton />
      <TodayMarker />
      <path d="M166 100Q168 140 146 148" {...createLine(COLORS.accent, 4)} strokeDasharray="1 8" />
      <path d="M137 151L146 141L150 154Z" fill={COLORS.accent} {...createStroke(COLORS.accent, 3)} />
      <Shiratama x={162} y={61} scale={0.32} wings="up" expression="happy" />
      <GroundShadow x={240} y={200} width={66} opacity={0.12} />
      <Kinako
        x={240}
        y={201}
        scale={0.6}
        pose="standing"
        gaze="left"
        expression="wink"
        headTilt={5}
        leftPaw={[18, 140]}
      />
    </Backdrop>
  );
}
