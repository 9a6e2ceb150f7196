import type { Timestamp } from './api';
import { Flag, Optional, Text } from './fields';
import { MAX_MESSAGE_LENGTH } from './messages';

export const MAX_SAVED_REPLIES = 1000;

export interface SavedReply {
  id: string;
  /** What follows "/" in the composer. */
  shortcut: string;
  body: string;
  /** Otherwise only its author sees it. */
  shared: boolean;
  authorId: string;
  updatedAt: Timestamp;
}

const Shortcut = () =>
  Text({
    max: 40,
    normalize: (text) => text.replace(/^\/+/, '').replace(/\s+/g, '-').toLowerCase(),
  });

export class NewSavedReply {
  @Shortcut() shortcut!: string;
  @Text({ max: MAX_MESSAGE_LENGTH }) body!: string;
  @Optional() @Flag() shared?: boolean;
}

export class SavedReplyChanges {
  @Optional() @Shortcut() shortcut?: string;
  @Optional() @Text({ max: MAX_MESSAGE_LENGTH }) body?: string;
  @Optional() @Flag() shared?: boolean;
}

export const REPLY_VARIABLES = ['name', 'first_name', 'agent', 'organization'] as const;

export interface ReplyContext {
  customerName?: string | null;
  agentName: string;
  organizationName: string;
}

const VARIABLE = new RegExp(`( ?)\\{\\s*(${REPLY_VARIABLES.join('|')})\\s*\\}`, 'gi');

/** Fills in the variables. One without a value vanishes with its space: "Hi {name}," is "Hi,". */
export function renderSavedReply(body: string, context: ReplyContext): string {
  const name = context.customerName?.trim() ?? '';
  const values: Record<string, string | undefined> = {
    name,
    first_name: name.split(/\s+/)[0],
    agent: context.agentName,
    organization: context.organizationName,
  };
  return body.replace(VARIABLE, (_, space: string, variable: string) => {
    const value = values[variable.toLowerCase()];
    return value ? space + value : '';
  });
}
