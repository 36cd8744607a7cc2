import { DateTime } from 'luxon';
import { useStore } from 'zustand';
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
  const now = DateTime.fromISO(wallClock, { zone });

  const dayAndTime: Moments['dayAndTime'] = (instant) => {
    const then = DateTime.fromMillis(instant, { zone }) as DateTime<true>;
    const date = then.toISODate();
    const time = wording.time(then.toISOTime());
    if (then.hasSame(now, 'day')) return { day: formats('today'), time };
    if (then.hasSame(now.minus({ days: 1 }), 'day')) return { day: formats('yesterday'), time };
    return {
      day: then.year === now.year ? wording.monthDay(date) : wording.date(date, 'short'),
      time,
    };
  };

  const age: Moments['age'] = (instant) => {
    const minutes = Math.round((now.toMillis() - instant) / 60_000);
    if (minutes < 1) return t('age.now');
    if (minutes < 60) return t('age.minutes', { minutes });
    if (minutes < 24 * 60) return t('age.hours', { hours: Math.floor(minutes / 60) });
    return dayAndTime(instant).day;
  };

  return { age, dayAndTime };
}
