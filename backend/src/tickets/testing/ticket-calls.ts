import supertest from 'supertest';
import { customers } from '../../customers/customers.tables';
import { searchVector } from '../../platform/search/tokens';

export const ticketOf = (client, { id }) => client.get(`/tickets/${id}`);
export const eventsOf = (client, { id }) => client.list(`/tickets/${id}/events?limit=100`);
export const edit = (client, { id }, changes) => client.patch(`/tickets/${id}`, changes);
export const note = (client, { id }, text, more = {}) =>
  client.post(`/tickets/${id}/comments`, { text, ...more });
export const reply = (client, ticket, text) => note(client, ticket, text, { public: true });
export const titles = async (client, query) =>
  (await client.list(`/tickets?${encodeURI(query).replace('#', '%23')}`)).map(({ title }) => title);

export const noticesOf = async (client) =>
  (await client.list('/notifications')).map(({ kind }) => kind).sort();

export async function addCustomer(server, company, name, email = null) {
  const [customer] = await server.database.db
    .insert(customers)
    .values({ orgId: company.id, name, email, search: searchVector(name), createdAt: new Date() })
    .returning();
  return customer;
}

/** The customer's private page, as their browser uses it. */
export async function pageOf(client, { id }) {
  const path = new URL((await client.get(`/tickets/${id}/context`)).customerUrl).pathname;
  return {
    path,
    open: () => supertest(client.url).get(path),
    post: (form?) => supertest(client.url).post(path).type('form').send(form),
    postWithFiles: (form, files: Record<string, string | Buffer>) =>
      Object.entries(files).reduce(
        (request, [name, bytes]) => request.attach('files', Buffer.from(bytes), name),
        supertest(client.url).post(path).field(form),
      ),
  };
}
