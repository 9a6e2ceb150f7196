import { randomUUID } from 'node:crypto';
import { customers } from '../../customers/customers.tables';
import { HOUR } from '../../platform/clock';
import { eventually } from '../../testing/eventually';
import { useProviders } from '../testing/connected-channel';

const { server, providers, connect } = useProviders('whatsapp');
const { whatsapp } = providers;
const template = { name: 'follow_up', language: 'en', values: ['Ana'] };

async function customerWith(orgId: string, phone: string | null): Promise<string> {
  const values = { orgId, name: 'Ana', phone, search: '', createdAt: new Date() };
  return (await server.database.db.insert(customers).values(values).returning())[0].id;
}

it('writes first by template, once, and threads the answer from the old spelling', async () => {
  const { id: orgId, admin, channel, says } = await connect('whatsapp');
  const customerId = await customerWith(orgId, '+525512345678');
  expect(await admin.list(`/customers/${customerId}/writable-channels`)).toMatchObject([
    { id: channel.id, needsTemplate: true },
  ]);
  const first = { channelId: channel.id, customerId, clientId: randomUUID() };
  await admin.request('post', '/conversations', { ...first, body: 'Hi' }).expect(422);
  const started = await admin.post('/conversations', { ...first, template });
  await admin.post('/conversations', { ...first, template });
  expect(started).toMatchObject({ state: 'active', assigneeId: admin.id, customerId });
  await eventually(() => expect(whatsapp.textsTo('525512345678')).toEqual(['follow_up']));
  const window = () => admin.get(`/conversations/${started.id}/reply-window`);
  expect((await window()).blocked).toBe('windowClosed');

  await says('Sí', { from: '5215512345678' });
  const thread = await admin.list(`/conversations/${started.id}/messages`);
  expect(thread.map(({ body }) => body)).toEqual(['Hello Ana, may we continue?', 'Sí']);
  expect((await window()).blocked).toBeNull();
});

it("never attaches another customer's number, and needs a number at all", async () => {
  const { id: orgId, admin, channel, customer, says } = await connect('whatsapp');
  await says('Hello');
  const write = async (phone: string | null) => {
    const first = { channelId: channel.id, clientId: randomUUID(), template };
    const customerId = await customerWith(orgId, phone);
    return (await admin.request('post', '/conversations', { ...first, customerId })).body.code;
  };
  expect(await write(`+${customer}`)).toBe('address_of_another');
  expect(await write(null)).toBe('cannot_write_first');
});

it('counts the window from the time of writing when a webhook comes late', async () => {
  const { hook, accept } = await connect('whatsapp');
  const timestamp = Math.floor((server.clock.now().getTime() - 25 * HOUR) / 1000);
  await hook(whatsapp.envelope({ messages: [{ from: '1555', text: { body: 'Hi' }, timestamp }] }));
  expect((await (await accept()).window()).blocked).toBe('windowClosed');
});

it('fails a late reply at once, and offers the approved templates', async () => {
  const { admin, channel, chat, hire } = await connect('whatsapp');
  const { id, reply, becomes, window } = await chat();
  await server.advance(24 * HOUR);
  await admin.post(`/conversations/${id}/accept`);
  expect(await window()).toMatchObject({ blocked: 'windowClosed', hasTemplates: true });
  await becomes(await reply('Still there?'), { deliveryState: 'failed' });
  expect(await admin.list(`/channels/${channel.id}/templates`)).toHaveLength(2);

  const send = (agent, choice: object) =>
    agent.request('post', `/conversations/${id}/template-messages`, {
      clientId: randomUUID(),
      template: { ...template, ...choice },
    });
  await send(admin, { values: [] }).expect(422);
  await send(admin, { name: 'draft' }).expect(422);
  await send(await hire(), {}).expect(409);
  await becomes((await send(admin, {}).expect(201)).body, { deliveryState: 'sent' });
  expect(whatsapp.delivered).toMatchObject([{ text: 'follow_up' }]);
});
