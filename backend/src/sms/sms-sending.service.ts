import { MAX_BATCH_RECIPIENTS, SMS_REASONS } from '@contact-center/contract/sms';
import type { NewSms, NewSmsBatch, SmsBatchResult } from '@contact-center/contract/sms';
import { Injectable } from '@nestjs/common';
import { readPhone } from '../customers/phone-numbers';
import type { Actor } from '../platform/access/policy';
import { Database } from '../platform/database/database';
import { found, invalid, invalidField } from '../platform/errors';
import { customerOf, localeOf } from './lookups';
import { SmsOutbox, type SmsRequest } from './sms-outbox.service';
import { planBatch } from './sms-rules';
import { SmsTemplates } from './sms-templates.service';

@Injectable()
export class SmsSending {
  constructor(
    private readonly database: Database,
    private readonly templates: SmsTemplates,
    private readonly outbox: SmsOutbox,
  ) {}

  sendBatch(actor: Actor, { clientId, ...content }: NewSmsBatch): Promise<SmsBatchResult> {
    const { orgId, name: senderName } = actor;
    const request: SmsRequest = { orgId, kind: 'bulk', requestId: clientId, content };
    return this.database.transaction(async (tx) => {
      const { country } = await localeOf(tx, orgId);
      const plan = (body: string) => planBatch(body, content.recipients, country);
      const earlier = await this.outbox.earlier(tx, request);
      if (earlier) return { batchId: earlier.id, results: plan(earlier.body).results };

      const template = await this.templates.approved(tx, orgId, content.templateId);
      const { results, messages } = plan(template.body);
      if (messages.length > MAX_BATCH_RECIPIENTS) {
        const [max, count] = [MAX_BATCH_RECIPIENTS, messages.length];
        const reason = `A batch holds at most ${max} recipients, and this one has ${count}`;
        throw invalid('too_many_recipients', reason, { max, count });
      }
      const values = { template, body: template.body, senderName };
      return { batchId: await this.outbox.add(tx, request, values, messages), results };
    });
  }

  retryFailed({ orgId }: Actor, batchId: string): Promise<void> {
    return this.database.transaction((tx) => this.outbox.requeueFailed(tx, orgId, batchId));
  }

  /** Gives the id of its batch of one. */
  sendOne(actor: Actor, { clientId, ...content }: NewSms): Promise<string> {
    const { orgId, name: senderName } = actor;
    const { customerId, body } = content;
    const request: SmsRequest = { orgId, kind: 'single', requestId: clientId, content };
    return this.database.transaction(async (tx) => {
      const earlier = await this.outbox.earlier(tx, request);
      if (earlier) return earlier.id;

      const customer = customerId
        ? found(await customerOf(tx, orgId, customerId), 'Customer')
        : null;
      const typed = content.number ?? customer?.phone;
      if (!typed) throw invalidField('number', 'required', 'This is required');
      const toNumber = readPhone(typed, (await localeOf(tx, orgId)).country);
      if (!toNumber) throw invalidField('number', 'invalid_sms_number', SMS_REASONS.invalid);
      const sms = { toNumber, toName: customer?.name ?? null, renderedBody: body, customerId };
      return this.outbox.add(tx, request, { body, senderName }, [sms]);
    });
  }
}
