import { Injectable } from '@nestjs/common';
import { MessageLog } from '../../../conversations/message-log';
import { Database, type Tx } from '../../../platform/database/database';
import type { ChannelContext } from '../../adapter/adapter';
import type { OutboundPart, SendResult } from '../../adapter/outbound';
import type { EmailSettings } from '../email-settings';
import { mails } from '../email.tables';
import { MailLedger } from '../mail-ledger';
import { continueThread, newMessageId, replyContextOf } from '../thread-rules';
import { MailSender } from './mail-sender';

/** Sends the replies of an e-mail channel's conversations. */
@Injectable()
export class ConversationMail {
  constructor(
    private readonly database: Database,
    private readonly ledger: MailLedger,
    private readonly sender: MailSender,
    private readonly log: MessageLog,
  ) {}

  async send(part: OutboundPart, context: ChannelContext<EmailSettings>): Promise<SendResult> {
    const { db } = this.database;
    const { orgId, channelId, settings } = context;
    const { id, conversationId, text, files } = part;
    const to = part.to.id;
    const cc = (part.extras.email?.cc ?? []).filter(
      (one) => one !== to && one !== settings.address,
    );
    const automatic = part.sender !== 'agent';
    const messageId = newMessageId(id, settings.address);
    const thread = continueThread(part.to.context, part.extras.email?.subject);

    const row = { id, orgId, channelId, messageId, correspondent: to, cc, automatic };
    if (automatic) await this.ledger.checkAutomaticCap(db, row);
    await db
      .insert(mails)
      .values({
        ...row,
        threadKind: 'conversation',
        threadId: conversationId,
        createdAt: context.now(),
      })
      .onConflictDoNothing();
    const mail = { ...thread, messageId, to, cc, text, files, automatic };
    const refused = await this.sender.send(context, mail);
    if (refused.length > 0) {
      await this.database.transaction((tx) => this.noteMissedCopy(tx, conversationId, refused));
    }
    const replyContext = replyContextOf(thread.subject, [...thread.references, messageId]);
    return { providerIds: [messageId], replyContext };
  }

  /** The customer has the mail, so it has not failed; the team is told in the thread. */
  async noteMissedCopy(tx: Tx, conversationId: string, missed: string[]): Promise<void> {
    const addresses = missed.join(', ');
    const event = { kind: 'cc_failed', params: { addresses } };
    await this.log.record(tx, conversationId, event, `The copy to ${addresses} did not arrive`);
  }
}
