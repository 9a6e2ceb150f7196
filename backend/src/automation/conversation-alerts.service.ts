import { excerpt } from '@contact-center/contract/text';
import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { ConversationStore } from '../conversations/conversation-store';
import { ConversationChanged, CustomerWrote } from '../conversations/conversations.events';
import { conversations, type ConversationRow } from '../conversations/conversations.tables';
import { CustomerErased, CustomersMerged } from '../customers/customers.events';
import { groupBy } from '../notifications/group-by';
import { Notifications } from '../notifications/notifications.service';
import { Actors } from '../organization/actors.service';
import { canSee } from '../platform/access/policy';
import { Database, type Tx } from '../platform/database/database';
import { describeError } from '../platform/errors';
import { OnEvent } from '../platform/events/events';

const GATHER_MS = 500;
const MOST_SINGLE_ARRIVALS = 3;

const pathOf = ({ id }: ConversationRow) => `/inbox/${id}`;

/** After a hand-off the last line is the bot's, and the customer's question says more. */
const gistOf = ({ lastMessage, handoff }: ConversationRow) =>
  lastMessage?.sender === 'bot' && handoff?.question
    ? excerpt(handoff.question)
    : lastMessage?.excerpt;

const about = (conversation: ConversationRow, text = gistOf(conversation)) => ({
  orgId: conversation.orgId,
  customerId: conversation.customerId,
  path: pathOf(conversation),
  params: { customer: conversation.customerName, text },
});

/** Turns what happens to conversations into notifications. */
@Injectable()
export class ConversationAlerts implements OnModuleDestroy {
  private readonly logger = new Logger(ConversationAlerts.name);
  /** Conversations that entered or left the queue, with who moved them. */
  private moved = new Map<string, string | null>();
  private timer?: NodeJS.Timeout;
  private announcing = Promise.resolve();

  constructor(
    private readonly database: Database,
    private readonly store: ConversationStore,
    private readonly actors: Actors,
    private readonly notifications: Notifications,
  ) {}

  @OnEvent(ConversationChanged)
  async onChange(tx: Tx, { before, after, actorId }: ConversationChanged): Promise<void> {
    const queueOf = (row: ConversationRow | null) => row?.state === 'queued' && row.departmentId;
    if (queueOf(before) !== queueOf(after)) tx.afterCommit(() => this.gather(after.id, actorId));

    if (after.state !== 'active' || after.assigneeId === before?.assigneeId) return;
    if (!after.assigneeId || after.assigneeId === actorId) return;
    const to = [after.assigneeId];
    await this.notifications.send(tx, { ...about(after), kind: 'conversation_assigned', to });
  }

  @OnEvent(CustomerWrote)
  async onReply(tx: Tx, { conversation, messages }: CustomerWrote): Promise<void> {
    const { state, assigneeId, readSeq } = conversation;
    const last = messages.at(-1);
    if (state !== 'active' || !assigneeId || !last || last.seq <= readSeq) return;
    await this.notifications.send(tx, {
      ...about(conversation, excerpt(last.body || (last.attachments[0]?.name ?? ''))),
      kind: 'conversation_reply',
      to: [assigneeId],
    });
  }

  @OnEvent(CustomerErased)
  onErased(tx: Tx, { customerId }: CustomerErased): Promise<void> {
    return this.notifications.forgetCustomer(tx, customerId);
  }

  @OnEvent(CustomersMerged)
  onMerged(tx: Tx, { fromId, intoId }: CustomersMerged): Promise<void> {
    return this.notifications.moveCustomer(tx, fromId, intoId);
  }

  onModuleDestroy(): Promise<void> {
    return this.flush();
  }

  /**
   * Arrivals are gathered after their commits, so that storing a message never waits for a write
   * per employee, and one that is assigned at once alerts nobody else. The Queue is the record.
   */
  private gather(id: string, actorId: string | null): void {
    this.moved.set(id, actorId);
    this.timer ??= setTimeout(() => void this.flush(), GATHER_MS);
  }

  private flush(): Promise<void> {
    clearTimeout(this.timer);
    const { moved } = this;
    [this.moved, this.timer] = [new Map<string, string | null>(), undefined];
    if (moved.size === 0) return this.announcing;
    return (this.announcing = this.announcing
      .then(() => this.database.transaction((tx) => this.announce(tx, moved)))
      .catch((error: unknown) => this.logger.error(describeError(error))));
  }

  private async announce(tx: Tx, moved: Map<string, string | null>): Promise<void> {
    const ids = sql.param([...moved.keys()]);
    const rows = await this.store.select(tx, sql`${conversations.id} = any(${ids})`);
    const taken = rows.filter(({ state }) => state !== 'queued').map(pathOf);
    await this.notifications.settle(tx, ['conversation_queued', 'long_wait'], taken);

    const waiting = rows.filter(({ state }) => state === 'queued');
    for (const [orgId, arrivals] of groupBy(waiting, (row) => row.orgId)) {
      const team = (await this.actors.active(tx, orgId)).filter(({ imEnabled }) => imEnabled);
      const shares = team.map((actor) => ({
        id: actor.id,
        seen: arrivals.filter((row) => canSee(actor, row) && moved.get(row.id) !== actor.id),
      }));
      const few = shares.filter(({ seen }) => seen.length <= MOST_SINGLE_ARRIVALS);
      for (const arrival of new Set(few.flatMap(({ seen }) => seen))) {
        const to = few.filter(({ seen }) => seen.includes(arrival)).map(({ id }) => id);
        await this.notifications.send(tx, { ...about(arrival), kind: 'conversation_queued', to });
      }
      for (const [count, alike] of groupBy(shares, ({ seen }) => seen.length)) {
        if (count <= MOST_SINGLE_ARRIVALS) continue;
        await this.notifications.send(tx, {
          orgId,
          to: alike.map(({ id }) => id),
          kind: 'conversations_queued',
          params: { count },
          path: '/inbox?view=queue',
        });
      }
    }
  }
}
