import fc from 'fast-check';
import { changesOf } from './changes';
import { macroProblems, ruleProblems, withStoredValues } from './checks';
import { holds, matches } from './conditions';

const ticket: any = {
  status: 'open',
  priority: 'high',
  assigneeId: null,
  tags: ['vip', '退款'],
  title: 'ＲＥＦＵＮＤ for order 12, 请退款',
  fields: { amount: 90, due: '2027-01-05' },
};
const occasion = { changed: (field) => field === 'status', comment: 'Thanks a lot' };

describe('conditions', () => {
  it.each<[string, any, string, boolean]>([
    ['priority', 'at_least', 'normal', true],
    ['priority', 'at_least', 'urgent', false],
    ['title', 'contains', 'invoice, Refund', true],
    ['title', 'contains', '发票，退款', true],
    ['title', 'lacks', 'invoice, refund', false],
    ['tags', 'contains', 'vi', false],
    ['tags', 'contains', 'VIP', true],
    ['comment', 'contains', 'thanks', true],
    ['assigneeId', 'empty', '', true],
    ['assigneeId', 'is_not', 'someone', true],
    ['fields.amount', 'at_least', '100', false],
    ['fields.amount', 'is', '90.0', true],
    ['fields.due', 'at_most', '2027-01-05', true],
    ['fields.unset', 'at_most', '5', false],
    ['status', 'changed', '', true],
    ['priority', 'changed', '', false],
  ])('%s %s %s is %s', (field, operator, value, expected) => {
    expect(holds({ field, operator, value }, ticket, occasion)).toBe(expected);
  });

  it('joins conditions by all or any, and matches with none', () => {
    fc.assert(
      fc.property(fc.array(fc.boolean()), (truths) => {
        const conditions: any = truths.map((truth) => ({
          field: 'status',
          operator: truth ? 'is' : 'is_not',
          value: 'open',
        }));
        const under = (match) => matches({ match, conditions }, ticket, occasion);
        expect(under('all')).toBe(!truths.includes(false));
        expect(under('any')).toBe(truths.length === 0 || truths.includes(true));
      }),
    );
  });
});

describe('actions', () => {
  it('fold into one change that equals applying them in turn', () => {
    const action = fc.record({
      type: fc.constantFrom<any>('add_tags', 'remove_tags'),
      value: fc.constantFrom('a', 'b', 'c'),
    });
    fc.assert(
      fc.property(fc.array(action), (actions) => {
        const inTurn = new Set(['a']);
        for (const { type, value } of actions)
          inTurn[type === 'add_tags' ? 'add' : 'delete'](value);
        const { addTags = [], removeTags = [] } = changesOf(actions);
        expect(new Set(['a', ...addTags].filter((tag) => !removeTags.includes(tag)))).toEqual(
          inTurn,
        );
      }),
    );
  });
});

describe('checks', () => {
  const fields: any = [{ id: 'due', type: 'date', choices: [] }];
  const known = { employeeIds: ['ana'], departmentIds: [], webhookIds: [], fields };

  it('names each step that cannot work', () => {
    const rule: any = {
      trigger: 'elapsed',
      conditions: [
        { field: 'toString', operator: 'is', value: 'x' },
        { field: 'status', operator: 'changed' },
        { field: 'fields.due', operator: 'is', value: 'soon' },
        { field: 'assigneeId', operator: 'is', value: 'ana' },
      ],
      actions: [{ type: 'assign', target: 'me' }, { type: 'reply' }, { type: 'assign' }],
    };
    expect(Object.keys(ruleProblems(rule, known))).toEqual([
      'afterMinutes',
      'conditions.0.field',
      'conditions.1.operator',
      'conditions.2.value',
      'actions.0.target',
      'actions.1.value',
    ]);
  });

  it('keeps webhooks out of macros', () => {
    expect(macroProblems({ name: 'x', actions: [{ type: 'webhook' }] }, known)).toEqual({
      'actions.0.type': { code: 'rules_only', message: 'Only rules can do this' },
    });
  });

  it('stores a date as tickets spell it', () => {
    const condition: any = { field: 'fields.due', operator: 'is', value: '2027/1/5' };
    expect(withStoredValues([condition], fields)[0].value).toBe('2027-01-05');
  });
});
