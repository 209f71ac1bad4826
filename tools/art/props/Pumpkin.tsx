import { createLine, createStroke, Glow, OUTLINE_COLOR, Place, type Placement } from '../scenery';

const TONES = {
  orange: ['#DE6A24', '#F0852C', '#FAA03C'],
  cream: ['#E3C39E', '#F4DDBA', '#FFF1D6'],
  green: ['#45705A', '#588A66', '#72A274'],
} as const;

const FACE_PATH =
  'M-12-16L-7.5-23L-3.5-16ZM12-16L7.5-23L3.5-16ZM-1.6-13L0-15.6L1.6-13ZM-14-12.5Q-10-10.4-6.5-10V-7.6H-3V-9.6H3V-7.6H6.5V-10Q10-10.4 14-12.5Q11-3.6 2-3.2V-5.4H-2V-3.2Q-11-3.6-14-12.5Z';

export type PumpkinProps = Placement & {
  variety?: keyof typeof TONES;
  isCarved?: boolean;
  hasStem?: boolean;
  outlineWidth?: number;
};

/** 44 by 30 points without the stem, with the origin at the centre of its base. */
export function Pumpkin({
  variety = 'orange',
  isCarved,
  hasStem = true,
  outlineWidth = 1.2,
  ...placement
}: PumpkinProps) {
  const [shade, base, highlight] = TONES[variety];
  const lobes = [
    { cx: -11, rx: 11, ry: 13.4, fill: base },
    { cx: 11, rx: 11, ry: 13.4, fill: shade },
    { cx: -5.5, rx: 10, ry: 14.6, fill: highlight },
    { cx: 5.5, rx: 10, ry: 14.6, fill: base },
    { cx: 0, rx: 7, ry: 15, fill: highlight },
  ];
  const lobeShapes = lobes.map((lobe) => <ellipse key={lobe.cx} cy={-15} {...lobe} />);
  return (
    <Place {...placement}>
      {isCarved && <Glow y={-12} radius={40} color="#FFC45E" opacity={0.55} />}
      {hasStem && (
        <path d="M-3-28Q-2-34 1-37L5-35Q2-32 3-28Z" fill="#6E9455" {...createStroke(OUTLINE_COLOR, outlineWidth)} />
      )}
      <g {...createStroke(OUTLINE_COLOR, outlineWidth * 2)}>{lobeShapes}</g>
      <g {...createStroke(shade, 0.6)}>{lobeShapes}</g>
      <path d="M-18.5-17Q-18-22-15-24.5" {...createLine('#FFFFFF', 1.3)} opacity={0.5} />
      {isCarved && (
        <>
          <Glow y={-13} radius={19} radiusY={14} color="#FFE27A" opacity={0.6} />
          <path d={FACE_PATH} fill="#FFF5B8" {...createStroke('#A8481C', 0.8)} />
        </>
      )}
    </Place>
  );
}
