import type { Page } from '@playwright/test';
import { sign } from 'jsonwebtoken';
import { test as base, checkScreen, expect } from '../support/fixtures';
import { startHostSite } from '../support/host-site';

const test = base.extend<{ site: string }>({
  site: async ({ server, company }, use) => {
    const site = await startHostSite(server.url, company.webChannelId);
    await use(site.url);
    site.stop();
  },
});

const PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

const composer = (page: Page) => page.getByRole('textbox', { name: 'Message', exact: true }).last();
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const thread = (page: Page) => page.getByRole('log');

async function say(page: Page, text: string) {
  await composer(page).fill(text);
  await composer(page).press('Enter');
}

async function acceptNext(admin) {
  const queue = () => admin.list('/conversations?view=queue');
  await expect.poll(queue).toHaveLength(1);
  return (await admin.post(`/conversations/${(await queue())[0].id}/accept`)).id;
}

test('a visitor on a foreign site goes from the bot to a person, and rates', async ({
  company,
  open,
  site,
}) => {
  const { admin } = company;
  await admin.post('/bot/answers', {
    title: 'Delivery time',
    questions: ['How long does delivery take?'],
    answer: 'Two to four days. See https://example.com/delivery.',
  });
  const page = await open(null, site);
  await button(page, 'Open chat').click();
  await say(page, 'How long does delivery take?');
  await expect(thread(page).getByRole('link')).toHaveAttribute(
    'href',
    'https://example.com/delivery',
  );
  await expect(composer(page)).toHaveCSS('letter-spacing', 'normal');
  await checkScreen(page, 'widget-bot');

  await button(page, 'Talk to a person').click();
  await expect(page.getByText('You are number 1 in the queue')).toBeVisible();
  const id = await acceptNext(admin);
  await expect(page.getByText('Chatting with Test Admin')).toBeVisible();

  await button(page, 'Close chat').click();
  await admin.reply(id, 'Hello <img src=x onerror=alert(1)>');
  await button(page, 'Open chat. Unread: 1').click();
  await expect(thread(page)).toContainText('Hello <img src=x onerror=alert(1)>');
  await expect(thread(page)).toContainText('Read');
  const lastState = async () =>
    (await admin.list(`/conversations/${id}/messages`)).at(-1).deliveryState;
  await expect.poll(lastState).toBe('read');

  await admin.post(`/conversations/${id}/close`);
  await button(page, 'Excellent').hover();
  await checkScreen(page, 'widget-rating');
  await button(page, 'Excellent').click();
  await page.getByLabel('Add a comment').fill('Very kind');
  await button(page, 'Save').click();
  await expect(thread(page)).toContainText('Thank you for your comment.');
  expect((await admin.get(`/conversations/${id}/rating`)).rating).toMatchObject({
    score: 5,
    comment: 'Very kind',
  });
});

test('the widget works by keyboard alone @desktop', async ({ open, site }) => {
  const page = await open(null, site);
  await expect(button(page, 'Open chat')).toBeVisible();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(composer(page)).toBeFocused();
  await page.keyboard.type('One');
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('Two');
  await page.keyboard.press('Enter');
  await expect(thread(page)).toContainText(/One\nTwo.*Sent/);
  await page.keyboard.press('Escape');
  await expect(button(page, 'Open chat')).toBeFocused();
});

test('nothing is lost or doubled by a lost answer, a lost connection or a reload @phone', async ({
  company,
  open,
}) => {
  const { admin } = company;
  const page = await open(null, 'about:blank');
  // The socket never carries anything, so all that follows rests on requests alone.
  await page.routeWebSocket(/socket/, () => undefined);
  await page.goto(`/chat/${company.webChannelId}`);
  await say(page, 'First');
  const id = await acceptNext(admin);
  await expect(page.getByText('Chatting with Test Admin')).toBeVisible();

  await page.route('**/api/widget/messages', (route) => route.fetch().then(() => route.abort()));
  await say(page, 'Second');
  await say(page, 'Third');
  await composer(page).fill('Half a thou');
  await expect(page.getByText('No connection.')).toBeVisible();
  await checkScreen(page, 'widget-offline');
  await admin.reply(id, 'Meanwhile');

  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto(`/chat/${company.webChannelId}`);
  await expect(composer(page)).toHaveValue('Half a thou');
  await expect(thread(page)).not.toContainText('Sending');
  await expect(thread(page).locator('p')).toHaveText(['First', 'Second', 'Meanwhile', 'Third']);
  const stored = await admin.list(`/conversations/${id}/messages`);
  expect(stored.filter(({ sender }) => sender === 'customer')).toHaveLength(3);
});

test('a refused message keeps its draft, and files travel @phone', async ({ company, open }) => {
  const page = await open(null, `/chat/${company.webChannelId}`);
  await say(page, ' ');
  await expect(page.getByText('Write a message first.')).toBeVisible();
  await say(page, 'x'.repeat(10_001));
  await expect(page.getByText('Use at most 10,000 characters.')).toBeVisible();
  await expect(composer(page)).toHaveValue(/^x{10001}$/);

  const picker = page.locator('input[type=file]');
  await picker.setInputFiles({ name: 'photo.png', mimeType: 'image/png', buffer: PIXEL });
  await expect(button(page, 'Remove photo.png')).toBeVisible();
  const flood = { status: 429, json: { code: 'too_many_requests', message: 'Wait' } };
  await page.route('**/api/widget/messages', (route) => route.fulfill(flood), { times: 1 });
  await say(page, 'My photo');
  await expect(page.getByText('Wait a moment, then send again.')).toBeVisible();
  await expect(composer(page)).toHaveValue('My photo');
  await checkScreen(page, 'widget-refusal');

  await button(page, 'Send').click();
  await expect(thread(page).getByAltText('photo.png')).toHaveJSProperty('naturalWidth', 1);
  await expect(thread(page)).toContainText('Sent');
});

test('in Arabic it runs right to left, in the colour and with the form that the admin chose @phone', async ({
  company,
  open,
}) => {
  const { admin, webChannelId } = company;
  await admin.patch(`/channels/${webChannelId}`, { color: '#ffd400', contactForm: true });
  const page = await open(null, `/chat/${webChannelId}?lang=ar`);
  await expect(page.getByRole('main')).toHaveCSS('direction', 'rtl');
  await page.getByLabel('الاسم').fill('ليلى');
  await page.getByLabel('البريد الإلكتروني').fill('not an address');
  await button(page, 'حفظ').click();
  await expect(page.getByText('name@example.com')).toBeVisible();
  await checkScreen(page, 'widget-arabic');

  await page.getByLabel('البريد الإلكتروني').fill('laila@example.com');
  await button(page, 'حفظ').click();
  await expect(page.getByLabel('الاسم')).toBeHidden();
  await button(page, 'التحدث إلى موظف').click();
  await expect
    .poll(() => admin.list('/conversations?view=queue'))
    .toMatchObject([{ customerName: 'ليلى', language: 'ar' }]);
});

test("a signed-in customer's chat leaves with them @desktop", async ({ company, open, site }) => {
  const identitySecret = 'a-secret-of-at-least-32-characters';
  await company.admin.patch(`/channels/${company.webChannelId}`, {
    identitySecret,
    allowedOrigins: [site],
  });
  const token = sign({ sub: '7', name: 'Ana' }, identitySecret, { expiresIn: '1h' });
  const page = await open(null, site);
  const identify = (value: string | null) =>
    page.evaluate((given) => (window as any).ContactCenterChat.identify(given), value);
  await button(page, 'Open chat').click();
  await identify(token);
  await say(page, 'About my account');
  await expect(thread(page)).toContainText('Sent');

  await identify(null);
  await expect(composer(page)).toBeVisible();
  await expect(thread(page)).toBeEmpty();
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('token');
  await identify(token);
  await expect(thread(page)).toContainText('About my account');
});

test('out of hours a visitor leaves a message, which opens a ticket @phone', async ({
  company,
  open,
}) => {
  const weekday = ((new Date().getUTCDay() + 2) % 7) + 1;
  const schedule = {
    timeZone: 'UTC',
    shifts: [{ weekday, opens: '9', closes: '17' }],
    holidays: [],
  };
  await company.admin.patch('/routing', { hours: { schedule } });
  const page = await open(null, `/chat/${company.webChannelId}`);
  await expect(page.getByText('We are away until')).toBeVisible();
  await button(page, 'Leave a message').click();
  const form = page.locator('form');
  await form.getByLabel('E-mail').fill('ana@example.com');
  await form.getByLabel('Message').fill('Please call me back');
  await checkScreen(page, 'widget-leave');
  await form.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Your request is number 1')).toBeVisible();
  expect(await company.admin.list('/tickets')).toHaveLength(1);
});

test("the channel's screen gives the tag for the site @phone", async ({
  company,
  open,
  server,
}) => {
  const id = company.webChannelId;
  const page = await open(company.admin, `/channels/${id}`);
  await expect(page.getByText(`src="${server.url}/widget.js" data-channel="${id}"`)).toBeVisible();
  await checkScreen(page, 'widget-channel');
});

test('typing shows both ways, and a waiting visitor can ask for replies by e-mail @desktop', async ({
  company,
  open,
}) => {
  const { admin, webChannelId } = company;
  const page = await open(null, 'about:blank');
  // The shared server sends no mail, so it would not make the offer.
  await page.route('**/api/widget/channels/*', async (route) => {
    const config = await (await route.fetch()).json();
    await route.fulfill({ json: { ...config, emailReplies: true } });
  });
  await page.goto(`/chat/${webChannelId}`);
  await say(page, 'Hello');
  const desk = await open(admin, `/inbox/${await acceptNext(admin)}`);
  const shows = (typist, watcher: Page) =>
    expect(async () => {
      await typist.press('a');
      await expect(watcher.getByText(/typing/i).first()).toBeVisible({ timeout: 1000 });
    }).toPass();
  await shows(desk.getByRole('textbox', { name: 'Reply' }), page);
  await shows(composer(page), desk);

  await button(page, 'Get replies by e-mail').click();
  await page.getByLabel('E-mail').fill('ana@example.com');
  await button(page, 'Send code').click();
  await page.getByLabel('Code').fill('wrong');
  await button(page, 'Confirm').click();
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await checkScreen(page, 'widget-email');
});
