import { defineTexts, translateRefusals } from '@/i18n';
import { en } from './en';
import { zh } from './zh';

export const { useT } = defineTexts('tickets', en, zh);

translateRefusals({
  stale_version: '有人刚修改了此工单，请查看后重试',
  ticket_closed: '工单已关闭，无法修改',
  ticket_merged: '此工单已合并到 #{{number}}',
  required_to_resolve: '解决前请填写：{{labels}}',
  unknown_employee: '员工不存在',
  employee_disabled: '该员工的账号已停用',
  unknown_customer: '客户不存在',
  other_customer: '这属于另一位客户',
  unreachable: '工单没有关联会话，客户也没有邮箱',
  merge_into_itself: '不能把工单合并到它自己',
  merge_circle: '对方已合并到此工单，不能循环合并',
  already_merged: '此工单已被合并',
  merge_closed: '已关闭的工单不能合并',
  too_many_tags: '标签过多',
  too_many_links: '关联的工单过多',
  too_many_fields: '自定义字段已达上限',
  too_many_followers: '关注人过多',
  link_to_itself: '不能把工单关联到它自己',
  unknown_field: '自定义字段不存在',
  unknown_conversation: '会话不存在',
  too_many_filters: '筛选已达上限，请先删除一个',
  not_your_filter: '只有创建者或主管可以删除此筛选',
  bad_field_text: '最多 500 个字符',
  bad_field_number: '请输入 1250.5 这样的数字',
  bad_field_date: '请输入 2027-01-31 这样的日期',
  bad_field_choice: '请选择一项',
  bad_field_filter: '自定义字段的筛选条件无效',
  no_target: '请至少设置一项时限',
  policy_exists: '已有策略适用于此部门和优先级',
  no_choices: '请至少添加一个选项',
  label_taken: '已有同名字段',
});
