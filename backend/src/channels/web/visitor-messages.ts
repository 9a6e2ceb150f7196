import type { Page } from '@contact-center/contract/api';
import type { Attachment } from '@contact-center/contract/files';
import type { VisitorMessage } from '@contact-center/contract/visitor-chat';
import type {
  NewVisitorMessage,
  VisitorMessageQuery,
  VisitorReadMark,
} from '@contact-center/contract/widget';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Request } from 'express';
import { conversations } from '../../conversations/conversations.tables';
import { toMessage } from '../../conversations/conversations.views';
import { Intake } from '../../conversations/intake.service';
import { MessageLog } from '../../conversations/message-log';
import { Thread } from '../../conversations/thread.service';
import { identities } from '../../customers/customers.tables';
import { isIdentity } from '../../customers/identities.service';
import { Database } from '../../platform/database/database';
import { wholeList } from '../../platform/database/paging';
import { invalidField, notFound } from '../../platform/errors';
import { Files } from '../../platform/files/files.service';
import { ChannelHealth } from '../channel-health';
import type { Visitor } from './visitor-access';
import { toVisitorMessage } from './visitor.views';

const FROM_START = 'after-0';
const FROM_END = 'before-999999999';

const uploaderOf = ({ channel, contact }: Visitor) => `${channel.id} ${contact.externalId}`;

@Injectable()
export class VisitorMessages {
  constructor(
    private readonly database: Database,
    private readonly intake: Intake,
    private readonly log: MessageLog,
    private readonly thread: Thread,
    private readonly health: ChannelHealth,
    private readonly files: Files,
  ) {}

  upload(visitor: Visitor, name: string, request: Request): Promise<Attachment> {
    const { orgId } = visitor.channel;
    return this.files.upload(request, { orgId, uploader: uploaderOf(visitor), name });
  }

  async send(visitor: Visitor, input: NewVisitorMessage): Promise<VisitorMessage> {
    const { channel, contact } = visitor;
    const { clientId, body = '', attachmentIds, buttonId, language } = input;
    if (!body && !attachmentIds?.length) {
      throw invalidField('body', 'required', 'Write a message or attach a file');
    }
    const { db } = this.database;
    const { message } = await this.intake.receive({
      ...{ channel, contact, body, clientId, language },
      attachments: await this.files.attach(db, channel.orgId, uploaderOf(visitor), attachmentIds),
      extras: buttonId ? { buttonId } : undefined,
      providerId: `${contact.externalId}:${clientId}`,
    });
    await this.health.sawMessage(channel.id);
    return toVisitorMessage(toMessage(message, this.files));
  }

  /** A page lies within one conversation; at its edge, the cursor leads into the neighbouring one. */
  async list(visitor: Visitor, query: VisitorMessageQuery): Promise<Page<VisitorMessage>> {
    const ids = await this.conversationIds(visitor);
    const [cursorId, cursor] = query.cursor?.split('.') ?? [];
    const id = cursorId ?? query.conversationId ?? ids.at(-1);
    if (id === undefined) return wholeList([]);
    if (!ids.includes(id)) throw notFound('Conversation');

    const page = await this.log.page(id, { ...query, cursor }, 'customer');
    const backwards = cursor?.startsWith('before') ?? (query.latest || query.before !== undefined);
    const neighbour = ids[ids.indexOf(id) + (backwards ? -1 : 1)];
    const intoNeighbour = neighbour ? `${neighbour}.${backwards ? FROM_END : FROM_START}` : null;
    return {
      items: page.items.map(toVisitorMessage),
      nextCursor: page.nextCursor ? `${id}.${page.nextCursor}` : intoNeighbour,
    };
  }

  async markRead(visitor: Visitor, { conversationId, seq }: VisitorReadMark): Promise<void> {
    const ids = await this.conversationIds(visitor);
    if (!ids.includes(conversationId)) throw notFound('Conversation');
    await this.thread.markReadByCustomer(conversationId, seq);
  }

  /** Oldest first. */
  private async conversationIds({ channel, contact }: Visitor): Promise<string[]> {
    const rows = await this.database.db
      .select({ id: conversations.id })
      .from(conversations)
      .innerJoin(identities, eq(identities.id, conversations.identityId))
      .where(isIdentity(channel.id, contact.externalId))
      .orderBy(conversations.createdAt);
    return rows.map(({ id }) => id);
  }
}
