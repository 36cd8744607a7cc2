import { Converter } from 'opencc-js';
import wording from '@/data/dreams/wording.json';
import { LANGUAGES } from '@/lib/language';
import { ALL_DREAMS, browseDreams, DREAM_CATEGORIES, wordingsOf } from './entries';
import { searchDreams } from './search';
import { toUnits } from './units';

const toSimplified = Converter({ from: 'tw', to: 'cn' });
const repeated = (values) => values.filter((value, at) => values.indexOf(value) !== at);

it('has at least 600 entries, each with its own id and an omen', () => {
  expect(ALL_DREAMS.length).toBeGreaterThanOrEqual(600);
  expect(repeated(ALL_DREAMS.map((dream) => dream.id))).toEqual([]);
  expect(new Set(ALL_DREAMS.map((dream) => dream.omen))).toEqual(
    new Set(['good', 'bad', 'neutral']),
  );
});

it('reaches every entry by browsing', () => {
  const browsed = DREAM_CATEGORIES.flatMap((category) => browseDreams(category, 'en'));
  expect(browsed).toHaveLength(ALL_DREAMS.length);
  expect(browseDreams('travel', 'zh-Hans').map((entry) => entry.keyword)).toContain('火车');
});

describe.each(LANGUAGES)('in %s', (language) => {
  const texts = ALL_DREAMS.map((dream) => ({ id: dream.id, ...dream[language] }));
  const sentencesOf = (text) => text.meaning.match(/[^.。!?！？]+[.。!?！？]/g);

  it('gives each entry two or three sentences that no other has', () => {
    expect(texts.filter((text) => ![2, 3].includes(sentencesOf(text).length))).toEqual([]);
    expect(repeated(texts.flatMap(sentencesOf))).toEqual([]);
  });

  it('puts each entry first for its keyword', () => {
    expect(texts.filter(({ id, keyword }) => searchDreams(keyword)[0]?.id !== id)).toEqual([]);
  });

  it('puts each entry in the first three for each of its synonyms', () => {
    const finds = (query, id) =>
      searchDreams(query.replace('+', ' then '))
        .slice(0, 3)
        .some((entry) => entry.id === id);
    const missed = texts.flatMap(({ id, synonyms }) => synonyms.filter((text) => !finds(text, id)));
    expect(missed).toEqual([]);
  });
});

it('leaves no Traditional character or quotation mark in the Simplified text', () => {
  const text = JSON.stringify(ALL_DREAMS.map((dream) => dream['zh-Hans']));
  const fromTraditional = Converter({ from: 't', to: 'cn' });
  expect([...new Set(text)].filter((mark) => fromTraditional(mark) !== mark)).toEqual([]);
  expect(text).not.toMatch(/[「」]/);
});

it('pairs every Traditional character that can be searched for in characters.json', () => {
  const texts = ALL_DREAMS.map((dream) => dream['zh-Hant']);
  const searchable = JSON.stringify([wording, texts.map((text) => [text.keyword, text.synonyms])]);
  const unpaired = [...new Set(searchable)]
    .map((character) => [character, toSimplified(character)])
    .filter(([traditional, simplified]) => toUnits(traditional)[0] !== toUnits(simplified)[0]);
  expect(unpaired).toEqual([]);
});

it('gives a keyword or plain synonym to one entry only', () => {
  const names = ALL_DREAMS.flatMap((dream) => {
    const plain = [...wordingsOf(dream)].filter((text) => !text.includes('+'));
    return [...new Set(plain.map((text) => toUnits(text).join(' ')))];
  });
  expect(repeated(names)).toEqual([]);
});
