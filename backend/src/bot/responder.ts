import { customerLanguageOf } from '@contact-center/contract/languages';
import { PERSON_BUTTON } from '@contact-center/contract/visitor-chat';
import { Injectable, Logger } from '@nestjs/common';
import { and, desc, eq, gt, gte } from 'drizzle-orm';
import { setTimeout as sleep } from 'node:timers/promises';
import { ConversationStore } from '../conversations/conversation-store';
import {
  ConversationOpening,
  ConversationReopening,
  CustomerWrote,
} from '../conversations/conversations.events';
import {
  type ConversationRow,
  type MessageRow,
  messages,
} from '../conversations/conversations.tables';
import { MessageLog } from '../conversations/message-log';
import { Clock, SECOND } from '../platform/clock';
import { Database, type Db, type Tx } from '../platform/database/database';
import { describeError } from '../platform/errors';
import { OnEvent } from '../platform/events/events';
import { Job, Jobs, OnJob } from '../platform/jobs/jobs';
import { botAnswers, botMemories } from './bot.tables';
import { Brains } from './brains';
import { decide } from './dialogue/decide';
import { smallTalkOf } from './dialogue/small-talk';
import type { Turn } from './dialogue/turn';
import { Matcher } from './matcher';
import { Outcomes } from './outcomes';
import { within } from './within';

/** `waitedFor` is the message after which the bot has already paused. */
const BotTurn = new Job<{ conversationId: string; waitedFor?: number }>('bot.turn');

/** Messages this close together, as from a reconnecting phone, are always read as one. */
const BURST_MS = 50;
/** How long a greeting or a fragment waits for the rest of the question. */
const TYPING_PAUSE_MS = SECOND;
const DEADLINE_MS = 8 * SECOND;
const MESSAGES_PER_TURN = 10;

/** Gives the bot its turn whenever a customer writes in a conversation that it holds. */
@Injectable()
export class Responder {
  private readonly logger = new Logger(Responder.name);

  constructor(
    private readonly database: Database,
    private readonly store: ConversationStore,
    private readonly log: MessageLog,
    private readonly brains: Brains,
    private readonly matcher: Matcher,
    private readonly outcomes: Outcomes,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  @OnEvent(ConversationOpening)
  async offerToAnswer(tx: Tx, opening: ConversationOpening): Promise<void> {
    const any = await tx
      .select({ id: botAnswers.id })
      .from(botAnswers)
      .where(eq(botAnswers.orgId, opening.orgId))
      .limit(1);
    opening.botAnswers = any.length > 0;
  }

  /** A "thanks" after the bot's goodbye needs no agent. */
  @OnEvent(ConversationReopening)
  async keepResolved(tx: Tx, reopening: ConversationReopening): Promise<void> {
    const { conversation, inbound } = reopening;
    if (!conversation.startedWithBot || conversation.firstQueuedAt || inbound.attachments?.length)
      return;
    if (!inbound.body || !['thanks', 'bye', 'okay'].includes(smallTalkOf(inbound.body)?.kind ?? ''))
      return;
    if ((await this.stateOf(tx, conversation)).remembered?.memory.resolved)
      reopening.staysClosed = true;
  }

  @OnEvent(CustomerWrote)
  async queueTurn(tx: Tx, { conversation }: CustomerWrote): Promise<void> {
    if (conversation.state !== 'bot') return;
    await this.jobs.enqueue(tx, BotTurn, { conversationId: conversation.id });
  }

  @OnJob(BotTurn)
  async takeTurn({ conversationId, waitedFor }: (typeof BotTurn)['payload']): Promise<void> {
    try {
      await this.respond(conversationId, waitedFor);
    } catch (error) {
      this.logger.error(describeError(error));
      await this.whileBotHolds(conversationId, async (tx, conversation) => {
        const { unhandled, remembered } = await this.stateOf(tx, conversation);
        if (unhandled.length === 0) return;
        await this.outcomes.giveUp(
          tx,
          conversation,
          turnOf(conversation, unhandled),
          remembered?.memory,
        );
      });
    }
  }

  private async respond(conversationId: string, waitedFor?: number): Promise<void> {
    const { db } = this.database;
    const conversation = await this.store.find(db, conversationId);
    if (conversation?.state !== 'bot') return;
    const { unhandled, remembered } = await this.stateOf(db, conversation);
    const [first, last] = [unhandled[0], unhandled.at(-1)];
    if (!first || !last) return;

    const gap = remembered ? first.sentAt.getTime() - remembered.handledAt.getTime() : Infinity;
    const turn = { ...turnOf(conversation, unhandled), hurried: gap < TYPING_PAUSE_MS };
    const brain = await within(DEADLINE_MS, this.brains.of(conversation.orgId));
    if (!brain) throw new Error('The bot was not ready in time');
    const knowledge = await this.matcher.knowledgeFor(brain, turn.texts);
    const decision = decide(remembered?.memory ?? {}, turn, knowledge);

    if (decision.tentative && waitedFor !== last.seq) {
      const runAt = new Date(last.sentAt.getTime() + TYPING_PAUSE_MS);
      return this.jobs.enqueue(db, BotTurn, { conversationId, waitedFor: last.seq }, { runAt });
    }
    const age = this.clock.now().getTime() - last.sentAt.getTime();
    if (age >= 0 && age < BURST_MS) await sleep(BURST_MS - age);

    await this.whileBotHolds(conversationId, async (tx, locked) => {
      // A newer message has a turn of its own coming; an older turn may have answered this one.
      if (locked.lastSeq !== conversation.lastSeq) {
        const now = await this.stateOf(tx, locked);
        if (now.unhandled.at(-1)?.seq !== last.seq || now.unhandled[0]?.seq !== first.seq) return;
      }
      const progress = { handledSeq: last.seq, handledAt: last.sentAt, memory: decision.memory };
      await tx
        .insert(botMemories)
        .values({ conversationId, ...progress })
        .onConflictDoUpdate({ target: botMemories.conversationId, set: progress });
      await this.outcomes.carryOut(tx, locked, decision, brain.name);
    });
  }

  /** Nothing of the bot's commits once a person has the conversation. */
  private whileBotHolds(id: string, work: (tx: Tx, locked: ConversationRow) => Promise<void>) {
    return this.database.transaction(async (tx) => {
      const conversation = await this.store.lock(tx, id);
      if (conversation?.state === 'bot') await work(tx, conversation);
    });
  }

  private async stateOf(db: Db, { id, stateSince }: ConversationRow) {
    const [remembered] = await db
      .select()
      .from(botMemories)
      .where(eq(botMemories.conversationId, id));
    const written = await this.log
      .select(
        db,
        and(
          eq(messages.conversationId, id),
          gt(messages.seq, remembered?.handledSeq ?? 0),
          gte(messages.sentAt, stateSince),
          eq(messages.sender, 'customer'),
        ),
      )
      .orderBy(desc(messages.seq))
      .limit(MESSAGES_PER_TURN);
    const unhandled = written
      .filter(({ extras }) => !extras.automatic && !extras.deleted)
      .reverse();
    return { remembered, unhandled };
  }
}

function turnOf({ language }: ConversationRow, unhandled: MessageRow[]): Turn {
  return {
    texts: unhandled.map(({ body }) => body).filter(Boolean),
    buttonId: (
      unhandled.find(({ extras }) => extras.buttonId === PERSON_BUTTON) ?? unhandled.at(-1)
    )?.extras.buttonId,
    unreadable: unhandled.some(
      ({ attachments, extras }) =>
        attachments.length > 0 || Boolean(extras.media ?? extras.location ?? extras.unsupported),
    ),
    language: customerLanguageOf(language),
  };
}
