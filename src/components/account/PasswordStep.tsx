import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { WriteButton } from '@/components/board/Problem';
import { Button } from '@/components/ui';
import { useAccountChange } from '@/hooks/board/useAccount';
import { useMessages } from '@/hooks/useMessages';
import { signInForm, type SignIn } from '@/lib/board';
import { accountMessages } from '@/locales/account';
import { AccountModeSwitch } from './AccountModeSwitch';
import { EmailField, PasswordField } from './fields';
import { StepScreen } from './StepScreen';
import type { Way, WayProps } from './ways';

export function PasswordStep({ email, onSwitch }: WayProps): ReactElement {
  const t = useMessages(accountMessages);
  const signIn = useAccountChange((account, form: SignIn) => account.signIn(form));
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(signInForm),
    defaultValues: { email, password: '' },
  });
  const submit = handleSubmit((form) => signIn.run(form));
  const switchTo = (way: Way): void => onSwitch(way, getValues('email'));

  return (
    <StepScreen
      title={t('mode.title')}
      lead={t('purpose')}
      choices={
        <>
          <Button
            kind="quiet"
            icon="mail-outline"
            label={t('byCode.title')}
            onPress={() => switchTo('byCode')}
          />
          <Button kind="plain" label={t('signIn.forgot')} onPress={() => switchTo('reset')} />
        </>
      }
    >
      <AccountModeSwitch value="password" onChange={switchTo} />
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        autoComplete="current-password"
        onSubmitEditing={submit}
      />
      <WriteButton status={signIn} label={t('signIn.submit')} onPress={submit} />
    </StepScreen>
  );
}
