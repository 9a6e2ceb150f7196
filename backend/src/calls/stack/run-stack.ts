import { Numeric, Optional, Text } from '@contact-center/contract/fields';
import ipaddr from 'ipaddr.js';
import { spawn } from 'node:child_process';
import { lookup } from 'node:dns/promises';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { delimiter, join, resolve } from 'node:path';
import { readSettings, Settings } from '../../platform/config/settings';
import { OperatorError } from '../../platform/errors';
import { checkInput } from '../../platform/http/input.pipe';
import { holdMusicFile, telephonyFolder, TelephonySettings } from '../sip/telephony.settings';
import { holdMusic } from './hold-music';
import { kamailioConfig } from './kamailio-config';

const matching = (pattern: RegExp, message: string, list?: number) =>
  Text({ max: 200, list, format: { pattern, code: 'flag', message } });
const IPV4 = /^\d+(\.\d+){3}$/;

class StackFlags {
  @matching(IPV4, 'Must be an IPv4 address') address!: string;
  @Optional() @matching(IPV4, 'Must be an IPv4 address') publicAddress?: string;
  @matching(/^[a-z0-9.-]+(\/\d+)?$/i, 'Must be host names, addresses or ranges', 100)
  carrier!: string[];
  @Numeric({ min: 1, max: 65535 }) sipPort!: number;
  @matching(/^\d+-\d+$/, 'Must be a range like 30000-30999') audioPorts!: string;
}

async function networksOf(carrier: string): Promise<string[]> {
  if (ipaddr.isValidCIDR(carrier)) return [carrier];
  const addresses = await lookup(carrier, { all: true, family: 4 }).catch(() => {
    throw new OperatorError(`Cannot find the carrier ${carrier}`);
  });
  return addresses.map(({ address }) => `${address}/32`);
}

async function writeConfiguration(
  flags: StackFlags,
  dataDir: string,
  controlPort: number,
): Promise<void> {
  const { address, publicAddress = address, carrier, sipPort, audioPorts } = flags;
  const folder = telephonyFolder(dataDir);
  await mkdir(folder, { recursive: true });
  const carrierNetworks = (await Promise.all(carrier.map(networksOf))).flat();
  const carrierHosts = carrier.map((host) => host.replace(/\/.*/, ''));
  const layout = { address, publicAddress, sipPort, controlPort, carrierHosts, carrierNetworks };
  await writeFile(join(folder, 'kamailio.cfg'), kamailioConfig(layout));

  const [portMin, portMax] = audioPorts.split('-');
  const rtpengine = {
    table: -1,
    interface: `${address}!${publicAddress}`,
    'listen-ng': `127.0.0.1:${controlPort}`,
    'port-min': portMin,
    'port-max': portMax,
    'delete-delay': 0,
    // A call may ring, with no audio yet, for minutes.
    timeout: 660,
    foreground: true,
    'log-stderr': true,
    'log-level': 3,
  };
  const lines = Object.entries(rtpengine).map(([name, value]) => `${name} = ${value}\n`);
  await writeFile(join(folder, 'rtpengine.conf'), `[rtpengine]\n${lines.join('')}`);
  // The operator may put their own music there.
  if (!existsSync(holdMusicFile(dataDir))) await writeFile(holdMusicFile(dataDir), holdMusic());
}

/** Writes Kamailio's and rtpengine's configuration, and runs both until either ends. */
export async function runTelephonyStack(typedFlags: object): Promise<void> {
  const flags = checkInput(StackFlags, typedFlags);
  const dataDir = resolve(readSettings(Settings, process.env).DATA_DIR);
  await writeConfiguration(
    flags,
    dataDir,
    readSettings(TelephonySettings, process.env).TELEPHONY_PORT,
  );

  const folder = telephonyFolder(dataDir);
  const env = { ...process.env, PATH: [process.env.PATH, '/usr/sbin'].join(delimiter) };
  const programs = [
    spawn('kamailio', ['-DD', '-E', '-f', join(folder, 'kamailio.cfg'), '-Y', folder], {
      env,
      stdio: 'inherit',
    }),
    spawn('rtpengine', [`--config-file=${join(folder, 'rtpengine.conf')}`], {
      env,
      stdio: 'inherit',
    }),
  ];
  const exits = programs.map((program) => once(program, 'exit'));
  const stopAsked = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(
    `Telephony is starting: SIP on UDP ${flags.address}:${flags.sipPort}, audio on UDP ${flags.audioPorts}`,
  );
  const problem = await Promise.race([
    stopAsked.then(() => undefined),
    Promise.race(exits).then(
      () => 'Kamailio or rtpengine has stopped; see its output above',
      () =>
        'Install them first: apt-get install kamailio kamailio-websocket-modules rtpengine-daemon',
    ),
  ]);
  for (const program of programs) program.kill();
  await Promise.allSettled(exits);
  if (problem) throw new OperatorError(problem);
}
