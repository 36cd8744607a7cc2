import { useFocusEffect } from 'expo-router';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { goBack, Screen } from '@/components/ui';
import { useAccountChange } from '@/hooks/board/useAccount';
import { useMember } from '@/hooks/board/useMember';
import { useMessages } from '@/hooks/useMessages';
import { useSaved } from '@/hooks/useSaved';
import { accountMessages } from '@/locales/account';
import { memberStore } from '@/stores/board/member';
import { ByCodeStep, ResetStep } from './AddressSteps';
import { CodeStep } from './CodeStep';
import { NicknameForm } from './NicknameForm';
import { PasswordStep } from './PasswordStep';
import { SignUpStep } from './SignUpStep';
import { StepScreen } from './StepScreen';
import type { Way } from './ways';

const STEPS = { password: PasswordStep, signUp: SignUpStep, reset: ResetStep, byCode: ByCodeStep };

interface Props {
  /** Defaults to sign-up on a device where nobody has signed in, and to sign-in otherwise. */
  initialWay?: Way;
}

function WaysIn({ initialWay }: Props): ReactElement {
  const defaultWay = useSaved(memberStore).value.hasSignedIn ? 'password' : 'signUp';
  const [{ way, email }, setStep] = useState({ way: initialWay ?? defaultWay, email: '' });
  if (way === 'code') {
    const back = (): void => setStep({ way: 'byCode', email });
    return <CodeStep email={email} onOtherAddress={back} onBack={back} />;
  }
  const Step = STEPS[way];
  return <Step email={email} onSwitch={(next, typed) => setStep({ way: next, email: typed })} />;
}

/** Stands in for its children until there is a member with a verified address and a nickname. */
export function SignInSteps({ initialWay, children }: PropsWithChildren<Props>): ReactNode {
  const t = useMessages(accountMessages);
  const member = useMember();
  const signOut = useAccountChange((account) => account.signOut());

  if (!member) return <WaysIn initialWay={initialWay} />;
  if (!member.isVerified)
    return <CodeStep email={member.email} onOtherAddress={() => signOut.run()} />;
  if (member.nickname) return children;
  return (
    <StepScreen title={t('naming.title')} lead={t('naming.lead')}>
      <NicknameForm />
    </StepScreen>
  );
}

function Return(): ReactElement {
  useFocusEffect(goBack);
  return <Screen title={null} />;
}

/** The target of the "Sign in" buttons, so it starts on sign-in on any device. */
export function SignInScreen(): ReactElement {
  return (
    <SignInSteps initialWay="password">
      <Return />
    </SignInSteps>
  );
}
