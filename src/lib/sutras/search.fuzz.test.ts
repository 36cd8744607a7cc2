import fc from 'fast-check';
import { createFuzzText, FUZZ_OPTIONS } from '../../../test/support/fuzzInputs';
import { sampleSutra } from '../../../test/support/sampleSutra';
import { excerptOf, searchSutra } from './search';

const SUTRA = sampleSutra([
  ['heading', '第一'],
  ['prose', '山上有雲，雲下有𠮷祥草。', '山上有云，云下有𠮷祥草。'],
  ['prose', '眾人說：「雲雲雲。」𠮷', '众人说：「云云云。」𠮷'],
]);
const query = createFuzzText(['雲', '有云云下', '𠮷', '𠮷祥', '衆人説']);

it('returns non-empty, ordered, non-overlapping spans inside the text, for any query', () => {
  const property = fc.property(query, (text) => {
    let previousEnd = 0;
    for (const { start, end } of searchSutra(SUTRA, text)) {
      expect(start).toBeGreaterThanOrEqual(previousEnd);
      expect(end).toBeGreaterThan(start);
      previousEnd = end;
    }
    expect(previousEnd).toBeLessThanOrEqual(SUTRA.body.Hant.length);
  });
  fc.assert(property, FUZZ_OPTIONS);
});

it('never splits a surrogate pair in an excerpt', () => {
  const property = fc.property(query, (text) => {
    const excerpts = searchSutra(SUTRA, text).map((span) => excerptOf(SUTRA.body.Hant, span));
    expect(excerpts.flatMap(Object.values).join('|')).not.toMatch(/\p{Surrogate}/u);
  });
  fc.assert(property, FUZZ_OPTIONS);
});
