import fc from 'fast-check';

export const FUZZ_OPTIONS = { seed: 9, numRuns: 1000 };

/** Names that a lookup in a plain object finds on its prototype. */
export const prototypeKey = fc.constantFrom(
  '__proto__',
  'constructor',
  'prototype',
  'toString',
  'valueOf',
  'hasOwnProperty',
);

const loneSurrogate = fc.constantFrom('\ud800', '\udbff', '\udc00', '\udfff');
const specialCharacter = fc.constantFrom(
  ...'\0\r\n\t\ufeff\u200b\u202e\u0301\\"%$*+?.([{|,-/ ０㍿ﷺ𠮷',
);

export const arbitraryText = fc.string({
  unit: fc.oneof(
    prototypeKey,
    loneSurrogate,
    specialCharacter,
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.string({ maxLength: 3 }),
    fc.nat(9999).map(String),
  ),
  maxLength: 4,
});

/** One of `samples` after up to three random splices, which may split a surrogate pair. */
export function createMutatedText(samples: readonly string[]): fc.Arbitrary<string> {
  const splice = fc.record({ position: fc.nat(), deleteCount: fc.nat(2), inserted: arbitraryText });
  return fc
    .tuple(fc.constantFrom(...samples), fc.array(splice, { maxLength: 3 }))
    .map(([sample, splices]) =>
      splices.reduce((text, { position, deleteCount, inserted }) => {
        const index = position % (text.length + 1);
        return text.slice(0, index) + inserted + text.slice(index + deleteCount);
      }, sample),
    );
}

export function createFuzzText(samples: readonly string[]): fc.Arbitrary<string> {
  return fc.oneof(prototypeKey, arbitraryText, {
    arbitrary: createMutatedText(samples),
    weight: 6,
  });
}

/** A route parameter: missing, present once, or repeated. */
export function createFuzzParam(
  samples: readonly string[],
): fc.Arbitrary<string | string[] | undefined> {
  const text = fc.oneof(fc.constantFrom(...samples), createFuzzText(samples));
  return fc.oneof(
    fc.constant(undefined),
    { arbitrary: text, weight: 3 },
    fc.array(text, { maxLength: 3 }),
  );
}
