import { join } from 'node:path';
import { readEnv } from '../../src/env';
import { startServer } from '../../src/server';
import { overHttp } from './api';
import { atCleanUp, newFolder, type Settings } from './stores';

const MAIN = join(import.meta.dir, '../../src/main.ts');

/** A server in this process, whose codes are caught instead of sent. */
export async function serve(settings: Settings, now = Date.now) {
  const codes = new Map<string, string>();
  const server = await startServer(readEnv(settings), {
    now,
    sendCode: async (email, code) => void codes.set(email, code),
  });
  let stopping: Promise<void> | undefined;
  const stop = () => (stopping ??= server.stop());
  atCleanUp(stop);
  return { url: server.url, stop, handle: overHttp(server.url), lastCode: (email: string) => codes.get(email) };
}

/** Runs the program as an operator does, with no settings but the given ones. */
export function launch(settings: Settings, args: string[] = [], program = MAIN, wrapper: string[] = []) {
  const child = Bun.spawn([...wrapper, process.execPath, program, ...args], {
    env: settings,
    cwd: newFolder(),
    stdout: 'pipe',
    stderr: 'pipe',
  });
  let output = '';
  const collect = async (stream: ReadableStream) => {
    for await (const text of stream.pipeThrough(new TextDecoderStream())) output += text;
  };
  const ended = Promise.all([child.exited, collect(child.stdout), collect(child.stderr)]).then(([status]) => ({
    status,
    output,
  }));
  const kill = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return ended;
  };
  atCleanUp(() => kill('SIGKILL'));

  /** What follows the last line that starts so, once there is one. */
  async function lineAfter(start: string): Promise<string> {
    for (;;) {
      const line = output
        .split('\n')
        .slice(0, -1)
        .findLast((candidate) => candidate.startsWith(start));
      if (line) return line.slice(start.length);
      if (child.exitCode !== null || child.signalCode !== null)
        throw new Error(`The server ended: ${(await ended).output}`);
      await Bun.sleep(5);
    }
  }
  return { pid: child.pid, ended, kill, lineAfter };
}

/** A server in a process of its own. It can sign each email in once. */
export async function spawnServer(settings: Settings, program = MAIN, wrapper: string[] = []) {
  const running = launch(settings, [], program, wrapper);
  const url = await running.lineAfter('API listening on ');
  return {
    ...running,
    url,
    handle: overHttp(url),
    lastCode: (email: string) => running.lineAfter(`Sign-in code for ${email}: `),
  };
}

/** The API as it ships: one file, outside the checkout. */
export async function buildBundle(): Promise<string> {
  const bundle = join(newFolder(), 'server.js');
  await Bun.$`${process.execPath} build ${MAIN} --target=bun --minify --outfile=${bundle}`.quiet();
  return bundle;
}
