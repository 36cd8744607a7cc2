import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { clearTimeout, setTimeout } from 'node:timers';
import type { Shortfall } from '@/lib/sutras';
import { writeIfChanged } from '../writeIfChanged';
import type { SourceFile } from './manifest';

export interface SourcePlaces {
  /** Used alone when it exists. */
  folder: string;
  /** Keeps what was downloaded. */
  cache: string;
  silenceMs: number;
}

/** The contents of source files, by name. */
export type Sources = Record<string, string>;

export class SourceError extends Error {
  constructor(
    readonly shortfall: Shortfall,
    message: string,
  ) {
    super(message);
  }
}

export function sha256(data: Buffer | string): string {
  return createHash('sha256').update(data).digest('hex');
}

function verified(file: SourceFile, data: Buffer, from: string): Buffer {
  const found = sha256(data);
  if (found === file.sha256) return data;
  throw new SourceError('altered', `${from} has the checksum ${found}, not ${file.sha256}`);
}

async function download(url: string, silenceMs: number): Promise<Buffer> {
  const request = new AbortController();
  const silence = setTimeout(
    () => request.abort(new Error(`silent for ${silenceMs / 1000} s`)),
    silenceMs,
  );
  try {
    const response = await fetch(url, { signal: request.signal });
    if (!response.ok || !response.body) throw new Error(`HTTP ${response.status}`);
    silence.refresh();
    const chunks: Uint8Array[] = [];
    for await (const chunk of response.body) {
      chunks.push(chunk);
      silence.refresh();
    }
    return Buffer.concat(chunks);
  } catch (error) {
    const { message, cause } = error as Error;
    const reason = cause instanceof Error ? cause.message : message;
    throw new SourceError('unreachable', `${url} could not be downloaded (${reason})`);
  } finally {
    clearTimeout(silence);
  }
}

function fromFolder(file: SourceFile, folder: string): Buffer {
  const path = join(folder, file.name);
  if (!existsSync(path)) throw new SourceError('incomplete', `${path} is missing`);
  return verified(file, readFileSync(path), path);
}

async function fromNetwork(file: SourceFile, { cache, silenceMs }: SourcePlaces): Promise<Buffer> {
  const path = join(cache, file.name);
  const kept = existsSync(path) && readFileSync(path);
  if (kept && sha256(kept) === file.sha256) return kept;
  const data = verified(file, await download(file.url, silenceMs), file.url);
  writeIfChanged(path, data);
  return data;
}

/** Every file with its checksum verified, or a SourceError for the first that cannot be had. */
export async function readSources(files: SourceFile[], places: SourcePlaces): Promise<Sources> {
  const isLocal = existsSync(places.folder);
  // One failed download must not cut short the others, which the next run then has.
  const results = await Promise.allSettled(
    files.map(async (file) =>
      isLocal ? fromFolder(file, places.folder) : fromNetwork(file, places),
    ),
  );
  return Object.fromEntries(
    results.map((result, i) => {
      if (result.status === 'rejected') throw result.reason;
      return [files[i].name, result.value.toString()];
    }),
  );
}
