import { SocketCloseCode } from '@contact-center/contract/socket';
import { VISITOR_SOCKET_PATH } from '@contact-center/contract/visitor-chat';
import type { OnModuleInit } from '@nestjs/common';
import { WebSocketGateway, type OnGatewayConnection } from '@nestjs/websockets';
import type { IncomingMessage } from 'node:http';
import type { WebSocket } from 'ws';
import { AgentTyping, CustomerFeed } from '../../conversations/conversations.events';
import { Presence } from '../../conversations/presence.service';
import { identities } from '../../customers/customers.tables';
import { isIdentity } from '../../customers/identities.service';
import { Database } from '../../platform/database/database';
import { ClusterBus, Resync } from '../../platform/events/cluster-bus';
import { encodeFrame } from '../../platform/realtime/frame-writer';
import { SOCKET_OPTIONS, SocketConnection } from '../../platform/realtime/socket-connection';
import { ChannelSaved } from '../channels.events';
import { VisitorAccess, type Visitor } from './visitor-access';
import { toVisitorMessage } from './visitor.views';

const CHANGED = encodeFrame('changed', {});
const TYPING = encodeFrame('typing', {});
const TYPING_PAUSE_MS = 1000;

interface Listener {
  visitor: Visitor;
  connection: SocketConnection;
  /** Unknown until the visitor has first written. */
  identityId?: string;
  /** The part of the conversation that they can see, as they were last told of it. */
  shown?: string;
  typedAt: number;
}

/** Visitors' sockets. They carry public messages, and otherwise only say that something changed. */
@WebSocketGateway({ ...SOCKET_OPTIONS, path: VISITOR_SOCKET_PATH })
export class VisitorSockets implements OnGatewayConnection, OnModuleInit {
  private readonly all = new Set<Listener>();
  private readonly byIdentity = new Map<string, Set<Listener>>();
  private readonly newcomers = new Set<Listener>();

  constructor(
    private readonly database: Database,
    private readonly access: VisitorAccess,
    private readonly presence: Presence,
    private readonly bus: ClusterBus,
  ) {}

  onModuleInit(): void {
    this.bus.on(CustomerFeed).subscribe((update) => this.relay(update));
    this.bus.on(AgentTyping).subscribe(({ identityId }) => {
      for (const { connection } of this.byIdentity.get(identityId) ?? []) connection.send(TYPING);
    });
    // Reconnecting checks each token against the channel's new settings.
    this.bus.on(ChannelSaved).subscribe(({ channelId }) => this.disconnect(channelId));
    this.bus.on(Resync).subscribe(() => this.disconnect());
  }

  handleConnection(socket: WebSocket, request: IncomingMessage): void {
    new SocketConnection(socket, request, async (token, connection) => {
      const visitor = await this.access.authenticate(token, request.headers);
      const listener: Listener = { visitor, connection, typedAt: -Infinity };
      this.all.add(listener);
      this.newcomers.add(listener);
      await this.recognize(listener);
      return {
        onFrame: (event) => event === 'typing' && this.relayTyping(listener),
        onClose: () => this.forget(listener),
      };
    });
  }

  private relay({ identityId, conversation, message }: (typeof CustomerFeed)['payload']): void {
    if (conversation.lastSeq === 0) {
      for (const newcomer of this.newcomers) {
        if (newcomer.visitor.channel.id === conversation.channelId) void this.recognize(newcomer);
      }
    }
    for (const listener of this.byIdentity.get(identityId) ?? []) {
      if (message) listener.connection.send(encodeFrame('message', toVisitorMessage(message)));
      const { id, state, assigneeName, readSeq } = conversation;
      const shown = [id, state, assigneeName, readSeq].join();
      if (shown !== listener.shown) listener.connection.send(CHANGED);
      listener.shown = shown;
    }
  }

  private async recognize(listener: Listener): Promise<void> {
    const { channel, contact } = listener.visitor;
    const [identity] = await this.database.db
      .select({ id: identities.id })
      .from(identities)
      .where(isIdentity(channel.id, contact.externalId))
      .catch((error: unknown) => (listener.connection.fail(error), []));
    if (!identity || !this.newcomers.delete(listener)) return;
    listener.identityId = identity.id;
    this.byIdentity.set(identity.id, (this.byIdentity.get(identity.id) ?? new Set()).add(listener));
    listener.connection.send(CHANGED);
  }

  private async relayTyping(listener: Listener): Promise<void> {
    if (!listener.identityId || performance.now() - listener.typedAt < TYPING_PAUSE_MS) return;
    listener.typedAt = performance.now();
    await this.presence.customerIsTyping(listener.identityId);
  }

  private disconnect(channelId?: string): void {
    for (const { visitor, connection } of this.all) {
      if (!channelId || visitor.channel.id === channelId) connection.close(SocketCloseCode.resync);
    }
  }

  private forget(listener: Listener): void {
    const { identityId = '' } = listener;
    this.all.delete(listener);
    this.newcomers.delete(listener);
    this.byIdentity.get(identityId)?.delete(listener);
    if (this.byIdentity.get(identityId)?.size === 0) this.byIdentity.delete(identityId);
  }
}
