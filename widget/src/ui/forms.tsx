import { useState } from 'preact/hooks';
import { useChat } from './context';
import { Form } from './form';

export function ContactForm({ onDone }: { onDone: () => void }) {
  const { client, t } = useChat();
  return (
    <Form
      title={t('introduce')}
      fields={[
        { name: 'name', label: t('name') },
        { name: 'email', label: t('email') },
      ]}
      action={t('save')}
      onSubmit={(details) => client.introduce(details).then(onDone)}
      cancel={{ label: t('skip'), onClick: onDone }}
    />
  );
}

export function EmailRepliesForm({ onCancel }: { onCancel: () => void }) {
  const { client, state, t } = useChat();
  const [sentTo, setSentTo] = useState('');
  const { profile } = state;
  const shared = { cancel: { label: t('cancel'), onClick: onCancel }, takesFocus: true };

  if (profile?.emailConfirmed) {
    return (
      <p class="notice" role="status">
        {t('emailOn', profile.email ?? '')}
      </p>
    );
  }
  return sentTo ? (
    <Form
      {...shared}
      key="code"
      title={t('codeSent', sentTo)}
      fields={[{ name: 'code', label: t('code'), required: true }]}
      action={t('confirm')}
      onSubmit={({ code }) => client.confirmEmail(code)}
    />
  ) : (
    <Form
      {...shared}
      title={t('emailOffer')}
      fields={[{ name: 'email', label: t('email'), initial: profile?.email, required: true }]}
      action={t('sendCode')}
      onSubmit={({ email }) => client.requestEmailCode(email).then(() => setSentTo(email))}
    />
  );
}

export function LeaveMessageForm({ onCancel }: { onCancel: () => void }) {
  const { client, state, t } = useChat();
  const [clientId] = useState(() => client.newId());
  const [ticketNumber, setTicketNumber] = useState(0);

  return ticketNumber ? (
    <p class="notice" role="status">
      {t('left', ticketNumber)}
    </p>
  ) : (
    <Form
      takesFocus
      title={t('leave')}
      fields={[
        { name: 'name', label: t('name'), initial: state.profile?.name },
        { name: 'email', label: t('email'), initial: state.profile?.email, required: true },
        { name: 'body', label: t('message'), required: true, lines: 3 },
      ]}
      action={t('send')}
      onSubmit={async (values) => {
        setTicketNumber((await client.leaveMessage({ ...values, clientId })).ticketNumber);
      }}
      cancel={{ label: t('cancel'), onClick: onCancel }}
    />
  );
}
