/** Text as a spreadsheet cell holds it. Each pair of functions here undoes the other. */

const PLACEHOLDER = /^(#?n\/a|null|[-–—])$/i;
const FORMULA_START = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
const LIST_SEPARATOR = /[,;|，；、]/;

export const isPlaceholder = (cell: string) => PLACEHOLDER.test(cell.trim());

function needsGuard(text: string): boolean {
  const bare = text.replace(/^'+/, '');
  return FORMULA_START.test(bare) || isPlaceholder(bare);
}

/** A leading apostrophe keeps a spreadsheet from running the text as a formula. */
export const guardText = (text: string) => (needsGuard(text) ? `'${text}` : text);

export function unguardText(cell: string): string {
  if (cell.startsWith("'")) return needsGuard(cell) ? cell.slice(1) : cell;
  // Other tools write ="0123" to keep a leading zero.
  return /^="([^"]*)"$/.exec(cell)?.[1] ?? cell;
}

export function joinList(items: readonly string[]): string {
  const onLines = items.some((item) => LIST_SEPARATOR.test(item));
  return onLines ? `${items.join('\n')}\n` : items.join(', ');
}

export function splitList(cell: string, linesOnly: boolean): string[] {
  const items = cell.split(linesOnly || cell.includes('\n') ? '\n' : LIST_SEPARATOR);
  return [...new Set(items.map((item) => item.trim()).filter(Boolean))];
}
