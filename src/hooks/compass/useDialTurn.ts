import { useEffect, useMemo } from 'react';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { MOTION } from '@/constants/tokens';
import { turnBetween } from '@/lib/compass';
import type { Compass } from './useCompass';

export interface DialTurn {
  /** Clockwise degrees. It runs on past 360, so that crossing north is a small step. */
  rotation: SharedValue<number>;
  /** Brings a bearing under the pointer, the short way round. */
  face(bearing: number): void;
  springBy(degrees: number): void;
  dragBy(degrees: number): void;
}

function createTurn(rotation: SharedValue<number>): DialTurn {
  let goal = 0;
  const springBy = (degrees: number): void => {
    goal += degrees;
    rotation.set(withSpring(goal, MOTION.spring));
  };
  return {
    rotation,
    springBy,
    face: (bearing) => springBy(turnBetween(goal, -bearing)),
    dragBy: (degrees) => {
      goal += degrees;
      rotation.set(goal);
    },
  };
}

/** Turns the disc against the heading, with no render. With none, each visit starts north-up. */
export function useDialTurn({ needle, byHand, running }: Compass): DialTurn {
  const rotation = useSharedValue(0);
  const turn = useMemo(() => createTurn(rotation), [rotation]);

  useEffect(() => {
    turn.face(needle.getState().heading ?? 0);
    return needle.subscribe(({ heading }, before) => {
      if (heading !== null && heading !== before.heading) turn.face(heading);
    });
  }, [needle, turn, byHand, running]);

  return turn;
}
