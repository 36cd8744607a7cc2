import AsyncStorage from '@react-native-async-storage/async-storage';
import { compassStore } from '@/stores/compass';
import { finderStore } from '@/stores/finder';
import { playerStore } from '@/stores/player/preferences';
import { profilesStore } from '@/stores/profiles';
import { readingStore } from '@/stores/reading';
import { remindersStore } from '@/stores/reminders';
import { settingsStore } from '@/stores/settings';
import { weatherStore } from '@/stores/weather';

const STORES = [
  profilesStore,
  remindersStore,
  readingStore,
  finderStore,
  settingsStore,
  compassStore,
  weatherStore,
  playerStore,
];

/** Sets each backed-up store to its initial value, with the fields in `overrides[store.name]`. */
export async function resetStores(overrides = {}) {
  for (const store of STORES) {
    await store.update(() => ({ ...store.format.initial, ...overrides[store.name] }));
  }
}

/** Reads from storage, not from the stores' memory. */
export async function readStoredValues() {
  const values = {};
  for (const { name } of STORES) {
    values[name] = JSON.parse(await AsyncStorage.getItem(`sinan.${name}`)).value;
  }
  return values;
}
