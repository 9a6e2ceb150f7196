import {
  TOPIC_OF,
  type NotificationContent,
  type NotificationKind,
} from '@contact-center/contract/notifications';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { Actors } from '../organization/actors.service';
import { Clock, HOUR } from '../platform/clock';
import type { Db, Tx } from '../platform/database/database';
import { Realtime } from '../platform/realtime/realtime';
import { groupBy } from './group-by';
import { notifications } from './notifications.tables';
import { toNotification, toSettings, withRecipientSettings } from './notifications.views';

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
    const rows = await tx
      .insert(notifications)
      .values(
        [...new Set(to)]
          .sort()
          .map((employeeId) => ({ ...notice, employeeId, at, unmailedSince: at })),
      )
      .onConflictDoUpdate({
        target: [notifications.path, notifications.kind, notifications.employeeId],
        set: {
          params: notice.params,
          at,
          seenAt: null,
          // A run of replies neither puts its e-mail off nor sends one for each.
          unmailedSince: sql`case
            when notifications.seen_at is null and notifications.at > ${this.clock.ago(HOUR)}
            then notifications.unmailed_since else excluded.at end`,
        },
      })
      .returning(withRecipientSettings);
    for (const row of rows) {
      const { alerts, previews } = toSettings(row.chosen);
      this.realtime.send(
        tx,
        { orgId: row.orgId, employeeIds: [row.employeeId] },
        'notification.new',
        {
          notification: toNotification(row),
          alert: alerts.includes(TOPIC_OF[row.kind]),
          preview: previews,
        },
      );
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
