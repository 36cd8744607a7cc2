import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, ListRow } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useReminderExport } from '@/hooks/useReminderExport';
import { EXPORTED_YEARS } from '@/locales/reminderEvents';
import { remindersMessages } from '@/locales/reminders';

export function ExportRow(): ReactElement {
  const t = useMessages(remindersMessages);
  const { status, start } = useReminderExport();
  return (
    <View aria-live="polite">
      <ListRow
        icon="calendar-outline"
        label={t('export.title')}
        detail={t(`export.${status}`, { years: EXPORTED_YEARS })}
        tone={status === 'failed' ? 'danger' : undefined}
        disabled={status === 'busy'}
        onPress={status === 'empty' ? undefined : start}
      />
    </View>
  );
}

export function BrowserBanner(): ReactElement {
  const t = useMessages(remindersMessages);
  const { status, start } = useReminderExport();
  const action = {
    label: t('browser.action'),
    onPress: start,
    disabled: status === 'busy' || status === 'empty',
  };
  return (
    <Banner
      icon="notifications-off-outline"
      title={t('browser.title')}
      body={t(status === 'failed' ? 'export.failed' : 'browser.body')}
      action={action}
    />
  );
}
