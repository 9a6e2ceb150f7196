/** With these lines left in, packets arrive and the agent hears silence. */
export const withoutSources = (sdp: string) => sdp.replace(/^a=ssrc.*\r?\n/gm, '');

/** Line ends are trimmed on the way through the API, and parsers want the last one. */
export const terminated = (sdp: string) => `${sdp.trimEnd()}\r\n`;

/** Presents `next` as a later version of the session that the carrier knows. */
export function asNextVersion(previous: string, next: string): string {
  const origin = /^o=(\S+ \S+) (\d+) (.*)$/m.exec(previous);
  if (!origin) return next;
  const [, session, version = '0', address] = origin;
  return next.replace(/^o=.*$/m, () => `o=${session} ${BigInt(version) + 1n} ${address}`);
}

/** The payload type that carries key presses. */
export const keysType = (sdp: string) => /^a=rtpmap:(\d+) telephone-event\/8000/im.exec(sdp)?.[1];

export function withKeysType(sdp: string, type: string | undefined): string {
  const present = keysType(sdp);
  if (!present || !type) return sdp;
  return sdp
    .replace(
      new RegExp(`^(m=audio \\S+ \\S+.*? )${present}\\b`, 'm'),
      (_, start: string) => start + type,
    )
    .replace(
      new RegExp(`^(a=(?:rtpmap|fmtp):)${present} `, 'gm'),
      (_, start: string) => `${start}${type} `,
    );
}
