export interface Random {
  getNumber(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Creates a Mulberry32 generator. Equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getNumber(minimum: number, maximum: number): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return minimum + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (maximum - minimum);
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(getNumber(0, items.length))];
    if (item === undefined) throw new Error('items must not be empty');
    return item;
  }

  return { getNumber, pickItem };
}
