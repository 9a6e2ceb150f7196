import { useEffect, useLayoutEffect, useState } from 'preact/hooks';
import type { ChatClient } from '../client';
import type { Locale } from '../wording';
import { ChatContext } from './context';
import { textColorOn } from './contrast';
import { Panel } from './panel';
import { Popup } from './popup';

interface WidgetProps {
  client: ChatClient;
  locale: Locale;
  /** Fills the hosted page instead of floating over a site. */
  isPage: boolean;
  isOpen: boolean;
  setOpen: (open: boolean) => void;
}

export function Widget({ client, locale, isPage, isOpen, setOpen }: WidgetProps) {
  const [state, setState] = useState(client.state);
  useLayoutEffect(() => client.subscribe(setState), [client]);
  const { config } = state;

  const unread = client.unread().length;
  useEffect(() => {
    if (!isPage) return;
    document.documentElement.lang = locale.language;
    document.title = (unread ? `(${unread}) ` : '') + (config?.title ?? locale.t('chat'));
  }, [isPage, locale, config, unread]);

  const colors = config ? { '--brand': config.color, '--on-brand': textColorOn(config.color) } : {};
  return (
    <ChatContext.Provider value={{ ...locale, client, state }}>
      <div class="root" lang={locale.language} dir={locale.direction} style={colors}>
        {isPage ? (
          <div class="page">
            <main class="panel">
              <Panel />
            </main>
          </div>
        ) : (
          config && <Popup isOpen={isOpen} setOpen={setOpen} />
        )}
      </div>
    </ChatContext.Provider>
  );
}
