import { Injectable, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { found } from '../../platform/errors';
import { AddressGuard } from '../../platform/outbound/address-guard';
import type { ChannelAdapter, ChannelContext } from '../adapter/adapter';
import type { Connection, ConnectionListener } from '../adapter/adapter';
import type { Capabilities } from '../adapter/capabilities';
import type { OutboundPart, SendResult } from '../adapter/outbound';
import { MB } from '../adapter/setting-fields';
import { ChannelDirectory } from '../channel-directory';
import { ChannelRegistry } from '../channel-registry';
import { guardedHosts } from '../guarded-host';
import type { EmailSettings } from './email-settings';
import { emailSetup } from './email-setup';
import { MailIntake } from './inbound/mail-intake';
import { MailOpener } from './inbound/mail-opener';
import { ConversationMail } from './outbound/conversation-mail';
import { openFolder } from './transport/imap-client';
import { MailboxReader } from './transport/mailbox-reader';
import { SmtpSender } from './transport/smtp-sender';

type Context = ChannelContext<EmailSettings>;

@Injectable()
export class EmailAdapter
  implements ChannelAdapter<EmailSettings>, OnModuleInit, OnApplicationShutdown
{
  readonly type = 'email';
  readonly setup = emailSetup;
  readonly capabilities: Capabilities = {
    text: { limit: 100_000, unit: 'utf16' },
    // Encoding adds a third, and most servers stop at 25 MB.
    files: [{ types: /./, maxBytes: 18 * MB }],
    filesWithText: true,
    receipts: [],
    botOffByDefault: true,
    writeFirstTo: 'email',
  };
  private readonly opener = new MailOpener();

  constructor(
    private readonly registry: ChannelRegistry,
    private readonly directory: ChannelDirectory,
    private readonly intake: MailIntake,
    private readonly replies: ConversationMail,
    private readonly guard: AddressGuard,
  ) {}

  onModuleInit(): void {
    this.registry.register(this);
  }

  onApplicationShutdown(): Promise<void> {
    return this.opener.close();
  }

  send(part: OutboundPart, context: Context): Promise<SendResult> {
    return this.replies.send(part, context);
  }

  async test(context: Context): Promise<string> {
    (await openFolder(context, guardedHosts(this.guard))).client.close();
    await new SmtpSender(context, guardedHosts(this.guard)).verify();
    return context.settings.address;
  }

  async connect(context: Context, listener: ConnectionListener): Promise<Connection> {
    const channel = async () => found(await this.directory.find(context.channelId), 'Channel');
    const { createdAt } = await channel();
    const folder = await openFolder(context, guardedHosts(this.guard));
    return MailboxReader.start(folder, context, createdAt, {
      mail: async (source, isCutShort) =>
        this.intake.receive(await channel(), await this.opener.open(source, isCutShort)),
      lost: (error) => listener.lost(error),
    });
  }
}
