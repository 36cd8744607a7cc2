import { DateTime } from 'luxon';
import { useStore } from 'zustand';
import { addDays, solarParts, wallClockParts } from '@/lib/calendar';
import { boardMessages } from '@/locales/board';
import { formatsMessages } from '@/locales/formats';
import { clockStore } from '@/stores/clock';
import { useMessages } from '../useMessages';
import { useWording } from '../useWording';

interface Moments {
  /** 12分鐘前, 昨天, 1月5日. */
  age: (instant: number) => string;
  dayAndTime: (instant: number) => { day: string; time: string };
}

/** Words for instants, in the phone's zone. Renders again each minute. */
export function useMoments(): Moments {
  const t = useMessages(boardMessages);
  const formats = useMessages(formatsMessages);
  const wording = useWording();
  const { now: wallClock, zone } = useStore(clockStore);
  const today = wallClockParts(wallClock).date;

  const dayAndTime: Moments['dayAndTime'] = (instant) => {
    const then = DateTime.fromMillis(instant, { zone }) as DateTime<true>;
    const date = then.toISODate();
    const time = wording.time(then.toISOTime());
    if (date === today) return { day: formats('today'), time };
    if (date === addDays(today, -1)) return { day: formats('yesterday'), time };
    return {
      day:
        then.year === solarParts(today).year ? wording.monthDay(date) : wording.date(date, 'short'),
      time,
    };
  };

  const age: Moments['age'] = (instant) => {
    const now = DateTime.fromISO(wallClock, { zone });
    const minutes = Math.round((now.toMillis() - instant) / 60_000);
    if (minutes < 1) return t('age.now');
    if (minutes < 60) return t('age.minutes', { minutes });
    if (minutes < 24 * 60) return t('age.hours', { hours: Math.floor(minutes / 60) });
    return dayAndTime(instant).day;
  };

  return { age, dayAndTime };
}
