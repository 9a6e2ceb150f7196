import { eventually } from '../../testing/eventually';
import { TestServer } from '../../testing/test-server';
import { ChannelLinks } from '../channel-links';

/** Runs `work` while a second server, which had left the channel's link alone, has taken it over. */
export async function afterTakeover(
  first: TestServer,
  channelId: string,
  work: () => Promise<void>,
) {
  const holds = (server: TestServer) => server.app.get(ChannelLinks).holds(channelId);
  await eventually(() => expect(holds(first)).toBe(true));
  const second = new TestServer({ environment: first.environment });
  await second.start();
  try {
    expect([holds(first), holds(second)]).toEqual([true, false]);
    await first.stop();
    await eventually(() => expect(holds(second)).toBe(true));
    await first.start();
    await work();
    expect([holds(first), holds(second)]).toEqual([false, true]);
  } finally {
    await second.stop();
  }
}
