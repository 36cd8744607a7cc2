import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Divider, ListRow, Text } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import type { ProfileResult } from '@/lib/fortune';
import type { BirthProfile } from '@/lib/fortune/profile';
import { readingMessages } from '@/locales/reading';
import { Verse } from '../Verse';
import { WhyButton } from '../WhyButton';
import { Steelyard } from './Steelyard';
import { explainBones, namedAddends, weighingName } from './weightWording';

interface Props {
  profile: BirthProfile;
  result: ProfileResult;
}

function Addends({ profile }: Pick<Props, 'profile'>): ReactElement {
  const w = useWording();
  const inPairs = useLayout().stacked || w.language === 'en';
  return (
    <View className="flex-row flex-wrap rounded-cell bg-well p-1">
      {namedAddends(profile, w).map(({ name, weight }) => (
        <View key={name} accessible className={`items-center p-1 ${inPairs ? 'w-1/2' : 'flex-1'}`}>
          <Text bold>{weight}</Text>
          <Text variant="label" tone="soft" className="text-center">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function BoneCard({ profile, result }: Props): ReactElement {
  const t = useMessages(readingMessages);
  const w = useWording();
  const { weighing, boneWeightQian, boneText, verse } = result;
  return (
    <Card>
      <View className="gap-3 p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text role="heading" aria-level={2} variant="heading">
            {t('bones.title')}
          </Text>
          <Text variant={verse ? 'title' : 'header'} tone="accent" className="shrink">
            {weighingName(weighing, w)}
          </Text>
        </View>
        <Steelyard {...weighing} />
        <View className="-mb-2">
          <Addends profile={profile} />
          <View className="flex-row items-center justify-between gap-2">
            <Text variant="label" tone="soft" className="shrink">
              {t('bones.total', { qian: boneWeightQian ?? `${weighing.least}–${weighing.most}` })}
            </Text>
            <WhyButton title={t('bones.title')} explain={() => explainBones(profile, w)} />
          </View>
        </View>
        {verse ? <Verse verse={verse} /> : null}
        <Text variant="secondary" tone="soft">
          {boneText ?? t('bones.unknown')}
        </Text>
        {verse ? (
          <Text variant="caption" tone="faint">
            {t('bones.ours')}
          </Text>
        ) : null}
      </View>
      <Divider />
      <ListRow
        label={t(verse ? 'bones.toTable' : 'bones.toPossible')}
        onPress={() => router.navigate(`/bone-weight?profile=${profile.id}`)}
      />
    </Card>
  );
}
