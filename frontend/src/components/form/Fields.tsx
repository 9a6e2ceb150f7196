import X from 'lucide-react-native/icons/x';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useController, useFormState, type FieldPath } from 'react-hook-form';
import { useCommonT } from '@/i18n/common';
import { TimeInput } from '@/platform/TimeInput';
import { Button, IconButton } from '../Button';
import { Confirm } from '../Confirm';
import { Column, Row } from '../Layout';
import { Sheet, useIsDialog } from '../Sheet';
import { Notice } from '../States';
import {
  Input,
  Labelled,
  Toggle,
  useInputStyles,
  type InputProps,
  type LabelProps,
} from './Inputs';
import { MultiSelect, Select, type Option } from './Select';
import type { Form } from './useForm';

export interface FieldProps<Values extends object> {
  form: Form<Values>;
  name: FieldPath<Values>;
}

/** Binds any input to a form: spread the result on it. */
export function useField<Value, Values extends object>({ form, name }: FieldProps<Values>) {
  const { field, fieldState } = useController({ control: form.control, name });
  return {
    value: field.value as Value,
    onChange: field.onChange as (value: Value) => void,
    error: fieldState.error?.message,
  };
}

export function TextField<Values extends object>({
  form,
  name,
  ...input
}: FieldProps<Values> & InputProps) {
  const { value, onChange, error } = useField<string | number | null | undefined, Values>({
    form,
    name,
  });
  const onSubmitEditing = input.multiline ? undefined : form.submit;
  return (
    <Input
      {...{ error, onSubmitEditing }}
      value={String(value ?? '')}
      onChangeText={onChange}
      {...input}
    />
  );
}

interface Reading<Value> {
  format: (value: Value) => string;
  parse: (text: string) => Value;
}

/** Keeps the text as it was typed, while the form holds what it means. */
function ParsedField<Value, Values extends object>(
  props: FieldProps<Values> & InputProps & Reading<Value>,
) {
  const { form, name, format, parse, ...input } = props;
  const { value, onChange, error } = useField<Value, Values>({ form, name });
  const [typed, setTyped] = useState<string>();
  const isCurrent = typed !== undefined && format(parse(typed)) === format(value);
  const type = (text: string) => {
    setTyped(text);
    onChange(parse(text));
  };
  return (
    <Input error={error} value={isCurrent ? typed : format(value)} onChangeText={type} {...input} />
  );
}

/** A list of texts: separated by commas, or one a line if `multiline`. */
export function ListField<Values extends object>(props: FieldProps<Values> & InputProps) {
  const t = useCommonT();
  return (
    <ParsedField<string[] | undefined, Values>
      hint={props.multiline ? undefined : t('commaSeparated')}
      format={(items = []) => items.join(props.multiline ? '\n' : ', ')}
      parse={(text) =>
        text
          .split(props.multiline ? '\n' : /[,，、]/)
          .map((item) => item.trim())
          .filter(Boolean)
      }
      {...props}
    />
  );
}

/** An instant, picked in the device's time zone; null while empty. */
export function TimeField<Values extends object>({
  form,
  name,
  ...labels
}: FieldProps<Values> & LabelProps) {
  const t = useCommonT();
  const styles = useInputStyles();
  const { error, ...field } = useField<string | null | undefined, Values>({ form, name });
  return (
    <Labelled {...labels} error={error}>
      <Row gap="none" align="flex-start" style={styles.box}>
        <Column grow gap="none">
          <TimeInput
            label={labels.label}
            placeholder={t('choose')}
            style={styles.text}
            {...field}
          />
        </Column>
        {field.value ? (
          <IconButton icon={X} label={t('clear')} onPress={() => field.onChange(null)} />
        ) : null}
      </Row>
    </Labelled>
  );
}

type ChoiceProps<Values extends object> = FieldProps<Values> &
  LabelProps & { options: readonly Option<unknown>[] };

export function SelectField<Values extends object>({ form, name, ...select }: ChoiceProps<Values>) {
  return <Select {...useField<unknown, Values>({ form, name })} {...select} />;
}

export function MultiSelectField<Values extends object>({
  form,
  name,
  ...select
}: ChoiceProps<Values>) {
  const { value = [], ...field } = useField<unknown[] | undefined, Values>({ form, name });
  return <MultiSelect value={value} {...field} {...select} />;
}

export function ToggleField<Values extends object>({
  form,
  name,
  ...labels
}: FieldProps<Values> & LabelProps) {
  const { value = false, ...field } = useField<boolean | undefined, Values>({ form, name });
  return <Toggle value={value} {...field} {...labels} />;
}

export function FormFailure({ form }: { form: { failure: string | undefined } }) {
  return form.failure ? <Notice tone="danger" text={form.failure} /> : null;
}

/** The form's button, under the reason why it last failed. */
export function Submit<Values extends object>({
  form,
  label,
}: {
  form: Form<Values>;
  label?: string;
}) {
  const t = useCommonT();
  return (
    <>
      <FormFailure form={form} />
      <Button kind="primary" label={label ?? t('save')} busy={form.busy} onPress={form.submit} />
    </>
  );
}

interface FormSheetProps<Values extends object> {
  form: Form<Values>;
  title: string;
  submitLabel?: string;
  /** Beside the submit button, such as Delete. */
  actions?: ReactNode;
  onClose: () => void;
}

/** A form in a sheet, which asks before it drops what was typed. Close it in the form's `save`. */
export function FormSheet<Values extends object>(props: PropsWithChildren<FormSheetProps<Values>>) {
  const { form, title, submitLabel, actions, onClose, children } = props;
  const t = useCommonT();
  const { isDirty } = useFormState({ control: form.control });
  const isDialog = useIsDialog();
  const [isAsking, setAsking] = useState(false);
  const footer = (
    <>
      {actions}
      <Button
        kind="primary"
        label={submitLabel ?? t('save')}
        busy={form.busy}
        onPress={form.submit}
        style={isDialog ? undefined : { flexGrow: 1 }}
      />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={isDirty ? () => setAsking(true) : onClose}>
      {children}
      <FormFailure form={form} />
      {isAsking && (
        <Confirm
          title={t('discardTitle')}
          action={t('discard')}
          onConfirm={onClose}
          onClose={() => setAsking(false)}
        />
      )}
    </Sheet>
  );
}
