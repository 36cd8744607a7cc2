import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { FOLDER_NAME, mp3Seconds, type Track } from '@/lib/player';
import type { TrackFolder } from './trackFolder';

async function read(): Promise<Track[]> {
  const directory = new Directory(Paths.document, FOLDER_NAME);
  directory.create({ idempotent: true });
  return directory
    .list()
    .filter((entry) => entry instanceof File)
    .map(({ uri, name }) => ({ path: uri, name, durationSec: null }));
}

async function measure({ path }: Track): Promise<number | null> {
  const file = new File(path);
  const handle = file.open(FileMode.ReadOnly);
  try {
    return await mp3Seconds(async (offset, length) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }, file.size);
  } finally {
    handle.close();
  }
}

/** On iOS it is among the app's documents, which Files shows and which need no permission. */
export const folder: TrackFolder = { read, request: read, measure, addressOf: ({ path }) => path };
