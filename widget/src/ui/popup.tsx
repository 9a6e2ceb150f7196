import { useEffect, useLayoutEffect, useRef, useState } from 'preact/hooks';
import { useChat } from './context';
import { Icon } from './icon';
import { Panel } from './panel';

const FULL_SCREEN = '(max-width: 520px), (max-height: 480px)';

/** What the on-screen keyboard leaves of the window, which fixed elements otherwise ignore. */
function useVisibleArea() {
  const [area, setArea] = useState({});
  useEffect(() => {
    const viewport = window.visualViewport;
    if (!viewport) return;
    const measure = () =>
      setArea({ '--top': `${viewport.offsetTop}px`, '--height': `${viewport.height}px` });
    viewport.addEventListener('resize', measure);
    return () => viewport.removeEventListener('resize', measure);
  }, []);
  return area;
}

export function Popup({ isOpen, setOpen }: { isOpen: boolean; setOpen: (open: boolean) => void }) {
  const { client, t } = useChat();
  const dialog = useRef<HTMLDialogElement>(null);
  const launcher = useRef<HTMLButtonElement>(null);
  const area = useVisibleArea();
  const unread = isOpen ? 0 : client.unread().length;

  useLayoutEffect(() => {
    const panel = dialog.current;
    const opener = launcher.current;
    if (!isOpen || !panel) return;
    if (matchMedia(FULL_SCREEN).matches) panel.showModal();
    else {
      panel.show();
      panel.querySelector('textarea')?.focus();
    }
    return () => {
      panel.close();
      opener?.focus();
    };
  }, [isOpen]);

  return (
    <>
      <button
        ref={launcher}
        class="launcher"
        aria-label={unread ? `${t('open')}. ${t('unread', unread)}` : t(isOpen ? 'chat' : 'open')}
        aria-expanded={isOpen}
        onClick={() => setOpen(!isOpen)}
      >
        <Icon name={isOpen ? 'close' : 'chat'} />
        {unread > 0 && <span class="badge">{unread}</span>}
      </button>
      <dialog
        ref={dialog}
        class="panel"
        style={area}
        aria-label={t('chat')}
        onCancel={({ target, currentTarget }) => target === currentTarget && setOpen(false)}
        onKeyDown={({ key, isComposing }) => key === 'Escape' && !isComposing && setOpen(false)}
      >
        {isOpen && <Panel onClose={() => setOpen(false)} />}
      </dialog>
    </>
  );
}
