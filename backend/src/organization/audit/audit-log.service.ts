import type { Page, PageQuery } from '@contact-center/contract/api';
import type { AuditEntry } from '@contact-center/contract/audit';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import type { Actor } from '../../platform/access/policy';
import { Clock } from '../../platform/clock';
import { Database } from '../../platform/database/database';
import { paging } from '../../platform/database/paging';
import { auditEntries } from './audit.tables';

type Deed = Pick<AuditEntry, 'action' | 'subject'> &
  Partial<Pick<AuditEntry, 'detail' | 'address'>>;

@Injectable()
export class AuditLog {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async record(
    { id, orgId, name }: Pick<Actor, 'id' | 'orgId' | 'name'>,
    deed: Deed,
  ): Promise<void> {
    await this.database.db
      .insert(auditEntries)
      .values({ ...deed, orgId, actorId: id, actorName: name, at: this.clock.now() });
  }

  async list({ orgId }: Actor, query: PageQuery): Promise<Page<AuditEntry>> {
    const { after, orderBy, limit, page } = paging<{ id: string }>(query, {
      by: [auditEntries.id],
      direction: 'desc',
      of: ({ id }) => [id],
    });
    const rows = await this.database.db
      .select()
      .from(auditEntries)
      .where(and(eq(auditEntries.orgId, orgId), after))
      .orderBy(...orderBy)
      .limit(limit);
    return page(rows, ({ orgId, at, ...row }) => ({ ...row, at: at.toISOString() }));
  }
}
