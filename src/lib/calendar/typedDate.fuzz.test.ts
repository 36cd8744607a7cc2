import fc from 'fast-check';
import { DateTime } from 'luxon';
import { createFuzzText, FUZZ_OPTIONS } from '../../../test/support/fuzzInputs';
import { attempt } from '../errors';
import { parseTypedDate } from './typedDate';

const SAMPLES = [
  '2024-02-10',
  '19000101',
  '2100/12/31',
  '民國113年2月10日',
  '民前3年1月1日',
  '二〇二四年二月廿九日',
  'Sat, 10th of Feb 2024',
  '25.12.1999',
];

it('returns an existing date from 1900 to 2100 or throws an InputError, for any text', () => {
  const property = fc.property(createFuzzText(SAMPLES), (text) => {
    const { value, error } = attempt(() => parseTypedDate(text));
    if (error) return;
    expect(DateTime.fromISO(value, { zone: 'utc' }).toISODate()).toBe(value);
    expect(value).toMatch(/^(19\d\d|20\d\d|2100)-/);
  });
  fc.assert(property, FUZZ_OPTIONS);
});
