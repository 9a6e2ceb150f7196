import { Topic } from '../platform/events/cluster-bus';

/** A channel was created, changed or deleted. */
export const ChannelSaved = new Topic<{ channelId: string }>('channel.saved');
