import type { Sample } from './sample';

const CUSTOMERS = [
  {
    name: 'Maya Sample',
    phone: '+12025550111',
    email: 'maya@customer.example',
    company: 'Sample Climbing Club',
    tags: ['vip'],
  },
  { name: 'Jonas Sample', phone: '+12025550112', company: 'Sample School' },
  { name: '示例·李华', email: 'lihua@customer.example', tags: ['wholesale'] },
];

const LEADS = [
  { name: 'Priya Sample', email: 'priya@lead.example', source: 'Website', stage: 'qualified' },
  {
    name: 'Tom Sample',
    phone: '+12025550121',
    company: 'Sample Tours',
    source: 'Event',
    stage: 'qualified',
  },
  { name: 'Rosa Sample', email: 'rosa@lead.example', source: 'Website', stage: 'contacted' },
  { name: 'Ken Sample', source: 'Referral' },
  { name: 'Ada Sample', phone: '+12025550122', source: 'Phone', stage: 'lost' },
];

export const sample: Sample = {
  order: 5,
  async add({ as }) {
    for (const customer of CUSTOMERS) await as.agent('POST', '/customers', customer);
    for (const [index, lead] of LEADS.entries()) {
      const { id } = await as.agent('POST', '/leads', lead);
      if (index === 0) await as.agent('POST', `/leads/${id}/convert`);
    }
    await as.supervisor('POST', '/me/verification', {
      realName: 'Sample Supervisor',
      idNumber: 'SAMPLE-0001',
    });
  },
};
