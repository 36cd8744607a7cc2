import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { remindersMessages } from '@/locales/reminders';
import { sendTestNotice, type TestOutcome } from '@/stores/notifications';

export function TestRow(): ReactElement {
  const t = useMessages(remindersMessages);
  const [outcome, setOutcome] = useState<TestOutcome>();
  const notice = { title: t('test.title'), body: t('test.body') };
  return (
    <View aria-live="polite">
      <ListRow
        icon="notifications-outline"
        label={t('test.send')}
        detail={t(`test.${outcome ?? 'detail'}`)}
        tone={outcome && outcome !== 'sent' ? 'danger' : undefined}
        end={null}
        onPress={() => void sendTestNotice(notice).then(setOutcome)}
      />
    </View>
  );
}
