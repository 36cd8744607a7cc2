import {
  customDateKey,
  MOST_CUSTOM_DATES,
  remindsOfAnything,
  type CustomDate,
  type MonthlyDay,
} from '@/lib/reminders';
import { askToNotify } from './notifications';
import { observancesOf, remindersStore, type ReminderChoices } from './reminders';

const isActive = (choices: ReminderChoices): boolean => remindsOfAnything(observancesOf(choices));

/** Saves at once, and asks for permission when the change switches the first reminder on. */
function change(edit: (choices: ReminderChoices) => Partial<ReminderChoices>): void {
  const edited = (choices: ReminderChoices): ReminderChoices => ({ ...choices, ...edit(choices) });
  const before = remindersStore.getState().value;
  void remindersStore.update(edited);
  if (!isActive(before) && isActive(edited(before))) void askToNotify();
}

export function changeReminders(changes: Partial<ReminderChoices>): void {
  change(() => changes);
}

/** A switch that is on must do something: with nothing chosen it starts with days 1 and 15. */
export function switchLunarReminders(enabled: boolean): void {
  change(({ days, custom }) => ({
    enabled,
    days: enabled && days.length + custom.length === 0 ? [1, 15] : days,
  }));
}

/** While reminders are off no day shows as chosen, so choosing one starts with that day alone. */
export function chooseMonthlyDay(day: MonthlyDay, chosen: boolean): void {
  change(({ enabled, days }) => {
    const others = enabled ? days.filter((other) => other !== day) : [];
    return { enabled: true, days: chosen ? [...others, day] : others };
  });
}

function without(dates: CustomDate[], date: CustomDate): CustomDate[] {
  return dates.filter((other) => customDateKey(other) !== customDateKey(date));
}

/** Nobody adds a date in order not to hear of it, so this switches reminders on. */
export function addCustomDate(date: CustomDate): void {
  change(({ custom }) => ({
    enabled: true,
    custom: custom.length < MOST_CUSTOM_DATES ? [...without(custom, date), date] : custom,
  }));
}

export function replaceCustomDate(old: CustomDate, date: CustomDate): void {
  change(({ custom }) => ({
    custom: custom.map((other) => (customDateKey(other) === customDateKey(old) ? date : other)),
  }));
}

export function deleteCustomDate(date: CustomDate): void {
  change(({ custom }) => ({ custom: without(custom, date) }));
}
