import AsyncStorage from '@react-native-async-storage/async-storage';

export function storageKey(name: string): string {
  return `sinan.${name}`;
}

export function readRecord(name: string): Promise<string | null> {
  return AsyncStorage.getItem(storageKey(name));
}

export function writeRecord(name: string, text: string): Promise<void> {
  return AsyncStorage.setItem(storageKey(name), text);
}

/** Copies a record to a key that nothing writes again. False if it had been kept already. */
export async function keepAside(name: string, text: string): Promise<boolean> {
  for (let copy = 1; ; copy += 1) {
    const asideName = `${name}.aside.${copy}`;
    const kept = await readRecord(asideName);
    if (kept === text) return false;
    if (kept === null) {
      await writeRecord(asideName, text);
      return true;
    }
  }
}
