import {
  DATE_ORDERS,
  DECIMAL_MARKS,
  ENCODINGS,
  type ImportOptions,
  type ImportPreview,
  type ImportQuestion,
} from '@contact-center/contract/imports';
import moment from 'moment';
import { Chip } from '@/components/Chip';
import { Select } from '@/components/form/Select';
import { Card, Section } from '@/components/Layout';
import { RowCard } from '@/components/RowCard';
import { Text } from '@/components/Text';
import { refusalText, useLanguage } from '@/i18n';
import { useT } from './i18n';
import { Counts, OUTCOME_TONES, Problems } from './Outcome';

const SPELLINGS = { encoding: ENCODINGS, dateOrder: DATE_ORDERS, decimalMark: DECIMAL_MARKS };
const PREVIEWED_PROBLEMS = 5;

/** Months are shown by name, so that a swapped day and month stand out. */
function readable(value: string): string {
  const [date, time] = /^\d{4}-\d\d-\d\d(T[\d:.]+Z)?$/.exec(value) ?? [];
  return date ? moment(date).format(time ? 'lll' : 'll') : value;
}

interface Props {
  preview: ImportPreview;
  busy: boolean;
  onChoose: (options: ImportOptions) => void;
}

const asked = (questions: ImportQuestion[], code: ImportQuestion['code'], key?: string) => {
  const question = questions.find((one) => one.code === code && one.params?.key === key);
  return question && refusalText(question);
};

function Spellings({ preview: { options, questions }, busy, onChoose }: Props) {
  const t = useT();
  const open = (['encoding', 'dateOrder', 'decimalMark'] as const).filter(
    (name) => options[name] ?? asked(questions, name),
  );
  if (open.length === 0) return null;
  return (
    <Card>
      {open.map((name) => (
        <Select<string>
          key={name}
          label={t(name)}
          error={asked(questions, name)}
          options={SPELLINGS[name].map((value) => ({ value, label: t(value) }))}
          value={options[name]}
          disabled={busy}
          onChange={(value) => onChoose({ [name]: value })}
        />
      ))}
    </Card>
  );
}

function Columns({ preview: { headings, fields, options, questions }, busy, onChoose }: Props) {
  const t = useT();
  const language = useLanguage();
  const columns = headings.map((heading, value) => ({
    value,
    label: heading || t('unnamed', { number: value + 1 }),
  }));
  const used = Object.values(options.mapping);
  const unused = headings.filter((heading, position) => heading && !used.includes(position));
  return (
    <Section title={t('columns')} hint={t('columnsHint')}>
      <Card>
        {fields.map(({ key, labels, required }) => (
          <Select<number | null>
            key={key}
            label={required ? t('required', { label: labels[language] }) : labels[language]}
            error={asked(questions, 'missingColumn', key)}
            options={[{ value: null, label: t('leaveOut') }, ...columns]}
            value={options.mapping[key]}
            disabled={busy}
            onChange={(position) => onChoose({ mapping: { [key]: position } })}
          />
        ))}
        {unused.length > 0 && (
          <Text variant="small" tone="attention">
            {t('unused', { names: unused.join(', ') })}
          </Text>
        )}
      </Card>
    </Section>
  );
}

export function PreviewStep(props: Props) {
  const t = useT();
  const { trial, totalRows, rows, problems, questions } = props.preview;
  const tried = trial.added + trial.duplicates + trial.failed;
  return (
    <>
      <Spellings {...props} />
      <Columns {...props} />
      {questions.length === 0 && (
        <>
          <Section
            title={t('preview')}
            hint={tried < totalRows ? t('previewOfFirst', { count: tried }) : undefined}
          >
            <Counts counts={trial} />
            {rows.map(({ row, outcome, values }) => {
              const [first = t('row', { row }), ...rest] = Object.values(values).map(readable);
              const chip = <Chip tone={OUTCOME_TONES[outcome]} label={t(outcome)} />;
              return (
                <RowCard key={row} title={first} subtitle={rest.join(' · ')} trailing={chip} />
              );
            })}
          </Section>
          <Problems problems={problems.slice(0, PREVIEWED_PROBLEMS)} />
        </>
      )}
    </>
  );
}
