import {
  BLUSH_COLOR,
  createLine,
  createStroke,
  EYE_COLOR,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  type Placement,
} from '../scenery';

/** A daruma doll, 34 points tall, with the origin at the centre of its base. Its left eye is painted first. */
export function Daruma({ color = '#D93F3A', ...placement }: Placement & { color?: string }) {
  return (
    <Place {...placement}>
      <path
        d="M0-34C10-34 13-27 14-21C19-10 16 0 6 0H-6C-16 0-19-10-14-21C-13-27-10-34 0-34Z"
        fill={color}
        {...PROP_OUTLINE}
      />
      <path d="M0-28C12-32 13-13 0-13C-13-13-12-32 0-28Z" fill="#FFE9D2" {...createStroke(OUTLINE_COLOR, 0.8)} />
      {[-4.2, 4.2].map((x) => (
        <circle key={x} cx={x} cy={-21.5} r={2.6} fill="#FFFFFF" {...createStroke(EYE_COLOR, 0.6)} />
      ))}
      <circle cx={4.2} cy={-21.5} r={1.5} fill={EYE_COLOR} />
      <path d="M-7-25Q-5-27-2.4-26M7-25Q5-27 2.4-26M-2.4-16.6Q0-14.6 2.4-16.6" {...createLine(EYE_COLOR, 1.2)} />
      <path d="M-5.8-17h.01M5.8-17h.01" {...createLine(BLUSH_COLOR, 2.8)} />
      <path
        d="M0-10V-3M-5.5-10Q-7-7-5-3.5M5.5-10Q7-7 5-3.5M-11-12Q-12-8-10-5M11-12Q12-8 10-5"
        {...createLine('#F7C94F', 1.8)}
      />
    </Place>
  );
}
