import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** The same `seed` gives the same sequence. */
export function createRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  /** Both bounds are inclusive. */
  const getInteger = (min: number, max: number) => uniformInt(generator, min, max);
  return { getInteger, pick: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] };
}
