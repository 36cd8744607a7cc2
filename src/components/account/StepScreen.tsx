import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Medallion, Screen, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { boardLinksMessages } from '@/locales/boardLinks';

interface Props {
  title: string;
  lead: string;
  /** The other ways on, under the form. */
  choices?: ReactNode;
  onBack?: () => void;
}

/** The page around each step of signing in. */
export function StepScreen({
  title,
  lead,
  choices,
  onBack,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const t = useMessages(boardLinksMessages);
  return (
    <Screen title={title} dial onBack={onBack}>
      <View className="items-center gap-3 px-4 pb-3 pt-1">
        <Medallion glyph={t('glyph')} tone="accent" />
        <Text variant="secondary" tone="soft" className="max-w-full text-center">
          {lead}
        </Text>
      </View>
      <Card className="gap-4 p-4">{children}</Card>
      {choices}
    </Screen>
  );
}
