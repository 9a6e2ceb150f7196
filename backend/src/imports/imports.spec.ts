import { NewDepartment } from '@contact-center/contract/organization';
import { validateInput } from '@contact-center/contract/validate';
import { eq } from 'drizzle-orm';
import { departments } from '../organization/organization.tables';
import { DAY } from '../platform/clock';
import { invalid } from '../platform/errors';
import { importCsv, uploadCsv } from '../testing/import-file';
import { useServer } from '../testing/test-server';
import { ImportRegistry } from './importer';

const server = useServer();
const KIND = 'leads';
let afterWrite: (rows: any[]) => void;

beforeEach(() => {
  afterWrite = () => {};
  server.app.get(ImportRegistry).register<NewDepartment>({
    kind: KIND,
    role: 'supervisor',
    open: ({ orgId }) => ({
      columns: [
        { key: 'name', label: 'Name', required: true },
        { key: 'since', label: 'Since', type: 'day' },
      ],
      check: (cells) => validateInput(NewDepartment, cells),
      keysOf: ({ name }) => [name],
      storedKeys: async (db) =>
        (await db.select().from(departments).where(eq(departments.orgId, orgId))).map(
          (d) => d.name,
        ),
      write: async (tx, rows) => {
        await tx.insert(departments).values(rows.map(({ name }) => ({ name, orgId })));
        afterWrite(rows);
      },
    }),
  });
});

afterEach(() => server.database.db.delete(departments));

const numbered = (count: number) =>
  ['Name', ...Array.from({ length: count }, (_, index) => `Team ${index}`)].join('\n');
const stored = (orgId) => server.database.db.$count(departments, eq(departments.orgId, orgId));

it('previews without writing, then imports and hands back the failed rows', async () => {
  const { admin, id } = await server.company();
  await admin.post('/departments', { name: 'Old' });
  const file = 'Teams\nName;Since\nNew;2027-01-31\nOld;\nNew;\n=Bad;someday';
  const { body: preview } = await uploadCsv(admin, KIND, file).expect(201);
  expect(preview).toMatchObject({
    totalRows: 4,
    options: { mapping: { name: 0, since: 1 } },
    trial: { added: 1, duplicates: 2, failed: 1 },
    problems: [{ row: 6, column: 'Since', value: 'someday' }],
  });
  expect(await stored(id)).toBe(1);

  const result = await importCsv(admin, KIND, file);
  expect(result).toMatchObject({ state: 'done', ...preview.trial, problems: preview.problems });
  const { text } = await admin.request('get', `/imports/${result.id}/failed-rows`).expect(200);
  expect(text).toContain(`"'=Bad","someday","Row 6: Since: Write the date like`);
  expect(await importCsv(admin, KIND, text.replace('someday', '2027-02-01'))).toMatchObject({
    added: 1,
  });
  expect((await admin.list('/departments')).map(({ name }) => name)).toContain('=Bad');
});

it('starts only once the open questions are answered', async () => {
  const { admin } = await server.company();
  const { body } = await uploadCsv(admin, KIND, 'Team,Since\nSales,01/02/2027');
  const mapping = { name: 0 };
  const refused = await admin.request('post', `/imports/${body.id}/start`, { mapping }).expect(422);
  expect(refused.body.message).toMatch(/row 2, 01\/02\/2027/);
  const answered = { mapping, dateOrder: 'dayFirst' };
  expect(await admin.post(`/imports/${body.id}/preview`, answered)).toMatchObject({
    questions: [],
    rows: [{ values: { name: 'Sales', since: '2027-02-01' } }],
  });
});

it('goes on after a failure in mid-file without doubling a row', async () => {
  const { admin, id } = await server.company();
  const broke = new Promise<void>((resolve) => {
    afterWrite = ([{ name }]) => {
      if (name !== 'Team 1000') return;
      afterWrite = () => {};
      resolve();
      throw new Error('A failure that this test provokes');
    };
  });
  const running = importCsv(admin, KIND, numbered(2100));
  await broke;
  expect(await running).toMatchObject({ state: 'done', added: 2100, duplicates: 0 });
  expect(await stored(id)).toBe(2100);
});

it('adds each row once when one file is imported twice at once', async () => {
  const { admin, id } = await server.company();
  await Promise.all([1, 2].map(() => importCsv(admin, KIND, numbered(1500))));
  expect(await stored(id)).toBe(1500);
});

it("stops with the importer's reason", async () => {
  const { admin, id } = await server.company();
  afterWrite = () => {
    throw invalid('too_many', 'No room');
  };
  expect(await importCsv(admin, KIND, numbered(2))).toMatchObject({
    state: 'stopped',
    stoppedBy: { message: 'No room' },
  });
  expect(await stored(id)).toBe(0);
});

it('keeps an upload to the role and person it is for, and for a day', async () => {
  const { admin, hire } = await server.company();
  await uploadCsv(await hire(), KIND, numbered(1)).expect(403);
  await uploadCsv(admin, KIND, 'Name\n').expect(422, /no rows/);
  const { body } = await uploadCsv(admin, KIND, numbered(1));
  await (await hire({ role: 'admin' })).request('get', `/imports/${body.id}`).expect(404);
  await server.advance(2 * DAY);
  await admin.request('get', `/imports/${body.id}`).expect(404);
});
