import type { AppLanguage, NotificationContent, NotificationKind } from './notifications';

type Wording = Record<NotificationKind, [title: string, body: string]>;

const TICKET = '#{number} {title}';

const WORDING: Record<AppLanguage, Wording> = {
  en: {
    conversation_queued: ['{customer} is waiting in the queue', '{text}'],
    conversations_queued: ['{count} conversations joined the queue', ''],
    conversation_assigned: ['{customer} was assigned to you', '{text}'],
    conversation_mention: ['{by} mentioned you about {customer}', '{text}'],
    conversation_reply: ['{customer} replied', '{text}'],
    long_wait: ['{customer} has waited {minutes} min', 'Nobody has answered yet'],
    channel_down: ['The channel {channel} stopped working', '{reason}'],
    ticket_assigned: ['A ticket was assigned to you', TICKET],
    ticket_mention: ['{by} mentioned you on a ticket', TICKET],
    ticket_reply: ['The customer replied on a ticket', TICKET],
    ticket_comment: ['{by} commented on a ticket', TICKET],
    ticket_status: ['A ticket is now {status}', TICKET],
    ticket_sla_warning: ['A ticket is about to miss its SLA', TICKET],
    ticket_sla_breach: ['A ticket missed its SLA', TICKET],
    ticket_overdue: ['A ticket is overdue', TICKET],
    ticket_rule: ['{text}', TICKET],
  },
  zh: {
    conversation_queued: ['{customer} 正在排队等待', '{text}'],
    conversations_queued: ['{count} 个会话进入排队', ''],
    conversation_assigned: ['{customer} 已分配给你', '{text}'],
    conversation_mention: ['{by} 在与 {customer} 的会话中提到了你', '{text}'],
    conversation_reply: ['{customer} 回复了', '{text}'],
    long_wait: ['{customer} 已等待 {minutes} 分钟', '尚无人回复'],
    channel_down: ['渠道 {channel} 已停止工作', '{reason}'],
    ticket_assigned: ['有工单分配给你', TICKET],
    ticket_mention: ['{by} 在工单中提到了你', TICKET],
    ticket_reply: ['客户回复了工单', TICKET],
    ticket_comment: ['{by} 评论了工单', TICKET],
    ticket_status: ['工单状态变为{status}', TICKET],
    ticket_sla_warning: ['工单即将超出 SLA 时限', TICKET],
    ticket_sla_breach: ['工单已超出 SLA 时限', TICKET],
    ticket_overdue: ['工单已逾期', TICKET],
    ticket_rule: ['{text}', TICKET],
  },
};

const STATUS_WORDS: Record<AppLanguage, Record<string, string>> = {
  en: { in_progress: 'in progress' },
  zh: {
    open: '待处理',
    in_progress: '处理中',
    pending: '等待中',
    resolved: '已解决',
    closed: '已关闭',
  },
};

/** The app's list, its alerts and the e-mails all use these words. */
export function wordNotification({ kind, params }: NotificationContent, language: AppLanguage) {
  const values: Record<string, string | number | undefined> = { ...params };
  if (kind === 'ticket_status')
    values.status = STATUS_WORDS[language][params.status] ?? params.status;
  const fill = (template: string) =>
    template.replace(/\{(\w+)\}/g, (_, name: string) => String(values[name] ?? ''));
  const [title, body] = WORDING[language][kind];
  return { title: fill(title), body: fill(body) };
}
