import type { Page, Timestamp } from './api';
import { Flag, OneOf, Optional, Text, Uuid } from './fields';
import type {} from './socket';

/** What a person switches on or off. */
export const NOTIFICATION_TOPICS = [
  'queue',
  'assignments',
  'mentions',
  'replies',
  'followed',
  'deadlines',
  'alerts',
] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

interface AboutConversation {
  customer: string;
  text?: string;
}

interface AboutTicket {
  number: number;
  title: string;
}

export interface NotificationParams {
  conversation_queued: AboutConversation;
  /** Stands in for the single ones when many arrive at once. */
  conversations_queued: { count: number };
  conversation_assigned: AboutConversation;
  conversation_mention: AboutConversation & { by: string };
  conversation_reply: AboutConversation;
  long_wait: { customer: string; minutes: number };
  channel_down: { channel: string; reason: string };
  ticket_assigned: AboutTicket;
  ticket_mention: AboutTicket & { by: string };
  ticket_reply: AboutTicket;
  ticket_comment: AboutTicket & { by: string };
  ticket_status: AboutTicket & { status: string };
  ticket_sla_warning: AboutTicket;
  ticket_sla_breach: AboutTicket;
  ticket_overdue: AboutTicket;
  ticket_rule: AboutTicket & { text: string };
}
export type NotificationKind = keyof NotificationParams;

export const TOPIC_OF: Record<NotificationKind, NotificationTopic> = {
  conversation_queued: 'queue',
  conversations_queued: 'queue',
  conversation_assigned: 'assignments',
  conversation_mention: 'mentions',
  conversation_reply: 'replies',
  long_wait: 'alerts',
  channel_down: 'alerts',
  ticket_assigned: 'assignments',
  ticket_mention: 'mentions',
  ticket_reply: 'replies',
  ticket_comment: 'followed',
  ticket_status: 'followed',
  ticket_sla_warning: 'deadlines',
  ticket_sla_breach: 'deadlines',
  ticket_overdue: 'deadlines',
  ticket_rule: 'alerts',
};

export type NotificationContent = {
  [Kind in NotificationKind]: { kind: Kind; params: NotificationParams[Kind] };
}[NotificationKind];

/** A person has one per kind and path: a newer one takes the older one's place and id. */
export type AppNotification = NotificationContent & {
  id: string;
  /** The screen that it opens. */
  path: string;
  at: Timestamp;
  seenAt: Timestamp | null;
};

export interface NotificationPage extends Page<AppNotification> {
  /** Counting stops at MAX_UNSEEN_COUNT. */
  unseen: number;
}

export const MAX_UNSEEN_COUNT = 100;

/** Marks those that match; with no member, all. */
export class SeenMark {
  @Optional() @Uuid() id?: string;
  @Optional() @Text({ max: 200 }) path?: string;
}

export const APP_LANGUAGES = ['en', 'zh'] as const;
export type AppLanguage = (typeof APP_LANGUAGES)[number];

export const EMAIL_DELAYS = [2, 5, 15, 60] as const;

export interface NotificationSettings {
  /** The topics that raise an alert on the person's devices. */
  alerts: NotificationTopic[];
  /** The topics that go out by e-mail when they stay unseen. */
  emails: NotificationTopic[];
  emailAfterMinutes: number;
  /** Whether an alert shows the message's words, which a locked screen would reveal. */
  previews: boolean;
  /** The language of e-mails. */
  language: AppLanguage;
}

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  alerts: [...NOTIFICATION_TOPICS],
  emails: ['assignments', 'mentions', 'deadlines', 'alerts'],
  emailAfterMinutes: 5,
  previews: true,
  language: 'en',
};

const Topics = () => OneOf(NOTIFICATION_TOPICS, { list: NOTIFICATION_TOPICS.length });

export class NotificationSettingsChanges {
  @Optional() @Topics() alerts?: NotificationTopic[];
  @Optional() @Topics() emails?: NotificationTopic[];
  @Optional() @OneOf(EMAIL_DELAYS) emailAfterMinutes?: number;
  @Optional() @Flag() previews?: boolean;
  @Optional() @OneOf(APP_LANGUAGES) language?: AppLanguage;
}

declare module './socket' {
  interface ServerEvents {
    /** `alert` says whether the person's settings want it raised on the device. */
    'notification.new': { notification: AppNotification; alert: boolean; preview: boolean };
    /** The person saw some, perhaps on another device. */
    'notification.seen': { ids: string[] };
  }
}
