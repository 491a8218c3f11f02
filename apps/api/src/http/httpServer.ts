import { once } from 'node:events';
import { createServer } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';
import { clearTimeout, setTimeout } from 'node:timers';

import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

import type { Config } from '../config';

/** Longer than the proxy's idle timeout, so that the proxy never reuses a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 5000;

interface HttpServer {
  url: string;
  /** Stops accepting connections, and gives active requests `timeoutMs` to finish. */
  close: (timeoutMs?: number) => Promise<void>;
}

export async function startHttpServer(
  handleRequest: Hono['fetch'],
  { HOST, PORT }: Config,
): Promise<HttpServer> {
  const listener = getRequestListener(handleRequest);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, (request, response) => {
    // A busy keep-alive connection would otherwise deliver new requests until it is destroyed.
    if (!server.listening) {
      response.setHeader('Connection', 'close');
    }
    void listener(request, response);
  });
  await once(server.listen(PORT, HOST), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    url: `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${port}`,
    close: async (timeoutMs = SHUTDOWN_TIMEOUT_MS) => {
      const timer = setTimeout(() => server.closeAllConnections(), timeoutMs);
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
}
