// Arbitrary amounts for property tests, and integer cents as an independent reference.

import fc from 'fast-check';

const SEED = 20270108;

export const AMOUNT_ARBITRARY = fc
  .tuple(fc.nat(99_999_999), fc.nat(99))
  .map(([dollars, cents]) => `${dollars}.${String(cents).padStart(2, '0')}`);

export function toCents(amount) {
  return BigInt(amount.replace('.', ''));
}

/** Takes the arguments of fc.property, and checks it with a fixed seed. */
export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: SEED, numRuns: 300 });
}
