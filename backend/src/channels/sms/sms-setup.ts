import type { ChannelSetup } from '../adapter/adapter';
import { SmsSettings } from './sms-settings';

export const smsSetup: ChannelSetup<SmsSettings> = {
  input: SmsSettings,
  summary: {
    en: 'Chats, bulk and after-hangup SMS over your carrier’s SMPP link',
    zh: '通过运营商的 SMPP 连接收发短信，含群发和挂机短信',
  },
  before: [
    {
      en: 'Ask your carrier for an SMPP 3.4 transceiver account, and have it allow this server’s IP address.',
      zh: '向运营商申请 SMPP 3.4 收发（transceiver）账号，并请其放行本服务器的 IP 地址。',
    },
  ],
  after: [
    {
      en: 'Text the number from a phone: the message appears in the Inbox.',
      zh: '用手机向该号码发一条短信，它会出现在收件箱中。',
    },
  ],
  fields: {
    host: { label: { en: 'Server', zh: '服务器' } },
    port: { label: { en: 'Port', zh: '端口' }, initial: 2775 },
    tls: { label: { en: 'Encrypt the link (TLS)', zh: '加密连接（TLS）' }, initial: false },
    systemId: { label: { en: 'System ID', zh: '账号（System ID）' } },
    password: { label: { en: 'Password', zh: '密码' }, secret: true },
    systemType: {
      label: { en: 'System type', zh: '系统类型' },
      hint: { en: 'Only if the carrier gave you one.', zh: '仅在运营商提供时填写。' },
    },
    sender: {
      label: { en: 'Sender', zh: '发送方' },
      hint: {
        en: 'Your number with its country code, a short code or a name. Nobody can reply to a name.',
        zh: '带国家代码的号码、短号或名称。客户无法回复名称。',
      },
    },
    perSecond: {
      label: { en: 'Segments per second', zh: '每秒发送条数' },
      hint: { en: 'The rate in your contract.', zh: '以合同约定的速率为准。' },
      initial: 10,
    },
    window: {
      label: { en: 'Unanswered requests allowed', zh: '允许的未应答请求数' },
      hint: { en: 'Carriers call this the window.', zh: '运营商称之为窗口大小。' },
      initial: 10,
    },
    alphabet: {
      label: { en: 'The carrier’s default alphabet', zh: '运营商默认字符集' },
      hint: { en: 'Change this if @ or $ arrive wrong.', zh: '若 @ 或 $ 显示错误，请更改此项。' },
      initial: 'gsm',
      choices: {
        gsm: { en: 'GSM', zh: 'GSM' },
        ascii: { en: 'ASCII', zh: 'ASCII' },
        latin1: { en: 'Latin-1', zh: 'Latin-1' },
      },
    },
    longMessages: {
      label: { en: 'Long messages', zh: '长短信' },
      initial: 'header',
      choices: {
        header: { en: 'Split, with a header', zh: '拆分，使用 UDH' },
        sar: { en: 'Split, with SAR fields', zh: '拆分，使用 SAR 字段' },
        payload: { en: 'Whole', zh: '整条发送' },
      },
    },
    receiptIds: {
      label: { en: 'Message IDs in receipts', zh: '回执中的消息 ID' },
      hint: {
        en: 'Change this if messages arrive but never show as delivered.',
        zh: '若短信已送达却始终不显示“已送达”，请更改此项。',
      },
      initial: 'same',
      choices: {
        same: { en: 'As when sent', zh: '与发送时相同' },
        decimal: { en: 'Decimal, though sent as hex', zh: '十进制（发送时为十六进制）' },
        hex: { en: 'Hex, though sent as decimal', zh: '十六进制（发送时为十进制）' },
      },
    },
  },
};
