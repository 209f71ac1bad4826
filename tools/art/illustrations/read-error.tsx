import { Kinako, Shiratama } from '../mascots';
import { createLine, GroundShadow } from '../scenery';
import { Backdrop } from './parts/Backdrop';
import { LoosePage } from './parts/stationery';
import { COLORS, OUTLINE, STATE_AREA } from './parts/style';

export const area = STATE_AREA;

const TANGLE_PATH = 'M20 100C6 78 50 70 46 86C42 100 22 76 44 64M150 104C176 110 190 84 174 84C160 86 172 104 188 96';

const sweatDrop = (
  <path d="M152 56C160 68 164 80 153 81C142 80 145 68 152 56Z" fill="#A9DDF7" {...OUTLINE} strokeWidth={2.6} />
);

export function Picture() {
  return (
    <Backdrop area={area} color="#FDF0D5" groundColor="#F5DFB2">
      <path d={TANGLE_PATH} {...createLine('#DDAE5E', 2.2)} />
      <LoosePage x={40} y={44} rotation={-24} color={COLORS.blue} />
      <LoosePage x={44} y={113} rotation={-62} scale={1.1} color={COLORS.green} />
      <LoosePage x={154} y={119} rotation={68} scale={1.05} color={COLORS.gold} />
      <GroundShadow x={94} y={136} width={84} opacity={0.12} />
      <Kinako
        x={94}
        y={137}
        scale={0.62}
        expression="worried"
        headTilt={-7}
        leftPaw={[72, 164]}
        rightPaw={[128, 160]}
        held={<LoosePage x={100} y={164} scale={1.45} rotation={82} color={COLORS.rose} />}
        headwear={
          <>
            <LoosePage x={98} y={30} scale={1.4} rotation={-72} color={COLORS.blue} />
            {sweatDrop}
          </>
        }
      />
      <LoosePage x={165} y={73} scale={0.75} rotation={-8} color={COLORS.rose} />
      <Shiratama x={162} y={63} scale={0.26} pose="flying" wings="up" expression="surprised" />
    </Backdrop>
  );
}
