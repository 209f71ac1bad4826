import { createLine, createRange, Place, type Placement } from '../scenery';

/** A distant primary school with a clock tower, 96 by 56 points, with the origin at its entrance. */
export function SchoolBuilding(placement: Placement) {
  return (
    <Place {...placement}>
      <rect x={-46} y={-27} width={92} height={27} fill="#FFF8EA" />
      <path d="M-49-26L-44-33H44L49-26Z" fill="#6FAFA8" />
      {createRange(20).map((index) => (
        <rect
          key={index}
          x={-42 + (index % 10) * 8.7}
          y={index < 10 ? -22 : -11}
          width={5.6}
          height={6.5}
          fill="#A6CFE4"
        />
      ))}
      <rect x={11} y={-26} width={4} height={26} fill="#C9A98C" opacity={0.35} />
      <path d="M-11 0V-44L0-52L11-44V0Z" fill="#FFEFD2" />
      <path d="M-14-43L0-54L14-43" {...createLine('#5C9F98', 3.6)} />
      <circle cy={-36} r={7} fill="#FFFFFF" stroke="#B98F72" strokeWidth={1.2} />
      <path d="M0-41V-36L-3.2-34" {...createLine('#7A5A4A', 1.2)} />
      <rect x={-6} y={-24} width={12} height={7} fill="#A6CFE4" />
      <path d="M-6 0V-7Q0-15 6-7V0Z" fill="#C79878" />
    </Place>
  );
}
