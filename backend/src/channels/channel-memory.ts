import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Database, lockName, type Db } from '../platform/database/database';
import { Secrets } from '../platform/secrets';
import type { ChannelMemory } from './adapter/adapter';
import { channelMemory } from './channels.tables';

@Injectable()
export class ChannelMemories {
  /** Updates queue here first, so that a slow token refresh holds one connection and not all. */
  private readonly queues = new Map<string, Promise<unknown>>();

  constructor(
    private readonly database: Database,
    private readonly secrets: Secrets,
  ) {}

  of(channelId: string): ChannelMemory {
    return {
      read: (key) => this.read(this.database.db, channelId, key),
      update: (key, change) => this.update(channelId, key, change),
    };
  }

  private async read<Value>(db: Db, channelId: string, key: string): Promise<Value | undefined> {
    const [row] = await db
      .select()
      .from(channelMemory)
      .where(and(eq(channelMemory.channelId, channelId), eq(channelMemory.key, key)));
    return row && (JSON.parse(this.secrets.open(row.sealed)) as { value: Value }).value;
  }

  private update<Value>(
    channelId: string,
    key: string,
    change: (current: Value | undefined) => Value | Promise<Value>,
  ): Promise<Value> {
    const name = `channel memory ${channelId} ${key}`;
    const run = () =>
      this.database.transaction(async (tx) => {
        await lockName(tx, name);
        const value = await change(await this.read<Value>(tx, channelId, key));
        const sealed = this.secrets.seal(JSON.stringify({ value }));
        await tx
          .insert(channelMemory)
          .values({ channelId, key, sealed })
          .onConflictDoUpdate({
            target: [channelMemory.channelId, channelMemory.key],
            set: { sealed },
          });
        return value;
      });
    const updated = (this.queues.get(name) ?? Promise.resolve()).then(run, run).finally(() => {
      if (this.queues.get(name) === updated) this.queues.delete(name);
    });
    this.queues.set(name, updated);
    return updated;
  }
}
