import { fillTemplate, type MessageTemplate } from '@contact-center/contract/channel-setup';
import type { TemplateChoice } from '@contact-center/contract/channels';
import { useList } from '@/api/queries';
import { Input } from '@/components/form/Inputs';
import { Select } from '@/components/form/Select';
import { Card, Fact } from '@/components/Layout';
import { Empty, Pending } from '@/components/States';
import { useWritingT } from '../i18n/writing';

interface TemplateFieldsProps {
  channelId: string;
  value: TemplateChoice | undefined;
  onChange: (choice: TemplateChoice) => void;
  error: string | undefined;
}

const labelOf = ({ name, language }: Pick<MessageTemplate, 'name' | 'language'>) =>
  `${name} (${language})`;

/** Chooses an approved template, asks for its values, and shows the result. */
export function TemplateFields({ channelId, value, onChange, error }: TemplateFieldsProps) {
  const t = useWritingT();
  const list = useList<MessageTemplate>(`/channels/${channelId}/templates`);
  const templates = list.items;
  if (!templates) return <Pending query={list} />;
  if (templates.length === 0) return <Empty title={t('noTemplates')} hint={t('noTemplatesHint')} />;

  const withLabel = (label?: string) => templates.find((one) => labelOf(one) === label);
  const chosen = withLabel(value && labelOf(value));
  const choose = (label: string) => {
    const { name = '', language = '', valueCount = 0 } = withLabel(label) ?? {};
    onChange({ name, language, values: Array<string>(valueCount).fill('') });
  };
  const firstEmpty = value?.values.findIndex((text) => !text.trim()) ?? -1;
  return (
    <>
      <Select
        label={t('template')}
        options={templates.map((one) => ({ value: labelOf(one), label: labelOf(one) }))}
        value={chosen && labelOf(chosen)}
        onChange={choose}
        error={firstEmpty === -1 ? error && (chosen ? error : t('chooseTemplate')) : undefined}
      />
      {value?.values.map((text, index, values) => (
        <Input
          key={index}
          label={t('value', { place: index + 1 })}
          value={text}
          error={text.trim() ? undefined : error}
          onChangeText={(typed) =>
            onChange({ ...value, values: values.map((old, at) => (at === index ? typed : old)) })
          }
        />
      ))}
      {chosen && value && (
        <Card>
          <Fact label={t('preview')}>{fillTemplate(chosen.text, value.values)}</Fact>
        </Card>
      )}
    </>
  );
}
