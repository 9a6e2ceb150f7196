import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { conversations } from '../../../conversations/conversations.tables';
import { MailForTicket } from '../../../conversations/customer-mail.events';
import { identities } from '../../../customers/customers.tables';
import { Identities } from '../../../customers/identities.service';
import { Clock } from '../../../platform/clock';
import { Database, lockName } from '../../../platform/database/database';
import { Events } from '../../../platform/events/events';
import { Files } from '../../../platform/files/files.service';
import { about } from '../../adapter/events';
import { ChannelDirectory } from '../../channel-directory';
import { ChannelHealth } from '../../channel-health';
import { channels, type ChannelRow } from '../../channels.tables';
import { ChannelIntake } from '../../inbound/channel-intake';
import { InboundMedia } from '../../inbound/inbound-media';
import type { EmailSettings } from '../email-settings';
import { mails, type MailRow } from '../email.tables';
import { MailLedger } from '../mail-ledger';
import { ConversationMail } from '../outbound/conversation-mail';
import { RequestedMail } from '../outbound/requested-mail';
import { bounceError } from '../reading/filters/verdict';
import type { ReadMail } from '../reading/read-mail';
import { joinedMail, replyContextOf } from '../thread-rules';
import { arrivalOf, messageOf, type Arrival } from './arrival';

const isOurs = ({ fingerprint }: MailRow) => fingerprint === null;

/** Takes each mail to where it belongs: a ticket, a conversation, or the mail that it reports on. */
@Injectable()
export class MailIntake {
  constructor(
    private readonly database: Database,
    private readonly directory: ChannelDirectory,
    private readonly intake: ChannelIntake,
    private readonly health: ChannelHealth,
    private readonly media: InboundMedia,
    private readonly identities: Identities,
    private readonly ledger: MailLedger,
    private readonly requested: RequestedMail,
    private readonly replies: ConversationMail,
    private readonly files: Files,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  /** Safe to repeat. */
  async receive(channel: ChannelRow, mail: ReadMail): Promise<void> {
    const { verdict, messageId } = mail;
    if (verdict.kind === 'delay' || verdict.kind === 'report') return;
    const ids = messageId ? [messageId, ...mail.ancestors] : mail.ancestors;
    const known = await this.ledger.withIds(this.database.db, channel.orgId, ids);
    if (verdict.kind === 'bounce') return this.bounce(channel, known.find(isOurs), verdict);
    // Our own mail, come back through a list or a forwarding rule.
    if (known.some((one) => isOurs(one) && one.messageId === messageId)) return;

    const { address, opensTickets } = this.directory.settingsOf<EmailSettings>(channel);
    const arrival = arrivalOf(mail, address);
    const ancestors = known.filter((one) => one.messageId !== messageId);
    const joined = joinedMail(ancestors, arrival.writer.address);
    if (joined?.threadKind === 'ticket') return this.toTicket(channel, arrival, joined.threadId);
    if (joined && (await this.toThread(arrival, joined))) return;
    if (!opensTickets) return this.toConversation(channel, arrival, arrival.writer.address);
    if (!arrival.isAutoReply) return this.toTicket(channel, arrival, null);
  }

  /** False if the conversation is gone. It may be a web chat, whose visitor had left. */
  private async toThread(arrival: Arrival, joined: MailRow): Promise<boolean> {
    const [thread] = await this.database.db
      .select({ channel: channels, externalId: identities.externalId })
      .from(conversations)
      .innerJoin(identities, eq(identities.id, conversations.identityId))
      .innerJoin(channels, eq(channels.id, conversations.channelId))
      .where(eq(conversations.id, joined.threadId));
    if (!thread) return false;
    const { channel, externalId: senderId } = thread;
    if (channel.type === 'email') await this.toConversation(channel, arrival, senderId);
    else
      await this.intake.receive(channel, [
        { ...messageOf(arrival, joined.correspondent), senderId },
      ]);
    return true;
  }

  private toConversation(channel: ChannelRow, arrival: Arrival, customer: string): Promise<void> {
    const { subject, ancestors, messageId } = arrival.mail;
    const references = [...ancestors.toReversed(), ...(messageId ? [messageId] : [])];
    const replyContext = replyContextOf(subject, references);
    return this.intake.receive(channel, [{ ...messageOf(arrival, customer), replyContext }]);
  }

  private async toTicket(channel: ChannelRow, arrival: Arrival, ticketId: string | null) {
    const { id: channelId, orgId, departmentId } = channel;
    const { mail, writer: from, cc, automatic } = arrival;
    const { fingerprint, messageId, subject, quotedText } = mail;
    const { attachments, media } = await this.media.prepare(channel, mail.files);
    const fileIds = attachments.map(({ id }) => id);
    const text = media
      ? `${mail.text}\n\n[A file was empty or too large; see the mailbox.]`
      : mail.text;
    await this.database.transaction(async (tx) => {
      await lockName(tx, `mail ${orgId} ${fingerprint}`);
      const isCopy = and(eq(mails.orgId, orgId), eq(mails.fingerprint, fingerprint));
      if (await tx.$count(mails, isCopy)) return;
      const contact = {
        externalId: from.address,
        name: from.name || from.address,
        email: from.address,
      };
      const { customerId } = await this.identities.lock(tx, channel, contact);
      await this.files.attach(tx, orgId, channelId, fileIds);
      const { filedTicketId } = await this.events.emit(
        tx,
        new MailForTicket({
          ...{ orgId, channelId, departmentId, customerId, ticketId },
          ...{ from, cc, subject, text, quotedText, fileIds, automatic },
        }),
      );
      if (!filedTicketId) throw new Error('No ticket took the mail');
      await tx.insert(mails).values({
        ...{ orgId, channelId, messageId, fingerprint, cc, automatic: false },
        ...{ threadKind: 'ticket', threadId: filedTicketId, correspondent: from.address },
        createdAt: this.clock.now(),
      });
    });
    await this.health.sawMessage(channelId);
  }

  private async bounce(
    channel: ChannelRow,
    sent: MailRow | undefined,
    { recipients, reason }: Extract<ReadMail['verdict'], { kind: 'bounce' }>,
  ): Promise<void> {
    if (!sent?.messageId) return;
    const error = bounceError(reason);
    const missedOnlyCopies =
      recipients.length > 0 && recipients.every((one) => sent.cc.includes(one));
    if (missedOnlyCopies) {
      if (sent.ref) return;
      const missed = [...new Set(recipients)];
      return this.database.transaction((tx) =>
        this.replies.noteMissedCopy(tx, sent.threadId, missed),
      );
    }
    if (sent.ref) {
      return this.database.transaction((tx) => this.requested.settle(tx, sent, 'failed', error));
    }
    // Naming the part also settles a send that had timed out.
    const failure = { targetId: sent.messageId, partId: sent.id, error };
    const sentBy = (sent.channelId && (await this.directory.find(sent.channelId))) || channel;
    await this.intake.receive(sentBy, [
      { ...about(sent.correspondent), kind: 'bounce', state: 'failed', ...failure },
    ]);
  }
}
