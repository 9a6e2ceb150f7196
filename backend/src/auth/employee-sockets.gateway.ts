import type { InputClass } from '@contact-center/contract/field-schema';
import { SOCKET_PATH, SocketCloseCode } from '@contact-center/contract/socket';
import type { OnModuleDestroy, OnModuleInit } from '@nestjs/common';
import { WebSocketGateway, type OnGatewayConnection } from '@nestjs/websockets';
import { LRUCache } from 'lru-cache';
import type { IncomingMessage } from 'node:http';
import { isDeepStrictEqual } from 'node:util';
import type { WebSocket } from 'ws';
import { AgentStatuses } from '../organization/agent-statuses.service';
import type { Actor } from '../platform/access/policy';
import { MINUTE } from '../platform/clock';
import { ClusterBus, Resync } from '../platform/events/cluster-bus';
import { checkInput } from '../platform/http/input.pipe';
import { encodeFrame } from '../platform/realtime/frame-writer';
import {
  AccessChanged,
  isInAudience,
  ToEmployees,
  type Audience,
} from '../platform/realtime/realtime';
import { SOCKET_OPTIONS, SocketConnection } from '../platform/realtime/socket-connection';
import { Sessions } from './sessions.service';

interface Listener {
  actor: Actor;
  token: string;
  connection: SocketConnection;
  /** Frames kept back while their access is being looked at again. */
  held?: (typeof ToEmployees)['payload'][];
}

function join(groups: Map<string, Set<Listener>>, key: string, listener: Listener): Set<Listener> {
  const group = groups.get(key) ?? new Set();
  groups.set(key, group);
  return group.add(listener);
}

/** The app's socket. Each event goes only to those whom the access policy lets see it. */
@WebSocketGateway({ ...SOCKET_OPTIONS, path: SOCKET_PATH })
export class EmployeeSockets implements OnGatewayConnection, OnModuleInit, OnModuleDestroy {
  private readonly byOrg = new Map<string, Set<Listener>>();
  private readonly byEmployee = new Map<string, Set<Listener>>();
  /** Holds until a socket opens or closes, as a listener's access never changes. */
  private readonly byAudience = new LRUCache<string, Listener[]>({ max: 1000 });
  private readonly frameHandlers = new Map<string, (actor: Actor, data: unknown) => unknown>();
  private presenceTimer?: NodeJS.Timeout;

  constructor(
    private readonly sessions: Sessions,
    private readonly statuses: AgentStatuses,
    private readonly bus: ClusterBus,
  ) {}

  /** Handles a kind of frame that the app sends, such as typing. */
  onFrame<Input extends object>(
    event: string,
    input: InputClass<Input>,
    handle: (actor: Actor, data: Input) => unknown,
  ): void {
    this.frameHandlers.set(event, (actor, data) => handle(actor, checkInput(input, data)));
  }

  get listeners(): Listener[] {
    return [...this.byOrg.values()].flatMap((listeners) => [...listeners]);
  }

  onModuleInit(): void {
    this.bus
      .on(ToEmployees)
      .subscribe((sent) => this.deliver(sent, this.listenersIn(sent.audience)));
    this.bus.on(AccessChanged).subscribe(({ orgId, employeeId }) => {
      for (const listener of this.byOrg.get(orgId) ?? []) {
        if (!employeeId || listener.actor.id === employeeId) void this.recheck(listener);
      }
    });
    this.bus.on(Resync).subscribe(() => {
      for (const { connection } of this.listeners) connection.close(SocketCloseCode.resync);
    });
    this.presenceTimer = setInterval(() => {
      const ids = this.listeners.map(({ actor }) => actor.id);
      if (ids.length > 0) this.statuses.markSeen(ids).catch(() => undefined);
    }, MINUTE);
  }

  onModuleDestroy(): void {
    clearInterval(this.presenceTimer);
  }

  handleConnection(socket: WebSocket, request: IncomingMessage): void {
    new SocketConnection(socket, request, async (token, connection) => {
      const { actor } = await this.sessions.authenticate(token);
      const listener = { actor, token, connection };
      const groups = [
        join(this.byOrg, actor.orgId, listener),
        join(this.byEmployee, actor.id, listener),
      ];
      this.byAudience.clear();
      return {
        onFrame: (event, data) => this.frameHandlers.get(event)?.(actor, data),
        onClose: () => {
          for (const group of groups) group.delete(listener);
          this.byAudience.clear();
        },
      };
    });
  }

  private listenersIn(audience: Audience): Listener[] {
    const hears = ({ actor }: Listener) => isInAudience(actor, audience);
    if (audience.employeeIds) {
      const named = [...new Set(audience.employeeIds)];
      return named.flatMap((id) => [...(this.byEmployee.get(id) ?? [])]).filter(hears);
    }
    const key = JSON.stringify(audience);
    const listeners =
      this.byAudience.get(key) ?? [...(this.byOrg.get(audience.orgId) ?? [])].filter(hears);
    this.byAudience.set(key, listeners);
    return listeners;
  }

  private deliver(sent: (typeof ToEmployees)['payload'], listeners: Listener[]): void {
    let frame: Buffer | undefined;
    for (const { connection, held } of listeners) {
      if (held) held.push(sent);
      else connection.send((frame ??= encodeFrame(sent.event, sent.data)));
    }
  }

  /** A socket whose access has changed is closed, so that its app refetches what it may now see. */
  private async recheck(listener: Listener): Promise<void> {
    const held = (listener.held = listener.held?.slice() ?? []);
    try {
      const { actor } = await this.sessions.authenticate(listener.token);
      if (!isDeepStrictEqual(actor, listener.actor)) {
        return listener.connection.close(SocketCloseCode.resync);
      }
      if (listener.held !== held) return;
      listener.held = undefined;
      for (const sent of held) this.deliver(sent, [listener]);
    } catch (error) {
      listener.connection.fail(error);
    }
  }
}
