// The browser tests, on the exported app and a real API. Arguments go to Playwright.
import { join } from 'node:path';
import { prepareBrowser } from './browser.mjs';
import { install, ROOT, run } from './workspace.mjs';

install();
prepareBrowser();
run('pnpm', ['exec', 'playwright', 'test', ...process.argv.slice(2)], { cwd: join(ROOT, 'e2e') });
