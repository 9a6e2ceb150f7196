import type { InboxView } from '@contact-center/contract/conversations';
import { create } from 'zustand';
import { useSession } from '@/api/session';
import type { InboxFilter } from '@/sync/conversations/inbox-rules';

interface InboxChoice {
  view: InboxView;
  filter: InboxFilter;
  search: string;
}

const FIRST_CHOICE: InboxChoice = { view: 'mine', filter: {}, search: '' };

/** Shared by the Inbox and the list beside an open conversation, which are separate routes. */
export const useInboxChoice = create<InboxChoice>(() => FIRST_CHOICE);

useSession.subscribe(({ token }) => token || useInboxChoice.setState(FIRST_CHOICE));
