import * as z from 'zod/mini';
import { readSample } from '../../../test/formats/readSample';
import { parseBackup } from './file';

const SAMPLE = readSample('backup.v1.json');
const PERMISSIVE_FORMAT = { version: 1, schema: z.looseObject({}), initial: {} };

function parseContent(content, formats = {}) {
  return parseBackup(Buffer.from(content), (name) => formats[name] ?? PERMISSIVE_FORMAT);
}

function editSample(edit) {
  const file = JSON.parse(SAMPLE);
  edit(file);
  return JSON.stringify(file);
}

const padSample = (byteCount) => SAMPLE + ' '.repeat(byteCount - Buffer.byteLength(SAMPLE));

it.each([
  ['a BOM', `\ufeff${SAMPLE}`],
  ['CRLF line endings', SAMPLE.replace(/\n/g, '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(SAMPLE), null, '\t')],
  ['no whitespace', JSON.stringify(JSON.parse(SAMPLE))],
  ['trailing newlines', `${SAMPLE}\n\n`],
  ['exactly 1,000,000 bytes', padSample(1_000_000)],
])('parses a file with %s', (_, content) => {
  expect(parseContent(content).data.profiles).toEqual(JSON.parse(SAMPLE).sections.profiles.value);
});

it.each([
  ['1,000,001 bytes', 'too-large', padSample(1_000_001)],
  ['an empty file', 'empty', ''],
  ['UTF-16', 'not-utf8', Buffer.from(`\ufeff${SAMPLE}`, 'utf16le')],
  ['a calendar file', 'foreign', 'BEGIN:VCALENDAR'],
  ["another app's JSON", 'foreign', '{"version":2,"sections":{}}'],
  ['a truncated file', 'damaged', SAMPLE.slice(0, 500)],
  ['a missing section', 'damaged', editSample((file) => delete file.sections.profiles)],
  [
    'a section version with no migration',
    'damaged',
    editSample((file) => (file.sections.compass.version = 0)),
  ],
  ['a 31-character reminder label', 'damaged', SAMPLE.replace('阿公', '公'.repeat(31))],
  ['a newer file version', 'newer', '{"format":"sinan-backup","version":999}'],
  ['a newer section version', 'newer', editSample((file) => (file.sections.player.version = 2))],
])('rejects %s as %s', (_, code, content) => {
  expect(() => parseContent(content)).toThrow(
    expect.objectContaining({ name: 'BackupError', code }),
  );
});

it("applies a store's migrations to an older section", () => {
  const compass = {
    version: 2,
    schema: z.object({ sensor: z.string() }),
    initial: { sensor: '' },
    migrations: { 1: ({ source }) => ({ sensor: source }) },
  };
  expect(parseContent(SAMPLE, { compass }).data.compass).toEqual({ sensor: 'accelMag' });
});

it('treats an unknown city id as no city', () => {
  expect(parseContent(SAMPLE.replace('tw-taipei', 'unknown')).data.weather.cityId).toBeNull();
});
