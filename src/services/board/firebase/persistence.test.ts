import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { persistence } from './persistence';

// Firebase's own React Native code, by way of its CommonJS files, which Jest can load.
jest.mock('@firebase/util', () =>
  process.getBuiltinModule('module').createRequire(__filename)('@firebase/util'),
);
jest.mock('firebase/app', () => jest.requireActual('@firebase/app'));
jest.mock('firebase/auth', () => jest.requireActual('@firebase/auth'));

it('restores a sign-in from AsyncStorage while offline, and removes it on signing out', async () => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  const key = 'firebase:authUser:key:[DEFAULT]';
  const stsTokenManager = { refreshToken: 'refresh', accessToken: 'access', expirationTime: 1 };
  const user = { uid: 'lan', emailVerified: true, isAnonymous: false, stsTokenManager };
  await AsyncStorage.setItem(key, JSON.stringify(user));

  const auth = initializeAuth(initializeApp({ apiKey: 'key' }), { persistence });
  await auth.authStateReady();
  expect(auth.currentUser?.uid).toBe('lan');

  await auth.signOut();
  expect(await AsyncStorage.getItem(key)).toBeNull();
  await deleteApp(auth.app);
});
