import { useMemo } from 'react';
import { useStore } from 'zustand';
import { dayRecord, dayRecordAt, pillarDayOf, type DayRecord } from '@/lib/almanac';
import {
  hourBranchAt,
  isSupported,
  wallClockParts,
  type Branch,
  type IsoDate,
  type WallClock,
} from '@/lib/calendar';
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

/** The double hour that it is now, if now lies within that record's twelve. */
export function useCurrentHour(record: DayRecord): Branch | undefined {
  const clock = useThisHour();
  const { date, hour } = wallClockParts(clock);
  const within = isSupported(date) && pillarDayOf(dayRecordAt(clock)) === pillarDayOf(record);
  return within ? hourBranchAt(hour) : undefined;
}
