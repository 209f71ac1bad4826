import { Kinako, Shiratama } from '../mascots';
import { Border } from '../pipeline/Border';
import { Sparkle, type Area } from '../scenery';
import { Pencil } from './parts/stationery';

export const area: Area = { x: 0, y: 0, width: 120, height: 56 };

const BACKDROP_COLOR = '#FBE9DC';

export function Picture() {
  return (
    <Border color={BACKDROP_COLOR} width={1.6}>
      <path d="M2 58C2 34 14 22 30 22C40 6 66 4 84 8C106 12 118 30 118 58Z" fill={BACKDROP_COLOR} />
      <Shiratama x={23} y={60} scale={0.2} rotation={-6} gaze="right" expression="happy" wings="up" />
      <Kinako
        x={88}
        y={58.5}
        scale={0.4}
        pose="peeking"
        gaze="downLeft"
        leftPaw={[16, 100]}
        rightPaw={[152, 124]}
        leftProp={<Pencil y={-2} scale={1.4} length={68} rotation={-14} />}
      />
      <Sparkle x={34} y={22} scale={0.7} color="#F5B73B" />
    </Border>
  );
}
