import { Clip, createLine, EYE_COLOR, KINAKO_OUTLINE, Place, PROP_OUTLINE, type Placement } from '../scenery';

/** Sized for a mascot's slot. */
export function WatermelonSlice(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M-34 0A34 32 0 0 0 34 0Z" fill="#5DA86B" />
      <path d="M-29 0A29 27 0 0 0 29 0Z" fill="#F4F7DC" />
      <path d="M-26 0A26 23.5 0 0 0 26 0Z" fill="#F2706F" />
      <path d="M-14 7v2M-5 14v2M0 6v2M6 14v2M14 7v2" {...createLine(EYE_COLOR, 2.6)} />
      <path d="M-34 0A34 32 0 0 0 34 0Z" fill="none" {...KINAKO_OUTLINE} />
    </Place>
  );
}

export function Watermelon(placement: Placement) {
  const outline = 'M-14-13A14 13 0 1 1 14-13A14 13 0 1 1-14-13Z';
  return (
    <Place {...placement}>
      <path d={outline} fill="#6DB877" />
      <Clip d={outline}>
        {[-20, -7, 7, 20].map((bulge) => (
          <path key={bulge} d={`M0-27Q${bulge} -13 0 1`} {...createLine('#2F6B48', 2.4)} />
        ))}
      </Clip>
      <path d={`${outline}M0-26q0-4 4-4`} fill="none" {...PROP_OUTLINE} />
    </Place>
  );
}
