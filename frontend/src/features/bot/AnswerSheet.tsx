import { type AnswerOverlap, type BotAnswer, NewBotAnswer } from '@contact-center/contract/bot';
import { useState } from 'react';
import { api } from '@/api/client';
import { refresh, useAction, useList, useWholeList } from '@/api/queries';
import { Button } from '@/components/Button';
import { Confirm } from '@/components/Confirm';
import { FormSheet, ListField, MultiSelectField, TextField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { Notice } from '@/components/States';
import { useCommonT } from '@/i18n/common';
import { ActionFields } from './ActionFields';
import { useT } from './i18n';
import { TranslationFields } from './TranslationFields';

const PATH = '/bot/answers';
const EMPTY = {
  title: '',
  questions: [],
  answer: '',
  translations: [],
  followUpIds: [],
  action: null,
};

export function AnswerSheet({ answer, onClose }: { answer?: BotAnswer; onClose: () => void }) {
  const t = useT();
  const common = useCommonT();
  const [isDeleting, setDeleting] = useState(false);
  const others = (useWholeList<BotAnswer>(PATH).items ?? []).filter(({ id }) => id !== answer?.id);
  const overlaps = useList<AnswerOverlap>('/bot/overlaps').items ?? [];
  const form = useForm(NewBotAnswer, answer ?? EMPTY, async (values) => {
    await (answer ? api.patch(`${PATH}/${answer.id}`, values) : api.post(PATH, values));
    void refresh('/bot');
    onClose();
  });
  const remove = useAction(() => api.delete(`${PATH}/${answer?.id}`), {
    refresh: ['/bot'],
    onDone: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t(answer ? 'editAnswer' : 'addAnswer')}
      onClose={onClose}
      actions={
        answer && (
          <Button kind="danger" label={common('delete')} onPress={() => setDeleting(true)} />
        )
      }
    >
      {overlaps
        .filter(({ answerId }) => answerId === answer?.id)
        .map(({ otherId, otherTitle, question }) => (
          <Notice key={otherId} text={t('overlapDetail', { question, title: otherTitle })} />
        ))}
      <TextField form={form} name="title" label={t('answerTitle')} hint={t('answerTitleHint')} />
      <ListField
        form={form}
        name="questions"
        multiline
        label={t('questions')}
        hint={t('questionsHint')}
      />
      <TextField form={form} name="answer" multiline label={t('answer')} />
      <TranslationFields form={form} />
      <ActionFields form={form} />
      {others.length > 0 && !form.watch('action') && (
        <MultiSelectField
          form={form}
          name="followUpIds"
          label={t('followUps')}
          hint={t('followUpsHint')}
          options={others.map(({ id, title }) => ({ value: id, label: title }))}
        />
      )}
      {isDeleting && (
        <Confirm
          title={t('deleteTitle', { title: answer?.title })}
          action={common('delete')}
          busy={remove.busy}
          onConfirm={remove.run}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
