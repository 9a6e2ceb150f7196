import { COMMENT_BUTTON } from '@contact-center/contract/visitor-chat';
import { backoffDelay } from './backoff';
import { isRefusal, type ChatError } from './chat-error';
import type { Saved } from './saved';
import type { Draft, OutgoingMessage, Store } from './state';

const wasTyped = ({ buttonId }: OutgoingMessage) => !buttonId || buttonId === COMMENT_BUTTON;

/**
 * Sends in order, and keeps trying until the server stores or refuses a message. Each keeps its
 * client id, so one whose acknowledgement was lost is not stored twice.
 */
export class Outbox {
  private sending = false;
  private stopped = false;
  private failures = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly store: Store,
    private readonly saved: Saved,
    private readonly deliver: (message: OutgoingMessage) => Promise<void>,
  ) {}

  async restore(): Promise<void> {
    const draft = await this.saved.read('draft');
    const outgoing = await this.saved.read('outgoing');
    this.store.set({ ...(draft && { draft }), ...(outgoing && { outgoing }) });
  }

  setDraft(draft: Draft): void {
    this.store.set({ draft, refusal: null });
    void this.saved.update('draft', () => draft);
  }

  add(message: OutgoingMessage): void {
    this.store.set({ outgoing: [...this.store.state.outgoing, message], refusal: null });
    void this.saved.update('outgoing', (stored) => [...(stored ?? []), message]);
    void this.flush();
  }

  async flush(): Promise<void> {
    const [next] = this.store.state.outgoing;
    if (!next || this.sending || this.stopped) return;
    clearTimeout(this.timer);
    this.sending = true;
    try {
      await this.deliver(next);
      this.failures = 0;
      this.store.set({ online: true });
      this.remove([next]);
    } catch (error) {
      if (!isRefusal(error)) return this.retryLater();
      this.takeBack(error);
    } finally {
      this.sending = false;
    }
    await this.flush();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private retryLater(): void {
    this.store.set({ online: false });
    if (this.stopped) return;
    this.timer = setTimeout(() => void this.flush(), backoffDelay(this.failures++));
  }

  /** The messages behind a refused one go back too, so that none overtakes it. */
  private takeBack(refusal: ChatError): void {
    const { outgoing, draft } = this.store.state;
    const parts = [...outgoing.filter(wasTyped), draft];
    this.setDraft({
      body: parts.flatMap(({ body }) => body || []).join('\n'),
      attachments: parts.flatMap(({ attachments }) => attachments),
    });
    this.remove(outgoing);
    this.store.set({ refusal });
  }

  private remove(done: OutgoingMessage[]): void {
    const waits = (message: OutgoingMessage) =>
      !done.some(({ clientId }) => clientId === message.clientId);
    this.store.set({ outgoing: this.store.state.outgoing.filter(waits) });
    void this.saved.update('outgoing', (stored) => stored?.filter(waits) ?? []);
  }
}
