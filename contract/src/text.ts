/** Drops NUL and replaces lone surrogates, which PostgreSQL cannot store. */
export function storableText(text: string): string {
  return text.replace(/[\0\uD800-\uDFFF]/gu, (found) => (found === '\0' ? '' : '\uFFFD'));
}

/** The start of a text on one line, for lists and notifications. */
export function excerpt(text: string, length = 140): string {
  const characters = [
    ...text
      .replace(/\s+/g, ' ')
      .trim()
      .slice(0, length * 2 + 2),
  ];
  return characters.length > length
    ? `${characters.slice(0, length - 1).join('')}…`
    : characters.join('');
}
