/** What the phone has, and what it is doing, as expo-audio's native side would know it. */
export const device = {
  /** Seconds by address. Any other address fails to open. */
  sounds: {} as Record<string, number>,
  mode: null as object | null,
  playerOptions: [] as object[],
  opened: [] as string[],
  notification: null as { title: string } | null,
  inCall: false,
};

let listener = (_status: object) => {};

export const nativePlayer = {
  paused: true,
  isLoaded: false,
  currentTime: 0,
  duration: 0,
  get currentStatus() {
    const { isLoaded, currentTime, duration, paused } = nativePlayer;
    return { isLoaded, currentTime, duration, playing: !paused, didJustFinish: false, error: null };
  },
  addListener(_event: string, added: typeof listener) {
    listener = added;
  },
  replace({ uri }: { uri: string }) {
    device.opened.push(uri);
    Object.assign(nativePlayer, { isLoaded: false, paused: true, currentTime: 0, duration: 0 });
  },
  play() {
    if (device.inCall) throw new Error('Session activation failed');
    nativePlayer.paused = false;
  },
  pause() {
    nativePlayer.paused = true;
  },
  async seekTo(seconds: number) {
    nativePlayer.currentTime = seconds;
  },
  setActiveForLockScreen(active: boolean, metadata: { title: string }) {
    device.notification = active ? metadata : null;
  },
  updateLockScreenMetadata(metadata: { title: string }) {
    device.notification &&= metadata;
  },
};

export const expoAudio = {
  createAudioPlayer(_source: null, options: object) {
    device.playerOptions.push(options);
    return nativePlayer;
  },
  async setAudioModeAsync(mode: object) {
    device.mode = mode;
  },
};

export function report(extra = {}) {
  listener({ ...nativePlayer.currentStatus, ...extra });
}

/** Answers each file that is handed over, until one opens or no more come. */
export function openFiles() {
  for (let tries = 0; !nativePlayer.isLoaded && !nativePlayer.paused; tries += 1) {
    if (tries > 100) throw new Error('The player is looping over bad files');
    const duration = device.sounds[device.opened[device.opened.length - 1]];
    if (duration !== undefined) Object.assign(nativePlayer, { isLoaded: true, duration });
    report(duration === undefined ? { error: 'Source error' } : {});
  }
}

export function finishTrack() {
  Object.assign(nativePlayer, { paused: true, currentTime: nativePlayer.duration });
  report({ didJustFinish: true });
  openFiles();
}
