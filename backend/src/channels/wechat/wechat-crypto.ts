import { createDecipheriv, createHash } from 'node:crypto';

const HEADER_BYTES = 20;

export function weChatSignature(...pieces: string[]): string {
  return createHash('sha1').update(pieces.toSorted().join('')).digest('hex');
}

/** The XML inside `<Encrypt>`, or null unless it was sealed with this key for this app. */
export function decryptMessage(sealed: string, encodingAesKey: string, appId: string) {
  const key = Buffer.from(`${encodingAesKey}=`, 'base64');
  const bytes = Buffer.from(sealed, 'base64');
  if (bytes.length < HEADER_BYTES || bytes.length % 16 !== 0) return null;
  // WeChat pads to 32 bytes, which Node's own unpadding refuses.
  const decipher = createDecipheriv('aes-256-cbc', key, key.subarray(0, 16)).setAutoPadding(false);
  const padded = Buffer.concat([decipher.update(bytes), decipher.final()]);
  const plain = padded.subarray(0, -(padded.at(-1) ?? 0));
  if (plain.length < HEADER_BYTES) return null;
  const end = HEADER_BYTES + plain.readUInt32BE(16);
  return plain.subarray(end).toString() === appId ? plain.subarray(HEADER_BYTES, end) : null;
}
