import type { Frame } from '@contact-center/contract/socket';
import {
  VISITOR_SOCKET_PATH,
  type VisitorClientEvents,
  type VisitorServerEvents,
} from '@contact-center/contract/visitor-chat';
import { backoffDelay } from './backoff';

const PING_EVERY_MS = 25_000;

/** Keeps one socket open, reopening it with back-off. It speeds things up; nothing relies on it. */
export class ChatSocket {
  /** True from the server's first frame until the socket is lost. */
  isLive = false;
  private socket: WebSocket | null = null;
  private token = '';
  private failures = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly server: string,
    private readonly onFrame: (frame: Frame<VisitorServerEvents>) => void,
    private readonly onLost: () => void,
  ) {}

  open(token: string): void {
    if (this.socket && token === this.token) return;
    this.close();
    this.token = token;
    const socket = new WebSocket(this.server.replace(/^http/, 'ws') + VISITOR_SOCKET_PATH);
    this.socket = socket;
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onclose = () => this.reopen();
    socket.onmessage = ({ data }) => {
      this.failures = 0;
      this.isLive = true;
      this.watchSilence();
      this.onFrame(JSON.parse(String(data)) as Frame<VisitorServerEvents>);
    };
    this.watchSilence();
  }

  send(event: keyof VisitorClientEvents): void {
    if (this.isLive) this.socket?.send(JSON.stringify({ event, data: {} }));
  }

  close(): void {
    this.isLive = false;
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onclose = this.socket.onmessage = null;
    this.socket.close();
    this.socket = null;
  }

  private reopen(): void {
    const wasLive = this.isLive;
    this.close();
    this.timer = setTimeout(() => {
      this.open(this.token);
      if (wasLive) this.onLost();
    }, backoffDelay(this.failures++));
  }

  // A phone that changed networks keeps a socket that looks open and carries nothing.
  private watchSilence(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.send('ping');
      this.timer = setTimeout(() => this.reopen(), PING_EVERY_MS);
    }, PING_EVERY_MS);
  }
}
