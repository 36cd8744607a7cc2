import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Seal, Text, type SealKind } from '@/components/ui';
import { TYPE } from '@/constants/tokens';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { commonFirst, type DayRecord } from '@/lib/almanac';
import { almanacMessages } from '@/locales/almanac';
import { markerOf } from './activityWords';

/** The card's padding and border, the seal and its gap. */
const BESIDE_WORDS = 86;
const WORD_GAP = 12;
const ENGLISH_WORDS_PER_LINE = 2;

interface Props {
  record: DayRecord;
  side: SealKind;
  lines: number;
}

/** A seal and about that many lines of its activities, common ones first, then "+n". */
export function ActivitySummary({ record, side, lines }: Props): ReactElement {
  const t = useMessages(almanacMessages);
  const w = useWording();
  const { contentWidth, scale } = useLayout();
  const english = w.language === 'en';
  const wordWidth = 2 * TYPE.body.size * scale + WORD_GAP;
  const perLine = english
    ? ENGLISH_WORDS_PER_LINE
    : Math.floor((contentWidth - BESIDE_WORDS + WORD_GAP) / wordWidth);

  const all = commonFirst(record[side]).map((activity) => w.names.activity[activity]);
  const room = Math.max(3, perLine * lines + Number(english));
  const words = all.length > room ? all.slice(0, room - 1) : [...all];
  const more = all.length - words.length;
  const marker = markerOf(record, side);
  const ending = marker ? w.names.marker[marker] : words.length === 0 && w.list([]);
  const count = more > 0 && (
    <Text bold tone="accent">
      {english && ' '}+{more}
    </Text>
  );

  return (
    <View className="flex-row items-center gap-3">
      <Seal kind={side} label={english ? undefined : t(side)} />
      {english ? (
        <Text className="flex-1">
          <Text bold tone={side === 'suitable' ? 'accent' : 'text'}>
            {t(side)}
          </Text>{' '}
          {words.join(', ')}
          {count}
          {ending && (words.length > 0 ? '; ' : '· ')}
          {ending}
        </Text>
      ) : (
        <View className="flex-1 flex-row flex-wrap gap-x-3">
          {words.map((word) => (
            <Text key={word}>{word}</Text>
          ))}
          {count}
          {ending && <Text tone="soft">{ending}</Text>}
        </View>
      )}
    </View>
  );
}
