import { Steam } from './Steam';
import {
  Clip,
  createLine,
  createRange,
  createStroke,
  OUTLINE_COLOR,
  Place,
  PROP_OUTLINE,
  type Placement,
} from '../scenery';

/** A bud and two leaves of new tea, 22 points tall, with the origin at the stem. */
export function TeaShoot({ color = '#A5D052', ...placement }: Placement & { color?: string }) {
  return (
    <Place {...placement}>
      <g fill={color} {...createStroke('#5A8F38', 0.7)}>
        <path d="M0 0V-11Q-3-16 0-22Q3-16 0-11" />
        <path d="M0-4C-8-3-12-9-13-15C-6-15-1-11 0-4L-9-12M0-7C7-7 10-12 11-18C5-17 1-13 0-7L7-14" />
      </g>
    </Place>
  );
}

/** A rice cake folded in an oak leaf, 30 points wide, with the origin at its base. */
export function KashiwaMochi({ mochiColor = '#FFFDF6', ...placement }: Placement & { mochiColor?: string }) {
  const outline = createStroke(OUTLINE_COLOR, 1.2);
  return (
    <Place {...placement}>
      <path
        d="M-14-8Q-19-14-13-17Q-14-24-7-23Q-4-29 1-25Q7-28 9-22Q16-22 15-15Q19-11 14-7Z"
        fill="#68A04C"
        {...outline}
      />
      <path d="M-14-5C-20-27 20-27 14-5Q0 2-14-5Z" fill={mochiColor} {...outline} />
      <path
        d="M-9 1Q-18-1-16-8Q-13-10-10-6Q-7-11-3-7Q1-12 4-8Q8-13 11-9Q16-13 17-8Q17 1 9 1Z"
        fill="#74A84C"
        {...outline}
      />
      <path d="M-13-2Q0-1 14-5M-5-2L-6-5M1-2V-6M7-3L8-7" {...createLine('#D2E8A4', 0.9)} />
    </Place>
  );
}

export function Yunomi(placement: Placement) {
  return (
    <Place {...placement}>
      <Steam y={-19} />
      <path d="M-8-15C-8-4-7 0-4 0H4C7 0 8-4 8-15Z" fill="#5577AE" {...PROP_OUTLINE} />
      <ellipse cy={-15} rx={8} ry={2.8} fill="#BCD860" {...PROP_OUTLINE} />
      <path d="M-4-8h.01M0-4h.01M0-9h.01M4-7h.01" {...createLine('#FFFFFF', 2)} />
    </Place>
  );
}

/** A teapot with a side handle. */
export function Kyusu(placement: Placement) {
  return (
    <Place {...placement}>
      <g fill="#C96E48" {...PROP_OUTLINE}>
        <path d="M11-16L27-25L30-18L13-9ZM-11-14Q-16-15-19-21L-23-19Q-21-7-11-5Z" />
        <path d="M-8 0C-19-6-16-22 0-22C16-22 19-6 8 0Z" />
        <circle cy={-26} r={2.6} />
        <path d="M-9-20Q0-28 9-20Q0-17-9-20Z" fill="#DB8A60" />
      </g>
      <path d="M-10-13Q-11-8-7-5" {...createLine('#F3B690', 1.8)} />
    </Place>
  );
}

const BASKET_PATH = 'M-26-30C-28-10-24 0-17 0H17C24 0 28-10 26-30Z';

/** A woven picking basket, 56 by 33 points. Draw its contents first. */
export function TeaBasket(placement: Placement) {
  return (
    <Place {...placement}>
      <path d={BASKET_PATH} fill="#E9C47C" />
      <Clip d={BASKET_PATH}>
        {createRange(12).map((index) => (
          <path key={index} d={`M${index * 8 - 58} -32l32 32m0 -32l-32 32`} {...createLine('#BF9048', 1.1)} />
        ))}
        <path d="M16-30Q18-10 10 0H30V-30Z" fill={OUTLINE_COLOR} opacity={0.14} />
      </Clip>
      <path d={BASKET_PATH} fill="none" {...PROP_OUTLINE} />
      <rect x={-28} y={-33} width={56} height={5.6} rx={2.8} fill="#D5A55A" {...PROP_OUTLINE} />
    </Place>
  );
}
