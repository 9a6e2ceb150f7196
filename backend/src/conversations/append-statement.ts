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

const value = (name: string, type: string) => sql`${sql.placeholder(name)}::${sql.raw(type)}`;

/**
 * One statement that takes the next sequence number, stores the message and enqueues the
 * follow-up. A copy breaks a unique index, which undoes all three, so numbers have no gaps.
 */
export function prepareAppend(db: Db, name: string, whichConversation: SQL | undefined) {
  const sentAt = value('sentAt', 'timestamptz');
  const preview = value('preview', 'jsonb');
  const fromCustomer = value('fromCustomer', 'boolean');
  const answers = value('answers', 'boolean');
  const awaitsAnswer = sql`${fromCustomer} and state <> 'closed'`;

  const bumped = db.$with('bumped').as(
    db
      .update(conversations)
      .set({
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
      })
      .where(whichConversation)
      .returning(conversationFields),
  );
  const stored = db.$with('stored', {}).as(sql`
    insert into messages (id, org_id, conversation_id, channel_id, seq, sender, author_id,
      author_name, client_id, provider_id, body, private, attachments, extras, search, sent_at,
      delivery_state)
    select ${value('id', 'uuid')}, org_id, id, channel_id, last_seq, ${value('sender', 'text')},
      ${value('authorId', 'uuid')}, ${value('authorName', 'text')}, ${value('clientId', 'uuid')},
      ${value('providerId', 'text')}, ${value('body', 'text')}, ${value('private', 'boolean')},
      ${value('attachments', 'jsonb')}, ${value('extras', 'jsonb')}, ${value('search', 'tsvector')},
      ${sentAt}, ${value('deliveryState', 'text')}
    from bumped`);
  const followUp = addJob(
    FollowUp,
    sql`json_build_object('conversationId', id)`,
    sql`case state when 'bot' then 0 else ${FOLLOW_UP_PAUSE_MS} end`,
  );
  const statement = db
    .with(bumped, stored)
    .select({
      ...bumped._.selectedFields,
      job: sql`case when follow_up_seq = last_seq then ${followUp} end`,
    })
    .from(bumped)
    .prepare(name);

  return async (draft: Draft, now: Date, keys: object): Promise<Appended | undefined> => {
    const content = contentOf(draft, now);
    const [conversation] = await statement.execute({
      ...content,
      ...parametersOf(content),
      ...keys,
    });
    if (!conversation) return undefined;
    const { id: conversationId, orgId, channelId, lastSeq: seq } = conversation;
    return { conversation, message: { ...content, conversationId, orgId, channelId, seq } };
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

function parametersOf(content: ReturnType<typeof contentOf>) {
  const { sender, body, attachments, extras } = content;
  const fileNames = attachments.map(({ name }) => name).join(', ');
  const isShown = !content.private && sender !== 'system';
  return {
    fromCustomer: sender === 'customer',
    answers: sender === 'agent' && !content.private,
    preview: isShown ? JSON.stringify({ sender, excerpt: excerpt(body || fileNames) }) : null,
    search: sender === 'system' ? '' : searchVector(body, fileNames, extras.email?.subject),
    attachments: JSON.stringify(attachments),
    extras: JSON.stringify(extras, (_, member: unknown) =>
      typeof member === 'string' ? storableText(member) : member,
    ),
  };
}
