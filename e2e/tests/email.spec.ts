import { startDovecot } from '../../backend/src/channels/email/testing/dovecot';
import { mailSettings } from '../../backend/src/channels/email/testing/mail-settings';
import { multipartOf } from '../../backend/src/channels/email/testing/mails';
import { startSmtp } from '../../backend/src/channels/email/testing/smtp-stand-in';
import { checkScreen, expect, test } from '../support/fixtures';

const MAIL = multipartOf('multipart/alternative', { Cc: 'bo@example.org' }, [
  ['text/plain', 'Where is my tent?\r\n\r\n> Your order has shipped.'],
  ['text/html', '<h1>Where is my tent?</h1><script>document.write("ran")</script>'],
]);

test('an agent reads an e-mail, changes the Cc and answers it', async ({ company, open }) => {
  const [dovecot, smtp] = await Promise.all([startDovecot(), startSmtp()]);
  const { admin } = company;
  const settings = mailSettings('help@example.com', dovecot.port, smtp.port);
  const channel = await admin.post('/channels', { type: 'email', name: 'Mail', ...settings });
  try {
    await dovecot.deliver('help@example.com', MAIL);
    const page = await open(admin, '/inbox?view=queue');
    const press = (name: string) => page.getByRole('button', { name, exact: true }).last().click();
    await page.getByTestId('conversation-row').click();
    const message = page.getByTestId('message').first();
    await expect(message).toContainText(/My order.*Cc: bo@example.org.*Where is my tent\?/);
    await expect(message).not.toContainText('has shipped');
    await press('Show quoted text');
    await expect(message).toContainText('has shipped');
    await press('View formatted');
    await expect(page.frameLocator('iframe').locator('body')).toHaveText('Where is my tent?');
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

    await press('Accept');
    await press('Subject and Cc');
    await expect(page.getByLabel('Cc', { exact: true })).toHaveValue('bo@example.org');
    await page.getByLabel('Cc', { exact: true }).fill('cy@example.org');
    await checkScreen(page, 'email-fields');
    await press('Done');
    await page.getByRole('textbox', { name: 'Reply' }).fill('It arrives tomorrow.');
    await press('Send');
    await expect
      .poll(() => smtp.received)
      .toMatchObject([
        { subject: 'Re: My order', envelopeTo: ['ana@example.org', 'cy@example.org'] },
      ]);
    await checkScreen(page, 'email-thread');
  } finally {
    await admin.patch(`/channels/${channel.id}`, { enabled: false });
    await Promise.all([dovecot.stop(), smtp.stop()]);
  }
});
