import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

/** Words that its embeddings treat as one meaning. */
const MEANINGS = [
  /refund|money|dosh/,
  /order|package/,
  /open/,
  /password|密码/,
  /newsletter|unsubscribe/,
];

/** An OpenAI-compatible server on the loopback address. */
export class ModelStandIn {
  url = '';
  requests: { path: string; authorization?: string; body: any }[] = [];
  says = '';
  fault?: 'down' | 'silent' | 'not json' | 'wrong shape';

  private readonly server = createServer(async (request, response) => {
    const body: any = await json(request);
    this.requests.push({ path: request.url, authorization: request.headers.authorization, body });
    if (this.fault === 'silent') return;
    if (this.fault === 'down') return response.writeHead(500).end();
    if (this.fault === 'not json') return response.end('<html>');
    if (this.fault === 'wrong shape') return response.end('{"data":[{"embedding":["x"]}]}');
    const data = body.input?.map((text, index) => ({
      index,
      embedding: [1, ...MEANINGS.map((meaning) => Number(meaning.test(text.toLowerCase())))],
    }));
    const choices = [{ finish_reason: 'stop', message: { role: 'assistant', content: this.says } }];
    response.end(JSON.stringify(data ? { data } : { choices }));
  });

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}/v1`;
  }

  stop() {
    this.server.close().closeAllConnections();
  }
}
