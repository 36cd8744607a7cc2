import { useState, type ReactElement } from 'react';
import { Field, IconButton, type FieldProps } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useToday } from '@/hooks/useNow';
import { parseTypedDate } from '@/lib/calendar';
import { attempt } from '@/lib/errors';
import { calendarMessages } from '@/locales/calendar';
import { DatePickerSheet } from './DatePickerSheet';

type Props = FieldProps & { value: string; onChangeText: (text: string) => void };

/** A date that is typed or picked. It holds text; the form reads it with `parseTypedDate`. */
export function DateField(field: Props): ReactElement {
  const t = useMessages(calendarMessages);
  const today = useToday();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Field
        placeholder={t('example')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        end={
          <IconButton
            icon="calendar-outline"
            tone="accent"
            label={t('pickFor', { field: field.label })}
            onPress={() => setPicking(true)}
          />
        }
        {...field}
      />
      {picking && (
        <DatePickerSheet
          title={field.label}
          date={attempt(() => parseTypedDate(field.value)).value ?? today}
          onChange={field.onChangeText}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
