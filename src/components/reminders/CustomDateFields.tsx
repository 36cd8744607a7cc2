import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { DateField } from '@/components/calendar/DateField';
import { Field, Labelled, Segmented, Text } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useToday } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import type { InputErrorCode } from '@/lib/errors';
import { CUSTOM_KINDS, nextOccurrence, type CustomDate } from '@/lib/reminders';
import {
  draftDateSchema,
  labelLength,
  LONGEST_CUSTOM_LABEL,
  type CustomDraft,
  type LabelFault,
} from '@/lib/reminders/customDraft';
import { commonMessages } from '@/locales/common';
import { remindersMessages } from '@/locales/reminders';

interface Props {
  control: Control<CustomDraft, unknown, CustomDate>;
}

interface FormProps extends Props {
  /** Focuses the name field on mount. */
  autoFocus: boolean;
}

const CALENDARS = ['lunar', 'solar'] as const;

function KindAndLabel({ control, autoFocus }: FormProps): ReactElement {
  const t = useMessages(remindersMessages);
  const { field: kind } = useController({ control, name: 'kind' });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'label' });
  const length = labelLength(value);
  const fault =
    length > LONGEST_CUSTOM_LABEL
      ? 'longLabel'
      : (fieldState.error?.message as LabelFault | undefined);
  return (
    <>
      <Segmented
        label={t('form.kind')}
        options={CUSTOM_KINDS.map((each) => ({ value: each, label: t(`custom.kind.${each}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <Field
        ref={ref}
        autoFocus={autoFocus}
        label={t('form.label')}
        placeholder={t(`form.example.${kind.value}`)}
        aside={`${length} / ${LONGEST_CUSTOM_LABEL}`}
        autoComplete="off"
        enterKeyHint="done"
        value={value}
        onChangeText={onChange}
        error={fault && t(`form.fault.${fault}`, { most: LONGEST_CUSTOM_LABEL })}
      />
    </>
  );
}

function LunarNumber({ control, unit }: Props & { unit: 'month' | 'day' }): ReactElement {
  const t = useMessages(remindersMessages);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: `date.${unit}` });
  return (
    <View className={useLayout().stacked ? '' : 'flex-1'}>
      <Field
        ref={ref}
        label={t(`form.${unit}`)}
        placeholder={unit === 'month' ? '1–12' : '1–30'}
        inputMode="numeric"
        enterKeyHint="done"
        autoComplete="off"
        value={value}
        onChangeText={onChange}
        error={fieldState.error && t(`form.fault.${unit}`)}
      />
    </View>
  );
}

function SolarDate({ control }: Props): ReactElement {
  const t = useMessages(remindersMessages);
  const common = useMessages(commonMessages);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'date.solar' });
  return (
    <DateField
      ref={ref}
      label={t('form.solarDate')}
      hint={t('form.solarHint')}
      value={value}
      onChangeText={onChange}
      error={error && common(`error.${error.message as InputErrorCode}`)}
    />
  );
}

/** Says back what was understood, and when it next comes round. */
function Understood({ control }: Props): ReactElement | null {
  const t = useMessages(remindersMessages);
  const w = useWording();
  const today = useToday();
  const { data: lunar } = draftDateSchema.safeParse(useWatch({ control, name: 'date' }));
  if (!lunar) return null;
  const { month, day, isLeap } = lunar;
  const next = nextOccurrence({ lunarMonth: month, lunarDay: day }, today);
  const lines = [
    next && t('form.next', { date: w.date(next), weekday: w.weekday(next) }),
    isLeap && t('form.leapNote'),
    day === 30 && t('form.shortNote'),
  ];
  return (
    <View aria-live="polite" className="rounded-cell bg-well px-4 py-3">
      <Text bold>{t('form.yearly', { lunar: w.lunarDate({ month, day }) })}</Text>
      <Text variant="secondary" tone="soft">
        {lines.filter(Boolean).join('\n')}
      </Text>
    </View>
  );
}

export function CustomDateFields({ control, autoFocus }: FormProps): ReactElement {
  const t = useMessages(remindersMessages);
  const { stacked } = useLayout();
  const { field: calendar } = useController({ control, name: 'date.calendar' });
  return (
    <>
      <KindAndLabel control={control} autoFocus={autoFocus} />
      <Labelled label={t('form.calendar')}>
        <Segmented
          label={t('form.calendar')}
          options={CALENDARS.map((value) => ({ value, label: t(`form.${value}`) }))}
          value={calendar.value}
          onChange={calendar.onChange}
        />
      </Labelled>
      {calendar.value === 'solar' ? (
        <SolarDate control={control} />
      ) : (
        <View className={stacked ? 'gap-3' : 'flex-row gap-2'}>
          <LunarNumber control={control} unit="month" />
          <LunarNumber control={control} unit="day" />
        </View>
      )}
      <Understood control={control} />
    </>
  );
}
