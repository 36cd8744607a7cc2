import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export const RELEASE_WEB_DIRECTORY = process.env.SINAN_BUILD ?? 'dist/web';

/** Serves a web export on a free local port, with index.html for every link. */
export async function serve(directory: string): Promise<{ url: string; stop: () => void }> {
  // `dev` reads the directory on each request, so a test can replace the build while it is served.
  const handler = sirv(directory, { single: true, etag: true, dev: true });
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
