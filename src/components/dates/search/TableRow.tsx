import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { dotted } from '@/components/almanac/phrases';
import { openDay } from '@/components/calendar/dayLink';
import { Tap, Text } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useToday } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import { solarParts, type IsoDate } from '@/lib/calendar';
import { isWeekend } from '@/lib/finder';
import { searchMessages } from '@/locales/search';
import { labelled } from '../dayWords';
import type { Row, Table } from './table';

const DATE_WIDTH = 76;
const LEAST_CELL_WIDTH = { en: 74, chinese: 60 };
const ROW_PADDING = 26;

/** Whether each cell takes a line of its own, for want of room. */
export function useStackedCells(table?: Table): boolean {
  const { contentWidth, scale } = useLayout();
  const least = LEAST_CELL_WIDTH[useWording().language === 'en' ? 'en' : 'chinese'];
  if (!table) return false;
  const needed = (table.dated ? DATE_WIDTH : 0) + table.columns.length * least;
  return table.lengthy === true || needed * scale > contentWidth - ROW_PADDING;
}

export function TableHead({ table }: { table: Table }): ReactElement {
  const t = useMessages(searchMessages);
  const { scale } = useLayout();
  return (
    <View className="flex-row items-end gap-2 rounded-t-card border border-line bg-raised px-3 py-2.5">
      {table.dated && (
        <Text variant="label" tone="accent" bold style={{ width: DATE_WIDTH * scale }}>
          {t('column.date')}
        </Text>
      )}
      {table.columns.map(({ label, share }, position) => (
        <Text
          key={position}
          variant="label"
          tone="accent"
          face={table.dated ? 'sans' : 'system'}
          bold
          style={{ flex: share }}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

function DateCell({ date, stacked }: { date: IsoDate; stacked: boolean }): ReactElement {
  const w = useWording();
  const { scale } = useLayout();
  const { year } = solarParts(date);
  const otherYear = year !== solarParts(useToday()).year && String(year);
  return (
    <View
      className={stacked ? 'flex-row items-baseline gap-2' : ''}
      style={!stacked && { width: DATE_WIDTH * scale }}
    >
      <Text variant="secondary" bold>
        {w.monthDay(date)}
      </Text>
      <Text variant="caption" tone={isWeekend(date) ? 'accent' : 'faint'}>
        {dotted(w.weekday(date, 'short'), otherYear)}
      </Text>
    </View>
  );
}

interface Props {
  row: Row;
  columns: Table['columns'];
  stacked: boolean;
  first: boolean;
  last: boolean;
}

export const TableRow = memo(function TableRow({
  row,
  columns,
  stacked,
  first,
  last,
}: Props): ReactElement {
  const w = useWording();
  const { date } = row;
  const layout = `min-h-touch px-3 ${stacked ? 'gap-1 py-3' : 'flex-row items-center gap-2 py-2'}`;
  const cells = row.cells().map((cell, position) => (
    <Text key={position} variant="secondary" style={!stacked && { flex: columns[position].share }}>
      {stacked && (
        <Text variant="secondary" tone="accent" face={date ? 'sans' : 'system'} bold>
          {labelled(columns[position].label, '', w)}
        </Text>
      )}
      {cell}
    </Text>
  ));
  return (
    <View
      className={`border-x border-b border-line bg-card ${first ? 'rounded-t-card border-t' : ''} ${last ? 'rounded-b-card' : ''}`}
    >
      {date ? (
        <Tap onPress={() => openDay(date)} className={layout}>
          <DateCell date={date} stacked={stacked} />
          {cells}
        </Tap>
      ) : (
        <View accessible className={layout}>
          {cells}
        </View>
      )}
    </View>
  );
});
