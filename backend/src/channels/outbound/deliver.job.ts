import { Job } from '../../platform/jobs/jobs';

/** Replies are ordered for each identity, and so for each of its conversations. */
export interface Destination {
  channelId: string;
  identityId: string;
}

export const Deliver = new Job<Destination>('channel.deliver');
