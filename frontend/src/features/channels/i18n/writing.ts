import { defineTexts, translateRefusals } from '@/i18n';

const en = {
  timeLeft: '{{time}} left to reply',
  sendsLeft_one: '{{count}} send left',
  sendsLeft_other: '{{count}} sends left',
  sendTemplate: 'Send a template',
  template: 'Template',
  chooseTemplate: 'Choose a template',
  noTemplates: 'No approved templates',
  noTemplatesHint: "Create one in the provider's own console, and wait for its approval.",
  value: 'Value {{place}}',
  preview: 'The customer will see',
  send: 'Send',
  writeFirst: 'Write',
  writeTo: 'Write to {{name}}',
  channel: 'Channel',
  subject: 'Subject',
  cc: 'Cc',
  message: 'Message',
};

export const { useT: useWritingT } = defineTexts('channelWriting', en, {
  timeLeft: '还可回复 {{time}}',
  sendsLeft_one: '还可发送 {{count}} 条',
  sendsLeft_other: '还可发送 {{count}} 条',
  sendTemplate: '发送模板',
  template: '模板',
  chooseTemplate: '请选择模板',
  noTemplates: '没有已审核的模板',
  noTemplatesHint: '请在服务商后台创建模板，并等待审核通过。',
  value: '变量 {{place}}',
  preview: '客户将看到',
  send: '发送',
  writeFirst: '发消息',
  writeTo: '给{{name}}发消息',
  channel: '渠道',
  subject: '主题',
  cc: '抄送',
  message: '消息',
});

translateRefusals({
  unknown_template: '请选择已审核的模板',
  template_values: '请填写模板的所有变量',
  cannot_write_first: '无法通过此渠道联系该客户',
  with_another_team: '其他团队正在此渠道与该客户会话',
  address_of_another: '另一位客户已在使用此地址，请合并两位客户，或联系那位客户',
});
