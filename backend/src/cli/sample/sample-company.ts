import { ROLES, type Role } from '@contact-center/contract/organization';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { readdirSync } from 'node:fs';
import { isIPv6 } from 'node:net';
import { EmailCodes } from '../../auth/email-codes.service';
import { Sessions } from '../../auth/sessions.service';
import { SignIn } from '../../auth/sign-in.service';
import { OrganizationsService } from '../../organization/organizations.service';
import { Settings } from '../../platform/config/settings';
import { Database, only } from '../../platform/database/database';
import { found } from '../../platform/errors';
import type { Sample, SampleApi, SampleCompany } from './sample';

const CODE = 'sample';
const emailOf = (role: Role) => `${role}@sample.example`;

/** Creates the sample company on the first run, and gives the lines that tell how to enter it. */
export async function openSampleCompany(app: NestExpressApplication): Promise<string[]> {
  const signIn = app.get(SignIn);
  if (await signIn.needsSetup()) {
    console.log('Creating the sample company…');
    const company = await createCompany(app);
    for (const sample of await loadSamples()) await sample.add(company);
  }
  const lines = [
    `Sample company, with invented data (company code "${CODE}"). Each link works once:`,
  ];
  for (const role of ROLES) {
    lines.push(`  ${role.padEnd(10)} ${await signIn.linkFor(await employeeId(app, role))}`);
  }
  return lines;
}

async function employeeId(app: NestExpressApplication, role: Role): Promise<string> {
  const account = await app
    .get(EmailCodes)
    .findAccount({ companyCode: CODE, email: emailOf(role) });
  return found(account, `The sample ${role}`).employee.id;
}

async function createCompany(app: NestExpressApplication): Promise<SampleCompany> {
  const database = app.get(Database);
  const sessions = app.get(Sessions);
  const { HOST, PORT } = app.get(Settings);
  const origin = `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${PORT}`;
  const withToken = (token?: string) => apiAt(origin, token);
  const signInAs = async (role: Role) => {
    const { token } = await sessions.open(database.db, await employeeId(app, role), 'Sample data');
    return { api: withToken(token), actor: (await sessions.authenticate(token)).actor };
  };

  const { organization } = await database.transaction((tx) =>
    app.get(OrganizationsService).create(tx, {
      name: 'Sample Outfitters',
      code: CODE,
      country: 'US',
      timeZone: 'America/New_York',
      adminName: 'Sample Admin',
      adminEmail: emailOf('admin'),
    }),
  );
  const admin = await signInAs('admin');
  const support = (await admin.api('POST', '/departments', { name: 'Support' })).id;
  const billing = (await admin.api('POST', '/departments', { name: 'Billing', parentId: support }))
    .id;
  const hire = async (role: Role, name: string) => {
    const { id } = await admin.api('POST', '/employees', {
      name,
      email: emailOf(role),
      departmentId: support,
    });
    await admin.api('PATCH', `/employees/${id}`, { role });
    return signInAs(role);
  };
  const supervisor = await hire('supervisor', 'Sample Supervisor');
  const agent = await hire('agent', 'Sample Agent');
  const channels = await admin.api<{ items: { id: string }[] }>('GET', '/channels');
  return {
    app,
    orgId: organization.id,
    webChannelId: only(channels.items).id,
    departments: { support, billing },
    people: { admin: admin.actor, supervisor: supervisor.actor, agent: agent.actor },
    as: { admin: admin.api, supervisor: supervisor.api, agent: agent.api },
    withToken,
  };
}

function apiAt(origin: string, token = ''): SampleApi {
  return async <Result>(method: string, path: string, body?: object) => {
    const response = await fetch(`${origin}/api${path}`, {
      method,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path}: ${text}`);
    return JSON.parse(text || 'null') as Result;
  };
}

async function loadSamples(): Promise<Sample[]> {
  const names = readdirSync(__dirname).filter((name) => /\.sample\.[jt]s$/.test(name));
  const files = await Promise.all(
    names.map((name) => import(`./${name}`) as Promise<{ sample: Sample }>),
  );
  return files.map(({ sample }) => sample).sort((a, b) => a.order - b.order);
}
