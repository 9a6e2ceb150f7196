import type { ChannelTypeGuide } from '@contact-center/contract/channel-setup';
import type { Channel } from '@contact-center/contract/channels';
import { create } from 'zustand';
import { refresh, useList } from '@/api/queries';

export const CHANNELS_TAB = '/organization?tab=channels';

export const useGuides = () => useList<ChannelTypeGuide>('/channel-types');

/** Secrets that the server shows once. They stay in memory, until their screen is left. */
export const useGenerated = create<{ channelId?: string; values?: Record<string, string> }>(
  () => ({}),
);

export function afterSaving({ id, generated = {} }: Channel): Promise<void> {
  if (Object.keys(generated).length > 0)
    useGenerated.setState({ channelId: id, values: generated });
  return refresh('/channels');
}
