import type { Timestamp } from './api';

export const AUDIT_ACTIONS = [
  'signed_in',
  'added',
  'changed',
  'deleted',
  'exported',
  'erased',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export interface AuditEntry {
  id: string;
  actorId: string;
  actorName: string;
  action: AuditAction;
  /** The path below /api that was called, or how someone signed in. */
  subject: string;
  /** The record's name, and the fields that were set; never free text or secrets. */
  detail: string;
  address: string;
  at: Timestamp;
}
