import type { ChatChannelType } from './channel-types';
import type { FieldSchema } from './field-schema';

export interface Wording {
  en: string;
  zh: string;
}

export interface SettingGuide {
  label: Wording;
  /** Where the admin finds the value. */
  hint?: Wording;
  /** Names the values of a choice. */
  choices?: Record<string, Wording>;
  /** Stored encrypted, and never returned or logged. */
  secret?: boolean;
  /** What the form starts with. */
  initial?: string | number | boolean;
  /** Shown only while another setting has this value. */
  when?: { setting: string; is: string };
}

/** All that the app needs to draw a type's form, so that it holds no code for any one type. */
export interface ChannelTypeGuide {
  type: ChatChannelType;
  summary: Wording;
  /** What to do at the provider to get the settings. */
  before: Wording[];
  /** What to do at the provider once the channel is saved. */
  after: Wording[];
  settings: (SettingGuide & { name: string; schema: Omit<FieldSchema, 'input'> })[];
  /** The values that the server generates, for the admin to copy. */
  generated: { name: string; label: Wording }[];
  canTest: boolean;
}

export interface MessageTemplate {
  name: string;
  language: string;
  /** The whole text, with `{{1}}`, `{{2}}`… where the values go. */
  text: string;
  valueCount: number;
}

export function fillTemplate(text: string, values: readonly string[]): string {
  return text.replace(/\{\{(\d+)\}\}/g, (slot, place: string) => values[Number(place) - 1] || slot);
}
