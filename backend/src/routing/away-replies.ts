import { Injectable } from '@nestjs/common';
import { and, eq, gt } from 'drizzle-orm';
import { ConversationStore } from '../conversations/conversation-store';
import { ConversationChanged, CustomerWrote } from '../conversations/conversations.events';
import { messages, type ConversationRow } from '../conversations/conversations.tables';
import { MessageLog } from '../conversations/message-log';
import { Clock, MINUTE } from '../platform/clock';
import { Database, type Tx } from '../platform/database/database';
import { OnEvent } from '../platform/events/events';
import { Job, Jobs, OnJob } from '../platform/jobs/jobs';
import { languageOf, linesIn } from './lines';
import { mark, marksOf } from './marks';
import { RoutingSettingsService } from './routing-settings.service';

const ReplyAfterHandoff = new Job<{ conversationId: string }>('routing.away-reply');

/** An agent who took a conversation or answered this recently is working late. */
const WORKING_LATE = 15 * MINUTE;

/** Tells a customer who waits for a person out of hours when that will be, once for each closure. */
@Injectable()
export class AwayReplies {
  constructor(
    private readonly database: Database,
    private readonly settings: RoutingSettingsService,
    private readonly store: ConversationStore,
    private readonly log: MessageLog,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  @OnEvent(CustomerWrote)
  async onMessages(tx: Tx, { conversation, messages: written }: CustomerWrote): Promise<void> {
    if (written.some(({ extras }) => !extras.automatic)) await this.reply(tx, conversation);
  }

  // By a job, so that it follows the bot's own line about the hand-off.
  @OnEvent(ConversationChanged)
  async onHandoff(tx: Tx, { before, after }: ConversationChanged): Promise<void> {
    if (before?.state !== 'bot' || after.state !== 'queued') return;
    const { calendar } = await this.settings.of(after, tx);
    if (calendar.isOpen(this.clock.now())) return;
    await this.jobs.enqueue(tx, ReplyAfterHandoff, { conversationId: after.id });
  }

  @OnJob(ReplyAfterHandoff)
  replyAfterHandoff({ conversationId }: (typeof ReplyAfterHandoff)['payload']): Promise<void> {
    return this.database.transaction(async (tx) => {
      const conversation = await this.store.lock(tx, conversationId);
      if (conversation) await this.reply(tx, conversation);
    });
  }

  private async reply(tx: Tx, conversation: ConversationRow): Promise<void> {
    const { id, state, language } = conversation;
    if (state !== 'queued' && state !== 'active') return;
    const { rules, calendar } = await this.settings.of(conversation, tx);
    const opening = rules.awayReply && this.settings.closedUntil(calendar);
    if (!opening || (await this.isAttended(tx, conversation))) return;
    if (((await marksOf(tx, id))?.awayUntil ?? 0) > this.clock.now()) return;

    const opens = opening.toLocaleString(languageOf(language), {
      ...{ weekday: 'long', day: 'numeric', month: 'long', hour: 'numeric', minute: '2-digit' },
      ...{ timeZone: calendar.hours?.timeZone, timeZoneName: 'short' },
    });
    const body = (rules.awayText ?? linesIn(language).away).replaceAll('{opens}', opens);
    await mark(tx, id, { awayUntil: opening });
    await this.log.append(tx, id, { sender: 'system', body });
  }

  private async isAttended(tx: Tx, { id, state, stateSince }: ConversationRow): Promise<boolean> {
    if (state !== 'active') return false;
    const since = this.clock.ago(WORKING_LATE);
    const recentReply = and(
      eq(messages.conversationId, id),
      eq(messages.sender, 'agent'),
      gt(messages.sentAt, since),
    );
    return stateSince > since || (await this.log.select(tx, recentReply).limit(1)).length > 0;
  }
}
