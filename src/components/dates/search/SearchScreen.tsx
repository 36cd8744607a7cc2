import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { Card, Screen } from '@/components/ui';
import { useAdvancedSearch, type AdvancedSearch } from '@/hooks/useAdvancedSearch';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { CATALOGUE, type SearchName } from '@/lib/search';
import { commonMessages } from '@/locales/common';
import { CareNotice } from '../CareNotice';
import { QueryRow } from '../QueryCell';
import { RangeCell } from '../RangeCell';
import { ViewSwitch } from '../ViewSwitch';
import { BirthChoice } from './BirthChoice';
import { BirthNotes } from './BirthNotes';
import { birthTable } from './birthTable';
import { Filters } from './Filters';
import { NoRows } from './NoRows';
import { rangeTable } from './rangeTable';
import { TablePage } from './TablePage';
import { TypeCell } from './TypeCell';

function QueryCard({ query }: { query: AdvancedSearch }): ReactElement {
  const { name, period, range, narrowing, profile } = query;
  const search = CATALOGUE[name];

  function choose(next: SearchName): void {
    const chosen = CATALOGUE[next];
    if (chosen.by !== 'page') return query.setName(next);
    router.navigate({ pathname: chosen.path, params: profile && { profile: profile.id } });
  }

  return (
    <Card>
      <QueryRow>
        <TypeCell name={name} onChange={choose} />
        {search.by === 'range' && <RangeCell period={period} onChange={query.setPeriod} />}
      </QueryRow>
      {search.by === 'range' ? (
        <Filters
          search={search}
          from={range.from}
          narrowing={narrowing}
          onChange={query.setNarrowing}
        />
      ) : (
        <BirthChoice query={query} />
      )}
    </Card>
  );
}

export function SearchScreen(): ReactElement {
  const common = useMessages(commonMessages);
  const w = useWording();
  const query = useAdvancedSearch();
  const { name, range, narrowing, birth } = query;
  const search = CATALOGUE[name];
  const table = useMemo(() => {
    if (search.by === 'range') return rangeTable(search, range, narrowing, w);
    return search.by === 'birth' && birth ? birthTable(search, birth, w) : undefined;
  }, [search, range, narrowing, birth, w]);

  return (
    <Screen tab scroll={false} title={common('tabs.dates')}>
      <TablePage
        name={name}
        table={table}
        above={
          <>
            <ViewSwitch view="search" />
            <QueryCard query={query} />
            <CareNotice purposes={[narrowing.purpose, narrowing.suitable, narrowing.avoid]} />
          </>
        }
        below={
          <>
            {search.by === 'range' && table?.rows.length === 0 && (
              <NoRows search={search} query={query} />
            )}
            {search.by === 'birth' && birth && <BirthNotes search={search} birth={birth} />}
          </>
        }
      />
    </Screen>
  );
}
