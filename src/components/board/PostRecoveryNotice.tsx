import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { boardMessages } from '@/locales/board';
import { clearPostedOutcome, type PostRecovery } from '@/stores/board/postRecovery';

/** Says that a post whose response was lost did reach the board. */
export function PostRecoveryNotice({ outcome }: Pick<PostRecovery, 'outcome'>): ReactElement {
  const t = useMessages(boardMessages);
  // The cleanup runs when the board loses focus, so the confirmation is shown once.
  useFocusEffect(useCallback(() => clearPostedOutcome, []));
  return (
    <View className="flex-row items-center gap-3 rounded-card border border-jade bg-raised px-4 py-3">
      <Icon name="checkmark-circle" tone="jade" />
      <Text role="status" aria-live="polite" tone="jade" className="flex-1">
        {t(`recovered.${outcome}`)}
      </Text>
    </View>
  );
}
