import { impactAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, AppState, type AppStateStatus } from 'react-native';
import { Face } from '@/components/compass/dial/Face';
import { compassStore, type CompassSource } from '@/stores/compass';
import {
  headings,
  location,
  phone,
  resetPhone,
  runningSensors,
  sensors,
} from '../support/fakeSensors';
import { renderApp } from '../support/renderApp';

jest.mock('expo-sensors', () => jest.requireActual('../support/fakeSensors').sensors);
jest.mock('expo-location', () => jest.requireActual('../support/fakeSensors').location);
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: () => [{ timeZone: 'Asia/Taipei' }],
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

async function open(source: CompassSource, path = '/compass', now = '2027-01-08T08:20:00+08:00') {
  await compassStore.update(() => ({ source }));
  await renderApp(path, { language: 'en', now });
  await wait();
}

/** An iPhone held towards a heading, reporting through every sensor that is listened to. */
async function point(heading: number, { ms = 1000, disturbed = false, upright = false } = {}) {
  const angle = (heading * Math.PI) / 180;
  const level = disturbed ? 120 : 35.9;
  for (let elapsed = 0; elapsed < ms; elapsed += 100) {
    sensors.Accelerometer.emit(upright ? { x: 0, y: -1, z: 0 } : { x: 0, y: 0, z: -1 });
    sensors.Magnetometer.emit({ x: -level * Math.sin(angle), y: level * Math.cos(angle), z: -27 });
    headings.emit({ magHeading: heading, trueHeading: -1, accuracy: disturbed ? 1 : 3 });
    await wait(100);
  }
}

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

async function go(path: string) {
  act(() => router.navigate(path));
  await wait();
}

async function moveApp(state: AppStateStatus) {
  AppState.currentState = state;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(state)));
  await wait();
}

beforeEach(() => {
  jest.clearAllMocks();
  resetPhone();
});

it('starts no sensor and requests no permission while prerendered behind Today', async () => {
  await open('orientation', '/');
  await wait(5000);

  expect(screen.UNSAFE_queryAllByType(Face.type)).toHaveLength(1);
  expect(runningSensors()).toEqual([]);
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

// On 2027-01-08, a 丁 day, wealth is south-west and joy south.
describe.each(['orientation', 'accelMag'] as const)('acceptance check 4, by %s', (source) => {
  it('guides to the wealth direction, and locks on with one haptic', async () => {
    await open(source);
    await point(265);
    expect(screen.getByText('265°')).toBeOnTheScreen();
    expect(screen.getByText('Turn left 40°')).toBeOnTheScreen();
    expect(impactAsync).not.toHaveBeenCalled();
    for (const unsteady of [246, 249, 246, 250, 225]) {
      await point(unsteady);
      expect(screen.getByText('Aligned')).toBeOnTheScreen();
    }
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  it('gives the direction in words on a device without a magnetometer', async () => {
    phone.hasMagnetometer = false;
    await open(source);
    expect(screen.getByText('Compass unavailable on this device')).toBeOnTheScreen();
    expect(screen.getByText('The God of Wealth is south-west (225°) today')).toBeOnTheScreen();
  });

  it('says when it is silent, disturbed or upright', async () => {
    await open(source);
    await wait(2500);
    expect(screen.getByText('No reading from the sensor')).toBeOnTheScreen();
    expect(screen.queryByText(/^\d+°$/)).toBeNull();
    await point(90, { disturbed: true });
    expect(screen.getByText('Calibrate the compass')).toBeOnTheScreen();
    await point(90, { upright: true });
    expect(screen.getAllByText('Hold the phone flat')[0]).toBeOnTheScreen();
    expect(screen.queryByText(/^\d+°$/)).toBeNull();
    await point(90);
    expect(screen.getByText(/Good accuracy/)).toBeOnTheScreen();
  });

  it('runs the sensors only while the screen is in view', async () => {
    await open(source);
    expect(runningSensors()).toHaveLength(2);
    await moveApp('background');
    expect(runningSensors()).toEqual([]);
    await moveApp('active');
    expect(runningSensors()).toHaveLength(2);
    await go('/more');
    expect(runningSensors()).toEqual([]);
  });
});

describe('the location permission', () => {
  it('is explained before it is asked for', async () => {
    phone.permission = 'undetermined';
    await open('orientation');
    expect(screen.getByText(/never keeps or sends where you are/)).toBeOnTheScreen();
    expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(location.watchHeadingAsync).not.toHaveBeenCalled();
    await press('Continue');
    expect(runningSensors()).toEqual(['Accelerometer', 'headings']);
    expect(screen.queryByText(/location access/i)).toBeNull();
  });

  it('when refused, gives way to the other source and says so', async () => {
    Object.assign(phone, { permission: 'undetermined', answer: 'denied' });
    await open('orientation');
    await press('Continue');
    await point(185);
    expect(screen.getByText('Using the accelerometer and magnetometer instead.')).toBeOnTheScreen();
    expect(screen.getByText('Turn right 40°')).toBeOnTheScreen();
    expect(location.watchHeadingAsync).not.toHaveBeenCalled();
    await press('Close');
    expect(compassStore.getState().value.source).toBe('accelMag');
    expect(screen.queryByText(/location access/i)).toBeNull();
  });
});

it('uses the source that is chosen in Settings', async () => {
  await open('orientation', '/settings');
  await press('Accelerometer + magnetometer', 'radio');
  await go('/compass');
  expect(runningSensors()).toEqual(['Accelerometer', 'Magnetometer']);
});

it('freezes a held reading until it is released', async () => {
  await open('orientation');
  await point(100);
  await press('Hold');
  await point(225);
  expect(screen.getByText('100°')).toBeOnTheScreen();
  expect(impactAsync).not.toHaveBeenCalled();
  await press('Release');
  await wait(200);
  expect(screen.getByText('225°')).toBeOnTheScreen();
});

it('neither prompts a turn to the unlucky side nor rewards it', async () => {
  await open('orientation', '/compass?mode=clash');
  await point(100);
  expect(screen.queryByText(/Turn (left|right)/)).toBeNull();
  await point(270);
  expect(screen.getByText('Facing the side to avoid')).toBeOnTheScreen();
  expect(impactAsync).not.toHaveBeenCalled();
});

it('speaks once the phone rests, and not while it turns or trembles', async () => {
  await open('orientation');
  await point(0, { ms: 2000 });
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  for (let heading = 3; heading < 90; heading += 3) await point(heading, { ms: 100 });
  for (const trembling of [90, 92, 88]) await point(trembling, { ms: 2000 });
  expect(announce.mock.calls).toEqual([
    ['Facing east, 90 degrees, the Rabbit mountain. Turn right 135°'],
  ]);
});

it('does not render the dial’s face while it turns', async () => {
  const renderFace = jest.spyOn(Face as unknown as { type: () => unknown }, 'type');
  await open('orientation');
  for (let heading = 0; heading < 360; heading += 20) await point(heading, { ms: 200 });
  expect(renderFace).toHaveBeenCalledTimes(1);
});

it('turns today’s direction at 23:00, and never a linked date’s', async () => {
  await open('orientation', '/compass', '2024-02-09T22:59:58+08:00');
  expect(screen.getByText('The God of Wealth is south (180°) today')).toBeOnTheScreen();
  await wait(3000);
  expect(screen.getByText('The God of Wealth is north-east (45°) today')).toBeOnTheScreen();
  expect(screen.getByText(/day turned at 11/)).toBeOnTheScreen();
  await go('/compass?mode=wealth&date=2024-02-09');
  expect(screen.getByText('The God of Wealth is south (180°) on 9 Feb')).toBeOnTheScreen();
});

it('obeys each link whole, whatever was chosen before it', async () => {
  const link = '/compass?mode=joy&date=2024-02-10';
  await open('orientation', link);
  await press('Clash', 'radio');
  await press('Back to today');
  await go('/more');
  await go(link);
  expect(screen.getByText('The God of Joy is north-east (45°) on 10 Feb')).toBeOnTheScreen();
  await go('/compass?mode=wealth');
  expect(screen.getByText('The God of Wealth is south-west (225°) today')).toBeOnTheScreen();
});
