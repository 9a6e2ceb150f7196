import { excerpt } from '@contact-center/contract/text';
import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { and, eq, exists, inArray, lt, lte, sql } from 'drizzle-orm';
import { Clock, DAY, HOUR, MINUTE, SECOND } from '../../platform/clock';
import { Database } from '../../platform/database/database';
import { describeError, rootCause } from '../../platform/errors';
import { Every } from '../../platform/jobs/timers';
import { OutboundHttp } from '../../platform/outbound/outbound-http';
import { Secrets } from '../../platform/secrets';
import { signatureHeaders } from './signature';
import { webhookDeliveries, webhooks, type DeliveryRow, type WebhookRow } from './webhooks.tables';

const RETRY_DELAYS = [5 * SECOND, MINUTE, 5 * MINUTE, 30 * MINUTE, 2 * HOUR, 6 * HOUR, 15 * HOUR];
const ANSWER_WITHIN = 10 * SECOND;
const AT_ONCE = 16;
const KEPT_FOR = 7 * DAY;

/** Sends outside the job workers, so that a slow receiver holds up nothing but its own deliveries. */
@Injectable()
export class WebhookSender implements OnModuleDestroy {
  private readonly logger = new Logger(WebhookSender.name);
  private readonly draining = new Map<string, Promise<void>>();
  private stopped = false;

  constructor(
    private readonly database: Database,
    private readonly http: OutboundHttp,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  @Every(SECOND)
  async sendDue(): Promise<void> {
    const waiting = await this.database.db
      .select({ id: webhooks.id })
      .from(webhooks)
      .where(and(eq(webhooks.enabled, true), exists(this.due(webhooks.id))));
    for (const { id } of waiting) {
      if (this.draining.has(id)) continue;
      const draining = this.drain(id)
        .catch((error: unknown) => this.logger.error(describeError(error)))
        .finally(() => this.draining.delete(id));
      this.draining.set(id, draining);
    }
  }

  /** Gives the reason if the receiver did not take it. */
  async post(webhook: WebhookRow, id: string, body: string): Promise<string | null> {
    const secret = this.secrets.open(webhook.sealedSecret);
    try {
      const response = await this.http.guarded.fetch(webhook.url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...signatureHeaders(secret, id, this.clock.now(), body),
        },
        body,
        redirect: 'manual',
        signal: AbortSignal.timeout(ANSWER_WITHIN),
      });
      await response.body?.cancel();
      return response.ok ? null : `The receiver answered ${response.status}`;
    } catch (error) {
      const { message, code } = rootCause(error);
      return excerpt(message || String(code), 200);
    }
  }

  @Every(HOUR)
  async dropOld(): Promise<void> {
    await this.database.db
      .delete(webhookDeliveries)
      .where(lt(webhookDeliveries.createdAt, this.clock.ago(KEPT_FOR)));
  }

  async onModuleDestroy(): Promise<void> {
    this.stopped = true;
    await Promise.all(this.draining.values());
  }

  private due(webhookId: string | typeof webhooks.id) {
    return this.database.db
      .select({ id: webhookDeliveries.id })
      .from(webhookDeliveries)
      .where(
        and(
          eq(webhookDeliveries.webhookId, webhookId),
          sql`${webhookDeliveries.state} = 'pending'`,
          lte(webhookDeliveries.nextAttemptAt, this.clock.now()),
        ),
      );
  }

  private async drain(webhookId: string): Promise<void> {
    const { db } = this.database;
    while (!this.stopped) {
      const [webhook] = await db.select().from(webhooks).where(eq(webhooks.id, webhookId));
      if (!webhook?.enabled) return;
      const next = this.due(webhookId)
        .orderBy(webhookDeliveries.nextAttemptAt)
        .limit(AT_ONCE)
        .for('update', { skipLocked: true });
      // If this process dies while sending, they fall due again in a minute.
      const claimed = await db
        .update(webhookDeliveries)
        .set({ nextAttemptAt: this.clock.in(MINUTE), attempts: sql`attempts + 1` })
        .where(inArray(webhookDeliveries.id, next))
        .returning();
      const taken = await Promise.all(claimed.map((delivery) => this.attempt(webhook, delivery)));
      if (!taken.includes(true)) return;
    }
  }

  private async attempt(webhook: WebhookRow, { id, body, attempts }: DeliveryRow) {
    const error = await this.post(webhook, id, body);
    const delay = RETRY_DELAYS[attempts - 1];
    const retry = delay ? { nextAttemptAt: this.clock.in(delay) } : { state: 'failed' as const };
    await this.database.db
      .update(webhookDeliveries)
      .set({ error, ...(error ? retry : { state: 'delivered', body: '' }) })
      .where(eq(webhookDeliveries.id, id));
    return !error;
  }
}
