import { Injectable } from '@nestjs/common';
import { isDeepStrictEqual } from 'node:util';
import { scopeOf } from '../platform/access/policy';
import { ClusterBus } from '../platform/events/cluster-bus';
import { Files } from '../platform/files/files.service';
import { Realtime } from '../platform/realtime/realtime';
import { CustomerFeed } from './conversations.events';
import type { ConversationRow, MessageRow } from './conversations.tables';
import { toConversation, toMessage } from './conversations.views';

export const viewersOf = (row: ConversationRow) => ({ orgId: row.orgId, seeing: scopeOf(row) });

/** Tells the team's and the customer's sockets of what has been committed. */
@Injectable()
export class Announcer {
  constructor(
    private readonly realtime: Realtime,
    private readonly bus: ClusterBus,
    private readonly files: Files,
  ) {}

  conversation(before: ConversationRow | null, after: ConversationRow): void {
    const conversation = toConversation(after);
    this.realtime.sendNow(viewersOf(after), 'conversation.updated', conversation);
    if (before && !isDeepStrictEqual(scopeOf(before), scopeOf(after))) {
      const formerViewers = { ...viewersOf(before), notSeeing: scopeOf(after) };
      this.realtime.sendNow(formerViewers, 'conversation.removed', { id: after.id });
    }
    this.bus.publish(CustomerFeed, { identityId: after.identityId, conversation });
  }

  message(change: 'new' | 'updated', row: ConversationRow, messageRow: MessageRow): void {
    const conversation = toConversation(row);
    const message = toMessage(messageRow, this.files);
    if (change === 'updated') this.realtime.sendNow(viewersOf(row), 'message.updated', message);
    else this.realtime.sendNow(viewersOf(row), 'message.new', { ...message, conversation });
    if (message.private) return;
    this.bus.publish(CustomerFeed, { identityId: row.identityId, conversation, message });
  }
}
