import { PERSON_BUTTON } from '@contact-center/contract/visitor-chat';
import { useEffect, useState } from 'preact/hooks';
import { Composer } from './composer';
import { useChat, type Chat } from './context';
import { ContactForm, EmailRepliesForm, LeaveMessageForm } from './forms';
import { Icon } from './icon';
import { Messages } from './messages';

function describeStatus({ state: { conversation, config }, t, tag }: Chat): string {
  if (conversation?.state === 'active' && conversation.agentName) {
    return t('chattingWith', conversation.agentName);
  }
  if (config?.closedUntil) {
    const opening = new Date(config.closedUntil);
    const time = { hour: 'numeric', minute: '2-digit' } as const;
    const day = { weekday: 'short', day: 'numeric', month: 'short' } as const;
    return t('away', opening.toLocaleString(tag, { ...day, ...time }));
  }
  return conversation?.queuePosition ? t('queue', conversation.queuePosition) : '';
}

function useReadMarks({ client, state }: Chat): void {
  useEffect(() => {
    // A mark that fails is sent again with the next change.
    if (!document.hidden) client.markRead().catch(() => undefined);
  }, [client, state.messages, state.conversation]);
}

export function Panel({ onClose }: { onClose?: () => void }) {
  const chat = useChat();
  const { client, state, t } = chat;
  const { config, conversation, profile, outgoing } = state;
  const [form, setForm] = useState<'email' | 'leave' | null>(null);
  const [introduced, setIntroduced] = useState(false);
  useReadMarks(chat);

  const withPeople = conversation?.state === 'queued' || conversation?.state === 'active';
  const personAsked = withPeople || outgoing.some(({ buttonId }) => buttonId === PERSON_BUTTON);
  const offersContactForm =
    config?.contactForm &&
    state.loaded &&
    !introduced &&
    !conversation &&
    !profile?.signedIn &&
    !profile?.name &&
    !profile?.email;
  const offersEmail = config?.emailReplies && withPeople && !profile?.emailConfirmed;
  const closeForm = () => setForm(null);

  return (
    <>
      <div class="header">
        <div>
          <h1>{config?.title ?? t('chat')}</h1>
          <p role="status">{describeStatus(chat)}</p>
        </div>
        {onClose && (
          <button class="icon" aria-label={t('close')} onClick={onClose}>
            <Icon name="close" />
          </button>
        )}
      </div>
      <div role="alert">
        {state.unavailable ? (
          <p class="banner">{t('unavailable')}</p>
        ) : (
          !state.online && <p class="banner">{t('offline')}</p>
        )}
      </div>
      <Messages>
        {offersContactForm && !form && <ContactForm onDone={() => setIntroduced(true)} />}
        {form === 'email' && <EmailRepliesForm onCancel={closeForm} />}
        {form === 'leave' && <LeaveMessageForm onCancel={closeForm} />}
      </Messages>
      {config && (
        <>
          <div class="actions">
            <button
              aria-disabled={personAsked}
              onClick={() => personAsked || client.askForPerson(t('person'))}
            >
              <Icon name="person" />
              {t('person')}
            </button>
            {config.closedUntil && !withPeople && (
              <button onClick={() => setForm('leave')}>
                <Icon name="mail" />
                {t('leave')}
              </button>
            )}
            {offersEmail && (
              <button onClick={() => setForm('email')}>
                <Icon name="mail" />
                {t('emailOffer')}
              </button>
            )}
          </div>
          <Composer />
        </>
      )}
    </>
  );
}
