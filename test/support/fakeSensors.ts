import { Platform } from 'react-native';
import type { Vector } from '@/lib/compass';

// Stand-ins for expo-sensors and expo-location, shaped after their types and native sources.

function fakeStream<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    listeners,
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    addListener: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

const NEW_PHONE = {
  hasMagnetometer: true,
  permission: 'granted',
  canAskAgain: true,
  /** What the person will say to the system's question. */
  answer: 'granted',
};

export const phone = { ...NEW_PHONE };

export function resetPhone() {
  Object.assign(phone, NEW_PHONE);
}

function fakeSensor(isAvailable: () => boolean) {
  return {
    ...fakeStream<Vector>(),
    setUpdateInterval: jest.fn(),
    isAvailableAsync: async () => isAvailable(),
  };
}

export const sensors = {
  Accelerometer: fakeSensor(() => true),
  // On iOS this one answers for device motion.
  Magnetometer: fakeSensor(() => Platform.OS === 'ios' || phone.hasMagnetometer),
  MagnetometerUncalibrated: fakeSensor(() => phone.hasMagnetometer),
};

export const headings = fakeStream<{ magHeading: number; trueHeading: number; accuracy: number }>();

const permission = async () => ({
  status: phone.permission,
  granted: phone.permission === 'granted',
  canAskAgain: phone.canAskAgain,
});

export const location = {
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: permission,
  requestForegroundPermissionsAsync: jest.fn(() => {
    phone.permission = phone.answer;
    return permission();
  }),
  watchHeadingAsync: jest.fn(async (listener: typeof headings.emit, _onError: () => void) =>
    headings.addListener(listener),
  ),
};

export function runningSensors() {
  return Object.entries({ ...sensors, headings })
    .filter(([, { listeners }]) => listeners.size > 0)
    .map(([name]) => name);
}
