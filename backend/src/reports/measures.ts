import type { Breakdown } from '@contact-center/contract/reports';
import { and, gte, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../platform/database/database';
import type { Period } from './period';

export const SCORES = [1, 2, 3, 4, 5];

export const within = ({ start, end }: Period, column: PgColumn) =>
  and(gte(column, start), lt(column, end));

export const localTime = ({ timeZone }: Period, column: PgColumn) =>
  sql`(${column} at time zone ${timeZone})`;

export const localDay = (period: Period, column: PgColumn) =>
  sql`${localTime(period, column)}::date`;

export const medianSeconds = (from: SQLWrapper, to: SQLWrapper) =>
  sql`percentile_cont(0.5) within group (order by date_part('epoch', ${to} - ${from}))`;

export const countIf = (condition: SQL) => sql`count(*) filter (where ${condition})`;

export const share = (part: SQL, whole: SQL) => sql`(${part})::float8 / nullif(${whole}, 0)`;

const named = (expressions: Record<string, SQLWrapper>) =>
  sql.join(
    Object.entries(expressions).map(([name, value]) => sql`${value} as ${sql.identifier(name)}`),
    sql`, `,
  );

/** In one pass over `source`, counts its rows by each of several things. */
export async function tally<Name extends string>(
  db: Db,
  source: SQL,
  by: Record<Name, SQLWrapper>,
): Promise<(name: Name, value: string | number) => number> {
  const names = Object.keys(by).map((name) => sql.identifier(name));
  const keys = Object.keys(by).map(
    (name) => sql`${name} || ' ' || to_json(${sql.identifier(name)})`,
  );
  const { rows } = await db.execute<{ key: string | null; count: number }>(sql`
    select coalesce(${sql.join(keys, sql`, `)}) as key, count(*)::int
    from (select ${named(by)} ${source}) as counted
    group by grouping sets ${names}`);
  const counts = new Map(rows.map(({ key, count }) => [key, count]));
  return (name, value) => counts.get(`${name} ${JSON.stringify(value)}`) ?? 0;
}

/** Computes the same figures over all of `source`, for each agent and for each department. */
export async function breakDown<Figures extends { count: number }>(
  db: Db,
  source: SQL,
  { assigneeId, departmentId }: Record<'assigneeId' | 'departmentId', PgColumn>,
  figures: Record<keyof Figures, SQL>,
) {
  const groupedBy = async (column: PgColumn, names: 'employees' | 'departments') => {
    // The coalesce keeps the planner from reading every year's rows in the order of an index.
    const { rows } = await db.execute(sql`
      select figures.*, name
      from (select coalesce(${column}) as id, ${named(figures)} ${source} group by 1) as figures
      left join ${sql.identifier(names)} using (id)
      order by count desc, name`);
    return rows as unknown as Breakdown<Figures>;
  };
  const [{ rows }, byAgent, byDepartment] = await Promise.all([
    db.execute(sql`select ${named(figures)} ${source}`),
    groupedBy(assigneeId, 'employees'),
    groupedBy(departmentId, 'departments'),
  ]);
  return { total: rows[0] as Figures, byAgent, byDepartment };
}
