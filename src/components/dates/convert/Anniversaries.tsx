import type { ReactElement } from 'react';
import { openDay } from '@/components/calendar/dayLink';
import { ListRow, RowGroup, Section, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import type { LunarDate } from '@/lib/calendar';
import type { Anniversary } from '@/lib/search';
import { convertMessages } from '@/locales/convert';
import { formatAnniversaryNote } from './anniversaryNote';

export interface AnniversariesProps {
  lunar: LunarDate;
  anniversaries: Anniversary[];
}

/** A lunar date's next ten years, which is how a birthday is found. */
export function Anniversaries({ lunar, anniversaries }: AnniversariesProps): ReactElement {
  const t = useMessages(convertMessages);
  const w = useWording();
  const { month, day } = lunar;

  return (
    <Section title={t('tenYears', { date: w.lunarDate({ month, day }) })}>
      {lunar.isLeap && (
        <Text variant="secondary" tone="soft" className="px-1">
          {t('leapNote')}
        </Text>
      )}
      <RowGroup>
        {anniversaries.map((anniversary) => (
          <ListRow
            key={anniversary.year}
            label={w.date(anniversary.date)}
            value={w.weekday(anniversary.date, 'short')}
            detail={formatAnniversaryNote(anniversary, month, w)}
            onPress={() => openDay(anniversary.date)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
