import { Body, Observer, SearchRiseSet } from 'astronomy-engine';
import fc from 'fast-check';
import { addDays } from '../calendar';
import { CITIES, searchCities, sunTimes } from '.';

it('gives sun times within a minute of astronomy-engine, in the city’s zone', () => {
  const property = fc.property(fc.constantFrom(...CITIES), fc.nat(73_413), (city, day) => {
    const date = addDays('1900-01-01', day);
    const at = (time) => new Date(`${date}T${time}+08:00`);
    const { sunrise, sunset } = sunTimes(city, date);
    for (const [time, direction] of [
      [sunrise, 1],
      [sunset, -1],
    ]) {
      const truth = SearchRiseSet(
        Body.Sun,
        new Observer(city.lat, city.lon, 0),
        direction,
        at('00:00'),
        1,
      );
      expect(Math.abs(at(time) - truth.date)).toBeLessThan(60_000);
    }
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});

it.each([
  ['臺北', 'Taipei'],
  ['台北市', 'Taipei'],
  ['台東', 'Taitung County'],
  [' ＴＡＩＰＥＩ ', 'Taipei'],
  ['tai bei', 'Taipei'],
  ['Taipei City', 'Taipei'],
  ['gaoxiong', 'Kaohsiung'],
  ['Guǎngzhōu', 'Guangzhou'],
  ['广州', 'Guangzhou'],
  ['廣東 廣州', 'Guangzhou'],
  ['广东省广州市', 'Guangzhou'],
  ["xi'an", 'Xi’an'],
  ['xian', 'Xi’an'],
])('finds %j', (query, name) => {
  expect(searchCities(query)[0].name.en).toBe(name);
});

it('finds each of the 359 cities by each of its names, and a province’s by its name', () => {
  expect(new Set(CITIES.map(({ id }) => id)).size).toBe(359);
  for (const city of CITIES) {
    for (const name of [...Object.values(city.name), city.pinyin])
      expect(searchCities(name)).toContain(city);
  }
  expect(searchCities('台灣')).toHaveLength(22);
  expect(searchCities('lvliang')[0].name['zh-Hans']).toBe('吕梁市');
  expect(searchCities('Paris')).toEqual([]);
});
