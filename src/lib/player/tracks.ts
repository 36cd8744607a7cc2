import { withArabicNumerals } from '../calendar';
import { normaliseTyped } from '../text';

export interface Track {
  path: string;
  /** The file's name, with its extension. */
  name: string;
  /** Null until it is known. */
  durationSec: number | null;
}

export const FOLDER_NAME = 'almanac';

const MP3 = /\.mp3$/i;
/** Numerals that open a word, as in 三皈依, are part of a title and number nothing. */
const NUMBERING =
  /[〇零一二三四五六七八九十廿卅百]+(?![\u4e00-\u9fff])|[第卷][〇零一二三四五六七八九十廿卅百]+/g;
const VOLUMES = '上中下';
const VOLUME = /[上中下](?=[卷集部冊册篇]|[^\u4e00-\u9fff]|$)/g;
const NUMBER_WIDTH = 20;

function sortKey(track: Track): string {
  return normaliseTyped(titleOf(track))
    .replace(NUMBERING, withArabicNumerals)
    .replace(VOLUME, (volume) => String(VOLUMES.indexOf(volume) + 1))
    .replace(/\s*(\d+)/g, (_, digits: string) => digits.padStart(NUMBER_WIDTH, '0'));
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

export function titleOf({ name }: Track): string {
  return name.replace(MP3, '');
}

/** By name, with numbers by their value: 2 before 10, 卷二 before 卷十, 上 before 中 before 下. */
export function inPlayingOrder(tracks: readonly Track[]): Track[] {
  return tracks
    .map((track) => ({ track, key: sortKey(track) }))
    .sort((a, b) => compareText(a.key, b.key) || compareText(a.track.path, b.track.path))
    .map(({ track }) => track);
}

/** A folder's MP3s, and the names of its other files. Hidden files, such as a Mac's, are neither. */
export function sortFolder(files: readonly Track[]): { tracks: Track[]; others: string[] } {
  const visible = files.filter(({ name }) => !name.startsWith('.'));
  return {
    tracks: inPlayingOrder(visible.filter(({ name }) => MP3.test(name))),
    others: visible.map(({ name }) => name).filter((name) => !MP3.test(name)),
  };
}

/** 3:07, or 1:02:03. */
export function timeText(seconds: number): string {
  const whole = Math.floor(seconds);
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const parts = hours > 0 ? [hours, minutes, whole % 60] : [minutes, whole % 60];
  return parts.map((part, place) => String(part).padStart(place > 0 ? 2 : 1, '0')).join(':');
}

/** A length as it is listed: nothing that sounds is 0:00. */
export function wholeSeconds(seconds: number): number {
  return Math.max(1, Math.round(seconds));
}
