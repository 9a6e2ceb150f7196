import type { AuditEntry } from '@contact-center/contract/audit';
import { en } from './en';

const ID = /\/([0-9a-f-]{36})/i;
/** A detail is "Name: field, field=value", where either half may be missing. */
const FIELDS = /(?:^|: )((?:[a-z]\w*(?:=[\w"]+)?(?:, |…?$))+)$/;

const keyIn = (key: string) => (key in en ? (key as keyof typeof en) : undefined);

/** Takes an entry as it is stored apart, into the keys of its words. */
export function readEntry({ subject, detail }: Pick<AuditEntry, 'subject' | 'detail'>) {
  const listed = FIELDS.exec(detail);
  const fields = (listed?.[1]?.split(', ') ?? []).map((field) => {
    const [name = '', value] = field.split('=');
    return { key: keyIn(`field:${name}`), value: value?.replaceAll('"', '') };
  });
  // A lone word that is no field is a record's name.
  const hasFields = listed && (listed.index > 0 || fields.some(({ key }) => key));
  return {
    what: keyIn(`what:${subject.replace(ID, '')}`),
    id: ID.exec(subject)?.[1],
    name: hasFields ? detail.slice(0, listed.index) : detail,
    fields: hasFields ? fields : [],
  };
}
