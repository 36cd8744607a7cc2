import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui';
import { SIZES } from '@/constants/tokens';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { HEAVIEST_QIAN, LIGHTEST_QIAN, type Weighing } from '@/lib/fortune/boneWeight';
import { range } from '@/lib/numbers';
import { readingMessages } from '@/locales/reading';
import { useLook } from '@/providers/LookProvider';

const BEAM = 15;
const POISE = 8;
const LABEL_WIDTH = 56;

/** The poise hangs at the weight, or one at each end of its range. */
export function Steelyard({ least, most }: Pick<Weighing, 'least' | 'most'>): ReactElement {
  const t = useMessages(readingMessages);
  const { colours } = useLook();
  const { contentWidth, scale } = useLayout();
  const width = contentWidth - 2 * (SIZES.edge + 1);
  const xOf = (qian: number): number =>
    POISE + ((qian - LIGHTEST_QIAN) / (HEAVIEST_QIAN - LIGHTEST_QIAN)) * (width - 2 * POISE);
  const beam = (from: number, to: number): string =>
    `M${xOf(from)},${BEAM}H${xOf(to)}` +
    range(from, to - from + 1)
      .map((qian) => `M${xOf(qian)},${BEAM}v${qian % 10 ? -4 : -10}`)
      .join('');
  const poise = (qian: number): string => `M${xOf(qian) - 1},0h2v23h3l4,14h-16l4,-14h3z`;
  const isClear = (liang: number): boolean =>
    [least, most].every((qian) => Math.abs(xOf(qian) - xOf(liang * 10)) > POISE + 12 * scale);

  return (
    <View aria-hidden>
      <Svg width={width} height={42}>
        <Path d={beam(LIGHTEST_QIAN, HEAVIEST_QIAN)} stroke={colours.edge} />
        <Path
          d={beam(least === most ? LIGHTEST_QIAN : least, most)}
          stroke={colours.accent}
          strokeWidth={1.5}
        />
        <Path d={poise(least) + poise(most)} fill={colours.accent} />
      </Svg>
      {range(3, 5)
        .filter(isClear)
        .map((liang) => (
          <Text
            key={liang}
            variant="caption"
            tone="faint"
            maxFontSizeMultiplier={1.2}
            className="absolute top-5 text-center"
            style={{ width: LABEL_WIDTH, left: xOf(liang * 10) - LABEL_WIDTH / 2 }}
          >
            {t('weight.tick', { liang })}
          </Text>
        ))}
    </View>
  );
}
