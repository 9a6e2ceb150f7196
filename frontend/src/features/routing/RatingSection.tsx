import type { Conversation } from '@contact-center/contract/conversations';
import type { Rating } from '@contact-center/contract/routing';
import { setRecord, useRecord } from '@/api/queries';
import { Fact, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useServerEvent } from '@/realtime/hooks';
import { useT } from './i18n';

const pathOf = (conversationId: string) => `/conversations/${conversationId}/rating`;

/** Nothing until the customer has rated. */
export function RatingSection({ conversation }: { conversation: Conversation }) {
  const t = useT();
  const rating = useRecord<{ rating: Rating | null }>(pathOf(conversation.id)).data?.rating;
  useServerEvent('conversation.rated', (rated) => {
    setRecord(pathOf(rated.conversationId), { rating: rated });
  });
  if (!rating) return null;
  const { score, comment } = rating;
  return (
    <Fact label={t('rating')}>
      <Row>
        <Text tone="bot" aria-hidden>
          {'★'.repeat(score).padEnd(5, '☆')}
        </Text>
        <Text>{t('score', { score })}</Text>
      </Row>
      {comment ? <Text selectable>{comment}</Text> : null}
    </Fact>
  );
}
