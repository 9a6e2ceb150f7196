import { whenLoaded } from '@/components/whenLoaded';

/** The router loads every layout at start, and the sign-in screen needs nothing of this one. */
export const LazySignedInLayout = whenLoaded(async () => {
  const { SignedInLayout, openKeptConversations } = await import('./SignedInLayout');
  // So that the Inbox is drawn once, with its rows, and not first with a spinner.
  await openKeptConversations();
  return SignedInLayout;
});
