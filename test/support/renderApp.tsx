import { act, renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { ServicesProvider, type Services } from '@/providers/ServicesProvider';
import { settingsStore, type Settings } from '@/stores/settings';

interface Start extends Partial<Settings> {
  now?: string;
  services?: Partial<Services>;
}

/** Mounts the whole app, with its phone code, on fake timers. */
export async function renderApp(initialUrl: string, start: Start = {}) {
  const { now = '2027-01-08T08:20:00', services = {}, ...chosen } = start;
  await settingsStore.update(() => ({
    ...settingsStore.format.initial,
    language: 'zh-Hant',
    welcomed: true,
    ...chosen,
  }));
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  jest.useFakeTimers({ now: new Date(now) });
  const app = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return app;
}
