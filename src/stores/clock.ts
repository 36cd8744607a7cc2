import { createStore } from 'zustand/vanilla';
import { readClock, watchClock, type ClockReading } from '@/services/clock';

/** The wall clock to the minute, and the zone. Listeners hear only of real changes. */
export const clockStore = createStore<ClockReading>(readClock);

export function followClock(): () => void {
  return watchClock((reading) => {
    const { now, zone } = clockStore.getState();
    if (reading.now !== now || reading.zone !== zone) clockStore.setState(reading);
  });
}
