import type { ReactElement } from 'react';
import { GatewayRow } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { boardLinksMessages } from '@/locales/boardLinks';

export function BoardGateway(): ReactElement {
  const t = useMessages(boardLinksMessages);
  return (
    <GatewayRow
      href="/board"
      gradient="board"
      glyph={t('glyph')}
      title={t('title')}
      line={t('gateway')}
    />
  );
}
