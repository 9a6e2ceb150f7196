import type { ParsedMail } from 'mailparser';
import { contentTypeOf } from '../headers';
import type { MailFilter } from './verdict';

const STATUS_PART = /^message\/(global-)?delivery-status$/;

function fieldsNamed(name: string, report: string): string[] {
  const field = new RegExp(`^${name}[ \\t]*:(.*(?:\\r?\\n[ \\t].*)*)`, 'gim');
  return [...report.matchAll(field)].map(([, value = '']) => value.replace(/\s+/g, ' ').trim());
}

/** Drops the `rfc822;` or `smtp;` that names a field's notation. */
const withoutNotation = (value: string) => value.replace(/^[\w-]+ ?; ?/, '');

function statusReportOf(mail: ParsedMail): string | undefined {
  return mail.attachments.find((part) => STATUS_PART.test(part.contentType))?.content.toString();
}

/** The standard delivery report (RFC 3464): a failure, a delay or a success. */
export const deliveryReport: MailFilter = (mail) => {
  const report = statusReportOf(mail);
  if (report === undefined) {
    const declared = contentTypeOf(mail).params['report-type']?.toLowerCase();
    return declared === 'delivery-status' ? { kind: 'bounce', recipients: [] } : undefined;
  }
  const blocks = report.split(/\r?\n\r?\n/).filter((block) => /^action[ \t]*:/im.test(block));
  const withAction = (action: RegExp) =>
    blocks.filter((block) => fieldsNamed('action', block).some((value) => action.test(value)));
  const failed = withAction(/^(?!delayed|deliver|relayed|expanded)/i).join('\n');
  if (blocks.length > 0 && !failed) {
    return { kind: withAction(/^delayed/i).length > 0 ? 'delay' : 'report' };
  }
  const [reason] = [...fieldsNamed('diagnostic-code', failed), ...fieldsNamed('status', failed)];
  return {
    kind: 'bounce',
    recipients: fieldsNamed('(?:final|original)-recipient', failed).map((value) =>
      withoutNotation(value).replace(/[<>]/g, '').toLowerCase(),
    ),
    reason: reason && withoutNotation(reason),
  };
};
