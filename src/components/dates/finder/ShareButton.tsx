import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, Chip, Segmented, Sheet, Tag, Text } from '@/components/ui';
import type { Finder } from '@/hooks/useFinder';
import { useMessages } from '@/hooks/useMessages';
import { useSharing } from '@/hooks/useSharing';
import { useWording } from '@/hooks/useWording';
import type { Candidate } from '@/lib/finder';
import { finderMessages } from '@/locales/finder';
import { shareMessages } from '@/locales/share';
import { SharingNote } from '../SharingNote';
import { shortlistEvents, shortlistRows, shortlistText, type Shortlist } from './shortlist';

const SCOPES = ['starred', 'all'] as const;
const DATES_IN_PREVIEW = 12;
const FILE_NAME = 'sinan-dates';

function Preview({ candidates }: Shortlist): ReactElement {
  const t = useMessages(finderMessages);
  const w = useWording();
  const days = candidates.length - DATES_IN_PREVIEW;
  return (
    <Card className="flex-row flex-wrap gap-1.5 p-3">
      {candidates.slice(0, DATES_IN_PREVIEW).map(({ date }) => (
        <Tag key={date} tone="accent" label={`${w.monthDay(date)} ${w.weekday(date, 'short')}`} />
      ))}
      {days > 0 && <Tag label={t('shortlist.more', { days })} />}
    </Card>
  );
}

function ShareSheet(
  props: Shortlist & { starred: Candidate[]; onClose: () => void },
): ReactElement {
  const { query, candidates, starred, onClose } = props;
  const t = useMessages(finderMessages);
  const share = useMessages(shareMessages);
  const w = useWording();
  const { outcome, sendText, sendCalendar, sendTable } = useSharing();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>(
    starred.length > 0 ? 'starred' : 'all',
  );
  const byScope = { starred, all: candidates };
  const shortlist = { query, candidates: byScope[scope] };

  return (
    <Sheet title={t('shortlist.title')} onClose={onClose}>
      {starred.length > 0 ? (
        <Segmented
          label={t('shortlist.which')}
          options={SCOPES.map((value) => ({
            value,
            label: t(`shortlist.${value}`, { days: byScope[value].length }),
          }))}
          value={scope}
          onChange={setScope}
        />
      ) : (
        <Text variant="secondary" tone="soft" className="px-1">
          {t('shortlist.hint')}
        </Text>
      )}
      <Preview {...shortlist} />
      <SharingNote outcome={outcome} />
      <View className="gap-2">
        <Button
          icon="share-outline"
          label={share('asText')}
          onPress={() => sendText(shortlistText(shortlist, w))}
        />
        <Button
          kind="quiet"
          icon="calendar-outline"
          label={share('toCalendar')}
          onPress={() => sendCalendar(FILE_NAME, shortlistEvents(shortlist, w))}
        />
        <Button
          kind="quiet"
          icon="grid-outline"
          label={share('asTable')}
          onPress={() => sendTable(FILE_NAME, shortlistRows(shortlist, w))}
        />
      </View>
      {query.people.length > 0 && (
        <Text variant="label" tone="faint" className="text-center">
          {t('shortlist.private')}
        </Text>
      )}
    </Sheet>
  );
}

export function ShareButton({ query, candidates, shortlisted }: Finder): ReactElement {
  const t = useMessages(finderMessages);
  const [open, setOpen] = useState(false);
  const starred = candidates.filter(({ date }) => shortlisted.has(date));
  return (
    <>
      <Chip
        icon="share-outline"
        label={t(starred.length > 0 ? 'shortlist.shareStarred' : 'shortlist.share', {
          starred: starred.length,
        })}
        on={starred.length > 0}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ShareSheet
          query={query}
          candidates={candidates}
          starred={starred}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
