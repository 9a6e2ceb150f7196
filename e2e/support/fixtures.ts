import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { join } from 'node:path';
import { createCompany, type Person } from './company';
import { Server } from './server';

export { expect };

interface Fixtures {
  /** The server that tests share. */
  server: Server;
  /** A server for this test alone, not yet started, which it may kill. */
  ownServer: Server;
  company: Awaited<ReturnType<typeof createCompany>>;
  /** A page in a browser of its own, signed in as this person, or as nobody if null. */
  open: (person: Person | null, path: string) => Promise<Page>;
  isPhone: boolean;
}

export const test = base.extend<Fixtures>({
  server: async ({ browserName: _ }, use) =>
    use(new Server(...(JSON.parse(process.env.E2E_SERVER) as [string, string]))),
  baseURL: ({ server }, use) => use(server.url),
  ownServer: async ({ browserName: _ }, use) => {
    const server = new Server();
    await use(server);
    await server.remove();
  },
  company: async ({ server }, use) => use(await createCompany(server)),
  isPhone: ({ viewport }, use) => use(viewport.width < 960),
  open: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const crashes: string[] = [];
    await use(async (person, path) => {
      const origin = (person?.server ?? server).url;
      const localStorage = person
        ? [
            { name: 'session-token', value: person.token },
            { name: 'session', value: JSON.stringify({ version: 1, state: { me: person.me } }) },
          ]
        : [];
      const context = await browser.newContext({
        baseURL: origin,
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

/** Fails on a serious accessibility fault, and keeps a picture if SCREENSHOTS names a folder. */
export async function checkScreen(page: Page, name: string): Promise<void> {
  // A page that is still blank has no fault to find.
  await expect(page.getByText(/\S/).filter({ visible: true }).first()).toBeVisible();
  if (process.env.SCREENSHOTS) {
    await page.evaluate(() => document.fonts.ready);
    await page.screenshot({
      path: join(process.env.SCREENSHOTS, `${name}-${test.info().project.name}.png`),
    });
  }
  // Repeated, as a control that is fading in has too little contrast for a moment.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(['wcag2a', 'wcag2aa'])
      .analyze();
    const serious = violations.filter(
      ({ impact }) => impact === 'serious' || impact === 'critical',
    );
    expect(
      serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`)),
    ).toEqual([]);
  }).toPass({ timeout: 20_000, intervals: [500] });
}
