import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';
import { noticesStore } from './notices';
import { createSavedStore, retryStorage } from './savedStore';

const KEY = 'sinan.shelf';
const FORMAT = {
  version: 2,
  schema: z.object({ size: z.number(), names: z.array(z.string()) }),
  initial: { size: 0, names: [] },
  migrations: { 1: ({ name }) => ({ size: 1, names: [name] }) },
};
const shelf = () => createSavedStore('shelf', FORMAT);
const record = (value, version = 2) => JSON.stringify({ version, value });
const add = (name) => (value) => ({ ...value, names: [...value.names, name] });
const notices = () => noticesStore.getState().notices.map(({ kind }) => kind);
const savedNames = async () => (await shelf().load()).value.names;

beforeEach(async () => {
  await AsyncStorage.clear();
  noticesStore.setState({ notices: [] });
});

it('writes nothing until something changes, then saves it with its version', async () => {
  const store = shelf();
  expect(await store.load()).toEqual({ status: 'ready', value: FORMAT.initial });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  await store.update(add('a'));
  expect(await AsyncStorage.getItem(KEY)).toBe('{"version":2,"value":{"size":0,"names":["a"]}}');
});

it('applies changes made before it has loaded to what was stored, in order', async () => {
  await AsyncStorage.setItem(KEY, record({ size: 5, names: ['old'] }));
  const store = shelf();
  await Promise.all([store.update(add('a')), store.update(add('b'))]);
  expect(await savedNames()).toEqual(['old', 'a', 'b']);
});

it('migrates an older version', async () => {
  await AsyncStorage.setItem(KEY, record({ name: 'old' }, 1));
  expect(await shelf().load()).toEqual({ status: 'ready', value: { size: 1, names: ['old'] } });
});

it.each([
  ['cut-off text', '{"version":2,"val', FORMAT.initial],
  ['a later version', record({ size: 1, names: ['a'] }, 3), FORMAT.initial],
  ['one bad entry', record({ size: 1, names: ['a', 7, 'b'] }), { size: 1, names: ['a', 'b'] }],
  ['one bad field', record({ size: 'big', names: ['a'] }), { size: 0, names: ['a'] }],
])('keeps %s aside, says so once, and uses the rest', async (_, text, value) => {
  await AsyncStorage.setItem(KEY, text);
  expect(await shelf().load()).toEqual({ status: 'salvaged', value });
  expect(notices()).toEqual(['keptAside']);
  expect(await AsyncStorage.getItem(KEY)).toBe(text);

  noticesStore.setState({ notices: [] });
  await shelf().update(add('new'));
  expect(notices()).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([KEY, `${KEY}.aside.1`]);
  expect(await AsyncStorage.getItem(`${KEY}.aside.1`)).toBe(text);
});

it('keeps a second damaged record beside the first', async () => {
  for (const text of ['first', 'second']) {
    await AsyncStorage.setItem(KEY, text);
    await shelf().load();
  }
  expect(await AsyncStorage.getItem(`${KEY}.aside.1`)).toBe('first');
  expect(await AsyncStorage.getItem(`${KEY}.aside.2`)).toBe('second');
});

it('shows a failed save, keeps the change, and saves it on retry', async () => {
  const store = shelf();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  expect(await store.update(add('a'))).toBe(false);
  expect([notices(), store.getState().value.names]).toEqual([['saveFailed'], ['a']]);
  await retryStorage();
  expect([notices(), await savedNames()]).toEqual([[], ['a']]);
});

it('never writes over a record that it could not reach', async () => {
  await AsyncStorage.setItem(KEY, record({ size: 5, names: ['old'] }));
  const store = shelf();
  AsyncStorage.getItem
    .mockRejectedValueOnce(new Error('busy'))
    .mockRejectedValueOnce(new Error('busy'));
  expect(await store.update(add('a'))).toBe(false);
  expect([notices(), await savedNames()]).toEqual([['readFailed'], ['old']]);
  await retryStorage();
  expect([notices(), await savedNames()]).toEqual([[], ['old', 'a']]);
});

it('refuses to save what it could not read back', async () => {
  expect(await shelf().update(add(7))).toBe(false);
  expect(await AsyncStorage.getItem(KEY)).toBeNull();
});
