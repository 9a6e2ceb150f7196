import type { Socket } from 'node:net';
import type { PDU } from 'smpp';
import type { ChannelContext } from '../../adapter/adapter';
import type { SmsSettings } from '../sms-settings';
import { readDelivered, type SmsPiece, type SmsReceipt } from './deliveries';
import { SmppSender } from './smpp-sender';
import { SmppSession, type SmppTiming } from './smpp-session';
import { TextAssembler, type InboundText } from './text-assembler';

const SWEEP_MS = 30_000;

/** The carrier is answered once a handler resolves. A text may be handed over more than once. */
export interface LinkHandlers {
  text(text: InboundText): Promise<void>;
  receipt(receipt: SmsReceipt): Promise<void>;
  lost(error: unknown): void;
  failed(error: unknown): void;
}

/** A two-way link to a carrier, in whole texts and receipts. */
export class SmppLink {
  readonly sender: SmppSender;
  private readonly session: SmppSession;
  private readonly assembler: TextAssembler;
  private readonly receipts = new Set<Promise<void>>();
  private texts = Promise.resolve();
  private sweeper?: NodeJS.Timeout;

  constructor(
    socket: Socket,
    private readonly context: Pick<ChannelContext<SmsSettings>, 'settings' | 'memory' | 'now'>,
    private readonly handlers: LinkHandlers,
    timing?: SmppTiming,
  ) {
    this.session = new SmppSession(
      socket,
      { delivered: (pdu, answer) => this.take(pdu, answer), lost: (error) => handlers.lost(error) },
      timing,
    );
    this.sender = new SmppSender(this.session, context.settings);
    this.assembler = new TextAssembler(context.memory, context.settings.alphabet, () =>
      context.now(),
    );
  }

  get isOpen(): boolean {
    return this.session.isOpen;
  }

  async open(): Promise<void> {
    await this.session.bind(this.context.settings);
    this.inOrder(() => this.sweep());
    this.sweeper = setInterval(() => this.inOrder(() => this.sweep()), SWEEP_MS).unref();
  }

  async close(): Promise<void> {
    clearInterval(this.sweeper);
    await Promise.all([this.texts, ...this.receipts]);
    await this.session.close();
    await Promise.all([this.texts, ...this.receipts]);
  }

  private take(pdu: PDU, answer: (stored: boolean) => void): void {
    const delivered = readDelivered(pdu, this.context.settings.receiptIds);
    const refuse = (error: unknown) => {
      answer(false);
      this.handlers.failed(error);
    };
    if (!delivered) return answer(true);
    if (delivered.kind === 'piece') {
      return this.inOrder(() => this.store(delivered, () => answer(true)).catch(refuse));
    }
    const handled = this.handlers.receipt(delivered).then(() => answer(true), refuse);
    this.receipts.add(handled);
    void handled.then(() => this.receipts.delete(handled));
  }

  private async store(piece: SmsPiece, acknowledge: () => void): Promise<void> {
    // Unanswered, it comes again on the next bind.
    if (!this.isOpen) return;
    const text = await this.assembler.add(piece);
    if (text) await this.handlers.text(text);
    acknowledge();
    if (!text) return;
    this.assembler.markAcknowledged(text.id);
    void this.session.ping().then((wasRead) => {
      if (wasRead) this.inOrder(() => this.assembler.forget(text.id));
    });
  }

  private async sweep(): Promise<void> {
    for (const text of await this.assembler.overdue()) {
      await this.handlers.text(text);
      await this.assembler.forget(text.id);
    }
  }

  private inOrder(work: () => Promise<void>): void {
    this.texts = this.texts.then(work).catch((error: unknown) => this.handlers.failed(error));
  }
}
