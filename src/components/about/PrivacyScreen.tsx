import type { ReactElement } from 'react';
import { Card, Definition, Icon, RowGroup, Screen, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { moreMessages } from '@/locales/more';
import { privacyMessages } from '@/locales/privacy';

const SECTIONS = [
  'birthData',
  'files',
  'permissions',
  'board',
  'deletion',
  'crashReports',
] as const;

export function PrivacyScreen(): ReactElement {
  const t = useMessages(privacyMessages);
  const more = useMessages(moreMessages);
  return (
    <Screen title={more('privacy')}>
      <Card className="flex-row items-center gap-3 p-4">
        <Icon name="lock-closed-outline" tone="jade" size={28} />
        <Text className="flex-1">{t('summary')}</Text>
      </Card>
      <RowGroup>
        {SECTIONS.map((section) => (
          <Definition
            key={section}
            name={t(`section.${section}.title`)}
            meaning={t(`section.${section}.body`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
