import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Chip, Footnote, Text, usePageStyle } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useSharing } from '@/hooks/useSharing';
import { useWording } from '@/hooks/useWording';
import type { SearchName } from '@/lib/search';
import { commonMessages } from '@/locales/common';
import { searchMessages } from '@/locales/search';
import { SharingNote } from '../SharingNote';
import { rowsToSave, type Row, type Table } from './table';
import { TableHead, TableRow, useStackedCells } from './TableRow';

const HEAD: Row = { key: 'head', cells: () => [] };

function Caption({ name, table }: { name: SearchName; table: Table }): ReactElement {
  const t = useMessages(searchMessages);
  const w = useWording();
  const { outcome, sendTable } = useSharing();
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 pl-1">
        <Text role="heading" aria-level={2} aria-live="polite" variant="heading" className="shrink">
          {table.dated ? t('count', { count: table.rows.length }) : t(`name.${name}`)}
        </Text>
        <Chip
          icon="download-outline"
          label={t('save')}
          onPress={() => sendTable(`sinan-${name}`, rowsToSave(table, w))}
        />
      </View>
      <SharingNote outcome={outcome} />
    </>
  );
}

interface Props {
  name: SearchName;
  /** Absent until the query is complete. */
  table?: Table;
  above: ReactNode;
  below: ReactNode;
}

/** A page that scrolls as one, and draws only the rows near the screen. */
export function TablePage({ name, table, above, below }: Props): ReactElement {
  const common = useMessages(commonMessages);
  const page = usePageStyle(true);
  const stacked = useStackedCells(table);
  const rows = table?.rows ?? [];
  const headed = rows.length > 0 && !stacked;
  const data = headed ? [HEAD, ...rows] : rows;

  return (
    <FlatList
      data={data}
      initialNumToRender={stacked ? 4 : 9}
      maxToRenderPerBatch={8}
      windowSize={5}
      // On Android, clipping crashes a list whose sticky row comes and goes.
      removeClippedSubviews={false}
      stickyHeaderIndices={headed ? [1] : []}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={page}
      ListHeaderComponent={
        <View className="gap-2 pb-2">
          {above}
          {table && rows.length > 0 && <Caption key={name} name={name} table={table} />}
        </View>
      }
      renderItem={({ item, index }) => {
        if (!table) return null;
        if (item === HEAD) return <TableHead table={table} />;
        return (
          <TableRow
            row={item}
            columns={table.columns}
            stacked={stacked}
            first={index === 0}
            last={index === data.length - 1}
          />
        );
      }}
      ListFooterComponent={
        <View className={`gap-2 ${rows.length > 0 ? 'pt-2' : ''}`}>
          {below}
          <Footnote>{common('folkCustom')}</Footnote>
        </View>
      }
    />
  );
}
