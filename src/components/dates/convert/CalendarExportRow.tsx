import type { ReactElement } from 'react';
import { dotted } from '@/components/almanac/phrases';
import { ListRow } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useObservances } from '@/hooks/useReminders';
import { useSharing } from '@/hooks/useSharing';
import { useWording } from '@/hooks/useWording';
import { getAlarmMinutes } from '@/lib/reminders';
import { convertMessages } from '@/locales/convert';
import { shareMessages } from '@/locales/share';
import { SharingNote } from '../SharingNote';
import type { AnniversariesProps } from './Anniversaries';
import { formatAnniversaryNote } from './anniversaryNote';

interface Props extends AnniversariesProps {
  /** Names of the reminders saved for this date. With any, the events get the names and an alarm. */
  savedLabels: string[];
}

export function CalendarExportRow({
  lunar: { month, day },
  anniversaries,
  savedLabels,
}: Props): ReactElement {
  const t = useMessages(convertMessages);
  const share = useMessages(shareMessages);
  const w = useWording();
  const { outcome, sendCalendar } = useSharing();
  const { reminders } = useObservances();

  function exportAnniversaries(): void {
    const events = anniversaries.map((anniversary) => ({
      id: `lunar-${anniversary.year}-${month}-${day}`,
      start: anniversary.date,
      title: dotted(...savedLabels, share('lunar', { date: w.lunarDate({ month, day }) })),
      alarmMinutes: savedLabels.length > 0 ? getAlarmMinutes(reminders) : undefined,
      description: formatAnniversaryNote(anniversary, month, w),
    }));
    sendCalendar('sinan-lunar-dates', events);
  }

  return (
    <>
      <ListRow icon="calendar-outline" label={t('toCalendar')} onPress={exportAnniversaries} />
      <SharingNote outcome={outcome} className="mx-3 mb-3" />
    </>
  );
}
