import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { SWATCHES } from '@/constants/tokens';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { elementOfNayin, type Colour } from '@/lib/fortune/element';
import { readingMessages } from '@/locales/reading';
import { WhyButton } from '../WhyButton';
import { explainElement } from './explanations';
import type { Shown } from './shown';

const SWATCH_NAMES: Record<Colour, keyof typeof SWATCHES> = {
  綠: 'green',
  青: 'teal',
  紅: 'red',
  紫: 'purple',
  黃: 'yellow',
  棕: 'brown',
  白: 'white',
  金: 'gold',
  黑: 'black',
  藍: 'blue',
};

function Swatches({ title, colours }: { title: string; colours: Colour[] }): ReactElement {
  const t = useMessages(readingMessages);
  return (
    <View className="shrink grow gap-1">
      <Text variant="caption" tone="faint">
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {colours.map((colour) => (
          <View key={colour} className="flex-row items-center gap-1.5">
            <View
              className="h-6 w-6 rounded-full border border-edge"
              style={{ backgroundColor: SWATCHES[SWATCH_NAMES[colour]] }}
            />
            <Text variant="label" tone="soft">
              {t(`colour.${colour}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function ElementPanel(shown: Shown): ReactElement {
  const { element, colours, supportingColours } = shown.reading;
  const t = useMessages(readingMessages);
  const w = useWording();
  return (
    <View className="px-4 pb-4 pt-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap gap-x-2 py-1">
          <Text role="heading" aria-level={2} variant="heading">
            {t('element.title')}
          </Text>
          <Text variant="heading" tone="accent" className="shrink">
            {w.names.nayin[element]}
          </Text>
        </View>
        <WhyButton title={t('element.title')} explain={() => explainElement(shown, w)} />
      </View>
      <Text variant="secondary" tone="soft">
        {t(`element.character.${elementOfNayin(element)}`)}
      </Text>
      <View className="mt-2 flex-row flex-wrap gap-x-3 gap-y-2">
        <Swatches title={t('element.own')} colours={colours} />
        <Swatches title={t('element.supporting')} colours={supportingColours} />
      </View>
    </View>
  );
}
