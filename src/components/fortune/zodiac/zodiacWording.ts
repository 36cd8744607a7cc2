import type { Explanation } from '@/components/ui';
import {
  branchOf,
  branchOfSign,
  elementOfStem,
  stemOf,
  type Pillar,
  type Sign,
} from '@/lib/calendar';
import { standingOf, type ZodiacYear } from '@/lib/fortune';
import { isOffence, type Relation } from '@/lib/fortune/relations';
import { elementOfSign } from '@/lib/fortune/themes';
import { fortuneNamesMessages } from '@/locales/fortuneNames';
import type { Wording } from '@/locales/wording';
import { zodiacMessages } from '@/locales/zodiac';

export function relationList(relations: Relation[], w: Wording): string {
  const names = fortuneNamesMessages(w.language);
  return w.list(relations.map((relation) => names(`relation.${relation}`)));
}

export function taiSuiVerdict(relations: Relation[], w: Wording): string {
  const t = zodiacMessages(w.language);
  const offences = relations.filter(isOffence);
  if (offences.length > 0) return t('offends', { relations: relationList(offences, w) });
  return t(relations[0] === '平' ? 'clear' : 'allied', { relations: relationList(relations, w) });
}

export function relationsWorking(sign: Sign, year: Pillar, w: Wording): string {
  return zodiacMessages(w.language)('why.relations', {
    year: w.pillar(year, 'year'),
    branch: w.names.branch[branchOf(year)],
    sign: w.names.sign[sign],
    own: w.names.branch[branchOfSign(sign)],
    relations: relationList(standingOf(sign, year).relations, w),
  });
}

export function explainYear({ sign, pillar, theme }: ZodiacYear, w: Wording): Explanation {
  const t = zodiacMessages(w.language);
  const elements = {
    stem: w.names.element[elementOfStem(stemOf(pillar))],
    sign: w.names.element[elementOfSign(sign)],
  };
  return {
    meaning: t('why.taiSui'),
    working: [
      relationsWorking(sign, pillar, w),
      t('why.theme', {
        ...elements,
        how: t(`why.how.${theme}`, elements),
        theme: t(`theme.${theme}`),
      }),
      t('why.months'),
    ],
    differs: t('why.differs'),
  };
}
