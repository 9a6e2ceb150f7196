import type { InputClass } from '@contact-center/contract/field-schema';
import { validateInput, type FieldProblem } from '@contact-center/contract/validate';
import { useRef } from 'react';
import {
  useForm as useHookForm,
  type DefaultValues,
  type FieldPath,
  type UseFormReturn,
} from 'react-hook-form';
import { ApiError, errorText } from '@/api/errors';
import { refusalText } from '@/i18n';

export type Form<Values extends object> = UseFormReturn<Values> & {
  /** Checks the fields with the server's own DTO, then saves. */
  submit: () => void;
  busy: boolean;
  /** A refusal that belongs to no field. */
  failure: string | undefined;
};

/** An empty box means "left out" wherever the DTO will not take an empty text. */
function validateTyped<Values extends object>(input: InputClass<Values>, typed: object) {
  const { problems = {} } = validateInput(input, typed);
  const given = Object.entries(typed).filter(
    ([name, value]) => value !== '' || !(name in problems),
  );
  return validateInput(input, Object.fromEntries(given));
}

/** Only what was edited, so that a save does not undo a colleague's change to another field. */
export function editedFields<Values extends object>(values: Values, opened: Partial<Values>) {
  const textOf = (value: unknown) => JSON.stringify(value ?? null);
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => textOf(value) !== textOf(opened[name as keyof Values]),
    ),
  ) as Partial<Values>;
}

export function useForm<Values extends object>(
  input: InputClass<Values>,
  defaults: Partial<NoInfer<Values>>,
  save: (values: Values, opened: Partial<Values>) => unknown,
): Form<Values> {
  const form = useHookForm<Values>({ defaultValues: defaults as DefaultValues<Values> });
  const { isSubmitting, errors } = form.formState;
  const opened = useRef(defaults);
  // `isSubmitting` changes only with the next render, which a second tap can beat.
  const isSaving = useRef(false);

  /** Puts each message beside its field, or above the buttons if the form shows no such field. */
  const show = (messages: [path: string, message: string][]) => {
    const shown = [...form.control._names.mount];
    for (const [path, message] of messages) {
      const name = shown.find((name) => `${path}.`.startsWith(`${name}.`));
      form.setError((name as FieldPath<Values> | undefined) ?? 'root', { message });
    }
  };

  const showProblems = (problems: Record<string, FieldProblem>) =>
    show(Object.entries(problems).map(([path, problem]) => [path, refusalText(problem)]));

  const checkAndSave = async (typed: Values) => {
    const { value, problems } = validateTyped(input, typed);
    if (problems) return showProblems(problems);
    try {
      await save(value, opened.current);
      opened.current = value;
      form.reset(typed, { keepValues: true });
    } catch (error) {
      const body = error instanceof ApiError ? error.body : undefined;
      if (body?.problems) return showProblems(body.problems);
      show(Object.keys(body?.fields ?? { root: '' }).map((path) => [path, errorText(error)]));
    }
  };

  const submit = () => {
    if (isSaving.current) return;
    isSaving.current = true;
    form.clearErrors();
    void form
      .handleSubmit(checkAndSave)()
      .finally(() => (isSaving.current = false));
  };
  return { ...form, submit, busy: isSubmitting, failure: errors.root?.message };
}
