import type { ReplyWindow, TemplateMessage } from '@contact-center/contract/channels';
import { Injectable } from '@nestjs/common';
import type { Appended } from '../../conversations/append-statement';
import { ConversationStore } from '../../conversations/conversation-store';
import type { ConversationRow } from '../../conversations/conversations.tables';
import type { MessageContent } from '../../conversations/inbound';
import {
  alreadyClosed,
  heldBy,
  Lifecycle,
  mustHaveIm,
} from '../../conversations/lifecycle.service';
import { MessageLog } from '../../conversations/message-log';
import type { Actor } from '../../platform/access/policy';
import { Clock } from '../../platform/clock';
import { Database, type Tx } from '../../platform/database/database';
import { found } from '../../platform/errors';
import { ChannelDirectory } from '../channel-directory';
import { ChannelRegistry } from '../channel-registry';
import { replyWindow } from '../outbound/reply-window';
import { Recipients } from '../recipients';
import { Templates } from './templates.service';

const ALWAYS_OPEN = { closesAt: null, sendsLeft: null, blocked: null, hasTemplates: false };

/** What a channel's own rules add to an agent's composer. */
@Injectable()
export class Replies {
  constructor(
    private readonly database: Database,
    private readonly directory: ChannelDirectory,
    private readonly registry: ChannelRegistry,
    private readonly recipients: Recipients,
    private readonly templates: Templates,
    private readonly store: ConversationStore,
    private readonly lifecycle: Lifecycle,
    private readonly log: MessageLog,
    private readonly clock: Clock,
  ) {}

  async windowOf(actor: Actor, conversationId: string): Promise<ReplyWindow> {
    const { conversation, channel } = await this.open(actor, conversationId);
    const rules = this.registry.of(channel)?.capabilities;
    if (!rules || !this.registry.hasProvider(channel)) return ALWAYS_OPEN;
    const reach = await this.recipients.load(this.database.db, conversation.identityId, rules);
    const window = replyWindow(rules.window, reach, 'agent', this.clock.now());
    // The simulator shows the time left, but has no templates to go on with.
    if (conversation.simulated) return window.blocked ? ALWAYS_OPEN : { ...ALWAYS_OPEN, ...window };
    if (!channel.enabled) return { ...ALWAYS_OPEN, blocked: 'channelOff' };
    return { ...window, hasTemplates: this.templates.areUsedBy(channel) };
  }

  async sendTemplate(actor: Actor, id: string, input: TemplateMessage): Promise<Appended> {
    const { channel } = await this.open(actor, id);
    const content = await this.templates.fill(channel, input.template);
    return this.database.transaction(async (tx) => {
      const conversation = await this.store.lockFor(tx, actor, id);
      return this.takeAndSend(tx, actor, conversation, { ...content, clientId: input.clientId });
    });
  }

  /** Sends once for each client id, taking the locked conversation if nobody has it. */
  async takeAndSend(
    tx: Tx,
    actor: Actor,
    conversation: ConversationRow,
    content: MessageContent & { clientId: string },
  ): Promise<Appended> {
    const { id, state, assigneeId } = conversation;
    const message = await this.log.findSent(tx, id, content.clientId);
    if (message) return { conversation, message };

    mustHaveIm(actor);
    if (state === 'closed') throw alreadyClosed();
    if (!assigneeId) await this.lifecycle.assign(tx, conversation, actor, actor.id);
    else if (assigneeId !== actor.id) throw heldBy(conversation);
    const author = { sender: 'agent', authorId: actor.id, authorName: actor.name } as const;
    return this.log.append(tx, id, { ...content, ...author });
  }

  private async open(actor: Actor, conversationId: string) {
    const conversation = await this.store.findFor(this.database.db, actor, conversationId);
    const channel = found(await this.directory.find(conversation.channelId), 'Channel');
    return { conversation, channel };
  }
}
