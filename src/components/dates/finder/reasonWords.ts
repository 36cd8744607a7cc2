import { dotted } from '@/components/almanac/phrases';
import type { Candidate, Person, Reason } from '@/lib/finder';
import { datesMessages } from '@/locales/dates';
import { fortuneNamesMessages } from '@/locales/fortuneNames';
import type { Wording } from '@/locales/wording';
import { labelled } from '../dayWords';

function bareName({ sign, ordinal = 1 }: Person, form: 'bare' | 'someone', w: Wording): string {
  const t = datesMessages(w.language);
  const name = t(`people.${form}`, { sign: w.names.sign[sign] });
  return ordinal > 1 ? t('people.numbered', { name, ordinal }) : name;
}

/** 小雯 · 雞, or 屬雞. */
export function personLabel(person: Person, w: Wording): string {
  return person.label
    ? dotted(person.label, w.names.sign[person.sign])
    : bareName(person, 'bare', w);
}

export function formatNames(people: Person[], w: Wording): string {
  return w.list(people.map((person) => person.label ?? bareName(person, 'someone', w)));
}

function withMinusSign(points: number): string {
  return String(points).replace('-', '−');
}

export function scoreWords(score: number, w: Wording): string {
  return datesMessages(w.language)('score', { score: withMinusSign(score) });
}

function causeWords(reason: Reason, w: Wording): string {
  const t = datesMessages(w.language);
  switch (reason.kind) {
    case 'path':
      return t('reason.path', { spirit: w.names.pathSpirit[reason.spirit] });
    case 'officer':
      return t('reason.officer', { officer: w.names.officer[reason.officer] });
    case 'relation':
      return t(reason.points > 0 ? 'reason.relation' : 'reason.friction', {
        relation: fortuneNamesMessages(w.language)(`relation.${reason.relation}`),
        names: formatNames(reason.people, w),
      });
    case 'brideMonth':
      return t('reason.brideMonth', { names: formatNames(reason.people, w) });
    case 'clash':
      return t(reason.direct ? 'reason.directClash' : 'reason.clash', {
        sign: w.names.sign[reason.people[0].sign],
        names: formatNames(reason.people, w),
      });
    case 'caution':
      return labelled(w.names.caution[reason.caution], t(`caution.${reason.caution}`), w);
    case 'poorDay':
      return t('reason.poorDay');
    case 'forbidden':
      return t('reason.forbidden', { activity: w.names.activity[reason.activity] });
  }
}

/** The cause, and the points that it gives or takes. */
export function reasonWords(reason: Reason, w: Wording): string {
  const { points } = reason;
  const cause = causeWords(reason, w);
  if (points === 0) return cause;
  const signedPoints = points > 0 ? `+${points}` : withMinusSign(points);
  // A caution can end in a day number, and "23 −2" would read as a subtraction.
  return `${cause}\u00a0${reason.kind === 'caution' ? `(${signedPoints})` : signedPoints}`;
}

/** Clashes and cautions get a line each, flags first; the other reasons are brief. */
export function sortedReasons({ reasons }: Candidate): { brief: Reason[]; warnings: Reason[] } {
  const warnings = [
    ...reasons.filter(({ flag }) => flag),
    ...reasons.filter(({ flag, kind }) => !flag && (kind === 'clash' || kind === 'caution')),
  ];
  return { warnings, brief: reasons.filter((reason) => !warnings.includes(reason)) };
}

/** The day's clashed sign, when it is nobody's. */
export function harmlessClash(
  { record, reasons }: Candidate,
  checked: boolean,
  w: Wording,
): string | undefined {
  if (reasons.some(({ kind }) => kind === 'clash')) return undefined;
  if (!checked) return w.clash(record.clashZodiac);
  return datesMessages(w.language)('reason.clear', { sign: w.names.sign[record.clashZodiac] });
}
