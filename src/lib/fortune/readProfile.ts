import { nayinOf, toLunar, yearPillar, type LunarDate, type Nayin, type Sign } from '../calendar';
import type { Direction, Trigram } from '../directions';
import { InputError } from '../errors';
import type { Language } from '../language';
import { boneEntry } from './boneTable';
import { weighBones, type Weighing } from './boneWeight';
import { coloursOf, elementOfNayin, feederOf, type Colour } from './element';
import { birthSchema, signOfBirth, type Birth, type Sex } from './profile';
import { possibleSpringYears, springYearOfBirth } from './springYear';
import { starsOfYear } from './stars';
import { groupOf, sectorsOf, trigramOfYear, type TrigramGroup } from './trigram';

/** All that follows from the birth year as counted from 立春. */
export interface YearReading {
  springYear: number;
  trigram: Trigram;
  group: TrigramGroup;
  /** Best first. */
  goodDirs: Direction[];
  /** Worst first. */
  badDirs: Direction[];
  scholarDir: Direction;
  literaryDir: Direction;
  element: Nayin;
  colours: Colour[];
  supportingColours: Colour[];
}

export interface ProfileResult extends YearReading {
  /** For an unknown hour on the date of 立春: the reading for the shorter part of that day. */
  alternative?: YearReading;
  lunarBirth: LunarDate;
  sign: Sign;
  weighing: Weighing;
  /** These three need the hour. Without it, `weighing` has the range. */
  boneWeightQian?: number;
  boneText?: string;
  verse?: string;
}

function readYear(springYear: number, sex: Sex): YearReading {
  const trigram = trigramOfYear(springYear, sex);
  const directions = sectorsOf(trigram).map(({ direction }) => direction);
  const [scholar, literary] = starsOfYear(springYear);
  const element = nayinOf(yearPillar(springYear));
  return {
    springYear,
    trigram,
    group: groupOf(trigram),
    goodDirs: directions.slice(0, 4),
    badDirs: directions.slice(4),
    scholarDir: scholar.direction,
    literaryDir: literary.direction,
    element,
    colours: coloursOf(elementOfNayin(element)),
    supportingColours: coloursOf(feederOf(elementOfNayin(element))),
  };
}

export function readProfile(birth: Birth, language: Language = 'zh-Hant'): ProfileResult {
  const lunarBirth = toLunar(birth.birthSolar);
  if (!birthSchema.safeParse(birth).success) throw new InputError('unknown-value');
  const springYear = springYearOfBirth(birth);
  const otherYear = possibleSpringYears(birth).find((year) => year !== springYear);
  const weighing = weighBones(birth);
  const bones = birth.hourBranch === undefined ? undefined : boneEntry(weighing.least, language);
  return {
    ...readYear(springYear, birth.sex),
    alternative: otherYear ? readYear(otherYear, birth.sex) : undefined,
    lunarBirth,
    sign: signOfBirth(birth),
    weighing,
    boneWeightQian: bones?.weightQian,
    boneText: bones?.text,
    verse: bones?.verse,
  };
}
