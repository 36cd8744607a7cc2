import {
  neighbour,
  onward,
  openingTrack,
  remaining,
  spend,
  titleOf,
  type Limit,
  type Move,
  type Track,
} from '@/lib/player';
import { folder } from '@/services/player/folder';
import { createSpeaker, type Progress, type Speaker } from '@/services/player/speaker';
import {
  durationOf,
  forgetFailure,
  forgetFailures,
  libraryStore,
  noteDuration,
  noteUnplayable,
} from './library';
import { playbackStore } from './playback';
import { playerStore, remember } from './preferences';

/** Later than this in a track, Previous goes back to its start. */
const RESTART_AFTER_SEC = 3;

const { getState, setState } = playbackStore;
let created: Speaker | undefined;
/** The button that led to a track which has not sounded yet: a bad file is passed the same way. */
let pressed: Move | null = null;

function speaker(): Speaker {
  return (created ??= createSpeaker({ onProgress, onFinished, onUnplayable, onBusy }));
}

function start(track: Track, by: Move | null = null): void {
  const title = titleOf(track);
  pressed = by;
  setState({ status: 'playing', track, title, positionSec: 0, reached: null, busy: false });
  speaker().start(folder.addressOf(track), title);
}

/** False when there is nothing to move on to, and play has stopped. */
function moveOn(from: Track, by: Move | null): boolean {
  const move = by ?? onward(playerStore.getState().value.repeat, getState().limit);
  const track = neighbour(libraryStore.getState(), from, move);
  if (track) start(track, by);
  else stop();
  return track !== null;
}

function onProgress({ playing, positionSec, durationSec, heardSec }: Progress): void {
  const { track } = getState();
  if (!track) return;
  pressed = null;
  noteDuration(track, durationSec);
  if (!playing) return setState({ status: 'paused', positionSec });

  remember('lastName', track.name);
  const limit = spend(getState().limit, 'minutes', heardSec / 60);
  setState({ status: 'playing', positionSec, limit, reached: null, busy: false });
  if (limit && remaining(limit) === 0) {
    setState({ limit: null, reached: limit });
    pause();
  }
}

function onFinished(): void {
  const { track } = getState();
  if (!track) return;
  const limit = spend(getState().limit, 'plays', 1);
  setState({ limit });
  if (limit && remaining(limit) === 0) {
    stop();
    setState({ reached: limit });
  } else if (playerStore.getState().value.repeat === 'one') start(track);
  else if (!moveOn(track, null)) remember('lastName', null);
}

function onUnplayable(): void {
  const { track } = getState();
  if (!track) return;
  noteUnplayable(track);
  moveOn(track, pressed);
}

function onBusy(): void {
  setState({ status: 'paused', busy: true });
}

function pause(): void {
  setState({ status: 'paused' });
  speaker().pause();
}

function cuedTrack(): Track | null {
  const { lastName } = playerStore.getState().value;
  return getState().track ?? openingTrack(libraryStore.getState(), lastName);
}

export function playOrPause(): void {
  const { status } = getState();
  if (status === 'playing') return pause();
  if (status === 'paused') {
    setState({ status: 'playing', reached: null, busy: false });
    return speaker().resume();
  }
  if (!cuedTrack()) forgetFailures();
  const track = cuedTrack();
  if (track) start(track);
}

/** A tap on a row. On the current track it pauses or resumes, and keeps the place. */
export function chooseTrack(track: Track): void {
  if (track.path === getState().track?.path) return playOrPause();
  forgetFailure(track);
  start(track);
}

export function next(): void {
  const track = cuedTrack();
  if (track) moveOn(track, { step: 1, wraps: true });
}

export function previous(): void {
  if (getState().positionSec > RESTART_AFTER_SEC) return seek(0);
  const track = cuedTrack();
  if (track) moveOn(track, { step: -1, wraps: true });
}

export function seek(seconds: number): void {
  const { track } = getState();
  if (!track) return;
  // Short of the very end, which would finish a paused track and start the next.
  const latest = (durationOf(libraryStore.getState(), track) ?? 0) - 1;
  const positionSec = Math.max(0, Math.min(seconds, latest));
  setState({ positionSec });
  speaker().seek(positionSec);
}

export function stop(): void {
  setState(playbackStore.getInitialState());
  speaker().close();
}

export function stopAfter(choice: Omit<Limit, 'used'> | null): void {
  setState({ limit: choice && { ...choice, used: 0 }, reached: null });
}
