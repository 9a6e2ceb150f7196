export type Random = () => number;

/** A Lehmer generator: the same answers must train the same model in every server process. */
export function seededRandom(seed: number): Random {
  let state = (Math.imul(seed, 2654435761) >>> 1) % 2147483646 || 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

export function shuffle<Item>(items: Item[], random: Random): Item[] {
  for (let at = items.length - 1; at > 0; at--) {
    const other = Math.floor(random() * (at + 1));
    const item = items[at] as Item;
    items[at] = items[other] as Item;
    items[other] = item;
  }
  return items;
}
