import type { BotLesson, MissedGroup } from '@contact-center/contract/bot';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { api } from '@/api/client';
import { useAction, type useList } from '@/api/queries';
import { Button, IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Card, Column, Fact, Row } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Empty } from '@/components/States';
import { Text } from '@/components/Text';
import { formatTime } from '@/i18n/time';
import { useT } from './i18n';
import { AnswerPicker, NewAnswerLesson } from './LessonSheets';

const WORDINGS_SHOWN = 4;

interface Teaching {
  group: MissedGroup;
  kind: 'add' | 'create';
}

export function MissedList({ list }: { list: ReturnType<typeof useList<MissedGroup>> }) {
  const t = useT();
  const [teaching, setTeaching] = useState<Teaching>();
  const close = () => setTeaching(undefined);
  const send = (lesson: BotLesson) => api.post('/bot/lessons', lesson);
  const teach = useAction(send, { refresh: ['/bot'], done: t('learned'), onDone: close });
  const dismiss = useAction(send, { refresh: ['/bot'] });
  const busy = teach.busy || dismiss.busy;

  const renderGroup = (group: MissedGroup) => {
    const { ids, questions, count, unhelpful, closestAnswer, agentReply } = group;
    const [commonest, ...others] = questions.slice(0, WORDINGS_SHOWN);
    return (
      <Card testID="missed-group">
        <Row align="flex-start">
          <Column grow gap="xs">
            <Text variant="name" numberOfLines={4}>
              {commonest}
            </Text>
            {others.map((question) => (
              <Text key={question} variant="small" numberOfLines={2}>
                {question}
              </Text>
            ))}
            {questions.length > WORDINGS_SHOWN && (
              <Text variant="small">
                {t('moreWordings', { count: questions.length - WORDINGS_SHOWN })}
              </Text>
            )}
            <Row wrap gap="xs">
              <Chip label={t('asked', { count })} />
              {unhelpful > 0 && (
                <Chip tone="attention" label={t('unhelpful', { count: unhelpful })} />
              )}
              <Text variant="tiny">{formatTime(group.lastAskedAt)}</Text>
            </Row>
          </Column>
          <IconButton
            icon={X}
            label={t('dismiss')}
            disabled={busy}
            onPress={() => dismiss.run({ ids, kind: 'dismiss' })}
          />
        </Row>
        {agentReply && <Fact label={t('agentReplied')}>{agentReply}</Fact>}
        <Row wrap>
          {closestAnswer && (
            <Button
              kind="primary"
              label={t('addTo', { title: closestAnswer.title })}
              disabled={busy}
              onPress={() => teach.run({ ids, kind: 'add', answerId: closestAnswer.id })}
            />
          )}
          <Button
            kind={closestAnswer ? 'secondary' : 'primary'}
            label={t('newAnswer')}
            onPress={() => setTeaching({ group, kind: 'create' })}
          />
          <Button label={t('addToAnswer')} onPress={() => setTeaching({ group, kind: 'add' })} />
          <Button
            label={t('noAnswer')}
            disabled={busy}
            onPress={() => teach.run({ ids, kind: 'no_answer' })}
          />
        </Row>
      </Card>
    );
  };
  return (
    <>
      <PagedList
        list={list}
        keyOf={({ ids }) => ids[0] ?? ''}
        renderItem={renderGroup}
        empty={
          <Empty icon={CircleCheck} title={t('nothingMissed')} hint={t('nothingMissedHint')} />
        }
      />
      {teaching?.kind === 'create' && <NewAnswerLesson group={teaching.group} onClose={close} />}
      {teaching?.kind === 'add' && (
        <AnswerPicker
          onPick={(answerId) => teach.run({ ids: teaching.group.ids, kind: 'add', answerId })}
          onClose={close}
        />
      )}
    </>
  );
}
