import { folder } from '@/services/player/folder';
import {
  device,
  finishTrack,
  nativePlayer,
  openFiles,
  report,
} from '../../../test/support/fakeAudio';
import { resetPlayer } from '../../../test/support/playerSteps';
import { chooseTrack, next, playOrPause, previous, seek, stopAfter } from './controls';
import { libraryStore, readFolder } from './library';
import { playbackStore } from './playback';
import { remember } from './preferences';

jest.mock('expo-audio', () => jest.requireActual('../../../test/support/fakeAudio').expoAudio);

const playback = playbackStore.getState;

/** Upper-case letters stand for files that will not open. */
async function fillFolder(letters: string, seconds = 600) {
  const paths = [...letters];
  const sound = paths.filter((path) => path === path.toLowerCase());
  device.sounds = Object.fromEntries(sound.map((path) => [path, seconds]));
  const files = paths.map((path) => ({ path, name: `${path}.mp3`, durationSec: null }));
  jest.spyOn(folder, 'read').mockResolvedValue(files);
  readFolder();
  await jest.advanceTimersByTimeAsync(0);
}

function use(...controls: (() => void)[]) {
  for (const control of controls) {
    control();
    openFiles();
  }
  return device.opened.join('');
}

/** Time passes with no timer running, as in Android's background. */
function pass(seconds: number) {
  const later = performance.now() + seconds * 1000;
  jest.spyOn(performance, 'now').mockReturnValue(later);
  report();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await resetPlayer();
});
afterEach(() => jest.restoreAllMocks());

describe('from track to track', () => {
  it('plays the list once, then takes the notification away', async () => {
    await fillFolder('abc');
    expect(use(playOrPause, finishTrack, finishTrack, finishTrack)).toBe('abc');
    expect([playback().status, device.notification]).toEqual(['stopped', null]);
    expect(use(playOrPause)).toBe('abca');
  });

  it('repeats all', async () => {
    await fillFolder('ab');
    remember('repeat', 'all');
    expect(use(playOrPause, finishTrack, finishTrack, finishTrack)).toBe('abab');
  });

  it('repeats one, and still moves on with Next', async () => {
    await fillFolder('ab');
    remember('repeat', 'one');
    expect(use(playOrPause, finishTrack, next, finishTrack)).toBe('aabb');
  });

  it('goes to the start of a track with Previous, then to the track before', async () => {
    await fillFolder('abc');
    expect(use(playOrPause, () => seek(90), previous)).toBe('a');
    expect(nativePlayer.currentTime).toBe(0);
    expect(use(previous)).toBe('ac');
  });

  it('keeps a seek inside the track', async () => {
    await fillFolder('a');
    use(playOrPause, () => seek(Infinity));
    expect(nativePlayer.currentTime).toBe(599);
    seek(-10);
    expect(nativePlayer.currentTime).toBe(0);
  });

  it('follows the lock screen’s pause and play', async () => {
    await fillFolder('a');
    use(playOrPause, nativePlayer.pause, report);
    expect(playback().status).toBe('paused');
    use(nativePlayer.play, report);
    expect(playback().status).toBe('playing');
  });

  it('waits, and blames no file, while a call has the sound', async () => {
    await fillFolder('ab');
    device.inCall = true;
    use(playOrPause, () => jest.advanceTimersByTime(60_000));
    expect(playback()).toMatchObject({ status: 'paused', busy: true });
    device.inCall = false;
    expect(use(playOrPause)).toBe('a');
    expect(playback()).toMatchObject({ status: 'playing', busy: false });
  });
});

describe('stopping by itself', () => {
  it('plays a lone track the number of times asked, with repeat off', async () => {
    await fillFolder('a');
    stopAfter({ unit: 'plays', amount: 3 });
    expect(use(playOrPause, finishTrack, finishTrack, finishTrack)).toBe('aaa');
    expect(playback()).toMatchObject({ status: 'stopped', limit: null, reached: { amount: 3 } });
  });

  it('counts neither a bad file nor a track left with Next', async () => {
    await fillFolder('aBcde');
    stopAfter({ unit: 'plays', amount: 2 });
    expect(use(playOrPause, finishTrack, next, finishTrack)).toBe('aBcd');
    expect(playback().status).toBe('stopped');
  });

  it('pauses after the time heard, across tracks and not counting a pause', async () => {
    await fillFolder('ab');
    stopAfter({ unit: 'minutes', amount: 15 });
    use(playOrPause, () => pass(600), finishTrack);
    use(playOrPause, () => pass(3600), playOrPause, report);
    pass(299);
    expect(nativePlayer.paused).toBe(false);
    pass(1.5);
    expect(nativePlayer.paused).toBe(true);
    expect(playback()).toMatchObject({ status: 'paused', title: 'b', reached: { amount: 15 } });
  });
});

describe('bad files', () => {
  it('names each, and passes it without another try on the next round', async () => {
    await fillFolder('aBc');
    remember('repeat', 'all');
    expect(use(playOrPause, finishTrack, finishTrack, finishTrack)).toBe('aBcac');
    expect(libraryStore.getState().skipped).toEqual(['B.mp3']);
  });

  it('passes one backwards after Previous', async () => {
    await fillFolder('aBc');
    expect(use(playOrPause, previous, previous)).toBe('acBa');
  });

  it.each(['off', 'all', 'one'] as const)('stops in a folder of them, repeat %s', async (mode) => {
    await fillFolder('ABC');
    remember('repeat', mode);
    expect(use(playOrPause, () => jest.advanceTimersByTime(60_000))).toBe('ABC');
    expect([playback().status, device.notification]).toEqual(['stopped', null]);
  });

  it('does not spin on a file that ends as it starts', async () => {
    await fillFolder('a', 0);
    remember('repeat', 'one');
    expect(use(playOrPause, finishTrack)).toBe('a');
    expect(libraryStore.getState().skipped).toEqual(['a.mp3']);
  });

  it('gives up on one that never answers, and on no other', async () => {
    await fillFolder('Ab');
    playOrPause();
    jest.advanceTimersByTime(15_000);
    expect(use(openFiles, () => jest.advanceTimersByTime(60_000))).toBe('Ab');
    expect(libraryStore.getState().skipped).toEqual(['A.mp3']);
  });

  it('tries one again when it is tapped', async () => {
    await fillFolder('Ab');
    use(playOrPause);
    device.sounds.A = 60;
    expect(use(() => chooseTrack(libraryStore.getState().tracks[0]))).toBe('AbA');
    expect(libraryStore.getState().skipped).toEqual([]);
  });
});
