import type { QuickReply } from '@contact-center/contract/messages';
import {
  ADD_COMMENT_BUTTON,
  COMMENT_BUTTON,
  RATING_BUTTONS,
} from '@contact-center/contract/visitor-chat';
import type { MessageContent } from '../../conversations/inbound';

export type RatingAnswer =
  | { kind: 'score'; score: number }
  | { kind: 'wants_to_comment' }
  | { kind: 'comment'; comment: string };

export interface RatingContext {
  /** The buttons of the last message that the customer got. */
  offered: QuickReply[];
  isRated: boolean;
  commentInvited: boolean;
}

const tidy = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[٠-٩]/g, (digit) => String(digit.charCodeAt(0) - '٠'.charCodeAt(0)))
    .trim()
    .toLowerCase();

/** A button's number, label or both, as typed on a channel without buttons; also `5/5` and stars. */
function typedButton(body: string, offered: QuickReply[]): string | undefined {
  if (body.length > 60) return undefined;
  const text = tidy(body).replace(/[.!。]|\uFE0F/g, '');
  const stars = /^[★⭐]+$/.test(text) ? text.length : undefined;
  return offered.find(({ id, label }, index) => {
    const forms = [`${index + 1}`, tidy(label), `${index + 1} ${tidy(label)}`];
    const isScore = RATING_BUTTONS.includes(id);
    return forms.includes(text) || (isScore && (text === `${index + 1}/5` || stars === index + 1));
  })?.id;
}

/**
 * What a message to a closed conversation says about its rating. Whatever could be a new question,
 * such as "2 more things", is no answer, and so reopens the conversation.
 */
export function readRatingAnswer(
  { body, attachments, extras }: MessageContent,
  { offered, isRated, commentInvited }: RatingContext,
): RatingAnswer | undefined {
  if (attachments?.length || extras?.media || extras?.automatic || !body) return undefined;
  const buttonId = extras?.buttonId ?? typedButton(body, offered);
  const score = RATING_BUTTONS.indexOf(buttonId ?? '') + 1;
  if (score > 0) return { kind: 'score', score };
  if (!isRated) return undefined;
  if (buttonId === ADD_COMMENT_BUTTON) return { kind: 'wants_to_comment' };
  const isComment = buttonId === COMMENT_BUTTON || (commentInvited && !buttonId);
  return isComment ? { kind: 'comment', comment: body } : undefined;
}
