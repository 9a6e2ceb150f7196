/** True when one letter was added, dropped or changed, or two neighbours were swapped. */
function oneSlipApart(typed: string, meant: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === meant[at]) at++;
  const restEqual = (skipTyped: number, skipMeant: number) =>
    typed.slice(at + skipTyped) === meant.slice(at + skipMeant);
  const swapped = typed[at] === meant[at + 1] && typed[at + 1] === meant[at] && restEqual(2, 2);
  return swapped || restEqual(1, 1) || restEqual(1, 0) || restEqual(0, 1);
}

/** Mends slips in a few words that matter. `lookalikes` are real words, which stay as they are. */
export function typoMender(words: string, lookalikes: string): (clause: string) => string {
  const targets = words.trim().split(/\s+/);
  const known = new Set([...targets, ...lookalikes.trim().split(/\s+/)]);
  return (clause) =>
    clause.replace(/[a-z]{3,}/g, (typed) => {
      if (known.has(typed)) return typed;
      const word = typed.replace(/(.)\1{2,}/g, '$1');
      return targets.find((target) => oneSlipApart(word, target)) ?? word;
    });
}
