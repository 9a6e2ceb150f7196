import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import * as graphile from 'graphile-worker';
import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../clock';
import { Installation } from '../config/installation';
import { newPool } from '../database/connection';
import { Database } from '../database/database';
import { DatabaseWatch } from '../database/watch';
import { rootCause } from '../errors';
import { Handlers } from '../events/handlers';
import { ON_JOB, type Job, type JobAttempt } from './jobs';
import { Leases } from './leases';
import { Every } from './timers';

const HEARTBEAT = 'worker:';
const CONCURRENT_JOBS = 32;
const RESTART_MS = 500;
const STOP_MS = 8 * SECOND;

/** Runs jobs in this process, and frees those that a dead process had taken. */
@Injectable()
export class Worker implements OnModuleDestroy {
  private readonly logger = new Logger(Worker.name);
  private readonly stopping = new AbortController();
  private supervising?: Promise<void>;

  constructor(
    private readonly installation: Installation,
    private readonly database: Database,
    private readonly watch: DatabaseWatch,
    private readonly handlers: Handlers,
    private readonly leases: Leases,
  ) {}

  async start(): Promise<void> {
    await this.leases.start();
    this.supervising = this.supervise();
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
    this.stopping.abort();
    await this.supervising;
  }

  private async supervise(): Promise<void> {
    const { signal } = this.stopping;
    while (!signal.aborted) {
      await this.runUntilTrouble().catch((error: unknown) =>
        this.logger.warn(rootCause(error).message),
      );
      await sleep(RESTART_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  /**
   * A runner that loses a connection may stop for good, or hold jobs that it never heard of. So it
   * is replaced, and whatever it had taken is freed as a dead process's would be.
   */
  private async runUntilTrouble(): Promise<void> {
    const trouble = new AbortController();
    const troubled = once(trouble.signal, 'abort');
    const retire = () => trouble.abort();
    this.stopping.signal.addEventListener('abort', retire, { signal: trouble.signal });
    const pgPool = newPool(this.installation.databaseUrl, CONCURRENT_JOBS, this.watch.newSocket);
    pgPool.on('connect', (client) => client.on('error', retire));

    let heartbeat: string | undefined;
    let runner: graphile.Runner | undefined;
    let stopped: Promise<unknown> | undefined;
    const stop = () => {
      retire();
      return (stopped ??= Promise.race([
        runner?.stop().catch(() => undefined),
        sleep(STOP_MS, undefined, { ref: false }),
      ]));
    };
    const events: graphile.WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => {
      heartbeat = HEARTBEAT + workerPool.id;
      this.leases.seek(heartbeat, { start() {}, stop });
    });
    try {
      runner = await graphile.run({ ...this.runnerOptions(), pgPool, events });
      await Promise.race([runner.promise, troubled]);
    } finally {
      await stop();
      void pgPool.end();
      if (heartbeat) await this.leases.withdraw(heartbeat);
    }
  }

  private runnerOptions(): graphile.RunnerOptions {
    return {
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
    };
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
