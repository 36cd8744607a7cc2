import fc from 'fast-check';
import { sortFolder, timeText, titleOf } from './tracks';

const folderOf = (names: string[]) =>
  sortFolder(names.map((name) => ({ path: `/${name}`, name, durationSec: null })));
const titles = (names: string[]) => folderOf(names).tracks.map(titleOf);

describe('sortFolder', () => {
  it('lists MP3s in any letter case, and names the other files', () => {
    const { tracks, others } = folderOf([
      'a.MP3',
      'b.Mp3',
      '心經.mp3',
      'c.m4a',
      'd.mp3.txt',
      'mp3',
    ]);
    expect(tracks.map(titleOf)).toEqual(['a', 'b', '心經']);
    expect(others).toEqual(['c.m4a', 'd.mp3.txt', 'mp3']);
  });

  it('passes over the hidden files that a Mac leaves', () => {
    expect(folderOf(['._心經.mp3', '.DS_Store'])).toEqual({ tracks: [], others: [] });
  });

  it.each([
    ['1', '02', '3', '10', '100'],
    ['大悲咒', '大悲咒1', '大悲咒 2', '大悲咒９', '大悲咒１０'],
    ['1-2', '1-10', '2-1'],
    ['alms', 'Bell', 'chant'],
    ['卷一', '卷二', '卷三', '卷九', '卷十', '卷十一', '卷二十', '卷廿一', '卷一百零八'],
    ['第二品 分身集會', '第三品 觀眾生業緣', '第十三品 囑累人天'],
    ['地藏經卷上', '地藏經卷中', '地藏經卷下'],
    ['地藏经（上）', '地藏经（中）', '地藏经（下）'],
    ['上卷', '中卷', '下卷'],
    ['2 香讚', '4 迴向', '三皈依'],
  ])('orders %s, %s, %s …', (...expected) => {
    expect(titles(expected.map((title) => `${title}.mp3`).reverse())).toEqual(expected);
  });

  it('orders any numbered series by value, however it is padded', () => {
    const series = fc.uniqueArray(fc.tuple(fc.nat(), fc.nat(12)), { selector: ([n]) => n });
    const named = (entries: number[][]) =>
      entries.map(([number, width]) => `課誦${String(number).padStart(width, '0')}`);
    fc.assert(
      fc.property(series, (entries) => {
        const listed = titles(named(entries).map((title) => `${title}.mp3`));
        expect(listed).toEqual(named([...entries].sort(([a], [b]) => a - b)));
      }),
      { seed: 108 },
    );
  });
});

it.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [187, '3:07'],
  [3600, '1:00:00'],
  [36_125, '10:02:05'],
])('writes %d seconds as %s', (seconds, text) => {
  expect(timeText(seconds)).toBe(text);
});
