import { whenLoaded } from '@/components/whenLoaded';

/** The router loads every layout at start, and the sign-in screen needs nothing of this one. */
export const LazySignedInLayout = whenLoaded(
  async () => (await import('./SignedInLayout')).SignedInLayout,
);
