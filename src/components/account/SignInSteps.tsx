import { useFocusEffect } from 'expo-router';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { goBack, Screen } from '@/components/ui';
import { useAccountChange } from '@/hooks/board/useAccount';
import { useMember } from '@/hooks/board/useMember';
import { useMessages } from '@/hooks/useMessages';
import { accountMessages } from '@/locales/account';
import { ByCodeStep, ResetStep } from './AddressSteps';
import { CodeStep } from './CodeStep';
import { NicknameForm } from './NicknameForm';
import { PasswordStep } from './PasswordStep';
import { SignUpStep } from './SignUpStep';
import { StepScreen } from './StepScreen';
import type { Way } from './ways';

const STEPS = { password: PasswordStep, signUp: SignUpStep, reset: ResetStep, byCode: ByCodeStep };

function WaysIn(): ReactElement {
  const [{ way, email }, setPlace] = useState({ way: 'password' as Way, email: '' });
  if (way === 'code') {
    const back = (): void => setPlace({ way: 'byCode', email });
    return <CodeStep email={email} onOtherAddress={back} onBack={back} />;
  }
  const Step = STEPS[way];
  return <Step email={email} onSwitch={(next, typed) => setPlace({ way: next, email: typed })} />;
}

/** Stands in for its children until there is a member with a verified address and a nickname. */
export function SignInSteps({ children }: PropsWithChildren): ReactNode {
  const t = useMessages(accountMessages);
  const member = useMember();
  const signOut = useAccountChange((account) => account.signOut());

  if (!member) return <WaysIn />;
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

export function SignInScreen(): ReactElement {
  return (
    <SignInSteps>
      <Return />
    </SignInSteps>
  );
}
