import type { Attachment } from '@contact-center/contract/files';
import type { QuickReply } from '@contact-center/contract/messages';
import {
  PERSON_BUTTON,
  type LeftMessage,
  type VisitorMessage,
  type VisitorProfile,
} from '@contact-center/contract/visitor-chat';
import type { ChatOptions } from './options';
import { Outbox } from './outbox';
import { randomId } from './random-id';
import { Saved } from './saved';
import { EMPTY_DRAFT, Store, type ChatState, type OutgoingMessage } from './state';
import { Sync } from './sync';
import { Thread } from './thread';
import { VisitorApi } from './visitor-api';

const TYPING_EVERY_MS = 3000;

/** A customer's chat, free of any UI library: draw `state`, and call these methods. */
export class ChatClient {
  private readonly store = new Store();
  private readonly api: VisitorApi;
  private readonly thread: Thread;
  private readonly outbox: Outbox;
  private readonly sync: Sync;
  private typingSentAt = 0;

  constructor(private readonly options: ChatOptions) {
    const saved = new Saved(options);
    this.api = new VisitorApi(options, saved);
    this.thread = new Thread(this.api, this.store);
    this.outbox = new Outbox(this.store, saved, (message) => this.deliver(message));
    this.sync = new Sync(options.server, this.api, this.store, this.thread);
  }

  get state(): ChatState {
    return this.store.state;
  }

  /** Calls the listener after each change, until the returned function is called. */
  subscribe(listener: (state: ChatState) => void): () => void {
    return this.store.subscribe(listener);
  }

  async start(): Promise<void> {
    await this.outbox.restore();
    await this.wake();
  }

  /** Catches up at once. Call it on returning to the foreground or to the network. */
  async wake(): Promise<void> {
    await Promise.all([this.outbox.flush(), this.sync.refresh()]);
  }

  /** Final; unsent messages wait in the storage for the next client. */
  stop(): void {
    this.outbox.stop();
    this.sync.stop();
  }

  type(body: string): void {
    this.outbox.setDraft({ ...this.state.draft, body });
    if (body && Date.now() - this.typingSentAt > TYPING_EVERY_MS) {
      this.typingSentAt = Date.now();
      this.sync.socket.send('typing');
    }
  }

  /** Uploads a file and adds it to the draft. */
  async attach(file: Blob, name: string, onProgress?: (share: number) => void): Promise<void> {
    const attachment = await this.api.upload(file, name, onProgress);
    const { draft } = this.state;
    this.outbox.setDraft({ ...draft, attachments: [...draft.attachments, attachment] });
  }

  detach(attachmentId: string): void {
    const { draft } = this.state;
    const attachments = draft.attachments.filter(({ id }) => id !== attachmentId);
    this.outbox.setDraft({ ...draft, attachments });
  }

  /** Sends the draft. A refused message returns to it, with the reason in `state.refusal`. */
  send(): void {
    this.outbox.add({ ...this.state.draft, clientId: this.newId() });
    this.outbox.setDraft(EMPTY_DRAFT);
    this.typingSentAt = 0;
  }

  choose({ id, label }: QuickReply): void {
    this.outbox.add({ clientId: this.newId(), body: label, attachments: [], buttonId: id });
  }

  askForPerson(label = 'Talk to a person'): void {
    this.choose({ id: PERSON_BUTTON, label });
  }

  /** Tells the team that the customer has seen what is on screen. */
  async markRead(): Promise<void> {
    const { conversation } = this.state;
    const seq = this.unread().at(-1)?.seq;
    if (!conversation || !seq) return;
    await this.api.call('POST', '/read', { conversationId: conversation.id, seq });
    const current = this.state.conversation;
    if (current?.id !== conversation.id || current.visitorReadSeq >= seq) return;
    this.store.set({ conversation: { ...current, visitorReadSeq: seq } });
  }

  unread(): VisitorMessage[] {
    const { conversation, messages } = this.state;
    return messages.filter(
      ({ conversationId, seq, sender }) =>
        (sender === 'agent' || sender === 'bot') &&
        conversationId === conversation?.id &&
        seq > conversation.visitorReadSeq,
    );
  }

  loadEarlier(): Promise<void> {
    return this.thread.loadEarlier();
  }

  linkTo(attachment: Attachment): string {
    return this.options.server + attachment.url;
  }

  async introduce(details: { name?: string; email?: string }): Promise<void> {
    this.store.set({ profile: await this.api.call<VisitorProfile>('PUT', '/profile', details) });
  }

  /** Mails a code, with which `confirmEmail` turns on unread replies by e-mail. */
  async requestEmailCode(email: string): Promise<void> {
    await this.api.call('POST', '/email/code', { email, language: this.options.language });
  }

  async confirmEmail(code: string): Promise<void> {
    const profile = await this.api.call<VisitorProfile>('POST', '/email/confirm', { code });
    this.store.set({ profile });
  }

  /** Opens a ticket. Give the same `clientId` when trying again. */
  leaveMessage(message: { clientId: string; name?: string; email: string; body: string }) {
    const { language } = this.options;
    return this.api.call<LeftMessage>('POST', '/tickets', { ...message, language });
  }

  newId(): string {
    return this.options.randomId?.() ?? randomId();
  }

  private async deliver({ attachments, ...fields }: OutgoingMessage): Promise<void> {
    const stored = await this.api.call<VisitorMessage>('POST', '/messages', {
      ...fields,
      attachmentIds: attachments.map(({ id }) => id),
      language: this.options.language,
    });
    this.thread.add([stored]);
    const { conversation } = this.state;
    if (conversation?.id !== stored.conversationId || !this.sync.socket.isLive)
      void this.sync.refresh();
  }
}
