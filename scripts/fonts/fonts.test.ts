import { readdirSync, readFileSync, statSync } from 'node:fs';
import { openSync } from 'fontkit';
import { CITIES } from '@/data/cities';
import { DEITIES } from '@/data/deities';
import { BRANCHES, STEMS } from '@/lib/calendar';

const FOLDER = 'assets/generated/fonts';

function shownIn(language) {
  let text = [...CITIES, ...DEITIES].map(({ name }) => name[language]).join('');
  for (const file of readdirSync(`src/locales/${language}`)) {
    JSON.parse(readFileSync(`src/locales/${language}/${file}`, 'utf8'), (_, value) => {
      if (typeof value === 'string') text += value;
    });
  }
  return [...new Set([...text, ...STEMS, ...BRANCHES])].filter((character) =>
    /[\p{L}\p{N}\p{P}]/u.test(character),
  );
}

function missingFrom(file, characters) {
  const font = openSync(`${FOLDER}/${file}`);
  return characters.filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)));
}

const isChinese = (character) => character >= '\u2e80';
const NEEDED = {
  NotoSerifTC: [...shownIn('zh-Hant'), ...shownIn('en').filter(isChinese)],
  NotoSerifSC: shownIn('zh-Hans'),
  PlayfairDisplay: shownIn('en').filter((character) => !isChinese(character)),
  DMSans: shownIn('en').filter((character) => !isChinese(character)),
};

it.each(readdirSync(FOLDER))('%s is cut down, and lacks no character of its language', (file) => {
  expect(missingFrom(file, NEEDED[file.split('_')[0]])).toEqual([]);
  expect(statSync(`${FOLDER}/${file}`).size).toBeLessThan(2_000_000);
});
