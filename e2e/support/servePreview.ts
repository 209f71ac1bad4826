import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves the exported preview on a free local port. `PREVIEW_URL` selects a running `npm run dev` instead. */
export async function servePreview(): Promise<{ url: string; close(): void }> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close: () => undefined };
  const server = createServer(sirv('dev/dist', { dotfiles: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://localhost:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}
