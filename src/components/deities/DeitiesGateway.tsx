import type { ReactElement } from 'react';
import { dotted } from '@/components/almanac/phrases';
import { GatewayRow } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useToday } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import { nextDeityDay } from '@/lib/almanac';
import { moreMessages } from '@/locales/more';
import { capitalised } from '@/locales/wording';

export function DeitiesGateway(): ReactElement {
  const t = useMessages(moreMessages);
  const w = useWording();
  const today = useToday();
  const next = nextDeityDay(today);
  return (
    <GatewayRow
      href="/deities"
      gradient="deity"
      glyph={t('deities.glyph')}
      title={t('deities.title')}
      line={
        next
          ? dotted(capitalised(w.relativeDay(next.date, today)), next.deities[0].name[w.language])
          : t('deities.ahead')
      }
    />
  );
}
