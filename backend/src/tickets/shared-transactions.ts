import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { inBatches } from '../platform/database/batches';
import { Database, type Tx } from '../platform/database/database';
import { TicketStore } from './ticket-store';

interface Write {
  ticketId: string | null;
  work: (tx: Tx) => Promise<unknown>;
}

/** Small, so that a busy server still uses several connections. */
const MAX_SHARING = 8;

/**
 * Lets writes to different tickets that arrive together share a transaction, and so most of its
 * round trips and its wait for the disk. If one fails, each runs again in a transaction of its own.
 */
@Injectable()
export class SharedTransactions {
  private readonly write = inBatches<Write, { result: unknown }>({
    maxBatchSize: MAX_SHARING,
    together: (writes) => this.together(writes),
    alone: async ({ work }) => ({ result: await this.database.transaction(work) }),
  });

  constructor(
    private readonly database: Database,
    private readonly store: TicketStore,
  ) {}

  /** As `Database.transaction`. `ticketId` names the ticket that `work` will lock, if any. */
  async run<Result>(ticketId: string | null, work: (tx: Tx) => Promise<Result>): Promise<Result> {
    return (await this.write({ ticketId, work })).result as Result;
  }

  private async together(writes: readonly Write[]) {
    let isCommitting = false;
    try {
      return await this.database.transaction(async (tx) => {
        // Together they take locks in no agreed order, so they give way instead of deadlocking.
        await tx.execute(sql`set local lock_timeout = '50ms'`);
        const free = await this.store.lockFree(
          tx,
          writes.flatMap(({ ticketId }) => ticketId ?? []),
        );
        const results = [];
        for (const { ticketId, work } of writes) {
          const joins = ticketId === null || free.delete(ticketId);
          results.push(joins ? { result: await work(tx) } : undefined);
        }
        isCommitting = true;
        return results;
      });
    } catch (error) {
      // A commit whose answer was lost may have happened, and must not be repeated.
      if (isCommitting) throw error;
      return [];
    }
  }
}
