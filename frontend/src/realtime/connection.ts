import {
  SocketCloseCode,
  type ClientEvents,
  type Frame,
  type ServerEvents,
} from '@contact-center/contract/socket';
import { BehaviorSubject, Subject, distinctUntilChanged, filter, map, type Observable } from 'rxjs';

const FIRST_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 15_000;
const PING_AFTER_MS = 25_000;
const ANSWER_WITHIN_MS = 10_000;

export interface SocketHandlers {
  onOpen: () => void;
  onText: (text: string) => void;
  onClose: (code: number) => void;
}

export interface OpenSocket {
  send: (text: string) => void;
  close: () => void;
}

export type SocketTransport = (handlers: SocketHandlers) => OpenSocket;

export function webSocketTransport(url: string): SocketTransport {
  return ({ onOpen, onText, onClose }) => {
    const socket = new WebSocket(url);
    socket.onopen = onOpen;
    socket.onmessage = (event) => onText(String(event.data));
    socket.onclose = (event) => onClose(event.code);
    return socket;
  };
}

/** The app's one socket. Streams outlive each connection, so nobody has to subscribe again. */
export class Connection {
  private readonly frames = new Subject<Frame<ServerEvents>>();
  private readonly live = new BehaviorSubject(false);
  private readonly refusals = new Subject<'unauthorized' | 'disabled'>();
  private target?: { transport: SocketTransport; token: string };
  private socket?: OpenSocket;
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;

  readonly live$ = this.live.pipe(distinctUntilChanged());
  /** Fires on every connection: events before it may have been missed, so refetch. */
  readonly resync$ = this.on('ready');
  /** The server will not take this token, and no reconnection follows. */
  readonly refused$ = this.refusals.asObservable();

  get isLive(): boolean {
    return this.live.value;
  }

  on<Name extends keyof ServerEvents>(name: Name): Observable<ServerEvents[Name]> {
    return this.frames.pipe(
      filter((frame) => frame.event === name),
      map((frame) => frame.data as ServerEvents[Name]),
    );
  }

  /** For passing signals such as typing: dropped while there is no connection. */
  send<Name extends keyof ClientEvents>(event: Name, data: ClientEvents[Name]): void {
    if (this.isLive) this.socket?.send(JSON.stringify({ event, data }));
  }

  start(transport: SocketTransport, token: string): void {
    this.target = { transport, token };
    this.failures = 0;
    this.connect();
  }

  stop(): void {
    this.target = undefined;
    this.hangUp();
  }

  /** After sleep or a change of network: skips the backoff, or tests a socket that looks alive. */
  wake(): void {
    if (this.isLive) this.ping();
    else if (!this.socket) this.connect();
  }

  private connect(): void {
    this.hangUp();
    if (!this.target) return;
    const { transport, token } = this.target;
    const ifCurrent =
      <Value>(handle: (value: Value) => void) =>
      (value: Value) => {
        if (this.socket === socket) handle(value);
      };
    const socket: OpenSocket = transport({
      onOpen: ifCurrent<void>(() => socket.send(JSON.stringify({ token }))),
      onText: ifCurrent((text: string) => this.receive(JSON.parse(text) as Frame<ServerEvents>)),
      onClose: ifCurrent((code: number) => this.closed(code)),
    });
    this.socket = socket;
    this.after(ANSWER_WITHIN_MS, () => this.reconnect());
  }

  private receive(frame: Frame<ServerEvents>): void {
    this.after(PING_AFTER_MS, () => this.ping());
    if (frame.event === 'ready') {
      this.failures = 0;
      this.live.next(true);
    }
    this.frames.next(frame);
  }

  private ping(): void {
    this.after(ANSWER_WITHIN_MS, () => this.reconnect());
    this.send('ping', {});
  }

  private closed(code: number): void {
    if (code !== SocketCloseCode.unauthorized && code !== SocketCloseCode.disabled) {
      return this.reconnect();
    }
    this.stop();
    this.refusals.next(code === SocketCloseCode.disabled ? 'disabled' : 'unauthorized');
  }

  private reconnect(): void {
    this.hangUp();
    const ceiling = Math.min(MAX_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** this.failures++);
    // Jitter, so that a whole team does not return to a restarted server in one instant.
    this.after((ceiling * (1 + Math.random())) / 2, () => this.connect());
  }

  private hangUp(): void {
    clearTimeout(this.timer);
    const socket = this.socket;
    this.socket = undefined;
    socket?.close();
    this.live.next(false);
  }

  private after(milliseconds: number, act: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(act, milliseconds);
  }
}
