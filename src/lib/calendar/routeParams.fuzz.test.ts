import fc from 'fast-check';
import { DateTime } from 'luxon';
import { createFuzzParam, FUZZ_OPTIONS } from '../../../test/support/fuzzInputs';
import { attempt } from '../errors';
import { parseDayParam, parseMonthParam } from './routeParams';

it('parses a valid day parameter', () => {
  expect(parseDayParam('2024-02-29')).toBe('2024-02-29');
});

it('parses a valid month parameter to the first of the month', () => {
  expect(parseMonthParam('2024-02')).toBe('2024-02-01');
});

it('parses any day parameter to an existing supported date, or throws an InputError', () => {
  const property = fc.property(
    createFuzzParam(['2024-02-29', '1900-01-01', '21001231']),
    (param) => {
      const { value, error } = attempt(() => parseDayParam(param));
      if (error) return;
      expect(DateTime.fromISO(value, { zone: 'utc' }).toISODate()).toBe(value);
      expect(value).toMatch(/^(19\d\d|20\d\d|2100)-/);
    },
  );
  fc.assert(property, FUZZ_OPTIONS);
});

it('parses any month parameter to the first of a supported month, or throws an InputError', () => {
  const property = fc.property(
    createFuzzParam(['2024-02', '1900-01', '2100-12', '0099-01']),
    (param) => {
      const { value, error } = attempt(() => parseMonthParam(param));
      if (error) return;
      expect(value).toMatch(/^(19\d\d|20\d\d|2100)-(0[1-9]|1[0-2])-01$/);
    },
  );
  fc.assert(property, FUZZ_OPTIONS);
});
