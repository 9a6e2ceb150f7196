import { expect, type Page, type WebSocketRoute } from '@playwright/test';

/** The Inbox and the Conversation, as an agent finds their way around them. */
export function inboxOf(page: Page) {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const box = page.getByRole('textbox', { name: /^(Reply|Note)$/ });
  return {
    button,
    box,
    tab: (name: string) => page.getByRole('tab', { name: new RegExp(`^${name}`) }),
    rows: page.getByTestId('conversation-row').filter({ visible: true }),
    message: (text: string) => page.getByTestId('message').filter({ hasText: text }),
    async send(text: string) {
      await box.fill(text);
      await box.press('Control+Enter');
      await expect(box).toHaveValue('');
    },
    async choose(action: string) {
      await button('More actions').click();
      await page.getByRole('dialog').getByRole('button', { name: action }).click();
    },
  };
}

/** A switch for the page's link to the server. The app's files still load, as on a phone. */
export async function networkOf(page: Page) {
  let isCut = false;
  const sockets: WebSocketRoute[] = [];
  await page.route('**/api/**', (route) => (isCut ? route.abort() : route.fallback()));
  await page.routeWebSocket('**/api/socket', (socket) => {
    if (isCut) return socket.close();
    socket.connectToServer();
    sockets.push(socket);
  });
  await page.reload();
  return {
    async cut() {
      isCut = true;
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
      await page.evaluate(() => window.dispatchEvent(new Event('offline')));
      await expect(page.getByText('You are offline')).toBeVisible();
    },
    async mend() {
      isCut = false;
      await page.evaluate(() => window.dispatchEvent(new Event('online')));
    },
  };
}

/** Adds a file to the draft through the browser's picker. */
export async function attach(page: Page, file: { name: string; mimeType: string; buffer: Buffer }) {
  const { button } = inboxOf(page);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button('Attach').click()]);
  await chooser.setFiles(file);
  await expect(button(`Remove ${file.name}`)).toBeVisible();
}
