import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, Icon, Section, Text } from '@/components/ui';
import { useBackupExport } from '@/hooks/useBackup';
import { useMessages } from '@/hooks/useMessages';
import { backupMessages } from '@/locales/backup';
import { FailureBanner } from './FailureBanner';

export function ExportSection(): ReactElement {
  const t = useMessages(backupMessages);
  const { state, exportFile } = useBackupExport();
  return (
    <Section title={t('save.title')}>
      <Card className="gap-3 p-4">
        <Text>{t('save.body')}</Text>
        <View className="flex-row gap-2">
          <Icon name="lock-open-outline" tone="caution" />
          <Text variant="secondary" tone="caution" className="flex-1">
            {t('save.privacy')}
          </Text>
        </View>
        {state.status === 'failed' && <FailureBanner failure={state.failure} />}
        <Button
          icon="share-outline"
          label={t('save.action')}
          busy={state.status === 'busy'}
          onPress={exportFile}
        />
        {'fileName' in state && (
          <Text
            role="status"
            aria-live="polite"
            variant="secondary"
            tone="soft"
            className="text-center"
          >
            {t(`save.${state.status}`, { fileName: state.fileName })}
          </Text>
        )}
      </Card>
    </Section>
  );
}
