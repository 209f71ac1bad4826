import { createLine } from '../scenery';

/** A Japanese iris, 46 points tall, with the origin at its root. */
export function Hanashobu({ color }: { color: string }) {
  return (
    <>
      <path d="M-1 0Q-10-16-12-32Q-4-18 1 0ZM0 0Q5-20 13-30Q8-14 3 0Z" fill="#4E9C6C" />
      <path d="M-3 0Q-6-14-5-26Q-1-14 0 0ZM1 0Q3-14 6-24Q6-10 4 0Z" fill="#79BC7E" />
      <path d="M0 0V-32" {...createLine('#4E9C6C', 1.5)} />
      <g fill={color}>
        <path d="M0-34C-4-39-3-44 0-47C3-44 4-39 0-34ZM0-34Q-7-37-6-43Q-1-41 0-34Q1-41 6-43Q7-37 0-34Z" opacity={0.7} />
        <path d="M0-35C-8-40-14-34-12-26C-6-26-2-30 0-35C2-30 6-26 12-26C14-34 8-40 0-35Z" />
        <path d="M0-35C-7-30-5-23 0-21C5-23 7-30 0-35Z" stroke="#FFFFFF" strokeWidth={0.4} />
      </g>
      <path d="M0-33V-28M-2-34.5L-7-33M2-34.5L7-33" {...createLine('#FFDF5E', 1.4)} />
    </>
  );
}
