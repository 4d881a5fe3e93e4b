import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
};

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Makes a production build in `PREVIEW_OUTPUT_DIRECTORY` and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const outputDirectory = getOutputDirectory();
  await buildPreview(outputDirectory);

  const server = createServer((request, response) => sendFile(outputDirectory, request, response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

/** The build empties the output directory, so it has to be inside `build/`. */
function getOutputDirectory(): string {
  const configuredPath = process.env.PREVIEW_OUTPUT_DIRECTORY ?? 'build/preview';
  const outputDirectory = path.resolve(PROJECT_DIRECTORY, configuredPath);
  if (!outputDirectory.startsWith(BUILD_DIRECTORY + path.sep)) {
    throw new Error(
      `getOutputDirectory failed: PREVIEW_OUTPUT_DIRECTORY=${configuredPath} is not inside build/`,
    );
  }
  return outputDirectory;
}

async function buildPreview(outputDirectory: string): Promise<void> {
  const vitePath = path.join(PROJECT_DIRECTORY, 'node_modules/vite/bin/vite.js');
  await promisify(execFile)(
    process.execPath,
    [vitePath, 'build', '--config', 'dev/vite.config.mts', '--outDir', outputDirectory],
    // Jest sets NODE_ENV=test, which would select React's development build.
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, NODE_ENV: 'production' } },
  );
}

async function sendFile(
  directory: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  try {
    const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
    const filePath = path.join(directory, pathname === '/' ? 'index.html' : pathname);
    const content = await readFile(filePath);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    response.writeHead(200, { 'Content-Type': contentType }).end(content);
  } catch {
    response.writeHead(404).end();
  }
}
