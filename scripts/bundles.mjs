// Exports the iOS and Android bundles and runs them on a stand-in for the phone. Arguments go to Playwright.
import { join } from 'node:path';
import { exportForStandIn, install, ROOT, run } from './workspace.mjs';

install({ forTests: true });
const env = { BUNDLE_ios: exportForStandIn('ios'), BUNDLE_android: exportForStandIn('android') };
run('pnpm', ['exec', 'playwright', 'test', '-c', 'bundles', ...process.argv.slice(2)], { cwd: join(ROOT, 'e2e'), env });
