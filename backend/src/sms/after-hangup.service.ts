import { SMS_REASONS, type HangupSmsChanges } from '@contact-center/contract/sms';
import type { HangupSmsConfig } from '@contact-center/contract/sms';
import { Injectable } from '@nestjs/common';
import { and, eq, gte, sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { Clock } from '../platform/clock';
import { Database, lockName, type Db, type Tx } from '../platform/database/database';
import { invalidField } from '../platform/errors';
import { customerOf, localeOf } from './lookups';
import { SmsOutbox, type SmsRequest } from './sms-outbox.service';
import { planBatch } from './sms-rules';
import { SmsTemplates } from './sms-templates.service';
import { hangupSmsConfigs as configs, smsBatches } from './sms.tables';

export interface EndedCall {
  orgId: string;
  callId: string;
  /** Empty if it was withheld. */
  remoteNumber: string | null;
  customerId: string | null;
  outcome: 'answered' | 'missed';
}

const DEFAULTS = { enabled: false, templateId: null, trigger: 'missed', dailyCap: 1000 } as const;

@Injectable()
export class AfterHangup {
  constructor(
    private readonly database: Database,
    private readonly templates: SmsTemplates,
    private readonly outbox: SmsOutbox,
    private readonly clock: Clock,
  ) {}

  async config(orgId: string, db: Db = this.database.db): Promise<HangupSmsConfig> {
    const [stored] = await db.select().from(configs).where(eq(configs.orgId, orgId));
    return stored ?? { orgId, ...DEFAULTS };
  }

  configure(orgId: string, changes: HangupSmsChanges): Promise<HangupSmsConfig> {
    return this.database.transaction(async (tx) => {
      await lockName(tx, `hangup sms ${orgId}`);
      const given = Object.entries(changes).filter(([, value]) => value !== undefined);
      const config = { ...(await this.config(orgId, tx)), ...Object.fromEntries(given) };
      if (config.templateId) await this.templates.approved(tx, orgId, config.templateId);
      else if (config.enabled) throw invalidField('templateId', 'required', 'This is required');
      await tx
        .insert(configs)
        .values(config)
        .onConflictDoUpdate({ target: configs.orgId, set: config });
      return config;
    });
  }

  /** Makes one SMS for a call that matches the settings, however often its end is reported. */
  async afterHangup(tx: Tx, call: EndedCall): Promise<void> {
    const { orgId, remoteNumber, customerId } = call;
    if (!remoteNumber || !matches(await this.config(orgId, tx), call)) return;
    // The lock keeps the daily count exact, and the settings as they are read below.
    await lockName(tx, `hangup sms ${orgId}`);
    const { enabled, templateId, dailyCap } = await this.config(orgId, tx);
    const request: SmsRequest = { orgId, kind: 'hangup', requestId: call.callId };
    if (!enabled || !templateId || (await this.outbox.earlier(tx, request))) return;

    const template = await this.templates.approved(tx, orgId, templateId);
    const { country, timeZone } = await localeOf(tx, orgId);
    const { name, company } = (customerId && (await customerOf(tx, orgId, customerId))) || {};
    const recipient = { number: remoteNumber, name, company };
    const [sms] = planBatch(template.body, [recipient], country).messages;
    if (!sms) return;
    const isCapped = (await this.countToday(tx, orgId, timeZone)) >= dailyCap;
    await this.outbox.add(tx, request, { template, body: template.body, senderName: null }, [
      { ...sms, customerId, error: isCapped ? SMS_REASONS.dailyCap : sms.error },
    ]);
  }

  private countToday(tx: Tx, orgId: string, zone: string): Promise<number> {
    const midnight = DateTime.fromJSDate(this.clock.now(), { zone }).startOf('day').toJSDate();
    const isToday = and(eq(smsBatches.kind, sql`'hangup'`), gte(smsBatches.createdAt, midnight));
    return tx.$count(smsBatches, and(eq(smsBatches.orgId, orgId), isToday));
  }
}

function matches({ enabled, trigger }: HangupSmsConfig, { outcome }: EndedCall): boolean {
  return enabled && (trigger === 'both' || trigger === outcome);
}
