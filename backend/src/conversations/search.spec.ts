import { useServer } from '../testing/test-server';

const server = useServer();

it.each([1, 50])('finds words of two characters and names the hit, among %i', async (count) => {
  const company = await server.company();
  const visitors = await Promise.all(Array.from({ length: count }, () => company.visitor()));
  await Promise.all(visitors.map((visitor) => visitor.say('こんにちは')));
  await Promise.all(
    visitors.map((visitor) => visitor.say(`${'很'.repeat(60)}我想申请退款，注文の件`)),
  );
  await (await company.visitor()).say('Unrelated');

  for (const word of ['退款', '注文']) {
    const found = await company.admin.list(`/conversations?q=${encodeURIComponent(word)}`);
    expect(found).toHaveLength(count);
    expect(found[0].hit.excerpt).toMatch(new RegExp(`^….*${word}`));
  }
  const byName = await company.admin.list('/conversations?q=visitor&limit=100');
  expect(byName.map(({ hit }) => hit)).toEqual(Array(count + 1).fill(undefined));
});

it("starts a hit's excerpt at a whole word", async () => {
  const company = await server.company();
  await (await company.visitor()).say('Unfortunately the replacement kettle is also leaking');
  const [{ hit }] = await company.admin.list('/conversations?q=leaking');
  expect(hit.excerpt).toBe('…kettle is also leaking');
});

describe('among more conversations than a walk tries', () => {
  const COUNT = 120;
  let admin, agent, stored;

  beforeAll(async () => {
    const company = await server.company();
    ({ admin } = company);
    const { id: departmentId } = await admin.post('/departments', { name: 'Other' });
    agent = await company.hire();
    stored = [];
    for (let index = 0; index < COUNT; index++) {
      const text = `case${index}x ${index < COUNT / 3 ? 'retired' : 'current'}`;
      const { conversationId: id } = await (await company.visitor()).say(text);
      const isHidden = index % 7 === 0;
      if (isHidden) await admin.post(`/conversations/${id}/transfer`, { departmentId });
      stored.unshift({ id, text, isHidden });
    }
    const stranger = await (await server.company()).visitor();
    for (let index = 0; index < 40; index++) await stranger.say('elsewhere current');
  }, 60_000);

  it.each(['current', 'retir', 'case4', 'elsewhere', 'case41x cur', 'case41x ret'])(
    'lists and counts exactly the matches of "%s" that each reader sees',
    async (q) => {
      const matches = stored.filter(({ text }) => text.includes(q));
      for (const [reader, expected] of [
        [admin, matches],
        [agent, matches.filter(({ isHidden }) => !isHidden)],
      ]) {
        const path = `/conversations?limit=8&q=${q}`;
        const found = [];
        for (let cursor = ''; cursor !== null;) {
          const page = await reader.get(cursor ? `${path}&cursor=${cursor}` : path);
          found.push(...page.items.map(({ id }) => id));
          cursor = page.nextCursor;
        }
        expect(found).toEqual(expected.map(({ id }) => id));
        expect((await reader.get(`/conversations/counts?q=${q}`)).queue).toBe(expected.length);
      }
    },
  );
});
