import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { DateField } from '@/components/calendar/DateField';
import { Button, Chip, Sheet } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useToday } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import { LONGEST_RANGE, type DateRange } from '@/lib/almanac';
import { daysBetween, LAST_YEAR, nearestSupported, solarParts, type IsoDate } from '@/lib/calendar';
import type { InputErrorCode } from '@/lib/errors';
import { rangeOf, typedRangeSchema, USUAL_DAYS, type Period } from '@/lib/finder';
import { commonMessages } from '@/locales/common';
import { datesMessages } from '@/locales/dates';
import type { Wording } from '@/locales/wording';
import { QueryCell } from './QueryCell';

export interface PeriodChoice {
  period: Period;
  onChange: (period: Period) => void;
}

const DAYS_AHEAD = [30, USUAL_DAYS, 180, LONGEST_RANGE];
const ENDS = ['from', 'to'] as const;

function rangeWords({ from, to }: DateRange, today: IsoDate, w: Wording): string {
  const [first, last, now] = [from, to, today].map((date) => solarParts(date).year);
  const whole = (date: IsoDate): string => w.date(date, 'short');
  if (first !== last) return `${whole(from)} – ${whole(to)}`;
  if (first === now) return `${w.monthDay(from)} – ${w.monthDay(to)}`;
  return w.language === 'en'
    ? `${w.monthDay(from)} – ${whole(to)}`
    : `${whole(from)} – ${w.monthDay(to)}`;
}

function Presets({ period, onChange }: PeriodChoice): ReactElement {
  const t = useMessages(datesMessages);
  const thisYear = solarParts(nearestSupported(useToday())).year;
  const presets = [
    ...DAYS_AHEAD.map((days) => ({ value: days, label: t('range.next', { days }) })),
    ...[thisYear, thisYear + 1]
      .filter((year) => year <= LAST_YEAR)
      .map((year) => ({
        value: { from: `${year}-01-01`, to: `${year}-12-31` },
        label: t('range.wholeYear', { year }),
      })),
  ];
  return (
    <View role="radiogroup" aria-label={t('range.title')} className="flex-row flex-wrap gap-2">
      {presets.map(({ value, label }) => (
        <Chip
          key={label}
          role="radio"
          className="grow basis-2/5"
          label={label}
          on={JSON.stringify(value) === JSON.stringify(period)}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}

/** The form outlives its sheet, so dates that were refused are still there to be corrected. */
export function RangeCell({ period, onChange }: PeriodChoice): ReactElement {
  const t = useMessages(datesMessages);
  const common = useMessages(commonMessages);
  const w = useWording();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const range = rangeOf(period, today);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(typedRangeSchema),
    values: range,
  });

  function choose(chosen: Period): void {
    reset(rangeOf(chosen, today));
    onChange(chosen);
    setOpen(false);
  }

  const submit = handleSubmit(choose);
  const label =
    typeof period === 'number'
      ? t('range.next', { days: period })
      : t('range.fixed', { count: daysBetween(range.from, range.to) + 1 });

  return (
    <>
      <QueryCell label={label} value={rangeWords(range, today, w)} onPress={() => setOpen(true)} />
      {open && (
        <Sheet
          title={t('range.title')}
          onClose={() => setOpen(false)}
          footer={<Button label={t('range.apply')} onPress={submit} />}
        >
          <Presets period={period} onChange={choose} />
          {ENDS.map((end) => (
            <Controller
              key={end}
              control={control}
              name={end}
              rules={{ deps: ['to'] }}
              render={({ field, fieldState: { error } }) => (
                <DateField
                  ref={field.ref}
                  label={t(`range.${end}`)}
                  hint={end === 'to' ? t('range.limit') : undefined}
                  value={field.value}
                  error={error && common(`error.${error.message as InputErrorCode}`)}
                  enterKeyHint="search"
                  onChangeText={field.onChange}
                  onSubmitEditing={submit}
                />
              )}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
