import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useClashedPeople } from '@/hooks/useClashedPeople';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import type { DayRecord } from '@/lib/almanac';
import { almanacMessages } from '@/locales/almanac';

/** Names the saved people whose sign the day clashes with. */
export function ClashedPeople({
  record,
  className = '',
}: {
  record: DayRecord;
  className?: string;
}): ReactElement | null {
  const t = useMessages(almanacMessages);
  const w = useWording();
  const names = useClashedPeople(record).map(({ label }) => label);
  if (names.length === 0) return null;
  return (
    <View className={`flex-row items-center gap-2 ${className}`}>
      <Icon name="people-outline" tone="caution" size={20} />
      <Text variant="secondary" tone="caution" face="system" className="flex-1">
        {t('clashedPeople', { sign: w.names.sign[record.clashZodiac], names: w.list(names) })}
      </Text>
    </View>
  );
}
