import { sql, type Column, type SQL } from 'drizzle-orm';

/**
 * Fetches rows by an indexed column, and only then applies `rest`. Left to choose, the planner
 * reads a whole organisation that its statistics have not met yet, as during a first import.
 */
export function lookUp(column: Column, values: string[] | SQL, rest?: SQL): SQL {
  const list = Array.isArray(values)
    ? sql`select unnest(${sql.param(values)}::${sql.raw(column.getSQLType())}[])`
    : values;
  return sql`(${column} = any(array(${list})) and (${rest ?? sql`true`}) is true)`;
}
