import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow, RowGroup } from '@/components/ui';
import { useMember } from '@/hooks/board/useMember';
import { useMessages } from '@/hooks/useMessages';
import { boardMessages } from '@/locales/board';

const opens = (page: string) => () => router.navigate(`/board/${page}`);

/** The ways to the board's side pages. */
export function BoardRows(): ReactElement {
  const t = useMessages(boardMessages);
  const member = useMember();
  return (
    <RowGroup>
      {member?.isModerator && (
        <ListRow
          icon="shield-checkmark-outline"
          label={t('review.title')}
          onPress={opens('review')}
        />
      )}
      {member && <ListRow icon="chatbubbles-outline" label={t('mine')} onPress={opens('mine')} />}
      <ListRow icon="ban-outline" label={t('blocked.title')} onPress={opens('blocked')} />
      <ListRow icon="book-outline" label={t('rules.title')} onPress={opens('rules')} />
    </RowGroup>
  );
}
