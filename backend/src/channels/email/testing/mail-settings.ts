import { MAIL_PASSWORD } from './dovecot';

export const mailSettings = (address: string, imapPort: number, smtpPort: number) => ({
  address,
  password: MAIL_PASSWORD,
  imapHost: '127.0.0.1',
  imapPort,
  imapSecurity: 'none',
  smtpHost: '127.0.0.1',
  smtpPort,
  smtpSecurity: 'none',
});
