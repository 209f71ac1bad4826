import {
  Cloud,
  createLine,
  Foliage,
  GradientPath,
  MountFuji,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  SakuraBlossom,
  Scatter,
} from '../../scenery';
import { MapleLeaf, Snowflake, Sunflower } from './seasonMotifs';

// Each scene covers a circle of radius 50 about its origin.

const SQUARE_PATH = 'M-50-50H50V50H-50Z';
const HILL_PATH = 'M-50 26Q-20 14 8 22T50 20V50H-50Z';
const CROWN_AREA = { x: -28, y: -32, width: 56, height: 34 };

function BroadTree({ seed, colors }: { seed: number; colors: readonly string[] }) {
  return (
    <>
      <path d="M-7 35Q-2 22-4 8L-16-4L-12-7L0 2L11-9L15-5L4 9Q3 24 8 35Z" fill="#96705D" />
      <Foliage seed={seed} x={0} y={-13} width={76} height={50} colors={colors} />
    </>
  );
}

export function SpringScene() {
  return (
    <>
      <GradientPath d={SQUARE_PATH} colors={['#C4E4F7', '#FFF1EE']} />
      <GradientPath d={HILL_PATH} colors={['#BEE09F', '#94C97F']} />
      <BroadTree seed={3} colors={['#EC9AB6', '#F6B8CB', '#FCD7E2']} />
      <Scatter seed={2} count={9} area={CROWN_AREA} scaleRange={[0.4, 0.65]} maxRotation={40}>
        <SakuraBlossom />
      </Scatter>
      <SakuraBlossom x={-20} y={32} scale={0.4} />
      <SakuraBlossom x={19} y={35} scale={0.4} />
    </>
  );
}

export function SummerScene() {
  return (
    <>
      <GradientPath d={SQUARE_PATH} colors={['#5DB6EE', '#D6F2FC']} />
      <Cloud x={14} y={12} scale={1.3} />
      <GradientPath d="M-50 10H50V50H-50Z" colors={['#3F9FD8', '#8CDDE0']} />
      <path d="M14 17h12M30 23h10M-44 17h9" {...createLine('#FFFFFF', 1.4)} />
      <path d="M-50 34Q-10 24 50 38V50H-50Z" fill="#7CC489" />
      <path d="M-14-10V44M18 12V46" {...createLine('#4C9A5E', 2.8)} />
      <path
        d="M-14 28Q-30 28-32 14Q-16 14-14 28Q-12 17 1 17Q-1 31-14 30ZM18 38Q20 28 31 28Q29 39 18 38Z"
        fill="#4C9A5E"
      />
      <Sunflower x={-14} y={-12} scale={1.75} />
      <Sunflower x={18} y={12} scale={1.15} rotation={15} />
    </>
  );
}

export function AutumnScene() {
  return (
    <>
      <GradientPath d={SQUARE_PATH} colors={['#FFD596', '#FFF3D8']} />
      <GradientPath d={HILL_PATH} colors={['#EBC674', '#D9A257']} />
      <BroadTree seed={8} colors={['#CF4A35', '#E8703F', '#F59A4B']} />
      <Scatter seed={6} count={7} area={CROWN_AREA} scaleRange={[0.45, 0.65]} maxRotation={50}>
        <MapleLeaf color="#FFD56B" />
      </Scatter>
      <MapleLeaf x={-22} y={30} scale={0.55} rotation={-40} />
      <MapleLeaf x={21} y={32} scale={0.55} rotation={50} />
    </>
  );
}

function Snowman() {
  return (
    <>
      <path d="M-12-18L-23-26M12-18L23-26" {...createLine(OUTLINE_COLOR, 1.6)} />
      <g {...PROP_OUTLINE}>
        <ellipse cy={-13} rx={16} ry={14} fill="#FFFFFF" />
        <ellipse cy={-34} rx={12.5} ry={11} fill="#FFFFFF" />
        <path d="M-11-27Q0-22 11-27V-22L8-21L9-12H3V-20Q-4-19-11-22Z" fill="#E2555A" />
        <path d="M-8-43L-4-54L7-52L8-42Z" fill="#5E86C9" />
      </g>
      <path d="M-4.5-35v.6M4.5-35v.6" {...createLine(OUTLINE_COLOR, 2.6)} />
      <circle cy={-31.5} r={1.8} fill="#F5933B" />
    </>
  );
}

export function WinterScene() {
  return (
    <>
      <GradientPath d={SQUARE_PATH} colors={['#7F8DD6', '#D5DCF7']} />
      <MountFuji x={-22} y={24} scale={0.5} colors={['#6C7CC4', '#A9B6E8']} />
      <GradientPath d={HILL_PATH} colors={['#FFFFFF', '#D5DFF5']} />
      <Scatter seed={4} count={18} area={{ x: -46, y: -46, width: 92, height: 62 }} scaleRange={[0.6, 1.2]}>
        <circle r={1.6} fill="#FFFFFF" />
      </Scatter>
      <Snowflake x={-17} y={-27} scale={0.8} />
      <Place x={12} y={34}>
        <Snowman />
      </Place>
    </>
  );
}
