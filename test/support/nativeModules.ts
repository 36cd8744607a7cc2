import 'react-native-gesture-handler/jestSetup';

// Each library's own published mock.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

jest.mock('expo-notifications', () => jest.requireActual('./notificationSystem').expoNotifications);
