import { SocketCloseCode } from '@contact-center/contract/socket';
import { Logger } from '@nestjs/common';
import type { IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import type { WebSocket } from 'ws';
import { SECOND } from '../clock';
import { describeError, Refusal } from '../errors';

/** Give this to `@WebSocketGateway`, with a path. */
export const SOCKET_OPTIONS = { maxPayload: 16 * 1024 };

const CHECK_MS = 20 * SECOND;
const MAX_FRAMES_PER_CHECK = 400;
const MAX_UNSENT_BYTES = 4 * 1024 * 1024;
const GATHER_MS = 15;
const POLICY_VIOLATION = 1008;

export const encodeFrame = (event: string, data: unknown) =>
  Buffer.from(JSON.stringify({ event, data }));

export interface SocketSession {
  onFrame?(event: string, data: unknown): unknown;
  onClose(): void;
}

/**
 * One client's socket: the token in its first frame, liveness, and limits in both directions.
 * `open` throws a Refusal for a bad token.
 */
export class SocketConnection {
  private static readonly logger = new Logger(SocketConnection.name);
  private readonly transport: Socket;
  private session?: Promise<SocketSession | undefined>;
  private corked = false;
  private flushedAt = 0;
  private alive = true;
  private frames = 0;

  constructor(
    private readonly socket: WebSocket,
    request: IncomingMessage,
    private readonly open: (token: string, connection: SocketConnection) => Promise<SocketSession>,
  ) {
    this.transport = request.socket;
    const timer = setInterval(() => this.check(), CHECK_MS);
    socket
      .on('error', () => socket.terminate())
      .on('pong', () => (this.alive = true))
      .on('message', (bytes: Buffer) => void this.receive(bytes).catch((error) => this.fail(error)))
      .on('close', () => {
        clearInterval(timer);
        void this.session?.then((session) => session?.onClose());
      });
  }

  /** A quiet socket sends at once. A busy one gathers frames, as system calls are most of the cost. */
  send(frame: Buffer): void {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) return this.socket.terminate();
    if (!this.corked) {
      this.corked = true;
      this.transport.cork();
      const wait = Math.ceil(this.flushedAt + GATHER_MS - performance.now());
      if (wait > 0) setTimeout(this.flush, wait);
      else setImmediate(this.flush);
    }
    this.socket.send(frame, { binary: false });
  }

  private readonly flush = () => {
    this.corked = false;
    this.flushedAt = performance.now();
    this.transport.uncork();
  };

  close(code: number): void {
    this.socket.close(code);
  }

  /** Closes with the code that tells the client what to do about this error. */
  fail(error: unknown): void {
    const status = error instanceof Refusal ? error.status : undefined;
    if (!status) SocketConnection.logger.error(describeError(error));
    const { unauthorized, disabled, resync } = SocketCloseCode;
    this.close(status === 403 ? disabled : status ? unauthorized : resync);
  }

  private async receive(bytes: Buffer): Promise<void> {
    if (++this.frames > MAX_FRAMES_PER_CHECK) return this.close(POLICY_VIOLATION);
    const { token, event, data } = parseFrame(bytes);
    if (!this.session) {
      this.session = this.begin(typeof token === 'string' ? token : '');
      return;
    }
    const session = await this.session;
    if (event === 'ping') return this.send(encodeFrame('pong', {}));
    try {
      if (typeof event === 'string') await session?.onFrame?.(event, data);
    } catch (error) {
      // A frame has no answer, so one that is refused is dropped.
      if (!(error instanceof Refusal)) throw error;
    }
  }

  private async begin(token: string): Promise<SocketSession | undefined> {
    try {
      const session = await this.open(token, this);
      this.send(encodeFrame('ready', {}));
      return session;
    } catch (error) {
      this.fail(error);
      return undefined;
    }
  }

  private check(): void {
    if (!this.alive || !this.session) return this.socket.terminate();
    this.alive = false;
    this.frames = 0;
    this.socket.ping();
  }
}

function parseFrame(bytes: Buffer): Record<string, unknown> {
  try {
    return Object(JSON.parse(bytes.toString())) as Record<string, unknown>;
  } catch {
    return {};
  }
}
