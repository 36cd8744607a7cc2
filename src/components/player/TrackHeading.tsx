import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GradientBlock, Medallion, Text } from '@/components/ui';
import { useStatusLine } from '@/hooks/player/useStatusLine';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { playerLinkMessages } from '@/locales/playerLink';

const SIZES = {
  full: { cover: 56, title: 'body', status: 'label', lines: 2 },
  small: { cover: 44, title: 'secondary', status: 'caption', lines: 1 },
} as const;

/** A cover, a title and what the player is doing. The list shows a long title whole. */
export function TrackHeading(props: { title: string; size: keyof typeof SIZES }): ReactElement {
  const t = useMessages(playerLinkMessages);
  const statusLine = useStatusLine();
  const { stacked } = useLayout();
  const { cover, title, status, lines } = SIZES[props.size];
  return (
    <View className="flex-row items-center gap-3">
      {!stacked && (
        <View className="flex-row overflow-hidden rounded-cell" style={{ height: cover }}>
          <GradientBlock gradient="player" width={cover}>
            <Medallion glyph={t('glyph')} tone="glyph" size={cover * 0.82} />
          </GradientBlock>
        </View>
      )}
      <View className="flex-1">
        <Text variant={title} face="system" bold numberOfLines={stacked ? 1 : lines}>
          {props.title}
        </Text>
        <Text variant={status} tone="soft">
          {statusLine}
        </Text>
      </View>
    </View>
  );
}
