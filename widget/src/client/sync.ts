import type { Frame } from '@contact-center/contract/socket';
import type { VisitorChat, VisitorServerEvents } from '@contact-center/contract/visitor-chat';
import { backoffDelay } from './backoff';
import { isRefusal } from './chat-error';
import { ChatSocket } from './chat-socket';
import type { Store } from './state';
import type { Thread } from './thread';
import type { VisitorApi } from './visitor-api';

/** The place in the queue moves with other people's chats, of which the socket says nothing. */
const QUEUED_REFRESH_MS = 10_000;
/** Some proxies let no socket through. */
const SOCKETLESS_REFRESH_MS = 3000;
const IDLE_REFRESH_MS = 60_000;
const TYPING_SHOWN_MS = 6000;

/** Keeps the state equal to the server's: by the socket, and by fetching whenever in doubt. */
export class Sync {
  readonly socket: ChatSocket;
  private token: string | null = null;
  private configAt = 0;
  private failures = 0;
  private running = false;
  private wantedAgain = false;
  private stopped = false;
  private timer?: ReturnType<typeof setTimeout>;
  private typingTimer?: ReturnType<typeof setTimeout>;

  constructor(
    server: string,
    private readonly api: VisitorApi,
    private readonly store: Store,
    private readonly thread: Thread,
  ) {
    this.socket = new ChatSocket(
      server,
      (frame) => this.apply(frame),
      () => void this.refresh(),
    );
  }

  async refresh(): Promise<void> {
    this.wantedAgain = this.running;
    if (this.running || this.stopped) return;
    clearTimeout(this.timer);
    this.running = true;
    const delay = await this.fetchState().then(
      () => this.succeeded(),
      (error) => this.failed(error),
    );
    this.running = false;
    if (this.wantedAgain) await this.refresh();
    else if (!this.stopped && (this.token || this.failures > 0)) {
      this.timer = setTimeout(() => void this.refresh(), delay);
    }
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
    clearTimeout(this.typingTimer);
    this.socket.close();
  }

  private async fetchState(): Promise<void> {
    if (Date.now() - this.configAt >= IDLE_REFRESH_MS) {
      this.store.set({ config: await this.api.config() });
      this.configAt = Date.now();
    }
    if (!(await this.api.knownToken())) return;
    const { profile, conversation } = await this.api.call<VisitorChat>('GET', '/chat');
    const token = await this.api.knownToken();
    if (token !== this.token) this.thread.reset();
    this.token = token;
    if (conversation) await this.thread.catchUp().catch((error) => this.startOver(error));
    this.store.set({ profile, conversation });
    if (token && !this.stopped) this.socket.open(token);
  }

  /** The conversation that the thread had reached was erased, and the visitor has begun anew. */
  private async startOver(error: unknown): Promise<void> {
    if (!isRefusal(error) || error.status !== 404) throw error;
    this.socket.close();
    this.thread.reset();
    this.store.set({ messages: [] });
    await this.thread.catchUp();
  }

  private succeeded(): number {
    this.failures = 0;
    const { online, outgoing } = this.store.state;
    // While messages wait, only the outbox can tell that they get through again.
    this.store.set({ loaded: true, online: online || outgoing.length === 0, unavailable: null });
    const state = this.store.state.conversation?.state ?? 'closed';
    if (state !== 'closed' && !this.socket.isLive) return SOCKETLESS_REFRESH_MS;
    return state === 'queued' ? QUEUED_REFRESH_MS : IDLE_REFRESH_MS;
  }

  private failed(error: unknown): number {
    if (isRefusal(error) && error.status !== 429) {
      this.socket.close();
      this.store.set({ unavailable: error });
      return IDLE_REFRESH_MS;
    }
    this.store.set({ online: false });
    return backoffDelay(this.failures++);
  }

  private apply(frame: Frame<VisitorServerEvents>): void {
    if (frame.event === 'ready' || frame.event === 'changed') void this.refresh();
    if (frame.event === 'typing') this.showTyping(true);
    if (frame.event === 'message') {
      if (frame.data.sender === 'agent') this.showTyping(false);
      this.thread.add([frame.data]);
    }
  }

  private showTyping(agentTyping: boolean): void {
    clearTimeout(this.typingTimer);
    this.store.set({ agentTyping });
    if (agentTyping) this.typingTimer = setTimeout(() => this.showTyping(false), TYPING_SHOWN_MS);
  }
}
