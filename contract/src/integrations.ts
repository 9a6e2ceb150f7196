import type { Timestamp } from './api';
import { Flag, OneOf, Optional, Text, WebAddress } from './fields';

export const MAX_WEBHOOKS = 20;
export const MAX_API_KEYS = 50;

export const WEBHOOK_EVENTS = [
  'conversation.created',
  'conversation.updated',
  'message.created',
  'ticket.created',
  'ticket.updated',
  'ticket.commented',
] as const;
export type WebhookEvent = (typeof WEBHOOK_EVENTS)[number];

export class WebhookInput {
  @Text({ max: 80 }) name!: string;
  @WebAddress() url!: string;
  /** With none, only rules call it. */
  @Optional() @OneOf(WEBHOOK_EVENTS, { list: WEBHOOK_EVENTS.length }) events?: WebhookEvent[];
  @Optional() @Flag() enabled?: boolean;
}

export interface Webhook extends Required<WebhookInput> {
  id: string;
}

/** The secret is shown once, when it is made. */
export type WithSecret<Item> = Item & { secret: string };

export interface WebhookDelivery {
  id: string;
  event: WebhookEvent | 'rule.matched';
  state: 'pending' | 'delivered' | 'failed';
  attempts: number;
  /** Why the last attempt failed. */
  error: string | null;
  createdAt: Timestamp;
}

export class NewApiKey {
  @Text({ max: 80 }) name!: string;
}

export interface ApiKey {
  id: string;
  name: string;
  /** Who made it, and whom it acts as. */
  employeeName: string;
  createdAt: Timestamp;
  lastUsedAt: Timestamp | null;
}
