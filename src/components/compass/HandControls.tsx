import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, IconButton } from '@/components/ui';
import type { DialTurn } from '@/hooks/compass/useDialTurn';
import { useMessages } from '@/hooks/useMessages';
import { MOUNTAIN_SPAN } from '@/lib/compass';
import { compassMessages } from '@/locales/compass';

/** What dragging the dial does, by taps: one mountain at a time. */
export function HandControls({ turn }: { turn: DialTurn }): ReactElement {
  const t = useMessages(compassMessages);
  return (
    <View className="flex-row items-center justify-center gap-3">
      <IconButton
        icon="arrow-undo-outline"
        label={t('hand.left')}
        onPress={() => turn.springBy(-MOUNTAIN_SPAN)}
      />
      <Chip label={t('hand.northUp')} onPress={() => turn.face(0)} />
      <IconButton
        icon="arrow-redo-outline"
        label={t('hand.right')}
        onPress={() => turn.springBy(MOUNTAIN_SPAN)}
      />
    </View>
  );
}
