import { createCompany } from '../support/company';
import { checkScreen, expect, test } from '../support/fixtures';
import { inboxOf } from '../support/inbox';

const HOURS = {
  title: 'Opening hours',
  questions: ['When are you open?', 'What are your opening hours?'],
  answer: 'We are open from 9 to 5.',
};
const REFUNDS = {
  title: 'Refunds',
  questions: ['How do I get a refund?', 'I want my money back'],
  answer: 'Refunds take five days.',
};

test('acceptance check 1: a fresh Inbox is empty and offers the next steps', async ({
  company,
  open,
}) => {
  const page = await open(company.admin, '/inbox');
  const inbox = inboxOf(page);
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await expect(inbox.rows).toHaveCount(0);
  await expect(inbox.button('Teach the bot')).toBeVisible();
  await expect(inbox.button('Invite people')).toBeVisible();
  await checkScreen(page, 'inbox-empty');

  const [chat] = await Promise.all([
    page.context().waitForEvent('page'),
    inbox.button('Open the chat page').click(),
  ]);
  await expect(chat).toHaveURL(new RegExp(`/chat/${company.webChannelId}`));
});

test('acceptance check 12: asking for a human moves a bot conversation to the Queue @phone', async ({
  company,
  open,
}) => {
  await company.admin.post('/bot/answers', HOURS);
  const inbox = inboxOf(await open(await company.hire(), '/inbox?view=bot'));
  const visitor = await company.visitor();
  await visitor.say('When are you open?');
  await expect(inbox.rows).toContainText('We are open from 9 to 5.');

  await visitor.say('I want to talk to a human');
  await expect(inbox.rows).toHaveCount(0);
  await expect(inbox.tab('Queue')).toContainText('1');
  await inbox.tab('Queue').click();
  await expect(inbox.rows).toContainText('Asked for a person');
});

test('a visitor goes from the bot to an agent, and it all outlives kill -9 @desktop', async ({
  ownServer,
  open,
}) => {
  const company = await createCompany(await ownServer.start());
  await company.admin.post('/bot/answers', HOURS);
  await company.admin.post('/bot/answers', REFUNDS);
  const page = await open(await company.hire({ name: 'Ana' }), '/inbox?view=queue');
  const inbox = inboxOf(page);
  const chat = await open(null, `${ownServer.url}/chat/${company.webChannelId}`);
  const say = async (text: string) => {
    await chat.getByRole('textbox', { name: 'Message' }).fill(text);
    await chat.getByRole('button', { name: 'Send', exact: true }).click();
  };

  await say('When are you open?');
  await expect(chat.getByText(HOURS.answer)).toBeVisible();
  await chat.getByRole('button', { name: 'Talk to a person' }).first().click();
  await inbox.rows.filter({ hasText: 'Asked for a person' }).click();
  await inbox.button('Accept').click();
  await say('How do I get a refund?');
  await page.getByTestId('suggestion').filter({ hasText: REFUNDS.answer }).click();
  await expect(inbox.box).toHaveValue(REFUNDS.answer);
  await expect(chat.getByText(REFUNDS.answer)).toHaveCount(0);
  await checkScreen(page, 'conversation-suggestion');
  const edited = `${REFUNDS.answer} Yours is on its way.`;
  await inbox.send(edited);
  await expect(chat.getByText(edited)).toBeVisible();
  await expect(inbox.message(edited)).toContainText('Read');
  await inbox.choose('Close conversation');
  await expect(page.getByText('Closed by Ana')).toBeVisible();

  // The bot's answer to this one is a job, which the kill may interrupt.
  const latecomer = await company.visitor();
  await latecomer.say('What are your opening hours?');
  await ownServer.stop('SIGKILL');
  await ownServer.start();

  const answers = async () =>
    (await latecomer.list('/widget/messages')).filter(({ body }) => body === HOURS.answer);
  await expect.poll(answers, { timeout: 30_000 }).toHaveLength(1);
  await expect(inbox.tab('Bot')).toContainText('1', { timeout: 30_000 });
  await chat.reload();
  await expect(chat.getByText(edited)).toHaveCount(1);
  const fresh = inboxOf(await open(company.admin, '/inbox?view=closed'));
  await fresh.rows.click();
  await expect(fresh.message(HOURS.answer)).toHaveCount(1);
  await expect(fresh.message(edited)).toHaveCount(1);
});

test('an agent works a conversation: saved reply, quote, file, note, labels, snooze', async ({
  company,
  open,
  isPhone,
}) => {
  const [ana, ben] = [
    await company.hire({ name: 'Ana Lee' }),
    await company.hire({ name: 'Ben Okafor' }),
  ];
  const visitor = await company.visitor();
  const { conversationId: id } = await visitor.say(
    'My parcel <b>is</b> late, see https://shop.example/orders/1',
  );
  await (await company.visitor()).say('你好，请问怎么申请退款？');
  const page = await open(ana, '/saved-replies');
  const inbox = inboxOf(page);
  await inbox.button('New saved reply').first().click();
  await page.getByLabel('Shortcut').fill('sorry');
  await page.getByLabel('Reply', { exact: true }).fill('Sorry {first_name}, {agent} is on it.');
  await inbox.button('Save').click();
  await expect(page.getByText('/sorry')).toBeVisible();
  await checkScreen(page, 'saved-replies');

  await page.goto('/inbox?view=queue');
  await expect(inbox.rows).toContainText(['My parcel <b>is</b> late', '退款']);
  await checkScreen(page, 'inbox-queue');
  await inbox.rows.first().click();
  await expect(page.getByRole('link', { name: 'https://shop.example/orders/1' })).toBeVisible();
  await checkScreen(page, 'conversation-queued');
  await inbox.button('Accept').click();
  await inbox.message('My parcel').getByRole('button', { name: 'Message actions' }).click();
  await inbox.button('Quote').click();
  await inbox.box.fill('/so');
  await page.getByRole('button', { name: /^\/sorry/ }).click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    inbox.button('Attach').click(),
  ]);
  await chooser.setFiles({
    name: 'tracking.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  });
  await expect(inbox.button('Remove tracking.png')).toBeVisible();
  await page.reload();
  await expect(inbox.box).toHaveValue('Sorry, Ana Lee is on it.');
  await checkScreen(page, 'conversation-draft');
  await inbox.button('Send').click();
  await expect(inbox.message('Ana Lee is on it.')).toContainText('Sent');
  expect((await visitor.list('/widget/messages')).at(-1)).toMatchObject({
    attachments: [{ name: 'tracking.png' }],
    quote: expect.stringContaining('My parcel'),
  });

  const colleague = await open(ben, `/inbox/${id}`);
  await expect(colleague.getByText('Ana Lee has this conversation')).toBeVisible();
  await expect(page.getByText('Also viewing: Ben Okafor')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Note' }).click();
  await inbox.box.fill('Third time this week @be');
  await page.getByRole('button', { name: 'Ben Okafor' }).click();
  await inbox.button('Save note').click();
  await expect(inboxOf(colleague).message('Third time this week @Ben Okafor')).toBeVisible();
  expect(await ben.list('/notifications')).toContainEqual(
    expect.objectContaining({ kind: 'conversation_mention' }),
  );

  await inbox.choose('Labels and priority');
  await page.getByRole('combobox', { name: 'Priority' }).selectOption('High');
  await page.getByRole('textbox', { name: 'Labels' }).fill('Shipping');
  await inbox.button('Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await checkScreen(page, 'conversation');
  if (isPhone) {
    await inbox.button('Details').click();
    await expect(page.getByRole('dialog')).toContainText('shipping');
    await checkScreen(page, 'conversation-details');
    await inbox.button('Close').click();
  }
  await inbox.choose('Snooze');
  await inbox.button('Until the customer replies').click();
  await expect(page.getByRole('checkbox', { name: 'Snoozed (1)' })).toBeVisible();
  await visitor.say('Any news?');
  await expect(inbox.rows).toContainText(['Any news?']);
});

test('search opens a long thread at the hit, and what lies below stays unread until it is seen', async ({
  company,
  open,
  isPhone,
}) => {
  const visitor = await company.visitor();
  const { conversationId: id } = await visitor.say('我想申请退款');
  await company.admin.post(`/conversations/${id}/accept`);
  for (let line = 1; line <= 120; line++) await company.admin.reply(id, `Line ${line}.`);
  const page = await open(company.admin, `/inbox/${id}`);
  const inbox = inboxOf(page);
  await expect(inbox.message('Line 120.')).toBeInViewport();

  if (isPhone) await inbox.button('Back').click();
  await page.getByRole('textbox', { name: 'Search conversations' }).fill('退款');
  await inbox.rows.filter({ hasText: '我想申请退款' }).click();
  await expect(inbox.message('我想申请退款')).toBeInViewport();
  await expect(inbox.button('Go to the latest message')).toBeVisible();
  await visitor.say('Any news?');
  await checkScreen(page, 'conversation-hit');
  const unread = async () => (await company.admin.get(`/conversations/${id}`)).unreadCount;
  expect(await unread()).toBe(1);

  await inbox.button('Go to the latest message').click();
  await expect(inbox.message('Any news?')).toBeInViewport();
  await expect.poll(unread).toBe(0);
});

test('a supervisor filters the Team view and reassigns singly and in bulk', async ({
  company,
  open,
}) => {
  const [ana, ben] = [await company.hire({ name: 'Ana' }), await company.hire({ name: 'Ben' })];
  for (const text of ['One', 'Two', 'Three']) {
    const { conversationId } = await (await company.visitor()).say(text);
    await ana.post(`/conversations/${conversationId}/accept`);
  }
  const page = await open(await company.hire({ role: 'supervisor' }), '/inbox?view=team');
  const inbox = inboxOf(page);
  const giveToBen = async () => {
    await page.getByRole('combobox', { name: 'Person' }).selectOption(ben.id);
    await checkScreen(page, 'transfer');
    await page.getByRole('dialog').getByRole('button', { name: 'Reassign', exact: true }).click();
  };
  await inbox.button('Filters').click();
  await page.getByRole('combobox', { name: 'Assignee' }).selectOption(ana.id);
  await inbox.button('Done').click();
  await inbox.rows
    .first()
    .getByRole('button', { name: /^Reassign / })
    .click();
  await giveToBen();
  await expect(inbox.rows).toHaveCount(2);

  await inbox.button('Select').click();
  await inbox.button('Select all').click();
  await checkScreen(page, 'inbox-team');
  await inbox.button('Reassign 2').click();
  await giveToBen();
  await expect(page.getByText('Nothing matches')).toBeVisible();
  expect(await ben.list('/conversations?view=mine')).toHaveLength(3);
});

test('the Inbox and its counts are filtered by channel, label and department @phone', async ({
  company,
  open,
}) => {
  const { admin } = company;
  const shop = await admin.post('/channels', { type: 'web', name: 'Shop' });
  const billing = await admin.post('/departments', { name: 'Billing' });
  const pathOf = async (text: string, channelId?: string) =>
    `/conversations/${(await (await company.visitor(channelId)).say(text)).conversationId}`;
  await pathOf('From the shop', shop.id);
  await admin.patch(await pathOf('A labelled one'), { labels: ['vip'] });
  await admin.post(`${await pathOf('About a bill')}/transfer`, { departmentId: billing.id });

  const page = await open(admin, '/inbox?view=queue');
  const inbox = inboxOf(page);
  await expect(inbox.rows).toHaveCount(3);
  for (const [name, label, text] of [
    ['Channel', 'Shop', 'From the shop'],
    ['Label', 'vip', 'A labelled one'],
    ['Department', 'Billing', 'About a bill'],
  ]) {
    await page.getByRole('button', { name: /^Filters/ }).click();
    await inbox.button('Clear filters').click();
    await page.getByRole('combobox', { name }).selectOption({ label });
    await checkScreen(page, 'inbox-filter');
    await inbox.button('Done').click();
    await expect(inbox.rows).toHaveText([new RegExp(text)]);
    await expect(inbox.tab('Queue')).toHaveText(/^Queue\s*1$/);
  }
});

test('a snooze is ended by hand @desktop', async ({ company, open }) => {
  const { admin } = company;
  const { conversationId: id } = await (await company.visitor()).say('Call me later');
  await admin.post(`/conversations/${id}/accept`);
  await admin.post(`/conversations/${id}/snooze`, {});
  const page = await open(admin, '/inbox');
  const inbox = inboxOf(page);
  await page.getByRole('checkbox', { name: 'Snoozed (1)' }).click();
  await inbox.rows.click();
  await inbox.choose('End the snooze');
  await expect(page.getByText('The snooze has ended')).toBeVisible();
  expect(await admin.list('/conversations?view=mine')).toMatchObject([{ id }]);
});
