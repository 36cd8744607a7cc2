import {
  anniversariesOf,
  CATALOGUE,
  choicesFor,
  searchDays,
  type Narrowing,
  type RangeSearch,
  type SearchName,
} from '.';

function dates(name: SearchName, narrowing: Narrowing, from = '2027-01-01', to = '2027-12-31') {
  return searchDays(CATALOGUE[name] as RangeSearch, { from, to }, narrowing).map(({ solarDate }) =>
    solarDate.slice(5),
  );
}

describe('searches by date range', () => {
  it('give every day until they are narrowed', () => {
    expect(dates('pillars', {}, '2028-01-01', '2028-12-31')).toHaveLength(366);
  });

  it('find every 甲子 day', () => {
    expect(dates('pillars', { dayPillar: '甲子' })).toEqual([
      '02-14',
      '04-15',
      '06-14',
      '08-13',
      '10-12',
      '12-11',
    ]);
  });

  it('turn the year at Lunar New Year and the month at 立春', () => {
    const between = dates(
      'pillars',
      { yearPillar: '癸卯', monthPillar: '丙寅' },
      '2024-01-01',
      '2024-03-31',
    );
    expect(between).toEqual(['02-04', '02-05', '02-06', '02-07', '02-08', '02-09']);
  });

  it('find the days that clash with the Horse', () => {
    expect(dates('clash', { clash: '馬' }, '2027-05-01', '2027-05-31')).toEqual(['05-09', '05-21']);
  });

  it('find directions by the day’s stem', () => {
    expect(dates('wealth', { wealth: 'NE' }, '2024-02-10', '2024-02-19')).toEqual([
      '02-10',
      '02-11',
    ]);
    expect(dates('joy', { joy: 'NE' }, '2024-02-10', '2024-02-19')).toEqual(['02-10', '02-15']);
  });

  it('find the fetus spirit by place and by direction', () => {
    expect(
      dates('fetus', { fetusSpot: '占門棲', fetusDirection: 'E' }, '2024-02-01', '2024-03-31'),
    ).toEqual(['02-10']);
    expect(dates('fetus', { fetusDirection: 'centre' }, '2024-02-01', '2024-03-31')).toEqual([
      '02-04',
      '02-05',
      '02-14',
    ]);
  });

  it('count a leap month with its namesake', () => {
    expect(dates('lunar', { lunarMonth: 2, lunarDay: 1 }, '2023-01-01', '2023-12-31')).toEqual([
      '02-20',
      '03-22',
    ]);
  });

  it('list only the days that have a term, a festival or a deity', () => {
    expect(dates('terms', {})).toHaveLength(24);
    expect(dates('festivals', { festival: '天赦' })).toEqual([
      '02-28',
      '04-29',
      '05-15',
      '07-14',
      '09-26',
      '12-11',
    ]);
    expect(dates('festivals', { festival: '除夕' }, '2025-01-01', '2025-12-31')).toEqual(['01-28']);
    const deity = choicesFor('deity', '2026-01-01').find((name) => name.startsWith('地藏'));
    expect(dates('deities', { deity }, '2026-01-01', '2026-12-31')).toEqual(['09-10']);
  });

  it('narrow by what is suitable and what is not', () => {
    expect(dates('activities', { suitable: '移徙', avoid: '入宅' })).toContain('04-18');
    expect(dates('activities', { suitable: '入宅' })).not.toContain('04-18');
    expect(dates('activityDates', { purpose: '搬家' })).toContain('04-18');
  });

  it('give the days to avoid for an activity that is never suitable', () => {
    expect(dates('activityDates', { purpose: '行喪' }, '2024-02-11', '2024-02-11')).toEqual([
      '02-11',
    ]);
  });

  it('offer only values that occur', () => {
    expect(choicesFor('wealth', '2027-01-08')).toEqual(['N', 'NE', 'E', 'S', 'SW']);
    expect(choicesFor('festival', '2025-01-30')).toHaveLength(20);
  });
});

describe('a lunar date’s next ten years', () => {
  it('start with the next one still to come', () => {
    const midAutumn = { year: 1958, month: 8, day: 15, isLeap: false };
    expect(anniversariesOf(midAutumn, '2020-10-01').map(({ date }) => date)).toEqual([
      '2020-10-01',
      '2021-09-21',
      '2022-09-10',
      '2023-09-29',
      '2024-09-17',
      '2025-10-06',
      '2026-09-25',
      '2027-09-15',
      '2028-10-03',
      '2029-09-22',
    ]);
    const later = anniversariesOf(midAutumn, '2020-10-02');
    expect([later[0].date, later.length]).toEqual(['2021-09-21', 10]);
  });

  it('keep day 30 on day 29 of a short month, and say so', () => {
    expect(
      anniversariesOf({ year: 1990, month: 12, day: 30, isLeap: false }, '2024-01-04').slice(0, 2),
    ).toMatchObject([
      { date: '2024-02-09', shortened: false },
      { date: '2025-01-28', shortened: true },
    ]);
  });

  it('keep a leap date in the regular month, and name the leap month when it returns', () => {
    expect(
      anniversariesOf({ year: 2004, month: 2, day: 1, isLeap: true }, '2023-02-01').slice(0, 2),
    ).toMatchObject([
      { date: '2023-02-20', leapDate: '2023-03-22' },
      { date: '2024-03-10', leapDate: undefined },
    ]);
  });

  it('stop at 2100', () => {
    const years = anniversariesOf({ year: 2098, month: 12, day: 8, isLeap: false }, '2027-01-08');
    expect(years.map(({ year }) => year)).toEqual([2098, 2099]);
  });
});
