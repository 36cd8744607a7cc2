import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves a web export on a free local port, with index.html for every link. */
export async function serve(folder: string): Promise<{ url: string; stop: () => void }> {
  const server = createServer(sirv(folder, { single: true, etag: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
