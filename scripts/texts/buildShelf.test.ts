import { createHash } from 'node:crypto';
import { once } from 'node:events';
import * as fs from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { buildShelf } from './buildShelf';

const SAMPLE = Buffer.from('山高水長。\n');

let root, server, build, requests, respond;

beforeEach(async () => {
  root = fs.mkdtempSync(join(tmpdir(), 'sinan-texts-'));
  requests = 0;
  respond = (response) => response.end(SAMPLE);
  server = createServer((_, response) => {
    requests++;
    respond(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const file = {
    name: 'sample.txt',
    url: `http://127.0.0.1:${server.address().port}/sample.txt`,
    sha256: createHash('sha256').update(SAMPLE).digest('hex'),
    body: { from: 1, to: 1 },
    corrections: [],
  };
  build = {
    manifest: [
      {
        id: 'heart',
        title: ['山經'],
        byline: ['某譯'],
        script: 'Hant',
        layout: { format: 'lines' },
        files: [file],
      },
    ],
    folder: join(root, 'folder'),
    cache: join(root, 'cache'),
    output: join(root, 'output'),
    silenceMs: 60_000,
    recipe: [],
  };
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
  fs.rmSync(root, { recursive: true });
});

const shelf = () => jest.requireActual(join(build.output, 'index.ts')).default;
const put = (folder, contents) => {
  fs.mkdirSync(folder, { recursive: true });
  fs.writeFileSync(join(folder, 'sample.txt'), contents);
};
const modified = () =>
  fs.readdirSync(build.output).map((name) => fs.statSync(join(build.output, name)).mtimeMs);

describe('with a folder of sources', () => {
  it('builds a text that loads, and downloads nothing', async () => {
    put(build.folder, SAMPLE);
    expect(await buildShelf(build)).toBeNull();
    expect(shelf()).toMatchObject({ shortfall: null, entries: [{ id: 'heart', characters: 4 }] });
    expect((await shelf().entries[0].load()).default.body.Hans).toBe('山经\n某译\n山高水长。');
    expect(requests).toBe(0);
  });

  it('touches nothing on a second run, but replaces a deleted asset', async () => {
    put(build.folder, SAMPLE);
    await buildShelf(build);
    const before = modified();
    await buildShelf(build);
    expect(modified()).toEqual(before);

    fs.rmSync(join(build.output, 'heart.ts'));
    await buildShelf(build);
    expect(fs.readdirSync(build.output)).toContain('heart.ts');
  });

  it('refuses an altered file, and keeps nothing of an earlier build', async () => {
    put(build.folder, SAMPLE);
    await buildShelf(build);
    put(build.folder, '山低水短。\n');
    expect((await buildShelf(build)).message).toMatch(/sample\.txt has the checksum/);
    expect(shelf()).toEqual({ shortfall: 'altered', entries: [] });
    expect(fs.readdirSync(build.output)).not.toContain('heart.ts');
  });

  it('names a missing file', async () => {
    fs.mkdirSync(build.folder);
    expect((await buildShelf(build)).message).toMatch(/sample\.txt is missing/);
    expect(shelf()).toEqual({ shortfall: 'incomplete', entries: [] });
  });
});

describe('without the folder', () => {
  it('downloads each file once', async () => {
    expect(await buildShelf(build)).toBeNull();
    expect(await buildShelf(build)).toBeNull();
    expect(shelf().entries).toHaveLength(1);
    expect(requests).toBe(1);
  });

  it('downloads again when the kept copy is damaged', async () => {
    put(build.cache, '山');
    expect(await buildShelf(build)).toBeNull();
    expect(requests).toBe(1);
  });

  it('refuses a download with the wrong checksum, and does not keep it', async () => {
    respond = (response) => response.end('Sign in to use this network');
    expect(await buildShelf(build)).toMatchObject({ shortfall: 'altered' });
    expect(fs.existsSync(build.cache)).toBe(false);
  });

  it.each([
    ['an error status', (response) => response.writeHead(404).end(), 60_000, 'HTTP 404'],
    ['a dropped connection', (response) => response.destroy(), 60_000, 'could not be downloaded'],
    ['no answer', () => {}, 200, 'silent for 0.2 s'],
    ['an answer that stalls', (response) => response.write('山'), 200, 'silent for 0.2 s'],
  ])('writes an empty index after %s, and says why', async (_, answer, silenceMs, reason) => {
    respond = answer;
    expect((await buildShelf({ ...build, silenceMs })).message).toContain(reason);
    expect(shelf()).toEqual({ shortfall: 'unreachable', entries: [] });
  });

  it('waits for a slow download for as long as it keeps coming', async () => {
    respond = async (response) => {
      for (const byte of SAMPLE) {
        response.write(Buffer.of(byte));
        await delay(200);
      }
      response.end();
    };
    expect(await buildShelf({ ...build, silenceMs: 3000 })).toBeNull();
  });
});
