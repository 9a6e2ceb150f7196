import { buffer } from 'node:stream/consumers';
import { describeDelivery } from '@contact-center/contract/delivery-reasons';
import { storableText } from '@contact-center/contract/text';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { MailDelivery, MailRequested } from '../../../conversations/customer-mail.events';
import { Clock, MINUTE, SECOND } from '../../../platform/clock';
import { Settings } from '../../../platform/config/settings';
import { newId } from '../../../platform/database/columns';
import { Database, type Tx } from '../../../platform/database/database';
import { Events, OnEvent } from '../../../platform/events/events';
import { Files } from '../../../platform/files/files.service';
import { files as storedFiles } from '../../../platform/files/files.tables';
import { Job, Jobs, OnJob } from '../../../platform/jobs/jobs';
import { Lanes } from '../../../platform/jobs/lanes';
import { Mailer, type Mail } from '../../../platform/mail/mailer';
import { ChannelError } from '../../adapter/channel-error';
import { ChannelDirectory } from '../../channel-directory';
import { ChannelHealth } from '../../channel-health';
import type { ChannelRow } from '../../channels.tables';
import type { EmailSettings } from '../email-settings';
import { mails, type MailRow } from '../email.tables';
import { MailLedger } from '../mail-ledger';
import { newMessageId } from '../thread-rules';
import { explainSmtpError } from '../transport/smtp-sender';
import { MailSender } from './mail-sender';

const SendRequested = new Job<{ id: string; tries: number }>('mail.send-requested');
/** With the back-off below, a mail is tried for about four hours. */
const MAX_TRIES = 30;
const backOff = (tries: number) => Math.min(2 ** tries * SECOND, 10 * MINUTE);
const SENDS_PER_ORGANIZATION = 3;

type Content = NonNullable<MailRow['content']>;

/** Sends the mail that tickets and the web chat ask for, each at most once. */
@Injectable()
export class RequestedMail {
  private readonly lanes = new Lanes(SENDS_PER_ORGANIZATION);

  constructor(
    private readonly database: Database,
    private readonly directory: ChannelDirectory,
    private readonly health: ChannelHealth,
    private readonly ledger: MailLedger,
    private readonly sender: MailSender,
    private readonly mailer: Mailer,
    private readonly files: Files,
    private readonly settings: Settings,
    private readonly events: Events,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  @OnEvent(MailRequested)
  async queue(tx: Tx, { mail }: MailRequested): Promise<void> {
    const { orgId, thread, ref, channelId, automatic, subject, text, fileIds } = mail;
    const request = {
      ...{ channelId, automatic, state: 'queued' as const, content: { subject, text, fileIds } },
      correspondent: mail.to.toLowerCase(),
      cc: mail.cc ?? [],
      createdAt: this.clock.now(),
    };
    const [queued] = await tx
      .insert(mails)
      .values({ ...request, orgId, ref, threadKind: thread.kind, threadId: thread.id })
      .onConflictDoUpdate({
        target: mails.ref,
        // A retry gets a Message-ID of its own, so that the first try's bounce cannot fail it.
        set: { ...request, messageId: null },
        setWhere: inArray(mails.state, ['failed', 'unknown']),
      })
      .returning({ id: mails.id });
    if (queued) await this.jobs.enqueue(tx, SendRequested, { id: queued.id, tries: 0 });
  }

  @OnJob(SendRequested)
  async run(job: (typeof SendRequested)['payload']): Promise<void> {
    const { db } = this.database;
    const [mail] = await db.select().from(mails).where(eq(mails.id, job.id));
    const content = mail?.content;
    if (!content) return;
    // A process died while it was on its way.
    if (mail.state === 'sending') return this.finish(mail, 'unknown', describeDelivery('timedOut'));
    const lane = this.lanes.of(mail.orgId);
    if (lane.isFull) return this.jobs.comeBackTo(lane, SendRequested, job);

    try {
      await lane.run(() => this.send(mail, content));
    } catch (error) {
      if (!(error instanceof ChannelError)) throw error;
      const tries = job.tries + 1;
      if (error.kind === 'retry' && tries < MAX_TRIES) return this.postpone(mail, tries);
      return this.finish(mail, error.kind === 'unknown' ? 'unknown' : 'failed', error.message);
    }
    await this.finish(mail, 'sent', null);
  }

  /** Nothing follows a failure, and only a bounce follows anything else. */
  async settle(tx: Tx, mail: MailRow, state: MailDelivery['state'], error: string | null) {
    const { rowCount } = await tx
      .update(mails)
      .set({ state, content: null })
      .where(and(eq(mails.id, mail.id), ne(mails.state, 'failed')));
    if (!rowCount || !mail.ref) return;
    const thread = { kind: mail.threadKind, id: mail.threadId };
    const reason = error && storableText(error);
    await this.events.emit(tx, new MailDelivery(mail.orgId, thread, mail.ref, state, reason));
  }

  private finish(mail: MailRow, state: MailDelivery['state'], error: string | null) {
    return this.database.transaction((tx) => this.settle(tx, mail, state, error));
  }

  private postpone({ id }: MailRow, tries: number): Promise<void> {
    return this.database.transaction(async (tx) => {
      await tx.update(mails).set({ state: 'queued' }).where(eq(mails.id, id));
      const runAt = this.clock.in(backOff(tries));
      await this.jobs.enqueue(tx, SendRequested, { id, tries }, { runAt });
    });
  }

  private async send(mail: MailRow, { subject, text, fileIds = [] }: Content): Promise<void> {
    const { db } = this.database;
    const { id, orgId, correspondent: to, cc, automatic } = mail;
    if (automatic) await this.ledger.checkAutomaticCap(db, mail);
    const earlier = (await this.ledger.thread(db, mail.threadId, to)).filter(
      (one) => one.id !== id,
    );
    const channel = await this.channelFor(orgId, [...earlier, mail]);
    const files = await db
      .select()
      .from(storedFiles)
      .where(and(eq(storedFiles.orgId, orgId), inArray(storedFiles.id, fileIds)));
    const claim = (values: Partial<MailRow>) =>
      db
        .update(mails)
        .set({ ...values, state: 'sending' })
        .where(eq(mails.id, id));

    if (!channel) {
      const links = files.map((file) => this.settings.publicUrl + this.files.link(file).url);
      await claim({ channelId: null });
      return this.sendAsServer({ to, subject, text: [text, ...links].join('\n\n') });
    }
    const context = this.directory.contextOf<EmailSettings>(channel);
    const messageId = mail.messageId ?? newMessageId(newId(), context.settings.address);
    await claim({ channelId: channel.id, messageId });
    await this.sender
      .send(context, {
        ...{ messageId, to, cc, subject, text, automatic },
        references: earlier.flatMap((one) => one.messageId ?? []),
        files: files.map((file) => ({
          ...file,
          read: async () => buffer(await this.files.read(file.id)),
        })),
      })
      .catch(async (error: unknown) => {
        throw await this.health.failed(channel, error);
      });
  }

  /** The channel that the thread last used, if it still works; otherwise the first that does. */
  private async channelFor(orgId: string, thread: MailRow[]): Promise<ChannelRow | undefined> {
    const live = await this.directory.live({ type: 'email', orgId });
    const used = thread.flatMap(({ channelId }) => live.filter(({ id }) => id === channelId));
    return used.at(-1) ?? live[0];
  }

  private async sendAsServer(mail: Mail): Promise<void> {
    await this.mailer.send(mail).catch((error: Error) => {
      throw explainSmtpError(error, false);
    });
    // It was only printed for the operator.
    if (!this.settings.SMTP_URL) {
      throw new ChannelError('account', 'unavailable', 'there is no e-mail channel or SMTP_URL');
    }
  }
}
