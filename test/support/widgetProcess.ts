interface ProcessOptions {
  now: string;
  zone?: string;
  settings?: object;
}

/** Simulates a cold start: new modules, a fake clock, and settings that are stored but not loaded. */
export async function startProcess({ now, zone = 'Asia/Taipei', settings }: ProcessOptions) {
  jest.resetModules();
  jest.useFakeTimers({ now: new Date(now) });
  jest.doMock('expo-localization', () => ({
    getCalendars: () => [{ timeZone: zone }],
    getLocales: () => [{ languageTag: 'zh-TW' }],
  }));
  const value = {
    theme: 'system',
    language: 'system',
    textSize: 'standard',
    welcomed: true,
    ...settings,
  };
  await jest
    .requireMock('@react-native-async-storage/async-storage')
    .setItem('sinan.settings', JSON.stringify({ version: 1, value }));

  const appStateListeners = [];
  const { AppState } = jest.requireActual('react-native');
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.push(listener);
    return { remove: jest.fn() };
  });

  return {
    changeSettings: (changes) => {
      const { settingsStore } = jest.requireActual('@/stores/settings');
      return settingsStore.update((current) => ({ ...current, ...changes }));
    },
    setAppState: async (state) => {
      appStateListeners.forEach((listener) => listener(state));
      await jest.advanceTimersByTimeAsync(0);
    },
    setZone: (newZone) => {
      zone = newZone;
    },
  };
}
