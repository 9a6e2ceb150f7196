import type { Locator } from '@playwright/test';
import { checkScreen, expect, test } from '../support/fixtures';

const field = (within: Locator, label: string) => within.getByLabel(label, { exact: true });

test('an admin builds a rule, tries it, and it acts @phone', async ({
  company: { admin },
  open,
}) => {
  await admin.post('/tickets', { title: 'Refund for order 7' });
  const page = await open(admin, '/automation');
  await page.getByRole('button', { name: 'Add rule' }).last().click();
  const sheet = page.getByRole('dialog');
  await field(sheet, 'Name').fill('Refunds first');
  await sheet.getByRole('button', { name: 'Add condition' }).click();
  await field(sheet.getByRole('group', { name: 'Condition 1' }), 'Value').fill('refund, 退款');
  const action = sheet.getByRole('group', { name: 'Action 1' });
  await field(action, 'Action 1').selectOption({ label: 'Set priority' });
  await sheet.getByRole('button', { name: 'Save' }).click();
  await expect(action.getByText('Choose one of the listed values')).toBeVisible();
  await field(action, 'Priority').selectOption({ label: 'Urgent' });
  await field(sheet, 'Ticket number').fill('#1');
  await sheet.getByRole('button', { name: 'Try', exact: true }).click();
  await expect(sheet.getByText('The rule would act on #1 Refund for order 7')).toBeVisible();
  await checkScreen(page, 'rule-editor');
  await sheet.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Set priority: Urgent')).toBeVisible();
  await expect(sheet).toBeHidden();
  await checkScreen(page, 'rules');
  expect((await admin.post('/tickets', { title: '我要退款' })).priority).toBe('urgent');

  await page.getByRole('button', { name: 'Actions for Refunds first' }).click();
  await page.getByText('Switch off').click();
  await expect(page.getByText('Off', { exact: true })).toBeVisible();
});

test('an agent runs the macro that an admin made @phone', async ({ company, open }) => {
  const editor = await open(company.admin, '/automation');
  await editor.getByRole('tab', { name: 'Macros' }).click();
  await editor.getByRole('button', { name: 'Add macro' }).last().click();
  const sheet = editor.getByRole('dialog');
  await field(sheet, 'Name').fill('Wait for parts');
  await field(sheet, 'Status').selectOption({ label: 'Pending' });
  await sheet.getByRole('button', { name: 'Add action' }).click();
  await sheet
    .getByRole('combobox', { name: 'Action 2' })
    .selectOption({ label: 'Add internal note' });
  await field(sheet, 'Text').fill('{agent} ordered parts');
  await sheet.getByRole('button', { name: 'Save' }).click();
  await expect(sheet).toBeHidden();

  const agent = await company.hire({ name: 'Mei' });
  const { id } = await agent.post('/tickets', { title: 'Printer' });
  const page = await open(agent, `/tickets/${id}`);
  await page.getByRole('button', { name: 'Run a macro' }).click();
  await expect(page.getByText('Set status: Pending')).toBeVisible();
  await checkScreen(page, 'macro-menu');
  await page.getByText('Wait for parts').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Mei ordered parts')).toBeVisible();
  expect((await agent.get(`/tickets/${id}`)).status).toBe('pending');
});

test('an admin makes a working API key and a webhook @desktop', async ({
  company,
  open,
  server,
}) => {
  const page = await open(company.admin, '/integrations');
  const sheet = page.getByRole('dialog');
  await page.getByRole('button', { name: 'Add key' }).click();
  await field(sheet, 'Name').fill('Shop');
  await sheet.getByRole('button', { name: 'Save' }).click();
  const headers = {
    authorization: `Bearer ${await field(sheet, 'It will not be shown again.').inputValue()}`,
  };
  const status = async () => (await fetch(`${server.url}/api/me`, { headers })).status;
  expect(await status()).toBe(200);
  await sheet.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Add webhook' }).click();
  await field(sheet, 'Name').fill('Pager');
  await field(sheet, 'Address').fill(`${server.url}/hook`);
  await sheet.getByRole('button', { name: 'Save' }).click();
  await expect(field(sheet, 'It will not be shown again.')).toHaveValue(/^whsec_/);
  await sheet.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('Pager')).toBeVisible();
  await checkScreen(page, 'integrations');
  await page.getByRole('button', { name: 'Actions for Pager' }).click();
  await sheet.getByRole('button', { name: 'Recent deliveries' }).click();
  await expect(sheet.getByText('Nothing has been sent yet')).toBeVisible();
  await checkScreen(page, 'webhook-deliveries');
  await sheet.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Revoke Shop' }).click();
  await sheet.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect.poll(status).toBe(401);
});
