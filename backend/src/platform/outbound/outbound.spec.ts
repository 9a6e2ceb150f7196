import { once } from 'node:events';
import { createServer } from 'node:http';
import { readSettings, Settings } from '../config/settings';
import { AddressGuard } from './address-guard';
import { OutboundHttp } from './outbound-http';

const guardWith = (allowed: string, addresses: string[]) =>
  new AddressGuard(readSettings(Settings, { ALLOWED_PRIVATE_NETWORKS: allowed }), {
    addressesOf: () => Promise.resolve(addresses),
  });

describe('the address guard', () => {
  // These only classify addresses; nothing connects.
  it.each([
    '127.0.0.1',
    '10.1.2.3',
    '172.16.0.9',
    '192.168.1.1',
    '169.254.0.1',
    '100.64.0.1',
    '0.0.0.0',
    '::1',
    'fd00::1',
    '::ffff:10.0.0.1',
  ])('refuses %s, given or resolved', async (address) => {
    const guard = guardWith('', ['1.2.3.4', address]);
    await expect(guard.resolve(address)).rejects.toMatchObject({ status: 422 });
    await expect(guard.resolve('hook.example')).rejects.toMatchObject({ status: 422 });
  });

  it('passes public addresses and those that the operator allows', async () => {
    expect(await guardWith('', ['1.2.3.4']).resolve('hook.example')).toBe('1.2.3.4');
    expect(await guardWith('10.0.0.0/8', []).resolve('10.1.2.3')).toBe('10.1.2.3');
  });

  it('connects to the address that it checked, and checks each redirect', async () => {
    const seen = [];
    const standIn = createServer((request, response) => {
      seen.push(request.headers.host);
      if (request.url === '/away')
        response.writeHead(302, { location: `http://127.0.0.2:${port}/` });
      response.end('hello');
    }).listen(0, '127.0.0.1');
    await once(standIn, 'listening');
    const { port } = standIn.address() as any;
    const http = new OutboundHttp(guardWith('127.0.0.1/32', ['127.0.0.1']));

    expect(await (await http.guarded.fetch(`http://hook.example:${port}/`)).text()).toBe('hello');
    await expect(http.guarded.fetch(`http://hook.example:${port}/away`)).rejects.toMatchObject({
      cause: { body: { code: 'private_address' } },
    });
    expect(seen).toEqual([`hook.example:${port}`, `hook.example:${port}`]);
    await http.onApplicationShutdown();
    standIn.close();
  });
});
