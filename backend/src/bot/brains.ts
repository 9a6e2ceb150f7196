import type { BotAnswer, BotSettings } from '@contact-center/contract/bot';
import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { and, desc, eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { isDeepStrictEqual } from 'node:util';
import { SECOND } from '../platform/clock';
import { Database, type Tx } from '../platform/database/database';
import { describeError } from '../platform/errors';
import { ClusterBus, Resync, Topic } from '../platform/events/cluster-bus';
import { botAnswers, botSettings, missedQuestions } from './bot.tables';
import { toAnswer } from './bot.views';
import { entriesOf } from './engine/entries';
import type { Entry, Model } from './engine/model';
import { OwnModel } from './own-model/own-model';
import { Trainer } from './trainer';
import { within } from './within';

const BotChanged = new Topic<string>('bot.changed');
const ORGANIZATIONS_KEPT = 100;
const MOST_UNANSWERABLE = 2000;
const EMBEDDING_RETRY_MS = 60 * SECOND;

/** All that one organisation's bot knows. */
export interface Brain extends BotSettings {
  answers: Map<string, BotAnswer>;
  learned: Learned;
}

interface Learned {
  entries: Entry[];
  model: Model;
  /** The same entries with the company's own model's embeddings, once they have come. */
  embedded?: Promise<Model | undefined>;
}

interface Slot {
  brain?: Brain;
  stale: boolean;
  loading?: Promise<Brain>;
}

/** Keeps each organisation's trained bot in this process, and retrains when any process teaches it. */
@Injectable()
export class Brains implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(Brains.name);
  private readonly slots = new LRUCache<string, Slot>({ max: ORGANIZATIONS_KEPT });
  private stopped = false;

  constructor(
    private readonly database: Database,
    private readonly bus: ClusterBus,
    private readonly trainer: Trainer,
    private readonly ownModel: OwnModel,
  ) {}

  onModuleInit(): void {
    this.bus.on(BotChanged).subscribe((orgId) => this.retrain(orgId));
    this.bus.on(Resync).subscribe(() => [...this.slots.keys()].forEach((id) => this.retrain(id)));
  }

  onModuleDestroy(): void {
    this.stopped = true;
  }

  changed(tx: Tx, orgId: string): void {
    tx.afterCommit(() => this.bus.publish(BotChanged, orgId));
  }

  /** Waits up to `patience` for a retraining, then makes do with the model before it. */
  async of(orgId: string, patience = 2 * SECOND): Promise<Brain> {
    const slot = this.slots.get(orgId) ?? { stale: true };
    this.slots.set(orgId, slot);
    if (slot.brain && !slot.stale && !slot.loading) return slot.brain;
    const fresh = this.load(orgId, slot);
    return slot.brain ? ((await within(patience, fresh)) ?? slot.brain) : fresh;
  }

  /** The model with embeddings. After a failure it is tried again a minute later. */
  embedded(learned: Learned): Promise<Model | undefined> {
    return (learned.embedded ??= this.trainEmbedded(learned.entries).then((model) => {
      if (!model) setTimeout(() => delete learned.embedded, EMBEDDING_RETRY_MS).unref();
      return model;
    }));
  }

  private retrain(orgId: string): void {
    const slot = this.slots.peek(orgId);
    if (!slot) return;
    slot.stale = true;
    this.load(orgId, slot).catch((error: unknown) => {
      if (!this.stopped) this.logger.error(describeError(error));
    });
  }

  /** Changes that come during a training share the next one. */
  private load(orgId: string, slot: Slot): Promise<Brain> {
    const untilCurrent = async () => {
      try {
        do {
          slot.stale = false;
          slot.brain = await this.build(orgId, slot);
        } while (slot.stale && !this.stopped);
        return slot.brain;
      } catch (error) {
        slot.stale = true;
        throw error;
      } finally {
        slot.loading = undefined;
      }
    };
    return (slot.loading ??= untilCurrent());
  }

  private async build(orgId: string, slot: Slot): Promise<Brain> {
    const { db } = this.database;
    const [rows, [settings], unanswerable] = await Promise.all([
      db.select().from(botAnswers).where(eq(botAnswers.orgId, orgId)).orderBy(botAnswers.id),
      db.select().from(botSettings).where(eq(botSettings.orgId, orgId)),
      db
        .select({ text: missedQuestions.text })
        .from(missedQuestions)
        .where(and(eq(missedQuestions.orgId, orgId), eq(missedQuestions.status, 'no_answer')))
        .orderBy(desc(missedQuestions.id))
        .limit(MOST_UNANSWERABLE),
    ]);
    const wording = {
      name: settings?.name ?? null,
      greeting: settings?.greeting ?? null,
      answers: new Map(rows.map((row) => [row.id, toAnswer(row)])),
    };
    const entries = entriesOf(rows, [...new Set(unanswerable.map(({ text }) => text))]);
    // New wording and deletions need no training, so they take effect at once.
    if (slot.brain) slot.brain = { ...slot.brain, ...wording };
    if (slot.brain && isDeepStrictEqual(slot.brain.learned.entries, entries)) return slot.brain;
    const learned = { entries, model: await this.trainer.train(entries) };
    if (this.ownModel.embeds && !slot.stale) void this.embedded(learned);
    return { ...wording, learned };
  }

  private async trainEmbedded(entries: Entry[]): Promise<Model | undefined> {
    const known = await this.ownModel.embedExamples(entries.flatMap(({ examples }) => examples));
    if (!known) return undefined;
    const withEmbeddings = entries.map((entry) => ({
      ...entry,
      embeddings: entry.examples.flatMap((text) => known.get(text) ?? []),
    }));
    return this.trainer.train(withEmbeddings).catch((error: unknown) => {
      this.logger.error(describeError(error));
      return undefined;
    });
  }
}
