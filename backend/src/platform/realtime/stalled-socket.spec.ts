import { VISITOR_SOCKET_PATH } from '@contact-center/contract/visitor-chat';
import type { Socket } from 'node:net';
import { useServer } from '../../testing/test-server';

const server = useServer();
const MEGABYTE = 2 ** 20;
/** JSON spells each of these with six bytes, so few messages fill the buffers. */
const LONG_TEXT = `a${'\u0001'.repeat(9000)}a`;

it("cuts off an agent's and a visitor's socket that stop reading, and no other", async () => {
  const company = await server.company();
  const visitor = await company.visitor();
  const { conversationId } = await visitor.say('Hello');
  await company.admin.post(`/conversations/${conversationId}/accept`);
  const reader = await company.admin.connect();
  const serverEnds: Socket[] = [];
  server.app.getHttpServer().on('upgrade', (_, socket) => serverEnds.push(socket));
  const stalled = [await company.admin.connect(), await visitor.connect(VISITOR_SOCKET_PATH)];
  for (const { socket } of stalled) socket.pause();

  while (serverEnds.some((end) => !end.destroyed)) {
    await Promise.all([1, 2, 3, 4].map(() => company.admin.reply(conversationId, LONG_TEXT)));
    for (const end of serverEnds) expect(end.writableLength).toBeLessThan(5 * MEGABYTE);
  }

  for (const { socket, closed } of stalled) {
    socket.resume();
    expect(await closed).toBe(1006);
  }
  reader.frames.length = 0;
  await visitor.say('Still here');
  await reader.next('message.new', ({ body }) => body === 'Still here');
});

it.each([
  ['frames', 1008, (socket) => Array.from({ length: 401 }, () => socket.send('{}'))],
  ['pings', 1008, (socket) => Array.from({ length: 401 }, () => socket.ping())],
  ['bytes in a frame', 1009, (socket) => socket.send('x'.repeat(16 * 1024 + 1))],
])('closes a socket that sends too many %s', async (_, code, send) => {
  const { socket, closed } = await (await server.company()).admin.connect();
  send(socket);
  expect(await closed).toBe(code);
});
