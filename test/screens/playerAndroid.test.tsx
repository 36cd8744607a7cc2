import { readFileSync } from 'node:fs';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
import { check, request } from 'react-native-permissions';
import { device, finishTrack } from '../support/fakeAudio';
import { listed, press, receiveLink, resetPlayer, setAppState, wait } from '../support/playerSteps';
import { renderApp } from '../support/renderApp';

/** The media index: file names by folder. The top of the storage has no title. */
let mockFolders: Record<string, string[]>;

jest.mock('expo-audio', () => jest.requireActual('../support/fakeAudio').expoAudio);
jest.mock('@/services/player/folder', () => jest.requireActual('@/services/player/folder.android'));
jest.mock('expo-media-library', () => ({
  AssetField: { MEDIA_TYPE: 'mediaType' },
  MediaType: { AUDIO: 'audio' },
  Album: {
    getAll: async () =>
      Object.keys(mockFolders).map((id) => ({
        id,
        getTitle: () => (id ? Promise.resolve(id) : Promise.reject(new Error('No such album'))),
      })),
  },
  Query: class {
    rows = Object.entries(mockFolders).flatMap(([album, names]) =>
      names.map((filename) => ({
        album,
        filename,
        id: `content://media/${filename}`,
        mediaType: filename.endsWith('.jpg') ? 'image' : 'audio',
        duration: 187_000,
      })),
    );
    album = ({ id }) => this.eq('album', id);
    eq(field, value) {
      this.rows = this.rows.filter((row) => row[field] === value);
      return this;
    }
    exeForMetadata = async () => this.rows;
  },
}));

const runAndroid = (level: number) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
const openPlayer = () => renderApp('/player', { language: 'en' });

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  runAndroid(34);
  jest.mocked(check).mockResolvedValue('granted');
  jest.mocked(request).mockClear().mockResolvedValue('granted');
  await resetPlayer();
  mockFolders = {
    '': ['ring.mp3'],
    Music: ['song.mp3'],
    almanac: ['10 心經.mp3', 'cover.jpg', 'talk.m4a'],
    Almanac: ['2 大悲咒.MP3'],
  };
  device.sounds = { 'content://media/10 心經.mp3': 187, 'content://media/2 大悲咒.MP3': 187 };
});

it('lists the MP3s of every almanac folder and no other, with their lengths', async () => {
  await openPlayer();
  expect(await screen.findByText('Not MP3, so not listed: talk.m4a')).toBeVisible();
  expect(listed()).toEqual(['2 大悲咒, 3:07', '10 心經, 3:07']);
});

describe('acceptance check 11', () => {
  it('plays on in the background with a notification, whose tap opens Player', async () => {
    await openPlayer();
    await press('Play');
    await act(async () => router.navigate('/'));
    await setAppState('background');
    expect(device).toMatchObject({
      mode: { shouldPlayInBackground: true, playsInSilentMode: true, interruptionMode: 'doNotMix' },
      notification: { title: '2 大悲咒' },
    });
    await act(async () => finishTrack());
    expect(device.notification).toEqual({ title: '10 心經' });

    const service = readFileSync(
      'node_modules/expo-audio/android/src/main/java/expo/modules/audio/service/AudioControlsService.kt',
      'utf8',
    );
    const url = /fun buildContentIntent[^}]+ACTION_VIEW[^"]+"(.+?)"/.exec(service)?.[1];
    expect(url).toBe('sinan://player');
    expect(screen).toHavePathname('/');
    await receiveLink({ url });
    await setAppState('active');
    expect(screen).toHavePathname('/player');
    expect(listed()).toEqual(['2 大悲咒, 3:07', '10 心經, 3:07, Playing']);
  });

  it('compiles the patched source, where the prebuilt library would win', () => {
    const { expo } = JSON.parse(readFileSync('package.json', 'utf8'));
    expect(expo.autolinking.android.buildFromSource).toContain('expo-audio');
  });

  it('stays where it was when opened by its icon', async () => {
    await openPlayer();
    await press('Play');
    await act(async () => router.navigate('/'));
    await setAppState('background');
    await setAppState('active');
    await wait(1000);
    expect(screen).toHavePathname('/');
  });
});

describe('without permission', () => {
  beforeEach(() => void jest.mocked(check).mockResolvedValue('denied'));

  it.each([
    [33, 'android.permission.READ_MEDIA_AUDIO'],
    [32, 'android.permission.READ_EXTERNAL_STORAGE'],
  ])('explains first, then on API %d asks for %s alone', async (level, permission) => {
    runAndroid(level);
    await openPlayer();
    expect(await screen.findByText(/never reads photos/)).toBeVisible();
    expect(request).not.toHaveBeenCalled();
    await press('Allow access');
    expect(jest.mocked(request).mock.calls).toEqual([[permission]]);
    expect(listed()).toHaveLength(2);
  });

  it('offers a retry after a refusal, and system settings once blocked', async () => {
    jest.mocked(request).mockResolvedValueOnce('denied').mockResolvedValueOnce('blocked');
    await openPlayer();
    await press('Allow access');
    expect(screen.queryByText('Open system settings')).toBeNull();
    await press('Try again');
    await press('Open system settings');
    expect(Linking.openSettings).toHaveBeenCalled();

    await setAppState('active');
    expect(screen.getByText('Open system settings')).toBeVisible();
    jest.mocked(check).mockResolvedValue('granted');
    await setAppState('active');
    expect(listed()).toHaveLength(2);
  });
});

it('says where files go, and finds them on the return from Files', async () => {
  mockFolders = { Music: ['song.mp3'] };
  await openPlayer();
  expect(await screen.findByText('Internal storage › Music › almanac')).toBeVisible();
  mockFolders.almanac = ['心經.mp3'];
  await setAppState('active');
  expect(listed()).toEqual(['心經, 3:07']);
});

it('says so when the folder cannot be read, and reads it again', async () => {
  jest.mocked(check).mockRejectedValueOnce(new Error('No activity'));
  await openPlayer();
  expect(await screen.findByText('The folder couldn’t be read')).toBeVisible();
  await press('Try again');
  expect(listed()).toHaveLength(2);
});
