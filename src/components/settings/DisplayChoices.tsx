import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Segmented, Text, type Choice } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useSaved } from '@/hooks/useSaved';
import { moreMessages } from '@/locales/more';
import { useLanguage } from '@/providers/LanguageProvider';
import { changeSettings, settingsStore } from '@/stores/settings';

/** Each language names itself, so that it can be found from any other. */
const LANGUAGE_OPTIONS = [
  { value: 'zh-Hant', label: '繁體' },
  { value: 'zh-Hans', label: '简体' },
  { value: 'en', label: 'English' },
] as const;

function ChoiceRow<Value extends string>(choice: Choice<Value>): ReactElement {
  const { contentWidth, scale } = useLayout();
  const beside = contentWidth / scale >= 350;
  return (
    <View className={beside ? 'flex-row items-center py-1 pl-4 pr-2' : 'gap-1 p-2'}>
      <Text className={beside ? 'flex-1' : 'px-2'}>{choice.label}</Text>
      <View className={beside ? 'w-3/4' : ''}>
        <Segmented {...choice} />
      </View>
    </View>
  );
}

export function ThemeChoice(): ReactElement {
  const t = useMessages(moreMessages);
  return (
    <ChoiceRow
      label={t('settings.theme')}
      options={(['system', 'night', 'paper'] as const).map((value) => ({
        value,
        label: t(`settings.${value}`),
      }))}
      value={useSaved(settingsStore).value.theme}
      onChange={(theme) => changeSettings({ theme })}
    />
  );
}

export function LanguageChoice(): ReactElement {
  const t = useMessages(moreMessages);
  return (
    <ChoiceRow
      label={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={useLanguage()}
      onChange={(language) => changeSettings({ language })}
    />
  );
}

export function TextSizeChoice(): ReactElement {
  const t = useMessages(moreMessages);
  return (
    <ChoiceRow
      label={t('settings.textSize')}
      options={(['standard', 'large', 'largest'] as const).map((value) => ({
        value,
        label: t(`settings.${value}`),
      }))}
      value={useSaved(settingsStore).value.textSize}
      onChange={(textSize) => changeSettings({ textSize })}
    />
  );
}
