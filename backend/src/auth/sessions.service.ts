import { ACCOUNT_DISABLED_MESSAGE } from '@contact-center/contract/auth';
import type { Me, SignedIn, SignedInDevice } from '@contact-center/contract/auth';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, isNull, lt } from 'drizzle-orm';
import { Actors, type Account } from '../organization/actors.service';
import { AgentStatuses } from '../organization/agent-statuses.service';
import { EmployeeDisabled } from '../organization/organization.events';
import { employees, organizations } from '../organization/organization.tables';
import { toEmployee, toOrganization } from '../organization/organization.views';
import type { Actor } from '../platform/access/policy';
import { Clock, DAY, HOUR, MINUTE } from '../platform/clock';
import { inBatches, isListedIn } from '../platform/database/batches';
import { Database, only, type Db, type Tx } from '../platform/database/database';
import { forbidden, found, unauthorized } from '../platform/errors';
import { OnEvent } from '../platform/events/events';
import { Every } from '../platform/jobs/timers';
import { Realtime } from '../platform/realtime/realtime';
import { hashToken, newToken } from '../platform/secrets';
import { sessions } from './auth.tables';

const IDLE_LIFE = 30 * DAY;
const isDevice = isNull(sessions.keyName);

export interface Authenticated {
  actor: Actor;
  sessionId: string;
}

const toMe = ({ employee, organization }: Account): Me => ({
  ...toEmployee(employee),
  organization: toOrganization(organization),
});

function prepareLookup(db: Db) {
  const statement = db
    .select({
      hash: sessions.tokenHash,
      session: { id: sessions.id, lastUsedAt: sessions.lastUsedAt, keyName: sessions.keyName },
      employee: employees,
      organization: organizations,
    })
    .from(sessions)
    .innerJoin(employees, eq(employees.id, sessions.employeeId))
    .innerJoin(organizations, eq(organizations.id, sessions.orgId))
    .where(and(isListedIn(sessions.tokenHash, 'hashes'), eq(employees.active, true)))
    .prepare('sessions_by_token');
  const together = async (hashes: readonly string[]) => {
    const rows = await statement.execute({ hashes: JSON.stringify(hashes) });
    return hashes.map((hash) => rows.find((row) => row.hash === hash));
  };
  return inBatches({
    maxBatchSize: 64,
    together,
    alone: async (hash: string) => (await together([hash]))[0],
  });
}

@Injectable()
export class Sessions {
  private readonly lookup: ReturnType<typeof prepareLookup>;

  constructor(
    private readonly database: Database,
    private readonly actors: Actors,
    private readonly statuses: AgentStatuses,
    private readonly realtime: Realtime,
    private readonly clock: Clock,
  ) {
    this.lookup = prepareLookup(database.db);
  }

  /** For someone who has proved who they are; only then do they learn that they are disabled. */
  async open(db: Db, employeeId: string, userAgent = ''): Promise<SignedIn> {
    const account = only(await this.actors.accounts(db, eq(employees.id, employeeId)));
    if (!account.employee.active) throw forbidden('account_disabled', ACCOUNT_DISABLED_MESSAGE);
    const token = newToken();
    await db.insert(sessions).values({
      orgId: account.organization.id,
      employeeId,
      tokenHash: hashToken(token),
      userAgent: userAgent.slice(0, 300),
      createdAt: this.clock.now(),
      lastUsedAt: this.clock.now(),
    });
    return { token, me: toMe(account) };
  }

  /** Asks the database every time, so that a revocation holds at once on every server. */
  async authenticate(token: string | undefined): Promise<Authenticated> {
    const row = token && (await this.lookup(hashToken(token)));
    if (!row || (!row.session.keyName && row.session.lastUsedAt < this.clock.ago(IDLE_LIFE))) {
      throw unauthorized('signed_out', 'Sign in to continue');
    }
    const { db } = this.database;
    const { session, employee } = row;
    if (session.lastUsedAt < this.clock.ago(MINUTE)) {
      await db
        .update(sessions)
        .set({ lastUsedAt: this.clock.now() })
        .where(eq(sessions.id, session.id));
    }
    if (!session.keyName && (employee.lastSeenAt ?? 0) < this.clock.ago(MINUTE)) {
      await this.statuses.markSeen([employee.id]);
    }
    return { actor: only(await this.actors.of(db, [row])), sessionId: session.id };
  }

  /** An API key must not make itself a way in that would outlive it. */
  async mustBeDevice(sessionId: string): Promise<void> {
    if (await this.database.db.$count(sessions, and(isDevice, eq(sessions.id, sessionId)))) return;
    throw forbidden('not_with_api_key', 'Sign in to do this; an API key cannot');
  }

  async me(actor: Actor): Promise<Me> {
    return toMe(only(await this.actors.accounts(this.database.db, eq(employees.id, actor.id))));
  }

  async devices(actor: Actor, currentId: string): Promise<SignedInDevice[]> {
    const rows = await this.database.db
      .select()
      .from(sessions)
      .where(
        and(
          isDevice,
          eq(sessions.employeeId, actor.id),
          gt(sessions.lastUsedAt, this.clock.ago(IDLE_LIFE)),
        ),
      )
      .orderBy(desc(sessions.lastUsedAt));
    return rows.map(({ id, userAgent, createdAt, lastUsedAt }) => ({
      id,
      userAgent,
      current: id === currentId,
      createdAt: createdAt.toISOString(),
      lastUsedAt: lastUsedAt.toISOString(),
    }));
  }

  end(actor: Actor, sessionId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const own = and(isDevice, eq(sessions.employeeId, actor.id));
      const [ended] = await tx
        .delete(sessions)
        .where(and(own, eq(sessions.id, sessionId)))
        .returning();
      found(ended, 'Device');
      if (!(await tx.$count(sessions, own))) await this.statuses.choose(tx, actor.id, 'offline');
      this.realtime.accessChanged(tx, actor.orgId, actor.id);
    });
  }

  @OnEvent(EmployeeDisabled)
  async endAll(tx: Tx, { employee }: EmployeeDisabled): Promise<void> {
    await tx.delete(sessions).where(eq(sessions.employeeId, employee.id));
  }

  @Every(HOUR)
  async sweep(): Promise<void> {
    await this.database.db
      .delete(sessions)
      .where(and(isDevice, lt(sessions.lastUsedAt, this.clock.ago(IDLE_LIFE))));
  }
}
