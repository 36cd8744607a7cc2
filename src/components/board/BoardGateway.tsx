import type { ReactElement } from 'react';
import { GatewayRow } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { usePreload } from '@/hooks/usePreload';
import { boardLinksMessages } from '@/locales/boardLinks';
import { useServices } from '@/providers/ServicesProvider';
import { preloadBoardScreens } from './boardScreen';

const PRELOADERS = [preloadBoardScreens];

export function BoardGateway(): ReactElement {
  const t = useMessages(boardLinksMessages);
  usePreload(useServices().board && PRELOADERS);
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
