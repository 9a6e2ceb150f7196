import { defineTexts, translateRefusals } from '@/i18n';
import { en } from './en';
import { zh } from './zh';

export const { useT } = defineTexts('routing', en, zh);

translateRefusals({
  clockTime: '请输入类似 09:30 的时间',
  calendarDate: '请输入类似 2027-12-25 的日期',
});
