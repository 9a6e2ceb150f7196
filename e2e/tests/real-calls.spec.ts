/** Real SIP and audio: Kamailio and rtpengine between sipp, as the carrier, and Chromium. */
import type { Page } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  answering,
  busy,
  calling,
  CUSTOMER_HZ,
  CustomerPhone,
  sipp,
  TRUNK,
} from '../support/carrier';
import { createCompany } from '../support/company';
import { expect, test } from '../support/fixtures';
import { BIN, Server } from '../support/server';

const LINE = '+12025550100';
const CUSTOMER = '+14155550123';

/** Replaces the microphone with a tone, and measures what the call plays. */
function speakInTones(pitch: number) {
  navigator.mediaDevices.getUserMedia = async () => {
    const audio = new AudioContext();
    const [tone, output] = [
      new OscillatorNode(audio, { frequency: pitch }),
      audio.createMediaStreamDestination(),
    ];
    tone.connect(new GainNode(audio, { gain: 0.3 })).connect(output);
    tone.start();
    return output.stream;
  };
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor() {
      super();
      this.addEventListener('track', ({ track }) => {
        const audio = new AudioContext();
        const analyser = new AnalyserNode(audio, { fftSize: 8192, smoothingTimeConstant: 0 });
        audio.createMediaStreamSource(new MediaStream([track])).connect(analyser);
        (window as any).pitch = () => {
          const levels = new Float32Array(analyser.frequencyBinCount);
          analyser.getFloatFrequencyData(levels);
          const loudest = Math.max(...levels);
          return loudest < -50
            ? 0
            : Math.round((levels.indexOf(loudest) * audio.sampleRate) / 8192 / 50) * 50;
        };
      });
    }
  };
}

const heardBy = (page: Page) => expect.poll(() => page.evaluate(() => (window as any).pitch?.()));
const press = (page: Page, name: string) =>
  page.getByRole('dialog').getByText(name, { exact: true }).click();

test('real calls carry audio both ways, through mute, hold, transfer, a crash and a takeover @desktop', async ({
  ownServer,
  open,
}) => {
  test.setTimeout(240_000);
  const base = 20_000 + (process.pid % 100) * 100;
  const [sipPort, carrierPort, TELEPHONY_PORT] = [base, base + 2, String(base + 4)];
  const stack = spawn(
    process.execPath,
    [
      BIN,
      'telephony',
      '--address',
      '127.0.0.1',
      '--carrier',
      '127.0.0.1',
      '--sip-port',
      `${sipPort}`,
      '--audio-ports',
      `${base + 10}-${base + 99}`,
    ],
    {
      env: { PATH: process.env.PATH, DATA_DIR: ownServer.dataDir, TELEPHONY_PORT },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const stackEnded = once(stack, 'exit');
  const phone = new CustomerPhone();
  const audioPort = await phone.open();
  const heardByCustomer = () => expect.poll(() => phone.pitch());
  const standby = new Server(ownServer.dataDir);
  let carrier: ReturnType<typeof sipp>;
  const playCarrier = (scenario: string, ...args: string[]) =>
    (carrier = sipp(ownServer.dataDir, scenario, '-p', carrierPort, ...args));

  try {
    const company = await createCompany(await ownServer.start({ TELEPHONY_PORT }));
    await company.admin.post('/lines', {
      label: 'Main',
      number: LINE,
      trunk: { ...TRUNK, port: carrierPort },
    });
    const openAgent = async (name: string, pitch: number) => {
      const agent = await company.hire({ name });
      await agent.put('/me/status', { status: 'available' });
      const page = await open(agent, '/calls');
      await page.context().grantPermissions(['microphone']);
      await page.addInitScript(speakInTones, pitch);
      await page.reload();
      return { agent, page };
    };
    const [{ page: ana }, { page: bo, agent: boAgent }] = [
      await openAgent('Ana', 400),
      await openAgent('Bo', 1500),
    ];
    const dial = async () => {
      await ana.getByLabel('Number', { exact: true }).fill(CUSTOMER);
      await ana.getByRole('button', { name: 'Call', exact: true }).click();
    };

    await test.step('a busy number says so', async () => {
      playCarrier(busy);
      await dial();
      await expect(ana.getByText('The number is busy').first()).toBeVisible();
      await carrier.ended;
    });

    await test.step('an outgoing call, with a password, carries both tones and keys', async () => {
      playCarrier(answering(audioPort));
      await dial();
      await heardByCustomer().toBe(400);
      await heardBy(ana).toBe(CUSTOMER_HZ);
      await press(ana, 'Keypad');
      await press(ana, '7');
      await expect.poll(() => [...phone.keys]).toEqual([7]);
    });

    await test.step('mute silences the agent, and hold plays music', async () => {
      await press(ana, 'Mute');
      await heardByCustomer().toBe(0);
      await press(ana, 'Mute');
      await heardByCustomer().toBe(400);
      await press(ana, 'Hold');
      await heardByCustomer().toBeGreaterThan(450);
      await heardBy(ana).toBe(0);
      await press(ana, 'Hold');
      await heardByCustomer().toBe(400);
      await heardBy(ana).toBe(CUSTOMER_HZ);
    });

    await test.step('a transfer moves the audio to the colleague', async () => {
      await press(ana, 'Transfer');
      await press(ana, 'Bo');
      await press(bo, 'Answer');
      await heardByCustomer().toBe(1500);
      await heardBy(bo).toBe(CUSTOMER_HZ);
      await press(bo, 'Hang up');
      expect(await carrier.ended).toBe(0);
      await press(bo, 'Save');
    });

    await test.step('an incoming call rings, and survives a reload', async () => {
      await boAgent.put('/me/status', { status: 'away' });
      playCarrier(calling(CUSTOMER, LINE, audioPort), `127.0.0.1:${sipPort}`);
      await press(ana, 'Answer');
      await heardByCustomer().toBe(400);
      await heardBy(ana).toBe(CUSTOMER_HZ);
      await ana.reload();
      await press(ana, 'Take it here');
      await heardBy(ana).toBe(CUSTOMER_HZ);
      await heardByCustomer().toBe(400);
    });

    await test.step('after a crash the carrier gets a hang-up, and no call or agent stays stuck', async () => {
      await standby.start({ TELEPHONY_PORT });
      await ownServer.stop('SIGKILL');
      expect(await carrier.ended).toBe(0);
      await ownServer.start({ TELEPHONY: 'off' });
      await expect(ana.getByRole('dialog', { name: 'Wrap-up' })).toBeVisible({ timeout: 40_000 });
      expect((await company.admin.list('/calls'))[0]).toMatchObject({
        state: 'ended',
        failure: 'server_stopped',
      });
    });

    await test.step('the second server has the trunk, and an agent of the first answers', async () => {
      await press(ana, 'Save');
      await expect(ana.getByRole('dialog')).toBeHidden();
      playCarrier(calling(CUSTOMER, LINE, audioPort), `127.0.0.1:${sipPort}`);
      await press(ana, 'Answer');
      await heardBy(ana).toBe(CUSTOMER_HZ);
      await heardByCustomer().toBe(400);
      await press(ana, 'Hang up');
      expect(await carrier.ended).toBe(0);
    });
  } finally {
    await standby.stop();
    carrier?.stop();
    phone.close();
    stack.kill();
    await stackEnded;
  }
});
