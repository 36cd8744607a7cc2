import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Segmented } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useReadingChoices } from '@/hooks/useReading';
import { TEXT_SIZES } from '@/lib/sutras';
import { sutrasMessages } from '@/locales/sutras';
import { useLook } from '@/providers/LookProvider';
import { changeReading } from '@/stores/reading';
import { changeSettings } from '@/stores/settings';
import { Stepper } from './Stepper';

const THEMES = ['paper', 'night'] as const;

/** Text size and theme, followed by `children` in the same wrapping row. */
export function DisplayControls({ children }: PropsWithChildren): ReactElement {
  const t = useMessages(sutrasMessages);
  const { theme } = useLook();
  const { size } = useReadingChoices();
  const { min, max, step } = TEXT_SIZES;
  return (
    <View className="flex-row flex-wrap gap-2 pb-3">
      <View className="grow">
        <Stepper
          value={t('reader.size', { size })}
          down={{
            label: t('reader.smaller'),
            disabled: size <= min,
            onPress: () => changeReading({ size: size - step }),
          }}
          up={{
            label: t('reader.larger'),
            disabled: size >= max,
            onPress: () => changeReading({ size: size + step }),
          }}
        />
      </View>
      <View className="grow">
        <Segmented
          label={t('reader.theme')}
          options={THEMES.map((value) => ({ value, label: t(`reader.${value}`) }))}
          value={theme}
          onChange={(chosen) => changeSettings({ theme: chosen })}
        />
      </View>
      {children}
    </View>
  );
}
