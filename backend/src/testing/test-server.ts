import type { NestExpressApplication } from '@nestjs/platform-express';
import { Test, type TestingModuleBuilder } from '@nestjs/testing';
import { randomUUID } from 'node:crypto';
import { AppModule } from '../app.module';
import { Sessions } from '../auth/sessions.service';
import { NO_PROVIDERS } from '../channels/no-providers';
import { OrganizationsService } from '../organization/organizations.service';
import { Clock } from '../platform/clock';
import { Installation } from '../platform/config/installation';
import { Database } from '../platform/database/database';
import { Timers } from '../platform/jobs/timers';
import { Terminal } from '../platform/terminal';
import { SERVER_OPTIONS, startServing } from '../server';
import { eventually } from './eventually';
import { TestClient } from './test-client';
import { newInstallation } from './test-database';

class ShiftedClock extends Clock {
  shift = 0;
  override now() {
    return new Date(Date.now() + this.shift);
  }
}

export interface TestServerOptions {
  /** A function is called at start, when stand-ins' addresses are known. */
  environment?: Record<string, string> | (() => Record<string, string>);
  override?: (builder: TestingModuleBuilder) => TestingModuleBuilder;
}

/** The whole server on a real port and a database of its own, for one test file. */
export function useServer(options: TestServerOptions = {}): TestServer {
  const server = new TestServer(options);
  beforeAll(() => server.start());
  afterAll(() => server.stop());
  return server;
}

export class TestServer {
  app: NestExpressApplication;
  url: string;
  environment: Record<string, string>;
  readonly clock = new ShiftedClock();
  /** What it printed for the operator, mail included. */
  readonly printed: string[] = [];

  constructor(private readonly options: TestServerOptions = {}) {}

  /** After `stop`, starts again on the same data. */
  async start() {
    const { environment, override = (builder) => builder } = this.options;
    const given = typeof environment === 'function' ? environment() : environment;
    this.environment ??= {
      ...(given?.DATABASE_URL ? {} : await newInstallation()),
      ...{ PORT: '0', RATE_LIMIT_SCALE: '1000', LOG_LEVEL: 'error' },
      ...NO_PROVIDERS,
      ...given,
    };
    const installation = await Installation.open(this.environment);
    const builder = Test.createTestingModule({ imports: [AppModule.of(installation)] })
      .overrideProvider(Clock)
      .useValue(this.clock)
      .overrideProvider(Terminal)
      .useValue({ print: (text: string) => this.printed.push(text) });
    this.app = (await override(builder).compile()).createNestApplication(SERVER_OPTIONS);
    await startServing(this.app);
    this.url = `http://127.0.0.1:${installation.settings.PORT}`;
  }

  async stop() {
    await this.app?.close();
    this.app = undefined;
  }

  get database() {
    return this.app.get(Database);
  }

  client(token?: string) {
    return new TestClient(this.url, token);
  }

  /** Waits until no job is due or running, hurrying those that are only a moment away. */
  async settle() {
    await eventually(async () => {
      const { rows } = await this.database.pool.query(`
        with hurried as (
          update graphile_worker._private_jobs set run_at = now()
          where attempts = 0 and locked_at is null
            and run_at > now() and run_at < now() + interval '2 seconds')
        select task_identifier, last_error from graphile_worker.jobs
        where locked_at is not null
          or (attempts < max_attempts and run_at < now() + (attempts = 0)::int * interval '2 seconds')`);
      expect(rows).toEqual([]);
    });
  }

  /** Moves the clock and waiting jobs on, runs every sweep once, and settles. */
  async advance(milliseconds: number) {
    await this.settle();
    this.clock.shift += milliseconds;
    await this.database.pool.query(
      `update graphile_worker._private_jobs set run_at = run_at - $1 * interval '1 millisecond'`,
      [milliseconds],
    );
    await this.app.get(Timers).runAll();
    await this.settle();
  }

  /** A fresh organisation, as set-up leaves it. */
  async company(values: object = {}) {
    const code = `c${randomUUID().slice(0, 8)}`;
    const { organization, employee } = await this.database.transaction((tx) =>
      this.app.get(OrganizationsService).create(tx, {
        ...{ name: 'Test Company', code, country: 'US', timeZone: 'UTC' },
        ...{ adminName: 'Admin', adminEmail: 'admin@example.com', ...values },
      }),
    );
    const admin = await this.signIn(employee.id);
    const [{ id: webChannelId }] = await admin.list('/channels');
    let hired = 0;

    const hire = async ({ name = `Agent ${++hired}`, ...changes }: any = {}) => {
      const email = `${randomUUID().slice(0, 8)}@example.com`;
      const { id } = await admin.post('/employees', { name, email });
      await admin.patch(`/employees/${id}`, changes);
      return this.signIn(id);
    };

    const visitor = async (channelId = webChannelId) => {
      const { token } = await this.client().post('/widget/visitors', { channelId });
      const client = this.client(token);
      const say = (body: string, more: object = {}) =>
        client.post('/widget/messages', { clientId: randomUUID(), body, ...more });
      return Object.assign(client, { say });
    };

    return { ...organization, admin, webChannelId, hire, visitor };
  }

  /** A client that also has the employee's `id`, `name` and `email`. */
  async signIn(employeeId: string) {
    const { token, me } = await this.app.get(Sessions).open(this.database.db, employeeId);
    const client = this.client(token);
    const reply = (conversationId: string, body: string, more: object = {}) =>
      client.post(`/conversations/${conversationId}/messages`, {
        clientId: randomUUID(),
        body,
        ...more,
      });
    return Object.assign(client, { id: me.id, name: me.name, email: me.email, reply });
  }
}
