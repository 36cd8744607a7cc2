import { useMemo } from 'react';
import { useStore } from 'zustand';
import { dayRecord, dayRecordAt, type DayRecord } from '@/lib/almanac';
import { wallClockParts, type IsoDate, type WallClock } from '@/lib/calendar';
import { clockStore } from '@/stores/clock';

/** Renders again each minute; prefer the coarser hooks below. */
export function useNow(): WallClock {
  return useStore(clockStore, ({ now }) => now);
}

/** The wall clock at the start of this hour. */
export function useThisHour(): WallClock {
  return useStore(clockStore, ({ now }) => `${now.slice(0, -2)}00`);
}

/** The device's date, which a wrong clock can put outside the supported range. */
export function useToday(): IsoDate {
  return useStore(clockStore, ({ now }) => wallClockParts(now).date);
}

/** A picked date's record, which never shifts; with none, today's, which turns at 23:00. */
export function useDayRecord(picked?: IsoDate): DayRecord {
  const hour = useThisHour();
  return useMemo(() => (picked ? dayRecord(picked) : dayRecordAt(hour)), [picked, hour]);
}
