import { createLine, createStroke, Place, type Placement } from '../scenery';

/** An akatombo seen from above, 26 points long, heading up. */
export function RedDragonfly(placement: Placement & { opacity?: number }) {
  return (
    <Place {...placement}>
      {[false, true].map((mirrored) => (
        <Place key={String(mirrored)} mirrored={mirrored}>
          <g fill="#FFFBF0" fillOpacity={0.9} {...createStroke('#9A4438', 0.6)}>
            <path d="M1-3C8-9 17-8 16-5S6-2 1-3Z" />
            <path d="M1-1C8-2 16-1 14.5 2S5 3 1-1Z" />
          </g>
          <path d="M12-6.4h2M11.5 .4l1.6 .4" {...createLine('#9A4438', 1)} />
        </Place>
      ))}
      <path d="M-2-5H2L1 16Q0 17.5-1 16Z" fill="#DB3328" {...createStroke('#8A2A24', 0.5)} />
      <path d="M-1.4-6.6h.01M1.4-6.6h.01" {...createLine('#7A2A26', 3.6)} />
    </Place>
  );
}
