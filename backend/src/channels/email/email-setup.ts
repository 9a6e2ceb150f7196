import type { ChannelSetup } from '../adapter/adapter';
import { EmailSettings } from './email-settings';

const withPassword = { setting: 'signIn', is: 'password' };
const withOauth = { setting: 'signIn', is: 'oauth' };
const securities = {
  tls: { en: 'TLS', zh: 'TLS' },
  starttls: { en: 'STARTTLS', zh: 'STARTTLS' },
  none: { en: 'None (unsafe)', zh: '不加密（不安全）' },
};

export const emailSetup: ChannelSetup<EmailSettings> = {
  input: EmailSettings,
  summary: {
    en: 'Reads a mailbox over IMAP and answers over SMTP.',
    zh: '通过 IMAP 收取邮件，通过 SMTP 回复。',
  },
  before: [
    {
      en: 'Switch on IMAP and SMTP for the mailbox. Gmail takes an app password or OAuth; Microsoft 365 takes OAuth only.',
      zh: '为邮箱开启 IMAP 和 SMTP。Gmail 可使用应用专用密码或 OAuth；Microsoft 365 仅支持 OAuth。',
    },
  ],
  after: [
    {
      en: 'Send the mailbox an e-mail. Only mail that arrives from now on is read, and nothing in the mailbox is changed.',
      zh: '向该邮箱发送一封邮件。系统只读取此后收到的邮件，不会改动邮箱中的任何内容。',
    },
  ],
  fields: {
    address: { label: { en: 'E-mail address', zh: '邮箱地址' } },
    senderName: { label: { en: 'Name that customers see', zh: '客户看到的发件人名称' } },
    opensTickets: {
      label: { en: 'Open tickets instead of conversations', zh: '创建工单而非会话' },
      initial: false,
    },
    signIn: {
      label: { en: 'Sign in with', zh: '登录方式' },
      initial: 'password',
      choices: { password: { en: 'Password', zh: '密码' }, oauth: { en: 'OAuth', zh: 'OAuth' } },
    },
    username: {
      label: { en: 'User name', zh: '用户名' },
      hint: { en: 'Only if it is not the address.', zh: '与邮箱地址不同时填写。' },
    },
    password: { label: { en: 'Password', zh: '密码或授权码' }, secret: true, when: withPassword },
    tokenUrl: {
      label: { en: 'Token address', zh: '令牌地址' },
      hint: {
        en: 'Google: https://oauth2.googleapis.com/token. Microsoft: https://login.microsoftonline.com/TENANT/oauth2/v2.0/token.',
        zh: 'Google：https://oauth2.googleapis.com/token。Microsoft：https://login.microsoftonline.com/TENANT/oauth2/v2.0/token。',
      },
      when: withOauth,
    },
    clientId: { label: { en: 'Client ID', zh: '客户端 ID' }, when: withOauth },
    clientSecret: {
      label: { en: 'Client secret', zh: '客户端密钥' },
      secret: true,
      when: withOauth,
    },
    refreshToken: { label: { en: 'Refresh token', zh: '刷新令牌' }, secret: true, when: withOauth },
    imapHost: { label: { en: 'Incoming server (IMAP)', zh: '收件服务器（IMAP）' } },
    imapPort: { label: { en: 'IMAP port', zh: 'IMAP 端口' }, initial: 993 },
    imapSecurity: {
      label: { en: 'IMAP encryption', zh: 'IMAP 加密' },
      initial: 'tls',
      choices: securities,
    },
    folder: { label: { en: 'Folder to read', zh: '读取的文件夹' }, initial: 'INBOX' },
    smtpHost: { label: { en: 'Outgoing server (SMTP)', zh: '发件服务器（SMTP）' } },
    smtpPort: { label: { en: 'SMTP port', zh: 'SMTP 端口' }, initial: 587 },
    smtpSecurity: {
      label: { en: 'SMTP encryption', zh: 'SMTP 加密' },
      hint: {
        en: 'STARTTLS on port 587, TLS on 465.',
        zh: '587 端口用 STARTTLS，465 端口用 TLS。',
      },
      initial: 'starttls',
      choices: securities,
    },
  },
};
