import { createRange, Place, type Placement } from '../scenery';

type SnowyFirProps = Placement & { color: string; snowColor?: string; opacity?: number };

/** 40 by 58 points, with the origin at its root. */
export function SnowyFir({ color, snowColor = '#FFFFFF', ...placement }: SnowyFirProps) {
  return (
    <Place {...placement}>
      <path d="M-2 0V-8H2V0Z" fill={color} />
      {createRange(4).map((tier) => (
        <Place key={tier} y={-6 - tier * 12.5} scale={1 - tier * 0.18}>
          <path d="M0-26Q-8-10-20-2Q-14 2-8-1Q0 3 8-1Q14 2 20-2Q8-10 0-26Z" fill={color} />
          <path d="M0-27Q-7-14-16-6Q-10-3-7-7Q-2-2 2-8Q8-4 14-8Q6-16 0-27Z" fill={snowColor} />
        </Place>
      ))}
    </Place>
  );
}
