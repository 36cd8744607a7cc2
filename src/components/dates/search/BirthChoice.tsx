import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { dotted } from '@/components/almanac/phrases';
import { BirthForm } from '@/components/profiles/BirthForm';
import { birthLine } from '@/components/profiles/birthWording';
import { Chip, Labelled, Text } from '@/components/ui';
import type { AdvancedSearch } from '@/hooks/useAdvancedSearch';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import type { Birth } from '@/lib/fortune/profile';
import { fortuneNamesMessages } from '@/locales/fortuneNames';
import { searchMessages } from '@/locales/search';

/** A saved profile, or a birth that is typed once and serves every search by birth. */
export function BirthChoice({ query }: { query: AdvancedSearch }): ReactElement {
  const t = useMessages(searchMessages);
  const names = useMessages(fortuneNamesMessages);
  const w = useWording();
  const { profiles, profile, birth, chooseProfile, typeBirth } = query;
  const [correcting, setCorrecting] = useState<Birth>();

  return (
    <View className="gap-3 border-t border-line p-3">
      {profiles.length > 0 && (
        <Labelled label={t('birth.who')}>
          <View
            role="radiogroup"
            aria-label={t('birth.who')}
            className="flex-row flex-wrap gap-1.5"
          >
            {profiles.map(({ id, label }) => (
              <Chip
                key={id}
                role="radio"
                face="system"
                label={label}
                on={id === profile?.id}
                onPress={() => chooseProfile(id)}
              />
            ))}
            <Chip
              role="radio"
              label={t('birth.type')}
              on={!profile}
              onPress={() => chooseProfile(null)}
            />
          </View>
        </Labelled>
      )}
      {birth && (
        <View className="flex-row flex-wrap items-center justify-between gap-2 pl-1">
          <Text variant="secondary" tone="soft" className="shrink">
            {dotted(birthLine(birth, w), names(`sex.${birth.sex}`))}
          </Text>
          {!profile && (
            <Chip
              label={t('birth.change')}
              onPress={() => {
                setCorrecting(birth);
                typeBirth(undefined);
              }}
            />
          )}
        </View>
      )}
      {/* Hidden, not removed, so that a look at a profile loses nothing typed. */}
      <View className="gap-2" style={birth && { display: 'none' }}>
        <BirthForm
          key={correcting?.birthSolar}
          initial={correcting}
          submitLabel={t('birth.show')}
          onSubmit={typeBirth}
        />
        <Text variant="label" tone="faint" className="text-center">
          {t('birth.notSaved')}
        </Text>
      </View>
    </View>
  );
}
