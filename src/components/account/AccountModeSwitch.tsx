import type { ReactElement } from 'react';
import { Segmented } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { accountMessages } from '@/locales/account';

const MODES = ['signUp', 'password'] as const;

type AccountMode = (typeof MODES)[number];

interface Props {
  value: AccountMode;
  onChange: (mode: AccountMode) => void;
}

/** Switches between creating an account and signing in. */
export function AccountModeSwitch(props: Props): ReactElement {
  const t = useMessages(accountMessages);
  const options = MODES.map((value) => ({ value, label: t(`mode.${value}`) }));
  return <Segmented label={t('mode.title')} options={options} {...props} />;
}
