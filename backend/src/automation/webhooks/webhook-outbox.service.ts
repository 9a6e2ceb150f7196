import type { WebhookDelivery } from '@contact-center/contract/integrations';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { CustomerErased, CustomersMerged } from '../../customers/customers.events';
import { Clock } from '../../platform/clock';
import type { Tx } from '../../platform/database/database';
import { ClusterBus } from '../../platform/events/cluster-bus';
import { OnEvent } from '../../platform/events/events';
import { OrganizationCache } from '../organization-cache';
import { webhookDeliveries, webhooks, type WebhookRow } from './webhooks.tables';

export interface Happening {
  event: WebhookDelivery['event'];
  about: { orgId: string; customerId: string | null };
  subjectId?: string;
  /** Called only if a webhook listens. */
  data: () => object;
}

/** Stores deliveries in the transaction of the change that they announce. */
@Injectable()
export class WebhookOutbox {
  readonly enabled: OrganizationCache<WebhookRow[]>;

  constructor(
    bus: ClusterBus,
    private readonly clock: Clock,
  ) {
    this.enabled = new OrganizationCache('webhooks', bus, (db, orgId) =>
      db
        .select()
        .from(webhooks)
        .where(and(eq(webhooks.orgId, orgId), eq(webhooks.enabled, true))),
    );
  }

  /** For those that subscribe to the event, or for the one named. */
  async add(tx: Tx, { event, about, subjectId, data }: Happening, webhookId?: string) {
    const listeners = (await this.enabled.get(tx, about.orgId)).filter(({ id, events }) =>
      webhookId ? id === webhookId : events.some((name) => name === event),
    );
    if (listeners.length === 0) return;
    const now = this.clock.now();
    const { orgId, customerId } = about;
    const body = JSON.stringify({ type: event, timestamp: now, data: data() });
    const delivery = {
      orgId,
      customerId,
      event,
      subjectId,
      body,
      nextAttemptAt: now,
      createdAt: now,
    };
    await tx
      .insert(webhookDeliveries)
      .values(listeners.map(({ id }) => ({ ...delivery, webhookId: id })))
      .onConflictDoNothing();
  }

  @OnEvent(CustomerErased)
  async onErased(tx: Tx, { customerId }: CustomerErased): Promise<void> {
    await tx.delete(webhookDeliveries).where(eq(webhookDeliveries.customerId, customerId));
  }

  @OnEvent(CustomersMerged)
  async onMerged(tx: Tx, { fromId, intoId }: CustomersMerged): Promise<void> {
    await tx
      .update(webhookDeliveries)
      .set({ customerId: intoId })
      .where(eq(webhookDeliveries.customerId, fromId));
  }
}
