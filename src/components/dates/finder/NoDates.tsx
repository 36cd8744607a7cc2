import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Chip, EmptyState } from '@/components/ui';
import type { Finder } from '@/hooks/useFinder';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { waysOn } from '@/lib/finder';
import { datesMessages } from '@/locales/dates';
import { changeFinder } from '@/stores/finder';
import { BetterRangeButton } from '../BetterRangeButton';
import { purposeName } from '../purposeWords';

export function NoDates({ query, period, showUnforbidden }: Finder): ReactElement {
  const t = useMessages(datesMessages);
  const w = useWording();
  const { range, onWeekdays, related, unforbidden } = useMemo(() => waysOn(query), [query]);
  return (
    <EmptyState glyph={t('empty.glyph')} title={t('empty.title')} body={t('empty.body')}>
      {range && (
        <BetterRangeButton
          range={range}
          period={period}
          onChange={(next) => changeFinder({ period: next })}
        />
      )}
      {onWeekdays > 0 && (
        <Button
          kind="quiet"
          label={t('empty.weekdays', { found: onWeekdays })}
          onPress={() => changeFinder({ weekendsOnly: false })}
        />
      )}
      {query.listing === 'suitable' && unforbidden > 0 && (
        <Button
          kind="quiet"
          label={t('listing.toUnforbidden')}
          onPress={() => showUnforbidden(true)}
        />
      )}
      <View className="flex-row flex-wrap justify-center gap-2">
        {related.map((purpose) => (
          <Chip
            key={purpose}
            className="grow"
            label={t('empty.related', { purpose: purposeName(purpose, w) })}
            onPress={() => changeFinder({ purpose })}
          />
        ))}
      </View>
    </EmptyState>
  );
}
