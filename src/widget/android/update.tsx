import {
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';
import { readClock } from '@/services/clock';
import { loadAppearance, type WidgetAppearance } from '../appearance';
import { ANDROID_WIDGET_NAMES, REFERENCE_DIMENSIONS } from '../constants';
import { getWidgetContent } from '../content';
import { WidgetLayout } from './WidgetLayout';

const MIN_SCALE = 0.6;
const MAX_SCALE = 1.5;

function renderLayouts(info: WidgetInfo, appearance: WidgetAppearance): WidgetRepresentation {
  const size = info.widgetName === ANDROID_WIDGET_NAMES.small ? 'small' : 'medium';
  const reference = REFERENCE_DIMENSIONS[size];
  // Cell dimensions differ between launchers.
  const fitScale = Math.min(info.width / reference.width, info.height / reference.height);
  const scale = Math.min(Math.max(fitScale, MIN_SCALE), MAX_SCALE);
  // `clockStore` does not advance in the background, so the clock is read directly.
  const content = getWidgetContent(readClock().now, appearance.language);
  const { light, dark } = appearance.styles;
  return {
    light: <WidgetLayout size={size} content={content} theme={{ ...light, scale }} />,
    dark: <WidgetLayout size={size} content={content} theme={{ ...dark, scale }} />,
  };
}

/** Runs when a widget is added or resized, on the periodic update, and on the alarm. */
export async function handleWidgetTask(task: WidgetTaskHandlerProps): Promise<void> {
  if (task.widgetAction === 'WIDGET_DELETED') return;
  task.renderWidget(renderLayouts(task.widgetInfo, await loadAppearance()));
}

export async function updateWidgets(): Promise<void> {
  const appearance = await loadAppearance();
  for (const widgetName of Object.values(ANDROID_WIDGET_NAMES)) {
    await requestWidgetUpdate({
      widgetName,
      renderWidget: (info) => renderLayouts(info, appearance),
    });
  }
}
