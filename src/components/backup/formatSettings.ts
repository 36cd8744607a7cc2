import { purposeName } from '@/components/dates/purposeWords';
import type { BackupData, SettingName } from '@/lib/backup';
import type { Period } from '@/lib/finder';
import { cityById } from '@/lib/weather/cities';
import { backupMessages } from '@/locales/backup';
import { compassSourceMessages } from '@/locales/compassSource';
import { datesMessages } from '@/locales/dates';
import { moreMessages } from '@/locales/more';
import { playerMessages } from '@/locales/player';
import { remindersMessages } from '@/locales/reminders';
import { sutrasMessages } from '@/locales/sutras';
import { weatherMessages } from '@/locales/weather';
import type { Wording } from '@/locales/wording';

type SettingTexts = Record<SettingName, { label: string; value: string }>;

function formatPeriod(period: Period, w: Wording): string {
  if (typeof period === 'number') return datesMessages(w.language)('range.next', { days: period });
  return `${w.date(period.from, 'short')} – ${w.date(period.to, 'short')}`;
}

/** The label and value of each setting in `data`, in the words of the screen that edits it. */
export function formatSettings(data: BackupData, w: Wording): SettingTexts {
  const t = backupMessages(w.language);
  const compass = compassSourceMessages(w.language);
  const dates = datesMessages(w.language);
  const more = moreMessages(w.language);
  const player = playerMessages(w.language);
  const reminders = remindersMessages(w.language);
  const sutras = sutrasMessages(w.language);
  const weather = weatherMessages(w.language);

  const automatic = more('settings.system');
  const formatSwitch = (isOn?: boolean): string => t(isOn ? 'setting.on' : 'setting.off');
  const { language, textSize, theme } = data.settings;
  const { schedule, shortMonthEarly, time, dayBefore } = data.reminders;
  const { size, script, showPinyin } = data.reading;
  const { purpose, period, weekendsOnly, order } = data.finder;
  const cityName = cityById(data.weather.cityId)?.name[w.language];

  return {
    language: {
      label: more('settings.language'),
      value: language === 'system' ? automatic : t(`language.${language}`),
    },
    textSize: { label: more('settings.textSize'), value: more(`settings.${textSize}`) },
    theme: { label: more('settings.theme'), value: more(`settings.${theme}`) },
    schedule: { label: reminders('fast.title'), value: reminders(`fast.schedule.${schedule}`) },
    shortMonthEarly: { label: reminders('fast.early'), value: formatSwitch(shortMonthEarly) },
    time: { label: t('setting.time'), value: w.time(time) },
    dayBefore: { label: t('setting.dayBefore'), value: formatSwitch(dayBefore) },
    size: { label: t('setting.size'), value: size === null ? automatic : String(size) },
    script: { label: t('setting.script'), value: script ? sutras(`script.${script}`) : automatic },
    showPinyin: {
      label: t('setting.showPinyin'),
      value: showPinyin === null ? automatic : formatSwitch(showPinyin),
    },
    purpose: { label: t('setting.purpose'), value: purposeName(purpose, w) },
    period: { label: t('setting.period'), value: formatPeriod(period, w) },
    weekendsOnly: { label: t('setting.weekendsOnly'), value: formatSwitch(weekendsOnly) },
    order: { label: t('setting.order'), value: dates(`order.${order}`) },
    source: { label: compass('title'), value: compass(data.compass.source) },
    cityId: { label: weather('city'), value: cityName ?? weather('notChosen') },
    repeat: { label: t('setting.repeat'), value: player(`repeat.${data.player.repeat}`) },
  };
}
