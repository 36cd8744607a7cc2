export default async function stop() {
  await globalThis.backend.stop();
}
