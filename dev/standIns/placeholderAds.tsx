import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useLanguage } from '@/providers/LanguageProvider';
import type { AdSlot } from '@/services/ads';

const LABELS = { 'zh-Hant': '廣告', 'zh-Hans': '广告', en: 'Advertisement' };

function Banner(size: { width: number; height: number }): ReactElement {
  return (
    <View
      testID="placeholder-ad"
      className="items-center justify-center rounded-tag border border-line"
      style={size}
    >
      <Text variant="caption" tone="faint">
        {LABELS[useLanguage()]}
      </Text>
    </View>
  );
}

export const placeholderAds: AdSlot = { Banner };
