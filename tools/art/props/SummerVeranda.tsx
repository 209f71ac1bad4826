import {
  createLine,
  createRange,
  createStroke,
  GradientPath,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  Radial,
  type Placement,
} from '../scenery';

/** A glass furin with a painted goldfish. The origin is at the top of the bell. */
export function WindChime(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M0-90V0M0 14L4 28" {...createLine('#C9504A', 1)} />
      <path d="M-8 19C-16 11-11 0 0 0S16 11 8 19Z" fill="#EAFBFF" {...createStroke(OUTLINE_COLOR, 1.2)} />
      <path d="M-10 15Q-5 13 0 15T10 15L7.6 18.4H-7.6Z" fill="#7CC6EE" />
      <path d="M-5 9Q-2 5 2 8.5L6 6L5 9.5L6 12L2 10Q-2 13-5 9Z" fill="#EE5A4F" />
      <path d="M-8 8Q-7 4-3 3" {...createLine('#FFFFFF', 1.4)} />
      <path d="M0 28L8 25Q12 37 21 44L14 49Q4 41 0 28Z" fill="#FF9DB0" {...createStroke(OUTLINE_COLOR, 1)} />
      <path d="M-16 9Q-18 14-15 19M-20 7Q-23 14-19 22" {...createLine('#FFFFFF', 1.2)} />
    </Place>
  );
}

/** A kayari-buta, the ceramic pig that holds a mosquito coil. The origin is between its feet. */
export function MosquitoCoilPig(placement: Placement) {
  const glaze = { fill: '#FFF3E2', ...PROP_OUTLINE };
  return (
    <Place {...placement}>
      <path d="M-7-5V0H-2V-5M6-5V0H11V-5M-4-23Q3-34 10-23" fill="none" {...PROP_OUTLINE} />
      <path d="M-12-19C-4-27 17-27 17-13S-4 0-12-6Z" {...glaze} />
      <path d="M3-24Q16-23 16.3-13Q13-10 11-15Q7-12 6-18Q2-18 3-24Z" fill="#6DB59A" />
      <path d="M-5-22L-2-28L2-22" {...glaze} />
      <ellipse cx={-12} cy={-12.5} rx={5} ry={7} fill="#6A5148" {...PROP_OUTLINE} />
      <path d="M-12-12.5q1.5-1.5 0-2.5q-3 0-2 4q3 3 4.5-1.5" {...createLine('#8FD39A', 1)} />
      <circle cx={-3} cy={-16} r={1.4} fill={OUTLINE_COLOR} />
    </Place>
  );
}

export function MorningGlory({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <Radial count={5}>
        <circle cy={-3.6} r={7.4} fill={color} />
      </Radial>
      <Radial count={5}>
        <path d="M-2-2L0-10L2-2Z" fill="#FFFFFF" opacity={0.8} />
      </Radial>
      <circle r={3.6} fill="#FFFFFF" />
      <circle r={1.3} fill="#F6DC7A" />
    </Place>
  );
}

export function MorningGloryLeaf({ color, ...placement }: Placement & { color: string }) {
  return (
    <Place {...placement}>
      <path d="M0-5C-5-11-12-5-11 2L-5 1Q-4 8 0 12Q4 8 5 1L11 2C12-5 5-11 0-5Z" fill={color} />
      <path d="M0-4V8M0-4L-7-1M0-4L7-1" {...createLine('#D9F2B8', 0.6)} opacity={0.7} />
    </Place>
  );
}

/** A backlit reed blind that hangs from the top of the canvas and ends in a roll. */
export function Sudare({ x, width, height }: { x: number; width: number; height: number }) {
  const reeds = createRange(Math.floor(height / 3)).map((index) => `M0 ${index * 3}h${width}`);
  return (
    <Place x={x}>
      <GradientPath d={`M0 0H${width}V${height}H0Z`} colors={['#FDF0C8', '#FFF7D8', '#EAF2BE']} />
      <path d={reeds.join('')} stroke="#EBD5A2" strokeWidth={0.7} opacity={0.6} />
      <path d={`M16 0V${height}M${width / 2} 0V${height}M${width - 28} 0V${height}`} stroke="#BFD9A0" strokeWidth={4} />
      <rect y={height - 1} width={width + 2} height={8} rx={4} fill="#E6C486" />
      <path d={`M0 ${height + 2}h${width}M0 ${height + 4.6}h${width}`} stroke="#C9A263" strokeWidth={0.6} />
    </Place>
  );
}
