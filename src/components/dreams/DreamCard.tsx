import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Tag, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import type { DreamEntry } from '@/lib/dreams';
import { dreamsMessages } from '@/locales/dreams';

const OMEN_TONES = { good: 'accent', bad: 'text', neutral: 'soft' } as const;

export function DreamCard({ entry }: { entry: DreamEntry }): ReactElement {
  const t = useMessages(dreamsMessages);
  return (
    <Card role="article" className="gap-1.5 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text role="heading" aria-level={2} variant="heading" className="shrink">
          {entry.keyword}
        </Text>
        <Tag label={t(`omen.${entry.omen}`)} tone={OMEN_TONES[entry.omen]} />
      </View>
      <Text tone="soft">{entry.meaning}</Text>
    </Card>
  );
}
