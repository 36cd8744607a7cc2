import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { FIRST_DATE, LAST_DATE, type IsoDate } from '@/lib/calendar';
import { useLanguage } from '@/providers/LanguageProvider';
import { useLook } from '@/providers/LookProvider';
import type { DateChoice } from './MonthStepper';

export interface SystemDatePickerProps extends DateChoice {
  /** Android's picker is a dialog, which closes itself. */
  onClosed: () => void;
}

/** In UTC throughout: a zone's old offsets, such as Shanghai's in 1900, can shift the day. */
function noonUtc(date: IsoDate): Date {
  return new Date(`${date}T12:00:00Z`);
}

/** The phone's own wheels. */
export function SystemDatePicker({
  date,
  onChange,
  onClosed,
}: SystemDatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="spinner"
      timeZoneName="UTC"
      locale={useLanguage()}
      themeVariant={useLook().theme === 'night' ? 'dark' : 'light'}
      value={noonUtc(date)}
      // Without a minimum, Android stops at 1970.
      minimumDate={noonUtc(FIRST_DATE)}
      maximumDate={noonUtc(LAST_DATE)}
      onValueChange={(_, picked) => {
        if (Platform.OS === 'android') onClosed();
        onChange(picked.toISOString().slice(0, 10));
      }}
      onDismiss={onClosed}
    />
  );
}
