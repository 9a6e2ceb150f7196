import { SocketCloseCode } from '@contact-center/contract/socket';
import { Logger } from '@nestjs/common';
import type { IncomingMessage } from 'node:http';
import type { WebSocket } from 'ws';
import { SECOND } from '../clock';
import { describeError, Refusal } from '../errors';
import { encodeFrame, FrameWriter } from './frame-writer';

/** Give this to `@WebSocketGateway`, with a path. */
export const SOCKET_OPTIONS = { maxPayload: 16 * 1024 };

const CHECK_MS = 20 * SECOND;
const MAX_FRAMES_PER_CHECK = 400;
const POLICY_VIOLATION = 1008;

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
  private readonly writer: FrameWriter;
  private session?: Promise<SocketSession | undefined>;
  private alive = true;
  private frames = 0;

  constructor(
    private readonly socket: WebSocket,
    request: IncomingMessage,
    private readonly open: (token: string, connection: SocketConnection) => Promise<SocketSession>,
  ) {
    this.writer = new FrameWriter(socket, request.socket);
    const timer = setInterval(() => this.check(), CHECK_MS);
    socket
      .on('error', () => socket.terminate())
      // Each is answered, and the answers pile up if the client does not read.
      .on('ping', () => this.admitFrame())
      .on('pong', () => (this.alive = true))
      .on('message', (bytes: Buffer) => void this.receive(bytes).catch((error) => this.fail(error)))
      .on('close', () => {
        clearInterval(timer);
        void this.session?.then((session) => session?.onClose());
      });
  }

  /** Takes what `encodeFrame` made. */
  send(frame: Buffer): void {
    this.writer.add(frame);
  }

  close(code: number): void {
    this.writer.flush();
    this.socket.close(code);
  }

  /** Closes with the code that tells the client what to do about this error. */
  fail(error: unknown): void {
    const status = error instanceof Refusal ? error.status : undefined;
    if (!status) SocketConnection.logger.error(describeError(error));
    const { unauthorized, disabled, resync } = SocketCloseCode;
    this.close(status === 403 ? disabled : status ? unauthorized : resync);
  }

  private admitFrame(): boolean {
    const isWithinRate = ++this.frames <= MAX_FRAMES_PER_CHECK;
    if (!isWithinRate) this.close(POLICY_VIOLATION);
    return isWithinRate;
  }

  private async receive(bytes: Buffer): Promise<void> {
    if (!this.admitFrame()) return;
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
