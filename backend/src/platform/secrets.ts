import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

const IV_BYTES = 12;
const TAG_BYTES = 16;

export const newToken = () => randomBytes(32).toString('base64url');
export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

/** Compares in constant time, whatever the lengths. */
export function sameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(hashToken(given)), Buffer.from(hashToken(expected)));
}

/** Encrypts and signs with keys derived from SECRET_KEY. */
export class Secrets {
  private readonly sealingKey: Buffer;
  private readonly signingKey: Buffer;

  constructor(secretKey: string) {
    const derive = (use: string) => Buffer.from(hkdfSync('sha256', secretKey, '', use, 32));
    this.sealingKey = derive('seal');
    this.signingKey = derive('sign');
  }

  /** Tells two keys apart, and nothing more. */
  get fingerprint(): string {
    return this.sign('key check', '');
  }

  seal(text: string): string {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv('aes-256-gcm', this.sealingKey, iv);
    const sealed = Buffer.concat([cipher.update(text), cipher.final()]);
    return Buffer.concat([iv, cipher.getAuthTag(), sealed]).toString('base64');
  }

  open(sealed: string): string {
    const bytes = Buffer.from(sealed, 'base64');
    const decipher = createDecipheriv('aes-256-gcm', this.sealingKey, bytes.subarray(0, IV_BYTES));
    decipher.setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
    const body = decipher.update(bytes.subarray(IV_BYTES + TAG_BYTES));
    return Buffer.concat([body, decipher.final()]).toString();
  }

  /** `purpose` keeps a signature made for one use from passing for another. */
  sign(purpose: string, text: string): string {
    return createHmac('sha256', this.signingKey).update(`${purpose}\0${text}`).digest('base64url');
  }

  /** A token that carries a readable value and cannot be forged. */
  issue(purpose: string, value: unknown): string {
    const payload = Buffer.from(JSON.stringify(value)).toString('base64url');
    return `${payload}.${this.sign(purpose, payload)}`;
  }

  read<Value>(purpose: string, token: string): Value | undefined {
    const [payload = '', signature = ''] = token.split('.');
    if (!sameSecret(signature, this.sign(purpose, payload))) return undefined;
    return JSON.parse(Buffer.from(payload, 'base64url').toString()) as Value;
  }
}
