import { requestPinWidget } from 'react-native-android-widget';
import { ANDROID_WIDGET_NAMES, type WidgetSize } from './constants';

/** Opens the launcher's "add widget" dialog. Resolves to false if the launcher rejects it. */
export function pinWidget(size: WidgetSize): Promise<boolean> {
  return requestPinWidget({ widgetName: ANDROID_WIDGET_NAMES[size] }).catch(() => false);
}
