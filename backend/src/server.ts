import type { NestExpressApplication } from '@nestjs/platform-express';
import { once } from 'node:events';
import type { Server, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Settings } from './platform/config/settings';
import { OperatorError, rootCause } from './platform/errors';
import { configureHttp } from './platform/http/configure';
import { Worker } from './platform/jobs/worker';

export const SERVER_OPTIONS = {
  bodyParser: false,
  abortOnError: false,
  logger: false,
  forceCloseConnections: true,
} as const;

/** Longer than a proxy's usual 60 s, so that the proxy closes an idle connection first. */
const KEEP_ALIVE_MS = 65_000;

/** Starts to answer requests, run jobs and compete for leases. */
export async function startServing(app: NestExpressApplication): Promise<void> {
  const settings = app.get(Settings);
  const { HOST, PORT } = settings;
  configureHttp(app);
  await app.init();
  const server = app.getHttpServer();
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  await new Promise<void>((resolve, reject) => {
    server.once('error', reject).listen(PORT, HOST, resolve);
  }).catch((error: unknown) => {
    const { code, message } = rootCause(error);
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is already in use; stop what uses it, or set PORT`
        : `Cannot listen on HOST ${HOST}, PORT ${PORT}: ${message}`,
    );
  });
  settings.PORT = (server.address() as AddressInfo).port;
  await app.get(Worker).start();
}

/** Gives the function that refuses new connections and waits for the requests under way. */
export function trackRequests(server: Server): () => Promise<unknown> {
  const underWay = new Set<ServerResponse>();
  server.on('request', (_, response) => {
    underWay.add(response.once('close', () => underWay.delete(response)));
  });
  return () => {
    server.close();
    return Promise.allSettled([...underWay].map((response) => once(response, 'close')));
  };
}
