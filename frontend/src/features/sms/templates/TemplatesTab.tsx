import type { SmsTemplate } from '@contact-center/contract/sms';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { api } from '@/api/client';
import { useAction, useList } from '@/api/queries';
import { useMe } from '@/api/session';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { RowCard } from '@/components/RowCard';
import { Empty } from '@/components/States';
import { Text } from '@/components/Text';
import { useT } from '../i18n';
import { TEMPLATES_PATH, TemplateSheet } from './TemplateSheet';

function TemplateRow({ template, onEdit }: { template: SmsTemplate; onEdit: () => void }) {
  const t = useT();
  const isAdmin = useMe().role === 'admin';
  const { id, name, body, approved } = template;
  const approve = useAction(() => api.post(`${TEMPLATES_PATH}/${id}/approve`, { body }), {
    refresh: [TEMPLATES_PATH],
  });
  return (
    <RowCard
      title={name}
      onPress={isAdmin || !approved ? onEdit : undefined}
      actions={
        isAdmin &&
        !approved && <Button label={t('approve')} busy={approve.busy} onPress={approve.run} />
      }
    >
      <Text>{body}</Text>
      <Row>
        <Chip
          tone={approved ? 'success' : 'attention'}
          label={t(approved ? 'approved' : 'unapproved')}
        />
      </Row>
    </RowCard>
  );
}

export function TemplatesTab() {
  const t = useT();
  const list = useList<SmsTemplate>(TEMPLATES_PATH);
  const [editing, setEditing] = useState<{ template?: SmsTemplate }>();
  return (
    <Column grow>
      <Row justify="flex-end">
        <Button
          kind="primary"
          icon={Plus}
          label={t('newTemplate')}
          onPress={() => setEditing({})}
        />
      </Row>
      <PagedList
        list={list}
        renderItem={(template) => (
          <TemplateRow template={template} onEdit={() => setEditing({ template })} />
        )}
        empty={<Empty icon={FileText} title={t('noTemplates')} hint={t('noTemplatesHint')} />}
      />
      {editing && <TemplateSheet {...editing} onClose={() => setEditing(undefined)} />}
    </Column>
  );
}
