import type { IsoDate } from '@/lib/calendar';
import type { TableRows } from '@/lib/exports/tableFile';
import { searchMessages } from '@/locales/search';
import type { Wording } from '@/locales/wording';

export interface Row {
  key: string;
  /** A row with a date shows it first, and opens that day. */
  date?: IsoDate;
  /** Worded only when the row is drawn or saved. */
  cells: () => string[];
}

/** What every kind of search gives. */
export interface Table {
  dated: boolean;
  /** `share` is the column's part of the width. */
  columns: { label: string; share: number }[];
  /** The cells are too long to stand side by side. */
  lengthy?: boolean;
  rows: Row[];
}

export function rowsToSave({ dated, columns, rows }: Table, w: Wording): TableRows {
  const t = searchMessages(w.language);
  return [
    [
      ...(dated ? [t('column.date'), t('column.weekday')] : []),
      ...columns.map(({ label }) => label),
    ],
    ...rows.map(({ date, cells }) => (date ? [date, w.weekday(date), ...cells()] : cells())),
  ];
}
