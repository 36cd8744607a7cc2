import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { WriteButton } from '@/components/board/Problem';
import { useAccountChange } from '@/hooks/board/useAccount';
import { useMember } from '@/hooks/board/useMember';
import { useMessages } from '@/hooks/useMessages';
import { nicknameForm } from '@/lib/board';
import { commonMessages } from '@/locales/common';
import { NicknameField } from './fields';

export function NicknameForm({ onSaved }: { onSaved?: () => void }): ReactElement {
  const t = useMessages(commonMessages);
  const save = useAccountChange((account, name: string) => account.setNickname(name), onSaved);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nicknameForm),
    defaultValues: { nickname: useMember()?.nickname ?? '' },
  });
  const submit = handleSubmit(({ nickname }) => save.run(nickname));
  return (
    <>
      <NicknameField
        control={control}
        name="nickname"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <WriteButton status={save} label={t('save')} onPress={submit} />
    </>
  );
}
