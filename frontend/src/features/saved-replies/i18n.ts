import { defineTexts } from '@/i18n';

export const { useT } = defineTexts(
  'savedReplies',
  {
    title: 'Saved replies',
    add: 'New saved reply',
    edit: 'Edit saved reply',
    empty: 'No saved replies yet',
    emptyHint: 'Save what you often write, then type / in any reply to use it.',
    shortcut: 'Shortcut',
    shortcutHint: 'Typed after / in the composer',
    body: 'Reply',
    bodyHint: 'May hold {{variables}}',
    shared: 'Shared',
    share: 'Share with everyone',
    deleteTitle: 'Delete /{{shortcut}}?',
  },
  {
    title: '快捷回复',
    add: '新建快捷回复',
    edit: '编辑快捷回复',
    empty: '还没有快捷回复',
    emptyHint: '保存常用语，回复时输入 / 即可使用。',
    shortcut: '快捷词',
    shortcutHint: '在输入框中跟在 / 之后输入',
    body: '回复内容',
    bodyHint: '可以使用 {{variables}}',
    shared: '共享',
    share: '共享给所有人',
    deleteTitle: '删除 /{{shortcut}}？',
  },
);
