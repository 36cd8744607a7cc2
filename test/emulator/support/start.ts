import { startTestBackend } from './backend';

export default async function start() {
  globalThis.backend = await startTestBackend();
}
