import { Clip, GradientPath, Place, SakuraBlossom, type Placement } from '../../scenery';
import { Bar, Card, MonthGrid } from './controls';
import { MapleLeaf, Snowflake, Sunflower } from './seasonMotifs';
import { COLORS, OUTLINE } from './style';

const SEASONS = {
  spring: { skyColor: '#F9B9CC', hillColor: '#B4D996', motif: <SakuraBlossom scale={1.2} /> },
  summer: { skyColor: '#8CCDF2', hillColor: '#7CC489', motif: <Sunflower /> },
  autumn: { skyColor: '#FFD08F', hillColor: '#E5A565', motif: <MapleLeaf /> },
  winter: { skyColor: '#A3AFE6', hillColor: '#E6ECFA', motif: <Snowflake /> },
};

const PAGE_AREA = { x: -45, y: -62, width: 90, height: 124 };

type PlannerPageProps = Placement & { season: keyof typeof SEASONS; hasEvents?: boolean; opacity?: number };

/** A month page of 90 by 124 points, centred on its origin. */
export function PlannerPage({ season, hasEvents, ...placement }: PlannerPageProps) {
  const { skyColor, hillColor, motif } = SEASONS[season];
  return (
    <Place {...placement}>
      <Card {...PAGE_AREA} />
      <Clip d="M-45-18V-52q0-10 10-10H35q10 0 10 10V-18Z">
        <GradientPath d="M-45-62H45V0H-45Z" colors={[skyColor, skyColor, COLORS.paper]} />
        <path d="M-45-26Q-20-35 4-27T45-29V0H-45Z" fill={hillColor} />
      </Clip>
      <Bar x={-35} y={-47} width={26} height={7} color="#FFFFFF" />
      <Place x={24} y={-43}>
        {motif}
      </Place>
      <MonthGrid x={-38} y={-11} width={76} height={66} hasEvents={hasEvents} />
      <rect {...PAGE_AREA} rx={10} fill="none" {...OUTLINE} />
    </Place>
  );
}
