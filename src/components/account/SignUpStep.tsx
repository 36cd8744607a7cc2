import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { WriteButton } from '@/components/board/Problem';
import { Button, Footnote } from '@/components/ui';
import { useAccountChange } from '@/hooks/board/useAccount';
import { useMessages } from '@/hooks/useMessages';
import { LENGTHS, signUpForm, type SignUp } from '@/lib/board';
import { accountMessages } from '@/locales/account';
import { boardMessages } from '@/locales/board';
import { AccountModeSwitch } from './AccountModeSwitch';
import { EmailField, NicknameField, PasswordField } from './fields';
import { StepScreen } from './StepScreen';
import type { WayProps } from './ways';

export function SignUpStep({ email, onSwitch }: WayProps): ReactElement {
  const t = useMessages(accountMessages);
  const board = useMessages(boardMessages);
  const signUp = useAccountChange((account, form: SignUp) => account.signUp(form));
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(signUpForm),
    defaultValues: { nickname: '', email, password: '' },
  });
  const submit = handleSubmit((form) => signUp.run(form));

  return (
    <StepScreen
      title={t('mode.title')}
      lead={t('purpose')}
      choices={
        <>
          <Footnote>{t('signUp.agree')}</Footnote>
          <Button
            kind="quiet"
            icon="book-outline"
            label={board('rules.title')}
            onPress={() => router.navigate('/board/rules')}
          />
        </>
      }
    >
      <AccountModeSwitch value="signUp" onChange={(way) => onSwitch(way, getValues('email'))} />
      <NicknameField
        control={control}
        name="nickname"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        hint={t('emailHint')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        hint={t('passwordHint', LENGTHS.password)}
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      <WriteButton status={signUp} label={t('signUp.submit')} onPress={submit} />
    </StepScreen>
  );
}
