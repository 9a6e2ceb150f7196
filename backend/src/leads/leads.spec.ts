import { DAY } from '../platform/clock';
import { importCsv } from '../testing/import-file';
import { useServer } from '../testing/test-server';

const server = useServer();

describe('leads', () => {
  it('convert once, even on a double tap', async () => {
    const { admin } = await server.company();
    const { id } = await admin.post('/leads', {
      name: 'Ana',
      phone: '415 555 0123',
      stage: 'qualified',
      tags: ['expo'],
    });

    const taps = await Promise.all(
      [1, 2, 3].map(() => admin.request('post', `/leads/${id}/convert`)),
    );

    expect(taps.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
    const customers = await admin.list('/customers');
    expect(customers).toMatchObject([
      { name: 'Ana', phone: '+14155550123', tags: ['expo'], fromLeadId: id },
    ]);
    expect(await admin.get(`/leads/${id}`)).toMatchObject({
      stage: 'converted',
      convertedCustomerId: customers[0].id,
    });
    await admin.request('patch', `/leads/${id}`, { stage: 'new' }).expect(422);
  });

  it('do not convert without a phone or an e-mail, nor by setting the stage', async () => {
    const { admin } = await server.company();
    const { id } = await admin.post('/leads', { name: 'Ana' });
    expect((await admin.request('post', `/leads/${id}/convert`).expect(422)).body.message).toMatch(
      /phone or an e-mail/,
    );
    await admin.request('patch', `/leads/${id}`, { stage: 'converted' }).expect(422);
    expect(await admin.list('/customers')).toEqual([]);
  });

  it('can be linked to a customer with the same details', async () => {
    const { admin } = await server.company();
    const customer = await admin.post('/customers', { name: 'Ana', phone: '+5511987654321' });
    const { id } = await admin.post('/leads', { name: 'Ana B', phone: '+55 11 8765-4321' });
    expect(await admin.list(`/leads/${id}/matches`)).toEqual([customer]);
    expect(await admin.post(`/leads/${id}/convert`, { customerId: customer.id })).toEqual(customer);
    expect(await admin.list('/customers')).toHaveLength(1);
  });

  it('go to the active agents in turn, imported ones too', async () => {
    const { admin, hire } = await server.company();
    const [first, second] = [await hire(), await hire(), await hire({ role: 'supervisor' })];
    await admin.put('/leads/settings', { sources: ['Fair'], autoAssign: true });
    await admin.post('/leads', { name: 'A' });
    await importCsv(admin, 'leads', 'Name,Status\nB,Qualified\nC,');
    await admin.post('/leads', { name: 'D' });
    const owners = (await admin.list('/leads')).reverse().map(({ ownerId }) => ownerId);
    expect(owners).toEqual([first.id, second.id, first.id, second.id]);
    expect(await admin.list('/leads?stage=qualified')).toMatchObject([{ name: 'B' }]);
  });

  it('are counted by the period in which they were created', async () => {
    const { admin } = await server.company();
    expect((await admin.get('/leads/stats?days=7')).conversionRate).toBeNull();
    const old = await admin.post('/leads', {
      name: 'Old',
      email: 'old@example.com',
      source: 'Fair',
    });
    await server.advance(8 * DAY);
    for (const name of ['A', 'B', 'C']) await admin.post('/leads', { name, source: 'Web' });
    await admin.post(`/leads/${old.id}/convert`);

    expect(await admin.get('/leads/stats?days=7')).toMatchObject({ total: 3, conversionRate: 0 });
    expect(await admin.get('/leads/stats?days=30')).toMatchObject({
      conversionRate: 0.25,
      byStage: { new: 3, converted: 1, lost: 0 },
      bySource: [
        { source: 'Web', count: 3 },
        { source: 'Fair', count: 1 },
      ],
    });
    await admin.request('get', '/leads/stats?days=14').expect(422);
  });
});
