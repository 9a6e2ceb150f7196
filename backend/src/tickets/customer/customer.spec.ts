import { MAX_FILE_BYTES } from '@contact-center/contract/files';
import { randomUUID } from 'node:crypto';
import { TicketRequested } from '../../conversations/ticket-requests.events';
import {
  CustomerErased,
  CustomerExported,
  CustomersMerged,
} from '../../customers/customers.events';
import { DAY } from '../../platform/clock';
import { Events } from '../../platform/events/events';
import { useServer } from '../../testing/test-server';
import { addCustomer, edit, eventsOf, note, noticesOf, pageOf } from '../testing/ticket-calls';
import { reply, ticketOf, titles } from '../testing/ticket-calls';

const server = useServer();

const emit = (event) => server.database.transaction((tx) => server.app.get(Events).emit(tx, event));
const textsOf = async (client, ticket) =>
  (await eventsOf(client, ticket)).filter(({ kind }) => kind === 'comment').map(({ text }) => text);

async function ticketFromChat() {
  const company = await server.company();
  const agent = await company.hire({ name: 'Ana' });
  const visitor = await company.visitor();
  const { conversationId } = await visitor.say('My kettle leaks');
  await server.settle();
  const ticket = await agent.post('/tickets', {
    title: 'Kettle',
    conversationId,
    assigneeId: agent.id,
  });
  const says = async (text) => {
    await visitor.say(text);
    await server.settle();
  };
  return { ...company, agent, visitor, conversationId, ticket, says };
}

async function ticketOfNewCustomer(company, name, more = {}) {
  const { id: customerId } = await addCustomer(server, company, name);
  return company.admin.post('/tickets', { title: `For ${name}`, customerId, ...more });
}

describe('a ticket on a chat channel', () => {
  it('acknowledges and replies in the chat, and keeps notes out of it', async () => {
    const { agent, visitor, ticket } = await ticketFromChat();
    await note(agent, ticket, 'Probably their own fault');
    expect((await reply(agent, ticket, 'A new one is on its way')).deliveryState).toBe('sent');
    expect((await visitor.list('/widget/messages')).map(({ body }) => body)).toEqual([
      'My kettle leaks',
      expect.stringMatching(/number is #1\..*\/t\/[\w-]{43}$/s),
      'A new one is on its way',
    ]);
  });

  it('reopens on an answer after 48 hours, and names itself in the Queue row', async () => {
    const { agent, ticket, conversationId, says } = await ticketFromChat();
    await says('Still chatting');
    await reply(agent, ticket, 'Which model?');
    await edit(agent, ticket, { status: 'pending' });
    await agent.post(`/conversations/${conversationId}/close`);
    await server.advance(3 * DAY);
    await says('The K2');

    const [queued] = await agent.list('/conversations?view=queue');
    expect(queued.id).not.toBe(conversationId);
    expect(queued.ticket).toEqual({ id: ticket.id, number: 1, assigneeName: 'Ana' });
    expect(await ticketOf(agent, ticket)).toMatchObject({ status: 'open', awaitsReply: true });
    expect(await textsOf(agent, ticket)).toEqual(['Which model?', 'The K2']);
    expect(await noticesOf(agent)).toContain('ticket_reply');
  });

  it('files an answer under the ticket that it was merged into', async () => {
    const { agent, ticket, says } = await ticketFromChat();
    await reply(agent, ticket, 'Which model?');
    const target = await agent.post('/tickets', { title: 'Kettles' });
    await agent.post(`/tickets/${ticket.id}/merge`, { intoId: target.id });
    await says('The K2');
    expect(await textsOf(agent, target)).toEqual(['Which model?', 'The K2']);
  });

  it('opens one linked follow-up for answers to a closed ticket', async () => {
    const { agent, ticket, says } = await ticketFromChat();
    await reply(agent, ticket, 'Fixed');
    await edit(agent, ticket, { status: 'closed' });
    await says('It leaks again');
    await says('Worse, too');
    const { links } = await agent.get(`/tickets/${ticket.id}/context`);
    expect(links).toMatchObject([{ number: 2, relation: 'followed_up_by', status: 'open' }]);
    expect((await ticketOf(agent, links[0])).description).toBe('It leaks again');
    expect(await textsOf(agent, links[0])).toEqual(['Worse, too']);
  });
});

describe("the customer's page", () => {
  it('shows public replies as text, and nothing internal', async () => {
    const company = await server.company();
    const { admin } = company;
    const ticket = await ticketOfNewCustomer(company, 'Li', {
      description: 'Hush1',
      tags: ['hush2'],
    });
    await note(admin, ticket, 'Hush3');
    await reply(admin, ticket, '<script>alert(1)</script>');
    const page = await pageOf(admin, ticket);
    const { text } = await page.open().set('Accept-Language', 'zh-CN').expect(200);
    expect(text).toContain('&lt;script&gt;alert(1)');
    expect(text).toContain('已受理');
    expect(text).not.toMatch(/hush|<script/i);

    await edit(admin, ticket, { customerId: (await addCustomer(server, company, 'Other')).id });
    await page.open().expect(404);
    expect((await (await pageOf(admin, ticket)).open()).text).not.toContain('alert(1)');
  });

  it('takes a rating, and a reply once, which reopens the ticket', async () => {
    const company = await server.company();
    const ticket = await ticketOfNewCustomer(company, 'Li', { status: 'resolved' });
    const page = await pageOf(company.admin, ticket);
    await page.post({ rating: 4 }).expect(303);
    const form = { text: 'Not yet', clientId: randomUUID() };
    await Promise.all([page.post(form).expect(303), page.post(form).expect(303)]);
    await page.post({ text: ' ' }).expect(422);
    expect(await ticketOf(company.admin, ticket)).toMatchObject({ status: 'open', rating: 4 });
    expect(await textsOf(company.admin, ticket)).toEqual(['Not yet']);
  });

  it('takes files with a reply, and keeps those of a repeat nowhere', async () => {
    const company = await server.company();
    const ticket = await ticketOfNewCustomer(company, 'Li');
    const page = await pageOf(company.admin, ticket);
    const form = { text: 'See these', clientId: randomUUID() };
    const files = { '发票.txt': 'Invoice', 'b.txt': 'Box' };
    await page.postWithFiles(form, files).expect(303);
    await page.postWithFiles(form, files).expect(303);

    const { attachments } = (await eventsOf(company.admin, ticket)).at(-1);
    expect(attachments.map(({ name }) => name)).toEqual(['发票.txt', 'b.txt']);
    expect(await (await fetch(server.url + attachments[0].url)).text()).toBe('Invoice');
    expect((await page.open()).text).toContain('发票.txt');
    const kept = 'select from files where org_id = $1 and attached';
    expect((await server.database.pool.query(kept, [company.id])).rowCount).toBe(2);
  });

  it('refuses a reply with an empty, huge or eleventh file, and gives its text back', async () => {
    const company = await server.company();
    const ticket = await ticketOfNewCustomer(company, 'Li');
    const page = await pageOf(company.admin, ticket);
    const eleven = Object.fromEntries([...'abcdefghijk'].map((name) => [name, name]));
    for (const files of [
      { a: '' },
      { a: Buffer.alloc(MAX_FILE_BYTES + 2 ** 20), b: 'b' },
      eleven,
    ]) {
      const { text } = await page.postWithFiles({ text: 'Do not lose me' }, files).expect(422);
      expect(text).toMatch(/Do not lose me<[^]*Choose up to 10 files/);
    }
    const cutOff = '--x\r\nContent-Disposition: form-data; name="files"; filename="a"\r\n\r\nHalf';
    for (const type of ['multipart/form-data; boundary=x', 'multipart/form-data']) {
      await page.post().type(type).send(cutOff).expect(422);
    }
    expect(await textsOf(company.admin, ticket)).toEqual([]);
  });

  it('keeps two customers apart through a merge, an export and an erasure', async () => {
    const company = await server.company();
    const { admin } = company;
    const [li, bo] = [
      await ticketOfNewCustomer(company, 'Li'),
      await ticketOfNewCustomer(company, 'Bo'),
    ];
    const [lis, bos] = [await pageOf(admin, li), await pageOf(admin, bo)];
    await admin.post(`/tickets/${li.id}/merge`, { intoId: bo.id });
    await lis.post({ text: 'Lilac' });
    await bos.post({ text: 'Borage' });
    expect((await lis.open()).text).toContain('Lilac');
    expect((await lis.open()).text).not.toMatch(/Borage|For Bo/);
    expect((await bos.open()).text).not.toMatch(/Lilac|For Li/);
    await admin
      .request('post', `/tickets/${li.id}/comments`, { text: 'Hi', public: true })
      .expect(422);

    const exported = JSON.stringify(await emit(new CustomerExported(company.id, bo.customerId)));
    expect([exported.includes('Borage'), exported.includes('Lilac')]).toEqual([true, false]);
    await emit(new CustomerErased(company.id, bo.customerId));
    await bos.open().expect(404);
    expect(await titles(admin, '')).toEqual(['For Li']);
    expect(await textsOf(admin, li)).toEqual(['Lilac']);
  });
});

it('opens one ticket for a message left in the widget, answered at the typed address', async () => {
  const company = await server.company();
  const { id: customerId } = await addCustomer(server, company, 'Visitor');
  const request = { orgId: company.id, clientId: randomUUID(), customerId, departmentId: null };
  const leave = () =>
    emit(new TicketRequested({ ...request, body: 'Hi', replyTo: 'v@example.com' }));
  expect(await Promise.all([leave(), leave()])).toMatchObject([
    { ticketNumber: 1 },
    { ticketNumber: 1 },
  ]);
  const [{ id }] = await company.admin.list('/tickets');
  const { replyRoute } = await company.admin.get(`/tickets/${id}/context`);
  expect(replyRoute).toEqual({ via: 'email', address: 'v@example.com' });
});

it('shows a reply that had nowhere to go as failed, and mails it on retry', async () => {
  const company = await server.company();
  const { admin } = company;
  const ticket = await admin.post('/tickets', { title: 'Nobody' });
  const failed = await reply(admin, ticket, 'Are you there?');
  expect(failed.deliveryState).toBe('failed');
  const retry = `/tickets/${ticket.id}/events/${failed.id}/retry`;
  await admin.request('post', retry).expect(422);

  const customer = await addCustomer(server, company, 'Li', 'li@example.com');
  await edit(admin, ticket, { customerId: customer.id });
  await admin.post(retry);
  await server.settle();
  expect(server.printed.filter((mail) => mail.includes('Are you there?'))).toEqual([
    expect.stringContaining('li@example.com'),
  ]);
});

it('keeps the link, the messages and the search when two customers turn out to be one', async () => {
  const company = await server.company();
  const ticket = await ticketOfNewCustomer(company, 'Li');
  const page = await pageOf(company.admin, ticket);
  await page.post({ text: 'Lilac' });
  const kept = await addCustomer(server, company, 'Wei');
  await emit(new CustomersMerged(company.id, ticket.customerId, kept.id));
  expect((await page.open()).text).toContain('Lilac');
  expect(await titles(company.admin, 'q=wei')).toEqual(['For Li']);
});
