import type { Conversation } from '@contact-center/contract/conversations';
import type { Message } from '@contact-center/contract/messages';
import { getTableColumns, sql } from 'drizzle-orm';
import type { Files } from '../platform/files/files.service';
import {
  conversations,
  messages,
  type ConversationRow,
  type MessageRow,
} from './conversations.tables';

/** Select or return these to get a ConversationRow. */
export const conversationFields = {
  ...getTableColumns(conversations),
  customerName: sql<string>`(select name from customers
    where customers.id = conversations.customer_id)`.as('customer_name'),
  assigneeName: sql<string | null>`(select name from employees
    where employees.id = conversations.assignee_id)`.as('assignee_name'),
};

const { search, ...messageColumns } = getTableColumns(messages);
export const messageFields = messageColumns;

export function toConversation(row: ConversationRow): Conversation {
  return {
    id: row.id,
    orgId: row.orgId,
    channelId: row.channelId,
    channelType: row.channelType,
    customerId: row.customerId,
    customerName: row.customerName,
    departmentId: row.departmentId,
    assigneeId: row.assigneeId,
    assigneeName: row.assigneeName,
    state: row.state,
    stateSince: row.stateSince.toISOString(),
    priority: row.priority,
    labels: row.labels,
    snoozed: row.snoozed,
    snoozedUntil: row.snoozedUntil?.toISOString() ?? null,
    blocked: row.blocked,
    handoff: row.handoff,
    ticket: row.ticket,
    language: row.language,
    simulated: row.simulated,
    version: row.version,
    lastSeq: row.lastSeq,
    readSeq: row.readSeq,
    lastMessage: row.lastMessage,
    lastMessageAt: row.lastMessageAt.toISOString(),
    waitingSince: row.waitingSince?.toISOString() ?? null,
    unreadCount: row.unreadCount,
    createdAt: row.createdAt.toISOString(),
    closedAt: row.closedAt?.toISOString() ?? null,
  };
}

export function toMessage(row: MessageRow, files: Files): Message {
  const attachments = row.attachments.map((file) => files.link(file));
  return {
    ...row.extras,
    id: row.id,
    conversationId: row.conversationId,
    seq: row.seq,
    version: row.version,
    clientId: row.clientId,
    sender: row.sender,
    authorId: row.authorId,
    authorName: row.authorName,
    body: row.body,
    private: row.private,
    attachmentUrl: attachments[0]?.url ?? null,
    attachments,
    sentAt: row.sentAt.toISOString(),
    deliveryState: row.deliveryState,
    deliveryError: row.deliveryError,
  };
}
