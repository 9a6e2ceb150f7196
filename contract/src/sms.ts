import { PageQuery, type Timestamp } from './api';
import { Flag, Nested, Nullable, Numeric, OneOf, Optional, Text, Uuid } from './fields';
import type {} from './socket';

const MAX_SMS_LENGTH = 500;
export const MAX_BATCH_RECIPIENTS = 1000;
/** Before duplicates and invalid numbers are taken out. */
const MAX_LISTED_RECIPIENTS = 5000;

export const SMS_STATUSES = ['queued', 'sent', 'delivered', 'failed'] as const;
export type SmsStatus = (typeof SMS_STATUSES)[number];

export const HANGUP_TRIGGERS = ['answered', 'missed', 'both'] as const;
export type HangupTrigger = (typeof HANGUP_TRIGGERS)[number];

export const SMS_KINDS = ['bulk', 'single', 'hangup'] as const;
export type SmsKind = (typeof SMS_KINDS)[number];

/** Why we did not send an SMS. The app translates by the key; the carrier's reasons are a channel's. */
export const SMS_REASONS = {
  invalid: 'This is not a valid phone number',
  duplicate: 'This number is already in the batch',
  empty: 'The text is empty once its variables are filled in',
  optedOut: 'This number has replied STOP',
  dailyCap: "Today's limit of after-hangup SMS is used up",
} as const;

export interface SmsTemplate {
  id: string;
  orgId: string;
  name: string;
  body: string;
  approved: boolean;
  createdAt: Timestamp;
}

export class NewSmsTemplate {
  @Text({ max: 80 }) name!: string;
  @Text({ max: MAX_SMS_LENGTH }) body!: string;
}

export class SmsTemplateChanges {
  @Optional() @Text({ max: 80 }) name?: string;
  @Optional() @Text({ max: MAX_SMS_LENGTH }) body?: string;
}

export class SmsApproval {
  /** The text that the admin read; if it has changed since, nothing is approved. */
  @Optional() @Text({ max: MAX_SMS_LENGTH }) body?: string;
}

export class SmsRecipient {
  /** As typed. A bad one is reported in the results, and the others still go. */
  @Text({ max: 200, allowEmpty: true }) number!: string;
  @Nullable() @Text({ max: 200 }) name?: string | null;
  @Nullable() @Text({ max: 200 }) company?: string | null;
}

export class NewSmsBatch {
  /** Repeating it gives the first answer again, and sends nothing more. */
  @Optional() @Uuid() clientId?: string;
  @Uuid() templateId!: string;
  @Nested(SmsRecipient, { list: MAX_LISTED_RECIPIENTS, minItems: 1 }) recipients!: SmsRecipient[];
}

/** One free text, to a number or else to the customer's own. */
export class NewSms {
  @Optional() @Uuid() clientId?: string;
  @Optional() @Uuid() customerId?: string;
  @Optional() @Text({ max: 40 }) number?: string;
  @Text({ max: MAX_SMS_LENGTH }) body!: string;
}

export interface RecipientResult {
  /** In E.164, or as typed if it is invalid. */
  number: string;
  status: 'queued' | 'invalid' | 'duplicate' | 'failed';
  error?: string;
}

export interface SmsBatchResult {
  batchId: string;
  results: RecipientResult[];
}

export interface SmsBatch {
  id: string;
  kind: SmsKind;
  templateName: string | null;
  /** The template as it stood, or the free text. */
  body: string;
  senderName: string | null;
  simulated: boolean;
  total: number;
  counts: Record<SmsStatus, number>;
  createdAt: Timestamp;
}

export interface SmsMessage {
  id: string;
  orgId: string;
  batchId: string;
  templateId: string | null;
  customerId: string | null;
  toNumber: string;
  toName: string | null;
  renderedBody: string;
  status: SmsStatus;
  error: string | null;
  simulated: boolean;
  sentAt: Timestamp | null;
  createdAt: Timestamp;
}

export class SmsMessageQuery extends PageQuery {
  @Optional() @Uuid() batchId?: string;
  @Optional() @Uuid() customerId?: string;
  @Optional() @OneOf(SMS_STATUSES) status?: SmsStatus;
}

export interface SmsCarrier {
  simulated: boolean;
  /** The SMS channel that sends. */
  channelName: string | null;
}

export interface HangupSmsConfig {
  orgId: string;
  enabled: boolean;
  templateId: string | null;
  trigger: HangupTrigger;
  dailyCap: number;
}

export class HangupSmsChanges {
  @Optional() @Flag() enabled?: boolean;
  @Nullable() @Uuid() templateId?: string | null;
  @Optional() @OneOf(HANGUP_TRIGGERS) trigger?: HangupTrigger;
  @Optional() @Numeric({ min: 1, max: 100_000 }) dailyCap?: number;
}

declare module './socket' {
  interface ServerEvents {
    /** These batches are new, or statuses in them have changed. */
    'sms.updated': { batchIds: string[] };
  }
}
