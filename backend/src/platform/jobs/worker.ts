import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import * as graphile from 'graphile-worker';
import { EventEmitter } from 'node:events';
import type { Pool } from 'pg';
import { SECOND } from '../clock';
import { Installation } from '../config/installation';
import { newPool } from '../database/connection';
import { Database } from '../database/database';
import { rootCause } from '../errors';
import { Handlers } from '../events/handlers';
import { ON_JOB, type Job, type JobAttempt } from './jobs';
import { Leases } from './leases';
import { Every } from './timers';

const HEARTBEAT = 'worker:';
const CONCURRENT_JOBS = 32;

/** Runs jobs in this process, and frees those that a dead process had taken. */
@Injectable()
export class Worker implements OnModuleDestroy {
  private readonly logger = new Logger(Worker.name);
  private runner?: graphile.Runner;
  private pool?: Pool;

  constructor(
    private readonly installation: Installation,
    private readonly database: Database,
    private readonly handlers: Handlers,
    private readonly leases: Leases,
  ) {}

  async start(): Promise<void> {
    const events: graphile.WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) =>
      this.leases.seek(HEARTBEAT + workerPool.id, { start() {}, stop() {} }),
    );
    this.pool = newPool(this.installation.databaseUrl, CONCURRENT_JOBS);
    this.runner = await graphile.run({
      pgPool: this.pool,
      events,
      taskList: this.taskList(),
      parsedCronItems: [],
      noHandleSignals: true,
      logger: new graphile.Logger(() => (level, message) => {
        if (['error', 'warning'].includes(level)) this.logger.warn(message);
      }),
      preset: {
        worker: {
          concurrentJobs: CONCURRENT_JOBS,
          pollInterval: 250,
          localQueue: { size: CONCURRENT_JOBS + 1 },
          completeJobBatchDelay: 20,
          failJobBatchDelay: 20,
        },
      },
    });
    await this.leases.start();
  }

  /** graphile-worker alone would leave them locked for four hours. */
  @Every(SECOND)
  async releaseAbandonedJobs(): Promise<void> {
    await this.database.transaction(async (tx) => {
      const dead = await this.leases.reap(tx, HEARTBEAT);
      if (dead.length === 0) return;
      const ids = dead.map((name) => name.slice(HEARTBEAT.length));
      await tx.execute(sql`select graphile_worker.force_unlock_workers(${sql.param(ids)}::text[])`);
    });
  }

  async onModuleDestroy(): Promise<void> {
    await this.runner?.stop();
    await this.pool?.end();
  }

  private taskList(): graphile.TaskList {
    const tasks: graphile.TaskList = {};
    for (const { mark, call } of this.handlers.markedWith<Job<object>>(ON_JOB)) {
      tasks[mark.name] = async (payload, { job }) => {
        const attempt: JobAttempt = {
          attempt: job.attempts,
          isLast: job.attempts >= job.max_attempts,
        };
        try {
          await call(payload, attempt);
        } catch (error) {
          throw rootCause(error);
        }
      };
    }
    return tasks;
  }
}
