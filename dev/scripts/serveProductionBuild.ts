import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { copySqliteFiles, PREVIEW_DIRECTORY, spawnExpo } from './expoCli';

// `expo serve` is not used because it listens on every network interface.
const HOST = '127.0.0.1';
const OUTPUT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.mjs': 'text/javascript; charset=utf-8',
  '.svg': 'image/svg+xml',
  '.wasm': 'application/wasm',
};

function handleRequest(request: IncomingMessage, response: ServerResponse): void {
  // URL parsing removes dot segments, so filePath stays inside OUTPUT_DIRECTORY.
  const { pathname } = new URL(`http://${HOST}${request.url}`);
  const filePath = path.join(OUTPUT_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    response.writeHead(404).end();
    return;
  }
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  response.writeHead(200, { 'Content-Type': contentType });
  createReadStream(filePath).pipe(response);
}

async function serveProductionBuild(): Promise<void> {
  copySqliteFiles();
  const exportProcess = spawnExpo('export', [
    '--platform',
    'web',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);
  const [exitCode] = await once(exportProcess, 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo export exited with code ${exitCode}`);
  }
  const server = createServer(handleRequest).listen(0, HOST);
  await once(server, 'listening');
  console.log(`Serving the preview at http://${HOST}:${(server.address() as AddressInfo).port}`);
}

void serveProductionBuild();
