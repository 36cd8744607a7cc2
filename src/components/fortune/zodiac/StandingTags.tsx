import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tag } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import type { Standing } from '@/lib/fortune';
import { isOffence } from '@/lib/fortune/relations';
import { fortuneNamesMessages } from '@/locales/fortuneNames';
import { zodiacMessages } from '@/locales/zodiac';

interface Props {
  standing: Standing;
  /** A year's offences are named after 太歲. */
  ofYear?: boolean;
}

export function StandingTags({ standing, ofYear }: Props): ReactElement {
  const t = useMessages(zodiacMessages);
  const names = useMessages(fortuneNamesMessages);
  return (
    <View className="shrink flex-row flex-wrap gap-1">
      {standing.relations.map((each) => {
        const relation = names(`relation.${each}`);
        return isOffence(each) ? (
          <Tag key={each} tone="caution" label={ofYear ? t('offence', { relation }) : relation} />
        ) : (
          <Tag key={each} tone={each === '平' ? 'soft' : 'accent'} label={relation} />
        );
      })}
      <Tag label={t(`theme.${standing.theme}`)} />
    </View>
  );
}
