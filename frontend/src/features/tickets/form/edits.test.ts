import { editsOf } from './edits';

const ticket: any = {
  title: 'Kettle',
  priority: 'normal',
  assigneeId: 'ana',
  tags: ['a', 'b'],
  fields: { amount: 5, paid: true, order: 'A1' },
};

it('finds no edit in a form that was only looked at', () => {
  const fields = { amount: '5', paid: true, order: 'A1', gift: false, note: '' };
  expect(editsOf(ticket, { ...ticket, tags: ['b', 'a'], fields })).toEqual({});
});

it('sends what was changed or cleared, and nothing else', () => {
  const fields = { amount: '6', paid: false, order: 'A1' };
  expect(editsOf(ticket, { ...ticket, assigneeId: null, fields })).toEqual({
    assigneeId: null,
    fields: { amount: '6', paid: null },
  });
});
