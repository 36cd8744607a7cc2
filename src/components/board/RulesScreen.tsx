import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, goBack, Icon, RowGroup, Screen, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { REPORTS_TO_HIDE } from '@/lib/board';
import { boardMessages } from '@/locales/board';

const RULES = [
  ['kind', 'heart-outline'],
  ['private', 'lock-closed-outline'],
  ['selling', 'pricetag-outline'],
  ['fear', 'leaf-outline'],
  ['lawful', 'document-text-outline'],
] as const;

export function RulesScreen(): ReactElement {
  const t = useMessages(boardMessages);
  return (
    <Screen title={t('rules.title')}>
      <RowGroup>
        {RULES.map(([rule, icon]) => (
          <View key={rule} className="gap-1 p-4">
            <View className="flex-row items-center gap-3">
              <Icon name={icon} tone="accent" />
              <Text role="heading" aria-level={2} variant="heading" className="flex-1">
                {t(`rules.${rule}.title`)}
              </Text>
            </View>
            <Text tone="soft">{t(`rules.${rule}.body`)}</Text>
          </View>
        ))}
      </RowGroup>
      <Text variant="secondary" tone="soft" className="p-2">
        {t('rules.enforcement', { reports: REPORTS_TO_HIDE })}
      </Text>
      <Button kind="quiet" label={t('rules.understood')} onPress={goBack} />
    </Screen>
  );
}
