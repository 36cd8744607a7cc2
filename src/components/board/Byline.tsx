import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GradientBlock, Tag, Text } from '@/components/ui';
import { GRADIENTS, type GradientName } from '@/constants/tokens';
import { useMember } from '@/hooks/board/useMember';
import { useMoments } from '@/hooks/board/useMoments';
import { useMessages } from '@/hooks/useMessages';
import { initialOf, type Comment, type Post } from '@/lib/board';
import { boardMessages } from '@/locales/board';
import type { Author } from '@/stores/board/blocked';

const COLOURS = Object.keys(GRADIENTS) as GradientName[];

export function Avatar({
  authorId,
  authorNick,
  size = 28,
}: Author & { size?: number }): ReactElement {
  const sum = Array.from(authorId).reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return (
    <View aria-hidden className="flex-row overflow-hidden rounded-full" style={{ height: size }}>
      <GradientBlock gradient={COLOURS[sum % COLOURS.length]} width={size}>
        <Text
          face="system"
          bold
          tone="glyph"
          allowFontScaling={false}
          style={{ fontSize: size / 2, lineHeight: size * 0.75 }}
        >
          {initialOf(authorNick)}
        </Text>
      </GradientBlock>
    </View>
  );
}

export function Byline({ of }: { of: Post | Comment }): ReactElement {
  const t = useMessages(boardMessages);
  const isMine = useMember()?.uid === of.authorId;
  const { age } = useMoments();
  return (
    <View className="flex-1 flex-row items-center gap-2">
      <Avatar authorId={of.authorId} authorNick={of.authorNick} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Text variant="label" face="system" bold className="max-w-full">
          {of.authorNick}
        </Text>
        {isMine && <Tag tone="accent" label={t('me')} />}
        <Text variant="label" tone="faint">
          {age(of.createdAt)}
        </Text>
      </View>
    </View>
  );
}
