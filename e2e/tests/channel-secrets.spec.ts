import { checkScreen, expect, test } from '../support/fixtures';

test('an optional secret is kept by an empty box, and removed by its switch @phone', async ({
  company: { admin },
  open,
}) => {
  const { id } = await admin.post('/channels', {
    ...{ type: 'email', name: 'Mail', enabled: false, address: 'help@example.com' },
    ...{ imapHost: '127.0.0.1', smtpHost: '127.0.0.1', tokenUrl: 'https://127.0.0.1/token' },
    ...{ signIn: 'oauth', clientId: 'app', clientSecret: 'one', refreshToken: 'two' },
  });
  const page = await open(admin, `/channels/${id}`);
  const save = async () => {
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    return (await admin.get(`/channels/${id}`)).savedSecrets;
  };
  await page.getByRole('button', { name: 'Edit settings' }).click();
  expect(await save()).toEqual(['clientSecret', 'refreshToken']);
  await page.getByRole('button', { name: 'Edit settings' }).click();
  await page.getByRole('switch', { name: 'Remove the saved “Client secret”' }).click();
  await checkScreen(page, 'remove-secret');
  expect(await save()).toEqual(['refreshToken']);
});
