import type { ReactElement } from 'react';
import { Button, EmptyState } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import type { AdvancedSearch } from '@/hooks/useAdvancedSearch';
import { betterRange } from '@/lib/finder';
import { searchDays, type RangeSearch } from '@/lib/search';
import { searchMessages } from '@/locales/search';
import { BetterRangeButton } from '../BetterRangeButton';

export function NoRows({
  search,
  query,
}: {
  search: RangeSearch;
  query: AdvancedSearch;
}): ReactElement {
  const t = useMessages(searchMessages);
  const { range, period, narrowing, setPeriod, setNarrowing } = query;
  const better = betterRange(range, (dates) =>
    searchDays(search, dates, narrowing).map(({ solarDate }) => solarDate),
  );
  const narrowed = search.filters.some((name) => narrowing[name] !== search.required?.[name]);
  return (
    <EmptyState glyph={t('empty.glyph')} title={t('empty.title')} body={t('empty.body')}>
      {better && <BetterRangeButton range={better} period={period} onChange={setPeriod} />}
      {narrowed && (
        <Button
          kind="quiet"
          label={t('empty.clear')}
          onPress={() => setNarrowing({ ...search.required })}
        />
      )}
    </EmptyState>
  );
}
