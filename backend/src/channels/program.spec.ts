/** The built program. Build first: npm run build -w backend. */
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { eventually } from '../testing/eventually';
import { command, newDataDir, ServerProcess } from '../testing/program';
import { newInstallation } from '../testing/test-database';
import { TelegramStandIn } from './telegram/testing/telegram.stand-in';

jest.setTimeout(120_000);
const telegram = new TelegramStandIn();
beforeAll(() => telegram.start());
afterAll(() => ServerProcess.stopAll().then(() => telegram.stop()));

function parse(type: string, content: string) {
  const path = newDataDir();
  writeFileSync(path, content);
  return command({}, 'channel', 'parse', '--type', type, path);
}

describe('contact-center channel parse', () => {
  it('prints only the events, with no database', async () => {
    const photo = telegram.payload({ from: '7', id: '1', text: '', photo: true });
    const { stdout } = await parse('telegram', `\uFEFF${JSON.stringify(photo)}`);
    expect(JSON.parse(stdout)).toMatchObject([
      { kind: 'message', senderId: '7', text: '', attachments: [{ contentType: 'image/jpeg' }] },
    ]);
    const mail = await parse('email', 'From: ana@example.com\r\nSubject: Hi\r\n\r\nHello');
    expect(JSON.parse(mail.stdout)).toMatchObject([{ senderId: 'ana@example.com', text: 'Hello' }]);
  });

  it.each([
    ['wechat', /not XML/],
    ['pigeon', /must be one of: wechat/],
  ])('names the cause when %s cannot read a body', async (type, cause) => {
    const stderr = expect.stringMatching(cause);
    expect(await parse(type, '{}')).toEqual({ code: 1, stdout: '', stderr });
  });
});

it('neither doubles nor loses a reply when it is killed in mid-send', async () => {
  const environment = { ...(await newInstallation()), ...telegram.endpoints() };
  const email = 'ana@example.com';
  await command(
    environment,
    'org',
    'create',
    '--name',
    'A',
    '--code',
    'acme',
    '--admin-email',
    email,
  );
  const token = (
    await command(environment, 'token', '--org', 'acme', '--email', email)
  ).stdout.trim();
  const killed = await ServerProcess.start(environment);
  const admin = killed.client(token);
  const channel = await admin.post('/channels', {
    type: 'telegram',
    name: 'T',
    ...telegram.settings,
  });
  const { headers, body } = telegram.writes({ from: '7', text: 'Hello' });
  await admin
    .request('post', `/webhooks/${channel.id}`)
    .set(headers)
    .send(String(body))
    .expect(200);
  const [{ id }] = await admin.list('/conversations?view=queue');
  await admin.post(`/conversations/${id}/accept`);

  let release: () => void;
  telegram.stall = new Promise((resolve) => (release = resolve));
  for (const text of ['one', 'two', 'three']) {
    await admin.post(`/conversations/${id}/messages`, { clientId: randomUUID(), body: text });
  }
  await eventually(() => expect(telegram.calls.map((call) => call.body.text)).toContain('one'));
  await killed.stop('SIGKILL');
  release();

  const revived = (await ServerProcess.start(environment)).client(token);
  await eventually(async () => {
    const replies = (await revived.list(`/conversations/${id}/messages`)).slice(-3);
    expect(replies.map(({ deliveryState }) => deliveryState)).toEqual(['unknown', 'sent', 'sent']);
  }, 60_000);
  expect(telegram.textsTo('7')).toEqual(['one', 'two', 'three']);
});
