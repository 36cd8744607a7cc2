import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { startUpdateScheduler } from './updateScheduler';

/** Must run while the entry module loads: Android starts the headless task with no screen. */
export function registerWidgets(): void {
  registerWidgetTaskHandler(async (task) => {
    const { handleWidgetTask } = await import('./android/update');
    await handleWidgetTask(task);
  });
  startUpdateScheduler(async () => {
    const { updateWidgets } = await import('./android/update');
    await updateWidgets();
  });
}
