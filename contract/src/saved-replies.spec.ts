import fc from 'fast-check';
import { NewSavedReply, renderSavedReply } from './saved-replies';
import { validateInput } from './validate';

const context = { customerName: 'Mei Lin', agentName: 'Ana', organizationName: 'Acme' };

it('fills in variables however they are spaced or cased, and leaves other braces', () => {
  expect(renderSavedReply('Hi {First_Name}, { agent } of {organization}: {x}', context)).toBe(
    'Hi Mei, Ana of Acme: {x}',
  );
});

it('drops a variable that has no value', () => {
  expect(renderSavedReply('Hi {name}, welcome', { ...context, customerName: null })).toBe(
    'Hi, welcome',
  );
});

it("takes a customer's name as text, whatever it holds", () => {
  const name = fc.string({ unit: fc.constantFrom('$&', '$1', '{agent}', 'a'), minLength: 1 });
  fc.assert(
    fc.property(name, (customerName) => {
      expect(renderSavedReply('<{name}>', { ...context, customerName })).toBe(`<${customerName}>`);
    }),
  );
});

it('reads a shortcut as people type it', () => {
  const { value } = validateInput(NewSavedReply, { shortcut: '/Refund  Policy', body: 'x' });
  expect(value.shortcut).toBe('refund-policy');
});
