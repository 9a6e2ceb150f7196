import { Injectable } from '@nestjs/common';
import { and, eq, gt, lt } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { Clock, HOUR } from '../platform/clock';
import { Database, type Db } from '../platform/database/database';
import { Every } from '../platform/jobs/timers';
import { hashToken } from '../platform/secrets';
import { oneTimeTokens } from './auth.tables';

@Injectable()
export class OneTimeTokens {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async issue(purpose: string, value: string, life: number): Promise<string> {
    const token = randomUUID();
    await this.database.db
      .insert(oneTimeTokens)
      .values({ hash: hashToken(`${purpose} ${token}`), value, expiresAt: this.clock.in(life) });
    return token;
  }

  /** The value that it was issued with, once. */
  async redeem(db: Db, purpose: string, token: string): Promise<string | undefined> {
    const [row] = await db
      .delete(oneTimeTokens)
      .where(
        and(
          eq(oneTimeTokens.hash, hashToken(`${purpose} ${token}`)),
          gt(oneTimeTokens.expiresAt, this.clock.now()),
        ),
      )
      .returning();
    return row?.value;
  }

  @Every(HOUR)
  async sweep(): Promise<void> {
    await this.database.db
      .delete(oneTimeTokens)
      .where(lt(oneTimeTokens.expiresAt, this.clock.now()));
  }
}
