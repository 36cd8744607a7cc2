import { HStack, Image, Rectangle, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  resizable,
  strokeBorder,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { ActivityKind, DayContent, MessageContent } from '../content';
import type { WidgetColorName, WidgetTextVariant } from '../style';
import type { TimelineProps } from './timeline';

/**
 * Babel replaces this function with its source string, which the widget extension evaluates. It can
 * reference only its parameters and the @expo/ui exports, under their original names. Syntax that
 * compiles to a Babel helper, such as array spread, is unavailable too.
 */
export function WidgetLayout(
  props: TimelineProps | Record<string, never>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';

  // WidgetKit's loading placeholder has no props.
  if (!props.content) {
    return (
      <ZStack
        modifiers={[containerBackground({ type: 'material', material: 'regular' }, 'widget')]}
      >
        <Spacer />
      </ZStack>
    );
  }

  const isSameOffset = props.utcOffset === -environment.date.getTimezoneOffset();
  const content = isSameOffset ? props.content : props.expiredContent;
  const size = environment.widgetFamily === 'systemSmall' ? 'small' : 'medium';
  const style = environment.colorScheme === 'dark' ? props.styles.dark : props.styles.light;
  const colors = style.colors;
  const transparent = '#00000000';
  // A tinted Home Screen renders every opaque fill in the text's colour, so fills are omitted.
  const isFullColor = environment.widgetRenderingMode === 'fullColor';

  const renderText = (
    text: string,
    variant: WidgetTextVariant,
    color: WidgetColorName,
    weight: 'regular' | 'bold',
  ): ReactElement => (
    <Text
      modifiers={[
        font({ size: style.fontSize[variant], weight }),
        foregroundStyle(colors[color]),
        // An activity that is too long is truncated rather than made illegible.
        minimumScaleFactor(variant === 'activity' ? 0.85 : 0.7),
      ]}
    >
      {text}
    </Text>
  );

  const renderDial = (day: DayContent, diameter: number): ReactElement => (
    <Image
      assetName={props.dialImagePrefix + day.direction}
      modifiers={[
        resizable(),
        widgetAccentedRenderingMode('fullColor'),
        frame({ width: diameter, height: diameter }),
      ]}
    />
  );

  const renderDivider = (): ReactElement => (
    <Rectangle modifiers={[foregroundStyle(colors.line), frame({ height: 1 })]} />
  );

  const renderActivities = (day: DayContent, kind: ActivityKind): ReactElement => {
    const isSuitable = kind === 'suitable';
    const shape = isSuitable ? 'capsule' : 'roundedRectangle';
    const bounds = frame({ width: style.sealWidth, height: 25 });
    const border = strokeBorder({
      content: colors.soft,
      style: { lineWidth: 1.5 },
      shape,
      cornerRadius: 6,
    });
    const isFilled = isSuitable && isFullColor;
    return (
      <HStack spacing={0}>
        <ZStack
          modifiers={
            isFilled ? [bounds, background(colors.seal), clipShape(shape)] : [bounds, border]
          }
        >
          {renderText(day[kind].label, 'seal', isFilled ? 'onSeal' : 'text', 'bold')}
        </ZStack>
        <HStack spacing={0} modifiers={[padding({ leading: 8 })]}>
          {renderText(day[kind].text, 'activity', 'text', 'regular')}
          <Spacer minLength={4} />
          {renderText(day[kind].overflow, 'caption', 'accent', 'bold')}
        </HStack>
      </HStack>
    );
  };

  const renderSmall = (day: DayContent): ReactElement => (
    <VStack alignment="leading" spacing={9} modifiers={[lineLimit(1), padding({ horizontal: 14 })]}>
      <HStack spacing={0}>
        <VStack alignment="leading" spacing={0}>
          {renderText(day.small.caption, 'caption', 'soft', 'regular')}
          {renderText(day.small.direction, 'hero', 'accent', 'bold')}
        </VStack>
        <Spacer minLength={2} />
        {renderDial(day, 60)}
      </HStack>
      {renderDivider()}
      <VStack alignment="leading" spacing={2}>
        {renderText(day.small.lunarDate, 'heading', 'text', 'bold')}
        {renderText(day.small.solarDate, 'caption', 'soft', 'regular')}
      </VStack>
    </VStack>
  );

  const renderMedium = (day: DayContent): ReactElement => {
    const panelFill = background({
      type: 'linearGradient',
      colors: isFullColor ? style.panelGradient : [transparent, transparent],
      startPoint: { x: 0, y: 0 },
      endPoint: { x: 0, y: 1 },
    });
    return (
      <HStack spacing={0}>
        <ZStack
          modifiers={[
            frame({ width: style.panelWidth }),
            frame({ maxHeight: Infinity }),
            panelFill,
          ]}
        >
          {renderDial(day, style.panelDialSize)}
        </ZStack>
        <VStack
          alignment="leading"
          spacing={6}
          modifiers={[lineLimit(1), padding({ horizontal: 14 })]}
        >
          {renderText(day.medium.header, 'caption', 'soft', 'regular')}
          <HStack spacing={6}>
            {renderText(day.medium.caption, 'title', 'text', 'bold')}
            {renderText(day.medium.direction, 'title', 'accent', 'bold')}
          </HStack>
          {renderDivider()}
          {renderActivities(day, 'suitable')}
          {renderActivities(day, 'avoid')}
        </VStack>
      </HStack>
    );
  };

  const renderMessage = (message: MessageContent): ReactElement => (
    <VStack alignment="leading" spacing={4} modifiers={[padding({ all: 14 })]}>
      {renderText(message.title, 'heading', 'accent', 'bold')}
      {renderText(message.body, 'activity', 'text', 'regular')}
    </VStack>
  );

  const renderDay = size === 'small' ? renderSmall : renderMedium;
  return (
    <ZStack
      modifiers={[
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
        // iOS 16 has no container background, and StandBy removes it.
        background(isFullColor ? colors.raised : transparent),
        containerBackground(colors.raised, 'widget'),
        widgetURL(props.url),
        accessibilityElement('ignore'),
        accessibilityLabel(content.accessibilityLabel[size]),
      ]}
    >
      {content.kind === 'day' ? renderDay(content) : renderMessage(content)}
    </ZStack>
  );
}
