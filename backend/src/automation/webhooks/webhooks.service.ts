import type { Page, PageQuery } from '@contact-center/contract/api';
import {
  MAX_WEBHOOKS,
  type Webhook,
  type WebhookDelivery,
  type WebhookInput,
  type WithSecret,
} from '@contact-center/contract/integrations';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { ownRecord, type Actor } from '../../platform/access/policy';
import { Clock } from '../../platform/clock';
import { newId } from '../../platform/database/columns';
import { Database, only } from '../../platform/database/database';
import { paging, wholeList } from '../../platform/database/paging';
import { found, invalidField } from '../../platform/errors';
import { Secrets } from '../../platform/secrets';
import { mustHaveRoom } from '../limits';
import { newSigningSecret } from './signature';
import { WebhookOutbox } from './webhook-outbox.service';
import { WebhookSender } from './webhook-sender.service';
import { webhookDeliveries, webhooks, type DeliveryRow, type WebhookRow } from './webhooks.tables';

const toWebhook = ({ id, name, url, events, enabled }: WebhookRow): Webhook => ({
  ...{ id, name, url, events, enabled },
});

const toDelivery = (row: DeliveryRow): WebhookDelivery => {
  const { id, event, state, attempts, error, createdAt } = row;
  return { id, event, state, attempts, error, createdAt: createdAt.toISOString() };
};

function valuesOf({ name, url, events = [], enabled = true }: WebhookInput) {
  if (!URL.canParse(url) || new URL(url).username || new URL(url).password) {
    throw invalidField('url', 'url', 'Enter an address with no user name or password in it');
  }
  return { name, url, events, enabled };
}

@Injectable()
export class WebhooksService {
  constructor(
    private readonly database: Database,
    private readonly outbox: WebhookOutbox,
    private readonly sender: WebhookSender,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  async list({ orgId }: Actor): Promise<Page<Webhook>> {
    const own = eq(webhooks.orgId, orgId);
    const rows = await this.database.db.select().from(webhooks).where(own).orderBy(webhooks.id);
    return wholeList(rows.map(toWebhook));
  }

  create({ orgId }: Actor, input: WebhookInput): Promise<WithSecret<Webhook>> {
    const secret = newSigningSecret();
    return this.database.transaction(async (tx) => {
      await mustHaveRoom(tx, webhooks, orgId, MAX_WEBHOOKS);
      const rows = await tx
        .insert(webhooks)
        .values({ ...valuesOf(input), orgId, sealedSecret: this.secrets.seal(secret) })
        .returning();
      this.outbox.enabled.drop(tx, orgId);
      return { ...toWebhook(only(rows)), secret };
    });
  }

  replace(actor: Actor, id: string, input: WebhookInput): Promise<Webhook> {
    return this.change(actor, id, valuesOf(input));
  }

  async renewSecret(actor: Actor, id: string): Promise<WithSecret<Webhook>> {
    const secret = newSigningSecret();
    return {
      ...(await this.change(actor, id, { sealedSecret: this.secrets.seal(secret) })),
      secret,
    };
  }

  remove({ orgId }: Actor, id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const [row] = await tx
        .delete(webhooks)
        .where(ownRecord(webhooks, orgId, id))
        .returning();
      found(row, 'Webhook');
      await tx.delete(webhookDeliveries).where(eq(webhookDeliveries.webhookId, id));
      this.outbox.enabled.drop(tx, orgId);
    });
  }

  async ping(actor: Actor, id: string): Promise<{ error: string | null }> {
    const body = JSON.stringify({ type: 'ping', timestamp: this.clock.now(), data: {} });
    return { error: await this.sender.post(await this.find(actor, id), newId(), body) };
  }

  async deliveries(actor: Actor, id: string, query: PageQuery): Promise<Page<WebhookDelivery>> {
    await this.find(actor, id);
    const pager = paging<DeliveryRow>(query, {
      by: [webhookDeliveries.id],
      direction: 'desc',
      of: (row) => [row.id],
    });
    const rows = await this.database.db
      .select()
      .from(webhookDeliveries)
      .where(and(eq(webhookDeliveries.webhookId, id), pager.after))
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    return pager.page(rows, toDelivery);
  }

  async resendFailed(actor: Actor, id: string): Promise<void> {
    await this.find(actor, id);
    await this.database.db
      .update(webhookDeliveries)
      .set({ state: 'pending', attempts: 0, nextAttemptAt: this.clock.now() })
      .where(and(eq(webhookDeliveries.webhookId, id), eq(webhookDeliveries.state, 'failed')));
  }

  private change({ orgId }: Actor, id: string, values: Partial<WebhookRow>): Promise<Webhook> {
    return this.database.transaction(async (tx) => {
      const own = ownRecord(webhooks, orgId, id);
      const [row] = await tx.update(webhooks).set(values).where(own).returning();
      this.outbox.enabled.drop(tx, orgId);
      return toWebhook(found(row, 'Webhook'));
    });
  }

  private async find({ orgId }: Actor, id: string): Promise<WebhookRow> {
    const [row] = await this.database.db
      .select()
      .from(webhooks)
      .where(ownRecord(webhooks, orgId, id));
    return found(row, 'Webhook');
  }
}
