import { checkScreen, expect, test } from '../support/fixtures';

test('an arrival alerts an agent, and its notification opens the thread @desktop', async ({
  company,
  open,
}) => {
  const agent = await company.hire();
  const page = await open(agent, '/notifications');
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await (await company.visitor()).say('Where is my parcel?');
  const row = page.getByRole('button', { name: /is waiting in the queue.*Where is my parcel/ });
  await expect(row).toContainText('New');
  await company.admin.post('/tickets', { title: 'Printer jams', assigneeId: agent.id });
  await expect(page.getByText('#1 Printer jams')).toBeVisible();
  await checkScreen(page, 'notifications');

  await row.click();
  await expect(page.getByTestId('message').getByText('Where is my parcel?')).toBeVisible();
  const unseen = async () => (await agent.get('/notifications')).unseen;
  await expect.poll(unseen).toBe(1);
  const [ticket] = await agent.list('/tickets');
  await page.goto(`/tickets/${ticket.id}`);
  await expect.poll(unseen).toBe(0);
});

test("settings decide what the browser's alert shows @phone", async ({ company, open }) => {
  const agent = await company.hire();
  const page = await open(agent, '/me');
  await page.addInitScript(() => {
    const alerts = ((window as any).alerts = []);
    document.hasFocus = () => false;
    (window as any).Notification = class {
      static permission = 'granted';
      constructor(title, options) {
        alerts.push(Object.assign(this, { title }, options));
      }
      close() {}
    };
  });
  await page.reload();
  await page.getByRole('button', { name: 'Notification settings' }).click();
  await page.getByRole('switch', { name: 'Show the words of messages' }).click();
  await page
    .getByRole('group', { name: 'Alert me about' })
    .getByRole('switch', { name: 'Queue arrivals' })
    .click();
  await expect
    .poll(() => agent.get('/notification-settings'))
    .toMatchObject({
      previews: false,
      alerts: expect.not.arrayContaining(['queue']),
    });
  await checkScreen(page, 'notification-settings');

  const alerts = () =>
    page.evaluate(() => (window as any).alerts.map(({ title, body }) => [title, body]));
  // Repeated, as the socket may still be connecting.
  await expect(async () => {
    await company.admin.post('/tickets', { title: 'Secret', assigneeId: agent.id });
    await expect
      .poll(alerts, { timeout: 2000 })
      .toContainEqual(['A ticket was assigned to you', '']);
  }).toPass();
  await page.evaluate(() => (window as any).alerts[0].onclick());
  await expect(page).toHaveURL(/\/tickets\/[0-9a-f-]{36}/);
});
