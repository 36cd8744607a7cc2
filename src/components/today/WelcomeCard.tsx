import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LanguageChoice, TextSizeChoice } from '@/components/settings/DisplayChoices';
import { IconButton, RowGroup, Text } from '@/components/ui';
import { CityRow } from '@/components/weather/CityRow';
import { useMessages } from '@/hooks/useMessages';
import { useSaved } from '@/hooks/useSaved';
import { todayMessages } from '@/locales/today';
import { changeSettings, settingsStore } from '@/stores/settings';

export function WelcomeCard(): ReactElement | null {
  const t = useMessages(todayMessages);
  if (useSaved(settingsStore).value.welcomed) return null;
  return (
    <RowGroup className="mb-2">
      <View className="flex-row items-center pl-4 pr-1">
        <Text role="heading" aria-level={2} variant="value" tone="accent" className="flex-1">
          {t('welcome.title')}
        </Text>
        <IconButton
          icon="close"
          label={t('welcome.dismiss')}
          onPress={() => changeSettings({ welcomed: true })}
        />
      </View>
      <LanguageChoice />
      <TextSizeChoice />
      <CityRow />
    </RowGroup>
  );
}
