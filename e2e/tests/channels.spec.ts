import type { Page } from '@playwright/test';
import { WhatsAppStandIn } from '../../backend/src/channels/whatsapp/testing/whatsapp.stand-in';
import { createCompany } from '../support/company';
import { checkScreen, expect, test as base } from '../support/fixtures';

const test = base.extend<{ whatsapp: WhatsAppStandIn }>({
  whatsapp: async ({ ownServer }, use) => {
    const whatsapp = await new WhatsAppStandIn().start();
    await ownServer.start(whatsapp.endpoints());
    await use(whatsapp);
    await whatsapp.stop();
  },
});

const CUSTOMER = '14155550123';
const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();
const shown = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

async function write(whatsapp: WhatsAppStandIn, webhookUrl: string, text: string) {
  const { headers, body } = whatsapp.writes({ from: CUSTOMER, text });
  const response = await fetch(webhookUrl, { method: 'POST', headers: headers as any, body });
  expect(response.status).toBe(200);
}

test('an admin connects WhatsApp, and an agent answers within and after its window @phone', async ({
  ownServer,
  whatsapp,
  open,
}) => {
  const { admin } = await createCompany(ownServer);
  const page = await open(admin, '/organization?tab=channels');
  await press(page, 'Add channel');
  await shown(page, 'Private chats with your Telegram bot');
  await checkScreen(page, 'channel-types');
  await press(page, /WhatsApp/);
  await page.getByLabel('Phone number ID').fill('+1 555');
  await press(page, 'Connect');
  await shown(page, 'This is required');
  await page.getByLabel('WhatsApp Business Account ID').fill('102290');
  await page.getByLabel('Access token').fill('expired');
  await page.getByLabel('App secret').fill(whatsapp.settings.appSecret);
  await shown(page, 'Use digits only');
  await checkScreen(page, 'channel-form');
  await page.getByLabel('Phone number ID').fill('106540');
  await press(page, 'Connect');

  await shown(page, /^[0-9a-f]{32}$/);
  await press(page, 'Test connection');
  await shown(page, 'Needs attention');
  await checkScreen(page, 'channel-down');
  await press(page, 'Edit settings');
  await page.getByLabel('Access token').fill(whatsapp.settings.accessToken);
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, 'Test connection');
  await shown(page, 'Connected as Example Shop');

  const webhookUrl = await page.getByText(/\/api\/webhooks\//).innerText();
  await write(whatsapp, webhookUrl, 'Where is my order?');
  await page.goto('/organization?tab=channels');
  await shown(page, 'Working');
  await checkScreen(page, 'channel-list');

  const [{ id }] = await admin.list('/conversations?view=queue');
  await admin.post(`/conversations/${id}/accept`);
  await page.goto(`/inbox/${id}`);
  await shown(page, /23h 5\dm left to reply/);
  await checkScreen(page, 'window-open');

  await ownServer.sql(`update messages set sent_at = sent_at - interval '25 hours'`);
  await page.reload();
  await shown(page, 'The time for replying on this channel has run out');
  await checkScreen(page, 'window-closed');
  await press(page, 'Send a template');
  await page.getByLabel('Template', { exact: true }).selectOption('follow_up (en)');
  await page.getByLabel('Value 1').fill('Ana');
  await checkScreen(page, 'template');
  await page.getByRole('dialog').getByRole('button', { name: 'Send' }).click();
  await expect.poll(() => whatsapp.textsTo(CUSTOMER)).toEqual(['follow_up']);
  await shown(page, 'Hello Ana, may we continue?');

  await write(whatsapp, webhookUrl, 'Yes please');
  await shown(page, /left to reply/);
});

test('an agent writes first by e-mail @desktop', async ({ company: { admin, hire }, open }) => {
  await admin.post('/channels', { type: 'email', name: 'Support mail', simulated: true });
  const { id } = await admin.post('/customers', { name: 'Ana Lima', email: 'ana@example.com' });
  const page = await open(await hire(), `/customers/${id}`);
  await press(page, 'Write');
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Subject').fill('Your order');
  await sheet.getByLabel('Message').fill('It ships today.');
  await checkScreen(page, 'write-first');
  await sheet.getByRole('button', { name: 'Send' }).click();
  await expect(page).toHaveURL(/\/inbox\/[\w-]+$/);
  await shown(page, 'It ships today.');
});

test('the simulator plays a customer on a type that is not connected @phone', async ({
  company: { admin },
  open,
}) => {
  const page = await open(admin, '/simulator');
  await page.getByLabel('Channel', { exact: true }).selectOption('Telegram (not connected)');
  await page.getByLabel('Message as the customer').fill('Is anyone there?');
  await press(page, 'Send');
  await shown(page, 'In the queue');

  const [conversation] = await admin.list('/conversations?view=queue');
  expect(conversation).toMatchObject({ channelType: 'telegram', simulated: true });
  await admin.post(`/conversations/${conversation.id}/accept`);
  await admin.reply(conversation.id, 'Yes, how can I help?');
  await shown(page, 'Yes, how can I help?');
  await checkScreen(page, 'simulator');

  await press(page, 'New customer');
  await shown(page, 'Write the first message');
});

test('every type has a form @desktop', async ({ company: { admin }, open }) => {
  const page = await open(admin, '/organization?tab=channels');
  const guides = await admin.list('/channel-types');
  expect(guides).toHaveLength(12);
  for (const { type, summary, settings } of guides) {
    await press(page, 'Add channel');
    await page.getByText(summary.en).click();
    for (const { label } of settings.filter(({ when }) => !when)) {
      await expect(page.getByRole('dialog').getByText(label.en).first()).toBeVisible();
    }
    if (type === 'email') await checkScreen(page, 'channel-form-email');
    await press(page, 'Close');
  }
});
