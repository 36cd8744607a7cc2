import { startUpdateScheduler } from './updateScheduler';

export function registerWidgets(): void {
  startUpdateScheduler(async () => {
    const { updateWidgets } = await import('./ios/update');
    await updateWidgets();
  });
}
