/** Searches among more tickets than a walk tries, so that every way through the index is taken. */
import { eq, sql } from 'drizzle-orm';
import { readdirSync, readFileSync } from 'node:fs';
import { HOUR } from '../../platform/clock';
import { packagePath } from '../../platform/paths';
import { FEW_AT_MOST, firstVisible, WALKED_AT_MOST } from '../../platform/search/walk';
import { useServer } from '../../testing/test-server';
import { edit, note, titles } from '../testing/ticket-calls';
import { SYSTEM } from '../tickets.events';
import { TicketsService } from '../tickets.service';
import { tickets } from '../tickets.tables';

const server = useServer();
const OLD = FEW_AT_MOST + 200;
const COUNT = OLD + WALKED_AT_MOST + 100;

let orgId, admin, hire, agent, otherTeam, stored;

beforeAll(async () => {
  const company = await server.company();
  ({ id: orgId, admin, hire } = company);
  const team = (await admin.post('/departments', { name: 'Own' })).id;
  otherTeam = (await admin.post('/departments', { name: 'Other' })).id;
  agent = await company.hire({ departmentId: team });
  stored = Array.from({ length: COUNT }, (_, age) => ({
    title: [
      `Case${age}x`,
      age >= COUNT - OLD ? 'retired' : 'current',
      age % 97 === 0 ? '退款 sometimes' : '',
    ]
      .join(' ')
      .trim(),
    departmentId: age % 20 === 0 ? otherTeam : age % 20 === 1 ? null : team,
    createdAt: server.clock.ago((age + 1) * 2 * HOUR),
  }));
  // As in an import, neither ids nor numbers follow the tickets' age.
  await server.database.transaction((tx) =>
    server.app.get(TicketsService).createMany(tx, company.id, SYSTEM, stored),
  );
}, 60_000);

async function twoPages(client, query) {
  const path = encodeURI(`/tickets?limit=40&${query}`);
  const { items, nextCursor } = await client.get(path);
  const more = nextCursor ? await client.list(`${path}&cursor=${nextCursor}`) : [];
  return [...items, ...more].map(({ title }) => title);
}

it.each(['current', 'retir', 'sometimes', '退款', 'retired 退款', 'case400', 'nowhere'])(
  'lists exactly the matches of "%s" that each reader sees, in order',
  async (q) => {
    const matches = stored.filter(({ title }) =>
      q.split(' ').every((word) => title.toLowerCase().includes(word)),
    );
    const seen = matches.filter(({ departmentId }) => departmentId !== otherTeam);
    for (const [reader, expected] of [
      [admin, matches],
      [agent, seen],
    ]) {
      const newest = expected.map(({ title }) => title);
      expect(await twoPages(reader, `q=${q}`)).toEqual(newest.slice(0, 80));
      expect(await twoPages(reader, `q=${q}&sort=updated`)).toEqual(newest.slice(0, 80));
      expect(await twoPages(reader, `q=${q}&sort=oldest`)).toEqual(newest.reverse().slice(0, 80));
    }
  },
);

it('lists for an agent whose tickets all lie beyond a walk', async () => {
  const { id: departmentId } = await admin.post('/departments', { name: 'Small' });
  const specialist = await hire({ departmentId });
  const [oldest] = await admin.list('/tickets?sort=oldest');
  await edit(admin, oldest, { followerIds: [specialist.id] });
  expect(await titles(specialist, `departmentId=${oldest.departmentId}`)).toEqual([oldest.title]);
});

it.each([
  ['most', 'number % 2 = 0'],
  ['some', 'number % 20 = 0'],
  ['few', 'number % 200 = 0'],
  ['a few early ones', 'number < 20 or number % 200 = 0'],
  ['many, after a stretch of none', 'number > 600'],
  ['many, all beyond a walk', `number > ${COUNT - OLD}`],
])('gives the plain first page to someone who sees %s', async (_, condition) => {
  const { db } = server.database;
  const where = eq(tickets.orgId, orgId);
  const visible = sql`${where} and (${sql.raw(condition)})`;
  const page = (rows) =>
    db.select({ id: tickets.id }).from(tickets).where(rows).orderBy(tickets.number).limit(50);
  const listing = { where, orderBy: [sql`number`], limit: 50 };
  const expected = await page(visible);
  expect(expected.length).toBeGreaterThan(20);
  expect(await page(await firstVisible(db, tickets, listing, visible))).toEqual(expected);
});

it('finds an old look-alike', async () => {
  const { duplicates } = await agent.get('/tickets/similar?title=Case4502x+retired');
  expect(duplicates).toMatchObject([{ title: 'Case4502x retired' }]);
});

it('gives tickets that an earlier release indexed the same keys as new ones', async () => {
  const [ticket] = await admin.list('/tickets?q=Case3x');
  await edit(admin, ticket, { assigneeId: agent.id, followerIds: [admin.id] });
  const { pool } = server.database;
  const index = async () => (await pool.query('select * from ticket_search order by 1')).rows;
  const current = await index();
  await pool.query(`update ticket_search set words = ts_delete(words,
    array(select word from unnest(tsvector_to_array(words)) word where word like '@%'))`);
  const folder = packagePath('backend/migrations');
  const file = readdirSync(folder).find((name) => name.endsWith('_ticket_search_keys.sql'));
  await pool.query(readFileSync(`${folder}/${file}`, 'utf8'));
  expect(await index()).toEqual(current);
});

it("follows an old ticket into and out of an agent's sight", async () => {
  const found = (age) => titles(agent, `q=Case${age}x`);
  const ticketAt = async (age) => (await admin.list(`/tickets?q=Case${age}x`))[0];
  expect(await found(4500)).toEqual([]);
  await edit(admin, await ticketAt(4500), { assigneeId: agent.id, addTags: ['airship'] });
  expect(await titles(agent, 'q=airship')).toEqual(['Case4500x retired']);
  await edit(admin, await ticketAt(4500), { assigneeId: null });
  expect(await found(4500)).toEqual([]);

  await note(admin, await ticketAt(4520), 'Yours?', { mentionIds: [agent.id] });
  expect(await found(4520)).toHaveLength(1);
  await admin.delete(`/departments/${otherTeam}`);
  expect(await found(4540)).toHaveLength(1);
});
