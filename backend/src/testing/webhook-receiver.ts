import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** A loopback server that records what it is sent; each test starts with none and status 204. */
export function useReceiver() {
  const receiver = {
    url: '',
    status: 204,
    calls: [] as { headers: IncomingHttpHeaders; body: string; json: any }[],
  };
  const server = createServer(async (request, response) => {
    const body = await text(request);
    const { status } = receiver;
    receiver.calls.push({ headers: request.headers, body, json: JSON.parse(body) });
    response.writeHead(status).end();
  });
  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    receiver.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/hook`;
  });
  beforeEach(() => void Object.assign(receiver, { status: 204, calls: [] }));
  afterAll(() => server.close().closeAllConnections());
  return receiver;
}
