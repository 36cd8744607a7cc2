import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { GRADIENTS, type GradientName } from '@/constants/tokens';
import { useLayout } from '@/hooks/useLayout';
import { Card } from './Card';
import { Icon } from './Icon';
import { Medallion } from './Medallion';
import { Tap } from './Tap';
import { Text, type TypeChoice } from './Text';

export function GradientBlock({
  gradient,
  width = 96,
  children,
}: PropsWithChildren<{ gradient: GradientName; width?: number }>): ReactElement {
  return (
    <LinearGradient
      colors={GRADIENTS[gradient]}
      style={{ width, alignItems: 'center', justifyContent: 'center' }}
    >
      {children}
    </LinearGradient>
  );
}

interface Props {
  href: string;
  gradient: GradientName;
  glyph: string;
  title: string;
  /** Something current, such as the next reminder. */
  line: string;
  lineFace?: TypeChoice['face'];
}

/** The way into a feature, from More or Fortune. */
export function GatewayRow({ href, gradient, glyph, title, line, lineFace }: Props): ReactElement {
  const { narrow } = useLayout();
  return (
    <Tap onPress={() => router.navigate(href)}>
      <Card className="min-h-22 flex-row">
        <GradientBlock gradient={gradient} width={narrow ? 72 : 96}>
          <Medallion glyph={glyph} tone="glyph" size={narrow ? 56 : 64} />
        </GradientBlock>
        <View className="flex-1 flex-row items-center gap-1 py-3 pl-4 pr-3">
          <View className="flex-1">
            <Text variant="heading">{title}</Text>
            <Text variant="secondary" tone="soft" face={lineFace}>
              {line}
            </Text>
          </View>
          <Icon name="chevron-forward" tone="faint" size={20} />
        </View>
      </Card>
    </Tap>
  );
}
