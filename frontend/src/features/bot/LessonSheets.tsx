import { type BotAnswer, type MissedGroup, NewBotAnswer } from '@contact-center/contract/bot';
import { excerpt } from '@contact-center/contract/text';
import { useState } from 'react';
import { api } from '@/api/client';
import { showDone } from '@/api/errors';
import { refresh, useList } from '@/api/queries';
import { FormSheet, TextField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { Column, Fact } from '@/components/Layout';
import { LinkRow } from '@/components/RowCard';
import { SearchField, useSettled } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { Empty, Pending } from '@/components/States';
import { useCommonT } from '@/i18n/common';
import { useT } from './i18n';

export function NewAnswerLesson({ group, onClose }: { group: MissedGroup; onClose: () => void }) {
  const t = useT();
  const questions = group.questions.slice(0, 10);
  const start = {
    title: excerpt(questions[0] ?? '', 60),
    answer: group.agentReply ?? '',
    questions,
  };
  const form = useForm(NewBotAnswer, start, async ({ title, answer }) => {
    await api.post('/bot/lessons', { ids: group.ids, kind: 'create', title, answer });
    void refresh('/bot');
    showDone(t('learned'));
    onClose();
  });
  return (
    <FormSheet form={form} title={t('newAnswer')} onClose={onClose}>
      <Fact label={t('questions')}>{questions.join('\n')}</Fact>
      <TextField form={form} name="title" label={t('answerTitle')} hint={t('answerTitleHint')} />
      <TextField form={form} name="answer" multiline label={t('answer')} />
    </FormSheet>
  );
}

export function AnswerPicker({
  onPick,
  onClose,
}: {
  onPick: (id: string) => void;
  onClose: () => void;
}) {
  const t = useT();
  const common = useCommonT();
  const [search, setSearch] = useState('');
  const list = useList<BotAnswer>('/bot/answers', { q: useSettled(search) });
  return (
    <Sheet title={t('addToAnswer')} onClose={onClose}>
      <SearchField value={search} onChange={setSearch} label={t('searchAnswers')} />
      <Column gap="none">
        {list.items?.map(({ id, title, answer }) => (
          <LinkRow key={id} label={title} hint={excerpt(answer, 80)} onPress={() => onPick(id)} />
        )) ?? <Pending query={list} />}
        {list.items?.length === 0 && <Empty title={common('noMatches')} />}
      </Column>
    </Sheet>
  );
}
