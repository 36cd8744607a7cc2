import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useMessages } from '@/hooks/useMessages';
import { commonMessages } from '@/locales/common';
import { Footnote } from './Card';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Each part is one paragraph or several. */
export type Explanation = Partial<Record<(typeof PARTS)[number], string | string[]>>;

const PARTS = ['meaning', 'working', 'differs'] as const;

interface Props extends Explanation {
  title: string;
  onClose: () => void;
}

/** What a value means, how it was worked out and why print may differ. Children come first. */
export function WhySheet(props: PropsWithChildren<Props>): ReactElement {
  const t = useMessages(commonMessages);
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      {props.children}
      {PARTS.filter((part) => props[part]).map((part) => (
        <View key={part} className="gap-1 px-1">
          <Text role="heading" aria-level={3} variant="label" tone="accent" bold>
            {t(`whySheet.${part}`)}
          </Text>
          {[props[part]].flat().map((paragraph) => (
            <Text key={paragraph} tone={part === 'meaning' ? 'text' : 'soft'}>
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
      <Footnote>{t('folkCustom')}</Footnote>
    </Sheet>
  );
}
