import { MAX_PAGE_SIZE } from './api';
import { CONVERSATION_PRIORITIES, Label, type ConversationPriority } from './conversations';
import { Instant, OneOf, Optional, Text, Uuid } from './fields';
import { MAX_MESSAGE_LENGTH } from './messages';
import type {} from './socket';

const MAX_LABELS = 20;

/** To a person, to a department's queue, or to a person and a department at once. */
export class Transfer {
  @Optional() @Uuid() assigneeId?: string;
  @Optional() @Uuid() departmentId?: string;
  /** Stored as a private note. */
  @Optional() @Text({ max: MAX_MESSAGE_LENGTH, allowEmpty: true }) note?: string;
}

export class BulkTransfer extends Transfer {
  @Uuid({ list: MAX_PAGE_SIZE, minItems: 1 }) conversationIds!: string[];
}

export class Snooze {
  /** Left out, it lasts until the customer writes, which ends any snooze. */
  @Optional() @Instant() until?: string;
}

export class ConversationDetails {
  @Optional() @Label({ list: MAX_LABELS }) labels?: string[];
  @Optional() @OneOf(CONVERSATION_PRIORITIES) priority?: ConversationPriority;
}

/** Those present answer `arrived` with `viewing`. Only `replying` is shown to the customer. */
export const PRESENCE_STATES = ['arrived', 'viewing', 'replying', 'noting', 'left'] as const;
export type PresenceState = (typeof PRESENCE_STATES)[number];

export class PresenceSignal {
  @Uuid() conversationId!: string;
  @OneOf(PRESENCE_STATES) state!: PresenceState;
}

declare module './socket' {
  interface ClientEvents {
    'conversation.presence': PresenceSignal;
  }
  interface ServerEvents {
    'conversation.presence': PresenceSignal & { employeeId: string; name: string };
    /** The customer is typing. */
    'conversation.typing': { conversationId: string };
  }
}
