import { Place, type Placement } from '../scenery';

/** A stepped band of mist, as on a painted screen. */
export function Kasumi({ color, ...placement }: Placement & { color: string; opacity: number }) {
  return (
    <Place {...placement}>
      <path
        d="M-40-4H18a4 4 0 0 1 0 8H4a2.5 2.5 0 0 0 0 5H42a4 4 0 0 1 0 8H-20a4 4 0 0 1 0-8H-12a2.5 2.5 0 0 0 0-5H-40a4 4 0 0 1 0-8Z"
        fill={color}
      />
    </Place>
  );
}
