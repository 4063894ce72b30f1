import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import serveHandler from 'serve-handler';

/**
 * Builds the optimized preview, serves it on the loopback address and sets `PREVIEW_URL`.
 * Does nothing if `PREVIEW_URL` is already set. Returns the function that stops the server.
 */
export async function startPreviewServer() {
  if (process.env.PREVIEW_URL) return () => {};

  execSync('npm run build:preview', { stdio: ['ignore', 'ignore', 'inherit'] });
  const server = createServer((request, response) =>
    serveHandler(request, response, { public: 'dist/preview' }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => {
    delete process.env.PREVIEW_URL;
    server.close();
  };
}
