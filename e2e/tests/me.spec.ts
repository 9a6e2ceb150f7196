import { checkScreen, expect, test } from '../support/fixtures';

test('a passkey is added, signs in, and stops working once removed @phone', async ({
  company,
  open,
}) => {
  const page = await open(company.admin, '/me');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  const press = (name: string | RegExp) => page.getByRole('button', { name }).click();
  const signInAgain = async () => {
    await page.goto('/me');
    await press('Sign out');
    await press('Use a passkey');
  };

  await press('Passkeys and devices');
  await press('Add a passkey');
  await expect(page.getByText(/^Added/)).toBeVisible();
  await checkScreen(page, 'security');
  await signInAgain();
  await expect(page).toHaveURL(/\/inbox$/);

  await page.goto('/security');
  await press(/^Remove/);
  await press('Delete');
  await expect(page.getByRole('dialog')).toBeHidden();
  await signInAgain();
  await expect(page.getByText('The passkey was not accepted')).toBeVisible();
});

test('the chosen language outlasts a reload @phone', async ({ company, open }) => {
  const page = await open(company.admin, '/me');
  await page.getByLabel('Language').selectOption({ label: '简体中文' });
  await page.reload();
  await expect(page.getByRole('tab', { name: '收件箱' })).toBeVisible();
  await expect(page.getByText('未认证')).toBeVisible();
  await checkScreen(page, 'me-chinese');
});

test('every line of Me opens a screen @phone', async ({ company, open }) => {
  const page = await open(company.admin, '/me');
  const links = page.getByRole('navigation').getByRole('button');
  await expect(links.first()).toBeVisible();
  for (const link of await links.all()) {
    await link.click();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page).toHaveURL('/me');
  }
});
