import type { Message } from '@contact-center/contract/messages';
import { useState, type PropsWithChildren } from 'react';
import { Column, Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text, type TextProps } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { HtmlView } from '@/platform/HtmlView';
import { TOUCH_TARGET } from '@/theme';
import { useT } from './i18n';

interface EmailBodyProps {
  email: Message['email'];
  inks: Record<'body' | 'faint', TextProps['tone']>;
}

/** Puts a mail's subject and people above its text, and its folded quote below. */
export function EmailBody({ email, inks, children }: PropsWithChildren<EmailBodyProps>) {
  const t = useT();
  const [showsQuote, setShowsQuote] = useState(false);
  const [showsHtml, setShowsHtml] = useState(false);
  if (!email) return children;
  const { subject, from, cc = [], quotedText, html } = email;
  const faint = (text: string) => (
    <Text variant="small" tone={inks.faint} selectable>
      {text}
    </Text>
  );
  const link = (label: string, onPress: () => void) => (
    <Touchable onPress={onPress} style={{ minHeight: TOUCH_TARGET, justifyContent: 'center' }}>
      <Text variant="small" tone={inks.faint} style={{ textDecorationLine: 'underline' }}>
        {label}
      </Text>
    </Touchable>
  );
  return (
    <>
      <Column gap="none">
        {subject ? (
          <Text variant="name" tone={inks.body} selectable>
            {subject}
          </Text>
        ) : null}
        {from ? faint(t('fromLine', { address: from })) : null}
        {cc.length > 0 && faint(t('ccLine', { addresses: cc.join(', ') }))}
      </Column>
      {children}
      <Row wrap gap="lg">
        {quotedText
          ? link(t(showsQuote ? 'hideQuote' : 'showQuote'), () => setShowsQuote(!showsQuote))
          : null}
        {html && HtmlView ? link(t('formatted'), () => setShowsHtml(true)) : null}
      </Row>
      {showsQuote && quotedText ? faint(quotedText) : null}
      {showsHtml && html && HtmlView ? (
        <Sheet title={subject || t('noSubject')} onClose={() => setShowsHtml(false)}>
          <HtmlView title={t('formatted')} html={html} />
        </Sheet>
      ) : null}
    </>
  );
}
