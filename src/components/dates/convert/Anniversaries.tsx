import type { ReactElement } from 'react';
import { dotted } from '@/components/almanac/phrases';
import { openDay } from '@/components/calendar/dayLink';
import { Button, ListRow, RowGroup, Section, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useToday } from '@/hooks/useNow';
import { useSharing } from '@/hooks/useSharing';
import { useWording } from '@/hooks/useWording';
import { nearestSupported, type LunarDate } from '@/lib/calendar';
import { anniversariesOf, type Anniversary } from '@/lib/search';
import { convertMessages } from '@/locales/convert';
import { shareMessages } from '@/locales/share';
import { labelled } from '../dayWords';
import { SharingNote } from '../SharingNote';

/** A lunar date's next ten years, which is how a birthday is found. */
export function Anniversaries({ lunar }: { lunar: LunarDate }): ReactElement | null {
  const t = useMessages(convertMessages);
  const share = useMessages(shareMessages);
  const w = useWording();
  const { outcome, sendCalendar } = useSharing();
  const years = anniversariesOf(lunar, nearestSupported(useToday()));
  if (years.length === 0) return null;

  const { month, day } = lunar;
  const name = w.lunarDate({ month, day });
  const noteOn = ({ shortened, leapDate }: Anniversary): string =>
    dotted(
      shortened && t('shortened'),
      leapDate && labelled(w.lunarMonth(month, true), w.monthDay(leapDate), w),
    );
  const events = years.map((each) => ({
    id: `lunar-${each.year}-${month}-${day}`,
    start: each.date,
    title: share('lunar', { date: name }),
    description: noteOn(each),
  }));

  return (
    <Section title={t('tenYears', { date: name })}>
      {lunar.isLeap && (
        <Text variant="secondary" tone="soft" className="px-1">
          {t('leapNote')}
        </Text>
      )}
      <RowGroup>
        {years.map((each) => (
          <ListRow
            key={each.year}
            label={w.date(each.date)}
            value={w.weekday(each.date, 'short')}
            detail={noteOn(each)}
            onPress={() => openDay(each.date)}
          />
        ))}
      </RowGroup>
      <Button
        kind="quiet"
        icon="calendar-outline"
        label={share('toCalendar')}
        onPress={() => sendCalendar('sinan-lunar-dates', events)}
      />
      <SharingNote outcome={outcome} />
    </Section>
  );
}
