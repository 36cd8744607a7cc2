import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { pointAt, Tap, Text, type TextProps } from '@/components/ui';
import { DIAL, TYPE, type ColourName, type TypeName } from '@/constants/tokens';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { bearingOf } from '@/lib/directions';
import { starsOfYear } from '@/lib/fortune/stars';
import { sectorsOf, type Sector } from '@/lib/fortune/trigram';
import { fortuneNamesMessages } from '@/locales/fortuneNames';
import { readingMessages } from '@/locales/reading';
import { TrigramMark } from '../TrigramMark';
import { cornerOf, RoseDrawing } from './RoseDrawing';
import { openCompass, type Shown } from './shown';

const SPOT = { width: 62, height: 48 };

/** Part of the picture, so it keeps its size; the lists below say the same at any text size. */
function Engraved({ variant, style, ...text }: TextProps & { variant: TypeName }): ReactElement {
  const { size } = TYPE[variant];
  return (
    <Text
      variant={variant}
      allowFontScaling={false}
      style={[{ fontSize: size, lineHeight: size * 1.35 }, style]}
      {...text}
    />
  );
}

function tonesOf({ name, good }: Sector): [point: ColourName, name: ColourName] {
  if (name === '生氣') return ['onAccent', 'onAccent'];
  return good ? ['accent', 'text'] : ['soft', 'faint'];
}

function Legend(): ReactElement {
  const t = useMessages(readingMessages);
  return (
    <View className="items-center gap-1 px-4 pb-3">
      <View className="flex-row flex-wrap justify-center gap-x-4">
        {(['good', 'bad'] as const).map((kind) => (
          <View key={kind} className="flex-row items-center gap-1.5">
            <View
              className={`h-3.5 w-3.5 rounded-full border ${kind === 'good' ? 'border-accent bg-tint' : 'border-line bg-well'}`}
            />
            <Text variant="label" tone="soft">
              {t(`directions.${kind}`)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" tone="faint" className="text-center">
        {t('directions.northUp')}
      </Text>
    </View>
  );
}

/** The eight sectors and two stars, north up. Each opens the compass. */
export function Rose(shown: Shown): ReactElement {
  const { trigram, springYear } = shown.reading;
  const t = useMessages(readingMessages);
  const names = useMessages(fortuneNamesMessages);
  const w = useWording();
  const width = useLayout().contentWidth - 2;
  const radius = Math.min(Math.max(width * 0.37, 120), 160);
  const height = 2 * radius + SPOT.height + 8;
  const sectors = sectorsOf(trigram);
  const stars = starsOfYear(springYear);

  function spotAt(bearing: number, distance: number): ViewStyle {
    const [x, y] = pointAt(bearing, distance * radius);
    const left = Math.min(Math.max((width - SPOT.width) / 2 + x, 4), width - SPOT.width - 4);
    return { ...SPOT, left, top: (height - SPOT.height) / 2 + y };
  }

  return (
    <View>
      <RoseDrawing {...{ sectors, stars, radius, width, height }} />
      <View aria-hidden className="absolute items-center justify-center" style={spotAt(0, 0)}>
        <TrigramMark trigram={trigram} colour={DIAL.spoon} width={30} />
        <Engraved variant="header" face="han" style={{ color: DIAL.spoon }}>
          {w.language === 'en' ? trigram : names(`trigram.${trigram}`)}
        </Engraved>
      </View>
      {sectors.map((sector) => {
        const name = names(`sector.${sector.name}`);
        const [pointTone, nameTone] = tonesOf(sector);
        return (
          <Tap
            key={sector.name}
            accessibilityHint={t('directions.open')}
            onPress={() => openCompass(shown, sector.name)}
            className="absolute items-center justify-center"
            style={spotAt(bearingOf(sector.direction), 0.7)}
          >
            <Engraved variant="value" tone={pointTone}>
              {w.names.compassPoint[sector.direction]}
            </Engraved>
            <Engraved variant={w.language === 'en' ? 'caption' : 'label'} tone={nameTone}>
              {name}
            </Engraved>
          </Tap>
        );
      })}
      {stars.map((star) => (
        <Tap
          key={star.name}
          accessibilityHint={t('directions.open')}
          onPress={() => openCompass(shown, star.name)}
          className="absolute items-center justify-center"
          style={spotAt(cornerOf(star), 1.4)}
        >
          <Engraved variant={w.language === 'en' ? 'label' : 'secondary'} tone="jade" bold>
            {t(`stars.short.${star.name}`)}
          </Engraved>
          <Engraved variant="label" tone="soft">
            {w.names.compassPoint[star.direction]}
          </Engraved>
        </Tap>
      ))}
      <Legend />
    </View>
  );
}
