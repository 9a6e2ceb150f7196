import type { Page } from '@contact-center/contract/api';
import { MAX_API_KEYS } from '@contact-center/contract/integrations';
import type { ApiKey, NewApiKey, WithSecret } from '@contact-center/contract/integrations';
import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull } from 'drizzle-orm';
import { sessions } from '../auth/auth.tables';
import { Sessions } from '../auth/sessions.service';
import { employees } from '../organization/organization.tables';
import { ownRecord, type Actor } from '../platform/access/policy';
import { Clock } from '../platform/clock';
import { Database, only } from '../platform/database/database';
import { wholeList } from '../platform/database/paging';
import { found } from '../platform/errors';
import { Realtime } from '../platform/realtime/realtime';
import { hashToken, newToken } from '../platform/secrets';
import { mustHaveRoom } from './limits';

const IS_KEY = isNotNull(sessions.keyName);

const toKey = (row: typeof sessions.$inferSelect, employeeName: string): ApiKey => ({
  id: row.id,
  name: row.keyName ?? '',
  employeeName,
  createdAt: row.createdAt.toISOString(),
  lastUsedAt: row.lastUsedAt > row.createdAt ? row.lastUsedAt.toISOString() : null,
});

/** A key is a named session, so it is checked and revoked as any token is. */
@Injectable()
export class ApiKeys {
  constructor(
    private readonly signedIn: Sessions,
    private readonly database: Database,
    private readonly realtime: Realtime,
    private readonly clock: Clock,
  ) {}

  async list({ orgId }: Actor): Promise<Page<ApiKey>> {
    const rows = await this.database.db
      .select({ key: sessions, name: employees.name })
      .from(sessions)
      .innerJoin(employees, eq(employees.id, sessions.employeeId))
      .where(and(IS_KEY, eq(sessions.orgId, orgId)))
      .orderBy(sessions.id);
    return wholeList(rows.map(({ key, name }) => toKey(key, name)));
  }

  async create(actor: Actor, sessionId: string, { name }: NewApiKey): Promise<WithSecret<ApiKey>> {
    const { db } = this.database;
    await this.signedIn.mustBeDevice(sessionId);
    await mustHaveRoom(db, sessions, actor.orgId, MAX_API_KEYS, IS_KEY);
    const secret = `cck_${newToken()}`;
    const rows = await db
      .insert(sessions)
      .values({
        ...{ orgId: actor.orgId, employeeId: actor.id, keyName: name, userAgent: '' },
        tokenHash: hashToken(secret),
        createdAt: this.clock.now(),
        lastUsedAt: new Date(0),
      })
      .returning();
    return { ...toKey(only(rows), actor.name), secret };
  }

  revoke({ orgId }: Actor, id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const [key] = await tx
        .delete(sessions)
        .where(and(IS_KEY, ownRecord(sessions, orgId, id)))
        .returning();
      this.realtime.accessChanged(tx, orgId, found(key, 'API key').employeeId);
    });
  }
}
