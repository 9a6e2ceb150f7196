import { readFile } from 'node:fs/promises';
import { checkScreen, expect, test } from '../support/fixtures';

test('acceptance check 1: a fresh organisation has no customers', async ({ company, open }) => {
  const page = await open(company.admin, '/customers');
  await expect(page.getByText('No customers yet')).toBeVisible();
  await expect(page.getByTestId('contact-row')).toHaveCount(0);
  await checkScreen(page, 'customers-empty');
});

test('a customer is added, found and edited', async ({ company, open }) => {
  await company.admin.post('/customers', { name: '王小明', email: 'wang@example.com' });
  const page = await open(company.admin, '/customers');
  const form = page.getByRole('dialog');
  await page.getByRole('button', { name: 'Add customer' }).first().click();
  await form.getByLabel('E-mail').fill('maria@');
  await form.getByRole('button', { name: 'Save' }).click();
  await expect(form.getByText('This is required')).toBeVisible();
  await expect(form.getByText('Enter an e-mail address')).toBeVisible();
  await form.getByLabel('Name').fill('Maria Souza');
  await form.getByLabel('E-mail').fill('maria@example.com');
  await form.getByLabel('Phone').fill('12');
  await form.getByLabel('Tags').fill('vip, wholesale');
  await form.getByRole('button', { name: 'Save' }).click();
  await expect(form.getByText('Enter a phone number')).toBeVisible();
  await checkScreen(page, 'customer-form');
  await form.getByLabel('Phone').fill('(415) 555-0123');
  await form.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Maria Souza' })).toBeVisible();

  const [{ id }] = await company.admin.list('/customers');
  await page.getByRole('button', { name: 'Edit customer' }).click();
  await company.admin.patch(`/customers/${id}`, { email: 'souza@example.com' });
  await form.getByLabel('Company').fill('Aurora');
  await form.getByRole('button', { name: 'Save' }).click();
  await expect(form).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();

  const rows = page.getByTestId('contact-row');
  await expect(rows.first()).toContainText('Aurora · souza@example.com · +14155550123');
  await checkScreen(page, 'customers');
  await page.getByLabel('Name, phone').fill('小明');
  await expect(rows).toHaveText([/王小明/]);
  await page.getByLabel('Name, phone').fill('555-0123');
  await expect(rows).toHaveText([/Maria Souza/]);
});

test('a match is offered, and merging keeps both histories', async ({ company, open }) => {
  const { admin } = company;
  const email = 'maria@example.com';
  const known = await admin.post('/customers', { name: 'Maria Souza', email, tags: ['vip'] });
  await admin.post('/tickets', { title: 'Broken lamp', customerId: known.id });
  await (await company.visitor()).say('Where is my order?');
  const [{ customerId }] = await admin.list('/conversations');
  await admin.patch(`/customers/${customerId}`, { email });

  const page = await open(admin, `/customers/${customerId}`);
  await expect(page.getByText('Where is my order?')).toBeVisible();
  await expect(page.getByText('Broken lamp')).toBeHidden();
  await page.getByRole('button', { name: 'Review' }).click();
  await checkScreen(page, 'customer-merge');
  await page.getByRole('button', { name: 'Merge', exact: true }).click();

  await expect(page).toHaveURL(`/customers/${known.id}`);
  await expect(page.getByRole('button', { name: /Broken lamp/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Where is my order/ })).toBeVisible();
  await checkScreen(page, 'customer');
  expect(await admin.list('/customers')).toHaveLength(1);
});

test('a long address wraps on the customer’s page @phone', async ({ company, open }) => {
  const email = 'maximiliana.wolfeschlegelsteinhausen@example.com';
  const { id } = await company.admin.post('/customers', { name: 'Maximiliana', email });
  const page = await open(company.admin, `/customers/${id}`);
  await expect(page.getByText(email)).toBeInViewport({ ratio: 1 });
});

test('an admin exports a customer, then erases them @phone', async ({ company, open }) => {
  await (await company.visitor()).say('My locker code is plum');
  const [{ customerId }] = await company.admin.list('/conversations');
  const page = await open(company.admin, `/customers/${customerId}`);

  await page.getByRole('button', { name: 'More actions' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export their data' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('locker code is plum');

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Erase this customer' }).click();
  await page.getByRole('button', { name: 'Erase', exact: true }).click();
  await expect(page.getByText('No customers yet')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('plum');

  await page.goto('/organization?tab=audit');
  await expect(page.getByText('Test Admin erased a customer')).toBeVisible();
  await expect(page.getByText('Test Admin exported customer data')).toBeVisible();
  await checkScreen(page, 'audit-log');
});
