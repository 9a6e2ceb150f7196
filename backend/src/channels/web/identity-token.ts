import { E164, Email, Nullable, Text } from '@contact-center/contract/fields';
import { validateInput } from '@contact-center/contract/validate';
import { verify } from 'jsonwebtoken';
import { SECOND } from '../../platform/clock';
import { invalidField, rootCause } from '../../platform/errors';

const CLOCK_TOLERANCE_SECONDS = 60;

class IdentityClaims {
  /** The customer's id in the company's own system. */
  @Text({ max: 200 }) sub!: string;
  @Nullable() @Text({ max: 120 }) name?: string | null;
  @Nullable() @Email() email?: string | null;
  @Nullable() @E164() phone?: string | null;
}

const refuse = (reason: string) =>
  invalidField('identityToken', 'bad_identity', `The identity token is refused: ${reason}`);

export function readIdentityToken(token: string, secret: string, now: Date): IdentityClaims {
  const payload = verifiedPayload(token, secret, now);
  if (payload.exp === undefined) throw refuse('it needs an "exp" claim');
  // Many systems number their users.
  const sub = typeof payload.sub === 'number' ? String(payload.sub) : payload.sub;
  const { value, problems } = validateInput(IdentityClaims, { ...payload, sub });
  if (value) return value;
  const faults = Object.entries(problems).map(([claim, { message }]) => `"${claim}": ${message}`);
  throw refuse(faults.join('; '));
}

function verifiedPayload(token: string, secret: string, now: Date): Record<string, unknown> {
  try {
    const payload = verify(token, secret, {
      algorithms: ['HS256'],
      clockTimestamp: now.getTime() / SECOND,
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    return typeof payload === 'string' ? {} : payload;
  } catch (error) {
    throw refuse(rootCause(error).message);
  }
}
