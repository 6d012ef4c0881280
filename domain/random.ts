/** Returns a float in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

/** 32-bit FNV-1a hash. Not cryptographic. */
export function hashString(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** A Weyl sequence passed through the MurmurHash3 finalizer. Not cryptographic. */
export function createSeededRandom(seed: number | string): RandomSource {
  let state = hashString(String(seed));
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
    return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
  };
}

export function getRandomIndex(length: number, random: RandomSource): number {
  return Math.floor(random() * length);
}

/** Returns a shuffled copy of `items`. */
export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index--) {
    const swapIndex = getRandomIndex(index + 1, random);
    [shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex] as Item, shuffled[index] as Item];
  }
  return shuffled;
}
