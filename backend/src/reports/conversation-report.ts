import { CHANNEL_TYPES } from '@contact-center/contract/channel-types';
import { HANDOFF_REASONS } from '@contact-center/contract/conversations';
import type { ConversationReport, ServiceFigures } from '@contact-center/contract/reports';
import { and, sql } from 'drizzle-orm';
import { conversations } from '../conversations/conversations.tables';
import type { Db } from '../platform/database/database';
import { ratings } from '../routing/routing.tables';
import { breakDown, localDay, localTime, medianSeconds, SCORES, tally, within } from './measures';
import { inScope, shownPeriod, type ReportScope } from './scope';

const { createdAt, closedAt, firstQueuedAt, firstResponseAt, assigneeId } = conversations;
const { state, startedWithBot, channelType, handoff } = conversations;

const REACHED_PEOPLE = sql`(${firstQueuedAt} is not null or ${assigneeId} is not null
  or ${firstResponseAt} is not null)`;

const largestFirst = <Item extends { count: number }>(items: Item[]) =>
  items.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count);

export async function conversationReport(db: Db, scope: ReportScope): Promise<ConversationReport> {
  const { period } = scope;
  const source = sql`from ${conversations}
    left join ${ratings} on ${ratings.conversationId} = ${conversations.id}
    where ${and(inScope(scope, conversations), within(period, createdAt))}`;

  const [count, figures] = await Promise.all([
    tally(db, source, {
      day: localDay(period, createdAt),
      hour: sql`date_part('hour', ${localTime(period, createdAt)})::int`,
      channel: channelType,
      handoff: sql`case when ${startedWithBot} then ${handoff} ->> 'reason' end`,
      score: ratings.score,
      bot: sql`case when not ${startedWithBot} then null
        when ${REACHED_PEOPLE} then 'passed' when ${state} = 'closed' then 'resolved' end`,
    }),
    breakDown<ServiceFigures>(db, source, conversations, {
      count: sql`count(*)::int`,
      firstResponseSeconds: medianSeconds(firstQueuedAt, firstResponseAt),
      resolutionSeconds: sql`${medianSeconds(createdAt, closedAt)} filter (where ${REACHED_PEOPLE})`,
      averageRating: sql`avg(${ratings.score})::float8`,
    }),
  ]);
  const finishedByBot = count('bot', 'resolved') + count('bot', 'passed');
  return {
    ...figures,
    period: shownPeriod(scope),
    ratings: SCORES.map((score) => count('score', score)),
    byDay: period.days.map((day) => ({ day, count: count('day', day) })),
    byHour: Array.from({ length: 24 }, (_, hour) => count('hour', hour)),
    byChannel: largestFirst(CHANNEL_TYPES.map((type) => ({ type, count: count('channel', type) }))),
    botResolutionRate: finishedByBot > 0 ? count('bot', 'resolved') / finishedByBot : null,
    handoffs: largestFirst(
      HANDOFF_REASONS.map((reason) => ({ reason, count: count('handoff', reason) })),
    ),
  };
}
