import fc from 'fast-check';
import { createFuzzText, FUZZ_OPTIONS } from '../../../test/support/fuzzInputs';
import { CITIES, searchCities } from './cities';

const KNOWN_IDS = new Set(CITIES.map(({ id }) => id));

it('returns distinct known cities for any query', () => {
  const property = fc.property(
    createFuzzText(['臺北', '广东省广州市', 'Guǎngzhōu', 'tai bei']),
    (query) => {
      const ids = searchCities(query).map(({ id }) => id);
      expect(ids).toEqual([...new Set(ids)].filter((id) => KNOWN_IDS.has(id)));
    },
  );
  fc.assert(property, FUZZ_OPTIONS);
});
