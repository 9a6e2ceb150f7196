import type { QuickReply } from '@contact-center/contract/messages';
import type { Capabilities } from './capabilities';
import type { OutboundFile, OutboundPart } from './outbound';
import { joinPresent } from './payload';
import { splitText } from './split-text';

export type PartContent = Pick<OutboundPart, 'text' | 'files' | 'buttons'>;

function carries({ files }: Capabilities, file: OutboundFile): boolean {
  return files.some((rule) => rule.types.test(file.contentType) && file.size <= rule.maxBytes);
}

function showsButtons({ buttons: rule }: Capabilities, { text, buttons }: PartContent): boolean {
  return (
    rule !== undefined &&
    text.trim() !== '' &&
    text.length <= (rule.textLimit ?? Infinity) &&
    buttons.length <= rule.count &&
    buttons.every(({ label }) => label.length <= rule.labelLength)
  );
}

export function numberedChoices(buttons: QuickReply[]): string {
  return buttons.map(({ label }, index) => `${index + 1}. ${label}`).join('\n');
}

/** Cuts a message into the calls that a channel can carry. Buttons end up on the last one. */
export function planParts(message: PartContent, capabilities: Capabilities): PartContent[] {
  const files = message.files.filter((file) => carries(capabilities, file));
  const links = message.files.filter((file) => !files.includes(file));
  const linkedText = joinPresent('\n\n', message.text, ...links.map((f) => `${f.name}\n${f.url}`));
  const buttons = showsButtons(capabilities, { ...message, text: linkedText })
    ? message.buttons
    : [];
  const choices = buttons.length > 0 ? undefined : numberedChoices(message.buttons);
  const texts = splitText(joinPresent('\n\n', linkedText, choices), capabilities.text);

  const textParts = texts.map<PartContent>((text, index) => ({
    text,
    files: [],
    buttons: index === texts.length - 1 ? buttons : [],
  }));
  if (!capabilities.filesWithText) {
    return [...files.map((file) => ({ text: '', files: [file], buttons: [] })), ...textParts];
  }
  const [first = { text: '', buttons }, ...others] = textParts;
  return [{ ...first, files }, ...others];
}
