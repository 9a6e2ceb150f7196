import type { Role } from '@contact-center/contract/organization';
import type { INestApplicationContext } from '@nestjs/common';
import type { Actor } from '../../platform/access/policy';

/** Calls the running server's API as one employee; `path` is below /api. */
export type SampleApi = <Result = { id: string }>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  body?: object,
) => Promise<Result>;

/** What each `*.sample.ts` file in this folder is given. */
export interface SampleCompany {
  app: INestApplicationContext;
  orgId: string;
  webChannelId: string;
  departments: { support: string; billing: string };
  people: Record<Role, Actor>;
  as: Record<Role, SampleApi>;
  /** The API with any other token, such as a visitor's, or with none. */
  withToken: (token?: string) => SampleApi;
}

/** A `*.sample.ts` file exports this as `sample`. Lower `order` runs first. */
export interface Sample {
  order: number;
  add(company: SampleCompany): Promise<void>;
}
