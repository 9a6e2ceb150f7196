import { NewApiKey, type ApiKey, type WithSecret } from '@contact-center/contract/integrations';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { api } from '@/api/client';
import { refresh, useAction, useWholeList } from '@/api/queries';
import { Button, IconButton } from '@/components/Button';
import { Confirm } from '@/components/Confirm';
import { FormSheet, TextField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { Section } from '@/components/Layout';
import { RowCard } from '@/components/RowCard';
import { Empty, Pending } from '@/components/States';
import { formatTime } from '@/i18n/time';
import { useT } from './i18n';

const KEYS = '/api-keys';

interface Props {
  onSecret: (secret: string) => void;
}

function KeyForm({ onSecret, onClose }: Props & { onClose: () => void }) {
  const t = useT();
  const form = useForm(NewApiKey, { name: '' }, async (values) => {
    const { secret } = await api.post<WithSecret<ApiKey>>(KEYS, values);
    onClose();
    onSecret(secret);
    await refresh(KEYS);
  });
  return (
    <FormSheet form={form} title={t('addKey')} onClose={onClose}>
      <TextField form={form} name="name" label={t('name')} />
    </FormSheet>
  );
}

export function ApiKeys({ onSecret }: Props) {
  const t = useT();
  const list = useWholeList<ApiKey>(KEYS);
  const [isAdding, setAdding] = useState(false);
  const [doomed, setDoomed] = useState<ApiKey>();
  const spare = () => setDoomed(undefined);
  const revoke = useAction(() => api.delete(`${KEYS}/${doomed?.id}`), {
    refresh: [KEYS],
    onDone: spare,
  });
  const usage = ({ lastUsedAt }: ApiKey) =>
    lastUsedAt ? t('lastUsed', { time: formatTime(lastUsedAt) }) : t('neverUsed');
  return (
    <Section
      title={t('keys')}
      hint={t('keysHint')}
      action={<Button label={t('addKey')} onPress={() => setAdding(true)} />}
    >
      {!list.items && <Pending query={list} />}
      {list.items?.length === 0 && <Empty title={t('noKeys')} />}
      {list.items?.map((key) => (
        <RowCard
          key={key.id}
          title={key.name}
          subtitle={`${t('keyOf', { name: key.employeeName })} · ${usage(key)}`}
          actions={
            <IconButton
              icon={Trash}
              label={t('revokeKey', { name: key.name })}
              onPress={() => setDoomed(key)}
            />
          }
        />
      ))}
      {isAdding && <KeyForm onSecret={onSecret} onClose={() => setAdding(false)} />}
      {doomed && (
        <Confirm
          title={t('revokeKey', { name: doomed.name })}
          message={t('revokeHint')}
          action={t('revoke')}
          busy={revoke.busy}
          onConfirm={revoke.run}
          onClose={spare}
        />
      )}
    </Section>
  );
}
