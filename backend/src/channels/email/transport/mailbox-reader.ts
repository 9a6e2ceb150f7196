import { ChannelError } from '../../adapter/channel-error';
import { explainImapError, type OpenFolder } from './imap-client';
import type { MailContext } from './mail-login';

/** Above what mail providers carry. Of a larger mail, only this much is read. */
export const MAX_MAIL_BYTES = 50 * 1024 * 1024;
const POLL_MS = 60_000;
const MEMORY_KEY = 'position';

interface Position {
  /** Names the address and folder. */
  mailbox: string;
  uidValidity: string;
  lastUid: number;
  /** When the last mail read had arrived, or else when we first looked. */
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

  static async start(open: OpenFolder, context: MailContext, listener: MailboxListener) {
    try {
      const known = await context.memory.read<Position>(MEMORY_KEY);
      const position = await resume(open, context, known);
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

async function resume(
  { client, folder }: OpenFolder,
  context: MailContext,
  known: Position | undefined,
): Promise<Position> {
  const { address, folder: folderName } = context.settings;
  const fresh = {
    mailbox: `${address} ${folderName}`,
    uidValidity: String(folder.uidValidity),
    // Some servers leave UIDNEXT out.
    lastUid: folder.uidNext ? folder.uidNext - 1 : await newestUid({ client, folder }),
    arrivedAt: Math.floor(context.now().getTime() / 1000) * 1000,
  };
  if (known?.mailbox !== fresh.mailbox) return fresh;
  if (known.uidValidity === fresh.uidValidity) return known;

  // The server has renumbered the folder. Go by arrival time; copies are dropped when stored.
  const all = folder.exists > 0 ? await client.fetchAll('1:*', { internalDate: true }) : [];
  const firstUnread = all.find(({ internalDate }) => timeOf(internalDate) >= known.arrivedAt);
  const lastUid = firstUnread ? firstUnread.uid - 1 : fresh.lastUid;
  return { ...fresh, lastUid, arrivedAt: known.arrivedAt };
}

async function newestUid({ client, folder }: OpenFolder): Promise<number> {
  const newest = folder.exists > 0 && (await client.fetchOne('*', { uid: true }));
  return newest ? newest.uid : 0;
}
