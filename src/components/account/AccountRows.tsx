import { useState, type ReactElement } from 'react';
import { ConfirmSheet, ListRow, RowGroup, Sheet, Text } from '@/components/ui';
import { useAccountChange } from '@/hooks/board/useAccount';
import { dropPosts } from '@/hooks/board/usePosts';
import { useMessages } from '@/hooks/useMessages';
import { accountMessages } from '@/locales/account';
import { boardMessages } from '@/locales/board';
import { NicknameForm } from './NicknameForm';

interface Props {
  uid: string;
  onDeleted: () => void;
}

function DeleteSheet({ uid, onDeleted, onClose }: Props & { onClose: () => void }): ReactElement {
  const t = useMessages(accountMessages);
  const board = useMessages(boardMessages);
  const { run, isBusy, failure } = useAccountChange(
    (account) => account.delete(),
    () => {
      dropPosts('authorId', uid);
      onDeleted();
    },
  );
  return (
    <ConfirmSheet
      title={t('delete.title')}
      body={t('delete.body')}
      error={failure && board(`error.${failure}`)}
      confirm={{ label: t('delete.confirm'), busy: isBusy, onPress: () => run() }}
      onClose={onClose}
    />
  );
}

export function AccountRows(props: Props): ReactElement {
  const t = useMessages(accountMessages);
  const signOut = useAccountChange((account) => account.signOut());
  const [sheet, setSheet] = useState<'nickname' | 'delete'>();
  const close = (): void => setSheet(undefined);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="pencil-outline"
          label={t('naming.change')}
          onPress={() => setSheet('nickname')}
        />
        <ListRow
          icon="log-out-outline"
          label={t('signOut')}
          end={null}
          onPress={() => signOut.run()}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          label={t('delete.title')}
          end={null}
          onPress={() => setSheet('delete')}
        />
      </RowGroup>
      {sheet === 'nickname' && (
        <Sheet title={t('naming.change')} onClose={close}>
          <Text variant="secondary" tone="soft" className="px-1">
            {t('naming.note')}
          </Text>
          <NicknameForm onSaved={close} />
        </Sheet>
      )}
      {sheet === 'delete' && <DeleteSheet {...props} onClose={close} />}
    </>
  );
}
