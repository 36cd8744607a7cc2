// A recipient has no scoring table to consult, so these sentences carry no points or almanac terms.
import type { Candidate, Person, Reason } from '@/lib/finder';
import { datesMessages } from '@/locales/dates';
import { finderMessages } from '@/locales/finder';
import type { Wording } from '@/locales/wording';
import { formatNames, sortedReasons } from './reasonWords';

function isMerit({ kind, points }: Reason): boolean {
  return points > 0 || kind === 'brideMonth';
}

function getRelatedPeople(reasons: Reason[]): Person[] {
  return reasons.flatMap((reason) => (reason.kind === 'relation' ? reason.people : []));
}

/** `group` is all the merits or all the cautions. Its relations share one sentence. */
function formatReason(reason: Reason, group: Reason[], w: Wording): string {
  const t = finderMessages(w.language);
  switch (reason.kind) {
    case 'path':
    case 'officer':
      return t('plain.lucky');
    case 'relation':
      return t(isMerit(reason) ? 'plain.harmony' : 'plain.friction', {
        names: formatNames(getRelatedPeople(group), w),
      });
    case 'brideMonth':
      return t('plain.brideMonth', { names: formatNames(reason.people, w) });
    case 'clash':
      return t(reason.direct ? 'plain.directClash' : 'plain.clash', {
        names: formatNames(reason.people, w),
      });
    case 'caution':
      return t('plain.caution', {
        explanation: datesMessages(w.language)(`caution.${reason.caution}`),
      });
    case 'poorDay':
      return t('plain.poorDay');
    case 'forbidden':
      return t('plain.forbidden', { activity: w.names.activity[reason.activity] });
  }
}

/** A mild mismatch beside a clash would play the clash down, so clashed people are left out of it. */
function omitClashedFromRelations(reasons: Reason[]): Reason[] {
  const clashedPeople = reasons.flatMap((reason) => (reason.kind === 'clash' ? reason.people : []));
  return reasons.flatMap((reason): Reason[] => {
    if (reason.kind !== 'relation') return [reason];
    const people = reason.people.filter((person) => !clashedPeople.includes(person));
    return people.length > 0 ? [{ ...reason, people }] : [];
  });
}

function formatGroup(group: Reason[], w: Wording): string[] {
  const sentences = group.map(
    (reason) => (reason.flag ? '⚠ ' : '') + formatReason(reason, group, w),
  );
  return [...new Set(sentences)];
}

/** Returns what speaks for and against a date, with flagged cautions first. */
export function formatPlainReasons(
  candidate: Candidate,
  people: readonly Person[],
  w: Wording,
): Record<'merits' | 'cautions', string[]> {
  const t = finderMessages(w.language);
  const { warnings, brief } = sortedReasons(candidate);
  const reasons = omitClashedFromRelations([...warnings, ...brief]);
  const merits = formatGroup(reasons.filter(isMerit), w);
  const cautions = formatGroup(
    reasons.filter((reason) => !isMerit(reason)),
    w,
  );
  if (people.length === 0) {
    cautions.push(t('plain.clashedSign', { sign: w.names.sign[candidate.record.clashZodiac] }));
  } else if (!reasons.some(({ kind }) => kind === 'clash')) {
    merits.push(t('plain.noClash'));
  }
  return { merits, cautions };
}
