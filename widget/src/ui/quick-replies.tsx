import type { QuickReply } from '@contact-center/contract/messages';
import {
  ADD_COMMENT_BUTTON,
  COMMENT_BUTTON,
  RATING_BUTTONS,
} from '@contact-center/contract/visitor-chat';
import { useChat } from './context';
import { Form } from './form';
import { Icon } from './icon';

/** The last message's buttons. Those of a rating are drawn as stars and a comment box. */
export function QuickReplies({ buttons }: { buttons: QuickReply[] }) {
  const { client, t } = useChat();
  const [first] = buttons;
  if (!first) return null;

  if (first.id === ADD_COMMENT_BUTTON) {
    return (
      <Form
        fields={[{ name: 'comment', label: t('comment'), lines: 2, required: true }]}
        action={t('save')}
        onSubmit={({ comment }) => client.choose({ id: COMMENT_BUTTON, label: comment })}
      />
    );
  }

  const isRating = RATING_BUTTONS.includes(first.id);
  return (
    <div class={isRating ? 'stars' : 'replies'}>
      {buttons.map((button) => (
        <button
          key={button.id}
          class={isRating ? 'icon' : undefined}
          title={isRating ? button.label : undefined}
          onClick={() => client.choose(button)}
        >
          {isRating ? <Icon name="star" /> : button.label}
        </button>
      ))}
    </div>
  );
}
