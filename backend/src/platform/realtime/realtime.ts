import { hasRole, type Role } from '@contact-center/contract/organization';
import type { ServerEvents } from '@contact-center/contract/socket';
import { Injectable } from '@nestjs/common';
import { canSee, type Actor, type RecordScope } from '../access/policy';
import type { Tx } from '../database/database';
import { ClusterBus, Topic } from '../events/cluster-bus';

/** The employees of one organisation who meet every condition given. */
export interface Audience {
  orgId: string;
  seeing?: RecordScope;
  notSeeing?: RecordScope;
  atLeast?: Role;
  employeeIds?: string[];
}

export function isInAudience(actor: Actor, audience: Audience): boolean {
  const { orgId, seeing, notSeeing, atLeast, employeeIds } = audience;
  return (
    actor.orgId === orgId &&
    (!seeing || canSee(actor, seeing)) &&
    (!notSeeing || !canSee(actor, notSeeing)) &&
    (!atLeast || hasRole(actor.role, atLeast)) &&
    (!employeeIds || employeeIds.includes(actor.id))
  );
}

export const ToEmployees = new Topic<{ audience: Audience; event: string; data: unknown }>('app');

/** Something that decides what people may see has changed, so sockets must look again. */
export const AccessChanged = new Topic<{ orgId: string; employeeId?: string }>('access');

/** Sends events to employees' sockets, on every server process. */
@Injectable()
export class Realtime {
  constructor(private readonly bus: ClusterBus) {}

  /** Once the transaction commits. */
  send<Name extends keyof ServerEvents>(
    tx: Tx,
    audience: Audience,
    event: Name,
    data: ServerEvents[Name],
  ): void {
    tx.afterCommit(() => this.sendNow(audience, event, data));
  }

  sendNow<Name extends keyof ServerEvents>(
    audience: Audience,
    event: Name,
    data: ServerEvents[Name],
  ): void {
    this.bus.publish(ToEmployees, { audience, event, data });
  }

  accessChanged(tx: Tx, orgId: string, employeeId?: string): void {
    tx.afterCommit(() => this.bus.publish(AccessChanged, { orgId, employeeId }));
  }
}
