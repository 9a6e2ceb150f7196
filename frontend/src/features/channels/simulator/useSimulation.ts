import type { ChatChannelType } from '@contact-center/contract/channel-types';
import type { Channel } from '@contact-center/contract/channels';
import type { SimulatedChat } from '@contact-center/contract/simulator';
import { api, newId } from '@/api/client';
import { refresh, useAction, useRecord } from '@/api/queries';
import { useChannelName } from '@/components/ChannelIcon';
import { useServerEvent } from '@/realtime/hooks';

const PATH = '/simulator/messages';

export interface Player {
  type: ChatChannelType;
  /** Missing until the first message creates a simulated channel of the type. */
  channelId?: string;
  personId: string;
}

export function useSimulation(player: Player, onChannel: (channelId: string) => void) {
  const { type, channelId, personId } = player;
  const name = useChannelName()(type);
  const query = useRecord<SimulatedChat>(
    channelId ? PATH : null,
    { channelId, personId },
    { cache: false },
  );
  const reloadIfOurs = ({
    channelId: changed,
    simulated,
  }: {
    channelId: string;
    simulated: boolean;
  }) => {
    if (simulated && changed === channelId) void refresh(PATH);
  };
  useServerEvent('message.new', ({ conversation }) => reloadIfOurs(conversation));
  useServerEvent('conversation.updated', reloadIfOurs);

  async function createChannel(): Promise<string> {
    const { id } = await api.post<Channel>('/channels', { type, name, simulated: true });
    await refresh('/channels');
    onChannel(id);
    return id;
  }

  const say = useAction(
    async ({ onSent, ...message }: { body: string; buttonId?: string; onSent?: () => void }) => {
      const customer = { channelId: channelId ?? (await createChannel()), personId };
      await api.post(PATH, { ...customer, ...message, clientId: newId() });
      onSent?.();
    },
    { refresh: [PATH] },
  );
  return { chat: query.data, say };
}
