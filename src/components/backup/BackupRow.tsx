import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { backupLinkMessages } from '@/locales/backupLink';

export function BackupRow(): ReactElement {
  const t = useMessages(backupLinkMessages);
  return (
    <ListRow
      icon="archive-outline"
      label={t('title')}
      detail={t('detail')}
      onPress={() => router.navigate('/backup')}
    />
  );
}
