import { addDays, wallClockParts, type IsoDate, type WallClock } from '../calendar';
import { InputError } from '../errors';
import { LONGEST_YEAR_DAYS, occasionsFrom, type Occasion, type Reason } from './occasions';
import { customDateKey, customDateSchema, type Observances } from './settings';

/** iOS keeps 64 pending notifications an app, and Android 500 alarms. */
export const PENDING_LIMITS = { ios: 62, android: 300 } as const;
const MONTHLY_AHEAD = 12;
const FAST_DAYS_AHEAD = 365;

export interface PlanRequest extends Observances {
  now: WallClock;
  limit: number;
}

export interface PlannedReminder extends Occasion {
  id: string;
  fireAt: WallClock;
  /** One of its series has a next day that is not in the plan, so it asks to open the app. */
  runsOut: boolean;
}

/** Made from the date alone, so that planning again can never add a second notice for it. */
export function reminderId(date: IsoDate): string {
  return `reminder-${date}`;
}

function seriesOf(reason: Reason): string {
  if (reason.type === 'custom') return customDateKey(reason);
  return reason.type === 'monthly' ? String(reason.day) : reason.schedule;
}

interface Series {
  type: Reason['type'];
  occasions: Occasion[];
}

function intoSeries(occasions: Occasion[]): Series[] {
  const byName = new Map<string, Series>();
  for (const occasion of occasions) {
    for (const reason of occasion.reasons) {
      const name = seriesOf(reason);
      const series = byName.get(name) ?? { type: reason.type, occasions: [] };
      series.occasions.push(occasion);
      byName.set(name, series);
    }
  }
  return [...byName.values()];
}

/** What is always planned, and then what fills the room that is left, each soonest first. */
function byPriority(occasions: Occasion[], series: Series[], today: IsoDate): Occasion[] {
  const next = (type: Reason['type'], count?: number): Occasion[] =>
    series.flatMap((one) => (one.type === type ? one.occasions.slice(0, count) : []));
  const soonestFirst = (some: Occasion[]): Occasion[] => {
    const members = new Set(some);
    return occasions.filter((occasion) => members.has(occasion));
  };

  const lastFastDate = addDays(today, FAST_DAYS_AHEAD);
  const monthly = soonestFirst(next('monthly', MONTHLY_AHEAD));
  const always = [...monthly.slice(0, MONTHLY_AHEAD), ...next('custom', 1)];
  const further = [...monthly, ...next('fast').filter(({ date }) => date <= lastFastDate)];
  return [...new Set([...soonestFirst(always), ...soonestFirst(further)])];
}

/** The notices that should be pending, soonest first. */
export function planReminders({ now, limit, ...observances }: PlanRequest): PlannedReminder[] {
  const { time, dayBefore, custom } = observances.reminders;
  if (!custom.every((date) => customDateSchema.safeParse(date).success)) {
    throw new InputError('invalid-date');
  }
  const today = wallClockParts(now).date;
  const lead = dayBefore ? 1 : 0;
  const first = addDays(today, `${today}T${time}` > now ? lead : lead + 1);

  // Two years, so that every series shows one day more than can be planned.
  const occasions = occasionsFrom(observances, first, 2 * LONGEST_YEAR_DAYS);
  const series = intoSeries(occasions);
  const planned = new Set(byPriority(occasions, series, today).slice(0, limit));
  const beforeGap = new Set(
    series.flatMap(({ occasions: days }) => days.filter((_, at) => !planned.has(days[at + 1]))),
  );

  return occasions
    .filter((occasion) => planned.has(occasion))
    .map((occasion) => ({
      id: reminderId(occasion.date),
      fireAt: `${addDays(occasion.date, -lead)}T${time}`,
      runsOut: beforeGap.has(occasion),
      ...occasion,
    }));
}
