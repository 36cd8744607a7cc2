import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MiniDial } from '@/components/almanac/MiniDial';
import { Divider, Text, type TextProps } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useLanguage } from '@/providers/LanguageProvider';
import { useLook } from '@/providers/LookProvider';
import { REFERENCE_DIMENSIONS, type WidgetSize } from '@/widget/constants';
import type { ActivityKind, DayContent, MessageContent, WidgetContent } from '@/widget/content';
import { getWidgetStyle, type WidgetStyle, type WidgetTextVariant } from '@/widget/style';

const BACKDROP_PADDING = 10;

function useWidgetStyle(): WidgetStyle {
  return getWidgetStyle(useLook().theme, useLanguage());
}

/** Uses the system font at a fixed size, as the widgets do. */
function Label({
  variant,
  ...rest
}: Omit<TextProps, 'variant'> & { variant: WidgetTextVariant }): ReactElement {
  const fontSize = useWidgetStyle().fontSize[variant];
  return (
    <Text
      face="system"
      allowFontScaling={false}
      adjustsFontSizeToFit={variant !== 'activity'}
      numberOfLines={1}
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
      {...rest}
    />
  );
}

function ActivityRow({ content, kind }: { content: DayContent; kind: ActivityKind }): ReactElement {
  const { sealWidth } = useWidgetStyle();
  const isSuitable = kind === 'suitable';
  const sealClasses = isSuitable ? 'rounded-full bg-seal' : 'rounded-tag border border-soft';
  return (
    <View className="flex-row items-center">
      <View
        className={`mr-2 items-center justify-center ${sealClasses}`}
        style={{ width: sealWidth, height: 25 }}
      >
        <Label variant="seal" tone={isSuitable ? 'onSeal' : 'text'} bold>
          {content[kind].label}
        </Label>
      </View>
      <View className="mr-1 flex-1">
        <Label variant="activity">{content[kind].text}</Label>
      </View>
      <Label variant="caption" tone="accent" bold>
        {content[kind].overflow}
      </Label>
    </View>
  );
}

function SmallLayout({ content }: { content: DayContent }): ReactElement {
  const { small } = content;
  return (
    <View className="flex-1 justify-evenly px-3.5">
      <View className="flex-row items-center">
        <View className="flex-1">
          <Label variant="caption" tone="soft">
            {small.caption}
          </Label>
          <Label variant="hero" tone="accent" bold>
            {small.direction}
          </Label>
        </View>
        <MiniDial direction={content.direction} size={60} />
      </View>
      <Divider />
      {/* A browser cannot shrink text to fit, so the longest dates get extra room. */}
      <View className="-mr-2">
        <Label variant="heading" numberOfLines={2} bold>
          {small.lunarDate}
        </Label>
        <Label variant="caption" tone="soft">
          {small.solarDate}
        </Label>
      </View>
    </View>
  );
}

function MediumLayout({ content }: { content: DayContent }): ReactElement {
  const { panelGradient, panelWidth, panelDialSize } = useWidgetStyle();
  const { medium } = content;
  return (
    <View className="flex-1 flex-row">
      <LinearGradient
        colors={panelGradient}
        style={{ width: panelWidth, alignItems: 'center', justifyContent: 'center' }}
      >
        <MiniDial direction={content.direction} size={panelDialSize} />
      </LinearGradient>
      <View className="flex-1 justify-evenly px-3.5 py-1.5">
        <View>
          <Label variant="caption" tone="soft">
            {medium.header}
          </Label>
          <View className="flex-row gap-1.5">
            <Label variant="title" bold>
              {medium.caption}
            </Label>
            <Label variant="title" tone="accent" bold>
              {medium.direction}
            </Label>
          </View>
        </View>
        <Divider />
        <ActivityRow content={content} kind="suitable" />
        <ActivityRow content={content} kind="avoid" />
      </View>
    </View>
  );
}

function MessageLayout({ content }: { content: MessageContent }): ReactElement {
  return (
    <View className="flex-1 justify-center gap-1 p-3.5">
      <Label variant="heading" tone="accent" bold>
        {content.title}
      </Label>
      <Label variant="activity" numberOfLines={3}>
        {content.body}
      </Label>
    </View>
  );
}

/** A widget at its reference dimensions, scaled down where the screen is narrower. */
export function WidgetPreview(props: { size: WidgetSize; content: WidgetContent }): ReactElement {
  const { size, content } = props;
  const { width, height } = REFERENCE_DIMENSIONS[size];
  const scale = Math.min(1, (useLayout().contentWidth - 2 * BACKDROP_PADDING) / width);
  const DayLayout = size === 'small' ? SmallLayout : MediumLayout;
  return (
    <View
      accessible
      role="img"
      aria-label={content.accessibilityLabel[size]}
      className="items-center justify-center overflow-hidden rounded-sheet bg-well"
      style={{ height: height * scale + 2 * BACKDROP_PADDING }}
    >
      <View
        className="overflow-hidden rounded-sheet bg-raised"
        style={{ width, height, transform: [{ scale }] }}
      >
        {content.kind === 'day' ? (
          <DayLayout content={content} />
        ) : (
          <MessageLayout content={content} />
        )}
      </View>
    </View>
  );
}
