import { ReplaySubject } from 'rxjs';
import type { SmppLink } from './smpp/smpp-link';

export interface Dispatch {
  to: string;
  text: string;
  /** Runs at the last moment before it leaves; false holds it back. */
  claim(): Promise<boolean>;
  /** One of these runs after a claim. Receipts wait for it, so that they find their message. */
  sent(providerIds: string[]): Promise<void>;
  failed(error: unknown): Promise<void>;
}

/** An SMS channel's open link, for sending outside conversations. */
export class CarrierLink {
  private readonly unrecorded = new Set<Promise<unknown>>();
  private closing = false;
  readonly closed = new ReplaySubject<void>(1);

  constructor(
    readonly channelId: string,
    /** About what it can send in a second. */
    readonly appetite: number,
    private readonly link: SmppLink,
  ) {}

  get isOpen(): boolean {
    return !this.closing && this.link.isOpen;
  }

  async dispatch(message: Dispatch): Promise<void> {
    let isClaimed = false;
    const claim = async () => {
      if (!this.isOpen) return false;
      this.unrecorded.add(ended);
      return (isClaimed = await message.claim());
    };
    const recorded = this.link.sender.send(message.to, message.text, claim).then(
      (ids) => (isClaimed ? message.sent(ids) : undefined),
      (error: Error) => (isClaimed ? message.failed(error) : Promise.reject(error)),
    );
    const ended: Promise<unknown> = recorded.catch(() => undefined);
    await recorded.finally(() => this.unrecorded.delete(ended));
  }

  /** Waits until all that has left so far is recorded. */
  async settled(): Promise<void> {
    await Promise.all(this.unrecorded);
  }

  async close(): Promise<void> {
    this.closing = true;
    this.closed.next();
    await this.settled();
    await this.link.close();
  }
}
