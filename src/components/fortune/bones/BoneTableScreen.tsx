import { router } from 'expo-router';
import { Fragment, memo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, Card, Chip, Footnote, Screen, Tag, Text } from '@/components/ui';
import { useAfterFirstPaint } from '@/hooks/useAfterFirstPaint';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { boneTable, type BoneWeightEntry } from '@/lib/fortune';
import { hoursReaching, weighBones } from '@/lib/fortune/boneWeight';
import type { BirthProfile } from '@/lib/fortune/profile';
import { commonMessages } from '@/locales/common';
import { readingMessages } from '@/locales/reading';
import type { Wording } from '@/locales/wording';
import { Highlight } from '../Highlight';
import { SavedPeople } from '../SavedPeople';
import { ScrollHere } from '../ScrollHere';
import { Verse } from '../Verse';
import { weighingName, weightName } from './weightWording';

const ROWS_IN_VIEW = 4;
const CHIPS_IN_VIEW = 5;

/** The reader's name on their row; with the hour unknown, on each row that it could be. */
function markOn(qian: number, reader: BirthProfile, w: Wording): string | undefined {
  const weighing = weighBones(reader);
  if (reader.hourBranch !== undefined) return weighing.least === qian ? reader.label : undefined;
  const hours = hoursReaching(weighing, qian).map(w.hour);
  if (hours.length === 0) return undefined;
  return readingMessages(w.language)('bones.ifBornAt', {
    hours: w.list(hours),
    name: reader.label,
  });
}

const BoneRow = memo(function BoneRow(row: BoneWeightEntry & { mark?: string }): ReactElement {
  const w = useWording();
  return (
    <Card role="article" className="gap-2 p-4">
      {row.mark ? <Highlight /> : null}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text role="heading" aria-level={2} variant="heading" tone="accent">
          {weightName(row.weightQian, w)}
        </Text>
        {row.mark ? <Tag label={row.mark} tone="accent" face="system" /> : null}
      </View>
      <Verse verse={row.verse} />
      <Text variant="secondary" tone="soft">
        {row.text}
      </Text>
    </Card>
  );
});

interface Props {
  first?: BirthProfile;
  everyone: BirthProfile[];
  opensAtReader: boolean;
}

function BoneTable({ first, everyone, opensAtReader }: Props): ReactElement {
  const t = useMessages(readingMessages);
  const common = useMessages(commonMessages);
  const w = useWording();
  const [reader = first, setReader] = useState<BirthProfile>();
  const scroller = useRef<ScrollView>(null);
  const [jumps, setJumps] = useState(Number(opensAtReader));
  const jumpTo = jumps > 0 && reader && weighBones(reader).least;
  const whole = useAfterFirstPaint() || opensAtReader;
  const entries = boneTable(w.language).slice(0, whole ? undefined : ROWS_IN_VIEW);

  function find(person: BirthProfile): void {
    setReader(person);
    setJumps(jumps + 1);
  }

  const people = (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('bones.reader')}
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2"
    >
      {[...everyone]
        .sort((a, b) => Number(b === first) - Number(a === first))
        .slice(0, whole ? undefined : CHIPS_IN_VIEW)
        .map((person) => (
          <Chip
            key={person.id}
            role="radio"
            face="system"
            label={`${person.label} · ${weighingName(weighBones(person), w)}`}
            on={person.id === reader?.id}
            onPress={() => find(person)}
          />
        ))}
    </ScrollView>
  );
  const invitation = (
    <Button
      kind="quiet"
      label={t('bones.invite')}
      onPress={() => router.navigate('/profile/new?then=back')}
    />
  );

  return (
    <Screen title={t('bones.table')} scrollRef={scroller} footer={reader ? people : invitation}>
      <View className="gap-1 px-1 pb-2">
        <Text variant="secondary" tone="soft">
          {t('bones.meaning')}
        </Text>
        <Text variant="label" tone="faint">
          {t('bones.ours')}
        </Text>
      </View>
      {entries.map((entry) => (
        <Fragment key={entry.weightQian}>
          {entry.weightQian === jumpTo && <ScrollHere key={jumps} scroller={scroller} />}
          <BoneRow {...entry} mark={reader && markOn(entry.weightQian, reader, w)} />
        </Fragment>
      ))}
      <Footnote>{common('folkCustom')}</Footnote>
    </Screen>
  );
}

export function BoneTableScreen({ profileId }: { profileId?: string }): ReactElement {
  return (
    <SavedPeople id={profileId}>
      {(reader, everyone) => (
        <BoneTable first={reader} everyone={everyone} opensAtReader={Boolean(profileId)} />
      )}
    </SavedPeople>
  );
}
