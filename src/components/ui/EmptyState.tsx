import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Medallion } from './Medallion';
import { Text } from './Text';

interface Props {
  glyph: string;
  title: string;
  body: string;
}

/** Its children are the way forward. */
export function EmptyState({
  glyph,
  title,
  body,
  children,
}: PropsWithChildren<Props>): ReactElement {
  return (
    <Card className="items-center gap-1 p-4 pt-6">
      <Medallion glyph={glyph} tone="accent" />
      <Text role="heading" aria-level={2} variant="heading" className="mt-2 max-w-full text-center">
        {title}
      </Text>
      <Text variant="secondary" tone="soft" className="max-w-full text-center">
        {body}
      </Text>
      <View className="mt-3 gap-2 self-stretch">{children}</View>
    </Card>
  );
}
