import {
  WEBHOOK_EVENTS,
  WebhookInput,
  type Webhook,
  type WebhookDelivery,
  type WithSecret,
} from '@contact-center/contract/integrations';
import { api } from '@/api/client';
import { refresh, useAction, useList } from '@/api/queries';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FormSheet, MultiSelectField, TextField, ToggleField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { RowCard } from '@/components/RowCard';
import { Sheet } from '@/components/Sheet';
import { Empty, Pending } from '@/components/States';
import { formatTime } from '@/i18n/time';
import { useT } from './i18n';

export const WEBHOOKS = '/outgoing-webhooks';

const TONES = { pending: 'attention', delivered: 'success', failed: 'danger' } as const;

export function WebhookForm(props: {
  webhook?: Webhook;
  onSecret: (secret: string) => void;
  onClose: () => void;
}) {
  const { webhook, onSecret, onClose } = props;
  const t = useT();
  const blank = { name: '', url: '', events: [], enabled: true };
  const form = useForm(WebhookInput, webhook ?? blank, async (values) => {
    const { secret } = webhook
      ? await api.put<Partial<WithSecret<Webhook>>>(`${WEBHOOKS}/${webhook.id}`, values)
      : await api.post<WithSecret<Webhook>>(WEBHOOKS, values);
    onClose();
    if (secret) onSecret(secret);
    await refresh(WEBHOOKS);
  });
  return (
    <FormSheet form={form} title={t(webhook ? 'editWebhook' : 'addWebhook')} onClose={onClose}>
      <TextField form={form} name="name" label={t('name')} />
      <TextField form={form} name="url" kind="url" label={t('url')} placeholder="https://" />
      <MultiSelectField
        form={form}
        name="events"
        label={t('events')}
        hint={t('eventsHint')}
        options={WEBHOOK_EVENTS.map((value) => ({ value, label: t(value) }))}
      />
      <ToggleField form={form} name="enabled" label={t('enabled')} />
    </FormSheet>
  );
}

export function Deliveries({ path, onClose }: { path: string; onClose: () => void }) {
  const t = useT();
  const list = useList<WebhookDelivery>(`${path}/deliveries`, undefined, { cache: false });
  const resend = useAction(() => api.post(`${path}/resend`), { refresh: [path] });
  const footer = list.items?.length ? (
    <Button label={t('resend')} busy={resend.busy} onPress={resend.run} />
  ) : undefined;
  return (
    <Sheet title={t('deliveries')} footer={footer} onClose={onClose}>
      {!list.items && <Pending query={list} />}
      {list.items?.length === 0 && <Empty title={t('noDeliveries')} />}
      {list.items?.map(({ id, event, state, attempts, error, createdAt }) => (
        <RowCard
          key={id}
          title={t(event)}
          subtitle={[formatTime(createdAt), t('attempts', { count: attempts }), error]
            .filter(Boolean)
            .join(' · ')}
          trailing={<Chip tone={TONES[state]} label={t(state)} />}
        />
      ))}
    </Sheet>
  );
}
