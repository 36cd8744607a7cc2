import { useEffect, type ReactElement } from 'react';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { InputError } from '@/lib/errors';
import { commonMessages } from '@/locales/common';
import { reportCrash } from '@/services/crashReports';
import { BadLink, goHome } from './BadLink';

/** Takes the place of a screen that throws. The rest of the app goes on working. */
export function CrashScreen({ error, retry }: { error: Error; retry: () => void }): ReactElement {
  const t = useMessages(commonMessages);
  useEffect(() => reportCrash(error), [error]);

  // A device whose clock is outside the tables reaches here from any screen that shows today.
  if (error instanceof InputError && error.code === 'out-of-range') {
    return <BadLink error={error.code} />;
  }
  return (
    <Screen title={t('appName')}>
      <EmptyState glyph="安" title={t('crashed.title')} body={t('crashed.body')}>
        <Button label={t('retry')} onPress={retry} />
        <Button kind="quiet" label={t('home')} onPress={goHome} />
      </EmptyState>
    </Screen>
  );
}
