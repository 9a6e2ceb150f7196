import type { Message } from '@contact-center/contract/messages';

function replaces(copy: Message, known: Message): boolean {
  // An equal version still renews the attachments' expiring links.
  return copy.version === known.version
    ? copy.attachmentUrl !== known.attachmentUrl
    : copy.version > known.version;
}

/** Orders by `seq`, never by arrival. Returns `known` itself when the copies bring nothing new. */
export function mergeMessages(known: Message[], copies: Message[]): Message[] {
  const bySeq = new Map(known.map((message) => [message.seq, message]));
  let changed = false;
  for (const copy of copies) {
    const present = bySeq.get(copy.seq);
    if (present && !replaces(copy, present)) continue;
    bySeq.set(copy.seq, copy);
    changed = true;
  }
  return changed ? [...bySeq.values()].sort((a, b) => a.seq - b.seq) : known;
}

/** The last `seq` up to which nothing is missing, counted from the first message held. */
export function completeUpTo(messages: Message[]): number {
  const first = messages[0]?.seq ?? 1;
  const gap = messages.findIndex(({ seq }, index) => seq !== first + index);
  return first + (gap === -1 ? messages.length : gap) - 1;
}
