import type { Page } from '@contact-center/contract/api';
import type { Message, MessageQuery, NewMessage } from '@contact-center/contract/messages';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { ConversationStore } from '../../conversations/conversation-store';
import { toMessage } from '../../conversations/conversations.views';
import { Intake } from '../../conversations/intake.service';
import { MessageLog } from '../../conversations/message-log';
import { identities } from '../../customers/customers.tables';
import { isIdentity } from '../../customers/identities.service';
import { Database } from '../../platform/database/database';
import { wholeList } from '../../platform/database/paging';
import { found, unauthorized } from '../../platform/errors';
import { Files } from '../../platform/files/files.service';
import { Secrets } from '../../platform/secrets';
import { ChannelsService } from '../channels.service';
import type { ChannelRow } from '../channels.tables';

export interface Visitor {
  id: string;
  channel: ChannelRow;
}

/** A visitor is a signed token, so nothing is stored until they write. */
@Injectable()
export class Visitors {
  constructor(
    private readonly database: Database,
    private readonly channels: ChannelsService,
    private readonly intake: Intake,
    private readonly store: ConversationStore,
    private readonly log: MessageLog,
    private readonly files: Files,
    private readonly secrets: Secrets,
  ) {}

  async admit(channelId: string): Promise<{ token: string }> {
    await this.openChannel(channelId);
    return { token: this.secrets.issue('visitor', [channelId, randomUUID()]) };
  }

  async authenticate(token = ''): Promise<Visitor> {
    const claims = this.secrets.read<[string, string]>('visitor', token);
    if (!claims) throw unauthorized('unknown_visitor', 'Start the chat again');
    return { channel: await this.openChannel(claims[0]), id: claims[1] };
  }

  async send({ id, channel }: Visitor, { clientId, body }: NewMessage): Promise<Message> {
    const contact = { externalId: id, name: `Visitor ${id.slice(0, 4).toUpperCase()}` };
    const providerId = `${id}:${clientId}`;
    const { message } = await this.intake.receive({ channel, contact, body, clientId, providerId });
    return toMessage(message, this.files);
  }

  async list({ id, channel }: Visitor, query: MessageQuery): Promise<Page<Message>> {
    const { db } = this.database;
    const [identity] = await db.select().from(identities).where(isIdentity(channel.id, id));
    const [conversation] = identity ? await this.store.latestOf(db, identity.id) : [];
    return conversation ? this.log.page(conversation.id, query, 'customer') : wholeList([]);
  }

  private async openChannel(id: string): Promise<ChannelRow> {
    const channel = await this.channels.find(id);
    const isOpen = channel?.enabled && ['web', 'app'].includes(channel.type);
    return found(isOpen ? channel : undefined, 'Chat');
  }
}
