import type { Page } from '@playwright/test';
import type { Person } from '../support/company';
import { checkScreen, expect, test } from '../support/fixtures';

const BODY = 'Hi {name}, the order for {company} is ready.';
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).last();

async function template(admin: Person, approved = true) {
  const { id } = await admin.post('/sms/templates', { name: 'Order ready', body: BODY });
  if (approved) await admin.post(`/sms/templates/${id}/approve`);
  return id as string;
}

async function paste(page: Page, text: string) {
  await button(page, 'Paste numbers').click();
  await page.getByLabel('Numbers', { exact: true }).fill(text);
  await page.getByRole('button', { name: /^Add \d/ }).click();
}

test('acceptance check 6: a bulk SMS reports an invalid number and sends the rest', async ({
  company,
  open,
}) => {
  await template(company.admin);
  await company.admin.post('/customers', {
    name: 'Ana Lima',
    phone: '+14155550123',
    company: 'Acme',
  });
  await company.admin.post('/leads', { name: 'Bo Chen', phone: '+14155550124' });
  const page = await open(await company.hire(), '/sms');
  await page.getByLabel('Template', { exact: true }).selectOption({ label: 'Order ready' });
  await button(page, 'Customers').click();
  await page.getByRole('checkbox', { name: 'Ana Lima' }).click();
  await checkScreen(page, 'sms-picker');
  await button(page, 'Add 1').click();
  await button(page, 'Leads').click();
  await button(page, 'Select all').click();
  await button(page, 'Add 1').click();
  await paste(page, '12345');

  await expect(page.getByText('Hi Ana Lima, the order for Acme is ready.')).toBeVisible();
  await expect(page.getByText('41 characters · 1 segment')).toBeVisible();
  await expect(page.getByText('2 recipients have no {company}')).toBeVisible();
  await checkScreen(page, 'sms-send');
  await button(page, 'Send to 3 recipients').click();
  const result = page.getByRole('dialog', { name: '2 messages queued' });
  await expect(result).toContainText('This is not a valid phone number');
  await expect(result).toContainText('12345');
  await checkScreen(page, 'sms-result');

  await button(page, 'View history').click();
  const batch = page.getByRole('button', {
    name: /Order ready.*2 messages.*Delivered 2.*Simulated/,
  });
  await expect(batch).toBeVisible();
  await checkScreen(page, 'sms-history');
  await batch.click();
  await expect(page.getByText('Hi Bo Chen, the order for is ready.')).toBeVisible();
  await checkScreen(page, 'sms-batch');
});

test('acceptance check 7: an unapproved template cannot be sent in bulk @phone', async ({
  company,
  open,
}) => {
  const agent = await company.hire();
  const page = await open(agent, '/sms');
  await button(page, 'Go to templates').click();
  await expect(tab(page, 'After hangup')).toHaveCount(0);
  await button(page, 'New template').click();
  await page.getByLabel('Name', { exact: true }).fill('Sale');
  await page.getByLabel('Text', { exact: true }).fill('好'.repeat(71));
  await expect(page.getByText('71 characters · 2 segments · Unicode')).toBeVisible();
  await checkScreen(page, 'sms-template');
  await button(page, 'Save').click();
  await expect(page.getByText('Awaiting approval')).toBeVisible();

  await tab(page, 'Send').click();
  await page.getByLabel('Template', { exact: true }).selectOption({ label: 'Sale (not approved)' });
  await paste(page, '+14155550123');
  await expect(page.getByRole('alert')).toContainText('This template is not approved');
  await expect(button(page, 'Send to 1 recipient')).toBeDisabled();
  expect(await agent.list('/sms/messages')).toEqual([]);
});

test('an admin approves a template and sets the after-hangup SMS', async ({ company, open }) => {
  const templateId = await template(company.admin, false);
  const page = await open(company.admin, '/sms?tab=templates');
  await expect(button(page, 'Approve')).toBeVisible();
  await checkScreen(page, 'sms-templates');
  await button(page, 'Approve').click();
  await expect(page.getByText('Approved', { exact: true })).toBeVisible();

  await tab(page, 'After hangup').click();
  await page.getByRole('switch', { name: 'Send an SMS after calls' }).click();
  await page.getByLabel('Template', { exact: true }).selectOption({ label: 'Order ready' });
  await page.getByLabel('Send after').selectOption({ label: 'Answered and missed calls' });
  await checkScreen(page, 'sms-after-hangup');
  await button(page, 'Save').click();
  await expect
    .poll(() => company.admin.get('/sms/after-hangup'))
    .toMatchObject({ enabled: true, templateId, trigger: 'both', dailyCap: 1000 });
});

test('sending is blocked offline @phone', async ({ company, open }) => {
  await template(company.admin);
  const page = await open(company.admin, '/sms');
  await page.getByLabel('Template', { exact: true }).selectOption({ label: 'Order ready' });
  await paste(page, '+14155550123');
  await page.context().setOffline(true);
  await expect(page.getByText('SMS cannot be sent while you are offline.')).toBeVisible();
  await expect(button(page, 'Send to 1 recipient')).toBeDisabled();
});

test('an SMS sent from a conversation shows on the customer’s page @phone', async ({
  company,
  open,
}) => {
  const { conversationId } = await (await company.visitor()).say('Text me');
  const { customerId } = await company.admin.get(`/conversations/${conversationId}`);
  const page = await open(company.admin, `/inbox/${conversationId}`);
  await button(page, 'More actions').first().click();
  await button(page, 'Send SMS').click();
  await page.getByLabel('Phone number').fill('12');
  await page.getByLabel('Text', { exact: true }).fill('Your parcel is here');
  const send = page.getByRole('dialog').getByRole('button', { name: 'Send', exact: true });
  await send.click();
  await expect(page.getByText('This is not a valid phone number')).toBeVisible();
  await checkScreen(page, 'sms-single');
  await page.getByLabel('Phone number').fill('+1 415 555 0123');
  await send.click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.goto(`/customers/${customerId}`);
  await expect(page.getByText('Your parcel is here')).toBeVisible();
  await checkScreen(page, 'sms-customer');
});
