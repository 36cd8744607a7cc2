import { useState, type ReactElement } from 'react';
import { Banner, Button, EmptyState, Screen, Text } from '@/components/ui';
import type { BackupFailure } from '@/hooks/useBackup';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { hasAddedEntries, type SkippedEntries } from '@/lib/backup';
import { MOST_PROFILES } from '@/lib/fortune/profile';
import { MOST_CUSTOM_DATES } from '@/lib/reminders';
import { backupMessages } from '@/locales/backup';
import { commonMessages } from '@/locales/common';
import type { RestoreOptions, RestorePlan } from '@/stores/backup';
import { AddedSections } from './AddedSections';
import { FailureBanner } from './FailureBanner';
import { SettingChanges } from './SettingChanges';

const LIMITS = { profiles: MOST_PROFILES, customDates: MOST_CUSTOM_DATES };

interface Props {
  plan: RestorePlan;
  failure?: BackupFailure;
  isBusy?: boolean;
  onConfirm: (options: RestoreOptions) => void;
  onCancel: () => void;
}

function SkippedBanner({
  kind,
  skipped,
}: {
  kind: keyof SkippedEntries;
  skipped: SkippedEntries;
}): ReactElement | null {
  const t = useMessages(backupMessages);
  const w = useWording();
  const limit = LIMITS[kind];
  const count = skipped[kind].length;
  if (count === 0) return null;
  // Only a hand-edited file has more than `limit` entries.
  const labels = w.list(skipped[kind].slice(0, limit).map(({ label }) => label));
  return (
    <Banner
      icon="alert-circle-outline"
      face="system"
      title={t(`skipped.${kind}`, { count })}
      body={t('skipped.body', { limit, labels: count > limit ? `${labels}…` : labels })}
    />
  );
}

export function RestorePreview({
  plan,
  failure,
  isBusy,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const t = useMessages(backupMessages);
  const common = useMessages(commonMessages);
  const w = useWording();
  const [includeSettings, setIncludeSettings] = useState(true);
  const [date, time] = plan.backup.savedAt.split('T');
  const addsEntries = hasAddedEntries(plan.added);
  const changesSettings = plan.changedSettings.length > 0;
  const hasChanges = addsEntries || changesSettings;

  const footer = (
    <>
      {failure && <FailureBanner failure={failure} />}
      <Button
        label={t('preview.action')}
        busy={isBusy}
        disabled={!addsEntries && !includeSettings}
        onPress={() => onConfirm({ includeSettings })}
      />
    </>
  );
  return (
    <Screen title={t('preview.title')} onBack={onCancel} footer={hasChanges && footer}>
      <Text variant="secondary" tone="soft" className="px-1">
        {t('preview.savedAt', { date: w.date(date), time: w.time(time) })}
      </Text>
      <SkippedBanner kind="profiles" skipped={plan.skipped} />
      <SkippedBanner kind="customDates" skipped={plan.skipped} />
      <AddedSections plan={plan} />
      {changesSettings && (
        <SettingChanges
          plan={plan}
          isIncluded={includeSettings}
          // After a failed write, the settings are already applied in memory.
          isDisabled={failure?.code === 'write-failed'}
          onChange={setIncludeSettings}
        />
      )}
      {!hasChanges && (
        <EmptyState
          glyph={t('unchanged.glyph')}
          title={t('unchanged.title')}
          body={t('unchanged.body')}
        >
          <Button label={common('done')} onPress={onCancel} />
        </EmptyState>
      )}
    </Screen>
  );
}
