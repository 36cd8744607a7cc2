import { SearchMoonPhase, SearchSunLongitude } from 'astronomy-engine';
import { range } from '../numbers';
import { dateOfDay, LUNAR_MONTHS, lunarMonthOf, SOLAR_TERMS, termIn, termInstant } from '.';

// astronomy-engine shares no code or tables with the source of Sinan's calendar.

const DAY_MS = 86_400_000;
const dayInUtc8 = (instant) => new Date(+instant + 8 * 3_600_000).toISOString().slice(0, 10);
const minutesFromMidnight = (instant) => {
  const minutes = (((+instant / 60_000 + 480) % 1440) + 1440) % 1440;
  return Math.min(minutes, 1440 - minutes);
};
const terms = range(1900, 201).flatMap((year) => SOLAR_TERMS.map((name) => termIn(year, name)));
const instants = terms.map(
  ({ index, day }) =>
    SearchSunLongitude((285 + 15 * index) % 360, new Date((day - 5) * DAY_MS), 10).date,
);

it('starts each month on the day of its new moon, but for five published exceptions', () => {
  // Beijing local time before 1929, and two too near midnight to forecast.
  const exceptions = ['1914-11-17', '1916-02-03', '1920-11-10', '2057-09-28', '2097-08-07'];
  const firstDays = LUNAR_MONTHS.map(({ firstDay }) => dateOfDay(firstDay)).filter(
    (date) => date >= '1900',
  );
  expect(firstDays).toHaveLength(2487);
  expect(firstDays).toEqual(expect.arrayContaining([...exceptions, '2089-09-04']));

  for (const date of firstDays) {
    const newMoon = SearchMoonPhase(0, new Date(Date.parse(date) - 5 * DAY_MS), 10).date;
    if ([...exceptions, '2089-09-04'].includes(date))
      expect(minutesFromMidnight(newMoon)).toBeLessThan(7);
    else expect(dayInUtc8(newMoon)).toBe(date);
  }
});

it('puts each term on the day that the sun reaches it, but for the published exceptions', () => {
  // An older method, Beijing local time, the 1979 almanac, and three too near midnight to forecast.
  const exceptions = [
    '1912-11-23',
    '1913-09-24',
    '1917-12-07',
    '1927-09-08',
    '1928-06-21',
    '1979-01-21',
    '2051-03-20',
    '2083-02-03',
    '2084-03-19',
  ];
  expect(terms.map(({ date }) => date)).toEqual(expect.arrayContaining(exceptions));
  terms.forEach(({ date }, at) => {
    if (exceptions.includes(date)) expect(minutesFromMidnight(instants[at])).toBeLessThan(13);
    else expect(dayInUtc8(instants[at])).toBe(date);
  });
});

it('times past terms within a minute, and forecast ones within three', () => {
  terms.forEach((term, at) => {
    const seconds = Math.abs(Date.parse(`${termInstant(term)}+08:00`) - instants[at]) / 1000;
    expect(seconds).toBeLessThan(term.year <= 2025 ? 62 : 180);
  });
});

it('keeps the winter solstice in month 11, and every major term out of leap months', () => {
  for (const { name, day } of terms.filter(({ index }) => index % 2 === 1)) {
    const { month, isLeap } = lunarMonthOf(day);
    expect(isLeap).toBe(false);
    if (name === '冬至') expect(month).toBe(11);
  }
});

it('has 冬至 2021 in the last minute of 12-21, and 立春 2024 at 16:27', () => {
  expect(termIn(2021, '冬至').date).toBe('2021-12-21');
  expect(termInstant(termIn(2021, '冬至'))).toMatch(/^2021-12-21T23:59/);
  expect(termInstant(termIn(2024, '立春'))).toMatch(/^2024-02-04T16:27/);
});
