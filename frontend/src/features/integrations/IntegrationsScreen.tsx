import type { Webhook, WithSecret } from '@contact-center/contract/integrations';
import { useState } from 'react';
import { api } from '@/api/client';
import { showDone, showError } from '@/api/errors';
import { useAction, useWholeList } from '@/api/queries';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Confirm } from '@/components/Confirm';
import { Section } from '@/components/Layout';
import { Menu } from '@/components/Menu';
import { RowCard } from '@/components/RowCard';
import { RoleGate, Screen } from '@/components/Screen';
import { Empty, Pending } from '@/components/States';
import { useCommonT } from '@/i18n/common';
import { ApiKeys } from './ApiKeys';
import { useT } from './i18n';
import { SecretSheet } from './SecretSheet';
import { Deliveries, WebhookForm, WEBHOOKS } from './WebhookSheets';

interface Props {
  onSecret: (secret: string) => void;
}

function WebhookRow({ webhook, onSecret }: Props & { webhook: Webhook }) {
  const t = useT();
  const common = useCommonT();
  const { id, name, url, enabled } = webhook;
  const path = `${WEBHOOKS}/${id}`;
  const [open, setOpen] = useState<'form' | 'deliveries' | 'renew' | 'delete'>();
  const close = () => setOpen(undefined);
  const ping = useAction(() => api.post<{ error: string | null }>(`${path}/ping`), {
    onDone: ({ error }) => (error ? showError(error) : showDone(t('pinged'))),
  });
  const renew = useAction(async () => {
    const { secret } = await api.post<WithSecret<Webhook>>(`${path}/secret`);
    close();
    onSecret(secret);
  });
  const remove = useAction(() => api.delete(path), { refresh: [WEBHOOKS], onDone: close });
  const asked =
    (open === 'renew' && { ...renew, action: t('renew'), message: t('renewHint') }) ||
    (open === 'delete' && { ...remove, action: common('delete'), message: t('deleteHint') });
  const items = [
    { label: t('deliveries'), onPress: () => setOpen('deliveries') },
    { label: t('ping'), onPress: ping.run },
    { label: t('renew'), onPress: () => setOpen('renew') },
    { label: common('delete'), danger: true, onPress: () => setOpen('delete') },
  ];
  return (
    <>
      <RowCard
        title={name}
        subtitle={url}
        trailing={!enabled && <Chip label={t('off')} />}
        actions={<Menu label={t('actionsFor', { name })} items={items} />}
        onPress={() => setOpen('form')}
      />
      {open === 'form' && <WebhookForm webhook={webhook} onSecret={onSecret} onClose={close} />}
      {open === 'deliveries' && <Deliveries path={path} onClose={close} />}
      {asked && <Confirm {...asked} title={name} onConfirm={asked.run} onClose={close} />}
    </>
  );
}

function Webhooks({ onSecret }: Props) {
  const t = useT();
  const list = useWholeList<Webhook>(WEBHOOKS);
  const [isAdding, setAdding] = useState(false);
  return (
    <Section
      title={t('webhooks')}
      hint={t('webhooksHint')}
      action={<Button label={t('addWebhook')} onPress={() => setAdding(true)} />}
    >
      {!list.items && <Pending query={list} />}
      {list.items?.length === 0 && <Empty title={t('noWebhooks')} />}
      {list.items?.map((webhook) => (
        <WebhookRow key={webhook.id} webhook={webhook} onSecret={onSecret} />
      ))}
      {isAdding && <WebhookForm onSecret={onSecret} onClose={() => setAdding(false)} />}
    </Section>
  );
}

export function IntegrationsScreen() {
  const t = useT();
  const [secret, setSecret] = useState<string>();
  return (
    <RoleGate atLeast="admin">
      <Screen title={t('title')} back="/me">
        <ApiKeys onSecret={setSecret} />
        <Webhooks onSecret={setSecret} />
        {secret && <SecretSheet secret={secret} onClose={() => setSecret(undefined)} />}
      </Screen>
    </RoleGate>
  );
}
