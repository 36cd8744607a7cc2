import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { LONGEST_RANGE } from '@/lib/almanac';
import type { BetterRange } from '@/lib/finder';
import { datesMessages } from '@/locales/dates';
import type { PeriodChoice } from './RangeCell';

export function BetterRangeButton({
  range,
  period,
  onChange,
}: PeriodChoice & { range: BetterRange }): ReactElement {
  const t = useMessages(datesMessages);
  const w = useWording();
  const { kind, count, from, to } = range;
  const followsToday = kind === 'wider' && typeof period === 'number';
  return (
    <Button
      label={t(`range.${kind}`, { found: count, date: w.date(from, 'short') })}
      onPress={() => onChange(followsToday ? LONGEST_RANGE : { from, to })}
    />
  );
}
