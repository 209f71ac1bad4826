import { createLine, Glow, GradientPath, Place, SakuraBlossom, type Placement } from '../scenery';

/** A lit paper lamp on a post, 46 points tall, with the origin at its foot. */
export function Bonbori(placement: Placement) {
  return (
    <Place {...placement}>
      <Glow y={-33} radius={30} color="#FFC58A" opacity={0.6} />
      <path d="M0 0V-22" {...createLine('#3A1F3C', 2.6)} />
      <GradientPath d="M-11-44H11L7-22H-7Z" colors={['#FFF6DA', '#FFE2A8', '#FF9FA6']} />
      <SakuraBlossom y={-34} scale={0.42} color="#F58CA8" />
      <path d="M-12-44.5H12M-7.5-22H7.5" {...createLine('#7A3048', 2)} />
    </Place>
  );
}
