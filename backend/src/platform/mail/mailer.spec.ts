import { MAIL_PASSWORD } from '../../channels/email/testing/dovecot';
import { startSmtp } from '../../channels/email/testing/smtp-stand-in';
import { eventually } from '../../testing/eventually';
import { LoopbackProxy } from '../../testing/loopback-proxy';
import { TestServer } from '../../testing/test-server';
import { Mailer } from './mailer';

it('keeps other jobs going while the mail server is silent, and sends each mail once after', async () => {
  const smtp = await startSmtp();
  const proxy = new LoopbackProxy(`smtp://u:${MAIL_PASSWORD}@127.0.0.1:${smtp.port}`);
  const server = new TestServer({ environment: { SMTP_URL: await proxy.pass() } });
  await server.start();
  try {
    const company = await server.company();
    proxy.goSilent();
    const subjects = Array.from({ length: 80 }, (_, index) => `Alert ${index}`);
    for (const subject of subjects) {
      await server.app
        .get(Mailer)
        .enqueue(server.database.db, { to: 'sue@example.com', subject, text: 'Look' });
    }

    await (await company.visitor()).say('Anyone there?');
    await eventually(async () => {
      const others =
        "select from graphile_worker.jobs where task_identifier <> 'mail.send' and run_at < now() + '2s'";
      expect((await server.database.pool.query(others)).rowCount).toBe(0);
    }, 15_000);

    proxy.refuse();
    await proxy.pass();
    const arrived = () => smtp.to('sue@example.com').map(({ subject }) => subject);
    await eventually(() => expect(arrived().sort()).toEqual(subjects.sort()));
  } finally {
    proxy.refuse();
    await Promise.all([server.stop(), smtp.stop()]);
  }
}, 90_000);
