import type { Page } from '@playwright/test';
import { checkScreen, expect, test } from '../support/fixtures';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true });
const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();
const rows = (page: Page) => page.getByTestId('ticket-row').filter({ visible: true });

test('acceptance check 1: Tickets starts empty, and its form opens the first one', async ({
  company,
  open,
}) => {
  const page = await open(company.admin, '/tickets');
  await expect(shown(page, 'No tickets yet')).toBeVisible();
  await expect(rows(page)).toHaveCount(0);
  await checkScreen(page, 'tickets-empty');

  await button(page, 'New ticket').click();
  await field(page, 'Description').fill('It jams on every second page');
  await field(page, 'Priority').selectOption({ label: 'High' });
  await field(page, 'Assignee').selectOption({ label: 'Test Admin' });
  await button(page, 'Create ticket').click();
  await expect(shown(page, 'This is required')).toBeVisible();
  await checkScreen(page, 'ticket-new');

  await field(page, 'Title').fill('Printer jams');
  await button(page, 'Create ticket').click();
  await expect(button(page, 'Priority: High')).toBeVisible();
  await expect(button(page, 'Assignee: Test Admin')).toBeVisible();
  await expect(page.getByTestId('ticket-description')).toContainText('every second page');
});

test('a ticket from a chat is worked through to the customer’s rating', async ({
  company,
  open,
  isPhone,
}) => {
  const { admin } = company;
  await admin.post('/sla-policies', {
    name: 'All',
    firstResponseMinutes: 45,
    resolutionMinutes: 480,
  });
  await admin.post('/ticket-fields', {
    label: 'Cause',
    type: 'choice',
    choices: ['Seal'],
    requiredToResolve: true,
  });
  await admin.post('/tickets', { title: 'Kettle leaks at the lid', priority: 'urgent' });
  const ana = await company.hire({ name: 'Ana Ruiz' });
  const visitor = await company.visitor();
  const { conversationId } = await visitor.say('My new kettle leaks at the base');

  const page = await open(ana, `/inbox/${conversationId}`);
  await button(page, 'More actions').last().click();
  await button(page, 'Create ticket').click();
  await expect(field(page, 'Title')).toHaveValue('My new kettle leaks at the base');
  await expect(shown(page, 'Kettle leaks at the lid')).toBeVisible();
  await button(page, 'Create ticket').click();

  await field(page, 'Write a note').fill('Third this week @Test');
  await button(page, 'Test Admin').click();
  await button(page, 'Add note').click();
  await page.getByRole('checkbox', { name: 'Public reply' }).click();
  await field(page, 'Write to the customer').fill('What is the serial number?');
  await button(page, 'Send to customer').click();
  await expect(page.getByTestId('ticket-reply').last()).toContainText(/serial number.*Sent/s);
  expect(await admin.list('/notifications')).toContainEqual(
    expect.objectContaining({ kind: 'ticket_mention' }),
  );

  const [, acknowledgement, reply] = await visitor.list('/widget/messages');
  expect(reply.body).toBe('What is the serial number?');
  const customer = await open(null, new URL(/http\S+/.exec(acknowledgement.body)[0]).pathname);
  await customer.getByLabel('Your reply').fill('It is <b>K2-0931</b>');
  await button(customer, 'Send').click();
  await expect(page.getByTestId('ticket-customer')).toContainText('It is <b>K2-0931</b>');
  await checkScreen(page, 'ticket');

  await button(page, 'Status: Open').click();
  await button(page, 'Resolved').click();
  await field(page, 'Cause').selectOption('Seal');
  await button(page, 'Resolve').click();
  await expect(shown(page, 'Status: Open → Resolved')).toBeVisible();
  await customer.reload();
  await button(customer, '5').click();
  await expect(customer.getByText('Thank you for your rating')).toBeVisible();
  await expect(customer.getByText('Third this week')).toHaveCount(0);
  await checkScreen(customer, 'ticket-page');
  if (isPhone) await page.getByRole('tab', { name: 'Details' }).click();
  await expect(shown(page, 'Rated 5 of 5')).toBeVisible();
  await checkScreen(page, 'ticket-details');
  await button(page, 'Open the conversation').click();
  if (!isPhone) await expect(shown(page, '#2, from this conversation')).toBeVisible();
});

test('two people see each other, and a stale edit keeps its draft @desktop', async ({
  company,
  open,
}) => {
  const ana = await company.hire({ name: 'Ana Ruiz' });
  const { id } = await ana.post('/tickets', { title: 'Refund' });
  const [anas, admins] = [
    await open(ana, `/tickets/${id}`),
    await open(company.admin, `/tickets/${id}`),
  ];
  await expect(shown(admins, 'Also viewing: Ana Ruiz')).toBeVisible();
  await expect(shown(anas, 'Also viewing: Test Admin')).toBeVisible();

  await button(anas, 'Edit ticket').click();
  await field(anas, 'Title').fill('Refund for order 7');
  await company.admin.patch(`/tickets/${id}`, { priority: 'urgent' });
  await button(anas, 'Save').click();
  await expect(shown(anas, /Your draft is kept.*Priority: Normal → Urgent/s)).toBeVisible();
  await expect(field(anas, 'Title')).toHaveValue('Refund for order 7');
  await checkScreen(anas, 'ticket-conflict');
  await button(anas, 'Save').click();
  await expect(admins.getByRole('heading', { name: 'Refund for order 7' })).toBeVisible();
  expect((await ana.get(`/tickets/${id}`)).priority).toBe('urgent');
});

test('the queue is filtered, saved, changed in bulk and merged', async ({ company, open }) => {
  const { admin } = company;
  const dueAt = new Date(Date.now() - 7_200_000).toISOString();
  await admin.post('/tickets', { title: 'Old outage', priority: 'high', status: 'closed' });
  await admin.post('/tickets', {
    title: '退款仍未到账',
    priority: 'high',
    assigneeId: admin.id,
    dueAt,
  });
  await admin.post('/tickets', {
    title: 'Quote for forty desk lamps, delivered to two offices',
    status: 'pending',
  });
  const page = await open(admin, '/tickets');
  await expect(rows(page)).toHaveCount(3);
  await checkScreen(page, 'tickets');

  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'High' }).click();
  await checkScreen(page, 'tickets-filter');
  await button(page, 'Show tickets').click();
  await button(page, 'Save filter').click();
  await field(page, 'Name').fill('Hot');
  await button(page, 'Save').click();
  await expect(shown(page, /^Hot\s*2$/)).toBeVisible();
  await expect(rows(page)).toHaveCount(2);

  await button(page, 'More actions').click();
  await button(page, 'Select tickets').click();
  await button(page, 'Select all').click();
  await button(page, 'Edit').click();
  await field(page, 'Status').selectOption({ label: 'In progress' });
  await checkScreen(page, 'tickets-bulk');
  await button(page, 'Save').click();
  await expect(shown(page, '1 ticket changed')).toBeVisible();
  await expect(shown(page, 'a closed ticket cannot change')).toBeVisible();
  await button(page, 'Done').click();

  await field(page, 'Number, text or customer').fill('退款');
  await expect(rows(page)).toHaveCount(1);
  await rows(page).click();
  await button(page, 'Ticket actions').click();
  await button(page, 'Merge into another ticket').click();
  await page.getByRole('dialog').getByText('Quote for forty').click();
  await checkScreen(page, 'ticket-merge');
  await button(page, 'Merge').click();
  await expect(shown(page, 'Merged from #2')).toBeVisible();
});

test('two tickets are linked and unlinked @desktop', async ({ company, open }) => {
  await company.admin.post('/tickets', { title: 'Checkout is down' });
  const { id } = await company.admin.post('/tickets', { title: 'Cannot pay' });
  const page = await open(company.admin, `/tickets/${id}`);
  await button(page, 'Ticket actions').click();
  await button(page, 'Link a related ticket').click();
  const other = page.getByRole('dialog').getByText('Checkout is down');
  await expect(other).toBeVisible();
  await checkScreen(page, 'ticket-link');
  await other.click();
  await button(page, 'Unlink #1').click();
  await expect(shown(page, 'Unlinked #1')).toBeVisible();
});

test('offline, a ticket is read, and a note and a new ticket wait in the outbox @phone', async ({
  company,
  open,
}) => {
  const { admin } = company;
  const { id } = await admin.post('/tickets', { title: 'Lamp flickers' });
  const page = await open(admin, '/tickets/new');
  await button(page, 'Discard').click();
  await rows(page).click();
  await expect(shown(page, 'Opened the ticket')).toBeVisible();

  await page.context().setOffline(true);
  await field(page, 'Write a note').fill('Swap the driver');
  await button(page, 'Add note').click();
  await expect(page.getByTestId('ticket-note')).toContainText('Sending');
  await button(page, 'Back').click();
  await button(page, 'New ticket').click();
  await field(page, 'Title').fill('Written on the train');
  await button(page, 'Create ticket').click();
  await expect(shown(page, 'Written on the train')).toBeVisible();

  await page.context().setOffline(false);
  await expect(rows(page)).toHaveCount(2);
  await expect
    .poll(async () => (await admin.list(`/tickets/${id}/events`)).map(({ text }) => text))
    .toEqual(['', 'Swap the driver']);
});

test('an admin adds an SLA policy and a custom field @phone', async ({ company, open }) => {
  const page = await open(company.admin, '/ticket-settings');
  await button(page, 'Add policy').click();
  await field(page, 'Name').fill('Standard');
  await field(page, 'First response, in minutes').fill('90');
  await button(page, 'Save').last().click();
  await expect(shown(page, 'First response 1h 30m')).toBeVisible();
  await button(page, 'Add field').click();
  await field(page, 'Name').fill('Cause');
  await field(page, 'Type').selectOption({ label: 'Choice' });
  await field(page, 'Choices, one a line').fill('Bug\nQuestion');
  await button(page, 'Save').last().click();
  await expect(shown(page, 'Choice · Bug, Question')).toBeVisible();
  await checkScreen(page, 'ticket-settings');
});

test("a ticket is opened from the customer's page, and listed there @phone", async ({
  company,
  open,
}) => {
  const { id } = await company.admin.post('/customers', {
    name: 'Li Wei',
    email: 'li@example.com',
  });
  const page = await open(company.admin, `/customers/${id}`);
  await button(page, 'New ticket').click();
  await expect(button(page, 'Customer: Li Wei')).toBeVisible();
  await field(page, 'Title').fill('Wrong size');
  await button(page, 'Create ticket').click();
  await button(page, 'Back').click();
  await expect(button(page, /Wrong size/)).toBeVisible();
});
