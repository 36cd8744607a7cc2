import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Medallion, Tap, Text } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { countDreams, DREAM_CATEGORIES } from '@/lib/dreams';
import { dreamsMessages } from '@/locales/dreams';

export function CategoryGrid(): ReactElement {
  const t = useMessages(dreamsMessages);
  const { narrow } = useLayout();
  return (
    <View className="flex-row flex-wrap gap-2">
      {DREAM_CATEGORIES.map((category) => (
        <Tap
          key={category}
          onPress={() => router.push({ pathname: '/dreams', params: { category } })}
          className={narrow ? 'w-full' : 'w-2/5 grow'}
        >
          <Card className="grow flex-row items-center gap-3 p-3">
            <Medallion glyph={t(`category.${category}.glyph`)} tone="accent" size={44} />
            <View className="flex-1">
              <Text variant="value">{t(`category.${category}.name`)}</Text>
              <Text variant="label" tone="faint">
                {t('count', { count: countDreams(category) })}
              </Text>
            </View>
          </Card>
        </Tap>
      ))}
    </View>
  );
}
