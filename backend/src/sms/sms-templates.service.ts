import type { NewSmsTemplate, SmsApproval, SmsTemplate } from '@contact-center/contract/sms';
import type { SmsTemplateChanges } from '@contact-center/contract/sms';
import type { PageQuery } from '@contact-center/contract/api';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { ownRecord, type Actor } from '../platform/access/policy';
import { Clock } from '../platform/clock';
import { Database, hasChanges, only, type Tx } from '../platform/database/database';
import { paging } from '../platform/database/paging';
import { conflict, forbidden, found, invalidField } from '../platform/errors';
import { hangupSmsConfigs, smsTemplates, type SmsTemplateRow } from './sms.tables';

function toTemplate(row: SmsTemplateRow): SmsTemplate {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

@Injectable()
export class SmsTemplates {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async list({ orgId }: Actor, query: PageQuery) {
    const pages = paging<SmsTemplateRow>(query, {
      by: [smsTemplates.id],
      direction: 'desc',
      of: ({ id }) => [id],
    });
    const rows = await this.database.db
      .select()
      .from(smsTemplates)
      .where(and(eq(smsTemplates.orgId, orgId), pages.after))
      .orderBy(...pages.orderBy)
      .limit(pages.limit);
    return pages.page(rows, toTemplate);
  }

  async create({ orgId }: Actor, input: NewSmsTemplate): Promise<SmsTemplate> {
    const values = { ...input, orgId, createdAt: this.clock.now() };
    return toTemplate(only(await this.database.db.insert(smsTemplates).values(values).returning()));
  }

  change(actor: Actor, id: string, changes: SmsTemplateChanges): Promise<SmsTemplate> {
    return this.database.transaction(async (tx) => {
      const template = await this.lockForChange(tx, actor, id);
      return hasChanges(changes) ? this.write(tx, id, changes) : toTemplate(template);
    });
  }

  approve(actor: Actor, id: string, { body }: SmsApproval): Promise<SmsTemplate> {
    return this.database.transaction(async (tx) => {
      const template = await this.lockForChange(tx, actor, id);
      if (body !== undefined && body !== template.body) {
        throw conflict('template_changed', 'Someone has changed this template; read it again');
      }
      return this.write(tx, id, { approved: true });
    });
  }

  remove(actor: Actor, id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      await this.lockForChange(tx, actor, id);
      const { templateId, enabled } = hangupSmsConfigs;
      if (await tx.$count(hangupSmsConfigs, and(eq(templateId, id), eq(enabled, true)))) {
        throw conflict('template_in_use', 'The after-hangup SMS uses this template');
      }
      await tx.delete(smsTemplates).where(eq(smsTemplates.id, id));
    });
  }

  /** It cannot be changed or deleted until the transaction ends. */
  async approved(tx: Tx, orgId: string, id: string): Promise<SmsTemplateRow> {
    const template = await this.lock(tx, orgId, id, 'share');
    if (template.approved) return template;
    const reason = 'This template is not approved yet; ask an admin to approve it';
    throw invalidField('templateId', 'template_not_approved', reason);
  }

  async lock(tx: Tx, orgId: string, id: string, strength: 'share' | 'update') {
    const own = ownRecord(smsTemplates, orgId, id);
    return found((await tx.select().from(smsTemplates).where(own).for(strength))[0], 'Template');
  }

  private async lockForChange(tx: Tx, actor: Actor, id: string): Promise<SmsTemplateRow> {
    const template = await this.lock(tx, actor.orgId, id, 'update');
    if (template.approved && actor.role !== 'admin') {
      throw forbidden('template_approved', 'Only an admin can change an approved template');
    }
    return template;
  }

  private async write(tx: Tx, id: string, values: Partial<SmsTemplateRow>): Promise<SmsTemplate> {
    const isIt = eq(smsTemplates.id, id);
    return toTemplate(only(await tx.update(smsTemplates).set(values).where(isIt).returning()));
  }
}
