import type { RuleInput, RuleTrialResult } from '@contact-center/contract/automation';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '@/api/client';
import { errorText } from '@/api/errors';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Input } from '@/components/form/Inputs';
import type { Form } from '@/components/form/useForm';
import { Column, Row, Section } from '@/components/Layout';
import { Notice } from '@/components/States';
import { Text } from '@/components/Text';
import { useT } from './i18n';
import type { Vocabulary } from './vocabulary';

/** Tries the rule as it stands in the form, saved or not. */
export function RuleTrial({ form, words }: { form: Form<RuleInput>; words: Vocabulary }) {
  const t = useT();
  const [typed, setTyped] = useState('');
  const ticketNumber = typed.replace(/[#\s]/g, '');
  const {
    mutate,
    isPending,
    data: result,
    error,
    variables: tried,
  } = useMutation({
    mutationFn: (rule: RuleInput) =>
      api.post<RuleTrialResult>('/ticket-rules/try', {
        rule: { ...rule, name: rule.name || t('try') },
        ticketNumber,
      }),
  });
  const run = () => mutate(JSON.parse(JSON.stringify(form.getValues())) as RuleInput);
  return (
    <Section title={t('try')} hint={t('tryHint')}>
      {error && <Notice tone="danger" text={errorText(error)} />}
      {result && (
        <>
          <Notice
            tone={result.matches ? 'success' : 'neutral'}
            text={t(result.matches ? 'wouldAct' : 'wouldSkip', result.ticket)}
          />
          {result.refusal && (
            <Notice tone="danger" text={t('wouldBeRefused', { reason: result.refusal })} />
          )}
          {tried.conditions?.map((condition, index) => (
            <Row key={index}>
              <Text variant="small" grow>
                {words.describeCondition(condition)}
              </Text>
              <Chip
                tone={result.conditions[index] ? 'success' : 'neutral'}
                label={t(result.conditions[index] ? 'holds' : 'fails')}
              />
            </Row>
          ))}
        </>
      )}
      <Row align="flex-end">
        <Column grow>
          <Input
            kind="number"
            label={t('ticketNumber')}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={run}
          />
        </Column>
        <Button label={t('tryNow')} disabled={!ticketNumber} busy={isPending} onPress={run} />
      </Row>
    </Section>
  );
}
