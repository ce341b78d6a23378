import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** Serves a web build to this machine only. Port 0 takes any free port. */
export async function serveWebBuild(folder: string, port: number): Promise<{ url: string; server: Server }> {
  const server = createServer(sirv(folder, { single: true, dev: true, etag: true })).listen(
    port,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, server };
}
