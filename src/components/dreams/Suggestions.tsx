import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { dreamsMessages } from '@/locales/dreams';

const COMMON_DREAMS = [
  'teeth',
  'snake',
  'rain',
  'chased',
  'exam',
  'pregnancy',
  'money',
  'departed',
] as const;

interface Props {
  onPick: (query: string) => void;
  centred?: boolean;
}

export function Suggestions({ onPick, centred }: Props): ReactElement {
  const t = useMessages(dreamsMessages);
  return (
    <View className={`flex-row flex-wrap gap-2 ${centred ? 'justify-center' : ''}`}>
      {COMMON_DREAMS.map((dream) => t(`suggestion.${dream}`)).map((query) => (
        <Chip key={query} label={query} onPress={() => onPick(query)} />
      ))}
    </View>
  );
}
