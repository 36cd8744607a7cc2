import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Chip, Deferred, Field, Sheet } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useToday } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import {
  addMonths,
  FIRST_YEAR,
  isSupported,
  LAST_YEAR,
  nearestSupported,
  parseTypedDate,
  solarParts,
  type IsoDate,
} from '@/lib/calendar';
import { attempt, type InputErrorCode } from '@/lib/errors';
import { range } from '@/lib/numbers';
import { calendarMessages } from '@/locales/calendar';
import { commonMessages } from '@/locales/common';
import { MonthGrid } from './MonthGrid';
import { MonthStepper, type DateChoice } from './MonthStepper';
import { NumberGrid } from './NumberGrid';
import { SystemDatePicker } from './SystemDatePicker';

const YEARS = range(FIRST_YEAR, LAST_YEAR - FIRST_YEAR + 1).map((value) => ({
  value,
  label: String(value),
}));

type Panel = 'days' | 'months' | 'years' | 'system';

function TypedDate({ onDate }: { onDate: (date: IsoDate) => void }): ReactElement {
  const t = useMessages(calendarMessages);
  const common = useMessages(commonMessages);
  const [text, setText] = useState('');
  const [error, setError] = useState<InputErrorCode>();

  function submit(): void {
    const read = attempt(() => parseTypedDate(text));
    setError(read.error);
    if (read.value) onDate(read.value);
  }

  return (
    <Field
      label={t('typeDate')}
      placeholder={t('example')}
      value={text}
      error={error && common(`error.${error}`)}
      keyboardType="numbers-and-punctuation"
      enterKeyHint="go"
      autoCorrect={false}
      onChangeText={(typed) => {
        setText(typed);
        setError(undefined);
      }}
      onSubmitEditing={submit}
      end={<Button kind={text ? 'solid' : 'quiet'} label={t('go')} onPress={submit} />}
    />
  );
}

/** A year or a month takes effect at once; a day, or a typed date, also closes the sheet. */
export function DatePickerSheet(
  props: DateChoice & { title?: string; onClose: () => void },
): ReactElement {
  const { onChange, onClose } = props;
  const date = nearestSupported(props.date);
  const t = useMessages(calendarMessages);
  const w = useWording();
  const today = useToday();
  const { stacked } = useLayout();
  const [panel, setPanel] = useState<Panel>('days');
  const { year, month } = solarParts(date);

  const toggle = (target: Panel): { on: boolean; onPress: () => void } => ({
    on: panel === target,
    onPress: () => setPanel(panel === target ? 'days' : target),
  });

  function shift(months: number): void {
    onChange(addMonths(date, months));
    setPanel('days');
  }

  function finish(picked: IsoDate): void {
    onChange(picked);
    onClose();
  }

  return (
    <Sheet title={props.title ?? t('pickDate')} onClose={onClose}>
      <TypedDate onDate={finish} />
      <MonthStepper date={date} onChange={onChange}>
        <Chip opens label={w.year(year)} spokenAs={t('pickYear', { year })} {...toggle('years')} />
        <Chip
          opens
          label={w.month(month, 'short')}
          spokenAs={t('pickMonth', { month: w.month(month, 'short') })}
          {...toggle('months')}
        />
      </MonthStepper>
      {/* As tall as six weeks, so that the arrows stay under the finger from month to month. */}
      <View className={panel === 'system' ? '' : 'min-h-88'}>
        {panel === 'days' && (
          // Seven 44-point cells need 308 points, more than a 320-point screen has inside the padding.
          <View className="w-full min-w-[308px] self-center">
            <Deferred>
              <MonthGrid selected={date} onSelect={finish} />
            </Deferred>
          </View>
        )}
        {panel === 'years' && (
          <NumberGrid
            label={t('pickYear', { year })}
            columns={stacked ? 4 : 5}
            options={YEARS}
            value={year}
            onChange={(picked) => shift((picked - year) * 12)}
          />
        )}
        {panel === 'months' && (
          <NumberGrid
            label={t('pickMonth', { month: w.month(month) })}
            columns={3}
            options={range(1, 12).map((value) => ({ value, label: w.month(value, 'short') }))}
            value={month}
            onChange={(picked) => shift(picked - month)}
          />
        )}
        {panel === 'system' && (
          <SystemDatePicker date={date} onChange={onChange} onClosed={() => setPanel('days')} />
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-2">
        <Chip
          label={t('legendToday')}
          disabled={!isSupported(today)}
          onPress={() => finish(today)}
        />
        <Chip label={t('systemPicker')} {...toggle('system')} />
      </View>
    </Sheet>
  );
}
