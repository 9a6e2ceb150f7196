import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { and, eq, like, lt, or, sql } from 'drizzle-orm';
import { newId } from '../database/columns';
import { Database, type Db } from '../database/database';
import { describeError, rootCause } from '../errors';
import { leases } from '../platform.tables';

const RENEW_MS = 1000;
const EXPIRY_MS = 6000;

export interface Duty {
  /** This process now holds the lease. */
  start(): unknown;
  /** It has lost the lease, or is giving it up. */
  stop(): unknown;
}

/** Gives a duty, such as reading a mailbox, to one server process at a time, with takeover. */
@Injectable()
export class Leases implements OnModuleDestroy {
  private readonly logger = new Logger(Leases.name);
  private readonly holder = newId();
  private readonly duties = new Map<string, Duty>();
  private readonly held = new Set<string>();
  private renewedAt = 0;
  private renewing?: Promise<void>;
  private timer?: NodeJS.Timeout;

  constructor(private readonly database: Database) {}

  /** Competes for the lease until `withdraw`. Commands never get one; only servers do. */
  seek(name: string, duty: Duty): void {
    this.duties.set(name, duty);
    if (this.timer) this.renewSoon();
  }

  async withdraw(name: string): Promise<void> {
    await this.renewing;
    const stopping = this.setHeld(name, false);
    this.duties.delete(name);
    await stopping;
    // Left as an expired row, for `reap` to find.
    await this.database.db
      .insert(leases)
      .values({ name, holder: this.holder, expiresAt: sql`now()` })
      .onConflictDoUpdate({
        target: leases.name,
        set: { expiresAt: new Date(0) },
        setWhere: eq(leases.holder, this.holder),
      });
  }

  /** Removes the leases with this prefix whose holders died, and gives their names. */
  async reap(db: Db, prefix: string): Promise<string[]> {
    const expired = await db
      .delete(leases)
      .where(and(like(leases.name, `${prefix}%`), lt(leases.expiresAt, sql`now()`)))
      .returning({ name: leases.name });
    return expired.map(({ name }) => name);
  }

  async start(): Promise<void> {
    await this.renew();
    this.timer = setInterval(() => {
      if (performance.now() - this.renewedAt > EXPIRY_MS - RENEW_MS) this.settle(new Set());
      this.renewSoon();
    }, RENEW_MS);
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.timer);
    this.timer = undefined;
    await Promise.allSettled([...this.held].map((name) => this.withdraw(name)));
  }

  private renewSoon(): void {
    this.renewing ??= this.renew().finally(() => (this.renewing = undefined));
  }

  private async renew(): Promise<void> {
    const askedAt = performance.now();
    const expiresAt = sql`now() + ${EXPIRY_MS} * interval '1 millisecond'`;
    const names = [...this.duties.keys()].sort();
    try {
      const won = await this.database.db
        .insert(leases)
        .values(names.map((name) => ({ name, holder: this.holder, expiresAt })))
        .onConflictDoUpdate({
          target: leases.name,
          set: { holder: this.holder, expiresAt },
          setWhere: or(eq(leases.holder, this.holder), lt(leases.expiresAt, sql`now()`)),
        })
        .returning({ name: leases.name });
      this.renewedAt = askedAt;
      this.settle(new Set(won.map(({ name }) => name)));
    } catch (error) {
      this.logger.warn(`Cannot renew leases: ${rootCause(error).message}`);
    }
  }

  private settle(won: Set<string>): void {
    for (const name of this.duties.keys()) void this.setHeld(name, won.has(name));
  }

  private async setHeld(name: string, holds: boolean): Promise<void> {
    if (holds === this.held.has(name)) return;
    if (holds) this.held.add(name);
    else this.held.delete(name);
    try {
      await this.duties.get(name)?.[holds ? 'start' : 'stop']();
    } catch (error) {
      this.logger.error(`${name}: ${describeError(error)}`);
    }
  }
}
