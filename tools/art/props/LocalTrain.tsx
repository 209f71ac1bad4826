import { createLine, createRange, Place, type Placement } from '../scenery';

/** One car of a rural diesel train, 56 points long, with the origin at the centre of its wheels. */
export function LocalTrainCar(placement: Placement) {
  return (
    <Place {...placement}>
      {[-20, -14, 14, 20].map((x) => (
        <circle key={x} cx={x} cy={-2} r={2.3} fill="#6A6270" />
      ))}
      <rect x={-27} y={-23} width={54} height={10} rx={5} fill="#9A9CAC" />
      <rect x={-28} y={-20} width={56} height={17} rx={3} fill="#FFF3D6" />
      <path d="M-28-10H28V-5Q28-3 26-3H-26Q-28-3-28-5Z" fill="#EA6448" />
      {createRange(6).map((index) => (
        <rect key={index} x={-24.5 + index * 8.5} y={-17.4} width={6.4} height={5.6} rx={1.2} fill="#6EAEC8" />
      ))}
      <path d="M27-6h4" {...createLine('#6A6270', 1.6)} />
    </Place>
  );
}
