import type { ReactElement } from 'react';
import { Chip, ListRow, RowGroup, Screen } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useSaved } from '@/hooks/useSaved';
import { boardMessages } from '@/locales/board';
import { blockedStore, setBlocked } from '@/stores/board/blocked';
import { BoardNotice } from './BoardNotice';
import { ToBoardButton } from './ToBoardButton';

export function BlockedScreen(): ReactElement {
  const t = useMessages(boardMessages);
  const { authors } = useSaved(blockedStore).value;
  return (
    <Screen title={t('blocked.title')}>
      {authors.length === 0 ? (
        <BoardNotice title={t('blocked.noneTitle')} body={t('blocked.noneBody')}>
          <ToBoardButton />
        </BoardNotice>
      ) : (
        <RowGroup>
          {authors.map((author) => (
            <ListRow
              key={author.authorId}
              face="system"
              label={author.authorNick}
              end={
                <Chip
                  label={t('blocked.undo')}
                  spokenAs={`${t('blocked.undo')} ${author.authorNick}`}
                  onPress={() => setBlocked(author, false)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
