import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import type { BackupFailure } from '@/hooks/useBackup';
import { useMessages } from '@/hooks/useMessages';
import { backupMessages } from '@/locales/backup';

export function FailureBanner({ failure }: { failure: BackupFailure }): ReactElement {
  const t = useMessages(backupMessages);
  const { code, section } = failure;
  const body = section
    ? t('failure.damaged.invalidSection', { section: t(`section.${section}`) })
    : t(`failure.${code}.body`);
  return <Banner icon="alert-circle-outline" title={t(`failure.${code}.title`)} body={body} />;
}
