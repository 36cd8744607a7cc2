import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';

export interface Progress {
  playing: boolean;
  positionSec: number;
  durationSec: number;
  /** How long it has sounded since the last report. */
  heardSec: number;
}

interface Listener {
  onProgress(progress: Progress): void;
  onFinished(): void;
  onUnplayable(): void;
  /** The system keeps the sound for something else, such as a call. */
  onBusy(): void;
}

export interface Speaker {
  start(address: string, title: string): void;
  resume(): void;
  pause(): void;
  seek(seconds: number): void;
  /** Falls silent and takes the notification away. */
  close(): void;
}

/** A file that ends sooner holds no sound, and repeating it would spin. */
const SHORTEST_SEC = 0.2;
/** iOS's queue player can drop a file that it cannot read without reporting it. */
const OPEN_WITHIN_MS = 15_000;
const CONTROLS = { showSeekBackward: true, showSeekForward: true };

let modeIsSet = false;

/** Must have resolved before anything plays. It interrupts no other app's sound. */
export async function allowBackgroundPlay(): Promise<void> {
  if (modeIsSet) return;
  await setAudioModeAsync({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
  modeIsSet = true;
}

/** Its reports come from the player's own events, since Android stops timers in the background. */
export function createSpeaker(listener: Listener): Speaker {
  // Otherwise iOS ends the session, and suspends the app, between two tracks.
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  let notifying = false;
  let soundingSince: number | null = null;
  let opening: ReturnType<typeof setTimeout> | undefined;

  function reportProgress(): void {
    // Read afresh: an event that was on its way may be about the track before.
    const { isLoaded, currentTime, duration } = player.currentStatus;
    if (!isLoaded || (duration === 0 && currentTime === 0)) return;
    clearTimeout(opening);
    const now = performance.now();
    const playing = !player.paused;
    const heardSec = playing ? (now - (soundingSince ?? now)) / 1000 : 0;
    soundingSince = playing ? now : null;
    listener.onProgress({ playing, positionSec: currentTime, durationSec: duration, heardSec });
  }

  function resume(): void {
    clearTimeout(opening);
    try {
      player.play();
    } catch {
      return listener.onBusy();
    }
    if (!player.isLoaded) opening = setTimeout(listener.onUnplayable, OPEN_WITHIN_MS);
  }

  function pause(): void {
    clearTimeout(opening);
    soundingSince = null;
    player.pause();
  }

  player.addListener('playbackStatusUpdate', (status: AudioStatus) => {
    if (!notifying) return;
    const { error, didJustFinish, currentTime } = status;
    if (error || (didJustFinish && currentTime < SHORTEST_SEC)) listener.onUnplayable();
    else if (didJustFinish) listener.onFinished();
    else reportProgress();
  });

  return {
    start(address, title) {
      player.replace({ uri: address });
      if (notifying) player.updateLockScreenMetadata({ title });
      else player.setActiveForLockScreen(true, { title }, CONTROLS);
      notifying = true;
      resume();
    },
    resume,
    pause,
    // Without the two tolerances iOS lands wherever suits it.
    seek: (seconds) => void player.seekTo(seconds, 0, 0),
    close() {
      notifying = false;
      pause();
      player.setActiveForLockScreen(false);
    },
  };
}
