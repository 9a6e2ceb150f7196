import { BotTrial, type BotTrialResult } from '@contact-center/contract/bot';
import { useState } from 'react';
import { api } from '@/api/client';
import { Bars } from '@/components/Bars';
import { Chip } from '@/components/Chip';
import { Submit, TextField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { Card, Row, Section } from '@/components/Layout';
import { Notice } from '@/components/States';
import { Text } from '@/components/Text';
import { useInboxT } from '@/features/inbox/i18n';
import { useColors } from '@/theme';
import { useT } from './i18n';

export function TestConsole() {
  const t = useT();
  const inbox = useInboxT();
  const colors = useColors();
  const [result, setResult] = useState<BotTrialResult>();
  const form = useForm(BotTrial, { text: '' }, async (trial) =>
    setResult(await api.post<BotTrialResult>('/bot/test', trial)),
  );
  return (
    <>
      <Card>
        <TextField form={form} name="text" label={t('question')} hint={t('testHint')} />
        <Submit form={form} label={t('ask')} />
      </Card>
      {result && (
        <>
          <Section title={t('wouldSay')}>
            {result.replies.map(({ body, buttons }) => (
              <Card
                key={body}
                style={{ backgroundColor: colors.botFill, borderColor: colors.botBorder }}
              >
                <Text selectable>{body}</Text>
                {buttons && (
                  <Row wrap gap="xs">
                    {buttons.map(({ id, label }) => (
                      <Chip key={id} label={label} />
                    ))}
                  </Row>
                )}
              </Card>
            ))}
            {result.handoffReason && (
              <Notice text={t('handsOff', { reason: inbox(result.handoffReason) })} />
            )}
          </Section>
          {result.matches.length > 0 && (
            <Section title={t('matches')} hint={t('matchesHint')}>
              <Card>
                <Bars
                  full={1}
                  bars={result.matches.map(({ title, confidence }) => ({
                    label: title ?? t('noAnswer'),
                    value: confidence,
                    text: `${Math.floor(confidence * 100)}%`,
                  }))}
                />
              </Card>
            </Section>
          )}
        </>
      )}
    </>
  );
}
