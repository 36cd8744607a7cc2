import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, IconButton, Segmented, Text, WhySheet } from '@/components/ui';
import type { Finder } from '@/hooks/useFinder';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { isNeverSuitable, ORDERS } from '@/lib/finder';
import { datesMessages } from '@/locales/dates';
import { changeFinder } from '@/stores/finder';
import { purposeName } from '../purposeWords';

/** Says so when the list is not of good dates. */
export function ListingBanner({ query, showUnforbidden }: Finder): ReactElement | null {
  const t = useMessages(datesMessages);
  const w = useWording();
  const { listing, purpose } = query;
  if (listing === 'suitable') return null;
  const back = isNeverSuitable(purpose) ? 'toAvoid' : 'toSuitable';
  return (
    <Banner
      icon="information-circle-outline"
      title={t(`listing.${listing}`, { purpose: purposeName(purpose, w) })}
      body={t(`listing.${listing}Body`)}
      action={{
        label: t(`listing.${listing === 'avoid' ? 'toUnforbidden' : back}`),
        onPress: () => showUnforbidden(listing === 'avoid'),
      }}
    />
  );
}

export function ResultsHeader({ query, candidates }: Finder): ReactElement {
  const t = useMessages(datesMessages);
  const [explaining, setExplaining] = useState(false);
  const flagged = candidates.filter((candidate) => candidate.flagged).length;
  const scored = query.listing !== 'avoid';
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-y-1 pl-1">
      <View className="max-w-full flex-row items-center">
        <View aria-live="polite" className="shrink">
          <Text role="heading" aria-level={2} variant="heading">
            {t(`count.${query.listing}`, { count: candidates.length })}
          </Text>
          {scored && flagged > 0 && (
            <Text variant="label" tone="soft">
              {t('count.flagged', { flagged })}
            </Text>
          )}
        </View>
        {scored && (
          <IconButton
            icon="help-circle-outline"
            tone="faint"
            label={t('scoring.title')}
            onPress={() => setExplaining(true)}
          />
        )}
      </View>
      {scored && (
        <Segmented
          label={t('order.label')}
          options={ORDERS.map((value) => ({ value, label: t(`order.${value}`) }))}
          value={query.order}
          onChange={(order) => changeFinder({ order })}
        />
      )}
      {explaining && (
        <WhySheet
          title={t('scoring.title')}
          meaning={t('scoring.meaning')}
          working={[t('scoring.plus'), t('scoring.minus'), t('scoring.flags')]}
          differs={t('scoring.differs')}
          onClose={() => setExplaining(false)}
        />
      )}
    </View>
  );
}
