import type { ComponentChildren } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import type { VisitorMessage } from '../client';
import { Bubble } from './bubble';
import { useChat, type Chat } from './context';
import { QuickReplies } from './quick-replies';

const NEAR_END = 60;
/** Later, an answer would start a new conversation, in which the buttons mean nothing. */
const BUTTONS_LAST_MS = 48 * 60 * 60 * 1000;

const isFresh = ({ sentAt }: VisitorMessage) => Date.now() - Date.parse(sentAt) < BUTTONS_LAST_MS;

function senderName({ sender, authorName }: VisitorMessage, { t, state }: Chat): string {
  if (sender === 'customer') return t('you');
  return authorName ?? (sender === 'bot' ? t('bot') : (state.config?.title ?? ''));
}

function describeTime(sentAt: string, tag: string): string {
  const time = new Date(sentAt);
  const isToday = time.toDateString() === new Date().toDateString();
  return time.toLocaleString(tag, {
    timeStyle: 'short',
    dateStyle: isToday ? undefined : 'medium',
  });
}

/** The scrolling thread; `children` follow its last message. */
export function Messages({ children }: { children: ComponentChildren }) {
  const chat = useChat();
  const { client, state, t, tag } = chat;
  const { config, conversation, messages, outgoing } = state;
  const scroller = useRef<HTMLDivElement>(null);
  const content = useRef<HTMLDivElement>(null);
  const followsEnd = useRef(true);

  // Pictures, the keyboard and a growing draft all change sizes after the messages are drawn.
  useLayoutEffect(() => {
    const follow = () => followsEnd.current && scroller.current?.scrollTo(0, 1e9);
    const observer = new ResizeObserver(follow);
    for (const { current } of [scroller, content]) if (current) observer.observe(current);
    return () => observer.disconnect();
  }, []);
  useLayoutEffect(() => {
    if (outgoing.length > 0) followsEnd.current = true;
  }, [outgoing.length]);

  const last = messages.at(-1);
  const lastOwn = messages.findLast(({ sender }) => sender === 'customer');
  const isRead =
    lastOwn?.conversationId === conversation?.id &&
    (lastOwn?.seq ?? 0) <= (conversation?.teamReadSeq ?? 0);

  return (
    <div
      ref={scroller}
      class="scroller"
      tabIndex={0}
      role="region"
      aria-label={config?.title ?? t('chat')}
      aria-busy={!state.loaded && !state.unavailable}
      onScroll={({ currentTarget: { scrollHeight, scrollTop, clientHeight } }) => {
        followsEnd.current = scrollHeight - scrollTop - clientHeight < NEAR_END;
      }}
    >
      <div ref={content} class="stack">
        {state.hasEarlier ? (
          <button
            class="quiet"
            onClick={() => void client.loadEarlier().catch(() => client.wake())}
          >
            {t('earlier')}
          </button>
        ) : (
          config && (
            <Bubble sender="system" name={config.title} body={config.greeting ?? t('greeting')} />
          )
        )}
        <div class="stack" role="log">
          {[
            ...messages.map((message) => (
              <Bubble
                key={message.clientId ?? message.id}
                {...message}
                name={senderName(message, chat)}
                note={
                  describeTime(message.sentAt, tag) +
                  (message === lastOwn ? ` · ${t(isRead ? 'read' : 'sent')}` : '')
                }
              />
            )),
            ...outgoing.map((message) => (
              <Bubble
                key={message.clientId}
                {...message}
                sender="customer"
                name={t('you')}
                note={t('sending')}
              />
            )),
          ]}
        </div>
        {last && isFresh(last) && outgoing.length === 0 && (
          <QuickReplies key={last.id} buttons={last.buttons} />
        )}
        {state.agentTyping && <p class="typing">{t('typing')}</p>}
        {conversation?.state === 'closed' && <p class="notice">{t('ended')}</p>}
        {children}
      </div>
    </div>
  );
}
