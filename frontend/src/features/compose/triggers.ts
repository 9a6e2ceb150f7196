export interface Trigger {
  /** What was typed after the sign, in lower case. */
  query: string;
  /** The text with the sign and the query replaced. */
  complete: (replacement: string) => string;
}

/** A "/" or "@" that starts the word being typed at the end. Links and addresses do not count. */
export function triggerAtEnd(text: string, sign: '/' | '@'): Trigger | null {
  const start = text.lastIndexOf(sign);
  const query = text.slice(start + 1);
  // Chinese has no space before a mention.
  const startsWord = !/[!-~]/.test(text[start - 1] ?? ' ');
  if (start === -1 || !startsWord || /\s/.test(query)) return null;
  return {
    query: query.toLowerCase(),
    complete: (replacement) => text.slice(0, start) + replacement,
  };
}

/** The ids of those named as "@Name". "@Ana Lee" does not also mention "Ana". */
export function mentionedIn(text: string, people: { id: string; name: string }[]): string[] {
  const longestFirst = [...people].sort((a, b) => b.name.length - a.name.length);
  const ids = [...text.matchAll(/(?:^|[^\w.])@/g)].flatMap(({ index, 0: lead }) => {
    const start = index + lead.length;
    const named = longestFirst.find(
      ({ name }) =>
        text.slice(start, start + name.length).toLowerCase() === name.toLowerCase() &&
        !/\w/.test(text[start + name.length] ?? ''),
    );
    return named ? [named.id] : [];
  });
  return [...new Set(ids)];
}
