import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import {
  Banner,
  Button,
  Card,
  Definition,
  Footnote,
  RowGroup,
  Section,
  Text,
} from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useThisHour } from '@/hooks/useNow';
import { widgetMessages } from '@/locales/widget';
import { useLanguage } from '@/providers/LanguageProvider';
import { WIDGET_SIZES, type WidgetSize } from '@/widget/constants';
import { getWidgetContent } from '@/widget/content';
import { pinWidget } from '@/widget/pinWidget';
import { WidgetPreview } from './WidgetPreview';

const STEP_NUMBERS = ['1', '2', '3'] as const;

function PinButton({ size }: { size: WidgetSize }): ReactElement {
  const t = useMessages(widgetMessages);
  const [hasFailed, setHasFailed] = useState(false);
  const requestPin = async (): Promise<void> => setHasFailed(!(await pinWidget?.(size)));
  return hasFailed ? (
    <Banner icon="alert-circle-outline" title={t('pinFailed.title')} body={t('pinFailed.body')} />
  ) : (
    <Button kind="quiet" icon="add" label={t(`pin.${size}`)} onPress={() => void requestPin()} />
  );
}

function Instructions({ platform }: { platform: 'android' | 'ios' }): ReactElement {
  const t = useMessages(widgetMessages);
  return (
    <Section title={t('instructions')}>
      <RowGroup>
        {STEP_NUMBERS.map((stepNumber) => (
          <View key={stepNumber} className="flex-row gap-3 px-4 py-3">
            <Text bold tone="accent">
              {stepNumber}
            </Text>
            <Text className="flex-1">{t(`steps.${platform}.${stepNumber}`)}</Text>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

export function WidgetGuide(): ReactElement {
  const t = useMessages(widgetMessages);
  const content = getWidgetContent(useThisHour(), useLanguage());
  const platform = Platform.OS;
  const isPhone = platform === 'android' || platform === 'ios';
  return (
    <>
      <Text tone="soft" className="px-1">
        {t('summary')}
      </Text>
      {!isPhone && (
        <Card>
          <Definition name={t('unavailable.title')} meaning={t('unavailable.body')} />
        </Card>
      )}
      {WIDGET_SIZES.map((size) => (
        <Section key={size} title={t(`size.${size}`)}>
          <WidgetPreview size={size} content={content} />
          {pinWidget && <PinButton size={size} />}
        </Section>
      ))}
      {isPhone && <Instructions platform={platform} />}
      <Footnote>{t('schedule')}</Footnote>
    </>
  );
}
