import fc from 'fast-check';
import { addDays, SIGNS } from '../calendar';
import {
  findCandidates,
  goodHoursFor,
  PURPOSES,
  ROLES,
  waysOn,
  type FinderQuery,
  type Person,
} from '.';

const horse: Person = { id: 'a', sign: '馬' };
const monkey: Person = { id: 'b', sign: '猴' };
const MAY: FinderQuery = {
  purpose: '嫁娶',
  listing: 'suitable',
  from: '2027-05-01',
  to: '2027-05-31',
  people: [horse, monkey],
  weekendsOnly: false,
  order: 'date',
};

const find = (change: Partial<FinderQuery>) => findCandidates({ ...MAY, ...change });
const on = (date: string, change: Partial<FinderQuery> = {}) =>
  find({ from: date, to: date, ...change })[0];
const daysOf = (found: { date: string }[]) => found.map(({ date }) => Number(date.slice(8)));

describe('a wedding in May 2027 for a Horse and a Monkey', () => {
  it('ranks fourteen dates: unflagged, then by score, then by date', () => {
    const ranked = find({ order: 'best' });
    expect(daysOf(ranked)).toEqual([7, 31, 13, 25, 15, 19, 6, 24, 28, 17, 27, 3, 9, 21]);
    expect(ranked.slice(0, 12).map(({ score }) => score)).toEqual([
      4, 4, 3, 3, 2, 2, 1, 1, 1, 0, 0, -3,
    ]);
    expect(daysOf(ranked.filter(({ flagged }) => flagged))).toEqual([9, 21]);
  });

  it('lists them by date unless asked', () => {
    expect(daysOf(find({}))).toEqual([3, 6, 7, 9, 13, 15, 17, 19, 21, 24, 25, 27, 28, 31]);
  });

  it('gives every point of 7 May its reason', () => {
    expect(on('2027-05-07').reasons).toEqual([
      { kind: 'path', spirit: '金匱', points: 2 },
      { kind: 'officer', officer: '執', points: 1 },
      { kind: 'relation', relation: '三合', people: [horse], points: 1 },
    ]);
  });

  it('only filters for weekends', () => {
    expect(daysOf(find({ weekendsOnly: true }))).toEqual([9, 15]);
  });

  it('takes a point for a clash with someone who is not a principal, and raises no flag', () => {
    const weighed = on('2027-05-09', { people: [horse, { ...monkey, role: 'principal' }] });
    expect(weighed.flagged).toBe(false);
    expect(weighed.score).toBe(on('2027-05-09').score - 1);
  });

  it('calls a clash direct only for the birth year that the day hits', () => {
    const born1990: Person = { ...horse, birthYear: '庚午' };
    const born2002: Person = { ...horse, id: 'c', birthYear: '壬午' };
    const { reasons, record } = on('2027-05-09', { people: [born1990, born2002] });
    expect(record.dayGZ).toBe('戊子');
    expect(reasons.filter(({ kind }) => kind === 'clash')).toMatchObject([
      { direct: true, people: [born2002] },
      { direct: false, people: [born1990] },
    ]);
  });
});

describe('reasons', () => {
  it.each([
    ['雞兔', [1, 7]],
    ['虎猴', [2, 8]],
    ['蛇豬', [3, 9]],
    ['龍狗', [4, 10]],
    ['牛羊', [5, 11]],
    ['鼠馬', [6, 12]],
  ])('tag a %s bride’s months %j, without points', (signs, months) => {
    for (const sign of SIGNS.filter((each) => signs.includes(each))) {
      const year = { from: '2027-02-06', to: '2028-01-25' };
      const found = find({ ...year, people: [{ id: 'a', sign, role: 'bride' }] });
      const tagged = found.filter(({ reasons }) =>
        reasons.some(({ kind }) => kind === 'brideMonth'),
      );
      expect([...new Set(tagged.map(({ record }) => record.lunarMonth))]).toEqual(months);
      expect(found.map(({ score }) => score)).toEqual(
        find({ ...year, people: [{ id: 'a', sign }] }).map(({ score }) => score),
      );
    }
  });

  it('count 三娘煞 against a wedding only', () => {
    const caution = { kind: 'caution', caution: '三娘煞', flag: false, points: -2 };
    expect(on('2027-05-03').reasons).toContainEqual(caution);
    expect(
      on('2027-05-03', { purpose: '理髮', listing: 'unforbidden' }).reasons,
    ).not.toContainEqual(caution);
  });

  it.each([
    ['2027-01-03', '月破'],
    ['2027-02-15', '歲破'],
    ['2027-03-20', '四離'],
    ['2027-02-03', '四絕'],
  ])('flag %s for %s when the occasion is a major one', (date, caution) => {
    const flag = { kind: 'caution', caution, flag: true, points: 0 };
    expect(on(date, { purpose: '僱傭', listing: 'unforbidden' }).reasons).toContainEqual(flag);
    expect(on(date, { purpose: '割蜜', listing: 'unforbidden' }).reasons).not.toContainEqual(flag);
  });

  it('flag 諸事不宜 even for what the day lists', () => {
    const { reasons } = on('2025-12-15', { purpose: '祭祀', people: [] });
    expect(reasons.filter(({ flag }) => flag)).toMatchObject([{ kind: 'poorDay' }]);
  });

  it('take one point from a sign with both 刑 and 害, and weigh 六合 against 刑', () => {
    const people: Person[] = [{ id: 'a', sign: '虎' }, monkey];
    const { reasons } = on('2024-02-11', { purpose: '作灶', people });
    expect(reasons.filter(({ kind }) => kind === 'relation')).toMatchObject([
      { relation: '六合', people: [monkey], points: 1 },
      { relation: '刑', people, points: -2 },
    ]);
  });

  it('say which half of 搬家 matched, and flag the half that is forbidden', () => {
    const { matched, reasons } = on('2027-04-18', { purpose: '搬家', people: [] });
    expect(matched).toEqual(['移徙']);
    expect(reasons).toContainEqual({ kind: 'forbidden', activity: '入宅', flag: true, points: 0 });
  });

  it('never hide a date, whoever is chosen', () => {
    const person = fc.record({
      id: fc.uuid(),
      sign: fc.constantFrom(...SIGNS),
      role: fc.constantFrom(...ROLES),
    });
    fc.assert(
      fc.property(
        fc.constantFrom(...PURPOSES),
        fc.nat(73_000),
        fc.array(person, { maxLength: 50 }),
        (purpose, start, people) => {
          const query = {
            purpose,
            from: addDays('1900-01-01', start),
            to: addDays('1900-01-01', start + 89),
          };
          const ranked = find({ ...query, people, order: 'best' }).map(({ date }) => date);
          expect(ranked.sort()).toEqual(find({ ...query, people: [] }).map(({ date }) => date));
        },
      ),
      { seed: 9 },
    );
  });
});

describe('good hours', () => {
  it('put daytime first', () => {
    expect(goodHoursFor('甲辰', []).join('')).toBe('辰巳申酉寅亥');
  });

  it('leave out the hours that clash with a person, or with the day', () => {
    expect(goodHoursFor('甲辰', [monkey, { id: 'c', sign: '兔' }]).join('')).toBe('辰巳申亥');
    expect(goodHoursFor('甲子', [])).not.toContain('午');
  });
});

describe('an empty search', () => {
  it('for 酬神 in 2027 offers related words, a later date and the days that do not forbid it', () => {
    const query: FinderQuery = { ...MAY, purpose: '酬神', from: '2027-01-01', to: '2027-12-31' };
    const { range, related, unforbidden } = waysOn(query);
    expect(find(query)).toEqual([]);
    expect(related).toEqual(['祭祀', '祈福']);
    expect(range?.kind).toBe('later');
    expect(find({ ...query, ...range })[0].date).toBe(range?.from);

    const others = find({ ...query, listing: 'unforbidden' });
    expect(others).toHaveLength(unforbidden);
    expect(others.length + find({ ...query, listing: 'avoid' }).length).toBe(365);
  });

  it('offers weekdays and a whole year when those have dates', () => {
    expect(waysOn({ ...MAY, to: '2027-05-07', weekendsOnly: true })).toMatchObject({
      onWeekdays: 3,
      range: { kind: 'wider', from: '2027-05-01', to: '2028-04-30' },
    });
  });

  it('offers no range beyond the tables', () => {
    expect(
      waysOn({ ...MAY, purpose: '酬神', from: '2100-12-31', to: '2100-12-31' }).range,
    ).toBeUndefined();
  });
});
