import { defineTexts } from '@/i18n';

export const { useT } = defineTexts(
  'email',
  {
    subject: 'Subject',
    subjectHint: 'A different subject starts a new thread in the customer’s mailbox.',
    noSubject: '(no subject)',
    cc: 'Cc',
    ccLine: 'Cc: {{addresses}}',
    fromLine: 'From: {{address}}',
    edit: 'Subject and Cc',
    showQuote: 'Show quoted text',
    hideQuote: 'Hide quoted text',
    formatted: 'View formatted',
  },
  {
    subject: '主题',
    subjectHint: '更改主题后，客户的邮箱中会开始新的邮件会话。',
    noSubject: '（无主题）',
    cc: '抄送',
    ccLine: '抄送：{{addresses}}',
    fromLine: '发件人：{{address}}',
    edit: '主题和抄送',
    showQuote: '显示引用内容',
    hideQuote: '隐藏引用内容',
    formatted: '查看排版',
  },
);
