import { sampleSutra } from '../../../test/support/sampleSutra';
import { excerptOf, searchSutra } from './search';

const sutra = sampleSutra([
  ['prose', '雲起時，風不動。心無罣礙，不著𨪏。', '云起时，风不动。心无罣碍，不著𨪏。'],
  ['prose', '山山山，風不動。', '山山山，风不动。'],
]);
const found = (query) =>
  searchSutra(sutra, query).map(({ start, end }) => sutra.body.Hant.slice(start, end));

it.each([
  ['every occurrence', '風不動', ['風不動', '風不動']],
  ['Simplified characters', '云起时', ['雲起時']],
  ['a mixture of scripts', '雲起时', ['雲起時']],
  ['a phrase typed without its punctuation', '起時風不', ['起時，風不']],
  ['a phrase typed with other punctuation and spaces', ' 起時, 風　', ['起時，風']],
  ['a phrase across two paragraphs', '𨪏山', ['𨪏。\n山']],
  ['the forms that keyboards offer', '挂碍不着', ['罣礙，不著']],
  ['a radical pasted from a PDF', '⼼無', ['心無']],
  ['no overlapping matches', '山山', ['山山']],
  ['nothing for an absent phrase', '海', []],
  ['nothing for a query without Chinese', '.* (', []],
])('finds %s', (_, query, matches) => {
  expect(found(query)).toEqual(matches);
});

it('shows a match in the context of its own paragraph', () => {
  const [first, second] = searchSutra(sutra, '不').slice(1);
  expect(excerptOf(sutra.body.Hant, first)).toEqual({
    before: '…。心無罣礙，',
    match: '不',
    after: '著𨪏。',
  });
  expect(excerptOf(sutra.body.Hans, second)).toEqual({
    before: '山山山，风',
    match: '不',
    after: '动。',
  });
});
