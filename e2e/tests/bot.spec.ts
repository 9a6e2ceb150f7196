import { ModelStandIn } from '../../backend/src/bot/testing/model-stand-in';
import { createCompany } from '../support/company';
import { checkScreen, expect, test } from '../support/fixtures';

const REFUNDS = {
  title: 'Refunds',
  questions: ['How do I get a refund?', 'I want my money back', 'Can I return this?'],
  answer: 'Send it back within 30 days and we refund you in full.',
};

const queued = (person, count: number) =>
  expect.poll(async () => (await person.list('/conversations?view=queue')).length).toBe(count);

test('an admin teaches the bot, tries it out and sets its name', async ({ company, open }) => {
  const page = await open(company.admin, '/bot');
  await expect(page.getByText('Teach the bot its first answer')).toBeVisible();
  await checkScreen(page, 'bot-empty');
  await company.admin.post('/bot/answers', REFUNDS);

  await page.getByRole('button', { name: 'Add an answer' }).first().click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Add at least 1')).toBeVisible();
  await page.getByLabel('Title', { exact: true }).fill('Damaged goods');
  await page.getByLabel('Example questions').fill('My item arrived broken\nCan I get a refund?');
  await page.getByRole('textbox', { name: 'Answer', exact: true }).fill('Sorry to hear that.');
  await page.getByLabel('Add a version in another language').selectOption({ label: '中文' });
  await page.getByLabel('Answer in 中文').fill('非常抱歉。');
  await page.getByLabel('After answering').selectOption({ label: 'Hand off to a person' });
  await page.getByRole('checkbox', { name: 'Order number' }).click();
  await checkScreen(page, 'bot-answer');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Overlaps with Refunds')).toBeVisible();
  await expect(page.getByText('Add more examples')).toBeVisible();
  await checkScreen(page, 'bot-answers');
  expect((await company.admin.list('/bot/answers'))[0]).toMatchObject({
    translations: [{ language: 'zh', answer: '非常抱歉。' }],
    action: { type: 'handoff', collect: ['orderNumber'] },
  });

  await page.getByRole('tab', { name: 'Test' }).click();
  await page.getByLabel("A customer's message").fill('I would like my money back');
  await page.getByRole('button', { name: 'Ask the bot' }).click();
  await expect(page.getByText(REFUNDS.answer)).toBeVisible();
  await checkScreen(page, 'bot-test');
  await page.getByLabel("A customer's message").fill('Do you sell bicycles?');
  await page.getByRole('button', { name: 'Ask the bot' }).click();
  await expect(page.getByText('Hands off: Bot was unsure')).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByLabel('Name').fill('Pip');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await checkScreen(page, 'bot-settings');
  await expect
    .poll(() => company.admin.get('/bot/settings'))
    .toEqual({ name: 'Pip', greeting: null });
});

test('missed questions become answers', async ({ company, open }) => {
  const { admin } = company;
  await admin.post('/bot/answers', REFUNDS);
  const questions = [
    'Do you offer gift wrapping?',
    'is gift wrapping possible',
    'Who owns the firm?',
    'I paid in error',
  ];
  const [first] = await Promise.all(
    questions.map(async (text) => (await company.visitor()).say(text)),
  );
  await queued(admin, questions.length);
  await admin.post(`/conversations/${first.conversationId}/accept`);
  await admin.reply(first.conversationId, 'Yes, wrapping is free.');

  const page = await open(admin, '/bot?tab=missed');
  const group = (text: string) =>
    page.getByTestId('missed-group').filter({ hasText: text, visible: true });
  await expect(group('gift')).toContainText('Asked 2 times');
  await checkScreen(page, 'bot-missed');
  await group('gift').getByRole('button', { name: 'New answer' }).click();
  await expect(page.getByRole('textbox', { name: 'Answer', exact: true })).toHaveValue(
    'Yes, wrapping is free.',
  );
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(group('gift')).toHaveCount(0);
  await group('owns').getByRole('button', { name: 'No answer' }).click();
  await expect(group('owns')).toHaveCount(0);
  await group('error').getByRole('button', { name: 'Add to an answer' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Refunds/ })
    .click();
  await expect(page.getByText('Nothing to teach')).toBeVisible();

  const says = async (text: string) => (await admin.post('/bot/test', { text })).replies[0].body;
  expect(await says('can you gift wrap it')).toBe('Yes, wrapping is free.');
  expect(await says('paid in error')).toBe(REFUNDS.answer);
});

test('a suggestion only fills the composer, and its use is counted', async ({ company, open }) => {
  const { admin } = company;
  await admin.post('/bot/answers', REFUNDS);
  await admin.patch(`/channels/${company.webChannelId}`, { botEnabled: false });
  await admin.post('/saved-replies', { shortcut: 'refund', body: 'I have started your refund.' });
  for (const order of [55120, 55121, 55122]) {
    const earlier = await (await company.visitor()).say(`Refund order ${order} please`);
    await admin.post(`/conversations/${earlier.conversationId}/accept`);
    await admin.reply(earlier.conversationId, `Order ${order} is refunded to your card.`);
  }
  const visitor = await company.visitor();
  const { conversationId } = await visitor.say('Good morning');
  await admin.post(`/conversations/${conversationId}/accept`);

  const page = await open(admin, `/inbox/${conversationId}`);
  const composer = page.getByRole('textbox', { name: 'Reply' });
  await expect(composer).toBeVisible();
  await visitor.say('I would like a refund for my order');
  const cards = page.getByTestId('suggestion');
  await expect(cards).toHaveCount(3);
  await checkScreen(page, 'suggestions');
  await cards.filter({ hasText: 'Past reply' }).click();
  await expect(composer).toHaveValue('Order […] is refunded to your card.');
  await expect(page.getByText('Fill in each […] before you send.')).toBeVisible();
  expect(await visitor.list('/widget/messages')).toHaveLength(2);

  await composer.fill('Order 60311 is refunded to your card.');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect.poll(async () => (await admin.get('/suggestions/stats')).edited).toBe(1);
  await page.goto('/bot?tab=suggestions');
  await expect(page.getByText('100% used or edited')).toBeVisible();
  await checkScreen(page, 'bot-suggestions');
});

test("the company's own model rewrites a draft @phone", async ({ ownServer, open }) => {
  const model = new ModelStandIn();
  await model.start();
  try {
    model.says = 'Of course! It leaves today.';
    await ownServer.start({ MODEL_URL: model.url, MODEL_CHAT: 'writer' });
    const { admin, visitor } = await createCompany(ownServer);
    const { conversationId } = await (await visitor()).say('Can you send it today?');
    await admin.post(`/conversations/${conversationId}/accept`);

    const page = await open(admin, `/inbox/${conversationId}`);
    const composer = page.getByRole('textbox', { name: 'Reply' });
    await composer.fill('yes today');
    await page.getByRole('button', { name: 'Writing tools' }).click();
    await page.getByRole('button', { name: 'Make it friendlier' }).click();
    await expect(page.getByText(model.says)).toBeVisible();
    await checkScreen(page, 'writing-tools');
    await page.getByRole('button', { name: 'Put in the reply box' }).click();
    await expect(composer).toHaveValue(model.says);
  } finally {
    model.stop();
  }
});
