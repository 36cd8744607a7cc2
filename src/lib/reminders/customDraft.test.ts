import { customDraftSchema, draftOfCustom, type CustomDraft } from './customDraft';

const GRANDMA = { lunarMonth: 3, lunarDay: 12, label: '阿嬤', kind: 'birthday' } as const;

function read(date: Partial<CustomDraft['date']>, label = '阿公') {
  const draft = draftOfCustom(GRANDMA);
  const { data, error } = customDraftSchema([GRANDMA]).safeParse({
    ...draft,
    label,
    date: { ...draft.date, ...date },
  });
  return (
    data ?? Object.fromEntries(error.issues.map(({ path, message }) => [path.at(-1), message]))
  );
}

it.each([
  [' ３ ', '１２', 3, 12],
  ['03', '08日', 3, 8],
  ['正月', '初十', 1, 10],
  ['腊月', '廿三', 12, 23],
  ['冬', '三十', 11, 30],
  ['閏九月', '初一', 9, 1],
  ['十二月', '二十', 12, 20],
])('reads month %s, day %s', (month, day, lunarMonth, lunarDay) => {
  expect(read({ month, day })).toMatchObject({ lunarMonth, lunarDay });
});

it.each([
  ['13', '31'],
  ['0', '0'],
  ['', ' '],
  ['1.5', '-1'],
  ['1e1', '0x1'],
])('refuses month "%s" and day "%s", each at its field', (month, day) => {
  expect(Object.keys(read({ month, day }))).toEqual(['month', 'day']);
});

it('turns a Gregorian date into its lunar one, whatever the lunar fields hold', () => {
  expect(read({ calendar: 'solar', solar: '民國103年10月24日', month: '99' })).toMatchObject({
    lunarMonth: 9,
    lunarDay: 1,
  });
});

it.each([
  ['2023-02-30', 'invalid-date'],
  ['1899-12-31', 'out-of-range'],
  ['', 'empty-date'],
])('says why "%s" is no Gregorian date', (solar, cause) => {
  expect(read({ calendar: 'solar', solar })).toEqual({ solar: cause });
});

it('counts a label in whole characters, after trimming', () => {
  expect(read({}, ` ${'𠮷'.repeat(30)}\n`)).toMatchObject({ label: '𠮷'.repeat(30) });
  expect(read({}, '𠮷'.repeat(31))).toEqual({ label: 'longLabel' });
  expect(read({}, '\u3000\u200b')).toEqual({ label: 'emptyLabel' });
});

it('refuses a date that is there already', () => {
  expect(read({}, ' 阿嬤')).toEqual({ label: 'duplicate' });
});
