import { serve } from '../../scripts/browser/serve';

export default async function serveBuilds() {
  const [release, dev] = await Promise.all([serve('dist/web'), serve('dev/dist')]);
  process.env.SINAN_RELEASE_URL = release.url;
  process.env.SINAN_DEV_URL = dev.url;
  return () => [release, dev].forEach((server) => server.stop());
}
