/** Returns a deterministic generator of numbers in [0, 1): the Park–Miller sequence for `seed`. */
export function createRandom(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = ((Math.abs(seed) * 7_919) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return (state - 1) / (modulus - 1);
  };
}

/** Returns a UUID-shaped id, so generated records have a realistic size. */
export function createSequentialId(namespace: number, index: number): string {
  return `${String(namespace).padStart(8, '0')}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}
