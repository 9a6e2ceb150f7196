import type { Page } from '@playwright/test';
import type { Person } from '../support/company';
import { checkScreen, expect, test } from '../support/fixtures';

async function askForCode(page: Page, { me, email, server }: Person): Promise<string> {
  await page.getByLabel('Company code').fill(me.organization.code.toUpperCase());
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'E-mail me a code' }).click();
  return (await server.printed(new RegExp(`Mail to ${email}: Your sign-in code is (\\d{6})`)))[1];
}

async function enterCode(page: Page, code: string) {
  await page.getByLabel('Code', { exact: true }).fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('the printed link sets up the company and signs its admin in', async ({ ownServer, open }) => {
  await ownServer.start();
  const [link] = await ownServer.printed(/http\S+setup\?token=\S+/);
  const page = await open(null, link);
  await page.getByLabel('Company name').fill('Acme');
  await page.getByLabel('Company code').fill('acme inc');
  await page.getByLabel('Your name').fill('Ana');
  await page.getByLabel('Your e-mail').fill('ana@acme.example');
  await page.getByRole('button', { name: 'Create company' }).click();
  await expect(page.getByText('Use only letters, digits and dashes')).toBeVisible();
  await checkScreen(page, 'setup');

  await page.getByLabel('Company code').fill('acme');
  await page.getByRole('button', { name: 'Create company' }).click();
  await expect(page).toHaveURL(/\/inbox$/);
});

test('an e-mail code signs in, and signing out ends it', async ({ company, open }) => {
  const page = await open(null, '/me');
  await expect(page).toHaveURL(/\/sign-in$/);
  await checkScreen(page, 'sign-in');
  const code = await askForCode(page, company.admin);
  await enterCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That is not the code we sent')).toBeVisible();
  await enterCode(page, code);
  await expect(page).toHaveURL(/\/inbox$/);

  await page.goto('/me');
  await expect(page.getByText(company.admin.email)).toBeVisible();
  await checkScreen(page, 'me');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL(/\/sign-in$/);
});

test('a disabled employee is signed out and told why @phone', async ({ company, open }) => {
  const agent = await company.hire();
  const page = await open(agent, '/me');
  await expect(page.getByText(agent.email)).toBeVisible();
  await company.admin.patch(`/employees/${agent.id}`, { active: false });
  await page.reload();
  await expect(page).toHaveURL(/\/sign-in$/);

  await enterCode(page, await askForCode(page, agent));
  await expect(page.getByText('Account disabled, contact your admin')).toBeVisible();
});
