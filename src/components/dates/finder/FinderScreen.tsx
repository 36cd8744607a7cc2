import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Card, Divider, Footnote, Screen, SwitchRow, usePageStyle } from '@/components/ui';
import { useFinder, type Finder } from '@/hooks/useFinder';
import { useMessages } from '@/hooks/useMessages';
import { commonMessages } from '@/locales/common';
import { datesMessages } from '@/locales/dates';
import { changeFinder } from '@/stores/finder';
import { CareNotice } from '../CareNotice';
import { PurposeCell } from '../PurposeCell';
import { QueryRow } from '../QueryCell';
import { RangeCell } from '../RangeCell';
import { ViewSwitch } from '../ViewSwitch';
import { CandidateCard } from './CandidateCard';
import { NoDates } from './NoDates';
import { PeopleChoice } from './PeopleChoice';
import { ListingBanner, ResultsHeader } from './ResultsHeader';
import { ShareButton } from './ShareButton';

function QueryCard({ query, period }: Finder): ReactElement {
  const t = useMessages(datesMessages);
  return (
    <Card>
      <QueryRow>
        <PurposeCell
          label={t('purpose.label')}
          purpose={query.purpose}
          onChange={(purpose) => changeFinder({ purpose })}
        />
        <RangeCell period={period} onChange={(next) => changeFinder({ period: next })} />
      </QueryRow>
      <Divider />
      {query.listing !== 'avoid' && (
        <>
          <PeopleChoice query={query} />
          <Divider />
        </>
      )}
      <SwitchRow
        label={t('weekendsOnly')}
        on={query.weekendsOnly}
        onChange={(weekendsOnly) => changeFinder({ weekendsOnly })}
      />
    </Card>
  );
}

export function FinderScreen(): ReactElement {
  const common = useMessages(commonMessages);
  const page = usePageStyle(true);
  const finder = useFinder();
  const { ready, query, candidates, shortlisted } = finder;
  const found = ready && candidates.length > 0;

  return (
    <Screen
      tab
      scroll={false}
      title={common('tabs.dates')}
      actions={found && <ShareButton {...finder} />}
    >
      {ready && (
        <FlatList
          data={candidates}
          keyExtractor={({ date }) => date}
          initialNumToRender={1}
          maxToRenderPerBatch={4}
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={page}
          ListHeaderComponent={
            <View className="gap-2 pb-2">
              <ViewSwitch view="dates" />
              <QueryCard {...finder} />
              <CareNotice purposes={[query.purpose]} />
              <ListingBanner {...finder} />
              {found && <ResultsHeader {...finder} />}
            </View>
          }
          renderItem={({ item }) => (
            <View className="pb-2">
              <CandidateCard candidate={item} query={query} starred={shortlisted.has(item.date)} />
            </View>
          )}
          ListFooterComponent={
            found ? <Footnote>{common('folkCustom')}</Footnote> : <NoDates {...finder} />
          }
        />
      )}
    </Screen>
  );
}
