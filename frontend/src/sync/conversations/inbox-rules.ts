import type { Conversation, InboxView } from '@contact-center/contract/conversations';

export interface InboxFilter {
  channelId?: string;
  departmentId?: string;
  assigneeId?: string;
  label?: string;
}

export interface InboxList extends InboxFilter {
  view: InboxView;
}

export const filterOf = ({ view: _view, ...filter }: InboxList): InboxFilter => filter;

export const filterKey = ({ channelId, departmentId, assigneeId, label }: InboxFilter) =>
  JSON.stringify([channelId, departmentId, assigneeId, label]);

export const listKey = (list: InboxList) => list.view + filterKey(list);

const IN_VIEW: Record<InboxView, (conversation: Conversation, meId: string) => boolean> = {
  mine: ({ state, assigneeId, snoozed }, meId) =>
    state === 'active' && assigneeId === meId && !snoozed,
  snoozed: ({ assigneeId, snoozed }, meId) => assigneeId === meId && snoozed,
  queue: ({ state }) => state === 'queued',
  bot: ({ state }) => state === 'bot',
  closed: ({ state }) => state === 'closed',
  team: ({ state }) => state === 'active',
};

export function belongsTo(list: InboxList, conversation: Conversation, meId: string): boolean {
  return (
    IN_VIEW[list.view](conversation, meId) &&
    (!list.channelId || conversation.channelId === list.channelId) &&
    (!list.departmentId || conversation.departmentId === list.departmentId) &&
    (!list.assigneeId || conversation.assigneeId === list.assigneeId) &&
    (!list.label || conversation.labels.includes(list.label))
  );
}

/** A conversation's place in a view, as the server pages it. */
export function sortKey(view: InboxView, conversation: Conversation): string {
  const byState = view === 'queue' || view === 'bot' || view === 'closed';
  return `${byState ? conversation.stateSince : conversation.lastMessageAt} ${conversation.id}`;
}

/** Negative when `a` comes first. The Queue is oldest first, every other view newest first. */
export function compareKeys(view: InboxView, a: string, b: string): number {
  const rising = a < b ? -1 : Number(a > b);
  return view === 'queue' ? rising : -rising;
}
