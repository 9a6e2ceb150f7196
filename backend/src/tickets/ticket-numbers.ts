import { Injectable } from '@nestjs/common';
import { inBatches } from '../platform/database/batches';
import { Database, only, type Db } from '../platform/database/database';
import { takeNumbers } from './ticket-statements';

const isTransaction = (db: Db) => 'afterCommit' in db;

/** Counts up within each organisation. In a transaction, other new tickets wait for its end. */
@Injectable()
export class TicketNumbers {
  private readonly shared = inBatches<string, number>({
    maxBatchSize: 100,
    together: async (orgIds) => {
      const [orgId = ''] = orgIds;
      let number = await this.firstOf(
        this.database.db,
        orgId,
        orgIds.filter((id) => id === orgId).length,
      );
      return orgIds.map((id) => (id === orgId ? number++ : undefined));
    },
    alone: (orgId) => this.firstOf(this.database.db, orgId, 1),
  });

  constructor(private readonly database: Database) {}

  next(db: Db, orgId: string): Promise<number> {
    return isTransaction(db) ? this.firstOf(db, orgId, 1) : this.shared(orgId);
  }

  async firstOf(db: Db, orgId: string, count: number): Promise<number> {
    const alone = !isTransaction(db);
    return only(await takeNumbers(db).execute({ orgId, count, alone })).last - count + 1;
  }
}
