import { useServer } from '../../testing/test-server';

const server = useServer({
  environment: { RATE_LIMIT_SCALE: '0.05', METRICS_TOKEN: 'a-token-for-metrics' },
});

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

  it('gives metrics to their own token alone, with no ids in them', async () => {
    const { admin } = await server.company();
    await admin.patch(`/employees/${admin.id}`, { name: 'Ana' });
    await admin.request('get', '/metrics').expect(404);
    const { text } = await server
      .client('a-token-for-metrics')
      .request('get', '/metrics')
      .expect(200);
    expect(text).toContain('method="PATCH",route="/api/employees/:id",status="200"');
    expect(text).toMatch(/^jobs{state="due"} \d+/m);
    expect(text).not.toContain(admin.id);
  });

  it('limits a public route by address, whatever token is sent', async () => {
    const statuses = [];
    for (let count = 0; count < 7; count++) {
      statuses.push((await server.client(`token${count}`).request('get', '/setup')).status);
    }
    expect(statuses).toEqual([200, 200, 200, 200, 200, 200, 429]);
  });
});
