import fc from 'fast-check';
import { HOUR } from '../../platform/clock';
import { RECEIPT_ORDER, stateOfMessage } from './receipt-rules';
import { replyWindow } from './reply-window';

const parts = fc.array(
  fc.record({
    isSent: fc.boolean(),
    state: fc.constantFrom(null, ...RECEIPT_ORDER),
    error: fc.constant('why'),
  }),
  { minLength: 1, maxLength: 4 },
);

it('never reports a message as further than its slowest part', () => {
  const property = fc.property(parts, (reports) => {
    const state = stateOfMessage(reports)?.state;
    expect(state === 'failed').toBe(reports.some((part) => part.state === 'failed'));
    if (state === undefined || state === 'failed') return;
    const rank = (step) => RECEIPT_ORDER.indexOf(step ?? 'sent');
    expect(reports.every(({ isSent }) => isSent)).toBe(true);
    expect(rank(state)).toBe(Math.min(...reports.map((part) => rank(part.state))));
  });
  fc.assert(property);
});

it('gives people the longer window, and the bot only the standard one', () => {
  const reach = { lastInboundAt: new Date(0), sendsUsed: 0, hasBlocked: false };
  const property = fc.property(fc.integer({ min: 0, max: 200 }), (hours) => {
    const isOpen = (sender) =>
      !replyWindow({ hours: 24, agentHours: 168 }, reach, sender, new Date(hours * HOUR)).blocked;
    expect([isOpen('bot'), isOpen('agent')]).toEqual([hours < 24, hours < 168]);
  });
  fc.assert(property, { examples: [[24], [168]] });
});
