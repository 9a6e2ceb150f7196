import { Injectable, SetMetadata } from '@nestjs/common';
import { sql, type SQL } from 'drizzle-orm';
import { Clock } from '../clock';
import { Database, type Db } from '../database/database';
import type { Lane } from './lanes';

export const ON_JOB = Symbol('OnJob');

/** A kind of background work. It runs at least once, and again with back-off if it throws. */
export class Job<Payload extends object> {
  declare readonly payload: Payload;
  constructor(
    readonly name: string,
    readonly maxAttempts = 25,
  ) {}
}

export interface JobAttempt {
  /** From 1. */
  attempt: number;
  isLast: boolean;
}

/** Marks `method(payload, attempt)` as the job's one handler. */
export function OnJob<Payload extends object>(job: Job<Payload>) {
  return <Handler extends (payload: Payload, attempt: JobAttempt) => unknown>(
    target: object,
    key: string,
    descriptor: TypedPropertyDescriptor<Handler>,
  ) => void SetMetadata(ON_JOB, job)(target, key, descriptor);
}

export interface JobOptions {
  runAt?: Date;
  /** Replaces a waiting job that has the same key. */
  key?: string;
}

/** An expression that enqueues, for a statement that writes and enqueues in one round trip. */
export function addJob(job: Job<object>, payload: SQL, delayMs: SQL | number, key?: string): SQL {
  return sql`(graphile_worker.add_job(${job.name}::text, (${payload})::json,
    run_at => now() + (${delayMs})::float8 * interval '1 millisecond',
    max_attempts => ${job.maxAttempts}::int, job_key => ${key ?? null}::text)).id`;
}

@Injectable()
export class Jobs {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
  ) {}

  /** Pass the write's transaction, so that the job exists exactly if the write does. */
  async enqueue<Payload extends object>(
    db: Db,
    job: Job<Payload>,
    payload: Payload,
    { runAt, key }: JobOptions = {},
  ): Promise<void> {
    const delay = runAt ? runAt.getTime() - this.clock.now().getTime() : 0;
    await db.execute(sql`select ${addJob(job, sql`${JSON.stringify(payload)}`, delay, key)}`);
  }

  /** For a job whose lane is full. Waiting in it would let one slow provider take every worker. */
  comeBackTo<Payload extends object>(lane: Lane, job: Job<Payload>, payload: Payload) {
    const runAt = this.clock.in(lane.nextReturnInMs());
    return this.enqueue(this.database.db, job, payload, { runAt });
  }

  async cancel(db: Db, key: string): Promise<void> {
    await db.execute(sql`select graphile_worker.remove_job(${key})`);
  }
}
