import type { ReactElement } from 'react';
import { GatewayRow } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useSaved } from '@/hooks/useSaved';
import { sutrasMessages } from '@/locales/sutras';
import { readingStore } from '@/stores/reading';

export function SutrasGateway(): ReactElement {
  const t = useMessages(sutrasMessages);
  const [last] = useSaved(readingStore).value.marks;
  const line = last
    ? t('gateway.lastRead', { name: t(`texts.${last.sutraId}.name`) })
    : t('gateway.fresh');
  return (
    <GatewayRow href="/sutras" gradient="sutra" glyph={t('glyph')} title={t('title')} line={line} />
  );
}
