import { checkScreen, expect, test } from '../support/fixtures';

test('an admin adds and edits a line, and only its agent can make it their default @phone', async ({
  company,
  open,
}) => {
  const { admin } = company;
  const bruno = await company.hire({ name: 'Bruno Lima' });
  const page = await open(admin, '/calls');
  await page.getByRole('button', { name: 'Add a line' }).click();
  await expect(page.getByText('No lines yet')).toBeVisible();
  const form = page.getByRole('dialog');
  const save = () => form.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Add a line' }).click();
  await form.getByLabel('Label').fill('Sales');
  await form.getByLabel('Number').fill('202');
  await save();
  await expect(form.getByText('Enter a number like')).toBeVisible();
  await form.getByLabel('Number').fill('+1 (202) 555-0100');
  await form.getByRole('checkbox', { name: 'Bruno Lima' }).click();
  await save();

  const row = page.getByRole('button', { name: /Sales/ });
  await expect(row).toHaveText(/Simulated.*\+12025550100/);
  await row.click();
  await form.getByRole('switch', { name: 'SIP trunk' }).click();
  await form.getByLabel('Carrier’s host').fill('127.0.0.1');
  await checkScreen(page, 'line-form');
  await save();
  await expect(row).not.toContainText('Simulated');
  const [line] = await admin.list('/lines');
  expect(line).toMatchObject({ employeeIds: [bruno.id], trunk: { host: '127.0.0.1' } });

  const me = await open(bruno, '/me');
  await me.getByLabel('Default line').selectOption({ label: 'Sales' });
  await expect.poll(async () => (await bruno.get('/me')).defaultLineId).toBe(line.id);
  await page.goto('/calls');
  await expect(page.getByText('You have no line to call from')).toBeVisible();
});
