import {
  TOPIC_OF,
  type NotificationContent,
  type NotificationKind,
} from '@contact-center/contract/notifications';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import { Actors } from '../organization/actors.service';
import { Clock } from '../platform/clock';
import { newId } from '../platform/database/columns';
import type { Db, Tx } from '../platform/database/database';
import { Realtime } from '../platform/realtime/realtime';
import { groupBy } from './group-by';
import { notifications } from './notifications.tables';
import { toNotification, toSettings } from './notifications.views';
import { notifyEach } from './notify-statement';

export type Notice = NotificationContent & {
  orgId: string;
  /** Employees who may see the record. */
  to: string[];
  /** The app's screen for the record. */
  path: string;
  /** Erasing this customer erases the notification. */
  customerId?: string | null;
};

@Injectable()
export class Notifications {
  constructor(
    private readonly actors: Actors,
    private readonly realtime: Realtime,
    private readonly clock: Clock,
  ) {}

  /** One statement in the caller's transaction; sockets hear of it after the commit. */
  async send(tx: Tx, { to, ...notice }: Notice): Promise<void> {
    if (to.length === 0) return;
    const at = this.clock.now();
    const recipients = [...new Set(to)].sort().map((employeeId) => ({ id: newId(), employeeId }));
    const rows = await notifyEach(tx).execute({
      ...notice,
      at,
      customerId: notice.customerId ?? null,
      params: JSON.stringify(notice.params),
      recipients: JSON.stringify(recipients),
    });
    for (const { id, employeeId, chosen } of rows) {
      const { alerts, previews } = toSettings(chosen);
      const audience = { orgId: notice.orgId, employeeIds: [employeeId] };
      this.realtime.send(tx, audience, 'notification.new', {
        notification: toNotification({ ...notice, id, at, seenAt: null }),
        alert: alerts.includes(TOPIC_OF[notice.kind]),
        preview: previews,
      });
    }
  }

  /** For everyone: these no longer call for attention, as when a colleague took the conversation. */
  settle(tx: Tx, kinds: NotificationKind[], paths: string[]): Promise<void> {
    return this.markSeen(
      tx,
      and(inArray(notifications.path, paths), inArray(notifications.kind, kinds)),
    );
  }

  async markSeen(tx: Tx, where: SQL | undefined): Promise<void> {
    const { id, orgId, employeeId, seenAt } = notifications;
    const rows = await tx
      .update(notifications)
      .set({ seenAt: this.clock.now(), unmailedSince: null })
      .where(and(where, isNull(seenAt)))
      .returning({ id, orgId, employeeId });
    for (const [recipient, seen] of groupBy(rows, (row) => row.employeeId)) {
      const audience = { orgId: seen[0].orgId, employeeIds: [recipient] };
      this.realtime.send(tx, audience, 'notification.seen', { ids: seen.map((row) => row.id) });
    }
  }

  async adminsOf(db: Db, orgId: string): Promise<string[]> {
    const actors = await this.actors.active(db, orgId);
    return actors.filter(({ role }) => role === 'admin').map(({ id }) => id);
  }

  /** The supervisors who oversee the department, or the admins where it has none. */
  async supervisorsOf(db: Db, orgId: string, departmentId: string | null): Promise<string[]> {
    const supervisors = (await this.actors.active(db, orgId)).filter(
      ({ role, departments }) =>
        role === 'supervisor' &&
        (departments === 'all' || !departmentId || departments.includes(departmentId)),
    );
    return supervisors.length > 0 ? supervisors.map(({ id }) => id) : this.adminsOf(db, orgId);
  }

  async forgetCustomer(tx: Tx, customerId: string): Promise<void> {
    await tx.delete(notifications).where(eq(notifications.customerId, customerId));
  }

  async moveCustomer(tx: Tx, fromId: string, intoId: string): Promise<void> {
    await tx
      .update(notifications)
      .set({ customerId: intoId })
      .where(eq(notifications.customerId, fromId));
  }
}
