import { mp3Seconds, type Track } from '@/lib/player';
import type { TrackFolder } from './trackFolder';

const picked: Record<string, { file: File; address?: string }> = {};

/** expo-document-picker makes an address for every file at once, too slowly for a large pick. */
function pickFiles(): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: '.mp3,audio/mpeg', multiple: true, hidden: true });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}

async function read(): Promise<Track[]> {
  return Object.keys(picked).map((path) => ({
    path,
    name: picked[path].file.name,
    durationSec: null,
  }));
}

/** A browser has no folder: it holds the files that were picked, until the page closes. */
export const folder: TrackFolder = {
  read,
  request: async () => {
    // As in a folder, a file takes the place of one of the same name.
    for (const file of await pickFiles()) picked[`/${file.name}`] = { file };
    return read();
  },
  measure: ({ path }) => {
    const { file } = picked[path];
    return mp3Seconds(
      async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      file.size,
    );
  },
  addressOf: ({ path }) => (picked[path].address ??= URL.createObjectURL(picked[path].file)),
};
