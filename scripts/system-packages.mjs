import { run } from './run.mjs';

/** The Debian packages that tests and benchmarks use, each with a command that proves it present. */
const PACKAGES = {
  postgresql: 'command -v pg_ctl || ls /usr/lib/postgresql/*/bin/pg_ctl',
  chromium:
    'test -x "$CHROMIUM" || command -v chromium || command -v chromium-browser || command -v google-chrome',
  'fonts-wqy-microhei': 'fc-list :lang=zh | grep -q .',
  'dovecot-imapd': 'test -x /usr/lib/dovecot/imap',
  'libnet-smpp-perl': 'perl -MNet::SMPP -e1',
  'kamailio-websocket-modules': 'ls /usr/lib/*/kamailio/modules/websocket.so',
  'rtpengine-daemon': 'command -v rtpengine',
  'sip-tester': 'command -v sipp',
};

export async function installSystemPackages() {
  const missing = [];
  for (const [name, proof] of Object.entries(PACKAGES)) {
    if (!(await run(proof)).ok) missing.push(name);
  }
  if (missing.length === 0) return;

  console.error(`Installing ${missing.join(', ')}…`);
  const sudo = process.getuid?.() === 0 ? '' : 'sudo ';
  const install = `env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends`;
  const { ok } = await run(`${sudo}apt-get update -qq; ${sudo}${install} ${missing.join(' ')}`, {
    show: true,
  });
  if (!ok) {
    console.error(
      `Install these, or your system's equivalents, and try again: ${missing.join(' ')}`,
    );
    process.exit(1);
  }
}

/** SeaweedFS, for the S3 test, is not in Debian. Without micromamba that one test is skipped. */
export async function installS3Store() {
  if ((await run('command -v weed')).ok || !(await run('command -v micromamba')).ok) return;
  console.error('Installing seaweedfs…');
  const prefix = 'node_modules/.cache/seaweedfs';
  await run(
    `micromamba create -q -y -p ./${prefix} -c conda-forge seaweedfs && ln -s ../../${prefix}/bin/weed node_modules/.bin/`,
  );
}
