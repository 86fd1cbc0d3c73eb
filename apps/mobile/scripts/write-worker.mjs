// Adds sw.js to an exported web app: the service worker that keeps all its files, so that it starts with no server.
import { createRequire } from 'node:module';
import { generateSW } from 'workbox-build';

const API_ROOTS = createRequire(import.meta.url)('@saju/records/api-roots.json');
const folder = process.argv[2];

const { warnings } = await generateSW({
  globDirectory: folder,
  // `**` passes over a folder that starts with a dot, and SQLite's wasm is in one.
  globPatterns: ['**/*', 'assets/__node_modules/.pnpm/**/*'],
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: 20e6,
  dontCacheBustURLsMatching: /[.-][\da-f]{32}[.@]/,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [new RegExp(`^/(${API_ROOTS.join('|')})([/?]|$)`)],
  // The page of the first visit is served too. A later release waits until the practitioner accepts it.
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: `${folder}/sw.js`,
});

// A file left out would show only once there is no network.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
