import { HOUR, MINUTE } from '../clock';
import { Timers } from './timers';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

it('runs an hourly sweep soon after a start, then hourly, and not once the lease is lost', async () => {
  const sweep = jest.fn();
  const seek = jest.fn();
  const handlers = { markedWith: () => [{ mark: HOUR, name: 'sweep', call: sweep }] };
  new Timers(handlers as never, { seek } as never).onModuleInit();
  const [, duty] = seek.mock.calls[0];

  duty.start();
  await jest.advanceTimersByTimeAsync(5 * MINUTE);
  expect(sweep).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(HOUR);
  expect(sweep).toHaveBeenCalledTimes(2);
  await duty.stop();
  await jest.advanceTimersByTimeAsync(HOUR);
  expect(sweep).toHaveBeenCalledTimes(2);
});
