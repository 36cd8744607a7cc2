import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pending } from '@/components/ui';
import { lazy, useLazy } from '@/hooks/useLazy';
import type { YearlyDate } from '@/lib/reminders';

// On the web, a static import would move the reminder form into the start-up script.
const sheetSource = lazy(() =>
  import('@/components/reminders/RemindersScreen').then((module) => module.CustomDateSheet),
);

export const preloadReminderSheet = sheetSource.getState().load;

interface Props {
  date: YearlyDate;
  onClose: () => void;
}

export function NewReminderSheet({ date, onClose }: Props): ReactElement {
  const { value: CustomDateSheet, ...pending } = useLazy(sheetSource);
  if (CustomDateSheet) return <CustomDateSheet initialDate={date} onClose={onClose} />;
  return (
    <View className="px-3 pb-3">
      <Pending {...pending} />
    </View>
  );
}
