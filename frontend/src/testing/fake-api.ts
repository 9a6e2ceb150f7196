import type { ErrorBody } from '@contact-center/contract/api';
import { ACCOUNT_DISABLED_MESSAGE, type Me } from '@contact-center/contract/auth';
import MockAdapter from 'axios-mock-adapter';
import { http } from '@/api/client';

export const FAKE_CODE = '000000';
export const FAKE_TOKEN = 'fake-token';

const ORG_ID = '00000000-0000-4000-8000-000000000001';

export const FAKE_ME: Me = {
  id: '00000000-0000-4000-8000-000000000002',
  authUserId: '00000000-0000-4000-8000-000000000003',
  orgId: ORG_ID,
  departmentId: null,
  name: 'Test Agent',
  email: 'agent@example.com',
  role: 'agent',
  imEnabled: true,
  voiceEnabled: true,
  defaultLineId: null,
  agentStatus: 'available',
  active: true,
  organization: {
    id: ORG_ID,
    name: 'Test Company',
    code: 'test',
    country: 'US',
    timeZone: 'UTC',
    imEnabled: true,
    voiceEnabled: true,
    verificationStatus: 'unverified',
    createdAt: '2027-01-01T00:00:00.000Z',
  },
};

type Answer = [status: number, body?: unknown];

const refusal = (status: number, body: ErrorBody): Answer => [status, body];

const WRONG_CODE = 'That is not the code we sent';

/** Stands in for the server behind the app's own Axios client, so its interceptors still run. */
export class FakeApi {
  me = FAKE_ME;
  /** Refuses the account once its code or passkey is proved. */
  disabled = false;
  /** Answers the token with 401. */
  revoked = false;
  /** Gives no answer at all. */
  unreachable = false;

  private readonly adapter = new MockAdapter(http);
  private readonly routes = new Map<string, (body: any) => Answer>();
  private readonly openRoutes = new Map<string, (body: any) => Answer>([
    ['GET /health', () => [200, { status: 'ok', demo: false }]],
    ['GET /setup', () => [200, { needed: false }]],
    ['POST /auth/code', () => [204]],
    ['POST /auth/code/verify', ({ code }) => this.verifyCode(code)],
    ['POST /auth/passkey/options', () => [200, { challengeId: ORG_ID, options: {} }]],
    ['POST /auth/passkey/verify', () => this.signIn()],
  ]);

  constructor() {
    this.on('GET /me', () => [200, this.me]);
    this.on('POST /auth/sign-out', () => [204]);
    this.adapter.onAny().reply((request) => {
      if (this.unreachable) throw Object.assign(new Error('Network Error'), { isAxiosError: true });
      const body = typeof request.data === 'string' ? JSON.parse(request.data) : request.params;
      return this.answer(routeOf(request), body, request.headers?.Authorization);
    });
  }

  /** Adds a route behind sign-in, such as `GET /tickets`. It gets the body, or else the query. */
  on(route: string, answer: (body: any) => Answer): void {
    this.routes.set(route, answer);
  }

  requestsTo(route: string) {
    return this.adapter.history.filter((request) => routeOf(request) === route);
  }

  restore(): void {
    this.adapter.restore();
  }

  private answer(route: string, body: unknown, authorization: unknown): Answer {
    const open = this.openRoutes.get(route);
    if (open) return open(body);
    if (this.revoked || authorization !== `Bearer ${FAKE_TOKEN}`) {
      return refusal(401, { code: 'signed_out', message: 'Sign in to continue' });
    }
    const answer = this.routes.get(route);
    return answer?.(body) ?? refusal(404, { code: 'not_found', message: `No route ${route}` });
  }

  private verifyCode(code: string): Answer {
    return code === FAKE_CODE
      ? this.signIn()
      : refusal(422, { code: 'wrong_code', message: WRONG_CODE, fields: { code: WRONG_CODE } });
  }

  private signIn(): Answer {
    if (this.disabled) {
      return refusal(403, { code: 'account_disabled', message: ACCOUNT_DISABLED_MESSAGE });
    }
    this.revoked = false;
    return [200, { token: FAKE_TOKEN, me: this.me }];
  }
}

function routeOf({ method, url }: { method?: string; url?: string }): string {
  return `${method?.toUpperCase()} ${url}`;
}
