import {
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking } from 'react-native';
import type { CompassSource } from '@/stores/compass';
import type { CompassListener, Obstacle, Stop } from './listener';
import { hasSensors, watchAccelMag, watchOrientation } from './sensors';

/** Checked first: without a sensor or the permission, Android's heading just stays silent. */
async function obstacleTo(source: CompassSource): Promise<Obstacle | null> {
  if (!(await hasSensors().catch(() => false))) return 'unavailable';
  if (source === 'accelMag') return null;
  const { granted, status } = await getForegroundPermissionsAsync();
  if (granted) return null;
  return status === PermissionStatus.UNDETERMINED ? 'askLocation' : 'locationRefused';
}

/** Never asks for a permission itself. */
export function watchCompass(source: CompassSource, listener: CompassListener): Stop {
  let stopSensors: Stop | undefined;
  let wanted = true;

  function start(obstacle: Obstacle | null): void {
    if (!wanted) return;
    listener.onObstacle(obstacle);
    if (obstacle === 'unavailable') return;
    stopSensors?.();
    stopSensors =
      source === 'orientation' && !obstacle
        ? watchOrientation((sample) => wanted && listener.onSample(sample), fallBack)
        : watchAccelMag(listener.onSample);
  }

  function fallBack(): void {
    start('orientationFailed');
  }

  obstacleTo(source).then(start, fallBack);
  return () => {
    wanted = false;
    stopSensors?.();
  };
}

/** The system's question, or its settings page once it will no longer ask. */
export async function askForAccess(): Promise<void> {
  const { canAskAgain } = await getForegroundPermissionsAsync();
  await (canAskAgain ? requestForegroundPermissionsAsync() : Linking.openSettings());
}
