import { excerpt, storableText } from '@contact-center/contract/text';
import { Injectable, Logger } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { Notifications } from '../notifications/notifications.service';
import { Clock, DAY, SECOND } from '../platform/clock';
import { Database, only, type Db } from '../platform/database/database';
import { describeError } from '../platform/errors';
import { ChannelError } from './adapter/channel-error';
import { channelHealth, type ChannelRow } from './channels.tables';

@Injectable()
export class ChannelHealth {
  private readonly logger = new Logger(ChannelHealth.name);
  private readonly justNoted = new LRUCache<string, true>({ max: 5000, ttl: 10 * SECOND });

  constructor(
    private readonly database: Database,
    private readonly notifications: Notifications,
    private readonly clock: Clock,
  ) {}

  /** Writes at most once in ten seconds, so that a busy channel's row is no bottleneck. */
  async sawMessage(channelId: string, db: Db = this.database.db): Promise<void> {
    if (this.justNoted.has(channelId)) return;
    this.justNoted.set(channelId, true);
    await this.write(db, channelId, { lastMessageAt: this.clock.now() });
  }

  async worked(channelId: string, db: Db = this.database.db): Promise<void> {
    await db
      .update(channelHealth)
      .set({ down: false })
      .where(and(eq(channelHealth.channelId, channelId), eq(channelHealth.down, true)));
  }

  /** New settings get a clean record, and a notification of their own if they fail. */
  async forgetErrors(db: Db, channelId: string): Promise<void> {
    const clean = { down: false, lastError: null, lastErrorAt: null, notifiedAt: null };
    await this.write(db, channelId, clean);
  }

  /** Records what an adapter threw. Anything but a `ChannelError` is a fault here, and is logged. */
  async failed(
    channel: ChannelRow,
    thrown: unknown,
    { tellAdmins = false } = {},
  ): Promise<ChannelError> {
    if (!(thrown instanceof ChannelError)) this.logger.error(describeError(thrown));
    const error =
      thrown instanceof ChannelError ? thrown : new ChannelError('unknown', 'serverFault');
    if (error.kind === 'hold') return error;
    await this.database.transaction(async (tx) => {
      const lastError = excerpt(storableText(error.message), 400);
      const isDown = error.kind === 'account';
      const { notifiedAt } = await this.write(tx, channel.id, {
        lastError,
        lastErrorAt: this.clock.now(),
        ...(isDown && { down: true }),
      });
      if (!(isDown || tellAdmins) || (notifiedAt && notifiedAt > this.clock.ago(DAY))) return;
      await this.write(tx, channel.id, { notifiedAt: this.clock.now() });
      await this.notifications.send(tx, {
        orgId: channel.orgId,
        to: await this.notifications.adminsOf(tx, channel.orgId),
        kind: 'channel_down',
        params: { channel: channel.name, reason: lastError },
        path: `/channels/${channel.id}`,
      });
    });
    return error;
  }

  private async write(db: Db, channelId: string, set: Partial<typeof channelHealth.$inferInsert>) {
    const rows = await db
      .insert(channelHealth)
      .values({ channelId, ...set })
      .onConflictDoUpdate({ target: channelHealth.channelId, set })
      .returning();
    return only(rows);
  }
}
