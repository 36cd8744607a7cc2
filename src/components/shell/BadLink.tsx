import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import type { InputErrorCode } from '@/lib/errors';
import { commonMessages } from '@/locales/common';

interface Props {
  /** Why a date in the link was refused. */
  error?: InputErrorCode;
  /** Any other cause, in words. */
  reason?: string;
  tab?: boolean;
}

export function goHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

export function BadLink({ error, reason, tab }: Props): ReactElement {
  const t = useMessages(commonMessages);
  const kind = error === 'out-of-range' ? 'outOfRange' : 'badLink';
  const cause = error && kind === 'badLink' ? t(`error.${error}`) : reason;
  return (
    <Screen title={t('appName')} tab={tab}>
      <EmptyState
        glyph={t(`${kind}.glyph`)}
        title={t(`${kind}.title`)}
        body={cause ?? t(`${kind}.body`)}
      >
        <Button label={t('home')} onPress={goHome} />
      </EmptyState>
    </Screen>
  );
}
