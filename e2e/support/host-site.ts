import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

const PAGE_STYLES = `
  * { color: teal !important; font-family: serif !important; letter-spacing: 3px !important }
  html { font-size: 30px }
  textarea, dialog, button { display: none !important }`;

/** A company's own site, with a strict content policy and styles that reach for everything. */
export async function startHostSite(serverUrl: string, channelId: string) {
  const policy = [
    "default-src 'self'",
    `script-src ${serverUrl}`,
    `img-src ${serverUrl}`,
    `connect-src ${serverUrl} ${serverUrl.replace('http', 'ws')}`,
  ].join('; ');
  const site = createServer((request, response) => {
    if (request.url === '/site.css') {
      return response.writeHead(200, { 'content-type': 'text/css' }).end(PAGE_STYLES);
    }
    response.writeHead(200, { 'content-type': 'text/html', 'content-security-policy': policy });
    response.end(`<!doctype html><html lang="en"><title>Shop</title>
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <link rel="stylesheet" href="/site.css">
      <main><p>Sample shop</p></main>
      <script async src="${serverUrl}/widget.js" data-channel="${channelId}"></script>`);
  }).listen(0, '127.0.0.1');
  await once(site, 'listening');
  return {
    url: `http://127.0.0.1:${(site.address() as AddressInfo).port}`,
    stop: () => site.close().closeAllConnections(),
  };
}
