import {
  ADVISED_QUESTIONS,
  type AnswerOverlap,
  type BotAnswer,
} from '@contact-center/contract/bot';
import BotIcon from 'lucide-react-native/icons/bot';
import { useState } from 'react';
import { useList } from '@/api/queries';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { RowCard } from '@/components/RowCard';
import { SearchField, useSettled } from '@/components/SearchField';
import { Empty } from '@/components/States';
import { useCsvImport } from '@/features/imports/ExportButton';
import { useCommonT } from '@/i18n/common';
import { useT } from './i18n';

export function AnswerList({ onEdit }: { onEdit: (answer?: BotAnswer) => void }) {
  const t = useT();
  const common = useCommonT();
  const [search, setSearch] = useState('');
  const q = useSettled(search);
  const list = useList<BotAnswer>('/bot/answers', { q });
  const overlaps = useList<AnswerOverlap>('/bot/overlaps').items;
  const csvImport = useCsvImport('bot-answers');

  const renderAnswer = (answer: BotAnswer) => {
    const { id, title, questions, translations, action } = answer;
    const overlap = overlaps?.find(({ answerId }) => answerId === id);
    return (
      <RowCard title={title} subtitle={answer.answer} onPress={() => onEdit(answer)}>
        <Row wrap gap="xs">
          <Chip label={t('examples', { count: questions.length })} />
          {translations.length > 0 && (
            <Chip label={translations.map(({ language }) => language.toUpperCase()).join(' ')} />
          )}
          {action && <Chip tone="bot" label={t(`action_${action.type}`)} />}
          {questions.length < ADVISED_QUESTIONS && (
            <Chip tone="attention" label={t('fewExamples')} />
          )}
          {overlap && (
            <Chip tone="attention" label={t('overlapsWith', { title: overlap.otherTitle })} />
          )}
        </Row>
      </RowCard>
    );
  };
  const empty = q ? (
    <Empty title={common('noMatches')} />
  ) : (
    <Empty icon={BotIcon} title={t('noAnswers')} hint={t('noAnswersHint')}>
      <Button kind="primary" label={t('addAnswer')} onPress={onEdit} />
      <Button label={csvImport.label} onPress={csvImport.onPress} />
    </Empty>
  );
  return (
    <>
      <SearchField value={search} onChange={setSearch} label={t('searchAnswers')} />
      <PagedList list={list} renderItem={renderAnswer} empty={empty} />
    </>
  );
}
