import { birthHourName } from '@/components/profiles/birthWording';
import type { Explanation } from '@/components/ui';
import { yearPillar } from '@/lib/calendar';
import { HOUR_QIAN_RANGE, weighBones, type Weighing } from '@/lib/fortune/boneWeight';
import { isLateZi, type BirthTime } from '@/lib/fortune/profile';
import { readingMessages } from '@/locales/reading';
import type { Wording } from '@/locales/wording';

/** 46 is 4兩6錢. */
export function weightName(total: number, w: Wording): string {
  const [liang, qian] = [Math.floor(total / 10), total % 10];
  return readingMessages(w.language)(qian ? 'weight.both' : 'weight.liang', { liang, qian });
}

export function weighingName({ least, most }: Weighing, w: Wording): string {
  const ends = { least: weightName(least, w), most: weightName(most, w) };
  return least === most ? ends.least : readingMessages(w.language)('weight.range', ends);
}

/** The year, month, day and hour as they are weighed, each with its weight. */
export function namedAddends(birth: BirthTime, w: Wording): { name: string; weight: string }[] {
  const t = readingMessages(w.language);
  const { lunar, weighedMonth, addends } = weighBones(birth);
  return [
    { name: w.pillar(yearPillar(lunar.year), 'year'), qian: addends.year },
    { name: w.lunarMonth(weighedMonth), qian: addends.month },
    { name: w.lunarDay(lunar.day), qian: addends.day },
    { name: birthHourName(birth, w), qian: addends.hour ?? HOUR_QIAN_RANGE.join('–') },
  ].map(({ name, qian }) => ({ name, weight: t('weight.qian', { qian }) }));
}

export function explainBones(birth: BirthTime, w: Wording): Explanation {
  const t = readingMessages(w.language);
  const weighing = weighBones(birth);
  const addends = w.list(namedAddends(birth, w).map((addend) => t('bones.addend', addend)));
  return {
    meaning: t('bones.meaning'),
    working: [
      ...(isLateZi(birth) ? [t('bones.lateZi')] : []),
      ...(weighing.lunar.isLeap
        ? [t('bones.leap', { month: w.lunarMonth(weighing.weighedMonth) })]
        : []),
      t('bones.sum', { addends, total: weighingName(weighing, w) }),
    ],
    differs: t('bones.differs'),
  };
}
