import { useEffect, useRef, useState } from 'preact/hooks';
import { ChatError } from '../client';
import { useChat } from './context';
import { explain } from './explain';

export interface Field<Name extends string> {
  name: Name;
  label: string;
  initial?: string | null;
  required?: boolean;
  /** Makes it a text area. */
  lines?: number;
}

interface FormProps<Name extends string> {
  title?: string;
  fields: Field<Name>[];
  action: string;
  onSubmit: (values: Record<Name, string>) => unknown;
  cancel?: { label: string; onClick: () => void };
  takesFocus?: boolean;
}

const INPUT_HINTS: Record<string, object> = {
  name: { autocomplete: 'name', maxLength: 120 },
  email: { autocomplete: 'email', inputMode: 'email', autocapitalize: 'off', dir: 'ltr' },
  code: { autocomplete: 'one-time-code', inputMode: 'numeric', dir: 'ltr' },
};

export function Form<Name extends string>(props: FormProps<Name>) {
  const { title, fields, action, onSubmit, cancel, takesFocus } = props;
  const chat = useChat();
  const element = useRef<HTMLFormElement>(null);
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>(null);
  useEffect(() => {
    if (takesFocus) element.current?.querySelector('input')?.focus();
  }, [takesFocus]);

  const submit = async (form: HTMLFormElement) => {
    if (isBusy) return;
    setBusy(true);
    setError(null);
    try {
      await onSubmit(Object.fromEntries(new FormData(form)) as Record<Name, string>);
    } catch (failure) {
      setError(failure);
    }
    setBusy(false);
  };

  const faulty = fields.find(({ name }) => error instanceof ChatError && error.fields[name]);
  const problem = error !== null && (
    <p class="error" role="alert">
      {explain(error, chat)}
    </p>
  );

  return (
    <form
      ref={element}
      class="card"
      onSubmit={(event) => {
        event.preventDefault();
        void submit(event.currentTarget);
      }}
    >
      {title && <h2>{title}</h2>}
      {fields.map((field) => {
        const { name, label, initial, required, lines } = field;
        const shared = {
          name,
          required,
          defaultValue: initial ?? '',
          'aria-invalid': field === faulty,
        };
        return (
          <div key={name}>
            <label>
              {label}
              {lines ? (
                <textarea
                  {...shared}
                  dir="auto"
                  rows={lines}
                  maxLength={chat.state.config?.limits.messageLength}
                />
              ) : (
                <input {...shared} {...INPUT_HINTS[name]} />
              )}
            </label>
            {field === faulty && problem}
          </div>
        );
      })}
      {!faulty && problem}
      <div class="buttons">
        {cancel && (
          <button type="button" onClick={cancel.onClick}>
            {cancel.label}
          </button>
        )}
        <button class="primary" aria-disabled={isBusy}>
          {action}
        </button>
      </div>
    </form>
  );
}
