import type { TestServer } from '../../testing/test-server';

/** Ana and Ben work in different departments, and Ana holds a conversation. */
export async function setScene(server: TestServer) {
  const company = await server.company();
  const { admin } = company;
  const sales = await admin.post('/departments', { name: 'Sales' });
  const billing = await admin.post('/departments', { name: 'Billing' });
  const ana = await company.hire({ name: 'Ana', departmentId: sales.id });
  const ben = await company.hire({ name: 'Ben', departmentId: billing.id });
  const visitor = await company.visitor();
  const question = await visitor.say('My parcel is late');
  const id = question.conversationId;
  const path = `/conversations/${id}`;
  await admin.post(`${path}/transfer`, { assigneeId: ana.id, departmentId: sales.id });
  await server.settle();
  const thread = async () => (await admin.list(`${path}/messages`)).map(({ body }) => body);
  return { company, admin, billing, ana, ben, visitor, question, id, path, thread };
}
