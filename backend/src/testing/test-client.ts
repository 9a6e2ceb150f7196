import { once } from 'node:events';
import supertest from 'supertest';
import { WebSocket } from 'ws';
import { eventually } from './eventually';

/** The API with one token. `get`, `post` and so on expect success and give the body. */
export class TestClient {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  /** For refusals and headers: `await client.request('post', path, body).expect(422)`. */
  request(method: string, path: string, body?: object) {
    const request = supertest(this.url)[method](`/api${path}`);
    if (this.token) request.auth(this.token, { type: 'bearer' });
    return body ? request.send(body) : request;
  }

  get = (path: string) => this.succeed('get', path);
  post = (path: string, body?: object) => this.succeed('post', path, body);
  put = (path: string, body?: object) => this.succeed('put', path, body);
  patch = (path: string, body?: object) => this.succeed('patch', path, body);
  delete = (path: string) => this.succeed('delete', path);
  list = async (path: string): Promise<any[]> => (await this.get(path)).items;

  async connect(path = '/api/socket'): Promise<TestSocket> {
    const socket = new TestSocket(this.url + path, this.token);
    await socket.next('ready');
    return socket;
  }

  private async succeed(method: string, path: string, body?: object): Promise<any> {
    const response = await this.request(method, path, body);
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${response.text}`);
    return response.body;
  }
}

export class TestSocket {
  readonly frames: { event: string; data: any }[] = [];
  /** Resolves to the close code. */
  readonly closed: Promise<number>;
  readonly socket: WebSocket;

  constructor(url: string, token?: string) {
    this.socket = new WebSocket(url.replace('http', 'ws'))
      .on('open', () => this.socket.send(JSON.stringify({ token })))
      .on('message', (bytes) => this.frames.push(JSON.parse(String(bytes))));
    this.closed = once(this.socket, 'close').then(
      ([code]) => code,
      () => 1006,
    );
  }

  send(event: string, data: object = {}) {
    this.socket.send(JSON.stringify({ event, data }));
  }

  all(event: string): any[] {
    return this.frames.filter((frame) => frame.event === event).map(({ data }) => data);
  }

  /** The first such event, whether it has come or is yet to. */
  next(event: string, matches: (data: any) => unknown = () => true): Promise<any> {
    return eventually(() => {
      const data = this.all(event).find(matches);
      if (!data) throw new Error(`No matching ${event} in ${JSON.stringify(this.frames)}`);
      return data;
    });
  }

  /** Waits for what the server has already sent, before asserting that something did not come. */
  async flush() {
    const pongs = this.all('pong').length;
    this.send('ping');
    await eventually(() => expect(this.all('pong').length).toBeGreaterThan(pongs));
  }

  close() {
    this.socket.close();
  }
}
