import { Foliage, Place, type Placement } from '../scenery';

type CumulonimbusProps = Placement & { colors: readonly string[]; opacity?: number };

/** A towering summer cloud, about 190 by 110 points, with the origin at the centre of its base. */
export function Cumulonimbus({ colors, ...placement }: CumulonimbusProps) {
  return (
    <Place {...placement}>
      <Foliage seed={2} x={10} y={-80} width={62} height={54} colors={colors} clumpRadius={12} />
      <Foliage seed={3} x={32} y={-46} width={76} height={54} colors={colors} clumpRadius={12} />
      <Foliage seed={4} x={-16} y={-44} width={72} height={52} colors={colors} clumpRadius={12} />
      <Foliage seed={5} x={54} y={-12} width={84} height={42} colors={colors} clumpRadius={10} />
      <Foliage seed={6} x={-44} y={-10} width={104} height={40} colors={colors} clumpRadius={10} />
      <Foliage seed={7} x={8} y={-6} width={80} height={34} colors={colors} clumpRadius={9} />
    </Place>
  );
}
