import type { ChannelType } from '@contact-center/contract/channel-types';
import { Injectable } from '@nestjs/common';
import { and, eq, isNull, lt, ne, notInArray, sql, type SQL } from 'drizzle-orm';
import { ConversationStore } from '../conversations/conversation-store';
import { conversations } from '../conversations/conversations.tables';
import { MessageLog } from '../conversations/message-log';
import { Notifications } from '../notifications/notifications.service';
import { Clock, MINUTE } from '../platform/clock';
import { Database, type Tx } from '../platform/database/database';
import { linesIn } from './lines';
import { mark } from './marks';
import { atDesk, queuePosition } from './queue-position';
import type { Desk } from './routing-plan';
import { routingMarks } from './routing.tables';

/** Someone who is taken sooner than this needs no word about the queue. */
const TELL_POSITION_AFTER = MINUTE;
/** The widget and apps show the place as it moves; by e-mail or SMS it would be noise. */
const NO_POSITION_MESSAGE: ChannelType[] = ['web', 'app', 'email', 'sms'];
/** In a rush, more alerts at once would tell a supervisor nothing new. */
const ALERTS_AT_ONCE = 3;
const BATCH = 500;

/** Speaks up about a wait in the queue, once to the customer and once to the supervisors. */
@Injectable()
export class LongWaits {
  constructor(
    private readonly database: Database,
    private readonly store: ConversationStore,
    private readonly log: MessageLog,
    private readonly notifications: Notifications,
    private readonly clock: Clock,
  ) {}

  async tellPositions(desk: Desk): Promise<void> {
    if (!desk.rules.tellPosition) return;
    const untold = and(
      isNull(routingMarks.positionToldAt),
      notInArray(conversations.channelType, NO_POSITION_MESSAGE),
      // Whoever was told of the next opening has had their word.
      sql`(${routingMarks.awayUntil} > ${conversations.stateSince}) is not true`,
    );
    for (const { id } of await this.waiting(desk, TELL_POSITION_AFTER, untold)) {
      await this.database.transaction(async (tx) => {
        const conversation = await this.store.lock(tx, id);
        if (conversation?.state !== 'queued') return;
        const position = String(await queuePosition(tx, conversation));
        const body = linesIn(conversation.language).position.replace('{position}', position);
        await mark(tx, id, { positionToldAt: this.clock.now() });
        await this.log.append(tx, id, { sender: 'system', body });
      });
    }
  }

  async alertSupervisors(desk: Desk): Promise<void> {
    const limit = desk.rules.longWaitMinutes;
    if (!limit) return;
    const unreported = and(isNull(routingMarks.alertedAt), ne(conversations.channelType, 'email'));
    const now = this.clock.now();
    const overdue = (await this.waiting(desk, limit * MINUTE, unreported))
      .map(({ id, since }) => ({
        id,
        minutes: Math.floor(desk.calendar.minutesBetween(since, now)),
      }))
      .filter(({ minutes }) => minutes >= limit);
    if (overdue.length === 0) return;

    await this.database.transaction(async (tx) => {
      for (const { id, minutes } of overdue.slice(0, ALERTS_AT_ONCE))
        await this.alert(tx, id, minutes);
      await tx
        .insert(routingMarks)
        .values(overdue.map(({ id }) => ({ conversationId: id, alertedAt: now })))
        .onConflictDoUpdate({ target: routingMarks.conversationId, set: { alertedAt: now } });
    });
  }

  private async alert(tx: Tx, id: string, minutes: number): Promise<void> {
    const conversation = await this.store.find(tx, id);
    if (conversation?.state !== 'queued') return;
    const { orgId, departmentId, customerId, customerName: customer } = conversation;
    await this.notifications.send(tx, {
      ...{ orgId, customerId, path: `/inbox/${id}` },
      to: await this.notifications.supervisorsOf(tx, orgId, departmentId),
      kind: 'long_wait',
      params: { customer, minutes },
    });
  }

  /** Oldest first. */
  private waiting(desk: Desk, longerThan: number, condition: SQL | undefined) {
    const { id, stateSince: since } = conversations;
    return this.database.db
      .select({ id, since })
      .from(conversations)
      .leftJoin(routingMarks, eq(routingMarks.conversationId, id))
      .where(and(atDesk(desk, 'queued'), lt(since, this.clock.ago(longerThan)), condition))
      .orderBy(since, id)
      .limit(BATCH);
  }
}
