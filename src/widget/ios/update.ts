import { createWidget } from 'expo-widgets';
import { DateTime } from 'luxon';
import { readClock } from '@/services/clock';
import { loadAppearance } from '../appearance';
import { IOS_WIDGET_NAME } from '../constants';
import { buildTimeline } from './timeline';
import { WidgetLayout } from './WidgetLayout';

const widget = createWidget(IOS_WIDGET_NAME, WidgetLayout);

export async function updateWidgets(): Promise<void> {
  const appearance = await loadAppearance();
  widget.updateTimeline(buildTimeline(DateTime.now().setZone(readClock().zone), appearance));
}
