import { contextFor } from '../../testing/adapter-fixtures';
import { emailSetup } from '../email-setup';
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

export const mailContext = (settings: any) =>
  contextFor({ setup: emailSetup } as any, { settings, url: '', endpoints: () => ({}) }) as any;
