import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const MAX_CACHED_FILE_BYTES = 10_000_000;

/** Writes `sw.js`, which precaches every file of the web export except the source maps. */
export async function writeServiceWorker(outputDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: outputDirectory,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
    // The default ignores node_modules, but Expo exports the icon font under assets/node_modules.
    globIgnores: [],
    swDest: join(outputDirectory, 'sw.js'),
    navigateFallback: '/index.html',
    maximumFileSizeToCacheInBytes: MAX_CACHED_FILE_BYTES,
    // Serves lazy chunks from the cache during the first visit too.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`generateSW: ${warnings.join('\n')}`);
}
