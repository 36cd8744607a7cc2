import type { ReactElement } from 'react';
import { goHome } from '@/components/shell/BadLink';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import type { Shortfall } from '@/lib/sutras';
import { commonMessages } from '@/locales/common';
import { sutrasMessages } from '@/locales/sutras';

export function MissingTexts({ shortfall }: { shortfall: Shortfall }): ReactElement {
  const t = useMessages(sutrasMessages);
  const common = useMessages(commonMessages);
  return (
    <Screen title={t('title')}>
      <EmptyState glyph={t('glyph')} title={t('missing.title')} body={t(`missing.${shortfall}`)}>
        <Button label={common('home')} onPress={goHome} />
      </EmptyState>
    </Screen>
  );
}
