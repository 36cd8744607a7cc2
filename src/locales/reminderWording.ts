import { wallClockParts } from '@/lib/calendar';
import type { Language } from '@/lib/language';
import type { CustomDate, Occasion, PlannedReminder, Reason } from '@/lib/reminders';
import { reminderNoticesMessages } from './reminderNotices';
import { WORDING } from './wording';

export interface WordedReminder extends Pick<PlannedReminder, 'id' | 'date' | 'fireAt'> {
  title: string;
  /** The reasons on its first line, and any request to open the app on a second. */
  body: string;
}

/** 阿嬤生日 must not become 阿嬤生日的生日. */
const NAMES_ITS_KIND = {
  birthday: /生日|生辰|[壽寿誕诞]辰|大[壽寿]|[聖圣][誕诞]|birthday/i,
  memorial: /[忌祭][日辰]|[紀纪]念|追思|[週周]年|冥[誕诞壽寿]|memor|anniversary/i,
};

function customName({ label, kind = 'other' }: CustomDate, language: Language): string {
  if (kind === 'other' || NAMES_ITS_KIND[kind].test(label)) return label;
  return reminderNoticesMessages(language)(kind, { label });
}

export function reasonName(reason: Reason, language: Language): string {
  const t = reminderNoticesMessages(language);
  if (reason.type === 'custom') return customName(reason, language);
  if (reason.type === 'fast') return t(`fast.${reason.schedule}`);
  return t(reason.day === 1 || reason.day === 15 ? 'offering' : 'earthGod');
}

export function reasonsLine({ reasons }: Occasion, language: Language): string {
  return reasons.map((reason) => reasonName(reason, language)).join(' · ');
}

export function wordReminder(reminder: PlannedReminder, language: Language): WordedReminder {
  const t = reminderNoticesMessages(language);
  const { id, date, fireAt, lunar, runsOut } = reminder;
  const when = wallClockParts(fireAt).date === date ? 'today' : 'tomorrow';
  const reasons = reasonsLine(reminder, language);
  return {
    id,
    date,
    fireAt,
    title: t(when, { lunar: WORDING[language].lunarDate(lunar) }),
    body: runsOut ? `${reasons}\n${t('runsOut')}` : reasons,
  };
}
