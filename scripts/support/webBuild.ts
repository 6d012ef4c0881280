import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import sirv from 'sirv';
import { exportWebApp } from '../web/exportWebApp';
import { getDevEntryEnvironment } from './environment';
import { listFiles, resolveFromRoot } from './paths';
import { LOOPBACK_HOST, type Ports } from './ports';

const COMPRESSIBLE_FILE_PATTERN = /\.(html|js|css|json|ttf)$/;

/** Exports the dev entry for the web, minified, and serves it until the script ends. */
export async function serveDevWebBuild(ports: Ports): Promise<void> {
  const outputDirectory = resolveFromRoot('.cache', `web-${ports.app}`);
  await exportWebApp(outputDirectory, {
    cwd: resolveFromRoot('dev'),
    env: getDevEntryEnvironment(ports),
  });

  for (const filePath of listFiles(outputDirectory)) {
    if (COMPRESSIBLE_FILE_PATTERN.test(filePath)) {
      writeFileSync(`${filePath}.gz`, gzipSync(readFileSync(filePath)));
    }
  }

  const server = createServer(sirv(outputDirectory, { single: true, gzip: true, etag: true }));
  await once(server.listen(ports.app, LOOPBACK_HOST), 'listening');
}
