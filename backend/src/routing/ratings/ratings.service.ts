import type { Rating } from '@contact-center/contract/routing';
import { storableText } from '@contact-center/contract/text';
import { ADD_COMMENT_BUTTON, RATING_BUTTONS } from '@contact-center/contract/visitor-chat';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, ne } from 'drizzle-orm';
import { viewersOf } from '../../conversations/announcer';
import { ConversationStore } from '../../conversations/conversation-store';
import {
  ConversationChanged,
  ConversationReopening,
} from '../../conversations/conversations.events';
import { conversations, messages } from '../../conversations/conversations.tables';
import type { ConversationRow } from '../../conversations/conversations.tables';
import { MessageLog } from '../../conversations/message-log';
import { CustomerExported } from '../../customers/customers.events';
import type { Actor } from '../../platform/access/policy';
import { Clock, MINUTE } from '../../platform/clock';
import { newId } from '../../platform/database/columns';
import { Database, only, type Db, type Tx } from '../../platform/database/database';
import { OnEvent } from '../../platform/events/events';
import { Job, Jobs, OnJob } from '../../platform/jobs/jobs';
import { Realtime } from '../../platform/realtime/realtime';
import { linesIn } from '../lines';
import { RoutingSettingsService } from '../routing-settings.service';
import { ratings } from '../routing.tables';
import { readRatingAnswer, type RatingAnswer } from './answers';

const Acknowledge = new Job<{
  conversationId: string;
  clientId: string;
  kind: RatingAnswer['kind'];
}>('rating.acknowledge');

/** After this, the next message is a new question again. */
const COMMENT_AWAITED_FOR = 15 * MINUTE;

type RatingRow = typeof ratings.$inferSelect;

function toRating({ conversationId, score, comment, ratedAt }: RatingRow): Rating {
  return { conversationId, score, comment, ratedAt: ratedAt.toISOString() };
}

/** Asks for a rating after closing, with ordinary messages, so that it works on every channel. */
@Injectable()
export class Ratings {
  constructor(
    private readonly database: Database,
    private readonly settings: RoutingSettingsService,
    private readonly store: ConversationStore,
    private readonly log: MessageLog,
    private readonly realtime: Realtime,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  async of(actor: Actor, conversationId: string): Promise<{ rating: Rating | null }> {
    await this.store.findFor(this.database.db, actor, conversationId);
    const row = await this.find(this.database.db, conversationId);
    return { rating: row ? toRating(row) : null };
  }

  @OnEvent(ConversationChanged)
  async ask(tx: Tx, change: ConversationChanged): Promise<void> {
    const { id, firstResponseAt, blocked, language } = change.after;
    if (!change.entered('closed') || !firstResponseAt || blocked) return;
    const { rules } = await this.settings.of(change.after, tx);
    if (!rules.askRating || (await this.find(tx, id))) return;
    const { askRating, scores } = linesIn(language);
    const buttons = RATING_BUTTONS.map((id, index) => ({ id, label: scores[index] ?? '' }));
    await this.log.append(tx, id, { sender: 'system', body: askRating, extras: { buttons } });
  }

  @OnEvent(ConversationReopening)
  async take(tx: Tx, reopening: ConversationReopening): Promise<void> {
    const { conversation, inbound } = reopening;
    const conversationId = conversation.id;
    const rated = await this.find(tx, conversationId);
    const answer = readRatingAnswer(inbound, {
      offered: await this.offeredButtons(tx, conversationId),
      isRated: Boolean(rated),
      commentInvited: (rated?.commentInvitedAt ?? 0) > this.clock.ago(COMMENT_AWAITED_FOR),
    });
    if (!answer) return;
    reopening.staysClosed = true;
    const rating = toRating(only(await this.record(tx, conversation, answer)));
    this.realtime.send(tx, viewersOf(conversation), 'conversation.rated', rating);
    // By a job, so that it follows the customer's message, which is not stored yet.
    await this.jobs.enqueue(tx, Acknowledge, {
      conversationId,
      clientId: newId(),
      kind: answer.kind,
    });
  }

  @OnJob(Acknowledge)
  acknowledge({ conversationId, clientId, kind }: (typeof Acknowledge)['payload']): Promise<void> {
    return this.database.transaction(async (tx) => {
      const conversation = await this.store.lock(tx, conversationId);
      if (conversation?.state !== 'closed') return;
      if (await this.log.findSent(tx, conversationId, clientId)) return;
      const { thanks, addComment, askComment, commentThanks } = linesIn(conversation.language);
      const reply = {
        score: {
          body: thanks,
          extras: { buttons: [{ id: ADD_COMMENT_BUTTON, label: addComment }] },
        },
        wants_to_comment: { body: askComment },
        comment: { body: commentThanks },
      }[kind];
      await this.log.append(tx, conversationId, { sender: 'system', clientId, ...reply });
    });
  }

  @OnEvent(CustomerExported)
  async export(tx: Tx, { customerId, sections }: CustomerExported): Promise<void> {
    const rows = await tx
      .select({ rating: ratings })
      .from(ratings)
      .innerJoin(conversations, eq(conversations.id, ratings.conversationId))
      .where(eq(conversations.customerId, customerId));
    sections.ratings = rows.map(({ rating }) => toRating(rating));
  }

  private record(tx: Tx, { id, orgId, assigneeId }: ConversationRow, answer: RatingAnswer) {
    const now = this.clock.now();
    if (answer.kind === 'score') {
      const given = { score: answer.score, ratedAt: now, commentInvitedAt: null };
      return tx
        .insert(ratings)
        .values({ conversationId: id, orgId, employeeId: assigneeId, ...given })
        .onConflictDoUpdate({ target: ratings.conversationId, set: given })
        .returning();
    }
    const changes =
      answer.kind === 'comment'
        ? { comment: storableText(answer.comment), commentInvitedAt: null }
        : { commentInvitedAt: now };
    return tx.update(ratings).set(changes).where(eq(ratings.conversationId, id)).returning();
  }

  private async offeredButtons(tx: Tx, conversationId: string) {
    const reachedCustomer = and(
      eq(messages.conversationId, conversationId),
      ne(messages.sender, 'customer'),
      eq(messages.private, false),
      ne(messages.deliveryState, 'failed'),
    );
    const [last] = await this.log.select(tx, reachedCustomer).orderBy(desc(messages.seq)).limit(1);
    return last?.extras.buttons ?? [];
  }

  private async find(db: Db, conversationId: string): Promise<RatingRow | undefined> {
    return (await db.select().from(ratings).where(eq(ratings.conversationId, conversationId)))[0];
  }
}
