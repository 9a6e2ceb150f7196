// The first match wins: Edge also says Chrome, Chrome says Safari, and Android says Linux.
const BROWSERS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  iOS: /iPhone|iPad|CFNetwork/,
  Android: /Android|okhttp/,
  Windows: /Windows/,
  macOS: /Macintosh/,
  Linux: /Linux/,
};

/** Such as `Firefox · Windows`; empty if the user agent names neither. */
export function deviceName(userAgent: string): string {
  return [BROWSERS, SYSTEMS]
    .flatMap((known) => Object.entries(known).find(([, sign]) => sign.test(userAgent))?.[0] ?? [])
    .join(' · ');
}
