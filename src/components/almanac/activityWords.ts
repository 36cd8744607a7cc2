import type { SealKind } from '@/components/ui';
import type { DayRecord, Marker } from '@/lib/almanac';

/** The remark that ends a row, whichever side of the source's table it stood on. */
export function markerOf(record: DayRecord, side: SealKind): Marker | undefined {
  if (side === 'suitable') return record.nothingElse ? '餘事勿取' : undefined;
  return record.poorDay ? '諸事不宜' : undefined;
}
