import { Injectable } from '@nestjs/common';
import { AddressGuard } from '../../../platform/outbound/address-guard';
import { ChannelError } from '../../adapter/channel-error';
import type { OutboundFile } from '../../adapter/outbound';
import { guardedHosts } from '../../guarded-host';
import type { MailContext } from '../transport/mail-login';
import { SmtpSender } from '../transport/smtp-sender';

export interface OutgoingMail {
  messageId: string;
  /** The thread so far, oldest first. */
  references: string[];
  to: string;
  cc: string[];
  subject: string;
  text: string;
  files: Pick<OutboundFile, 'name' | 'contentType' | 'read'>[];
  automatic: boolean;
}

const AUTOMATIC_HEADERS = { 'Auto-Submitted': 'auto-replied', 'X-Auto-Response-Suppress': 'All' };
const mailbox = (address: string, name = '') => ({ address, name });

@Injectable()
export class MailSender {
  constructor(private readonly guard: AddressGuard) {}

  /** Gives the Cc addresses that the server refused. */
  async send(context: MailContext, mail: OutgoingMail): Promise<string[]> {
    const { messageId, references, subject, text } = mail;
    const attachments = await Promise.all(
      mail.files.map(async (file) => ({
        filename: file.name,
        contentType: file.contentType,
        content: await file.read(),
      })),
    );
    const refused = await new SmtpSender(context, guardedHosts(this.guard)).send({
      ...{ messageId, subject, text, attachments },
      from: mailbox(context.settings.address, context.settings.senderName),
      to: mailbox(mail.to),
      cc: mail.cc.map((address) => mailbox(address)),
      date: context.now(),
      inReplyTo: references.at(-1),
      // Our own id comes back in the answer's References even if a relay replaces the Message-ID.
      references: references.toSpliced(-1, 0, messageId),
      headers: mail.automatic ? AUTOMATIC_HEADERS : undefined,
    });
    if (refused.includes(mail.to)) throw new ChannelError('permanent', 'unreachable', mail.to);
    return refused;
  }
}
