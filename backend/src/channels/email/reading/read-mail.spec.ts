import fc from 'fast-check';
import { mailOf, multipartOf, reportOf } from '../testing/mails';
import { readMail } from './read-mail';

const verdictOf = async (source: Buffer) => (await readMail(source)).verdict;

describe('reading a mail', () => {
  it('gives the people, the subject and the ancestors, nearest first', async () => {
    const mail = await readMail(
      mailOf({
        From: '=?utf-8?B?5p2O5piO?= <Li.Ming@Example.ORG>',
        Cc: 'Team: bo@example.org, CY@example.org;',
        'Reply-To': 'other@example.org',
        'In-Reply-To': '<c@x> (a comment)',
        References: '<a@x>,\r\n <b@x><c@x>',
      }),
    );
    expect(mail).toMatchObject({
      verdict: { kind: 'message', automatic: false },
      from: { address: 'li.ming@example.org', name: '李明' },
      replyTo: 'other@example.org',
      recipients: ['help@example.com', 'bo@example.org', 'cy@example.org'],
      subject: 'My order',
      ancestors: ['<c@x>', '<b@x>', '<a@x>'],
    });
  });

  it.each([
    ['gb2312', 'c4e3bac3', '你好'],
    ['big5', 'a741a66e', '你好'],
    ['shift_jis', '93fa967b', '日本'],
    ['iso-2022-jp', '1b2442467c4b5c1b2842', '日本'],
    ['ks_c_5601-1987', 'c7d1b1db', '한글'],
    ['windows-1251', 'c4e0', 'Да'],
    ['iso-8859-1', '636166e9', 'café'],
  ])('decodes %s', async (charset, hex, text) => {
    const headers = { 'Content-Type': `text/plain; charset=${charset}` };
    expect((await readMail(mailOf(headers, Buffer.from(hex, 'hex')))).text).toBe(text);
  });

  it('reads a saved file like the mail itself', async () => {
    const source = mailOf({}, 'One\r\nTwo').toString();
    const variants = [
      `\uFEFF${source}`,
      `\r\n\r\n${source}\r\n\r\n`,
      source.replaceAll('\r\n', '\n'),
      source.replaceAll('\r\n', '\r'),
      `From ana@example.org Wed Jan  6 09:00:00 2027\n${source}`,
    ];
    const clean = await readMail(Buffer.from(source));
    for (const variant of variants) expect(await readMail(Buffer.from(variant))).toEqual(clean);
  });

  it('makes HTML safe, and reads its text as written', async () => {
    const html = `<title>T</title><style>p{}</style><h1 onclick="x()">Order</h1><script>x()</script>
      <img src="http://example.org/seen.gif"><a href="javascript:x()">here</a><p>${'word '.repeat(30)}</p>
      <table><tr><td>Total</td><td>12 &euro;</td></tr></table>`;
    const mail = await readMail(mailOf({ 'Content-Type': 'text/html' }, html));
    expect(mail.html).not.toMatch(/script|onclick|style|img|x\(\)/);
    expect(mail.text).toBe(`Order\n\nhere\n\n${'word '.repeat(30).trim()}\n\nTotal 12 €`);
  });

  it('finds the text of HTML beside files, and counts inline images as files', async () => {
    const mail = await readMail(
      multipartOf('multipart/related', {}, [
        ['text/html', '<p>See <img src="cid:p"></p>'],
        ['image/png\r\nContent-ID: <p>', 'png'],
        ['application/pdf; name="=?utf-8?B?5Y+R56Wo?=.pdf"', 'pdf'],
      ]),
    );
    expect(mail.text).toBe('See');
    expect(mail.files.map(({ name }) => name)).toEqual(['attachment-1', '发票.pdf']);
  });

  it('keeps a pasted image, and HTML that is too long to read, as files', async () => {
    const html = `<p>See</p><img src="data:image/png;base64,cG5n">${' '.repeat(500_000)}`;
    expect(await readMail(mailOf({ 'Content-Type': 'text/html' }, html))).toMatchObject({
      text: 'See',
      files: [{ name: 'image-1.png', content: Buffer.from('png') }, { name: 'whole-html.txt' }],
    });
  });

  it.each(['<b>', '<blockquote>', '<ul><li>', '<b <i>>', '<svg>'])(
    'reads the text of HTML that nests %s without end, and nothing hidden',
    async (opening) => {
      const html = `<style>p{}</style>First${opening.repeat(300)}<script>x()</script><p>Last`;
      const mail = await readMail(mailOf({ 'Content-Type': 'text/html' }, html));
      expect(mail.text.match(/\w+/g)).toEqual(['First', 'Last']);
      expect(mail.html.replaceAll('<br />', '').split('<').length).toBeLessThan(5);
    },
  );

  it('tells a copy from another mail, with or without a Message-ID', async () => {
    const print = async (id, body) =>
      (await readMail(mailOf({ 'Message-ID': id, Received: `by ${Math.random()}` }, body)))
        .fingerprint;
    for (const id of ['<same@x>', undefined]) {
      expect(await print(id, 'One')).toBe(await print(id, 'One'));
      expect(await print(id, 'One')).not.toBe(await print(id, 'Two'));
    }
  });

  it('gives storable text for any damaged mail', async () => {
    const whole = reportOf('<a@x>', 'ana@example.org');
    await fc.assert(
      fc.asyncProperty(
        fc.nat(whole.length),
        fc.nat(200),
        fc.uint8Array(),
        async (at, cut, junk) => {
          const damaged = Buffer.concat([whole.subarray(0, at), junk, whole.subarray(at + cut)]);
          const { text, subject, from } = await readMail(damaged);
          expect(`${text}${subject}${from?.name}${from?.address}`).not.toContain('\0');
        },
      ),
    );
  });
});

describe('machines', () => {
  it('reads a standard bounce, though it is marked as an auto-reply too', async () => {
    const mail = await readMail(reportOf('<ours@example.com>', 'Gone@example.org'));
    expect(mail.verdict).toEqual({
      kind: 'bounce',
      recipients: ['gone@example.org'],
      reason: '550 No such user',
    });
    expect(mail.ancestors).toEqual(['<ours@example.com>']);
  });

  it.each([
    ['delayed', 'delay'],
    ['delivered', 'report'],
  ])('takes "%s" for no failure', async (action, kind) => {
    expect(await verdictOf(reportOf('<a@x>', 'ana@example.org', action))).toEqual({ kind });
  });

  it('reads a bounce in free text', async () => {
    const body = 'Sorry.\n550 5.1.1 Mailbox unknown\n\n--- Below is a copy\nMessage-Id: <ours@x>';
    const mail = await readMail(mailOf({ From: 'MAILER-DAEMON@example.org' }, body));
    expect(mail.verdict).toMatchObject({ kind: 'bounce', reason: '550 5.1.1 Mailbox unknown' });
    expect(mail.ancestors).toEqual(['<ours@x>']);
  });

  it.each([
    { 'Auto-Submitted': 'auto-replied (vacation)' },
    { 'X-Autoreply': 'yes' },
    { Precedence: 'auto_reply' },
    { Subject: 'Automatic reply: Undelivered parcel', 'Return-Path': '<>' },
    { Subject: '自动回复：订单' },
  ])('takes %j for an auto-reply', async (headers) => {
    expect(await verdictOf(mailOf(headers))).toEqual({ kind: 'auto_reply' });
  });

  it.each([{ Precedence: 'bulk' }, { 'List-Id': '<news.x>' }, { From: 'no-reply@example.org' }])(
    'keeps %j as a message that nothing answers',
    async (headers) => {
      expect(await verdictOf(mailOf(headers))).toEqual({ kind: 'message', automatic: true });
    },
  );

  it.each([
    { 'Auto-Submitted': 'no (a person)' },
    { Subject: 'Undelivered parcel' },
    { Subject: 'Automatic reply is not working' },
    { Subject: 'Re: Automatic reply: My order' },
    { From: 'postmaster@example.org' },
  ])('takes %j for a person', async (headers) => {
    expect(await verdictOf(mailOf(headers))).toEqual({ kind: 'message', automatic: false });
  });

  it('takes an attached bounce for a forward', async () => {
    const attached = reportOf('<a@x>', 'a@example.org')
      .toString()
      .replace(/(=|--)b\b/g, '$1c');
    const mail = await readMail(
      multipartOf('multipart/mixed', {}, [
        ['text/plain', 'Why did I get this?'],
        ['message/rfc822', attached],
      ]),
    );
    expect(mail).toMatchObject({ verdict: { kind: 'message' }, text: 'Why did I get this?' });
    expect(mail.files.map(({ name }) => name)).toEqual(['attachment-1.eml']);
  });
});
