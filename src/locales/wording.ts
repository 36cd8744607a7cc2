import type { FetusSpirit } from '@/lib/almanac';
import {
  branchOf,
  elementOfStem,
  signOf,
  stemOf,
  type Branch,
  type Pillar,
  type Sign,
} from '@/lib/calendar';
import type { Direction } from '@/lib/directions';
import type { Language } from '@/lib/language';
import { dateWording, type DateWording } from './dateWording';
import { formatsMessages } from './formats';
import { byLanguage } from './messages';
import { NAMES, type Names } from './names';

/** Turns the engine's values into what a reader sees. */
export interface Wording extends DateWording {
  language: Language;
  names: Names;
  /** 丁亥; Fire Pig. With a period: 丁亥日; Fire Pig day. */
  pillar(pillar: Pillar, period?: 'year' | 'month' | 'day' | 'hour'): string;
  /** 辰時; Dragon hour. */
  hour(branch: Branch): string;
  /** 沖蛇; Clashes with Snake. */
  clash(sign: Sign): string;
  /** 煞西; Avoid west. */
  sha(direction: Direction): string;
  fetusSpirit(spirit: FetusSpirit): string;
  /** Joined as the language lists things; 無 when there are none. */
  list(items: readonly (string | number)[]): string;
}

/** For an English phrase that opens a line. Chinese is left as it is. */
export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export const WORDING = byLanguage((language): Wording => {
  const t = formatsMessages(language);
  const names = NAMES[language];
  return {
    ...dateWording(language),
    language,
    names,
    pillar: (pillar, period) => {
      const element = names.element[elementOfStem(stemOf(pillar))];
      const name = t('pillar', { pillar, element, sign: names.sign[signOf(branchOf(pillar))] });
      return period ? t(`pillarOf.${period}`, { pillar: name }) : name;
    },
    hour: (branch) => t('hour', { branch: names.branch[branch] }),
    clash: (sign) => t('clash', { sign: names.sign[sign] }),
    sha: (direction) => t('sha', { direction: names.direction[direction] }),
    fetusSpirit: ({ spot, indoors, direction }) => {
      const where = direction
        ? t(indoors ? 'fetus.indoors' : 'fetus.outside', { direction: names.direction[direction] })
        : t('fetus.centre');
      return t('fetus.whole', { spot: names.fetusSpot[spot], where });
    },
    list: (items) => (items.length > 0 ? items.join(t('separator')) : t('none')),
  };
});
