import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { sql, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient } from 'pg';
import { Installation } from '../config/installation';
import { describeError, rootCause } from '../errors';
import { newPool } from './connection';
import { DatabaseWatch } from './watch';

/** Runs queries, within a transaction or not. */
export type Db = Omit<NodePgDatabase, 'transaction'>;

export type Tx = Db & {
  /** Runs once the transaction has committed, and never if it rolls back. */
  afterCommit(effect: () => void): void;
};

const DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 3;

@Injectable()
export class Database implements OnApplicationShutdown {
  private readonly logger = new Logger(Database.name);
  readonly pool: Pool;
  readonly db: Db;
  private readonly sessions = new WeakMap<PoolClient, Db>();

  constructor({ databaseUrl, settings }: Installation, watch: DatabaseWatch) {
    this.pool = newPool(databaseUrl, settings.DATABASE_CONNECTIONS, watch.newSocket);
    this.db = drizzle(this.pool, { casing: 'snake_case' });
  }

  /** Use only `tx` inside. After a deadlock `work` runs again, so keep other effects out of it. */
  async transaction<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    for (let retries = 0; ; retries++) {
      try {
        return await this.attempt(work);
      } catch (error) {
        if (rootCause(error).code !== DEADLOCK || retries === DEADLOCK_RETRIES) throw error;
      }
    }
  }

  private async attempt<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    const effects: (() => void)[] = [];
    const client = await this.pool.connect();
    const tx = Object.create(this.sessionOf(client)) as Tx;
    tx.afterCommit = (effect) => effects.push(effect);
    let result: Result;
    try {
      await client.query('begin');
      result = await work(tx);
      // PostgreSQL answers a commit with a rollback if `work` swallowed a failed statement.
      const { command } = await client.query('commit');
      if (command !== 'COMMIT') throw new Error('The transaction had already failed');
    } catch (error) {
      client.release(await client.query('rollback').then(() => false, Boolean));
      throw error;
    }
    client.release();
    for (const effect of effects) {
      try {
        effect();
      } catch (error) {
        this.logger.error(describeError(error));
      }
    }
    return result;
  }

  private sessionOf(client: PoolClient): Db {
    const session = this.sessions.get(client) ?? drizzle(client, { casing: 'snake_case' });
    this.sessions.set(client, session);
    return session;
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }
}

/** Makes transactions that name the same thing wait for each other. */
export async function lockName(tx: Tx, name: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}

/** Like `lockName`, but says at once whether it got the lock. */
export async function tryLockName(tx: Tx, name: string): Promise<boolean> {
  const attempt = sql`select where pg_try_advisory_xact_lock(hashtextextended(${name}, 0))`;
  return (await tx.execute(attempt)).rowCount === 1;
}

/** Whether the error came from this unique index or foreign key. */
export const violates = (error: unknown, constraint: string) =>
  rootCause(error).constraint === constraint;

/** The row of a statement that always returns one. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}

/** Whether a PATCH body sets anything; an update with no values is an SQL error. */
export const hasChanges = (changes: object) =>
  Object.values(changes).some((value) => value !== undefined);

/** Builds a prepared statement once for each connection, so that transactions can use it too. */
export function perConnection<Statement>(prepare: (db: Db) => Statement) {
  const prepared = new WeakMap<object, Statement>();
  return (db: Db): Statement => {
    const statement = prepared.get(db._.session) ?? prepare(db);
    prepared.set(db._.session, statement);
    return statement;
  };
}

/** A prepared insert's values, each from the parameter of its own name. */
export const placeholders = <Name extends string>(...names: Name[]) =>
  Object.fromEntries(names.map((name) => [name, sql`${sql.placeholder(name)}`])) as Record<
    Name,
    SQL
  >;
