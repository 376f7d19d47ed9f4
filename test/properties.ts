import fc from 'fast-check';

/** Letters with irregular case or composition, and every class of white space and line break. */
const IRREGULAR_CHARACTERS = Array.from(
  "aAzZ éÉe\u0301\u0308ßẞıİiIσςΣǅﬁÅ\u212b한\u1112\u1161'’\t\n\r\u0085\u00a0\u2028\u3000\u200e𐐀𐐨",
);

export const arbitraryText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...IRREGULAR_CHARACTERS) }),
  fc.string({ unit: 'grapheme' }),
);

/** Checks `property` with a fixed seed, so that a failure is reproducible. */
export function assertProperty<Values>(property: fc.IProperty<Values>): void {
  fc.assert(property, { seed: 20270110, numRuns: 500 });
}
