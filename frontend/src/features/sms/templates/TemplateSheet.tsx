import { NewSmsTemplate, type SmsTemplate } from '@contact-center/contract/sms';
import { SMS_VARIABLES, unknownVariables } from '@contact-center/contract/sms-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { api } from '@/api/client';
import { refresh, useAction } from '@/api/queries';
import { Button } from '@/components/Button';
import { Confirm } from '@/components/Confirm';
import { FormSheet, TextField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { Row } from '@/components/Layout';
import { Notice } from '@/components/States';
import { useCommonT } from '@/i18n/common';
import { useT } from '../i18n';
import { useSmsLength } from '../parts';

export const TEMPLATES_PATH = '/sms/templates';

export function TemplateSheet({
  template,
  onClose,
}: {
  template?: SmsTemplate;
  onClose: () => void;
}) {
  const t = useT();
  const common = useCommonT();
  const lengthOf = useSmsLength();
  const [isDeleting, setDeleting] = useState(false);
  const { id, name = '', body = '' } = template ?? {};
  const form = useForm(NewSmsTemplate, { name, body }, async (values) => {
    await (id ? api.patch(`${TEMPLATES_PATH}/${id}`, values) : api.post(TEMPLATES_PATH, values));
    await refresh(TEMPLATES_PATH);
    onClose();
  });
  const remove = useAction(() => api.delete(`${TEMPLATES_PATH}/${id}`), {
    refresh: ['/sms'],
    onDone: onClose,
  });
  const typed = form.watch('body');
  const unknown = unknownVariables(typed);
  return (
    <FormSheet
      form={form}
      title={t(id ? 'editTemplate' : 'newTemplate')}
      onClose={onClose}
      actions={
        id && <Button kind="danger" label={common('delete')} onPress={() => setDeleting(true)} />
      }
    >
      <TextField form={form} name="name" label={t('name')} />
      <TextField form={form} name="body" multiline label={t('text')} hint={lengthOf(typed)} />
      <Row wrap gap="sm">
        {SMS_VARIABLES.map((variable) => (
          <Button
            key={variable}
            icon={Plus}
            label={`{${variable}}`}
            onPress={() => form.setValue('body', `${typed}{${variable}}`, { shouldDirty: true })}
          />
        ))}
      </Row>
      {unknown.length > 0 && <Notice text={t('unknownVariable', { words: unknown.join(' ') })} />}
      {isDeleting && (
        <Confirm
          title={t('deleteTemplate', { name })}
          message={t('deleteHint')}
          action={common('delete')}
          busy={remove.busy}
          onConfirm={remove.run}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
