import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Deferred, RowGroup, Screen, Skeleton } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useSaved } from '@/hooks/useSaved';
import { reminderNoticesMessages } from '@/locales/reminderNotices';
import { notificationsStore } from '@/stores/notifications';
import { remindersStore } from '@/stores/reminders';
import { BrowserBanner, ExportRow } from './CalendarExport';
import { ComingReminders } from './ComingReminders';
import { CustomDates } from './CustomDates';
import { DeliveryBanners } from './DeliveryBanners';
import { FastDays } from './FastDays';
import { LunarDaysCard } from './LunarDaysCard';
import { TestRow } from './TestRow';
import { Timing } from './Timing';

// The converter loads the sheet through this module, which keeps the sheet in this chunk.
export { CustomDateSheet } from './CustomDateSheet';

function Reminders(): ReactElement {
  const canNotify = useStore(notificationsStore, ({ status }) => status !== 'unavailable');
  return (
    <>
      {!canNotify && <BrowserBanner />}
      <DeliveryBanners />
      <LunarDaysCard />
      <FastDays />
      <Deferred>
        <CustomDates />
        <Timing />
        <ComingReminders />
        <RowGroup className="mt-2">
          {canNotify && <TestRow />}
          <ExportRow />
        </RowGroup>
      </Deferred>
    </>
  );
}

export function RemindersScreen(): ReactElement {
  const t = useMessages(reminderNoticesMessages);
  const { status } = useSaved(remindersStore);
  return (
    <Screen title={t('title')}>
      {status === 'loading' ? <Skeleton cards={3} /> : <Reminders />}
    </Screen>
  );
}
