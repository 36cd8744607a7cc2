import { ZODIAC_TEXTS } from '@/data/fortune/texts';
import { BRANCHES, SIGNS } from '../calendar';
import { attempt } from '../errors';
import { LANGUAGES } from '../language';
import { range } from '../numbers';
import { zodiacYear } from '.';
import { relationsBetween } from './relations';
import { themeOf } from './themes';

const relationsIn = (year: number) =>
  Object.fromEntries(
    SIGNS.map((sign) => [sign, zodiacYear(year, sign).relations.join('+')]).filter(
      ([, held]) => held !== '平',
    ),
  );

describe('relations and themes', () => {
  it('relates each sign to 2026 and 2027', () => {
    expect(relationsIn(2026)).toEqual({
      馬: '值+刑',
      鼠: '沖',
      牛: '害',
      兔: '破',
      羊: '六合',
      虎: '三合',
      狗: '三合',
    });
    expect(relationsIn(2027)).toEqual({
      羊: '值',
      牛: '沖+刑',
      狗: '刑+破',
      鼠: '害',
      馬: '六合',
      兔: '三合',
      豬: '三合',
    });
  });

  it('holds both ways round, and lists all that hold', () => {
    for (const one of BRANCHES) {
      for (const other of BRANCHES)
        expect(relationsBetween(one, other)).toEqual(relationsBetween(other, one));
    }
    expect(relationsBetween('巳', '申')).toEqual(['刑', '破', '六合']);
  });

  it('finds the theme of each element for a water sign', () => {
    const themes = (['壬', '庚', '甲', '丙', '戊'] as const).map((stem) => themeOf(stem, '鼠'));
    expect(themes).toEqual(['friends', 'support', 'effort', 'money', 'duty']);
  });
});

describe('a zodiac year', () => {
  const { tones, themes } = ZODIAC_TEXTS['zh-Hant'];
  const rat = zodiacYear(2027, '鼠');

  it('takes the Rat through 2027', () => {
    expect(rat.theme).toBe('money');
    expect(rat.months.map(({ relations }) => relations[0]).join(' ')).toBe(
      '平 刑 三合 平 沖 害 三合 破 平 平 值 六合',
    );
    expect(rat.months[0]).toMatchObject({
      pillar: '壬寅',
      theme: 'friends',
      spans: [{ from: '2027-02-06' }],
    });
    expect(rat.summary).toBe(`這一年害太歲。${tones.害.passage}\n${themes.money.passage}`);
  });

  it('lists the signs that offend 太歲', () => {
    expect(rat.offenders.map(({ sign, offences }) => sign + offences.join(''))).toEqual([
      '鼠害',
      '牛沖刑',
      '羊值',
      '狗刑破',
    ]);
  });

  it('takes a tone’s couplets in turn, and the theme’s by year and month', () => {
    const openings = [1, 4, 9, 10].map((month) =>
      rat.monthVerses[month - 1].split('\n').slice(0, 2),
    );
    // 2027 mod 8 is 3.
    expect(openings).toEqual([3, 4, 5, 6].map((turn) => tones.平.couplets[turn].lines));
    expect(rat.monthVerses[0].split('\n').slice(2)).toEqual(themes.friends.couplets[0].lines);
  });

  it('softens the wording where a 六合 stands beside the leading relation', () => {
    const { summary, months } = zodiacYear(2025, '猴');
    expect(summary).toMatch(/^這一年刑太歲、破太歲，也與太歲六合。刑代表摩擦，好在有六合/);
    expect(months[3].advice).toContain('打圓場');
    expect(zodiacYear(2027, '狗').summary).not.toContain('六合');
  });

  it('gives a leap month its namesake’s verse', () => {
    expect(zodiacYear(2023, '馬').months[1].spans).toEqual([
      { isLeap: false, from: '2023-02-20', to: '2023-03-21' },
      { isLeap: true, from: '2023-03-22', to: '2023-04-19' },
    ]);
  });

  describe.each(LANGUAGES)('for every sign from 1900 to 2100, in %s', (language) => {
    const zodiacYears = range(1900, 201).flatMap((year) =>
      SIGNS.map((sign) => zodiacYear(year, sign, language)),
    );

    it.each([
      ['tone', 0],
      ['theme', 2],
    ])('uses twelve distinct %s couplets in a year', (_kind, lineIndex) => {
      const getCouplet = (verse: string) =>
        verse
          .split('\n')
          .slice(lineIndex, lineIndex + 2)
          .join('\n');
      const yearsWithDuplicates = zodiacYears
        .filter(({ monthVerses }) => new Set(monthVerses.map(getCouplet)).size !== 12)
        .map(({ year, sign }) => `${year} ${sign}`);
      expect(yearsWithDuplicates).toEqual([]);
    });
  });

  it.each(['zh-Hant', 'zh-Hans'] as const)(
    'keeps the metre and never rhymes a word with itself, in %s',
    (language) => {
      const verses = range(1984, 60).flatMap((year) =>
        SIGNS.flatMap((sign) => zodiacYear(year, sign, language).monthVerses),
      );
      for (const verse of new Set(verses)) {
        expect(`${verse}\n`).toMatch(/^(\p{Script=Han}{7}，\n\p{Script=Han}{7}。\n){2}$/u);
        const lines = verse.split('\n');
        expect(lines[1][6]).not.toBe(lines[3][6]);
      }
    },
  );

  it('refuses years outside 1900 to 2100, and unknown signs', () => {
    expect(attempt(() => zodiacYear(1899, '鼠')).error).toBe('out-of-range');
    expect(attempt(() => zodiacYear(2101, '鼠')).error).toBe('out-of-range');
    expect(attempt(() => zodiacYear(2026.5, '鼠')).error).toBe('invalid-date');
    expect(attempt(() => zodiacYear(2026, '貓' as never)).error).toBe('unknown-value');
  });
});
