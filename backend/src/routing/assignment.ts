export interface Waiting {
  id: string;
  /** The agent who has just given it up or lost it. */
  passedOverId: string | null;
}

export interface Seat {
  id: string;
  /** Their active conversations. */
  load: number;
  /** When they last got one, in epoch milliseconds; 0 if they hold none. */
  lastAssignedAt: number;
}

/** The least-loaded agent with room; of equals, the one who has gone longest without a new one. */
export function chooseSeat<Agent extends Seat>(
  waiting: Waiting,
  seats: Agent[],
  capacity: number,
): Agent | undefined {
  return seats
    .filter(({ id, load }) => load < capacity && id !== waiting.passedOverId)
    .sort((a, b) => a.load - b.load || a.lastAssignedAt - b.lastAssignedAt)[0];
}
