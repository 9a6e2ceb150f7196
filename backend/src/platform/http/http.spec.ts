import { useServer } from '../../testing/test-server';

const server = useServer({ environment: { RATE_LIMIT_SCALE: '0.05' } });

describe('HTTP', () => {
  it('names the cause of unreadable, oversized and invalid input', async () => {
    const { admin } = await server.company();
    const post = (body: string) => admin.request('post', '/departments').type('json').send(body);
    expect((await post('{').expect(422)).body.code).toBe('unreadable');
    expect((await post(`"${'x'.repeat(2 ** 20)}"`).expect(413)).body.code).toBe('too_large');
    expect((await post('{"name":" "}').expect(422)).body.fields).toEqual({
      name: 'This is required',
    });
    await admin.request('get', '/employees?cursor=nonsense').expect(422);
    await admin.request('get', '/conversations/nonsense').expect(404);
  });

  it('pages through a list without gaps or repeats', async () => {
    const { admin, hire } = await server.company();
    for (const name of ['Bo', 'Bo', 'Al', 'Bo']) await hire({ name });
    const names = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await admin.get(`/employees?limit=2${cursor && `&cursor=${cursor}`}`);
      names.push(...page.items.map(({ name }) => name));
      cursor = page.nextCursor;
    }
    expect(names).toEqual(['Admin', 'Al', 'Bo', 'Bo', 'Bo']);
  });

  it('limits a public route by address, whatever token is sent', async () => {
    const statuses = [];
    for (let count = 0; count < 7; count++) {
      statuses.push((await server.client(`token${count}`).request('get', '/setup')).status);
    }
    expect(statuses).toEqual([200, 200, 200, 200, 200, 200, 429]);
  });
});
