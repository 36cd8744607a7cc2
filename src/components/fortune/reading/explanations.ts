import { springMoment } from '@/components/profiles/birthWording';
import type { Explanation } from '@/components/ui';
import { solarParts, stemOf, toLunar, yearPillar } from '@/lib/calendar';
import { elementOfNayin, feederOf } from '@/lib/fortune/element';
import { birthYearPillar, nominalAge, signOfBirth, type Birth } from '@/lib/fortune/profile';
import { isNearSpring, middleOfBirthHour } from '@/lib/fortune/springYear';
import { starsOfYear } from '@/lib/fortune/stars';
import { trigramNumber } from '@/lib/fortune/trigram';
import { fortuneNamesMessages } from '@/locales/fortuneNames';
import { readingMessages } from '@/locales/reading';
import type { Wording } from '@/locales/wording';
import { zodiacMessages } from '@/locales/zodiac';
import { relationsWorking } from '../zodiac/zodiacWording';
import type { Shown } from './shown';

function springYearWorking({ profile, reading }: Shown, w: Wording): string[] {
  const t = readingMessages(w.language);
  const year = reading.springYear;
  const side = t(year < solarParts(profile.birthSolar).year ? 'side.before' : 'side.after');
  const hourMatters = profile.hourBranch !== undefined && isNearSpring(profile.birthSolar);
  return [
    ...(hourMatters ? [t('midHour', { time: w.time(middleOfBirthHour(profile)) })] : []),
    t('springYear', {
      ...springMoment(profile, w),
      side,
      year,
      pillar: w.pillar(yearPillar(year)),
    }),
  ];
}

export function explainTrigram(shown: Shown, w: Wording): Explanation {
  const t = readingMessages(w.language);
  const { sex } = shown.profile;
  const year = shown.reading.springYear;
  const number = trigramNumber(year, sex);
  const trigram = fortuneNamesMessages(w.language)(`trigram.${shown.reading.trigram}`);
  return {
    meaning: t('trigram.meaning'),
    working: [
      ...springYearWorking(shown, w),
      t(`trigram.${sex}`, { year, number }),
      t(number === 5 ? 'trigram.centre' : 'trigram.number', { number, trigram }),
    ],
    differs: t('trigram.differs'),
  };
}

export function explainDirections(
  { reading }: Shown,
  kind: 'good' | 'bad',
  w: Wording,
): Explanation {
  const t = readingMessages(w.language);
  const trigram = fortuneNamesMessages(w.language)(`trigram.${reading.trigram}`);
  return {
    meaning: t(`directions.${kind}Meaning`),
    working: t('directions.working', { trigram }),
    differs: t('directions.differs'),
  };
}

export function explainStars(shown: Shown, w: Wording): Explanation {
  const t = readingMessages(w.language);
  const { springYear } = shown.reading;
  const [scholar, literary] = starsOfYear(springYear);
  const placing = t('stars.working', {
    stem: w.names.stem[stemOf(yearPillar(springYear))],
    scholar: w.names.branch[scholar.branch],
    scholarDirection: w.names.direction[scholar.direction],
    literary: w.names.branch[literary.branch],
    literaryDirection: w.names.direction[literary.direction],
  });
  return {
    meaning: [t('stars.meaning'), t('stars.note')],
    working: [...springYearWorking(shown, w), placing],
    differs: t('stars.differs'),
  };
}

export function explainElement(shown: Shown, w: Wording): Explanation {
  const t = readingMessages(w.language);
  const { springYear, element: nayin } = shown.reading;
  const element = elementOfNayin(nayin);
  const naming = t('element.working', {
    pillar: w.pillar(yearPillar(springYear)),
    nayin: w.names.nayin[nayin],
    element: w.names.element[element],
    feeder: w.names.element[feederOf(element)],
  });
  return {
    meaning: t('element.meaning'),
    working: [...springYearWorking(shown, w), naming],
    differs: t('element.differs'),
  };
}

export function explainBirth(birth: Birth, year: number, w: Wording): Explanation {
  const t = readingMessages(w.language);
  const lunar = toLunar(birth.birthSolar);
  const sign = signOfBirth(birth);
  return {
    meaning: [t('birth.meaning'), zodiacMessages(w.language)('why.taiSui')],
    working: [
      t('birth.signWorking', {
        solar: w.date(birth.birthSolar),
        year: w.pillar(birthYearPillar(birth), 'year'),
        lunar: w.lunarDate(lunar),
        sign: w.names.sign[sign],
      }),
      t('birth.ageWorking', { year, born: lunar.year, age: nominalAge(birth, year) }),
      ...[year, year + 1].map((each) => relationsWorking(sign, yearPillar(each), w)),
    ],
    differs: t('birth.differs'),
  };
}
