import which from 'which';

/** The machine's own Chromium, kept from calling home, with a made-up microphone. */
export function chromiumOptions() {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  return {
    executablePath:
      process.env.CHROMIUM ??
      names.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ??
      undefined,
    args: [
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--use-fake-device-for-media-stream',
      '--allow-loopback-in-peer-connection',
    ],
  };
}
