import { SocketCloseCode } from '@contact-center/contract/socket';
import { Connection } from './connection';
import { ScriptedEmitter } from './testing/scripted-emitter';

let connection, server;

beforeEach(() => {
  jest.useFakeTimers();
  connection = new Connection();
  server = new ScriptedEmitter();
  connection.start(server.transport, 'secret');
  server.accept();
});
afterEach(() => {
  connection.stop();
  jest.useRealTimers();
});

it('sends the token first and filters events by name', async () => {
  const seen = [];
  connection.on('conversation.removed').subscribe((data) => seen.push(data));
  void server.replay([
    { event: 'pong', data: {} },
    { after: 50, event: 'conversation.removed', data: { id: 'a' } },
  ]);
  await jest.advanceTimersByTimeAsync(60);
  expect(server.received).toEqual([{ token: 'secret' }]);
  expect(seen).toEqual([{ id: 'a' }]);
});

it('backs off up to 15 s, and asks for a resync once it is back', () => {
  const resync = jest.fn();
  connection.resync$.subscribe(resync);
  const waits = Array.from({ length: 8 }, () => {
    const droppedAt = Date.now();
    server.drop();
    jest.advanceTimersToNextTimer();
    return Date.now() - droppedAt;
  });
  expect(waits[0]).toBeLessThanOrEqual(500);
  expect(waits[7]).toBeGreaterThanOrEqual(7_499);
  expect(Math.max(...waits)).toBeLessThanOrEqual(15_000);
  expect(resync).not.toHaveBeenCalled();
  server.accept();
  expect(resync).toHaveBeenCalledTimes(1);
});

it('keeps a socket that answers pings and replaces one that does not', () => {
  jest.advanceTimersByTime(25_000);
  expect(server.received.at(-1)).toEqual({ event: 'ping', data: {} });
  server.emit('pong', {});
  jest.advanceTimersByTime(25_000);
  expect(server.connections).toBe(1);
  jest.advanceTimersByTime(10_500);
  expect(server.connections).toBe(2);
});

it('reconnects at once on waking', () => {
  server.drop();
  connection.wake();
  expect(server.connections).toBe(2);
});

it('stops for good when the token is refused', () => {
  const refused = jest.fn();
  connection.refused$.subscribe(refused);
  server.drop(SocketCloseCode.disabled);
  jest.advanceTimersByTime(60_000);
  connection.wake();
  expect(refused).toHaveBeenCalledWith('disabled');
  expect(server.connections).toBe(1);
});
