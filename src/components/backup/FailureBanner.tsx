import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import type { BackupFailure } from '@/hooks/useBackup';
import { useMessages } from '@/hooks/useMessages';
import { backupMessages } from '@/locales/backup';

export function FailureBanner({ failure }: { failure: BackupFailure }): ReactElement {
  const t = useMessages(backupMessages);
  return (
    <Banner
      icon="alert-circle-outline"
      title={t(`failure.${failure}.title`)}
      body={t(`failure.${failure}.body`)}
    />
  );
}
