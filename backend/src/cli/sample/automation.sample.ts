import type { MacroInput, RuleInput } from '@contact-center/contract/automation';
import type { Sample } from './sample';

const MACROS: MacroInput[] = [
  {
    name: 'Ask for the order number',
    actions: [
      { type: 'assign', target: 'me' },
      { type: 'status', value: 'pending' },
      { type: 'reply', value: 'Hello {first_name}, could you send us your order number? {agent}' },
    ],
  },
  {
    name: 'Refund sent',
    actions: [
      { type: 'add_tags', value: 'refund' },
      { type: 'reply', value: 'Hello {first_name}, your refund is on its way. {agent}' },
    ],
  },
];

const rulesFor = (billing: string): RuleInput[] => [
  {
    name: 'Invoices go to Billing',
    trigger: 'created',
    conditions: [{ field: 'title', operator: 'contains', value: 'invoice, 发票' }],
    actions: [
      { type: 'department', target: billing },
      { type: 'add_tags', value: 'billing' },
    ],
  },
  {
    name: 'Tell supervisors of urgent tickets',
    trigger: 'updated',
    conditions: [
      { field: 'priority', operator: 'changed' },
      { field: 'priority', operator: 'is', value: 'urgent' },
    ],
    actions: [{ type: 'notify', target: 'supervisors', value: 'A ticket became urgent' }],
  },
  {
    name: 'Nobody took it for two hours',
    trigger: 'elapsed',
    afterMinutes: 120,
    conditions: [
      { field: 'assigneeId', operator: 'empty' },
      { field: 'status', operator: 'is', value: 'open' },
    ],
    actions: [{ type: 'round_robin' }],
  },
];

export const sample: Sample = {
  order: 70,
  async add({ as, departments }) {
    for (const macro of MACROS) await as.admin('POST', '/macros', macro);
    for (const rule of rulesFor(departments.billing)) await as.admin('POST', '/ticket-rules', rule);
  },
};
