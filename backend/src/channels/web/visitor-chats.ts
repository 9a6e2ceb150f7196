import { MAX_ATTACHMENTS, MAX_FILE_BYTES } from '@contact-center/contract/files';
import { MAX_MESSAGE_LENGTH } from '@contact-center/contract/messages';
import type {
  ChatConfig,
  VisitorChat,
  VisitorConversation,
} from '@contact-center/contract/visitor-chat';
import { DEFAULT_WIDGET_COLOR } from '@contact-center/contract/widget';
import { Injectable } from '@nestjs/common';
import { and, desc, eq } from 'drizzle-orm';
import { ConversationStore } from '../../conversations/conversation-store';
import { messages, type ConversationRow } from '../../conversations/conversations.tables';
import { identities } from '../../customers/customers.tables';
import { isIdentity } from '../../customers/identities.service';
import { organizations } from '../../organization/organization.tables';
import { Settings } from '../../platform/config/settings';
import { Database, only } from '../../platform/database/database';
import { queuePosition } from '../../routing/queue-position';
import { RoutingSettingsService } from '../../routing/routing-settings.service';
import { ChannelDirectory } from '../channel-directory';
import type { ChannelRow } from '../channels.tables';
import { VisitorAccess, type Visitor } from './visitor-access';
import { toProfile } from './visitor.views';
import { visitors } from './visitors.tables';

const LIMITS = {
  messageLength: MAX_MESSAGE_LENGTH,
  fileBytes: MAX_FILE_BYTES,
  attachments: MAX_ATTACHMENTS,
};

/** What a visitor may know of the channel and of their own conversation. */
@Injectable()
export class VisitorChats {
  constructor(
    private readonly database: Database,
    private readonly access: VisitorAccess,
    private readonly directory: ChannelDirectory,
    private readonly store: ConversationStore,
    private readonly routing: RoutingSettingsService,
    private readonly settings: Settings,
  ) {}

  async config(channel: ChannelRow): Promise<ChatConfig> {
    const { orgId } = channel;
    const { color, greeting, contactForm } = this.access.settingsOf(channel);
    const { calendar } = await this.routing.of(channel);
    const organization = only(
      await this.database.db.select().from(organizations).where(eq(organizations.id, orgId)),
    );
    return {
      title: organization.name,
      color: color ?? DEFAULT_WIDGET_COLOR,
      greeting: greeting ?? null,
      contactForm: contactForm ?? false,
      closedUntil: this.routing.closedUntil(calendar)?.toISOString() ?? null,
      emailReplies:
        Boolean(this.settings.SMTP_URL) ||
        (await this.directory.live({ type: 'email', orgId })).length > 0,
      limits: LIMITS,
    };
  }

  async chat(visitor: Visitor): Promise<VisitorChat> {
    const { db } = this.database;
    const [known] = await db
      .select({ identityId: identities.id, details: visitors })
      .from(identities)
      .leftJoin(visitors, eq(visitors.identityId, identities.id))
      .where(isIdentity(visitor.channel.id, visitor.contact.externalId));
    const [latest] = known ? await this.store.latestOf(db, known.identityId) : [];
    return {
      profile: toProfile(visitor, known?.details ?? undefined),
      conversation: latest ? await this.describe(latest) : null,
    };
  }

  private async describe(conversation: ConversationRow): Promise<VisitorConversation> {
    const { db } = this.database;
    const { id, state, assigneeName, readSeq } = conversation;
    const [lastRead] = await db
      .select({ seq: messages.seq })
      .from(messages)
      .where(and(eq(messages.conversationId, id), eq(messages.deliveryState, 'read')))
      .orderBy(desc(messages.seq))
      .limit(1);
    return {
      id,
      state,
      agentName: state === 'active' ? assigneeName : null,
      queuePosition: state === 'queued' ? await queuePosition(db, conversation) : null,
      teamReadSeq: readSeq,
      visitorReadSeq: lastRead?.seq ?? 0,
    };
  }
}
