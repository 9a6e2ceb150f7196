import { randomUUID } from 'node:crypto';

/** A mail's source. A header set to undefined is left out. */
export function mailOf(headers: Record<string, string | undefined>, body: string | Buffer = 'Hi') {
  const all = {
    From: 'Ana Lima <ana@example.org>',
    To: 'help@example.com',
    Subject: 'My order',
    'Message-ID': `<${randomUUID()}@example.org>`,
    ...headers,
  };
  const lines = Object.entries(all).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}: ${value}\r\n`],
  );
  return Buffer.concat([Buffer.from(`${lines.join('')}\r\n`), Buffer.from(body)]);
}

export function multipartOf(type: string, headers: object, parts: [string, string][]) {
  const body = parts.map(([head, content]) => `--b\r\nContent-Type: ${head}\r\n\r\n${content}\r\n`);
  return mailOf({ ...headers, 'Content-Type': `${type}; boundary=b` }, `${body.join('')}--b--\r\n`);
}

export function reportOf(messageId: string, recipient: string, action = 'failed') {
  return multipartOf(
    'multipart/report; report-type=delivery-status',
    { From: 'MAILER-DAEMON@example.org', 'Auto-Submitted': 'auto-replied' },
    [
      ['text/plain', 'A report on your mail.'],
      [
        'message/delivery-status',
        `Reporting-MTA: dns; example.org\r\n\r\nFinal-Recipient: rfc822; ${recipient}\r\n` +
          `Action: ${action}\r\nStatus: 5.1.1\r\nDiagnostic-Code: smtp; 550 No such\r\n user`,
      ],
      ['text/rfc822-headers', `Message-ID: ${messageId}\r\nSubject: Re: My order`],
    ],
  );
}
