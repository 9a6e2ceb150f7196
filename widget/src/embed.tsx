import { render } from 'preact';
import { ChatClient, type ChatOptions } from './client';
import { Widget } from './ui/widget';
import { loadLocale } from './wording';

/** What the host page may call. */
interface WidgetControls {
  open(): void;
  close(): void;
  /** Switches to a signed-in customer's chat, or with null back to the anonymous one. */
  identify(identityToken: string | null): void;
}

declare global {
  interface Window {
    ContactCenterChat?: WidgetControls;
  }
}

// Looked up at each use, since merely naming it throws where site data is blocked.
const storage: ChatOptions['storage'] = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
};

/** The subject only names the customer's drafts in this browser; the server checks the token. */
function identityOf(token: string): ChatOptions['identity'] {
  try {
    const claims = atob((token.split('.')[1] ?? '').replaceAll('-', '+').replaceAll('_', '/'));
    return { userId: String((JSON.parse(claims) as { sub: unknown }).sub), token: () => token };
  } catch {
    return { userId: 'unreadable', token: () => token };
  }
}

async function mount(script: HTMLScriptElement): Promise<void> {
  const { dataset } = script;
  const isPage = dataset.layout === 'page';
  const server = new URL(script.src).origin;
  const channelId = dataset.channel ?? location.pathname.split('/')[2] ?? '';
  const locale = await loadLocale(server, [
    isPage ? (new URLSearchParams(location.search).get('lang') ?? '') : dataset.language,
    ...navigator.languages,
    document.documentElement.lang,
  ]);

  // Tag managers and single-page sites can add the script twice.
  if (window.ContactCenterChat) return;

  const host = document.body.appendChild(document.createElement('contact-center-chat'));
  const root = host.attachShadow({ mode: 'open' });
  // Unlike a style element, an adopted sheet passes the host page's content security policy.
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(WIDGET_STYLES);
  root.adoptedStyleSheets = [sheet];
  // Otherwise the host page takes typing for its keyboard shortcuts.
  for (const type of ['keydown', 'keyup', 'keypress']) {
    host.addEventListener(type, (event) => event.stopPropagation());
  }

  let client: ChatClient;
  let isOpen = false;
  const setOpen = (open: boolean) => {
    isOpen = open;
    render(<Widget {...{ client, locale, isPage, isOpen, setOpen }} />, root);
  };
  const identify = (token: string | null | undefined) => {
    client?.stop();
    render(null, root);
    const identity = token ? identityOf(token) : undefined;
    client = new ChatClient({ server, channelId, storage, identity, language: locale.language });
    void client.start();
    setOpen(isOpen);
  };
  identify(dataset.identity);

  addEventListener('online', () => void client.wake());
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) void client.wake();
  });
  window.ContactCenterChat = { open: () => setOpen(true), close: () => setOpen(false), identify };
  dispatchEvent(new Event('contact-center-chat:ready'));
}

const script = document.currentScript;
if (script instanceof HTMLScriptElement) {
  if (document.body) void mount(script);
  else addEventListener('DOMContentLoaded', () => void mount(script));
}
