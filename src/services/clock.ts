import { DateTime } from 'luxon';
import { AppState } from 'react-native';
import type { WallClock } from '@/lib/calendar';
import { getDeviceZone } from './deviceZone';

export interface ClockReading {
  now: WallClock;
  /** A zone that luxon accepts. */
  zone: string;
}

const CHECK_EVERY_MS = 1000;

export function readClock(): ClockReading {
  const zone = getDeviceZone();
  // An explicit locale stops luxon from creating an Intl formatter to detect one.
  const time = DateTime.local({ zone, locale: 'en-US' }) as DateTime<true>;
  return { now: time.toISO().slice(0, 16), zone };
}

export function onResume(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** No platform tells JavaScript that the clock was set, so it is read each second. */
export function watchClock(listener: (reading: ClockReading) => void): () => void {
  const report = (): void => listener(readClock());
  const timer = setInterval(report, CHECK_EVERY_MS);
  const stopResume = onResume(report);
  report();
  return () => {
    clearInterval(timer);
    stopResume();
  };
}
