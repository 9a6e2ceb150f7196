import type { NewBotAnswer } from '@contact-center/contract/bot';
import { CUSTOMER_LANGUAGES, type CustomerLanguage } from '@contact-center/contract/languages';
import { useFieldArray } from 'react-hook-form';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/Fields';
import { Select } from '@/components/form/Select';
import type { Form } from '@/components/form/useForm';
import { Card } from '@/components/Layout';
import { useCommonT } from '@/i18n/common';
import { useT } from './i18n';

const LANGUAGE_NAMES: Record<CustomerLanguage, string> = {
  en: 'English',
  zh: '中文',
  ja: '日本語',
  ko: '한국어',
  es: 'Español',
  pt: 'Português',
  fr: 'Français',
  de: 'Deutsch',
  id: 'Bahasa Indonesia',
  ar: 'العربية',
};

export function TranslationFields({ form }: { form: Form<NewBotAnswer> }) {
  const t = useT();
  const common = useCommonT();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'translations' });
  const unused = CUSTOMER_LANGUAGES.filter(
    (code) => !fields.some(({ language }) => language === code),
  );
  return (
    <>
      {fields.map(({ id, language: code }, at) => {
        const language = LANGUAGE_NAMES[code];
        return (
          <Card key={id}>
            <TextField
              form={form}
              name={`translations.${at}.title`}
              label={t('titleIn', { language })}
            />
            <TextField
              form={form}
              name={`translations.${at}.answer`}
              multiline
              label={t('answerIn', { language })}
            />
            <Button label={common('remove', { name: language })} onPress={() => remove(at)} />
          </Card>
        );
      })}
      {unused.length > 0 && (
        <Select<CustomerLanguage>
          label={t('addLanguage')}
          value={undefined}
          options={unused.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          onChange={(language) =>
            append({ language, title: null, answer: '' }, { shouldFocus: false })
          }
        />
      )}
    </>
  );
}
