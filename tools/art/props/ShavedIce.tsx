import { Clip, createLine, createStroke, OUTLINE_COLOR, Place, PROP_OUTLINE, type Placement } from '../scenery';

const ICE_PATH = 'M-16-13Q-19-19-14-22Q-15-28-9-31Q-8-37-2-38Q4-40 7-34Q13-32 13-26Q18-22 16-17L16-13Z';

/** Kakigori in a frilled glass bowl, 39 points tall, with the origin under its foot. */
export function ShavedIce({ syrupColor, ...placement }: Placement & { syrupColor: string }) {
  return (
    <Place {...placement}>
      <path d={ICE_PATH} fill="#FFFFFF" />
      <Clip d={ICE_PATH}>
        <path d="M-20-42H20V-24Q12-16 8-23Q4-14-1-22Q-6-17-9-24Q-14-21-20-27Z" fill={syrupColor} opacity={0.35} />
        <path d="M-20-42H20V-28Q11-21 8-28Q4-19-1-27Q-6-22-8-29Q-14-26-20-32Z" fill={syrupColor} />
        <path d="M-5-32l2-2M3-32h.01M-10-18h.01" {...createLine('#FFFFFF', 1.4)} />
      </Clip>
      <path d={ICE_PATH} fill="none" {...PROP_OUTLINE} />
      <path d="M-8 0L-3-5H3L8 0Z" fill="#9FD8F0" {...PROP_OUTLINE} />
      <path
        d="M-19-15Q-14-12-10-15Q-5-12 0-15Q5-12 10-15Q14-12 19-15C15-1-15-1-19-15Z"
        fill="#9FD8F0"
        {...PROP_OUTLINE}
      />
      <path d="M-12-10Q-9-7-5-7" {...createLine('#FFFFFF', 1.3)} />
    </Place>
  );
}

/** The shaved ice banner: the kanji for ice over a wave. The origin is at the centre of its rod. */
export function IceBanner(placement: Placement) {
  return (
    <Place {...placement}>
      <path d="M0-90V-10L-13 0M0-10L13 0" {...createLine('#9A7A5A', 0.8)} />
      <path d="M-15 0H15V36H-15Z" fill="#FFFFFF" />
      <path d="M-15 29Q-11 23-7 26Q-9 30-4 30Q0 23 5 26Q3 30 8 30Q11 24 15 25V36H-15Z" fill="#3E86D8" />
      <path
        d="M0 5V22L-2.6 20.6M-8 6.4L-5 8.6M-9.4 12.4H-3.6Q-5 18-9.6 20.6M8 8L3 12.4M.6 9.6Q3 17 9.8 20.4"
        {...createLine('#E23F3A', 2.2)}
      />
      <path d="M-15 0V36H15V0" {...createLine(OUTLINE_COLOR, 1)} />
      <path d="M-17 0H17" {...createLine(OUTLINE_COLOR, 2)} />
    </Place>
  );
}

/** A hand-cranked cast-iron ice shaver, 66 points tall, with the origin under its base. */
export function IceShaver(placement: Placement) {
  const iron = { fill: '#3E86B8', ...PROP_OUTLINE };
  return (
    <Place {...placement}>
      <path d="M-23-3V-48Q-23-64-8-64H8Q23-64 23-48V-3H17V-48Q17-57 8-57H-8Q-17-57-17-48V-3Z" {...iron} />
      <path d="M0-58V-52M-7-53H7" {...createLine(OUTLINE_COLOR, 2.2)} />
      <rect x={-11} y={-52} width={22} height={13} rx={2} fill="#DDF5FF" {...PROP_OUTLINE} />
      <path d="M-7-44l4-5M-2-44l2-2.5" {...createLine('#FFFFFF', 1.4)} />
      <rect x={-25} y={-40} width={50} height={6} rx={2} {...iron} />
      <rect x={-27} y={-4} width={54} height={4} rx={2} {...iron} />
      <path d="M-2-31h.01M3-29h.01M-5-27h.01M7-26h.01" {...createLine('#FFFFFF', 2)} />
      <ShavedIce y={-4} scale={0.62} syrupColor="#7ED37A" />
      <Place x={25} y={-57}>
        <circle r={10} {...createLine(OUTLINE_COLOR, 5)} />
        <path d="M-7-7L7 7M7-7L-7 7" {...createLine(OUTLINE_COLOR, 1.6)} />
        <circle r={10} {...createLine('#E8605A', 2.6)} />
        <path d="M-2-10V-19" {...createLine(OUTLINE_COLOR, 4.4)} />
        <path d="M-2-10V-19" {...createLine('#F2C35B', 2.2)} />
        <circle r={2.4} fill="#F2C35B" {...createStroke(OUTLINE_COLOR, 1)} />
      </Place>
    </Place>
  );
}
