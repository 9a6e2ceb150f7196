import { MAX_PAGE_SIZE, type Page } from '@contact-center/contract/api';
import type { Contact } from '@contact-center/contract/customers';
import { MAX_BATCH_RECIPIENTS, type SmsRecipient } from '@contact-center/contract/sms';
import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { api } from '@/api/client';
import { useList } from '@/api/queries';
import { Button } from '@/components/Button';
import { Input } from '@/components/form/Inputs';
import { useSettled } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { Empty, Pending } from '@/components/States';
import { readDeviceContacts } from '@/platform/device-contacts';
import { useT } from '../i18n';
import { PickerSheet, type SourceProps } from './PickerSheet';
import { readPasted } from './recipients';

const CONTACTS_PER_PAGE = 50;

const withPhones = (records: Contact[]): SmsRecipient[] =>
  records.flatMap(({ phone, name, company }) => (phone ? [{ number: phone, name, company }] : []));

/** Stops just past the limit, so that too many are refused rather than silently left out. */
async function everyRecord(path: string, q: string): Promise<SmsRecipient[]> {
  const found: SmsRecipient[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.get<Page<Contact>>(path, { q, cursor, limit: MAX_PAGE_SIZE });
    found.push(...withPhones(page.items));
    cursor = page.nextCursor ?? undefined;
  } while (cursor && found.length <= MAX_BATCH_RECIPIENTS);
  return found;
}

export function RecordsSheet({
  source,
  ...props
}: SourceProps & { source: 'customers' | 'leads' }) {
  const [search, setSearch] = useState('');
  const list = useList<Contact>(`/${source}`, { q: useSettled(search) });
  return (
    <PickerSheet
      {...props}
      title={useT()(source)}
      search={search}
      onSearch={setSearch}
      people={list.items ? withPhones(list.items) : <Pending query={list} />}
      onMore={list.loadMore}
      everyone={() => everyRecord(`/${source}`, search)}
    />
  );
}

export function ContactsSheet(props: SourceProps) {
  const t = useT();
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(CONTACTS_PER_PAGE);
  const { data, error, refetch } = useQuery({
    queryKey: ['device contacts'],
    queryFn: () => readDeviceContacts?.() ?? null,
    gcTime: 0,
  });
  const matches = (data ?? []).filter((contact) =>
    Object.values(contact).join(' ').toLowerCase().includes(search.trim().toLowerCase()),
  );
  const waiting =
    data === null ? (
      <Empty title={t('contactsDenied')}>
        <Button label={t('openSettings')} onPress={() => void openSettings()} />
      </Empty>
    ) : (
      <Pending query={{ error, reload: refetch }} />
    );
  return (
    <PickerSheet
      {...props}
      title={t('contacts')}
      search={search}
      onSearch={setSearch}
      people={data ? matches.slice(0, shown) : waiting}
      onMore={matches.length > shown ? () => setShown(shown + CONTACTS_PER_PAGE) : undefined}
      everyone={() => Promise.resolve(matches)}
    />
  );
}

export function PasteSheet({ onAdd, onClose }: SourceProps) {
  const t = useT();
  const [text, setText] = useState('');
  const pasted = readPasted(text);
  return (
    <Sheet
      title={t('paste')}
      onClose={onClose}
      footer={
        <Button
          kind="primary"
          label={t('addCount', { count: pasted.length })}
          disabled={pasted.length === 0}
          onPress={() => onAdd(pasted)}
        />
      }
    >
      <Input
        multiline
        autoFocus
        kind="literal"
        label={t('numbers')}
        hint={t('pasteHint')}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
