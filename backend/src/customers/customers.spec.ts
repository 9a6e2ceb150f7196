import fc from 'fast-check';
import { importCsv } from '../testing/import-file';
import { useServer } from '../testing/test-server';
import { readPhone, spellingsOf } from './phone-numbers';

const server = useServer();
const names = (items: any[]) => items.map(({ name }) => name);

describe('phone numbers', () => {
  it.each([
    ['020 7946 0958', 'GB', '+442079460958'],
    ['0044 (0)20-7946-0958', 'US', '+442079460958'],
    ['442079460958', 'GB', '+442079460958'],
    ['１３８ ００１３ ８０００', 'CN', '+8613800138000'],
    ['+52 1 55 1234 5678', 'US', '+525512345678'],
    ['12', 'US', undefined],
    ['call 4155550123', 'US', undefined],
  ])('reads %s in %s as %s', (typed, country, expected) => {
    expect(readPhone(typed, country)).toBe(expected);
  });

  it('are the same whatever separators are typed', () => {
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom('', ' ', '-', '.'), { minLength: 10, maxLength: 10 }),
        (gaps) => {
          expect(
            readPhone([...'4155550123'].map((digit, at) => digit + gaps[at]).join(''), 'US'),
          ).toBe('+14155550123');
        },
      ),
    );
  });

  it('are spelled with and without the Brazilian ninth digit', () => {
    expect(spellingsOf('+551187654321')).toEqual(spellingsOf('+5511987654321'));
    expect(spellingsOf('+551137654321')).toEqual(['+551137654321']);
  });
});

describe('customers', () => {
  it('need a phone or an e-mail, and name a bad one', async () => {
    const { admin } = await server.company();
    const refusal = async (body) =>
      (await admin.request('post', '/customers', body).expect(422)).body.fields;
    expect(await refusal({ name: 'Ana' })).toEqual({ phone: 'Add a phone or an e-mail first' });
    expect(await refusal({ name: 'Ana', phone: '12' })).toEqual({
      phone: expect.stringContaining('phone number'),
    });
  });

  it('are found by name, phone in any form, e-mail, company and tag', async () => {
    const { admin } = await server.company({ country: 'GB' });
    await admin.post('/customers', { name: 'Other', email: 'other@example.org' });
    const { id, phone } = await admin.post('/customers', {
      name: '王小明',
      phone: '020 7946 0958',
      email: 'ming@acme.example',
      company: 'Café Nord',
    });
    await admin.patch(`/customers/${id}`, { tags: ['vip'] });
    expect(phone).toBe('+442079460958');
    for (const q of [
      '小明',
      '020 7946',
      '+44 (0)20 7946-0958',
      '460',
      '0958',
      'ming@acme',
      'cafe',
      'VIP',
    ]) {
      expect([q, names(await admin.list(`/customers?q=${encodeURIComponent(q)}`))]).toEqual([
        q,
        ['王小明'],
      ]);
    }
  });

  it('are offered as a match, and merge with their history', async () => {
    const company = await server.company();
    const agent = await company.hire();
    const known = await agent.post('/customers', {
      name: 'Ana',
      email: 'ana@example.com',
      tags: ['vip'],
    });
    const visitor = await company.visitor();
    const { conversationId } = await visitor.say('Hello');
    const { customerId } = await agent.get(`/conversations/${conversationId}`);
    await agent.patch(`/customers/${customerId}`, {
      email: 'ANA@example.com',
      phone: '4155550123',
    });
    expect(names(await agent.list(`/customers/${customerId}/matches`))).toEqual(['Ana']);

    const merged = await agent.post(`/customers/${customerId}/merge`, { intoId: known.id });

    expect(merged).toMatchObject({ name: 'Ana', phone: '+14155550123', tags: ['vip'] });
    expect(await agent.list(`/conversations?customerId=${known.id}`)).toMatchObject([
      { id: conversationId },
    ]);
    expect((await visitor.say('Still me')).conversationId).toBe(conversationId);
    await agent.request('get', `/customers/${customerId}`).expect(404);
  });

  it('merge once when two agents merge them in opposite directions', async () => {
    const { admin } = await server.company();
    for (let round = 0; round < 5; round++) {
      const add = () => admin.post('/customers', { name: 'Ana', email: 'ana@example.com' });
      const [one, other] = [await add(), await add()];
      const merge = (from, into) =>
        admin.request('post', `/customers/${from.id}/merge`).send({ intoId: into.id });
      const answers = await Promise.all([merge(one, other), merge(other, one)]);
      expect(answers.map(({ status }) => status).sort()).toEqual([200, 404]);
    }
    expect(await admin.list('/customers')).toHaveLength(5);
  });

  it('are found by a whole address exactly, and by part of one loosely', async () => {
    const { admin } = await server.company();
    await admin.post('/customers', { name: 'Ana', email: 'ana@example.com' });
    await admin.post('/customers', { name: 'Ana Lima', email: 'lima@example.com' });
    expect(names(await admin.list('/customers?q=ANA@example.com'))).toEqual(['Ana']);
    expect(names(await admin.list('/customers?q=lima@exam'))).toEqual(['Ana Lima']);
  });

  it('keep, as tags, the details that a merge displaces', async () => {
    const { admin } = await server.company();
    const into = await admin.post('/customers', { name: 'Ana', email: 'ana@example.com' });
    const from = await admin.post('/customers', { name: 'Ana', email: 'ana@work.example' });
    const { tags } = await admin.post(`/customers/${from.id}/merge`, { intoId: into.id });
    expect(tags).toEqual(['ana@work.example']);
  });

  it('are exported and erased whole, and both are audited', async () => {
    const company = await server.company();
    const { admin } = company;
    const { conversationId } = await (await company.visitor()).say('My word is zanzibar');
    const { customerId } = await admin.get(`/conversations/${conversationId}`);
    await admin.patch(`/customers/${customerId}`, { name: 'Zanzibar Jones' });
    await admin.post(`/conversations/${conversationId}/accept`);
    await admin.reply(conversationId, 'Zanzibar it is');
    await admin.post('/tickets', { title: 'Zanzibar order', customerId, conversationId });
    await admin.post(`/conversations/${conversationId}/close`);
    await server.settle();
    expect(JSON.stringify(await admin.get(`/customers/${customerId}/export`))).toContain(
      'My word is zanzibar',
    );

    await admin.delete(`/customers/${customerId}`);

    await server.settle();
    const { pool } = server.database;
    for (const { tablename } of (
      await pool.query(`select tablename from pg_tables where schemaname = 'public'`)
    ).rows) {
      const { rowCount } = await pool.query(
        `select from ${tablename} t where t::text ilike '%zanzibar%'`,
      );
      expect([tablename, rowCount]).toEqual([tablename, 0]);
    }
    expect((await admin.list('/audit-log')).map(({ action }) => action)).toEqual([
      'erased',
      'exported',
    ]);
  });

  it('are imported without duplicates, and an export imports again', async () => {
    const { admin } = await server.company();
    await admin.post('/customers', { name: 'Old', phone: '+14155550100' });
    const file =
      'My contacts\nFull Name;Mobile;Email;Tags\nOld again;(415) 555-0100;;\n\n=Ana;415 555 0123;ANA@example.com;a, b\nNobody;;;\nBad;12;;';
    expect(await importCsv(admin, 'customers', file)).toMatchObject({
      added: 1,
      duplicates: 1,
      failed: 2,
    });

    const { text } = await admin.request('get', '/customers/export').expect(200);
    const other = (await server.company()).admin;
    expect(await importCsv(other, 'customers', text)).toMatchObject({ added: 2, failed: 0 });
    expect(await other.list('/customers?q=ana')).toMatchObject([
      { name: '=Ana', phone: '+14155550123', email: 'ana@example.com', tags: ['a', 'b'] },
    ]);
  });

  it('are searched page by page, through recent rows and old ones alike', async () => {
    const { admin } = await server.company();
    const rows = Array.from(
      { length: 4500 },
      (_, n) => `${n % 100 ? 'Common' : 'Rare'} ${n},p${n}@example.com`,
    );
    await importCsv(admin, 'customers', ['Name,E-mail', ...rows].join('\n'));
    const found = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await admin.get(`/customers?q=rare&limit=20${cursor && `&cursor=${cursor}`}`);
      found.push(...names(page.items));
      cursor = page.nextCursor;
    }
    expect(found).toEqual(Array.from({ length: 45 }, (_, n) => `Rare ${4400 - n * 100}`));
  });
});
