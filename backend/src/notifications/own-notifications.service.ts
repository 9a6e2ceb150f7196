import type { PageQuery } from '@contact-center/contract/api';
import {
  MAX_UNSEEN_COUNT,
  type NotificationPage,
  type NotificationSettings,
  type NotificationSettingsChanges,
  type SeenMark,
} from '@contact-center/contract/notifications';
import { Injectable } from '@nestjs/common';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import type { Actor } from '../platform/access/policy';
import { Clock, DAY, HOUR } from '../platform/clock';
import { Database, only } from '../platform/database/database';
import { paging } from '../platform/database/paging';
import { Every } from '../platform/jobs/timers';
import { Notifications } from './notifications.service';
import { notifications, notificationSettings, type NotificationRow } from './notifications.tables';
import { toNotification, toSettings } from './notifications.views';

const KEPT_FOR = 14 * DAY;

/** A person's recent notifications and their settings. */
@Injectable()
export class OwnNotifications {
  constructor(
    private readonly database: Database,
    private readonly notifications: Notifications,
    private readonly clock: Clock,
  ) {}

  async list(actor: Actor, query: PageQuery): Promise<NotificationPage> {
    const { db } = this.database;
    const own = eq(notifications.employeeId, actor.id);
    const pager = paging<NotificationRow>(query, {
      by: [notifications.at, notifications.id],
      direction: 'desc',
      of: ({ at, id }) => [at, id],
    });
    const rows = await db
      .select()
      .from(notifications)
      .where(and(own, pager.after))
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    const unseen = await db
      .select({ id: notifications.id })
      .from(notifications)
      .where(and(own, isNull(notifications.seenAt)))
      .limit(MAX_UNSEEN_COUNT);
    return { ...pager.page(rows, toNotification), unseen: unseen.length };
  }

  markSeen(actor: Actor, { id, path }: SeenMark): Promise<void> {
    const where = and(
      eq(notifications.employeeId, actor.id),
      id ? eq(notifications.id, id) : undefined,
      path ? eq(notifications.path, path) : undefined,
    );
    return this.database.transaction((tx) => this.notifications.markSeen(tx, where));
  }

  async settings(actor: Actor): Promise<NotificationSettings> {
    const [row] = await this.database.db
      .select()
      .from(notificationSettings)
      .where(eq(notificationSettings.employeeId, actor.id));
    return toSettings(row?.chosen);
  }

  async change(actor: Actor, changes: NotificationSettingsChanges): Promise<NotificationSettings> {
    const rows = await this.database.db
      .insert(notificationSettings)
      .values({ employeeId: actor.id, orgId: actor.orgId, chosen: { ...changes } })
      .onConflictDoUpdate({
        target: notificationSettings.employeeId,
        set: { chosen: sql`notification_settings.chosen || excluded.chosen` },
      })
      .returning();
    return toSettings(only(rows).chosen);
  }

  @Every(HOUR)
  async dropOld(): Promise<void> {
    await this.database.db
      .delete(notifications)
      .where(lt(notifications.at, this.clock.ago(KEPT_FOR)));
  }
}
