import fc from 'fast-check';
import { createFuzzText, FUZZ_OPTIONS } from '../../../test/support/fuzzInputs';
import { attempt } from '../errors';
import { ALL_DREAMS } from './entries';
import { searchDreams } from './search';

const KNOWN_IDS = new Set(ALL_DREAMS.map(({ id }) => id));
const query = createFuzzText([
  '蛇',
  '我昨晚夢見被蛇咬了',
  '梦见掉牙，然后下雨',
  "I couldn't find my mother's house",
  'a dog chased the constructor',
]);

it('returns at most 20 distinct known entries for any short query', () => {
  const property = fc.property(query, (text) => {
    const ids = searchDreams(text).map(({ id }) => id);
    expect(ids.length).toBeLessThanOrEqual(20);
    expect(ids).toEqual([...new Set(ids)].filter((id) => KNOWN_IDS.has(id)));
  });
  fc.assert(property, FUZZ_OPTIONS);
});

it('throws too-long for exactly the queries of more than 500 characters', () => {
  const property = fc.property(query, fc.integer({ min: 10, max: 100 }), (text, repeatCount) => {
    const longText = text.repeat(repeatCount);
    const expectedError = [...longText].length > 500 ? 'too-long' : undefined;
    expect(attempt(() => searchDreams(longText)).error).toBe(expectedError);
  });
  fc.assert(property, { ...FUZZ_OPTIONS, numRuns: 100 });
});
