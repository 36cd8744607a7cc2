import { sampleFromBrowser } from '@/lib/compass';
import type { CompassSource } from '@/stores/compass';
import type { CompassListener, Obstacle, Stop } from './listener';

const EVENTS = ['deviceorientationabsolute', 'deviceorientation'] as const;
/** No browser says whether it has a compass. One that has reports well within this time. */
const FIRST_EVENT_MS = 1000;

/** Safari on a phone sends no events until it is asked from a tap. */
interface Gate {
  requestPermission?: () => Promise<PermissionState>;
}

const gate = window.DeviceOrientationEvent as Gate | undefined;
let answer: PermissionState | undefined;

function reasonForSilence(): Obstacle {
  const gated = gate?.requestPermission && navigator.maxTouchPoints > 0;
  if (!gated || answer === 'granted') return 'unavailable';
  return answer === 'denied' ? 'motionRefused' : 'askMotion';
}

/** A browser has one source, whichever is chosen: its absolute orientation events. */
export function watchCompass(_source: CompassSource, listener: CompassListener): Stop {
  let anyEvent = false;
  let found = false;
  const waiting = setTimeout(() => {
    if (!found) listener.onObstacle(anyEvent ? 'unavailable' : reasonForSilence());
  }, FIRST_EVENT_MS);

  function onEvent(event: DeviceOrientationEvent): void {
    anyEvent = true;
    const sample = sampleFromBrowser(event, screen.orientation.angle);
    if (!found && sample && event.alpha !== null) {
      found = true;
      listener.onObstacle(null);
    }
    // One event without angles is the standard's way to say that there will be none.
    if (!found && event.alpha === null && event.type === EVENTS[0]) {
      listener.onObstacle('unavailable');
    }
    if (sample) listener.onSample(sample);
  }

  EVENTS.forEach((type) => window.addEventListener(type, onEvent));
  return () => {
    clearTimeout(waiting);
    EVENTS.forEach((type) => window.removeEventListener(type, onEvent));
  };
}

export async function askForAccess(): Promise<void> {
  answer = await gate?.requestPermission?.();
}
