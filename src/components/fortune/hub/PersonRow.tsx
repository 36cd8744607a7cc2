import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { birthLine } from '@/components/profiles/birthWording';
import { Glyph, Icon, Tap, Text } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { signOfBirth, type BirthProfile } from '@/lib/fortune/profile';
import { possibleSpringYears } from '@/lib/fortune/springYear';
import { trigramOfYear } from '@/lib/fortune/trigram';
import { fortuneNamesMessages } from '@/locales/fortuneNames';
import { useLook } from '@/providers/LookProvider';
import { signGlyph } from '../signGlyph';
import { TrigramMark } from '../TrigramMark';

export const PersonRow = memo(function PersonRow({
  profile,
}: {
  profile: BirthProfile;
}): ReactElement {
  const t = useMessages(fortuneNamesMessages);
  const w = useWording();
  const { colours } = useLook();
  const { narrow } = useLayout();
  const trigrams = possibleSpringYears(profile).map((year) => trigramOfYear(year, profile.sex));
  const trigram = trigrams.map((each) => t(`trigram.${each}`)).join('/');
  return (
    <Tap
      onPress={() => router.navigate(`/profile/${profile.id}`)}
      className="min-h-22 flex-row items-center gap-3 py-3 pl-4 pr-3"
    >
      <View
        className={`items-center justify-center rounded-full bg-tint ${narrow ? 'h-11 w-11' : 'h-14 w-14'}`}
      >
        <Glyph glyph={signGlyph(signOfBirth(profile), w)} tone="accent" size={narrow ? 22 : 26} />
      </View>
      <View className="flex-1">
        <Text variant="heading" face="system">
          {profile.label}
        </Text>
        <Text variant="secondary" tone="soft">
          {birthLine(profile, w)}
        </Text>
        {narrow && (
          <Text variant="label" tone="accent">
            {t('lifeTrigram', { trigram })}
          </Text>
        )}
      </View>
      <View className="-ml-2 flex-row items-center gap-2">
        {!narrow && (
          <View className="items-center gap-1">
            <View className="flex-row gap-1.5">
              {trigrams.map((each, position) => (
                <TrigramMark key={position} trigram={each} colour={colours.accent} width={26} />
              ))}
            </View>
            <Text variant="label" tone="soft">
              {w.language === 'en' ? trigram : t('lifeTrigram', { trigram })}
            </Text>
          </View>
        )}
        <Icon name="chevron-forward" tone="faint" size={20} />
      </View>
    </Tap>
  );
});
