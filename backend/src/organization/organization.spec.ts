import { useServer } from '../testing/test-server';
import { Verifications } from './verification/verification.service';

const server = useServer();
const codeOf = async (request) => (await request.expect(422)).body.code;

describe('an organisation', () => {
  it('deletes a department only when it is empty, and allows no cycle', async () => {
    const { admin, hire } = await server.company();
    const sales = await admin.post('/departments', { name: 'Sales' });
    const north = await admin.post('/departments', { name: 'North', parentId: sales.id });
    const agent = await hire({ departmentId: north.id });

    expect(
      await codeOf(admin.request('patch', `/departments/${sales.id}`, { parentId: north.id })),
    ).toBe('department_cycle');
    expect(await codeOf(admin.request('delete', `/departments/${sales.id}`))).toBe(
      'department_has_children',
    );
    expect(await codeOf(admin.request('delete', `/departments/${north.id}`))).toBe(
      'department_has_employees',
    );
    await admin.patch(`/employees/${agent.id}`, { departmentId: null });
    await admin.delete(`/departments/${north.id}`);
    expect(await admin.list('/departments')).toEqual([sales]);
  });

  it('invites an agent with IM and voice on, by mail, once', async () => {
    const { admin, code } = await server.company();
    const invitation = { name: 'Bo', email: 'Bo@Example.com', role: 'admin' };
    expect(await admin.post('/employees', invitation)).toMatchObject({
      role: 'agent',
      imEnabled: true,
      voiceEnabled: true,
    });
    expect(await codeOf(admin.request('post', '/employees', invitation))).toBe('email_taken');
    await server.settle();
    expect(server.printed.find((mail) => mail.includes('bo@example.com'))).toContain(code);
  });

  it('keeps its last admin, even when two demote each other at once', async () => {
    const { admin, hire } = await server.company();
    expect(await codeOf(admin.request('patch', `/employees/${admin.id}`, { active: false }))).toBe(
      'last_admin',
    );
    const other = await hire({ role: 'admin' });
    await Promise.all([
      admin.request('patch', `/employees/${other.id}`, { role: 'agent' }),
      other.request('patch', `/employees/${admin.id}`, { role: 'agent' }),
    ]);
    expect((await admin.list('/employees')).filter(({ role }) => role === 'admin')).toHaveLength(1);
  });

  it("audits admins' changes without their secrets", async () => {
    const { admin, hire } = await server.company();
    await hire({ name: 'Bo', role: 'supervisor', imEnabled: false });
    await admin.post('/channels', {
      type: 'app',
      name: 'Shop',
      identitySecret: 'a secret of more than 32 characters',
    });
    const log = await admin.list('/audit-log');
    expect(log).toMatchObject([
      { action: 'added', subject: '/channels' },
      { action: 'changed', actorName: 'Admin', detail: 'Bo: role="supervisor", imEnabled=false' },
      { action: 'added', subject: '/employees' },
    ]);
    expect(JSON.stringify(log)).not.toContain('a secret');
  });
});

describe('verification', () => {
  const details = { realName: 'Bo Li', idNumber: '110101199003074518' };

  it('is reviewed by an admin, with a reason on rejection, and the number stays sealed', async () => {
    const { admin, hire } = await server.company();
    const agent = await hire();
    expect(await agent.post('/me/verification', details)).toMatchObject({
      status: 'pending',
      idNumber: '••••518',
    });
    expect(
      JSON.stringify((await server.database.pool.query('select * from verifications')).rows),
    ).not.toContain(details.idNumber);
    expect(await admin.list('/verifications')).toMatchObject([details]);

    await admin.request('post', `/verifications/${agent.id}`, { approved: false }).expect(422);
    await admin.post(`/verifications/${agent.id}`, { approved: false, reason: 'Typo' });
    expect(await agent.get('/me/verification')).toMatchObject({
      status: 'rejected',
      reason: 'Typo',
    });
    await agent.post('/me/verification', details);
    await admin.post(`/verifications/${agent.id}`, { approved: true });
    await agent.request('post', '/me/verification', details).expect(409);
    expect((await agent.get('/organization')).verificationStatus).toBe('unverified');
  });

  it("of an admin is the operator's to review, and verifies the organisation", async () => {
    const { admin } = await server.company();
    await admin.post('/me/verification', details);
    await admin.request('post', `/verifications/${admin.id}`, { approved: true }).expect(404);
    await server.app.get(Verifications).review('operator', admin.id, { approved: true });
    expect((await admin.get('/organization')).verificationStatus).toBe('verified');
  });
});
