import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const REPO_ROOT = join(__dirname, '../..');
export const FROM_SOURCE = [process.execPath, '--import', 'tsx', 'server/cli.ts'];

export type ServerOptions = {
  /** The program and its arguments, such as `[process.execPath, 'dist/cli.mjs']`. */
  command?: string[];
  cwd?: string;
  /** A data folder to use and leave in place. Without one, a temporary folder is removed on stop. */
  dataDir?: string;
  /** An empty string lets the server make its own. */
  password?: string;
  port?: number;
};

export type RunningServer = {
  /** With no trailing slash. */
  url: string;
  password: string;
  dataDir: string;
  pid: number;
  /** All that the server has printed so far. */
  output(): string;
  /** Gives the exit code. Safe to call twice. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

/** Starts the real server on a free loopback port. */
export async function startServer(options: ServerOptions = {}): Promise<RunningServer> {
  const { command = FROM_SOURCE, cwd = REPO_ROOT, password = 'trowel and float', port = 0 } = options;
  const dataDir = options.dataDir ?? mkdtempSync(join(tmpdir(), 'overlay-data-'));
  const child = spawn(command[0]!, command.slice(1), {
    cwd,
    env: { ...process.env, HOST: '127.0.0.1', PORT: `${port}`, DATA_DIR: dataDir, ADMIN_PASSWORD: password },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'close').finally(() => {
    if (!options.dataDir) rmSync(dataDir, { recursive: true, force: true });
  });

  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const address = /(http:\/\/127\.0\.0\.1:\d+)\/\s/.exec(output)?.[1];
        if (address) resolve(address);
      });
    }
    exited.then(() => reject(new Error(`The server did not start:\n${output}`)), reject);
  });

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    return (await exited)[0];
  }
  return { url, password, dataDir, pid: child.pid!, output: () => output, stop };
}
