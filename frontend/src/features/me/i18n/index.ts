import { defineTexts } from '@/i18n';

export const { useT } = defineTexts(
  'me',
  { me: 'Me', language: 'Language', signOut: 'Sign out' },
  { me: '我的', language: '语言', signOut: '退出登录' },
);
