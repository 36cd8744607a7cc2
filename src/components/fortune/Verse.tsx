import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { SIZES, TYPE } from '@/constants/tokens';
import { useLayout } from '@/hooks/useLayout';
import { useLanguage } from '@/providers/LanguageProvider';

/** Two lines of seven characters, each with its stop. */
const COUPLET_WIDTH = 16 * TYPE.heading.size;
const CARD_INSET = 2 * (SIZES.edge + 1);

/** Chinese is set a couplet to a row where that fits, so that no line is ever broken. */
export function Verse({ verse }: { verse: string }): ReactElement {
  const { contentWidth, scale } = useLayout();
  const lines = verse.split('\n');
  if (useLanguage() === 'en') {
    return (
      <View className="gap-1.5">
        {lines.map((line) => (
          <Text
            key={line}
            variant="secondary"
            face="serif"
            className="text-center"
            style={{ letterSpacing: -0.25 }}
          >
            {line}
          </Text>
        ))}
      </View>
    );
  }
  const paired = COUPLET_WIDTH * scale <= contentWidth - CARD_INSET;
  const rows = paired ? [lines[0] + lines[1], lines[2] + lines[3]] : lines;
  return (
    <View className="items-center gap-2 py-1">
      {rows.map((row) => (
        <Text key={row} variant="heading" bold={false} style={!paired && { letterSpacing: 2 }}>
          {row}
        </Text>
      ))}
    </View>
  );
}
