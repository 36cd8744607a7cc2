import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { birthLine } from '@/components/profiles/birthWording';
import { Card, Chip, Deferred, Divider, Footnote, Screen, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { usePreload } from '@/hooks/usePreload';
import { useWording } from '@/hooks/useWording';
import { readProfile } from '@/lib/fortune';
import { birthYearPillar, signOfBirth, type BirthProfile } from '@/lib/fortune/profile';
import { commonMessages } from '@/locales/common';
import { fortuneNamesMessages } from '@/locales/fortuneNames';
import { readingMessages } from '@/locales/reading';
import { BoneCard } from '../bones/BoneCard';
import { SavedPeople } from '../SavedPeople';
import { EditProfileScreen } from '../screens';
import { WhyButton } from '../WhyButton';
import { BirthFacts } from './BirthFacts';
import { SectorList, StarList } from './DirectionLists';
import { ElementPanel } from './ElementPanel';
import { explainTrigram } from './explanations';
import { Rose } from './Rose';
import type { Shown } from './shown';
import { SpringNote } from './SpringNote';

const PRELOADERS = [EditProfileScreen.preload];

function Headline(shown: Shown): ReactElement {
  const { profile, reading } = shown;
  const t = useMessages(readingMessages);
  const names = useMessages(fortuneNamesMessages);
  const w = useWording();
  const yearAndSign = t('yearAndSign', {
    year: w.pillar(birthYearPillar(profile), 'year'),
    sign: w.names.sign[signOfBirth(profile)],
  });
  return (
    <View className="px-1 pb-1">
      <View className="flex-row items-start gap-2">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text role="heading" aria-level={2} variant="display" tone="accent" className="shrink">
            {names('lifeTrigram', { trigram: names(`trigram.${reading.trigram}`) })}
          </Text>
          <Text variant="heading">{names(`group.${reading.group}`)}</Text>
        </View>
        <WhyButton title={t('trigram.title')} explain={() => explainTrigram(shown, w)} />
      </View>
      <View className="flex-row flex-wrap gap-x-3">
        {[birthLine(profile, w), `${names(`sex.${profile.sex}`)} · ${yearAndSign}`].map((facts) => (
          <Text key={facts} variant="secondary" tone="soft" className="shrink">
            {facts}
          </Text>
        ))}
      </View>
    </View>
  );
}

function Reading({ profile }: { profile: BirthProfile }): ReactElement {
  const t = useMessages(readingMessages);
  const common = useMessages(commonMessages);
  const result = readProfile(profile, useWording().language);
  const [chosenYear, setChosenYear] = useState(0);
  const reading = result.alternative?.springYear === chosenYear ? result.alternative : result;
  const shown = { profile, reading };
  usePreload(PRELOADERS);
  return (
    <Screen
      dial
      face="system"
      title={t('title', { name: profile.label })}
      actions={
        <Chip
          icon="create-outline"
          label={t('edit')}
          onPress={() => router.navigate(`/profile/${profile.id}/edit`)}
        />
      }
    >
      <Headline {...shown} />
      <SpringNote {...shown} onChoose={setChosenYear} />
      <Card>
        <Rose {...shown} />
        <Divider />
        <ElementPanel {...shown} />
      </Card>
      <Deferred>
        <BoneCard profile={profile} result={result} />
        <BirthFacts profile={profile} result={result} />
        <SectorList kind="good" {...shown} />
        <SectorList kind="bad" {...shown} />
        <StarList {...shown} />
        <Footnote>{`${common('folkCustom')} · ${t('private')}`}</Footnote>
      </Deferred>
    </Screen>
  );
}

export function ReadingScreen({ id }: { id: string }): ReactElement {
  return <SavedPeople id={id}>{(profile) => profile && <Reading profile={profile} />}</SavedPeople>;
}
