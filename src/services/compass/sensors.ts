import { watchHeadingAsync } from 'expo-location';
import { Accelerometer, Magnetometer, MagnetometerUncalibrated } from 'expo-sensors';
import { Platform } from 'react-native';
import { NO_SAMPLE, sampleFromSystem, sampleFromVectors, type Vector } from '@/lib/compass';
import type { CompassListener, Stop } from './listener';

type OnSample = CompassListener['onSample'];

const INTERVAL_MS = { heading: 16, tilt: 100, silence: 1000 };
const UNKNOWN: Vector = { x: NaN, y: NaN, z: NaN };

export async function hasSensors(): Promise<boolean> {
  // On iOS the calibrated module answers for device motion, which needs no magnetometer.
  const magnetometer = Platform.OS === 'ios' ? MagnetometerUncalibrated : Magnetometer;
  return (await magnetometer.isAvailableAsync()) && Accelerometer.isAvailableAsync();
}

/** Lying face up, z is +1 on Android and −1 on iOS. The engine takes Android's sign. */
function watchAcceleration(intervalMs: number, listener: (acceleration: Vector) => void): Stop {
  const sign = Platform.OS === 'ios' ? -1 : 1;
  Accelerometer.setUpdateInterval(intervalMs);
  const subscription = Accelerometer.addListener(({ x, y, z }) =>
    listener({ x: sign * x, y: sign * y, z: sign * z }),
  );
  return () => subscription.remove();
}

export function watchAccelMag(onSample: OnSample): Stop {
  let acceleration: Vector | undefined;
  let heard = false;
  const stopAcceleration = watchAcceleration(INTERVAL_MS.heading, (latest) => {
    acceleration = latest;
  });
  Magnetometer.setUpdateInterval(INTERVAL_MS.heading);
  const magnetometer = Magnetometer.addListener((field) => {
    if (!acceleration) return;
    heard = true;
    onSample(sampleFromVectors(acceleration, field));
  });
  // Both report even at rest, so when either stops, its last value must not live on.
  const watchdog = setInterval(() => {
    if (!heard) onSample(NO_SAMPLE);
    heard = false;
    acceleration = undefined;
  }, INTERVAL_MS.silence);

  return () => {
    clearInterval(watchdog);
    magnetometer.remove();
    stopAcceleration();
  };
}

/** The system reports only when the phone turns, and never its tilt, which is measured beside it. */
export function watchOrientation(onSample: OnSample, onFailure: () => void): Stop {
  let acceleration = UNKNOWN;
  let heading = { magHeading: NaN, accuracy: 0 };
  const report = (): void => onSample(sampleFromSystem(acceleration, heading));
  const stopAcceleration = watchAcceleration(INTERVAL_MS.tilt, (latest) => {
    acceleration = latest;
    report();
  });
  const watching = watchHeadingAsync((latest) => {
    heading = latest;
    report();
  }, onFailure).catch(onFailure);

  return () => {
    stopAcceleration();
    void watching.then((subscription) => subscription?.remove());
  };
}
