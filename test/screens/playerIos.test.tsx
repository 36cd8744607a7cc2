import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { Text } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import PlayerRoute from '@/app/player';
import { NowPlayingFrame } from '@/components/player/NowPlayingFrame';
import { PlayerGateway } from '@/components/player/PlayerGateway';
import { Button, Sheet } from '@/components/ui';
import { AppProviders } from '@/providers/AppProviders';
import { settingsStore } from '@/stores/settings';
import { device, nativePlayer } from '../support/fakeAudio';
import { listed, press, receiveLink, resetPlayer, setAppState, wait } from '../support/playerSteps';
import { EMPTY, sampleMp3 } from '../support/sampleMp3';

let mockFiles: Record<string, Buffer>;
const mockMadeFolders = new Set<string>();

jest.mock('expo-audio', () => jest.requireActual('../support/fakeAudio').expoAudio);
jest.mock('expo-file-system', () => {
  class File {
    constructor(uri) {
      Object.assign(this, { uri, name: uri, size: mockFiles[uri].length });
    }
    open() {
      const bytes = mockFiles[this.uri];
      const readBytes = (length) => bytes.subarray(handle.offset, handle.offset + length);
      const handle = { offset: 0, readBytes, close() {} };
      return handle;
    }
  }
  class Directory {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    create = () => mockMadeFolders.add(this.uri);
    list = () => [new Directory('old'), ...Object.keys(mockFiles).map((name) => new File(name))];
  }
  return { File, Directory, FileMode: { ReadOnly: 'r' }, Paths: { document: 'Documents' } };
});

let mounts: number;

function Page() {
  const [mount] = useState(() => (mounts += 1));
  const [sheet, setSheet] = useState(false);
  return (
    <>
      <Text>{`Mount ${mount}, inset ${useSafeAreaInsets().bottom}`}</Text>
      <PlayerGateway />
      <Button label="Open a sheet" onPress={() => setSheet(true)} />
      {sheet && <Sheet title="A draft" onClose={() => setSheet(false)} />}
    </>
  );
}

/** The frame and Player, with plain pages at the other features' routes. */
async function openPlayer() {
  const others = ['index', 'sutras/index', 'sutras/[id]', 'board/index', 'board/compose'];
  const pages = [...others, 'profile/new', '(account)/sign-in', 'day/[date]'];
  renderRouter(
    {
      _layout: () => (
        <SafeAreaInsetsContext.Provider value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
          <AppProviders>
            <NowPlayingFrame>
              <Stack />
            </NowPlayingFrame>
          </AppProviders>
        </SafeAreaInsetsContext.Provider>
      ),
      player: { default: PlayerRoute },
      ...Object.fromEntries(pages.map((route) => [route, Page])),
    },
    { initialUrl: '/' },
  );
  await press(/Chant player/);
  await wait(0);
}

async function playThenVisit(path: string) {
  await openPlayer();
  await press('Play');
  await press('Back');
  await act(async () => router.navigate(path));
}

async function leaveAndReturn(meanwhile = async () => {}) {
  await setAppState('background');
  await setAppState('active');
  await meanwhile();
  await wait(1000);
}

beforeEach(async () => {
  await settingsStore.update((settings) => ({ ...settings, language: 'en' }));
  await resetPlayer();
  mounts = 0;
  mockFiles = { '10 心經.mp3': sampleMp3(225), '2 大悲咒.MP3': sampleMp3(61) };
  device.sounds = { '10 心經.mp3': 225, '2 大悲咒.MP3': 61 };
});

describe('the folder in Files', () => {
  it('is made, and the way to it shown, while it is empty', async () => {
    mockFiles = {};
    await openPlayer();
    expect(await screen.findByText('On My iPhone › Sinan › almanac')).toBeVisible();
    expect([...mockMadeFolders]).toEqual(['Documents/almanac']);
  });

  it('is listed with the lengths in its files, and counted on More', async () => {
    await openPlayer();
    expect(listed()).toEqual(['2 大悲咒, 1:01', '10 心經, 3:45']);
    await press('Back');
    expect(screen.getByText('almanac folder · 2 tracks')).toBeVisible();
  });

  it('has its empty and vanished files named and skipped', async () => {
    mockFiles['1 空.mp3'] = EMPTY;
    await openPlayer();
    delete device.sounds['2 大悲咒.MP3'];
    await press('Play');
    expect(screen.getByText(/^1 空.mp3, 2 大悲咒.MP3: empty, damaged/)).toBeVisible();
    expect(device.notification).toEqual({ title: '10 心經' });
    expect(device.playerOptions).toEqual([{ keepAudioSessionActive: true }]);
  });
});

it('seeks by a screen reader’s swipe', async () => {
  await openPlayer();
  await press('Play');
  const swipe = { nativeEvent: { actionName: 'increment' } };
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', swipe);
  expect(nativePlayer.currentTime).toBe(10);
});

it('gives the home bar’s space to the small bar and back, remounting no screen', async () => {
  await openPlayer();
  await press('Play');
  expect(screen.queryByLabelText('Stop playing')).toBeNull();
  await press('Back');
  expect(await screen.findByText('Mount 1, inset 0')).toBeVisible();
  expect(screen.getByText('Playing: 2 大悲咒')).toBeVisible();
  await press('Stop playing');
  expect(screen.getByText('Mount 1, inset 34')).toBeVisible();
  expect([nativePlayer.paused, device.notification]).toEqual([true, null]);
});

describe('acceptance check 11: on the return from Now Playing', () => {
  it.each(['/', '/sutras', '/board'])('opens Player over %s', async (path) => {
    await playThenVisit(path);
    await leaveAndReturn();
    expect(screen).toHavePathname('/player');
  });

  it.each(['/sutras/heart', '/board/compose', '/profile/new', '/sign-in'])(
    'leaves %s open',
    async (path) => {
      await playThenVisit(path);
      await leaveAndReturn();
      expect(screen).toHavePathname(path);
    },
  );

  it.each(['Open a sheet', 'Pause'])('stays after “%s”', async (button) => {
    await playThenVisit('/');
    await press(button);
    await leaveAndReturn();
    expect(screen).toHavePathname('/');
  });

  it('gives way to a link, even one to the page that was open, but only that once', async () => {
    await playThenVisit('/day/2027-01-08');
    await leaveAndReturn(() => receiveLink({ url: 'sinan://day/2027-01-08' }));
    expect(screen).toHavePathname('/day/2027-01-08');
    await leaveAndReturn();
    expect(screen).toHavePathname('/player');
  });

  it('gives way to the page that a reminder opens', async () => {
    await playThenVisit('/');
    await leaveAndReturn(() => act(async () => router.navigate('/day/2027-01-09')));
    expect(screen).toHavePathname('/day/2027-01-09');
  });

  it('takes a system dialogue for no return', async () => {
    await playThenVisit('/');
    await setAppState('inactive');
    await setAppState('active');
    await wait(1000);
    expect(screen).toHavePathname('/');
  });
});
