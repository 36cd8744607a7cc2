import type { ReactElement } from 'react';
import { ListRow, RowGroup, Section, SwitchRow } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { backupMessages } from '@/locales/backup';
import type { RestorePlan } from '@/stores/backup';
import { formatSettings } from './formatSettings';

interface Props {
  plan: RestorePlan;
  isIncluded: boolean;
  isDisabled: boolean;
  onChange: (isIncluded: boolean) => void;
}

export function SettingChanges({ plan, isIncluded, isDisabled, onChange }: Props): ReactElement {
  const t = useMessages(backupMessages);
  const w = useWording();
  const before = formatSettings(plan.before, w);
  const after = formatSettings(plan.after, w);
  return (
    <Section title={t('preview.settings')}>
      <RowGroup role="group" aria-label={t('preview.settings')}>
        <SwitchRow
          label={t('preview.includeSettings')}
          detail={isIncluded ? undefined : t('preview.settingsKept')}
          on={isIncluded}
          disabled={isDisabled}
          onChange={onChange}
        />
        {isIncluded &&
          plan.changedSettings.map((name) => (
            <ListRow
              key={name}
              label={after[name].label}
              detail={t('preview.change', { before: before[name].value, after: after[name].value })}
            />
          ))}
      </RowGroup>
    </Section>
  );
}
