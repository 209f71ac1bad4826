import { Kinako, Shiratama } from '../mascots';
import { Cloud, createLine, GroundShadow, Place, Radial } from '../scenery';
import { Backdrop } from './parts/Backdrop';
import { PlannerPage } from './parts/PlannerPage';
import { COLORS, GUIDE_AREA } from './parts/style';

export const area = GUIDE_AREA;

function SyncCloud() {
  return (
    <Place x={172} y={58}>
      <Cloud scale={1.35} />
      <Place x={-2} y={-17}>
        <Radial count={2}>
          <path d="M-9-2A9.2 9.2 0 0 1 8-4.5M9-10V-4H3" {...createLine('#4A86D2', 2.6)} />
        </Radial>
      </Place>
    </Place>
  );
}

function Timeline() {
  return (
    <>
      <path d="M40 182H112" {...createLine('#9D92B8', 3)} strokeDasharray="0.1 8" />
      <path d="M122 182H204" {...createLine(COLORS.accent, 4)} />
      <path d="M122 175V189M204 175V189" {...createLine(COLORS.accent, 4)} />
    </>
  );
}

export function Picture() {
  return (
    <Backdrop area={area} color="#E6E6F7" groundColor="#D5D4EE">
      <SyncCloud />
      <path d="M148 65V78M184 65V72" {...createLine('#4A86D2', 2.6)} strokeDasharray="0.1 6" />
      <PlannerPage season="summer" x={40} y={130} scale={0.5} rotation={-9} hasEvents={false} opacity={0.22} />
      <PlannerPage season="autumn" x={86} y={128} scale={0.58} rotation={-5} hasEvents={false} opacity={0.5} />
      <PlannerPage season="winter" x={138} y={125} scale={0.66} rotation={-2} />
      <PlannerPage season="spring" x={186} y={122} scale={0.72} rotation={2} />
      <Timeline />
      <Shiratama x={78} y={78} scale={0.3} pose="flying" expression="surprised" gaze="downLeft" />
      <GroundShadow x={250} y={198} width={56} opacity={0.12} />
      <Kinako x={252} y={199} scale={0.5} gaze="left" headTilt={6} leftPaw={[26, 128]} />
    </Backdrop>
  );
}
