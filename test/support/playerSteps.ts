import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, Linking } from 'react-native';
import { stop } from '@/stores/player/controls';
import { libraryStore } from '@/stores/player/library';
import { playerStore } from '@/stores/player/preferences';
import { device, openFiles } from './fakeAudio';

function eventsOf(source: object) {
  const listeners = new Set<(event: unknown) => void>();
  Object.assign(source, {
    addEventListener(_type: string, listener: (event: unknown) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
  return (event: unknown) => act(async () => [...listeners].forEach((listener) => listener(event)));
}

export const setAppState = eventsOf(AppState);
export const receiveLink = eventsOf(Linking);

export const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(async () => openFiles());
}

/** The rows of the list, as a screen reader says them. */
export function listed() {
  const rows = screen.queryAllByRole('button', { name: /^.+, \d+:\d\d/ });
  return rows.map((row) => row.props.accessibilityLabel);
}

export async function resetPlayer() {
  stop();
  libraryStore.setState(libraryStore.getInitialState());
  await playerStore.update(() => playerStore.format.initial);
  Object.assign(device, { sounds: {}, opened: [], inCall: false });
}
