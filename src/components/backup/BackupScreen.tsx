import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { ScrollHere } from '@/components/fortune/ScrollHere';
import { DeliveryBanners } from '@/components/reminders/DeliveryBanners';
import { Button, Card, EmptyState, Footnote, Screen, Section, Text } from '@/components/ui';
import { useBackupRestore } from '@/hooks/useBackup';
import { useMessages } from '@/hooks/useMessages';
import { backupMessages } from '@/locales/backup';
import { backupLinkMessages } from '@/locales/backupLink';
import { commonMessages } from '@/locales/common';
import { ExportSection } from './ExportSection';
import { FailureBanner } from './FailureBanner';
import { RestorePreview } from './RestorePreview';

function RestoreResult(): ReactElement {
  const t = useMessages(backupMessages);
  const link = useMessages(backupLinkMessages);
  const common = useMessages(commonMessages);
  return (
    <Screen title={link('title')}>
      <DeliveryBanners />
      <EmptyState glyph={t('complete.glyph')} title={t('complete.title')} body={t('complete.body')}>
        <Button label={common('home')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}

export function BackupScreen(): ReactElement {
  const t = useMessages(backupMessages);
  const link = useMessages(backupLinkMessages);
  const scrollRef = useRef<ScrollView>(null);
  const { plan, failure, isBusy, isComplete, pickFile, confirmRestore, cancelRestore } =
    useBackupRestore();

  if (isComplete) return <RestoreResult />;
  if (plan) {
    return (
      <RestorePreview
        plan={plan}
        failure={failure}
        isBusy={isBusy}
        onConfirm={confirmRestore}
        onCancel={cancelRestore}
      />
    );
  }
  return (
    <Screen title={link('title')} scrollRef={scrollRef}>
      <ExportSection />
      <Section title={t('restore.title')}>
        <Card className="gap-3 p-4">
          <Text>{t('restore.body')}</Text>
          <Button
            kind="quiet"
            icon="folder-open-outline"
            label={t('restore.action')}
            busy={isBusy}
            onPress={pickFile}
          />
        </Card>
      </Section>
      {failure && (
        <>
          <ScrollHere scroller={scrollRef} />
          <FailureBanner failure={failure} />
        </>
      )}
      <Footnote>{t('excluded')}</Footnote>
    </Screen>
  );
}
