import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormField } from '@/components/board/FormField';
import { Problem, WriteButton } from '@/components/board/Problem';
import { Button, Footnote } from '@/components/ui';
import { useAccountChange } from '@/hooks/board/useAccount';
import { useWrite } from '@/hooks/board/useWrite';
import { useMessages } from '@/hooks/useMessages';
import { CODE, codeForm, SECONDS_BETWEEN } from '@/lib/board';
import { accountMessages } from '@/locales/account';
import { useLanguage } from '@/providers/LanguageProvider';
import { StepScreen } from './StepScreen';

interface Props {
  email: string;
  onOtherAddress: () => void;
  onBack?: () => void;
}

/** Mails a code as it opens, and takes it back. */
export function CodeStep({ email, onOtherAddress, onBack }: Props): ReactElement {
  const t = useMessages(accountMessages);
  const language = useLanguage();
  const { run: send, ...mail } = useWrite(({ account }) => account.sendCode(email, language), {
    restSeconds: SECONDS_BETWEEN.mails,
  });
  const redeem = useAccountChange((account, code: string) => account.redeemCode(email, code));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeForm),
    defaultValues: { code: '' },
  });
  const submit = handleSubmit(({ code }) => redeem.run(code));
  const sentHint = mail.isDone ? t('code.sent', { minutes: CODE.minutes }) : undefined;

  useEffect(() => send(), [send]);

  return (
    <StepScreen
      title={t('code.title')}
      lead={t('code.lead', { email })}
      onBack={onBack}
      choices={
        <>
          {mail.waitSeconds > 0 ? (
            <Footnote>{t('code.resendIn', { seconds: mail.waitSeconds })}</Footnote>
          ) : (
            <Button
              kind="quiet"
              label={t('code.resend')}
              busy={mail.isBusy}
              onPress={() => send()}
            />
          )}
          <Button kind="plain" label={t('code.otherAddress')} onPress={onOtherAddress} />
        </>
      }
    >
      <Problem failure={mail.failure} />
      <FormField
        control={control}
        name="code"
        label={t('code.label')}
        hint={mail.isBusy ? t('code.sending') : sentHint}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={redeem.isBusy ? undefined : submit}
      />
      <WriteButton status={redeem} label={t('code.submit')} onPress={submit} />
    </StepScreen>
  );
}
