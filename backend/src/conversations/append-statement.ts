import { excerpt, storableText } from '@contact-center/contract/text';
import { sql, type SQL } from 'drizzle-orm';
import { newId } from '../platform/database/columns';
import type { Db } from '../platform/database/database';
import { addJob, Job } from '../platform/jobs/jobs';
import { searchVector } from '../platform/search/tokens';
import { conversations, type ConversationRow, type MessageRow } from './conversations.tables';
import { conversationFields } from './conversations.views';
import type { MessageContent } from './inbound';

export const FollowUp = new Job<{ conversationId: string }>('conversation.follow-up');

/** Only the bot is waiting on the follow-up; elsewhere a pause lets one job serve a burst. */
const FOLLOW_UP_PAUSE_MS = 1000;

export type Draft = MessageContent &
  Pick<MessageRow, 'sender'> &
  Partial<Pick<MessageRow, 'authorId' | 'authorName' | 'private' | 'deliveryState'>>;

export interface Appended {
  conversation: ConversationRow;
  message: MessageRow;
}

/** A message, and what `whichConversation` needs to find its place. */
export interface Addressed {
  draft: Draft;
  to: { conversationId: string } | { channelId: string; externalId: string };
}

const INCOMING = {
  ...{ conversationId: 'uuid', channelId: 'uuid', externalId: 'text' },
  ...{ id: 'uuid', sender: 'text', authorId: 'uuid', authorName: 'text', clientId: 'uuid' },
  ...{ providerId: 'text', body: 'text', private: 'boolean', attachments: 'jsonb' },
  ...{ extras: 'jsonb', search: 'tsvector', sentAt: 'timestamptz', deliveryState: 'text' },
  ...{ preview: 'jsonb', fromCustomer: 'boolean', answers: 'boolean' },
};
const INCOMING_COLUMNS = Object.entries(INCOMING).map(([name, type]) => `"${name}" ${type}`);

/** A field of the message that is being stored. */
export const incoming = (name: keyof typeof INCOMING) => sql.raw(`incoming."${name}"`);

/**
 * One statement that takes the next sequence numbers, stores the messages and enqueues the
 * follow-ups. A copy breaks a unique index, which undoes all three, so numbers have no gaps.
 * It stores one message for each conversation, and gives nothing for those that it left.
 */
export function prepareAppend(
  db: Db,
  name: string,
  whichConversation: SQL | undefined,
  ifLocked: 'wait' | 'skip' = 'wait',
) {
  const placed = db.$with('incoming', {}).as(sql`
    select distinct on (target) target, incoming.*
    from jsonb_to_recordset(${sql.placeholder('batch')}::jsonb)
        incoming(${sql.raw(INCOMING_COLUMNS.join())}),
      lateral (select id target from conversations where ${whichConversation}
        for no key update ${sql.raw(ifLocked === 'skip' ? 'skip locked' : '')}) locked
    order by target, incoming.id`);
  const bumped = db.$with('bumped').as(
    db
      .update(conversations)
      .set(afterMessage())
      .from(sql`incoming`)
      // The planner expects 100 rows and might scan the table for them; an array keeps it to the index.
      .where(
        sql`${conversations.id} = target
        and ${conversations.id} = any(array(select target from incoming))`,
      )
      .returning({ ...conversationFields, messageId: incoming('id').as('message_id') }),
  );
  const stored = db.$with('stored', {}).as(sql`
    insert into messages (id, org_id, conversation_id, channel_id, seq, sender, author_id,
      author_name, client_id, provider_id, body, private, attachments, extras, search, sent_at,
      delivery_state)
    select incoming.id, org_id, target, channel_id, last_seq, sender, "authorId",
      "authorName", "clientId", "providerId", body, private, attachments, extras, search, "sentAt",
      "deliveryState"
    from bumped join incoming on incoming.id = message_id`);
  const followUp = addJob(
    FollowUp,
    sql`json_build_object('conversationId', id)`,
    sql`case state when 'bot' then 0 else ${FOLLOW_UP_PAUSE_MS} end`,
  );
  const statement = db
    .with(placed, bumped, stored)
    .select({
      ...bumped._.selectedFields,
      job: sql`case when follow_up_seq = last_seq then ${followUp} end`,
    })
    .from(bumped)
    .prepare(name);

  return async (batch: readonly Addressed[], now: Date): Promise<(Appended | undefined)[]> => {
    const contents = batch.map(({ draft }) => contentOf(draft, now));
    const records = contents.map((content, index) => ({
      ...content,
      ...effectsOf(content),
      ...batch[index]?.to,
    }));
    const rows = await statement.execute({ batch: JSON.stringify(records, storable) });
    return contents.map((content) => {
      const conversation = rows.find(({ messageId }) => messageId === content.id);
      if (!conversation) return undefined;
      const { id: conversationId, orgId, channelId, lastSeq: seq } = conversation;
      return { conversation, message: { ...content, conversationId, orgId, channelId, seq } };
    });
  };
}

const storable = (_: string, member: unknown) =>
  typeof member === 'string' ? storableText(member) : member;

/** What a new message changes in its conversation. */
function afterMessage() {
  const sentAt = incoming('sentAt');
  const preview = incoming('preview');
  const fromCustomer = incoming('fromCustomer');
  const answers = incoming('answers');
  const awaitsAnswer = sql`${fromCustomer} and state <> 'closed'`;
  return {
    version: sql`version + 1`,
    lastSeq: sql`last_seq + 1`,
    lastMessage: sql`coalesce(${preview}, last_message)`,
    lastMessageAt: sql`case when ${preview} is null then last_message_at else ${sentAt} end`,
    followUpSeq: sql`coalesce(follow_up_seq, case when ${fromCustomer} then last_seq + 1 end)`,
    readSeq: sql`case when ${answers} then last_seq + 1 else read_seq end`,
    unreadCount: sql`case when ${answers} then 0 else unread_count + (${awaitsAnswer})::int end`,
    waitingSince: sql`case when ${answers} then null
      when ${awaitsAnswer} then coalesce(waiting_since, ${sentAt}) else waiting_since end`,
    snoozed: sql`snoozed and not ${fromCustomer}`,
    snoozedUntil: sql`case when not ${fromCustomer} then snoozed_until end`,
    firstResponseAt: sql`coalesce(first_response_at, case when ${answers} then ${sentAt} end)`,
  };
}

function contentOf(draft: Draft, sentAt: Date) {
  const isOutbound = draft.sender !== 'customer' && !draft.private;
  return {
    id: newId(),
    version: 1,
    sender: draft.sender,
    authorId: draft.authorId ?? null,
    authorName: draft.authorName ?? null,
    clientId: draft.clientId ?? null,
    providerId: draft.providerId ?? null,
    body: storableText(draft.body),
    private: draft.private ?? false,
    attachments: draft.attachments ?? [],
    extras: draft.extras ?? {},
    sentAt,
    deliveryState: draft.deliveryState ?? (isOutbound ? 'sending' : 'sent'),
    deliveryError: null,
  };
}

function effectsOf(content: ReturnType<typeof contentOf>) {
  const { sender, body, attachments, extras } = content;
  const fileNames = attachments.map(({ name }) => name).join(', ');
  const isShown = !content.private && sender !== 'system';
  return {
    fromCustomer: sender === 'customer',
    answers: sender === 'agent' && !content.private,
    preview: isShown ? { sender, excerpt: excerpt(body || fileNames) } : null,
    search: sender === 'system' ? '' : searchVector(body, fileNames, extras.email?.subject),
  };
}
