/** Walks every route in the OpenAPI document, on a server that holds the sample company. */
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { openSampleCompany } from '../cli/sample/sample-company';
import { invalid } from '../platform/errors';
import { AddressGuard } from '../platform/outbound/address-guard';
import { OutboundHttp } from '../platform/outbound/outbound-http';
import { anyValueFor, exampleOf, routesOf, type Route } from './api-document';
import { useServer } from './test-server';

jest.setTimeout(240_000);

const noNetwork = () => Promise.reject(invalid('no_network', 'This test reaches no other host'));
const server = useServer({
  override: (builder) =>
    builder
      .overrideProvider(AddressGuard)
      .useValue({ resolve: noNetwork })
      .overrideProvider(OutboundHttp)
      .useValue({ provider: { fetch: noNetwork }, guarded: { fetch: noNetwork } }),
});

/** A new public route must be added here on purpose. */
const PUBLIC_PATHS =
  /^\/(health|setup$|auth\/(code|link|passkey)|files\/\{id\}$|widget\/|webhooks\/|metrics$)/;

let routes: Route[];
let guarded: Route[];
let tenantTables: string[];
/** One id from each table of the sample company. */
let sampleIds: string[];
let allSampleIds: Set<string>;
let sampleAdmin;

const query = async (text: string, values?: unknown[]) =>
  (await server.database.pool.query(text, values)).rows;
const takesId = ({ path }: Route) => /\{\w*id\}/i.test(path);
const idsIn = (text: string) => text.match(/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g) ?? [];

async function call(token: string | undefined, route: Route, input: any = {}) {
  const {
    id = randomUUID(),
    search = exampleOf(route.query),
    body = route.body && exampleOf(route.body),
  } = input;
  const pairs = Object.entries(Object(search)).map(([name, value]) => [
    name,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  const response = await fetch(
    `${server.url}/api${route.path.replace(/\{\w+\}/g, id)}?${new URLSearchParams(pairs)}`,
    {
      method: route.method.toUpperCase(),
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: route.method === 'get' ? undefined : JSON.stringify(body),
    },
  );
  return { status: response.status, text: await response.text() };
}

beforeAll(async () => {
  jest.spyOn(console, 'log').mockImplementation(() => undefined);
  await openSampleCompany(server.app);
  await server.settle();
  routes = routesOf(await server.client().get('/openapi.json')).filter(
    ({ path }) => path !== '/auth/sign-out',
  );
  guarded = routes.filter(({ access }) => access !== 'public');

  const tables =
    await query(`select table_name, bool_or(column_name = 'id' and data_type = 'uuid') has_id
    from information_schema.columns where table_schema = 'public'
    group by 1 having bool_or(column_name = 'org_id') order by 1`);
  tenantTables = tables.map(({ table_name }) => table_name);
  const idsByTable = await Promise.all(
    tables
      .filter(({ has_id }) => has_id)
      .map(({ table_name }) => query(`select id from ${table_name} order by id`)),
  );
  sampleIds = idsByTable.flatMap((rows) => rows.slice(0, 1).map(({ id }) => id));
  allSampleIds = new Set(idsByTable.flat().map(({ id }) => id));
  const [{ id }] = await query(`select id from employees where role = 'admin' order by id limit 1`);
  sampleAdmin = await server.signIn(id);
});

async function offenders(some: Route[], offence: (route: Route) => Promise<unknown>) {
  const found = [];
  for (const route of some) {
    const what = await offence(route);
    if (what) found.push(`${route.name}: ${JSON.stringify(what).slice(0, 400)}`);
  }
  expect(some.length).toBeGreaterThan(0);
  return found;
}

describe('every route', () => {
  it('needs a token, unless it is meant to be public', async () => {
    const open = routes.filter(
      ({ access, path }) => access === 'public' && !PUBLIC_PATHS.test(path),
    );
    expect(open.map(({ name }) => name)).toEqual([]);
    const { token: visitorToken } = await (await server.company()).visitor();
    for (const token of ['', 'made-up', visitorToken]) {
      expect(
        await offenders(guarded, async (route) => (await call(token, route)).status !== 401),
      ).toEqual([]);
    }
  });

  it('refuses a role that is too low', async () => {
    const company = await server.company();
    for (const role of ['agent', 'supervisor']) {
      const { token } = await company.hire({ role });
      const above = guarded.filter(({ access }) => access !== 'agent' && access !== role);
      expect(
        await offenders(above, async (route) => (await call(token, route)).status !== 403),
      ).toEqual([]);
    }
  });

  it("answers for another organisation's id as for one that does not exist", async () => {
    const { token } = (await server.company()).admin;
    const found = await offenders(guarded.filter(takesId), async (route) => {
      const unknown = await call(token, route);
      if (![404, 422].includes(unknown.status)) return unknown;
      const answers = await Promise.all(sampleIds.map((id) => call(token, route, { id })));
      return answers.find(({ status }) => status !== unknown.status);
    });
    expect(found).toEqual([]);
  });

  it("neither shows nor stores another organisation's ids", async () => {
    const company = await server.company();
    const { token } = company.admin;
    const found = await offenders(
      guarded.filter((route) => !takesId(route)),
      async (route) => {
        const [place, schema] = route.body ? ['body', route.body] : ['search', route.query];
        const idFields = Object.entries<any>(schema.properties ?? {}).filter(
          ([name, field]) => name !== 'clientId' && (field.items ?? field).format === 'uuid',
        );
        const attempts = idFields.flatMap(([name, field]) =>
          sampleIds.map((id) => ({
            given: id,
            [place]: { ...exampleOf(schema), [name]: field.items ? [id] : id },
          })),
        );
        const leaks = await Promise.all(
          [{ given: '' }, ...attempts].map(async (input) =>
            idsIn((await call(token, route, input)).text).filter(
              (id) => id !== input.given && allSampleIds.has(id),
            ),
          ),
        );
        return leaks.flat()[0];
      },
    );
    expect(found).toEqual([]);

    const holding = [];
    for (const table of tenantTables) {
      const rows = await query(`select t::text from ${table} t where org_id = $1`, [company.id]);
      if (rows.some(({ t }) => idsIn(t).some((id) => allSampleIds.has(id)))) holding.push(table);
    }
    expect(holding).toEqual([]);
  });

  it('states a size for each text and list, and refuses one more', async () => {
    const isUnbounded = (schema): boolean =>
      schema.type === 'string'
        ? !(schema.maxLength || schema.enum || schema.format)
        : schema.type === 'array'
          ? !schema.maxItems || isUnbounded(schema.items)
          : Object.values(schema.properties ?? {}).some(isUnbounded);
    const found = await offenders(routes, async (route) => {
      if ([route.query, route.body ?? {}].some(isUnbounded)) return 'no size is stated';
      const tooLong = Object.entries<any>(route.body?.properties ?? {})
        .filter(([, { maxLength, maxItems }]) => maxLength || maxItems)
        .map(([name, { maxLength, maxItems, items }]) => [
          name,
          maxItems ? Array(maxItems + 1).fill(exampleOf(items)) : 'x'.repeat(maxLength + 1),
        ]);
      if (tooLong.length === 0 || route.access === 'public') return undefined;
      const body = { ...exampleOf(route.body), ...Object.fromEntries(tooLong) };
      const { status, text } = await call(sampleAdmin.token, route, { body });
      return (status !== 422 || tooLong.some(([name]) => !text.includes(`"${name}`))) && text;
    });
    expect(found).toEqual([]);
  });

  it('never fails on generated input', async () => {
    const [{ id: channelId }] = await sampleAdmin.list('/channels');
    const { token: visitorToken } = await server.client().post('/widget/visitors', { channelId });
    const deletionsLast = routes.toSorted(
      (a, b) => Number(a.method === 'delete') - Number(b.method === 'delete'),
    );
    const found = await offenders(deletionsLast, async (route) => {
      const { token } = route.path.startsWith('/widget/')
        ? { token: visitorToken }
        : await server.signIn(sampleAdmin.id);
      const probes = takesId(route)
        ? await Promise.all(sampleIds.map((id) => call(token, route, { id })))
        : [];
      const fitting = sampleIds.filter((_, index) => probes[index]?.status !== 404);
      const inputs = fc.sample(
        fc.record({
          id: fc.constantFrom(...fitting, '%00'),
          search: anyValueFor(route.query, sampleIds),
          body: route.body ? anyValueFor(route.body, sampleIds) : fc.constant(undefined),
        }),
        route.body || Object.keys(route.query.properties).length > 0 ? 25 : 2,
      );
      const answers = await Promise.all(
        inputs.map(async (input) => ({ ...(await call(token, route, input)), input })),
      );
      return [...probes, ...answers].find(({ status }) => status >= 500);
    });
    expect(found).toEqual([]);
  });
});
