import { fetusSpiritOf, type DayRecord } from '@/lib/almanac';
import {
  mountainAt,
  peachBlossomOf,
  sectorAt,
  trigramIn,
  turnBetween,
  type Aim,
  type Mountain,
  type Selection,
} from '@/lib/compass';
import { bearingOf, type Direction, type Trigram } from '@/lib/directions';
import type { StarName } from '@/lib/fortune/stars';
import { SECTOR_NAMES, sectorsOf } from '@/lib/fortune/trigram';
import { compassMessages } from '@/locales/compass';
import { fortuneNamesMessages } from '@/locales/fortuneNames';
import type { Wording } from '@/locales/wording';

type Values = Record<string, string | number>;

function directionValues(direction: Direction, { names }: Wording): Values {
  return {
    direction: names.direction[direction],
    point: names.compassPoint[direction],
    bearing: bearingOf(direction),
  };
}

export function targetName(target: Selection['target'], w: Wording): string {
  const sector = SECTOR_NAMES.find((name) => name === target);
  return fortuneNamesMessages(w.language)(
    sector ? `sector.${sector}` : `star.${target as StarName}`,
  );
}

export function lifeTrigramName(trigram: Trigram, w: Wording): string {
  const t = fortuneNamesMessages(w.language);
  return t('lifeTrigram', { trigram: t(`trigram.${trigram}`) });
}

/** Where the target lies, in a sentence that needs no compass. */
export function aimSentence(selection: Selection, day: DayRecord, aim: Aim, w: Wording): string {
  const t = compassMessages(w.language);
  const { mode, date, sign } = selection;
  if (aim.kind === 'none') return t(mode === 'peach' ? 'aim.needsSign' : 'aim.needsBirth');
  return t(`aim.${mode}`, {
    ...(aim.direction && directionValues(aim.direction, w)),
    ...(sign && { sign: w.names.sign[sign], branch: peachBlossomOf(sign).branch }),
    when: date ? t('when.date', { date: w.monthDay(date) }) : t('when.today'),
    clash: w.clash(day.clashZodiac),
    place: w.fetusSpirit(fetusSpiritOf(day.dayGZ)),
    name: targetName(selection.target, w),
  });
}

/** All that the `reading` texts may name. */
export function readingValues(degrees: number, w: Wording): Values {
  const t = fortuneNamesMessages(w.language);
  const cycleNames: Partial<Record<Mountain, string>> = { ...w.names.stem, ...w.names.branch };
  const trigramName = (heading: number): string => t(`trigram.${trigramIn(sectorAt(heading))}`);
  // The four mountains that are neither stem nor branch are named after their corner's trigram.
  const nameAt = (heading: number): string =>
    cycleNames[mountainAt(heading)] ?? trigramName(heading);
  return {
    ...directionValues(sectorAt(degrees), w),
    degrees,
    trigram: trigramName(degrees),
    face: mountainAt(degrees),
    faceName: nameAt(degrees),
    back: mountainAt(degrees + 180),
    backName: nameAt(degrees + 180),
  };
}

export interface Stance {
  aim: Aim;
  degrees: number | null;
  aligned: boolean;
  upright: boolean;
  /** In life trigram mode. */
  trigram?: Trigram;
}

export type Cue = 'left' | 'right' | 'aligned' | 'avoid' | 'centre' | 'direction' | 'upright';

export interface Advice {
  cue: Cue;
  headline: string;
  /** What the phone points at, where that has a meaning of its own. */
  facing?: string;
}

function cueFor({ aim, degrees, aligned, upright }: Stance): { cue: Cue; turn?: number } {
  if (upright) return { cue: 'upright' };
  if (aim.kind !== 'seek') return { cue: aim.kind === 'avoid' ? 'avoid' : 'centre' };
  if (degrees === null) return { cue: 'direction' };
  if (aligned) return { cue: 'aligned' };
  const turn = turnBetween(degrees, bearingOf(aim.direction));
  return { cue: turn < 0 ? 'left' : 'right', turn };
}

function facingFor({ aim, degrees, aligned, trigram }: Stance, w: Wording): string | undefined {
  const t = compassMessages(w.language);
  if (degrees === null) return undefined;
  const faced = aligned ? aim.direction : sectorAt(degrees);
  const sector = trigram && sectorsOf(trigram).find(({ direction }) => direction === faced);
  if (!sector) return aligned && aim.kind === 'avoid' ? t('guide.facingAvoided') : undefined;
  return t(sector.good ? 'guide.facingGood' : 'guide.facingBad', {
    name: targetName(sector.name, w),
  });
}

export function adviceFor(stance: Stance, w: Wording): Advice {
  const { cue, turn = 0 } = cueFor(stance);
  const { direction } = stance.aim;
  const values = { ...(direction && directionValues(direction, w)), degrees: Math.abs(turn) };
  return {
    cue,
    headline: compassMessages(w.language)(`guide.${cue}`, values),
    facing: facingFor(stance, w),
  };
}
