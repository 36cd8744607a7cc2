import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useLanguage } from '@/providers/LanguageProvider';
import { useLook } from '@/providers/LookProvider';
import { TimeSheet, type TimeChoice } from './TimeSheet';

/** The phone's own wheels: a dialog on Android, a sheet on iOS. */
export function TimePicker({ time, onChange, onClose }: TimeChoice): ReactElement {
  const language = useLanguage();
  const isDialog = Platform.OS === 'android';
  // Android's dialog jumps back to `value` whenever this function changes.
  const pick = useCallback(
    (_: unknown, picked: Date) => {
      if (isDialog) onClose();
      onChange(picked.toISOString().slice(11, 16));
    },
    [isDialog, onChange, onClose],
  );
  const wheels = (
    <DateTimePicker
      mode="time"
      display="spinner"
      // UTC has every time of day on every date.
      timeZoneName="UTC"
      value={new Date(`2000-01-01T${time}:00Z`)}
      is24Hour={language !== 'en'}
      locale={language}
      themeVariant={useLook().theme === 'night' ? 'dark' : 'light'}
      style={{ alignSelf: 'center' }}
      onValueChange={pick}
      onDismiss={onClose}
    />
  );
  return isDialog ? wheels : <TimeSheet onClose={onClose}>{wheels}</TimeSheet>;
}
