import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useSharing } from '@/hooks/useSharing';
import { useWording } from '@/hooks/useWording';
import { convertMessages } from '@/locales/convert';
import { shareMessages } from '@/locales/share';
import { SharingNote } from '../SharingNote';
import type { AnniversariesProps } from './Anniversaries';
import { formatAnniversaryNote } from './anniversaryNote';

export function CalendarExportRow({
  lunar: { month, day },
  anniversaries,
}: AnniversariesProps): ReactElement {
  const t = useMessages(convertMessages);
  const share = useMessages(shareMessages);
  const w = useWording();
  const { outcome, sendCalendar } = useSharing();

  function exportAnniversaries(): void {
    const events = anniversaries.map((anniversary) => ({
      id: `lunar-${anniversary.year}-${month}-${day}`,
      start: anniversary.date,
      title: share('lunar', { date: w.lunarDate({ month, day }) }),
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
