// The library calls these components as plain functions, so they cannot use hooks.
'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, type ColorProp } from 'react-native-android-widget';
import { RADII } from '@/constants/tokens';
import { TODAY_URL, type WidgetSize } from '../constants';
import type { DayContent, MessageContent, WidgetContent } from '../content';
import { ActivityRow, Dial, Divider, Label, type ThemeProps } from './primitives';

const FILL_PARENT = { width: 'match_parent', height: 'match_parent' } as const;

function SmallLayout({ content, theme }: ThemeProps & { content: DayContent }): ReactElement {
  const { small } = content;
  return (
    <FlexWidget
      style={{
        ...FILL_PARENT,
        paddingHorizontal: 14 * theme.scale,
        justifyContent: 'space-evenly',
      }}
    >
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
        <FlexWidget style={{ width: 0, flex: 1 }}>
          <Label theme={theme} text={small.caption} variant="caption" color="soft" autoSize />
          <Label theme={theme} text={small.direction} variant="hero" color="accent" bold autoSize />
        </FlexWidget>
        <Dial theme={theme} direction={content.direction} size={60} />
      </FlexWidget>
      <Divider theme={theme} />
      <FlexWidget style={{ width: 'match_parent' }}>
        <Label theme={theme} text={small.lunarDate} variant="heading" bold autoSize />
        <Label theme={theme} text={small.solarDate} variant="caption" color="soft" autoSize />
      </FlexWidget>
    </FlexWidget>
  );
}

function MediumLayout({ content, theme }: ThemeProps & { content: DayContent }): ReactElement {
  const { medium } = content;
  const [from, to] = theme.panelGradient as [ColorProp, ColorProp];
  return (
    <FlexWidget style={{ ...FILL_PARENT, flexDirection: 'row' }}>
      <FlexWidget
        style={{
          width: theme.panelWidth * theme.scale,
          height: 'match_parent',
          alignItems: 'center',
          justifyContent: 'center',
          backgroundGradient: { from, to, orientation: 'TOP_BOTTOM' },
        }}
      >
        <Dial theme={theme} direction={content.direction} size={theme.panelDialSize} />
      </FlexWidget>
      <FlexWidget
        style={{
          width: 0,
          flex: 1,
          height: 'match_parent',
          paddingHorizontal: 14 * theme.scale,
          paddingVertical: 6 * theme.scale,
          justifyContent: 'space-evenly',
        }}
      >
        <FlexWidget style={{ width: 'match_parent' }}>
          <Label theme={theme} text={medium.header} variant="caption" color="soft" autoSize />
          <FlexWidget style={{ flexDirection: 'row', flexGap: 6 * theme.scale }}>
            <Label theme={theme} text={medium.caption} variant="title" bold />
            <Label theme={theme} text={medium.direction} variant="title" color="accent" bold />
          </FlexWidget>
        </FlexWidget>
        <Divider theme={theme} />
        <ActivityRow theme={theme} kind="suitable" line={content.suitable} />
        <ActivityRow theme={theme} kind="avoid" line={content.avoid} />
      </FlexWidget>
    </FlexWidget>
  );
}

function MessageLayout({ content, theme }: ThemeProps & { content: MessageContent }): ReactElement {
  return (
    <FlexWidget style={{ ...FILL_PARENT, padding: 14 * theme.scale, justifyContent: 'center' }}>
      <Label theme={theme} text={content.title} variant="heading" color="accent" bold autoSize />
      <Label theme={theme} text={content.body} variant="activity" maxLines={3} />
    </FlexWidget>
  );
}

export function WidgetLayout(
  props: ThemeProps & { size: WidgetSize; content: WidgetContent },
): ReactElement {
  const { size, content, theme } = props;
  const DayLayout = size === 'small' ? SmallLayout : MediumLayout;
  return (
    <FlexWidget
      // OPEN_APP would resume the last screen instead of opening Today.
      clickAction="OPEN_URI"
      clickActionData={{ uri: TODAY_URL }}
      accessibilityLabel={content.accessibilityLabel[size]}
      style={{
        ...FILL_PARENT,
        backgroundColor: theme.colors.raised as ColorProp,
        borderRadius: RADII.sheet,
        overflow: 'hidden',
      }}
    >
      {content.kind === 'day' ? (
        <DayLayout content={content} theme={theme} />
      ) : (
        <MessageLayout content={content} theme={theme} />
      )}
    </FlexWidget>
  );
}
