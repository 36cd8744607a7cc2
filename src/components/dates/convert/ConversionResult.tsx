import type { ReactElement } from 'react';
import { openDay } from '@/components/calendar/dayLink';
import { Deferred, ListRow, RowGroup } from '@/components/ui';
import type { Conversion } from '@/hooks/useConverter';
import { useMessages } from '@/hooks/useMessages';
import { useToday } from '@/hooks/useNow';
import { useObservances } from '@/hooks/useReminders';
import { nearestSupported, type IsoDate, type LunarDate } from '@/lib/calendar';
import { anniversariesOf } from '@/lib/search';
import { convertMessages } from '@/locales/convert';
import { Anniversaries } from './Anniversaries';
import { CalendarExportRow } from './CalendarExportRow';
import { Converted } from './Converted';
import { ReminderRows } from './ReminderRows';

interface Props {
  lunar: LunarDate;
  /** Absent when `lunar` does not exist in its own year, such as day 30 of a short month. */
  date?: IsoDate;
  conversion: Conversion;
}

/** The converted date with its actions, above its next ten years. */
export function ConversionResult({ lunar, date, conversion }: Props): ReactElement {
  const t = useMessages(convertMessages);
  const anniversaries = anniversariesOf(lunar, nearestSupported(useToday()));
  const isRecurring = anniversaries.length > 0;
  const yearlyDate = { lunarMonth: lunar.month, lunarDay: lunar.day };
  const { custom } = useObservances().reminders;
  const savedLabels = custom
    .filter(({ lunarMonth, lunarDay }) => lunarMonth === lunar.month && lunarDay === lunar.day)
    .map(({ label }) => label);

  return (
    <>
      <RowGroup>
        {date ? <Converted date={date} conversion={conversion} /> : null}
        {isRecurring && <ReminderRows date={yearlyDate} savedLabels={savedLabels} />}
        {isRecurring && (
          <CalendarExportRow
            savedLabels={savedLabels}
            lunar={lunar}
            anniversaries={anniversaries}
          />
        )}
        {date ? (
          <ListRow icon="book-outline" label={t('openDay')} onPress={() => openDay(date)} />
        ) : null}
      </RowGroup>
      <Deferred>
        {isRecurring && <Anniversaries lunar={lunar} anniversaries={anniversaries} />}
      </Deferred>
    </>
  );
}
