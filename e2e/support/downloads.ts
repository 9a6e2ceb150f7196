import type { Page } from '@playwright/test';
import { gzipSync } from 'node:zlib';

/** The most that a first screen's scripts may weigh, in gzip. */
export const FIRST_SCREEN_KB = 450;

/** The file with every other screen, which a signed-in app fetches behind the Inbox. */
export const REST_OF_APP = /\/rest-\w+\.js$/;

const kilobytes = (sizes: number[]) =>
  Math.round(sizes.reduce((sum, size) => sum + size, 0) / 1024);

/** What the page has received so far, in KB. */
export async function downloadsOf(page: Page) {
  const files = await page.evaluate<{ name: string; encodedBodySize: number }[]>(
    `performance.getEntriesByType('resource').map((entry) => entry.toJSON())`,
  );
  const named = (ending: string) =>
    files.filter(({ name, encodedBodySize }) => name.endsWith(ending) && encodedBodySize > 0);
  const sent = (ending: string) => kilobytes(named(ending).map((file) => file.encodedBodySize));
  const scripts = await Promise.all(
    named('.js').map(async ({ name }) => (await fetch(name)).arrayBuffer()),
  );
  return {
    gzip: kilobytes(scripts.map((bytes) => gzipSync(bytes, { level: 9 }).length)),
    brotli: sent('.js'),
    fonts: sent('.woff2'),
  };
}
