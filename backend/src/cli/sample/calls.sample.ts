import type { Sample } from './sample';

export const sample: Sample = {
  order: 60,
  async add({ as }) {
    const { id: lineId } = await as.admin('POST', '/lines', {
      label: 'Support line',
      number: '+12025550100',
      region: 'US East',
    });
    const ring = (number: string) => as.admin('POST', '/calls/simulated', { lineId, number });
    await as.agent('PUT', '/me/status', { status: 'away' });
    await ring('+12025550112');

    await as.agent('PUT', '/me/status', { status: 'available' });
    const { id } = await ring('+12025550111');
    await as.agent('POST', `/calls/${id}/answer`);
    await as.agent('POST', `/calls/${id}/hangup`);
    await as.agent('PUT', `/calls/${id}/wrap-up`, { note: 'Asked about group prices for ropes.' });
  },
};
