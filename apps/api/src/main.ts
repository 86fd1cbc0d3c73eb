import { parseArgs } from 'node:util';
import { OperatorError } from './common/operator-error';
import { readEnv, type Env } from './env';
import { backUp, restore, startNewEpoch } from './modules/backup/backup.service';
import { startServer } from './server';

const USAGE = `Commands:
  (none)                      serve the API
  backup FILE                 write every account and record to FILE
  restore FILE [--replace]    load a backup, and start a new epoch
  new-epoch                   make every phone send all that it holds`;

async function serve(env: Env) {
  const server = await startServer(env);
  // Ctrl-C often arrives twice, from the terminal and from a parent process.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= server.stop().then(() => process.exit(0))));
  }
  console.log(`API listening on ${server.url}`);
}

async function run() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { replace: { type: 'boolean', default: false }, help: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);
  const [command, file, extra] = positionals;
  const env = readEnv(process.env);

  if (!command) return serve(env);
  if (command === 'backup' && file && !extra) return console.log(`Accounts backed up: ${await backUp(env, file)}`);
  if (command === 'restore' && file && !extra) {
    return console.log(`Accounts restored: ${await restore(env, file, values.replace)}`);
  }
  if (command !== 'new-epoch' || file) throw new OperatorError(USAGE);
  await startNewEpoch(env);
  console.log('A new epoch has started.');
}

try {
  await run();
} catch (error) {
  // An error with a code comes from the system or the database: a busy port, a full disk, a refused password.
  if (error instanceof OperatorError) console.error(error.message);
  else if (error instanceof Error && 'code' in error) console.error(`${error.message} (${String(error.code)})`);
  else console.error(error);
  process.exit(1);
}
