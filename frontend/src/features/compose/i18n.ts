import { defineTexts } from '@/i18n';

export const { useT } = defineTexts(
  'compose',
  { savedReplies: 'Saved replies', colleagues: 'Colleagues', addSavedReply: 'Add a saved reply' },
  { savedReplies: '快捷回复', colleagues: '同事', addSavedReply: '添加快捷回复' },
);
