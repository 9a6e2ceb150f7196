import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { showError } from '@/api/errors';
import { commonT, useCommonT } from '@/i18n/common';
import { changeDraft, draftOf, useDraft } from '@/sync/drafts';
import { Button } from '../Button';
import { Notice } from '../States';
import { Submit } from './Fields';
import { editedFields, type Form } from './useForm';

/** The fields that differ, as JSON; empty if none does. */
function textOfEdits(values: object, from: object = {}): string {
  const edits = editedFields(values, from);
  return Object.keys(edits).length > 0 ? JSON.stringify(edits) : '';
}

/**
 * Ends a form that is part of a page. A tab, a swipe or the browser can take the user away at any
 * moment, so edits are kept on the device until they are saved or discarded.
 */
export function SaveSettings<Values extends object>({
  form,
  name,
}: {
  form: Form<Values>;
  name: string;
}) {
  const t = useCommonT();
  const key = `settings:${name}`;
  const kept = useDraft(key).text;
  const { control, getValues, reset, subscribe } = form;
  const { isDirty, defaultValues } = useFormState({ control });

  useEffect(() => {
    if (!kept) return;
    const edits = JSON.parse(kept) as Values;
    if (!textOfEdits(edits, defaultValues)) changeDraft(key, { text: '' });
    else if (textOfEdits(edits, getValues()))
      reset({ ...getValues(), ...edits }, { keepDefaultValues: true });
  }, [kept, key, defaultValues, getValues, reset]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name: field }) =>
          field && changeDraft(key, { text: textOfEdits(values, defaultValues) }),
      }),
    [subscribe, defaultValues, key],
  );

  useFocusEffect(
    useCallback(() => () => void (draftOf(key).text && showError(commonT('leftUnsaved'))), [key]),
  );

  const discard = () => {
    changeDraft(key, { text: '' });
    reset();
  };
  return (
    <>
      {isDirty && (
        <Notice
          text={t('unsaved')}
          action={<Button kind="plain" label={t('discard')} onPress={discard} />}
        />
      )}
      <Submit form={form} />
    </>
  );
}
