import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { askForAccess, watchCompass } from '@/services/compass';
import { BLOCKING_OBSTACLES, type Obstacle } from '@/services/compass/listener';
import { compassStore } from '@/stores/compass';
import { useSaved } from '../useSaved';
import { createNeedle, driveNeedle, type Needle } from './needle';

export type Trouble = Obstacle | 'silent';

export interface Compass {
  needle: Needle;
  running: boolean;
  trouble: Trouble | null;
  /** There is no heading to be had, so the dial is turned by hand. */
  byHand: boolean;
  /** Asks for the permission that `trouble` names. */
  ask: () => void;
}

function onAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Runs the sensors for as long as the screen is in view. */
export function useCompass(): Compass {
  const { status, value } = useSaved(compassStore);
  const [needle] = useState(createNeedle);
  const [obstacle, setObstacle] = useState<Obstacle | null>(null);
  const [timesAsked, setTimesAsked] = useState(0);
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(onAppState, () => AppState.currentState !== 'background');
  const running = focused && inFront && status !== 'loading';

  useEffect(() => {
    if (!running) return undefined;
    const drive = driveNeedle(needle);
    const stop = watchCompass(value.source, { onSample: drive.feed, onObstacle: setObstacle });
    return () => {
      stop();
      drive.stop();
    };
  }, [running, needle, value.source, timesAsked]);

  // A held reading outlasts a look at another app, but the next visit to the screen starts afresh.
  useEffect(() => {
    if (!focused) needle.setState(needle.getInitialState());
  }, [focused, needle]);

  const silent = useStore(needle, ({ condition }) => condition === 'silent');
  const blocked = BLOCKING_OBSTACLES.some((each) => each === obstacle);
  const restart = (): void => setTimesAsked((times) => times + 1);
  return {
    needle,
    running,
    trouble: silent && !blocked ? 'silent' : obstacle,
    byHand: silent || blocked,
    ask: () => void askForAccess().then(restart, restart),
  };
}
