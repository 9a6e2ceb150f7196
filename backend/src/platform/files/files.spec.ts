import { MAX_FILE_BYTES } from '@contact-center/contract/files';
import { useServer } from '../../testing/test-server';
import { DAY } from '../clock';
import { Files } from './files.service';

const server = useServer();

async function upload(name: string, type: string, bytes: string | Buffer) {
  const company = await server.company();
  const response = await company.admin
    .request('post', `/files?name=${encodeURIComponent(name)}`)
    .type(type)
    .send(bytes);
  return { ...response.body, status: response.status, company };
}
const download = (url: string, headers = {}) => fetch(server.url + url, { headers });

describe('files', () => {
  it('come back whole or by range, through their link alone', async () => {
    const { url } = await upload('a.mp3', 'audio/mpeg', Buffer.from('0123456789'));
    expect(await (await download(url)).text()).toBe('0123456789');
    const part = await download(url, { range: 'bytes=2-4' });
    expect([part.status, part.headers.get('content-type'), await part.text()]).toEqual([
      206,
      'audio/mpeg',
      '234',
    ]);
    expect((await download(url.replace(/expires=\d/, 'expires=9'))).status).toBe(404);
  });

  it.each(['text/html', 'image/svg+xml', 'application/json'])(
    'of type %s are only downloads',
    async (type) => {
      const { url } = await upload('页面.html', type, '<script>alert(1)</script>');
      const { headers } = await download(url);
      expect(headers.get('content-type')).toBe('application/octet-stream');
      expect(headers.get('content-disposition')).toMatch(/^attachment/);
      expect(headers.get('content-security-policy')).toMatch(/^sandbox/);
    },
  );

  it('are refused when empty or too large, whatever length was announced', async () => {
    expect(await upload('a.txt', 'text/plain', '')).toMatchObject({
      status: 422,
      code: 'file_empty',
    });
    const file = { orgId: (await server.company()).id, uploader: 'test', name: 'big' };
    await expect(
      server.app.get(Files).store(file, [Buffer.alloc(MAX_FILE_BYTES), Buffer.alloc(1)]),
    ).rejects.toMatchObject({
      status: 413,
    });
  });

  it('last only if their uploader attaches them, and their links expire', async () => {
    const files = server.app.get(Files);
    const kept = await upload('kept.txt', 'text/plain', 'kept');
    const left = await upload('left.txt', 'text/plain', 'left');
    const attach = (file, uploader: string) =>
      files.attach(server.database.db, file.company.id, uploader, [file.id]);
    await attach(kept, kept.company.admin.id);
    await expect(attach(left, kept.company.admin.id)).rejects.toMatchObject({ status: 422 });

    await server.advance(8 * DAY);

    expect((await download(kept.url)).status).toBe(404);
    expect((await download(files.link(kept).url)).status).toBe(200);
    expect((await download(files.link(left).url)).status).toBe(404);
  });
});
