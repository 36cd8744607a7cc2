import fc from 'fast-check';
import { attempt } from '../errors';
import { isSupported, parseTypedDate } from '.';

it.each([
  '2024-2-10',
  '2024/02/10',
  '2024.2.10',
  '2024年2月10日',
  '2024年2月10号',
  '20240210',
  '  2024 - 2 - 10 ',
  '2024 2 10',
  '２０２４／０２／１０',
  '２０２４０２１０',
  '2024。2。10',
  '2024–02–10',
  '\u200e2024-02-10\u3000',
  '民國113年2月10日',
  '民国 113 年 2 月 10 日',
  '中華民國一百一十三年二月十日',
  '113/2/10',
  '1130210',
  '二〇二四年二月十日',
  '西元2024年2月10日 星期六',
  '2024/2/10（六）',
  '10 Feb 2024',
  'February 10th, 2024',
  'Sat, 10 February 2024',
  '10-FEB-2024',
])('reads %j', (typed) => {
  expect(parseTypedDate(typed)).toBe('2024-02-10');
});

it.each([
  ['25/12/2024', '2024-12-25'],
  ['12/25/2024', '2024-12-25'],
  ['3/3/2024', '2024-03-03'],
  ['民國37年11月21日', '1948-11-21'],
  ['民國元年1月1日', '1912-01-01'],
  ['民國前3年5月6日', '1909-05-06'],
  ['一九四八年十二月卅一日', '1948-12-31'],
  ['1st August 1950', '1950-08-01'],
])('reads %s as %s', (typed, date) => {
  expect(parseTypedDate(typed)).toBe(date);
});

it.each([
  ['02/03/2024', 'ambiguous-date'],
  ['24/2/10', 'short-year'],
  ['10 Feb 24', 'short-year'],
  ['2023-2-29', 'invalid-date'],
  ['2024-13-1', 'invalid-date'],
  ['1899-12-31', 'out-of-range'],
  ['2101/1/1', 'out-of-range'],
  ['農曆2024年1月1日', 'lunar-spelling'],
  ['2024年正月初一', 'lunar-spelling'],
  ['2024111', 'unreadable-date'],
  ['2月10日', 'unreadable-date'],
  ['next week', 'unreadable-date'],
  ['1'.repeat(10_000), 'unreadable-date'],
  ['  ', 'empty-date'],
])('refuses case %# with its cause', (typed, code) => {
  expect(() => parseTypedDate(typed)).toThrow(code);
});

it('gives a supported date or a refusal, whatever is typed', () => {
  const piece = fc.oneof(
    fc.nat(2200).map(String),
    fc.constantFrom(...'-/. 年月日十廿百〇二', '民國', '前', 'may'),
  );
  const property = fc.property(fc.array(piece, { maxLength: 7 }), (pieces) => {
    const { value, error } = attempt(() => parseTypedDate(pieces.join('')));
    expect(error !== undefined || isSupported(value)).toBe(true);
  });
  fc.assert(property, { seed: 2, numRuns: 3000 });
});
