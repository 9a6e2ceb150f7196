import type { BotAction, BotAnswer, DetailKind } from '@contact-center/contract/bot';
import type { Handoff } from '@contact-center/contract/conversations';
import type { CustomerLanguage } from '@contact-center/contract/languages';
import type { QuickReply } from '@contact-center/contract/messages';
import type { Match } from '../engine/classifier';

export type Details = Partial<Record<DetailKind, string>>;

/** What the bot remembers of one conversation between turns. */
export interface Memory {
  language?: CustomerLanguage;
  /** The answers given, the latest last, each with the question that led to it. */
  answered?: { id: string; question: string }[];
  /** The buttons under the last reply, which a customer may also type or number. */
  buttons?: QuickReply[];
  /** The question that the choice of buttons was about. There is one choice a conversation. */
  choiceFor?: string;
  collecting?: { answerId: string; question: string; failures: number };
  details?: Details;
  /** The customer said that an answer helped, which closed the conversation. */
  resolved?: boolean;
}

/** All that the customer sent since the bot last spoke. */
export interface Turn {
  texts: string[];
  buttonId?: string;
  /** A file, a location or anything else that is not text came with it. */
  unreadable?: boolean;
  /** It followed the last message too fast to be a reaction to the bot's answer. */
  hurried?: boolean;
  /** The language of the customer's browser or profile. */
  language?: CustomerLanguage;
}

export interface Knowledge {
  answers: ReadonlyMap<string, BotAnswer>;
  greeting: string | null;
  match(text: string): Match[];
}

export interface Reply {
  body: string;
  buttons?: QuickReply[];
}

/** What a ticket or a lead is made from. */
export interface RecordRequest {
  action: BotAction;
  title: string;
  question: string;
  details: Details;
}

export type Outcome =
  | { kind: 'wait' }
  | { kind: 'resolve' }
  | { kind: 'handoff'; handoff: Handoff; departmentId?: string | null }
  | ({ kind: 'record' } & RecordRequest);

export interface Decision {
  memory: Memory;
  replies: Reply[];
  outcome: Outcome;
  /** The customer may still be typing the real question, so this can wait a moment. */
  tentative?: boolean;
  /** A question for the admins to teach, with the answer that did not help, if one was given. */
  missed?: { question: string; answerId?: string };
}

export const BUTTON = { helped: 'bot:helped', unhelpful: 'bot:unhelpful', none: 'bot:none' };
