import { Injectable } from '@nestjs/common';
import { and, desc, eq, lt } from 'drizzle-orm';
import { Clock, DAY, MINUTE } from '../../platform/clock';
import { Database } from '../../platform/database/database';
import { Every } from '../../platform/jobs/timers';
import { Secrets } from '../../platform/secrets';
import type { WebhookRequest } from '../adapter/adapter';
import { ChannelError } from '../adapter/channel-error';
import { ChannelDirectory } from '../channel-directory';
import { ChannelHealth } from '../channel-health';
import { ChannelRegistry } from '../channel-registry';
import { heldWebhooks, type ChannelRow } from '../channels.tables';
import { ChannelIntake } from './channel-intake';

const KEPT_FOR = 30 * DAY;
const RELEASED_PER_SWEEP = 1000;

type StoredRequest = Pick<WebhookRequest, 'headers'> & { query: string; body: string };

/**
 * Keeps messages for an account that no channel has, as after a mistyped id, until one has it.
 * Refusing them would not do: KakaoTalk and X do not retry, and Facebook unsubscribes the whole app.
 */
@Injectable()
export class HeldWebhooks {
  constructor(
    private readonly database: Database,
    private readonly directory: ChannelDirectory,
    private readonly registry: ChannelRegistry,
    private readonly intake: ChannelIntake,
    private readonly health: ChannelHealth,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  async hold(from: ChannelRow, accountId: string, request: WebhookRequest): Promise<void> {
    const { headers, query, body } = request;
    const stored: StoredRequest = { headers, query: String(query), body: body.toString('base64') };
    await this.database.db.insert(heldWebhooks).values({
      ...{ channelId: from.id, accountId, createdAt: this.clock.now() },
      sealedRequest: this.secrets.seal(JSON.stringify(stored)),
    });
    const error = new ChannelError('permanent', 'unknownAccount', accountId);
    await this.health.failed(from, error, { tellAdmins: true });
  }

  @Every(MINUTE)
  async sweep(): Promise<void> {
    const { db } = this.database;
    await db.delete(heldWebhooks).where(lt(heldWebhooks.createdAt, this.clock.ago(KEPT_FOR)));
    const { channelId, accountId, id } = heldWebhooks;
    const latest = await db
      .selectDistinctOn([channelId, accountId])
      .from(heldWebhooks)
      .orderBy(desc(channelId), desc(accountId), desc(id));
    for (const held of latest) {
      const owner = await this.ownerOf(held);
      if (owner) await this.release(held, owner);
    }
  }

  /** Another channel must prove that the account's requests come from its own app. */
  private async ownerOf(held: HeldWebhook): Promise<ChannelRow | undefined> {
    const from = await this.directory.find(held.channelId);
    const webhook = from && this.registry.of(from)?.webhook;
    if (!webhook) return undefined;
    return (await this.directory.live(from)).find((channel) => {
      const settings = this.directory.settingsOf(channel);
      return (
        webhook.accountId?.(settings) === held.accountId &&
        (channel.id === from.id || webhook.verify(this.requestOf(held), settings))
      );
    });
  }

  private async release({ channelId, accountId }: HeldWebhook, owner: ChannelRow): Promise<void> {
    const { db } = this.database;
    const waiting = await db
      .select()
      .from(heldWebhooks)
      .where(and(eq(heldWebhooks.channelId, channelId), eq(heldWebhooks.accountId, accountId)))
      .orderBy(heldWebhooks.id)
      .limit(RELEASED_PER_SWEEP);
    for (const held of waiting) {
      const { body, headers } = this.requestOf(held);
      const events = ((await this.registry.of(owner)?.parse?.(body, headers)) ?? [])
        .filter((event) => event.accountId === accountId)
        // An id of its own keeps a message single if the server stops before the row is deleted.
        .map((event, at) =>
          event.kind === 'message'
            ? { ...event, providerId: event.providerId ?? `${held.id}:${at}` }
            : event,
        );
      await this.intake.receive(owner, events);
      await db.delete(heldWebhooks).where(eq(heldWebhooks.id, held.id));
    }
  }

  private requestOf({ sealedRequest }: HeldWebhook): WebhookRequest {
    const { headers, query, body } = JSON.parse(this.secrets.open(sealedRequest)) as StoredRequest;
    return { headers, query: new URLSearchParams(query), body: Buffer.from(body, 'base64') };
  }
}

type HeldWebhook = typeof heldWebhooks.$inferSelect;
