import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const SAMPLE_DIRECTORY = join(__dirname, 'samples');

export function readSample(fileName: string): string {
  return readFileSync(join(SAMPLE_DIRECTORY, fileName), 'utf8');
}
