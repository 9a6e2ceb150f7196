import { importCsv } from '../../testing/import-file';
import { useServer } from '../../testing/test-server';
import { addCustomer } from '../../tickets/testing/ticket-calls';

const server = useServer();
const exported = async (client, query = '') =>
  (await client.request('get', `/ticket-export?${query}`).expect(200)).text;

it("imports another tool's tickets quietly, once, with errors by row", async () => {
  const company = await server.company({ timeZone: 'Europe/Berlin' });
  const { admin } = company;
  const agent = await company.hire({ name: 'Mei Chen' });
  const ana = await addCustomer(server, company, 'Ana', 'ana@example.com');
  const actions = [{ type: 'priority', value: 'low' }];
  await admin.post('/ticket-rules', { name: 'All', trigger: 'created', actions });
  const file = `Ticket export
    Subject;State;Priority;Owner;Requester;Requester email;Created at
    Printer;Solved;3 high;mei chen;A. Silva;ANA@example.com;31.01.2025 10:00
    Login;New;;;Ana;;01.02.2025
    Invoice;New;;Nobody;;;
    ;New;;;;;`;
  expect(await importCsv(admin, 'tickets', file)).toMatchObject({
    added: 2,
    problems: [
      { row: 5, column: 'Owner', code: 'unknownName' },
      { row: 6, column: 'Subject', code: 'required' },
    ],
  });
  const [login, printer] = await admin.list('/tickets');
  expect(printer).toMatchObject({
    ...{ priority: 'high', assigneeId: agent.id, customerId: ana.id },
    createdAt: '2025-01-31T09:00:00.000Z',
    ...{ status: 'closed', closedAt: '2025-02-07T09:00:00.000Z', version: 1 },
  });
  expect(login).toMatchObject({ status: 'open', customerName: 'Ana' });
  expect(login.customerId).not.toBe(ana.id);
  expect(await importCsv(admin, 'tickets', file)).toMatchObject({ added: 0, duplicates: 2 });
  await server.settle();
  expect(server.printed.join()).not.toContain('ana@example.com');
});

it('knows an id again after a tool has written it with a decimal point', async () => {
  const { admin } = await server.company();
  await importCsv(admin, 'tickets', 'ID,Title\n101,Printer');
  const again = await importCsv(admin, 'tickets', 'ID,Title\n101.0,Printer\n101.5,Other');
  expect(again).toMatchObject({ added: 1, duplicates: 1 });
});

it('exports a view that another organisation can import unchanged', async () => {
  const [from, to] = [await server.company(), await server.company()];
  const [{ id: fieldId }] = await Promise.all(
    [from, to].map(({ admin }) => admin.post('/ticket-fields', { label: 'Sum', type: 'number' })),
  );
  await from.admin.post('/tickets', { title: 'Left out', priority: 'low' });
  const original = await from.admin.post('/tickets', {
    ...{ title: '=cmd()', description: 'Line one\n"二"', priority: 'high', tags: ['a', 'b c'] },
    ...{ assigneeId: from.admin.id, dueAt: '2040-01-02T03:04:05Z', fields: { [fieldId]: 1.234 } },
    customerId: (await addCustomer(server, from, 'Ana', 'ana@example.com')).id,
  });
  const file = await exported(from.admin, 'priority=high');
  expect(file).toContain(`"'=cmd()"`);
  expect(await importCsv(from.admin, 'tickets', file)).toMatchObject({ added: 0, duplicates: 1 });
  await importCsv(to.admin, 'tickets', file);
  const { title, description, priority, tags, dueAt, createdAt, customerName } = original;
  const copies = await to.admin.list('/tickets');
  expect(copies).toMatchObject([
    { title, description, priority, tags, dueAt, createdAt, customerName, assigneeId: to.admin.id },
  ]);
  expect(Object.values(copies[0].fields)).toEqual([1.234]);
});

it('exports every page of what the reader may see, and refuses a bad filter', async () => {
  const { admin, hire } = await server.company();
  await admin.post('/departments', { name: 'Legal' });
  const rows = Array.from(
    { length: 520 },
    (_, index) => `Row ${index},${index < 10 ? 'legal' : ''}`,
  );
  await importCsv(admin, 'tickets', ['Title,Department', ...rows].join('\n'));
  expect(new Set((await exported(await hire())).match(/Row \d+/g)).size).toBe(510);
  await admin.request('get', '/ticket-export?field=nonsense').expect(422);
});
