import { execFile } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { BIN, type Server } from './server';

/** The API with one token; paths are below /api. Anything but success throws. */
export function apiClient(server: Server, token = '') {
  const send =
    (method: string) =>
    async (path: string, body?: object): Promise<any> => {
      const response = await fetch(`${server.url}/api${path}`, {
        method,
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify(body),
      });
      const text = await response.text();
      if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${text}`);
      return JSON.parse(text || 'null');
    };
  const get = send('GET');
  const list = async (path: string): Promise<any[]> => (await get(path)).items;
  return {
    server,
    token,
    get,
    list,
    post: send('POST'),
    put: send('PUT'),
    patch: send('PATCH'),
    delete: send('DELETE'),
  };
}

export type Person = Awaited<ReturnType<typeof signIn>>;

async function signIn(server: Server, email: string) {
  const token = randomUUID();
  await server.sql(
    `insert into sessions (id, org_id, employee_id, token_hash, user_agent, created_at, last_used_at)
     select gen_random_uuid(), org_id, id, $2, 'Test', now(), now() from employees where email = $1`,
    [email, createHash('sha256').update(token).digest('base64url')],
  );
  const api = apiClient(server, token);
  const me = await api.get('/me');
  const reply = (conversationId: string, body: string, more: object = {}) =>
    api.post(`/conversations/${conversationId}/messages`, {
      clientId: randomUUID(),
      body,
      ...more,
    });
  return { ...api, me, id: me.id as string, name: me.name as string, email, reply };
}

/** A fresh organisation, as `org create` leaves it. */
export async function createCompany(server: Server) {
  const code = `c${randomUUID().slice(0, 8)}`;
  const adminEmail = `admin@${code}.example`;
  const flags = [
    '--name',
    'Test Company',
    '--code',
    code,
    '--admin-name',
    'Test Admin',
    '--admin-email',
    adminEmail,
  ];
  await promisify(execFile)(process.execPath, [BIN, 'org', 'create', ...flags], {
    env: { PATH: process.env.PATH, DATA_DIR: server.dataDir },
  });
  const admin = await signIn(server, adminEmail);
  const [{ id: webChannelId }] = await admin.list('/channels');
  let hired = 0;

  const hire = async ({ name = `Agent ${hired + 1}`, ...changes }: any = {}) => {
    const email = `person${++hired}@${code}.example`;
    const { id } = await admin.post('/employees', { name, email });
    await admin.patch(`/employees/${id}`, changes);
    return signIn(server, email);
  };

  const visitor = async (channelId = webChannelId) => {
    const api = apiClient(
      server,
      (await apiClient(server).post('/widget/visitors', { channelId })).token,
    );
    const say = (body: string, more: object = {}) =>
      api.post('/widget/messages', { clientId: randomUUID(), body, ...more });
    return { ...api, say };
  };

  return { id: admin.me.orgId as string, code, admin, webChannelId, hire, visitor };
}
