const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a Lehmer generator of numbers in (0, 1). Equal seeds give equal sequences. */
export function createSeededRandom(seed: number): () => number {
  // Small seeds are spread out, because they would all start the sequence near 0.
  let state = (Math.abs(Math.imul(seed + 1, 0x9e3779b1)) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
