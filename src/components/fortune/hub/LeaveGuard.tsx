import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { fortuneMessages } from '@/locales/fortune';

/** Asks before Back, by button or gesture, throws away what was entered. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactElement | null {
  const t = useMessages(fortuneMessages);
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setHeld(data.action));
  if (!held) return null;
  return (
    <ConfirmSheet
      title={t('form.leaveTitle')}
      body={t('form.leaveBody')}
      confirm={{
        label: t('form.leave'),
        onPress: () => {
          setHeld(undefined);
          navigation.dispatch(held);
        },
      }}
      onClose={() => setHeld(undefined)}
    />
  );
}
