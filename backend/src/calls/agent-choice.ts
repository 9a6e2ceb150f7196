export interface Candidate {
  id: string;
  /** Null for someone who has had no call yet. */
  lastCallEndedAt: Date | null;
}

/** The one who has been idle longest, of those who are free and have not been tried. */
export function longestIdle<Agent extends Candidate>(
  available: Agent[],
  excludedIds: (string | null)[],
) {
  const idleSince = ({ lastCallEndedAt }: Agent) => lastCallEndedAt?.getTime() ?? 0;
  return available
    .filter(({ id }) => !excludedIds.includes(id))
    .sort((a, b) => idleSince(a) - idleSince(b) || a.id.localeCompare(b.id))
    .at(0);
}
