import { router, useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { SignInSteps } from '@/components/account/SignInSteps';
import { Button, Card, ConfirmSheet, Footnote, IconButton, Screen } from '@/components/ui';
import { useDraftForm } from '@/hooks/board/useDraftForm';
import {
  recheckUnconfirmedPost,
  useOnDraftPosted,
  useRecoveryOutcome,
} from '@/hooks/board/usePostRecovery';
import { showNewPost } from '@/hooks/board/usePosts';
import { useMessages } from '@/hooks/useMessages';
import { postForm } from '@/lib/board';
import { boardMessages } from '@/locales/board';
import { changeDraft } from '@/stores/board/drafts';
import { POST_DRAFT_KEY } from '@/stores/board/postRecovery';
import { FormField } from './FormField';
import { WriteButton } from './Problem';

function Compose(): ReactElement {
  const t = useMessages(boardMessages);
  const navigation = useNavigation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const isEarlierVersionPosted = useRecoveryOutcome() === 'edited';

  function returnToBoard(): void {
    if (navigation.isFocused()) router.dismissTo('/board');
  }

  const { control, status, submit, discard } = useDraftForm({
    key: POST_DRAFT_KEY,
    schema: postForm,
    blank: { title: '', body: '' },
    send: ({ posts }, fields, id) => posts.create({ id, ...fields }),
    onSent: (post) => {
      returnToBoard();
      showNewPost(post);
    },
    onNoResponse: recheckUnconfirmedPost,
  });
  const hasText = useWatch({ control, compute: ({ title, body }) => Boolean(title || body) });

  useOnDraftPosted(() => {
    discard();
    returnToBoard();
  });

  function submitPost(): void {
    // The warning above the button has announced a second post, which needs a new id.
    if (isEarlierVersionPosted) void changeDraft(POST_DRAFT_KEY, { id: undefined });
    submit();
  }

  return (
    <Screen
      title={t('write')}
      actions={
        hasText && (
          <IconButton
            icon="trash-outline"
            tone="soft"
            label={t('compose.discard')}
            disabled={status.isBusy}
            onPress={() => setIsDiscarding(true)}
          />
        )
      }
      footer={
        <WriteButton
          status={isEarlierVersionPosted ? { ...status, failure: 'alreadySent' } : status}
          label={t('compose.send')}
          onPress={submitPost}
        />
      }
    >
      <Card className="gap-4 p-4">
        <FormField
          control={control}
          name="title"
          counted
          label={t('compose.titleLabel')}
          readOnly={status.isBusy}
        />
        <FormField
          control={control}
          name="body"
          counted
          multiline
          label={t('compose.bodyLabel')}
          placeholder={t('compose.bodyHint')}
          readOnly={status.isBusy}
          style={{ minHeight: 240 }}
        />
      </Card>
      <Footnote>{t('compose.note')}</Footnote>
      <Button
        kind="plain"
        label={t('rules.title')}
        onPress={() => router.navigate('/board/rules')}
      />
      {isDiscarding && (
        <ConfirmSheet
          title={t('compose.discard')}
          body={t('compose.discardBody')}
          confirm={{
            label: t('compose.discard'),
            onPress: () => {
              discard();
              setIsDiscarding(false);
            },
          }}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Screen>
  );
}

export function ComposeScreen(): ReactElement {
  return (
    <SignInSteps>
      <Compose />
    </SignInSteps>
  );
}
