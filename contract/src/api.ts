import { Numeric, Optional, Text } from './fields';
import type { FieldProblem } from './validate';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 100;

export class PageQuery {
  @Optional() @Text({ max: 500 }) cursor?: string;
  @Optional() @Numeric({ min: 1, max: MAX_PAGE_SIZE }) limit?: number;
}

export class SearchQuery extends PageQuery {
  @Optional() @Text({ max: 200, allowEmpty: true }) q?: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface ErrorBody {
  code: string;
  message: string;
  /** What is wrong with each field, by its dotted path. */
  fields?: Record<string, string>;
  /** The same, with each field's own code, where the fields are refused for different reasons. */
  problems?: Record<string, FieldProblem>;
  /** The values in `message`, for a client that translates by `code`. */
  params?: Record<string, string | number>;
}

/** An ISO 8601 time in UTC. */
export type Timestamp = string;

export interface Health {
  status: 'ok';
  /** True while the server holds the sample company. */
  demo: boolean;
}
