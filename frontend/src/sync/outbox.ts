import { createStore } from 'zustand/vanilla';
import type { LocalFile, OutboxItem, OutboxPorts, WriteKind } from './outbox-types';

const MAX_TRIES = 3;

interface OutboxState {
  items: OutboxItem[];
  /** The uploaded share of each file that is on its way, by file id. */
  progress: Record<string, number>;
}

/** One signed-in period. Work that outlives it must not touch the next person's items. */
interface Account {
  prefix: string;
  loaded: boolean;
  busyLanes: Set<string>;
}

/** Writes that must reach the server exactly once, kept on the device until they have. */
export class Outbox {
  readonly store = createStore<OutboxState>(() => ({ items: [], progress: {} }));
  private readonly kinds = new Map<string, WriteKind<never>>();
  private account?: Account;
  private online = false;

  constructor(private readonly ports: OutboxPorts) {}

  /** Returns the function that queues such a write; it resolves once the write is on disk. */
  register<Payload>(kind: WriteKind<Payload>) {
    this.kinds.set(kind.name, kind);
    this.pump();
    return (lane: string, payload: Payload, files: LocalFile[] = []) =>
      this.add(kind.name, lane, payload, files);
  }

  async open(accountId: string): Promise<void> {
    this.close();
    // A key per item, so that two browser tabs never overwrite each other's messages.
    const account = { prefix: `outbox:${accountId}:`, loaded: false, busyLanes: new Set<string>() };
    this.account = account;
    const { storage } = this.ports;
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(account.prefix));
    const texts = await Promise.all(keys.map((key) => storage.getItem(key)));
    if (this.account !== account) return;
    account.loaded = true;
    this.show(texts.flatMap((text) => (text ? [JSON.parse(text) as OutboxItem] : [])));
  }

  close(): void {
    this.account = undefined;
    this.store.setState({ items: [], progress: {} });
  }

  setOnline(online: boolean): void {
    this.online = online;
    this.pump();
  }

  retry(id: string): void {
    if (this.find(id)?.state !== 'failed') return;
    this.change(id, { state: 'sending', tries: 0, error: null });
    this.pump();
  }

  /** Drops an item: the user gave it up, or the server is known to have it. */
  remove(id: string): void {
    const item = this.find(id);
    if (!item || !this.account) return;
    this.store.setState({ items: this.items.filter((other) => other !== item) });
    // Should this fail, the item is sent again after a restart, and the server knows the repeat.
    void this.ports.storage
      .removeItem(this.account.prefix + id)
      .then(() => Promise.all(item.files.map(this.ports.forgetFile)))
      .catch(console.warn);
  }

  private get items(): OutboxItem[] {
    return this.store.getState().items;
  }

  private find(id: string): OutboxItem | undefined {
    return this.items.find((item) => item.id === id);
  }

  private async add(kind: string, lane: string, payload: unknown, files: LocalFile[]) {
    const account = this.account;
    if (!account) throw new Error('The outbox is closed');
    const item: OutboxItem = {
      id: this.ports.newId(),
      kind,
      lane,
      payload,
      files,
      uploaded: [],
      state: 'sending',
      tries: 0,
      error: null,
      // Never behind an earlier item, even when the device's clock is set back.
      queuedAt: Math.max(this.ports.now(), (this.items.at(-1)?.queuedAt ?? 0) + 1),
    };
    await this.ports.storage.setItem(account.prefix + item.id, JSON.stringify(item));
    if (this.account === account) this.show([item]);
    return item.id;
  }

  private show(added: OutboxItem[]): void {
    const items = [...this.items, ...added.filter((item) => !this.find(item.id))];
    this.store.setState({ items: items.sort((a, b) => a.queuedAt - b.queuedAt) });
    this.pump();
  }

  private change(id: string, changes: Partial<OutboxItem>): void {
    const item = this.find(id);
    if (!item || !this.account) return;
    const changed = { ...item, ...changes };
    this.store.setState({ items: this.items.map((other) => (other === item ? changed : other)) });
    this.ports.storage
      .setItem(this.account.prefix + id, JSON.stringify(changed))
      .catch(console.warn);
  }

  private pump(): void {
    const account = this.account;
    if (!account?.loaded || !this.online) return;
    for (const item of this.items) {
      const kind = this.kinds.get(item.kind);
      if (!kind || item.state === 'failed' || account.busyLanes.has(item.lane)) continue;
      account.busyLanes.add(item.lane);
      void this.attempt(account, kind, item).finally(() => {
        account.busyLanes.delete(item.lane);
        this.pump();
      });
    }
  }

  private async attempt(account: Account, kind: WriteKind<never>, item: OutboxItem) {
    const isWanted = () => this.account === account && this.find(item.id) !== undefined;
    try {
      const attachments = [...item.uploaded];
      for (const file of item.files.slice(attachments.length)) {
        attachments.push(await this.upload(file));
        if (!isWanted()) return;
        this.change(item.id, { uploaded: [...attachments] });
      }
      await kind.send(item.payload as never, { clientId: item.id, attachments });
      if (isWanted()) this.remove(item.id);
    } catch (error) {
      if (isWanted()) await this.countFailure(item, error);
    }
  }

  private async upload(file: LocalFile) {
    try {
      return await this.ports.upload(file, (share) =>
        this.store.setState(({ progress }) => ({ progress: { ...progress, [file.id]: share } })),
      );
    } finally {
      this.store.setState(({ progress: { [file.id]: _ended, ...progress } }) => ({ progress }));
    }
  }

  private async countFailure(item: OutboxItem, error: unknown): Promise<void> {
    const { cause, message } = this.ports.describeFailure(error);
    const tries = cause === 'signed_out' ? item.tries : item.tries + 1;
    if (cause === 'refused' || tries >= MAX_TRIES) {
      // Retry uploads afresh: the server does not keep unused files for ever.
      return this.change(item.id, { state: 'failed', tries, error: message, uploaded: [] });
    }
    this.change(item.id, { tries });
    await this.ports.pause(tries);
  }
}
