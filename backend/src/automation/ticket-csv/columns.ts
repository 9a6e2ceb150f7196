import type { TicketField, TicketFieldType } from '@contact-center/contract/ticket-fields';
import type { CellType, Column } from '../../imports/columns';

/** Aliases are the headings and words that other help desks and spreadsheets use. */
const FIXED: Column[] = [
  {
    key: 'title',
    label: 'Title',
    aliases: ['Subject', 'Summary', '标题', '主题'],
    required: true,
  },
  {
    key: 'description',
    label: 'Description',
    aliases: ['Body', 'Content', 'Details', '描述', '内容'],
  },
  {
    key: 'status',
    label: 'Status',
    aliases: ['State', '状态'],
    choices: {
      open: ['new', 'to do', 'reopened', '待处理', '新建'],
      in_progress: ['active', 'processing', '处理中'],
      pending: [
        'hold',
        'on hold',
        'waiting',
        'stalled',
        'pending reminder',
        'pending close',
        '等待中',
        '挂起',
      ],
      resolved: ['solved', 'done', '已解决'],
      closed: ['merged', 'rejected', '已关闭'],
    },
  },
  {
    key: 'priority',
    label: 'Priority',
    aliases: ['优先级'],
    choices: {
      low: ['lowest', '1 low', '低'],
      normal: ['medium', '2 normal', '普通', '中'],
      high: ['3 high', '高'],
      urgent: ['highest', 'critical', '紧急'],
    },
  },
  { key: 'assignee', label: 'Assignee', aliases: ['Assignee email', 'Agent', 'Owner', '负责人'] },
  { key: 'department', label: 'Department', aliases: ['Group', 'Team', 'Queue', '部门'] },
  {
    key: 'name',
    label: 'Customer',
    aliases: ['Customer name', 'Requester', 'Requester name', 'Contact', '客户'],
  },
  {
    key: 'email',
    label: 'Customer e-mail',
    aliases: ['Requester email', 'Contact email', '客户邮箱', '邮箱'],
  },
  { key: 'tags', label: 'Tags', aliases: ['Labels', '标签'], type: 'list' },
  {
    key: 'createdAt',
    label: 'Created',
    aliases: ['Created time', 'Requested', '创建时间'],
    type: 'instant',
  },
  { key: 'dueAt', label: 'Due', aliases: ['Due date', '截止时间'], type: 'instant' },
  {
    key: 'resolvedAt',
    label: 'Resolved',
    aliases: ['Resolved time', 'Solved', 'Solved at', 'Closed at', '解决时间'],
    type: 'instant',
  },
  {
    key: 'externalId',
    label: 'ID',
    aliases: ['Ticket ID', 'Ticket number', 'Number', '#', '编号'],
  },
];

const CELL_TYPES: Record<TicketFieldType, CellType> = {
  text: 'text',
  number: 'number',
  date: 'day',
  choice: 'text',
  checkbox: 'flag',
};

export const keyOfField = ({ id }: { id: string }) => `fields.${id}`;

export const ticketCsvColumns = (fields: TicketField[]): Column[] => [
  ...FIXED,
  ...fields.map((field) => ({
    key: keyOfField(field),
    label: field.label,
    type: CELL_TYPES[field.type],
  })),
];
