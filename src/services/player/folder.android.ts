import { Album, AssetField, MediaType, Query } from 'expo-media-library';
import { Platform } from 'react-native';
import { check, PERMISSIONS, request, RESULTS, type Permission } from 'react-native-permissions';
import { FOLDER_NAME, wholeSeconds, type Track } from '@/lib/player';
import { normaliseTyped } from '@/lib/text';
import type { TrackFolder } from './trackFolder';

const ANDROID_13 = 33;

function audioPermission(): Permission {
  const { READ_MEDIA_AUDIO, READ_EXTERNAL_STORAGE } = PERMISSIONS.ANDROID;
  return Number(Platform.Version) >= ANDROID_13 ? READ_MEDIA_AUDIO : READ_EXTERNAL_STORAGE;
}

async function chantsIn(album: Album): Promise<Track[]> {
  // The top of the storage is an album too, and asking for its title rejects.
  const title = await album.getTitle().catch(() => '');
  if (normaliseTyped(title) !== FOLDER_NAME) return [];
  const query = new Query().album(album).eq(AssetField.MEDIA_TYPE, MediaType.AUDIO);
  return (await query.exeForMetadata()).map(({ id, filename, duration }) => ({
    path: id,
    name: filename ?? id,
    durationSec: duration ? wholeSeconds(duration / 1000) : null,
  }));
}

async function list(): Promise<Track[]> {
  return (await Promise.all((await Album.getAll()).map(chantsIn))).flat();
}

/** Every folder of that name in shared storage, as the system's media index knows it. */
export const folder: TrackFolder = {
  read: async () => ((await check(audioPermission())) === RESULTS.GRANTED ? list() : 'unasked'),
  request: async () => {
    const answer = await request(audioPermission());
    if (answer === RESULTS.GRANTED) return list();
    return answer === RESULTS.BLOCKED ? 'blocked' : 'refused';
  },
  measure: async ({ durationSec }) => durationSec,
  addressOf: ({ path }) => path,
};
