import type { Language } from '@/lib/language';
import { planReminders, type CustomKind } from '@/lib/reminders';
import { NOTHING_ON } from '../../test/support/reminderSamples';
import { reminderEvents } from './reminderEvents';
import { reasonName, wordReminder } from './reminderWording';

function observing(choices: Partial<typeof NOTHING_ON>) {
  const all = { ...NOTHING_ON, enabled: true, ...choices };
  return { reminders: all, fast: all };
}

it.each<[string, CustomKind, Language, string]>([
  ['阿嬤', 'birthday', 'zh-Hant', '阿嬤的生日'],
  ['阿嬤生日', 'birthday', 'zh-Hant', '阿嬤生日'],
  ['爷爷', 'memorial', 'zh-Hans', '爷爷的忌日'],
  ['Grandpa', 'memorial', 'en', 'In memory of Grandpa'],
  ['Temple visit', 'other', 'en', 'Temple visit'],
  ['<b>{{label}} $t(title) $&', 'birthday', 'en', 'Birthday: <b>{{label}} $t(title) $&'],
])('names %s as a %s in %s', (label, kind, language, name) => {
  expect(reasonName({ type: 'custom', lunarMonth: 1, lunarDay: 1, label, kind }, language)).toBe(
    name,
  );
});

it('says "tomorrow" a day ahead, and asks to open the app in the last notice', () => {
  const request = {
    ...observing({ days: [1], dayBefore: true }),
    now: '2025-01-01T09:00',
    limit: 62,
  };
  const notices = planReminders(request).map((reminder) => wordReminder(reminder, 'zh-Hant'));
  expect(notices[6]).toMatchObject({ title: '明天閏六月初一', body: '拜拜的日子' });
  expect(notices[11].body).toContain('請開啟司南黃曆');
});

describe('calendar events', () => {
  const custom = [{ lunarMonth: 1, lunarDay: 1, label: '回娘家' }];

  it('follow the lunar date for five years, with the alarm of the notice', () => {
    const events = reminderEvents(
      observing({ custom, dayBefore: true, time: '20:30' }),
      '2023-01-01',
      'zh-Hant',
    );
    expect(events.map(({ start }) => start)).toEqual([
      '2023-01-22',
      '2024-02-10',
      '2025-01-29',
      '2026-02-17',
      '2027-02-06',
    ]);
    expect(events[0]).toMatchObject({ title: '回娘家（正月初一）', alarmMinutes: -210 });
  });

  it('keep their ids on another day, in another language and at another time', () => {
    const [, earlier] = reminderEvents(observing({ custom }), '2023-01-01', 'zh-Hant');
    const [later] = reminderEvents(observing({ custom, dayBefore: true }), '2023-06-01', 'en');
    expect(later.id).toBe(earlier.id);
  });
});
