import type { Sample } from './sample';

const TEMPLATES = {
  'Order ready': 'Hi {name}, your order is ready to collect. Reply STOP to opt out.',
  'Missed call': 'Sorry we missed your call. We will ring you back within the hour.',
  发货通知: '{name}您好，{company}订购的商品已发货，预计三天内送达。',
};

/** Numbers from the range that is set aside for fiction. */
const RECIPIENTS = ['Ada', 'Ben', 'Chloe', 'Dev'].map((name, index) => ({
  name: `${name} Sample`,
  number: `+1202555018${index}`,
}));

export const sample: Sample = {
  order: 55,
  async add({ as }) {
    const ids: string[] = [];
    for (const [name, body] of Object.entries(TEMPLATES)) {
      const { id } = await as.agent('POST', '/sms/templates', { name, body });
      await as.admin('POST', `/sms/templates/${id}/approve`);
      ids.push(id);
    }
    const [orderReady, missedCall] = ids;
    const draft = { name: 'Spring sale', body: '{name}, tents are 20% off this weekend.' };
    await as.agent('POST', '/sms/templates', draft);
    await as.agent('POST', '/sms/batches', { templateId: orderReady, recipients: RECIPIENTS });
    await as.admin('PATCH', '/sms/after-hangup', { enabled: true, templateId: missedCall });
  },
};
