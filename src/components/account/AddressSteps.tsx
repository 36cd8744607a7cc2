import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { WriteButton } from '@/components/board/Problem';
import { Button, Text } from '@/components/ui';
import { useWrite, type WriteStatus } from '@/hooks/board/useWrite';
import { useMessages } from '@/hooks/useMessages';
import { addressForm } from '@/lib/board';
import { accountMessages } from '@/locales/account';
import { useLanguage } from '@/providers/LanguageProvider';
import { EmailField } from './fields';
import { StepScreen } from './StepScreen';
import type { WayProps } from './ways';

interface Props extends WayProps {
  way: 'byCode' | 'reset';
  status?: WriteStatus;
  answer?: string;
  onAddress: (email: string) => void;
}

function AddressStep({ way, email, status, answer, onAddress, onSwitch }: Props): ReactElement {
  const t = useMessages(accountMessages);
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(addressForm),
    defaultValues: { email },
  });
  const submit = handleSubmit((form) => onAddress(form.email));
  const back = (): void => onSwitch('password', getValues('email'));

  return (
    <StepScreen
      title={t(`${way}.title`)}
      lead={t(`${way}.lead`)}
      onBack={back}
      choices={<Button kind="plain" label={t('signIn.back')} onPress={back} />}
    >
      <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={submit} />
      {answer ? (
        <Text role="status" aria-live="polite" variant="secondary" tone="jade" className="px-1">
          {answer}
        </Text>
      ) : null}
      <WriteButton status={{ ...status }} label={t(`${way}.submit`)} onPress={submit} />
    </StepScreen>
  );
}

export function ByCodeStep(props: WayProps): ReactElement {
  return (
    <AddressStep {...props} way="byCode" onAddress={(email) => props.onSwitch('code', email)} />
  );
}

export function ResetStep(props: WayProps): ReactElement {
  const t = useMessages(accountMessages);
  const language = useLanguage();
  const [asked, setAsked] = useState('');
  const reset = useWrite(({ account }, email: string) =>
    account.sendPasswordReset(email, language),
  );
  return (
    <AddressStep
      {...props}
      way="reset"
      status={reset}
      answer={reset.isDone ? t('reset.sent', { email: asked }) : undefined}
      onAddress={(email) => {
        setAsked(email);
        reset.run(email);
      }}
    />
  );
}
