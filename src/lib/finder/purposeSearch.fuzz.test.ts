import fc from 'fast-check';
import { createFuzzText, FUZZ_OPTIONS } from '../../../test/support/fuzzInputs';
import { PURPOSES } from './purposes';
import { purposeSearch } from './purposeSearch';

const searchPurposes = purposeSearch((purpose) => [purpose]);

it('returns distinct known purposes for any query', () => {
  const property = fc.property(
    createFuzzText(['結婚', '开工', '搬家', 'Moving house']),
    (query) => {
      const { purposes } = searchPurposes(query);
      expect(purposes).toEqual(
        [...new Set(purposes)].filter((purpose) => PURPOSES.includes(purpose)),
      );
    },
  );
  fc.assert(property, FUZZ_OPTIONS);
});
