import { defineTexts } from '@/i18n';

export const { useT } = defineTexts(
  'monitor',
  {
    monitor: 'Agent monitor',
    department: 'Department',
    nobody: 'No voice agents here',
    nobodyHint: 'An admin switches voice on for each employee under Organisation.',
    today_one: '{{count}} call today',
    today_other: '{{count}} calls today',
  },
  {
    monitor: '坐席监控',
    department: '部门',
    nobody: '这里没有语音坐席',
    nobodyHint: '管理员可在“组织”中为员工开启语音。',
    today_one: '今日 {{count}} 通',
    today_other: '今日 {{count}} 通',
  },
);
