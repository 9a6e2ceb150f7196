import { Injectable } from '@nestjs/common';
import type { RequestHandler } from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { Settings } from '../config/settings';
import { Database } from '../database/database';

const JOB_COUNTS = `
  select count(*) filter (where run_at <= now() and attempts < max_attempts)::int due,
    count(*) filter (where last_error is not null and attempts < max_attempts)::int retrying,
    count(*) filter (where attempts >= max_attempts and locked_at is null)::int failed
  from graphile_worker.jobs`;

@Injectable()
export class Metrics {
  readonly registry = new Registry();
  private readonly requests = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Requests by route and status',
    labelNames: ['method', 'route', 'status'],
    registers: [this.registry],
  });

  constructor(settings: Settings, { pool }: Database) {
    const registers = [this.registry];
    if (settings.METRICS_TOKEN) collectDefaultMetrics({ register: this.registry });
    new Gauge({
      name: 'jobs',
      help: 'Background jobs of the whole cluster',
      labelNames: ['state'],
      registers,
      async collect() {
        const { rows } = await pool.query<Record<string, number>>(JOB_COUNTS);
        for (const [state, count] of Object.entries(rows[0] ?? {})) this.set({ state }, count);
      },
    });
    new Gauge({
      name: 'database_waiting_queries',
      help: 'Queries that wait for a connection',
      registers,
      collect() {
        this.set(pool.waitingCount);
      },
    });
  }

  /** Labels by the route's pattern: a real path holds ids and tokens. */
  readonly timeRequests: RequestHandler = (request, response, next) => {
    const stop = this.requests.startTimer();
    response.once('finish', () => {
      const route = (request.route as { path?: string } | undefined)?.path ?? 'other';
      stop({ method: request.method, route, status: response.statusCode });
    });
    next();
  };
}
