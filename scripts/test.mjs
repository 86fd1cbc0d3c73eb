import { install, run } from './workspace.mjs';

install({ forTests: true });
run('eslint', ['--max-warnings', '0', '.']);
run('prettier', ['--check', '.']);
run('turbo', ['run', 'typecheck', 'test', '--concurrency', '2']);
run('node', ['scripts/e2e.mjs']);
