import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, ListRow, RowGroup, Sheet, Text } from '@/components/ui';
import { useMember } from '@/hooks/board/useMember';
import { useWrite } from '@/hooks/board/useWrite';
import { useMessages } from '@/hooks/useMessages';
import { missingStep, type Comment, type Post } from '@/lib/board';
import { boardMessages } from '@/locales/board';
import { commonMessages } from '@/locales/common';
import {
  ACTION_ICONS,
  commentActions,
  postActions,
  type ActionName,
  type BoardAction,
} from './actions';
import { WriteButton } from './Problem';

interface Props {
  about: Post | Comment;
  onClose: () => void;
  onDone?: (name: ActionName) => void;
}

const isFinal = (name: ActionName): boolean => name === 'deletePost' || name === 'deleteComment';

/** The menu, its question and its answer share one sheet: iOS shows one modal at a time. */
export function ActionSheet({ about, onClose, onDone }: Props): ReactElement {
  const t = useMessages(boardMessages);
  const common = useMessages(commonMessages);
  const member = useMember();
  const [chosen, setChosen] = useState<BoardAction>();
  const isPost = 'title' in about;

  function finish({ name, apply }: BoardAction): void {
    apply();
    if (name !== 'report') onClose();
    onDone?.(name);
  }

  const write = useWrite(
    async (client, action: BoardAction) => {
      await action.request?.(client);
      return action;
    },
    { onDone: finish },
  );

  function leaveFor(href: string): void {
    onClose();
    router.navigate(href);
  }

  function choose(action: BoardAction): void {
    if (action.name === 'report' && missingStep(member)) leaveFor('/sign-in');
    else setChosen(action);
  }

  if (!chosen) {
    return (
      <Sheet title={isPost ? about.title : about.authorNick} face="system" onClose={onClose}>
        <RowGroup>
          {(isPost ? postActions(about, member) : commentActions(about, member)).map((action) => (
            <ListRow
              key={action.name}
              icon={ACTION_ICONS[action.name]}
              label={t(`action.${action.name}.label`)}
              tone={isFinal(action.name) ? 'danger' : undefined}
              end={null}
              onPress={() => choose(action)}
            />
          ))}
          <ListRow
            icon="book-outline"
            label={t('rules.title')}
            onPress={() => leaveFor('/board/rules')}
          />
        </RowGroup>
      </Sheet>
    );
  }

  if (write.isDone && chosen.name === 'report') {
    return (
      <Sheet title={t('reported.title')} onClose={onClose}>
        <Text role="status" tone="soft" className="px-1">
          {t('reported.body')}
        </Text>
        <Button label={common('done')} onPress={onClose} />
      </Sheet>
    );
  }

  const label = t(`action.${chosen.name}.label`);
  return (
    <Sheet title={label} onClose={onClose}>
      <Text tone="soft" face="system" className="px-1">
        {t(`action.${chosen.name}.body`, { name: about.authorNick })}
      </Text>
      <WriteButton
        status={write}
        kind={isFinal(chosen.name) ? 'danger' : 'solid'}
        label={label}
        onPress={() => (chosen.request ? write.run(chosen) : finish(chosen))}
      />
      <Button kind="quiet" label={common('cancel')} onPress={onClose} disabled={write.isBusy} />
    </Sheet>
  );
}
