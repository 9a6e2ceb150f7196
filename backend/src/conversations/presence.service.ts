import { PresenceSignal } from '@contact-center/contract/conversation-actions';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { EmployeeSockets } from '../auth/employee-sockets.gateway';
import type { Actor } from '../platform/access/policy';
import { Database } from '../platform/database/database';
import { ClusterBus } from '../platform/events/cluster-bus';
import { Realtime } from '../platform/realtime/realtime';
import { viewersOf } from './announcer';
import { ConversationStore } from './conversation-store';
import { AgentTyping } from './conversations.events';

/** Relays who is viewing and typing. Nothing is stored: each app repeats its signal while it holds. */
@Injectable()
export class Presence implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly store: ConversationStore,
    private readonly sockets: EmployeeSockets,
    private readonly realtime: Realtime,
    private readonly bus: ClusterBus,
  ) {}

  onModuleInit(): void {
    this.sockets.onFrame('conversation.presence', PresenceSignal, (actor, signal) =>
      this.relay(actor, signal),
    );
  }

  async customerIsTyping(identityId: string): Promise<void> {
    const [latest] = await this.store.latestOf(this.database.db, identityId);
    if (latest?.state !== 'active') return;
    this.realtime.sendNow(viewersOf(latest), 'conversation.typing', { conversationId: latest.id });
  }

  private async relay(actor: Actor, { conversationId, state }: PresenceSignal): Promise<void> {
    const conversation = await this.store.findFor(this.database.db, actor, conversationId);
    const signal = { conversationId, state, employeeId: actor.id, name: actor.name };
    this.realtime.sendNow(viewersOf(conversation), 'conversation.presence', signal);
    if (state === 'replying' && conversation.assigneeId === actor.id) {
      this.bus.publish(AgentTyping, { identityId: conversation.identityId, conversationId });
    }
  }
}
