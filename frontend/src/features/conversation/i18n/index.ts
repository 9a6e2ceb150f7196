import { defineTexts, translateRefusals } from '@/i18n';
import { en } from './en';
import { zh } from './zh';

export const { useT, t } = defineTexts('conversation', en, zh);

translateRefusals({
  already_assigned: '{{name}} 正在处理此会话',
  conversation_closed: '此会话已结束',
  not_accepted: '请先接入会话',
  im_off: '你的在线客服已关闭，请联系管理员',
  empty_message: '请输入消息或添加文件',
  private_quote: '内部备注不能引用给客户',
  unknown_file: '文件已丢失，请重新添加',
  bot_has_no_answers: '机器人还没有任何答案，无法接手',
  newer_conversation: '此客户已有更新的会话，请在那里回复',
  sender_blocked: '请先解除屏蔽',
  no_destination: '请选择同事或部门',
  cannot_chat: '请选择已开启在线客服的在职同事',
  in_the_past: '请选择将来的时间',
});
