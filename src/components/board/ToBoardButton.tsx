import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { boardMessages } from '@/locales/board';

export function ToBoardButton(): ReactElement {
  const t = useMessages(boardMessages);
  return <Button label={t('post.toBoard')} onPress={() => router.dismissTo('/board')} />;
}
