import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Select } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { range } from '@/lib/numbers';
import { twelveHour } from '@/locales/dateWording';
import { remindersMessages } from '@/locales/reminders';
import { useLanguage } from '@/providers/LanguageProvider';
import { TimeSheet, type TimeChoice } from './TimeSheet';

const twoDigitsBelow = (count: number): string[] =>
  range(0, count).map((number) => String(number).padStart(2, '0'));

export function TimePicker({ time, onChange, onClose }: TimeChoice): ReactElement {
  const t = useMessages(remindersMessages);
  const isEnglish = useLanguage() === 'en';
  const [hour, minute] = time.split(':');
  return (
    <TimeSheet onClose={onClose}>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Select
            label={t('timing.hour')}
            value={hour}
            options={twoDigitsBelow(24).map((value) => ({
              value,
              label: isEnglish ? twelveHour(Number(value)).join(' ') : value,
            }))}
            onChange={(picked) => onChange(`${picked}:${minute}`)}
          />
        </View>
        <View className="flex-1">
          <Select
            label={t('timing.minute')}
            value={minute}
            options={twoDigitsBelow(60).map((value) => ({ value, label: value }))}
            onChange={(picked) => onChange(`${hour}:${picked}`)}
          />
        </View>
      </View>
    </TimeSheet>
  );
}
