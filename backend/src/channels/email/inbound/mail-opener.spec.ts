import { mailOf, multipartOf } from '../testing/mails';
import { MailOpener } from './mail-opener';

const opener = new MailOpener();
afterAll(() => opener.close());

it('attaches a mail that outlasts its time, and reads the one behind it', async () => {
  const slow = mailOf({ 'Content-Type': 'text/html' }, '<p>word</p>'.repeat(40_000));
  const next = multipartOf('multipart/mixed', {}, [
    ['text/plain', 'See the file'],
    ['application/pdf; name=a.pdf', 'pdf'],
  ]);
  const [attached, read] = await Promise.all([
    opener.open(slow, false, 1),
    opener.open(next, false),
  ]);
  expect(attached).toMatchObject({ from: { address: 'ana@example.org' }, subject: 'My order' });
  expect(attached.files[0].content.equals(slow)).toBe(true);
  expect([read.text, read.files[0].content.toString()]).toEqual(['See the file', 'pdf']);
});

it('attaches a mail that the parser refuses', async () => {
  const source = multipartOf('multipart/mixed', {}, Array(2000).fill(['text/plain', 'a']));
  expect((await opener.open(source, false)).files).toMatchObject([{ name: 'original.eml' }]);
});
