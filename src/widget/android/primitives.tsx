// The library calls these components as plain functions, so they cannot use hooks.
'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, ImageWidget, TextWidget, type ColorProp } from 'react-native-android-widget';
import type { Direction } from '@/lib/directions';
import type { ActivityKind, ActivityLine } from '../content';
import type { WidgetColorName, WidgetStyle, WidgetTextVariant } from '../style';

export interface ThemeProps {
  /** `scale` is the ratio of the widget's dimensions to the reference dimensions. */
  theme: WidgetStyle & { scale: number };
}

const DIAL_IMAGES: Record<Direction, number> = {
  N: require('../images/dial-N.png'),
  NE: require('../images/dial-NE.png'),
  E: require('../images/dial-E.png'),
  SE: require('../images/dial-SE.png'),
  S: require('../images/dial-S.png'),
  SW: require('../images/dial-SW.png'),
  W: require('../images/dial-W.png'),
  NW: require('../images/dial-NW.png'),
};

interface LabelProps extends ThemeProps {
  text: string;
  variant: WidgetTextVariant;
  color?: WidgetColorName;
  bold?: boolean;
  /** Fills the parent's width and reduces the font size until the text fits. */
  autoSize?: boolean;
  maxLines?: number;
}

export function Label(props: LabelProps): ReactElement {
  const { theme, text, variant, color = 'text', bold, autoSize, maxLines = 1 } = props;
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate={autoSize ? undefined : 'END'}
      // The widget's bounds are fixed, so text scales with them instead.
      allowFontScaling={false}
      style={{
        width: autoSize ? 'match_parent' : 'wrap_content',
        adjustsFontSizeToFit: autoSize,
        fontSize: Math.round(theme.fontSize[variant] * theme.scale),
        fontWeight: bold ? 'bold' : 'normal',
        color: theme.colors[color] as ColorProp,
      }}
    />
  );
}

export function Dial(props: ThemeProps & { direction: Direction; size: number }): ReactElement {
  const size = Math.round(props.size * props.theme.scale);
  return <ImageWidget image={DIAL_IMAGES[props.direction]} imageWidth={size} imageHeight={size} />;
}

export function Divider({ theme }: ThemeProps): ReactElement {
  const backgroundColor = theme.colors.line as ColorProp;
  return <FlexWidget style={{ width: 'match_parent', height: 1, backgroundColor }} />;
}

export function ActivityRow(
  props: ThemeProps & { kind: ActivityKind; line: ActivityLine },
): ReactElement {
  const { theme, kind, line } = props;
  const { colors, scale } = theme;
  const isSuitable = kind === 'suitable';
  const sealStyle = isSuitable
    ? { borderRadius: 12.5 * scale, backgroundColor: colors.seal as ColorProp }
    : { borderRadius: 6 * scale, borderWidth: 1.5, borderColor: colors.soft as ColorProp };
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
      <FlexWidget
        style={{
          ...sealStyle,
          width: theme.sealWidth * scale,
          height: 25 * scale,
          marginRight: 8 * scale,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        <Label
          theme={theme}
          text={line.label}
          variant="seal"
          color={isSuitable ? 'onSeal' : 'text'}
          bold
        />
      </FlexWidget>
      <FlexWidget style={{ width: 0, flex: 1, marginRight: 4 * scale }}>
        <Label theme={theme} text={line.text} variant="activity" />
      </FlexWidget>
      <Label theme={theme} text={line.overflow} variant="caption" color="accent" bold />
    </FlexWidget>
  );
}
