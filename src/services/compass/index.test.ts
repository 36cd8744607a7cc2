import { Linking, Platform } from 'react-native';
import { COMPASS_VECTORS } from '../../../test/support/compassVectors';
import {
  headings,
  location,
  phone,
  resetPhone,
  runningSensors,
  sensors,
} from '../../../test/support/fakeSensors';
import type { CompassSource } from '@/stores/compass';
import { askForAccess, watchCompass } from '.';

jest.mock('expo-sensors', () => jest.requireActual('../../../test/support/fakeSensors').sensors);
jest.mock('expo-location', () => jest.requireActual('../../../test/support/fakeSensors').location);

const listener = { onSample: jest.fn(), onObstacle: jest.fn() };
const lastSample = () => listener.onSample.mock.lastCall[0];
let stop = () => {};

async function watch(source: CompassSource) {
  stop = watchCompass(source, listener);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetPhone();
});

afterEach(async () => {
  stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(runningSensors()).toEqual([]);
});

describe.each([
  ['android', 1],
  ['ios', -1],
] as const)('on %s', (system, sign) => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', system));

  it.each(COMPASS_VECTORS)('reads $heading° at pitch $pitch and roll $roll', async (row) => {
    await watch('accelMag');
    const { x, y, z } = row.acceleration;
    sensors.Accelerometer.emit({ x: sign * x, y: sign * y, z: sign * z });
    sensors.Magnetometer.emit(row.field);
    expect(Math.abs(((lastSample().heading - row.heading + 540) % 360) - 180)).toBeLessThan(0.2);
    expect(lastSample().tilt).toBeLessThan(61);
  });

  it('takes the system’s magnetic heading, with the tilt beside it', async () => {
    await watch('orientation');
    headings.emit({ magHeading: 100, trueHeading: 95, accuracy: 3 });
    sensors.Accelerometer.emit({ x: 0, y: 0, z: sign });
    expect(lastSample()).toEqual({ heading: 100, tilt: 0, accuracy: 'good' });
  });

  it.each(['orientation', 'accelMag'] as const)(
    'has no %s without a magnetometer',
    async (source) => {
      phone.hasMagnetometer = false;
      await watch(source);
      expect(listener.onObstacle).toHaveBeenLastCalledWith('unavailable');
      expect(runningSensors()).toEqual([]);
    },
  );
});

it.each(['Accelerometer', 'Magnetometer'] as const)(
  'gives no heading once only the %s reports',
  async (alive) => {
    await watch('accelMag');
    const [{ acceleration, field }] = COMPASS_VECTORS;
    sensors.Accelerometer.emit(acceleration);
    sensors.Magnetometer.emit(field);
    expect(lastSample().heading).not.toBeNull();
    for (let tick = 0; tick < 30; tick += 1) {
      sensors[alive].emit(alive === 'Magnetometer' ? field : acceleration);
      jest.advanceTimersByTime(100);
    }
    expect(lastSample().heading).toBeNull();
  },
);

it('falls back when the system’s heading will not start', async () => {
  location.watchHeadingAsync.mockRejectedValueOnce(new Error('Location services are disabled'));
  await watch('orientation');
  expect(listener.onObstacle).toHaveBeenLastCalledWith('orientationFailed');
  expect(runningSensors()).toEqual(['Accelerometer', 'Magnetometer']);
});

it('falls back when the system’s heading fails later', async () => {
  await watch('orientation');
  location.watchHeadingAsync.mock.calls[0][1]();
  await jest.advanceTimersByTimeAsync(0);
  expect(runningSensors()).toEqual(['Accelerometer', 'Magnetometer']);
});

it('starts nothing when stopped before the checks have answered', async () => {
  watchCompass('orientation', listener)();
  await jest.advanceTimersByTimeAsync(0);
  expect(runningSensors()).toEqual([]);
});

it('opens the system’s settings once it will no longer ask', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  Object.assign(phone, { permission: 'denied', canAskAgain: false });
  await askForAccess();
  expect(openSettings).toHaveBeenCalled();
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
