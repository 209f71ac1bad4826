import { Cloud, Glow, GradientPath, Place, SakuraBlossom, SakuraPetal, type Area } from '../scenery';
import { Emblem } from './Emblem';
import { Glyph } from './Glyph';

/** Android's adaptive icon grid, centred on the origin. */
export const ICON_AREA: Area = { x: -54, y: -54, width: 108, height: 108 };

/** Fits the emblem's radius of 50 inside Android's safe circle of diameter 66. */
const SAFE_SCALE = 0.65;
const SKY_COLORS = ['#58B4E6', '#A9E0F5'];

function SkyFill() {
  return (
    <>
      <GradientPath d="M-54-54H54V54H-54Z" colors={SKY_COLORS} />
      <Glow y={-6} radius={52} color="#FFFFFF" opacity={0.45} />
    </>
  );
}

export function AppIcon() {
  return (
    <>
      <SkyFill />
      <SakuraBlossom x={34} y={-33} scale={0.85} rotation={14} color="#FFE3EB" />
      <SakuraPetal x={45} y={-17} scale={0.5} rotation={50} color="#FFE3EB" />
      <Place y={9} scale={1.24}>
        <Emblem pageBottom={60} />
      </Place>
    </>
  );
}

export function AdaptiveForeground() {
  return (
    <Place scale={SAFE_SCALE}>
      <Emblem />
    </Place>
  );
}

export function AdaptiveBackground() {
  return (
    <>
      <SkyFill />
      <Cloud x={-30} y={36} scale={0.7} opacity={0.45} shadeColor="#FFFFFF" />
      <Cloud x={30} y={40} scale={0.8} opacity={0.45} shadeColor="#FFFFFF" mirrored />
      <SakuraBlossom x={18} y={-21} scale={0.45} rotation={14} color="#FFE3EB" />
    </>
  );
}

export function AdaptiveMonochrome() {
  return (
    <Place scale={SAFE_SCALE}>
      <Glyph />
    </Place>
  );
}

/** A disc, which keeps the outline visible on a dark screen and fits Android's circular splash mask. */
export function Splash() {
  return (
    <>
      <GradientPath d="M-53 0a53 53 0 0 1 106 0a53 53 0 0 1-106 0Z" colors={['#8FD0F0', '#CDECF8']} />
      <SakuraBlossom x={26} y={-31} scale={0.65} rotation={14} color="#FFE3EB" />
      <Place y={1} scale={0.96}>
        <Emblem />
      </Place>
    </>
  );
}
