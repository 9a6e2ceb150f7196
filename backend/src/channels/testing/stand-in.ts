import { createHmac, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { WebhookRequest } from '../adapter/adapter';

export const PHOTO = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

export interface Call {
  method: string;
  path: string;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  /** JSON or a form; a form's files are `File`s. */
  body: any;
}
export interface Answer {
  status?: number;
  headers?: Record<string, string>;
  json?: unknown;
  bytes?: Buffer;
}
export interface Delivered {
  id: string;
  to: string;
  text: string;
  buttons: string[];
  /** The uploaded file's name, or the link that was given. */
  file?: string;
  call: Call;
}
/** `hangUp` delivers the message and then drops the connection unanswered. */
export type Fault = 'outage' | 'rateLimit' | 'unreachable' | 'hangUp';
export interface CustomerMessage {
  from: string;
  id?: string;
  text?: string;
  photo?: boolean;
}

export const hmac = (key: string, data: Buffer | string, encoding: 'hex' | 'base64') =>
  createHmac('sha256', key).update(data).digest(encoding);

let lastNumber = Date.now();
export const nextNumber = () => String(++lastNumber);

/** A provider on loopback, written from its documentation: it checks credentials and limits. */
export abstract class StandIn {
  url = '';
  delivered: Delivered[] = [];
  calls: Call[] = [];
  faults: Fault[] = [];
  revoked = false;
  now = () => Date.now();
  /** While set, calls wait for it. */
  stall?: Promise<void>;
  protected uploads = new Map<string, string>();
  private hangsUp = false;
  private readonly server = createServer((request, response) => {
    void (async () => {
      const { pathname, searchParams } = new URL(request.url ?? '', this.url);
      const bytes = await buffer(request);
      const type = request.headers['content-type'] ?? '';
      const content = new Response(bytes, { headers: { 'content-type': type } });
      const body = type.includes('form')
        ? Object.fromEntries(await content.formData())
        : JSON.parse(bytes.toString() || '{}');
      const { method = 'GET', headers } = request;
      const call = { method, path: pathname, query: searchParams, headers, body };
      this.calls.push(call);
      await this.stall;
      const answer = this.answer(call) ?? { status: 404, json: {} };
      if (this.hangsUp) {
        this.hangsUp = false;
        return request.socket.destroy();
      }
      const contentType = answer.bytes ? 'image/png' : 'application/json';
      response.writeHead(answer.status ?? 200, { 'content-type': contentType, ...answer.headers });
      response.end(answer.bytes ?? JSON.stringify(answer.json));
    })();
  });

  /** What an admin would enter, and what the server would generate. */
  abstract settings: Record<string, string>;
  abstract endpoints(): Record<string, string>;
  /** The provider's own body for a customer's message. */
  abstract payload(message: Required<CustomerMessage>): unknown;
  abstract sign(payload: any): WebhookRequest;
  protected abstract answer(call: Call): Answer | undefined;
  protected abstract refusal(fault: Exclude<Fault, 'hangUp'>): Answer;

  async start(): Promise<this> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return this;
  }

  async stop(): Promise<void> {
    this.server.closeAllConnections();
    await new Promise((resolve) => this.server.close(resolve));
  }

  reset(): void {
    Object.assign(this, { delivered: [], calls: [], faults: [], revoked: false, stall: undefined });
  }

  writes({ from, id = nextNumber(), text = '', photo = false }: CustomerMessage): WebhookRequest {
    return this.sign(this.payload({ from, id, text, photo }));
  }

  textsTo(customer: string): string[] {
    return this.delivered.filter(({ to }) => to === customer).map(({ text }) => text);
  }

  protected upload(file: File): string {
    const id = randomUUID();
    this.uploads.set(id, file.name);
    return id;
  }

  protected deliver(messages: Omit<Delivered, 'id'>[], accept: (id: string) => Answer): Answer {
    const fault = this.faults.shift();
    if (fault && fault !== 'hangUp') return this.refusal(fault);
    this.hangsUp = fault === 'hangUp';
    const id = nextNumber();
    this.delivered.push(...messages.map((message) => ({ ...message, id })));
    return accept(id);
  }
}

export function jsonRequest(
  payload: unknown,
  headersFor: (body: Buffer) => Record<string, string>,
): WebhookRequest {
  const body = Buffer.from(typeof payload === 'string' ? payload : JSON.stringify(payload));
  const headers = { 'content-type': 'application/json', ...headersFor(body) };
  return { query: new URLSearchParams(), headers, body };
}
