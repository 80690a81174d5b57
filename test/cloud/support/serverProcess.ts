/** The built server as a process of its own, as it runs in production. */

import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  closeSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  readFileSync,
} from 'node:fs';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const CHECKOUT = resolve(__dirname, '../../..');

/** Inside the workspace, so that a build there finds its dependencies. */
export const scratchFolder = () => {
  mkdirSync(join(CHECKOUT, 'server/.cache'), { recursive: true });
  return mkdtempSync(join(CHECKOUT, 'server/.cache/build-'));
};

export const buildServerInto = (folder: string) => {
  const outfile = `--outfile=${join(folder, 'main.js')}`;
  execFileSync('npm', ['run', '-s', '-w', 'server', 'build', '--', outfile], {
    cwd: CHECKOUT,
  });
};

export const spawnServer = async (
  folder: string,
  environment: Record<string, string>,
) => {
  const logFile = join(mkdtempSync(join(folder, 'log-')), 'log');
  const output = openSync(logFile, 'a');
  const child = spawn(process.execPath, ['--enable-source-maps', 'main.js'], {
    cwd: folder,
    stdio: ['ignore', output, output],
    env: {
      TOKEN_SECRET: 'a secret that the test processes share',
      PUBLIC_URL: 'https://cloud.example',
      HOST: '127.0.0.1',
      PORT: '0',
      PGPASSWORD: process.env.PGPASSWORD,
      ...environment,
    },
  });
  closeSync(output);
  const exited = once(child, 'exit');
  const log = () => readFileSync(logFile, 'utf8');

  let port;
  while (!(port = /"port":(\d+),/.exec(log())?.[1])) {
    if (child.exitCode !== null || child.signalCode) {
      throw new Error(`The server exited with ${child.exitCode}: ${log()}`);
    }
    await sleep(25);
  }
  return {
    url: `http://127.0.0.1:${port}`,
    log,
    /** Resolves with the exit code. */
    stop: async (signal: NodeJS.Signals = 'SIGTERM') => {
      child.kill(signal);
      return (await exited)[0];
    },
  };
};
