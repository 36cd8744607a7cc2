import { parseTypedDate, SIGNS, type IsoDate, type Sign } from '../calendar';
import { TRIGRAMS, type Trigram } from '../directions';
import { attempt, type InputErrorCode } from '../errors';
import { signOfBirth, type BirthProfile } from '../fortune/profile';
import { possibleSpringYears, springYearOfBirth } from '../fortune/springYear';
import { STAR_NAMES, starsOfYear, type Star, type StarName } from '../fortune/stars';
import { SECTOR_NAMES, trigramOfYear, type SectorName } from '../fortune/trigram';
import { normaliseTyped } from '../text';

export const MODES = ['wealth', 'joy', 'clash', 'fetus', 'peach', 'trigram'] as const;
export type Mode = (typeof MODES)[number];

type Param = 'mode' | 'date' | 'sign' | 'profile' | 'trigram' | 'target';
export type CompassParams = Partial<Record<Param, string | string[]>>;

/** Whose eight sectors are shown. A bare trigram has no birth year, and so no stars. */
export interface Chart {
  trigram: Trigram;
  profile?: BirthProfile;
  stars: readonly Star[];
  /** The birth also allows another trigram. */
  undecided?: boolean;
}

/** All that has been chosen on the screen. It lives in the link, so a new link replaces it whole. */
export interface Selection {
  mode: Mode;
  /** Absent for the live today. */
  date?: IsoDate;
  sign?: Sign;
  chart?: Chart;
  target: SectorName | StarName;
}

type Link =
  { selection: Selection } | { unknown: Exclude<Param, 'date'> } | { dateError: InputErrorCode };

// prettier-ignore
const TRADITIONAL: Partial<Record<string, string>> = {
  龙: '龍', 马: '馬', 鸡: '雞', 猪: '豬', 离: '離', 兑: '兌', 气: '氣', 医: '醫', 绝: '絕', 祸: '禍',
};

/** Undefined when the link gives nothing; null when it gives something else. */
function oneOf<Word>(
  words: readonly Word[],
  given: string | string[] = '',
): Word | null | undefined {
  const text = normaliseTyped(String(given)).replace(/./g, (each) => TRADITIONAL[each] ?? each);
  return text ? (words.find((word) => word === text) ?? null) : undefined;
}

/** For a birth that has two readings, `trigram` says which is meant. */
function chartOf(profile: BirthProfile, trigram?: Trigram): Chart {
  const years = possibleSpringYears(profile);
  const year =
    years.find((each) => trigramOfYear(each, profile.sex) === trigram) ??
    springYearOfBirth(profile);
  return {
    profile,
    trigram: trigramOfYear(year, profile.sex),
    stars: starsOfYear(year),
    undecided: years.length > 1,
  };
}

/** What a link leaves out comes from today and the first profile. */
export function readCompassLink(params: CompassParams, profiles: readonly BirthProfile[]): Link {
  const mode = oneOf(MODES, params.mode);
  if (mode === null) return { unknown: 'mode' };
  const date = params.date ? attempt(() => parseTypedDate(String(params.date))) : undefined;
  if (date?.error) return { dateError: date.error };
  const sign = oneOf(SIGNS, params.sign);
  if (sign === null) return { unknown: 'sign' };
  const trigram = oneOf(TRIGRAMS, params.trigram);
  if (trigram === null) return { unknown: 'trigram' };
  const person = profiles.find(({ id }) => !params.profile || id === params.profile);
  if (params.profile && !person) return { unknown: 'profile' };

  const bare = trigram && !params.profile;
  const target = oneOf([...SECTOR_NAMES, ...(bare ? [] : STAR_NAMES)], params.target);
  if (target === null) return { unknown: 'target' };
  return {
    selection: {
      mode: mode ?? 'wealth',
      date: date?.value,
      sign: sign ?? (person && signOfBirth(person)),
      chart: bare ? { trigram, stars: [] } : person && chartOf(person, trigram),
      target: target ?? '生氣',
    },
  };
}
