import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { boardLinksMessages } from '@/locales/boardLinks';

/** An empty state under the board's own medallion. */
export function BoardNotice(props: Omit<ComponentProps<typeof EmptyState>, 'glyph'>): ReactElement {
  return <EmptyState glyph={useMessages(boardLinksMessages)('glyph')} {...props} />;
}
