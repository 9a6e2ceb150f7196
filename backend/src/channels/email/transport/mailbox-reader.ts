import { DAY, SECOND } from '../../../platform/clock';
import { ChannelError } from '../../adapter/channel-error';
import { explainImapError, type OpenFolder } from './imap-client';
import type { MailContext } from './mail-login';

/** Above what mail providers carry. Of a larger mail, only this much is read. */
const MAX_MAIL_BYTES = 50 * 1024 * 1024;
const POLL_MS = 60_000;
const MEMORY_KEY = 'position';

interface Position {
  /** Names the address and folder. */
  mailbox: string;
  uidValidity: string;
  lastUid: number;
  /** When the last mail read had arrived, or else where reading began. */
  arrivedAt: number;
}

export interface MailboxListener {
  /** Resolves once the mail is stored. After a crash, the last one may come again. */
  mail(source: Buffer, isCutShort: boolean): Promise<void>;
  lost(error: unknown): void;
}

/** Hands over each new mail of a folder, oldest first, and remembers how far it got. */
export class MailboxReader {
  private reading?: Promise<void>;
  private hasNews = false;
  private closed = false;
  private readonly poll: NodeJS.Timeout;

  private constructor(
    private readonly open: OpenFolder,
    private readonly context: MailContext,
    private readonly listener: MailboxListener,
    private position: Position,
  ) {
    open.client.on('exists', () => this.read());
    open.client.on('close', () => this.fail(new ChannelError('retry', 'unavailable', 'IMAP')));
    // Some servers announce nothing, and a link can die in silence.
    this.poll = setInterval(() => this.read(), POLL_MS).unref();
    this.read();
  }

  /** On its first start, it reads the mail that has arrived `since`. */
  static async start(
    open: OpenFolder,
    context: MailContext,
    since: Date,
    listener: MailboxListener,
  ) {
    try {
      const position = await resume(open, context, since);
      await context.memory.update(MEMORY_KEY, () => position);
      return new MailboxReader(open, context, listener, position);
    } catch (error) {
      open.client.close();
      throw explainImapError(error);
    }
  }

  async close(): Promise<void> {
    this.closed = true;
    clearInterval(this.poll);
    this.open.client.close();
    await this.reading;
  }

  private read(): void {
    this.hasNews = true;
    this.reading ??= this.readWhileNews().catch((error: unknown) => this.fail(error));
  }

  private async readWhileNews(): Promise<void> {
    do {
      this.hasNews = false;
      await this.readNew();
    } while (this.hasNews && !this.closed);
    this.reading = undefined;
  }

  private async readNew(): Promise<void> {
    const { client } = this.open;
    const { lastUid } = this.position;
    await client.noop();
    const listed = await client.fetchAll(
      `${lastUid + 1}:*`,
      { size: true, internalDate: true },
      { uid: true },
    );
    // `n:*` lists the newest mail even when its UID is below n.
    const news = listed.filter(({ uid }) => uid > lastUid).sort((a, b) => a.uid - b.uid);
    for (const { uid, size = 0, internalDate } of news) {
      const query = { source: { maxLength: MAX_MAIL_BYTES } };
      const fetched = await client.fetchOne(String(uid), query, { uid: true });
      if (this.closed) return;
      // No source means that someone has deleted it meanwhile.
      if (fetched && fetched.source)
        await this.listener.mail(fetched.source, size > MAX_MAIL_BYTES);
      const arrivedAt = Math.max(this.position.arrivedAt, timeOf(internalDate));
      this.position = { ...this.position, lastUid: uid, arrivedAt };
      await this.context.memory.update(MEMORY_KEY, () => this.position);
    }
  }

  private fail(error: unknown): void {
    if (this.closed) return;
    this.closed = true;
    this.listener.lost(explainImapError(error));
  }
}

const timeOf = (date: Date | string | undefined) => new Date(date ?? 0).getTime() || 0;

/** The UID just below the first mail that arrived at this time or later. */
async function uidBefore({ client, folder }: OpenFolder, time: number): Promise<number> {
  if (folder.exists === 0) return 0;
  // A search goes by whole days, in the server's own time zone.
  const recent = await client.search({ since: new Date(time - DAY) }, { uid: true });
  if (!recent) throw new ChannelError('retry', 'unavailable', 'IMAP: the search failed');
  const listed = await client.fetchAll(
    `${recent[0] ?? '*'}:*`,
    { internalDate: true },
    { uid: true },
  );
  const first = listed.find(({ internalDate }) => timeOf(internalDate) >= time);
  return first ? first.uid - 1 : (listed.at(-1)?.uid ?? 0);
}

async function resume(open: OpenFolder, context: MailContext, since: Date): Promise<Position> {
  const mailbox = `${context.settings.address} ${context.settings.folder}`;
  const uidValidity = String(open.folder.uidValidity);
  const known = await context.memory.read<Position>(MEMORY_KEY);
  if (known?.mailbox === mailbox && known.uidValidity === uidValidity) return known;

  // The folder is new to us, or the server has renumbered it. Copies are dropped when stored.
  const start = Math.floor((known ? context.now() : since).getTime() / SECOND) * SECOND;
  const arrivedAt = known?.mailbox === mailbox ? known.arrivedAt : start;
  return { mailbox, uidValidity, arrivedAt, lastUid: await uidBefore(open, arrivedAt) };
}
