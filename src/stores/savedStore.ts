import { createStore, type StoreApi } from 'zustand/vanilla';
import { decodeRecord, encodeRecord, type RecordFormat } from '@/lib/records';
import { onWrittenElsewhere } from '@/services/otherWindows';
import { keepAside, readRecord, writeRecord } from '@/services/storage';
import { dismissNotice, showNotice } from './notices';

export interface SavedState<Value> {
  /**
   * `salvaged`: part or all of the record was unreadable and is kept aside; `value` is the rest.
   * `unreachable`: storage itself failed, so nothing is written until a read succeeds.
   */
  status: 'loading' | 'ready' | 'salvaged' | 'unreachable';
  value: Value;
}

type Change<Value> = (value: Value) => Value;

export interface SavedStore<Value extends object> extends Omit<
  StoreApi<SavedState<Value>>,
  'setState'
> {
  name: string;
  format: RecordFormat<Value>;
  /** Reads the record once, and resolves to the current state. It never rejects. */
  load(): Promise<SavedState<Value>>;
  /** Changes the loaded value and saves it. False, with a notice shown, if the save failed. */
  update(change: Change<Value>): Promise<boolean>;
}

const retries = new Set<() => Promise<boolean>>();

/** Tries again every read and save that has failed. */
export async function retryStorage(): Promise<void> {
  await Promise.all([...retries].map((retry) => retry()));
}

/** The one way in which anything is kept on the device. */
export function createSavedStore<Value extends object>(
  name: string,
  format: RecordFormat<Value>,
): SavedStore<Value> {
  const store = createStore<SavedState<Value>>(() => ({
    status: 'loading',
    value: format.initial,
  }));
  let reading: Promise<void> | undefined;
  let writing = Promise.resolve(true);
  let unsaved = false;
  /** Made while the record could not be reached, and replayed on it once it can. */
  let deferred: Change<Value>[] = [];

  function failed(kind: 'readFailed' | 'saveFailed'): false {
    retries.add(save);
    showNotice({ kind });
    return false;
  }

  async function read(): Promise<void> {
    try {
      const text = await readRecord(name);
      const { value, whole } =
        text === null ? { value: format.initial, whole: true } : decodeRecord(format, text);
      if (text && !whole && (await keepAside(name, text))) showNotice({ kind: 'keptAside' });
      const changes = deferred;
      deferred = [];
      store.setState({
        status: whole ? 'ready' : 'salvaged',
        value: changes.reduce((changed, change) => change(changed), value),
      });
    } catch {
      store.setState({ status: 'unreachable' });
      failed('readFailed');
    }
  }

  async function write(): Promise<boolean> {
    if (store.getState().status === 'unreachable') await read();
    const { status, value } = store.getState();
    if (status === 'unreachable') return false;
    if (unsaved) {
      unsaved = false;
      try {
        await writeRecord(name, encodeRecord(format, value));
      } catch {
        unsaved = true;
        return failed('saveFailed');
      }
      if (status === 'salvaged') store.setState({ status: 'ready' });
    }
    if (retries.delete(save) && retries.size === 0) {
      dismissNotice('readFailed');
      dismissNotice('saveFailed');
    }
    return true;
  }

  /** One write at a time, so an older value never lands after a newer one. */
  function save(): Promise<boolean> {
    return (writing = writing.then(write));
  }

  async function load(): Promise<SavedState<Value>> {
    await (reading ??= read());
    return store.getState();
  }

  async function update(change: Change<Value>): Promise<boolean> {
    if (store.getState().status === 'loading') await load();
    const { status, value } = store.getState();
    const changed = change(value);
    if (status === 'unreachable') deferred.push(change);
    unsaved = true;
    store.setState({ value: changed });
    return save();
  }

  onWrittenElsewhere(name, () => {
    if (reading && !unsaved) reading = read();
  });

  const { getState, getInitialState, subscribe } = store;
  return { name, format, getState, getInitialState, subscribe, load, update };
}
