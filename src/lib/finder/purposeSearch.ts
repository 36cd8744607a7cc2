import { LANGUAGES } from '../language';
import { searchKey } from '../text';
import { activitiesFor, isJoint, PURPOSES, synonymsOf, type Purpose } from './purposes';

export interface PurposeMatches {
  /** Best match first. */
  purposes: Purpose[];
  /** The word names different occasions, as 開工 does, so the person has to say which. */
  ambiguous: boolean;
}

/** A short English word turns up by chance inside longer ones. */
const TOO_SHORT_TO_SPOT = /^[a-z]{1,3}$/;

/** A joint purpose answers to the words that all its activities share. */
function everydayWords(purpose: Purpose): string[] {
  const [first, ...rest] = activitiesFor(purpose).map((activity) =>
    LANGUAGES.flatMap((language) => synonymsOf(activity, language)),
  );
  return first.filter((word) => rest.every((words) => words.includes(word)));
}

/** Makes a search over every purpose's everyday words, and the names that `namesOf` gives it. */
export function purposeSearch(
  namesOf: (purpose: Purpose) => string[],
): (typed: string) => PurposeMatches {
  const entries = PURPOSES.map((purpose) => ({
    purpose,
    keys: [...new Set([...namesOf(purpose), ...everydayWords(purpose)])].map(searchKey),
  }));
  const where = (fits: (key: string) => boolean): Purpose[] =>
    entries.filter(({ keys }) => keys.some(fits)).map(({ purpose }) => purpose);

  return (typed) => {
    const query = searchKey(typed);
    if (query === '') return { purposes: [], ambiguous: false };
    const exact = where((key) => key === query);
    const purposes = new Set([
      ...exact,
      ...where((key) => key.startsWith(query)),
      ...where((key) => key.includes(query)),
      ...where((key) => query.includes(key) && !TOO_SHORT_TO_SPOT.test(key)),
    ]);
    return { purposes: [...purposes], ambiguous: exact.length > 1 && !exact.some(isJoint) };
  };
}
