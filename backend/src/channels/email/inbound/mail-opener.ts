import { MINUTE, SECOND } from '../../../platform/clock';
import { Thread } from '../../../platform/thread';
import { MB } from '../../adapter/setting-fields';
import type { ReadMail } from '../reading/read-mail';
import type { MailTask } from './mail-thread';

/** Far more than any real mail takes, even on a busy machine. */
const timeAllowed = (bytes: number) => 20 * SECOND + Math.ceil(bytes / MB) * SECOND;

/**
 * Reads mails on a thread, for a time that is bounded by their size: anyone can send a mail, and
 * the MIME and HTML libraries are slow on some shapes.
 */
export class MailOpener {
  private readonly thread = new Thread<MailTask, ReadMail>(
    require.resolve('./mail-thread'),
    MINUTE,
  );

  /** A mail that cannot be read in time is attached as it came. */
  async open(
    source: Buffer,
    isCutShort: boolean,
    limitMs = timeAllowed(source.length),
  ): Promise<ReadMail> {
    const mail = await this.thread
      .run({ source, isCutShort }, limitMs)
      .catch(() => this.thread.run({ source, isCutShort, headersOnly: true }));
    // A Buffer crosses threads as a plain array of bytes.
    const files = mail.files.map((file) => ({ ...file, content: Buffer.from(file.content) }));
    return { ...mail, files };
  }

  close(): Promise<void> {
    return this.thread.close();
  }
}
