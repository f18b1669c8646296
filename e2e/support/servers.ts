import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { expect } from '@playwright/test';
import sirv from 'sirv';

async function listenOnFreePort(listener?: RequestListener): Promise<[Server, number]> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return [server, (server.address() as AddressInfo).port];
}

/** Serves the output of `npm run build:preview`. */
export async function startPreviewServer() {
  const [server, port] = await listenOnFreePort(sirv('dev/dist', { single: true }));
  return { url: `http://127.0.0.1:${port}`, stop: () => void server.close() };
}

/** Starts the server's development entry on a temporary database with the demo data. */
export async function startApiServer() {
  const [portProbe, port] = await listenOnFreePort();
  portProbe.close();
  const child = spawn(
    '.venv/bin/python',
    ['-m', 'dev', '--temporary', '--host', '127.0.0.1', '--port', String(port)],
    { cwd: 'server', stdio: ['ignore', 'ignore', 'pipe'] },
  );
  // Covers a failed start, after which `stop` is never called.
  process.once('exit', () => child.kill());
  let log = '';
  child.stderr.on('data', (chunk) => (log += chunk));
  await expect.poll(() => log, { timeout: 100_000 }).toContain('Uvicorn running');

  return {
    url: `http://127.0.0.1:${port}`,
    getLog: () => log,
    async stop() {
      child.kill();
      await once(child, 'exit');
    },
  };
}
