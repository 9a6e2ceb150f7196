import DataLoader from 'dataloader';
import { sql, type Column } from 'drizzle-orm';

export interface Batching<Item, Result> {
  maxBatchSize: number;
  /** Gives a result at each item's index, or nothing there if that item must go alone. */
  together: (items: readonly Item[]) => Promise<(Result | undefined)[]>;
  alone: (item: Item) => Promise<Result>;
}

/**
 * Gathers the calls of one turn of the event loop. Nothing waits for company, so a quiet server
 * loses no time, and a busy one shares round trips and commits.
 */
export function inBatches<Item, Result>(batching: Batching<Item, Result>) {
  const { maxBatchSize, together, alone } = batching;
  const loader = new DataLoader<Item, Result | undefined>(
    async (items) => {
      const results = items.length > 1 ? await together(items) : [];
      return items.map((_, index) => results[index]);
    },
    { maxBatchSize, cache: false, batchScheduleFn: (run) => void setImmediate(run) },
  );
  return async (item: Item): Promise<Result> => (await loader.load(item)) ?? alone(item);
}

/**
 * For a prepared statement whose parameter is a JSON list. Given an array, PostgreSQL would plan
 * the statement anew for each call, to suit the array's length.
 */
export const isListedIn = (column: Column, parameter: string) =>
  sql`${column} = any(array(select jsonb_array_elements_text(${sql.placeholder(parameter)}::jsonb)
    ::${sql.raw(column.getSQLType())}))`;
