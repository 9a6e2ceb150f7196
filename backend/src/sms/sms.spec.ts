import { randomUUID } from 'node:crypto';
import { SMS_REASONS } from '@contact-center/contract/sms';
import { CustomerErased } from '../customers/customers.events';
import { Events } from '../platform/events/events';
import { useServer } from '../testing/test-server';
import { AfterHangup } from './after-hangup.service';
import { approvedTemplate, numbers } from './testing/fixtures';

const server = useServer();
let company, admin, agent, templateId: string;
beforeEach(async () => {
  company = await server.company();
  [admin, agent] = [company.admin, await company.hire()];
  templateId = await approvedTemplate(admin);
});
const send = (recipients: object[], more = {}) =>
  agent.request('post', '/sms/batches', { templateId, recipients, ...more });

describe('templates', () => {
  it('are drafted by anyone, and once approved are the admins’ alone', async () => {
    const { id, approved } = await agent.post('/sms/templates', {
      name: 'A',
      body: 'One',
      approved: true,
    });
    const path = `/sms/templates/${id}`;
    expect(approved).toBe(false);
    await agent.patch(path, { body: 'Two' });
    await agent.request('post', `${path}/approve`).expect(403);
    await admin.request('post', `${path}/approve`, { body: 'One' }).expect(409);
    await admin.post(`${path}/approve`, { body: 'Two' });
    await agent.request('patch', path, { body: 'Three' }).expect(403);
    await agent.request('delete', path).expect(403);
    await admin.request('patch', path, { body: 'x'.repeat(501) }).expect(422);
    await admin.delete(path);
    expect(await agent.list('/sms/templates')).toMatchObject([{ id: templateId }]);
  });

  it('must be approved for a batch', async () => {
    ({ id: templateId } = await agent.post('/sms/templates', { name: 'Draft', body: 'Hi' }));
    const { body } = await send(numbers(1)).expect(422);
    expect(body.message).toMatch(/not approved/);
    expect(await agent.list('/sms/messages')).toEqual([]);
  });
});

describe('a batch', () => {
  it('answers for each number, and keeps the text that was sent', async () => {
    const socket = await agent.connect();
    const { body } = await send([
      { number: '(415) 555-0123', name: 'Ana', company: 'Acme' },
      { number: '12345' },
      { number: '0044 20 7946 0958' },
      { number: '＋1 415‑555‑0123' },
      { number: 'call 4155550124' },
    ]).expect(201);
    expect(body.results).toEqual([
      { number: '+14155550123', status: 'queued' },
      { number: '12345', status: 'invalid', error: SMS_REASONS.invalid },
      { number: '+442079460958', status: 'queued' },
      { number: '+14155550123', status: 'duplicate', error: SMS_REASONS.duplicate },
      { number: 'call 4155550124', status: 'invalid', error: SMS_REASONS.invalid },
    ]);
    await admin.delete(`/sms/templates/${templateId}`);
    await server.settle();
    expect(await socket.next('sms.updated')).toEqual({ batchIds: [body.batchId] });
    expect(await agent.list(`/sms/messages?batchId=${body.batchId}`)).toMatchObject([
      { renderedBody: 'Hi Ana of Acme', status: 'delivered', simulated: true },
      { renderedBody: 'Hi  of ', status: 'delivered', simulated: true },
    ]);
    expect(await agent.list('/sms/batches')).toMatchObject([
      { total: 2, counts: { delivered: 2 } },
    ]);
  });

  it('holds 1,000 once duplicates are gone', async () => {
    await send([...numbers(1000), ...numbers(5)]).expect(201);
    expect((await send(numbers(1001)).expect(422)).body.code).toBe('too_many_recipients');
    expect(await agent.list('/sms/batches')).toMatchObject([{ total: 1000 }]);
  });

  it('is sent once, however often the request comes', async () => {
    const clientId = randomUUID();
    const answers = await Promise.all([1, 2, 3].map(() => send(numbers(2), { clientId })));
    for (const { body } of answers) expect(body).toEqual(answers[0].body);
    await send(numbers(3), { clientId }).expect(409);
    expect(await agent.list('/sms/messages')).toHaveLength(2);
  });
});

it('shows a customer’s SMS in their history, and erases them with the customer', async () => {
  const { conversationId } = await (await company.visitor()).say('Hello');
  const { customerId } = await admin.get(`/conversations/${conversationId}`);
  await agent.request('post', '/sms/messages', { customerId, body: 'No number' }).expect(422);
  await server.database.pool.query(`update customers set phone = '+14155550000' where id = $1`, [
    customerId,
  ]);
  await send(numbers(2));
  await agent.post('/sms/messages', { customerId, body: 'Your parcel is here' });
  expect(await agent.list(`/sms/messages?customerId=${customerId}`)).toMatchObject([
    { toNumber: '+14155550000', renderedBody: 'Your parcel is here' },
    { toNumber: '+14155550000', templateId },
  ]);

  const erased = new CustomerErased(company.id, customerId);
  await server.database.transaction((tx) => server.app.get(Events).emit(tx, erased));
  expect(await agent.list('/sms/batches')).toMatchObject([{ kind: 'bulk', total: 1 }]);
});

describe('after a call', () => {
  const hangUp = (call = {}) =>
    server.database.transaction((tx) =>
      server.app.get(AfterHangup).afterHangup(tx, {
        ...{ orgId: company.id, callId: randomUUID(), remoteNumber: '+14155550123' },
        ...{ customerId: null, outcome: 'missed', ...call },
      }),
    );
  const configure = (changes: object) => admin.request('patch', '/sms/after-hangup', changes);

  it('needs an approved template, which then cannot be deleted', async () => {
    const draft = await agent.post('/sms/templates', { name: 'Draft', body: 'Hi' });
    await configure({ enabled: true }).expect(422);
    await configure({ enabled: true, templateId: draft.id }).expect(422);
    await configure({ enabled: true, templateId }).expect(200);
    await admin.request('delete', `/sms/templates/${templateId}`).expect(409);
  });

  it('makes one SMS for a matching call, and none for others', async () => {
    await hangUp();
    await configure({ enabled: true, templateId, trigger: 'missed' });
    const callId = randomUUID();
    await Promise.all([hangUp({ callId }), hangUp({ callId }), hangUp({ outcome: 'answered' })]);
    await Promise.all([hangUp({ remoteNumber: '' }), hangUp({ remoteNumber: 'anonymous' })]);
    expect(await admin.list('/sms/messages')).toMatchObject([{ toNumber: '+14155550123' }]);
  });

  it('fails past the daily cap, until the next day', async () => {
    await configure({ enabled: true, templateId, trigger: 'both', dailyCap: 2 });
    await Promise.all([hangUp(), hangUp({ outcome: 'answered' }), hangUp()]);
    await server.advance(24 * 3600_000);
    await hangUp();
    expect(await admin.list('/sms/messages?status=failed')).toMatchObject([
      { error: SMS_REASONS.dailyCap },
    ]);
    expect(await admin.list('/sms/messages')).toHaveLength(4);
  });
});
