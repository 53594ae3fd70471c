import { createHash } from 'node:crypto';

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

export interface Random {
  /** Returns a number from 0 up to, but excluding, 1. */
  getFraction: () => number;
  /** Returns an integer from `min` to `max`, both inclusive. */
  getInteger: (min: number, max: number) => number;
  /** Returns true with the given `probability`. */
  getBoolean: (probability: number) => boolean;
  pickValue: <Value>(values: readonly Value[]) => Value;
  /** Returns an id with the format of a UUID, as the device does. */
  createId: () => string;
}

/** Returns a Lehmer generator. `seed` is hashed, so that similar seeds give unrelated sequences. */
export function createRandom(seed: string): Random {
  const seedHash = createHash('sha256').update(seed).digest().readUInt32BE();
  let state = (seedHash % (MODULUS - 1)) + 1;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return (state - 1) / (MODULUS - 1);
  }

  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  function createHexDigits(length: number): string {
    return getInteger(16 ** (length - 1), 16 ** length - 1).toString(16);
  }

  return {
    getFraction,
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickValue: (values) => values[getInteger(0, values.length - 1)]!,
    createId: () => [8, 4, 4, 4, 12].map(createHexDigits).join('-'),
  };
}
