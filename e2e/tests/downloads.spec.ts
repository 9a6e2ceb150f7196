import { downloadsOf, FIRST_SCREEN_KB, REST_OF_APP } from '../support/downloads';
import { expect, test } from '../support/fixtures';
import { inboxOf } from '../support/inbox';

async function agentWithConversation(company) {
  const agent = await company.hire();
  const visitor = await company.visitor();
  const { conversationId } = await visitor.say('Where is my order?');
  await agent.post(`/conversations/${conversationId}/accept`);
  return agent;
}

test('the sign-in screen keeps within its download @phone', async ({ open }) => {
  const page = await open(null, '/');
  await page.getByLabel('Company code').waitFor();
  await page.waitForLoadState('networkidle');
  expect((await downloadsOf(page)).gzip).toBeLessThanOrEqual(FIRST_SCREEN_KB);
});

test('the Inbox keeps within its download, and a thread opens once the rest gets through', async ({
  company,
  open,
}) => {
  const page = await open(await agentWithConversation(company), '/icon.svg');
  await page.route(REST_OF_APP, (route) => route.abort());
  await page.goto('/');
  const row = page.getByTestId('conversation-row');
  await row.waitFor();
  expect((await downloadsOf(page)).gzip).toBeLessThanOrEqual(FIRST_SCREEN_KB);

  const refused = page.waitForEvent('requestfailed');
  await row.click();
  await refused;
  await page.unroute(REST_OF_APP);
  await expect(inboxOf(page).message('Where is my order?')).toBeVisible();
});

test('a screen that was never visited opens offline @phone', async ({ company, open }) => {
  const page = await open(await company.hire(), '/icon.svg');
  const rest = page.waitForEvent('requestfinished', (request) => REST_OF_APP.test(request.url()));
  await page.goto('/inbox');
  await rest;
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});

test('a deep link keeps its address all through the start @phone', async ({ company, open }) => {
  const page = await open(await company.hire(), '/icon.svg');
  const paths = new Set<string>();
  page.on('framenavigated', (frame) => paths.add(new URL(frame.url()).pathname));
  await page.goto('/me');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  expect([...paths]).toEqual(['/me']);
});

test('a page from before an upgrade reloads itself @phone', async ({ company, open }) => {
  const page = await open(await company.hire(), '/icon.svg');
  await page.route(REST_OF_APP, (route) => route.fulfill({ status: 404 }));
  await page.goto('/me');
  await page.waitForEvent('request', (request) => request.isNavigationRequest());
  await page.unroute(REST_OF_APP);
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});
