import { asOptions, useChannels, useDepartments, useEmployees } from '@/api/directory';
import { useList } from '@/api/queries';
import { Button } from '@/components/Button';
import { Select } from '@/components/form/Select';
import { Sheet } from '@/components/Sheet';
import { useCommonT } from '@/i18n/common';
import { useInboxT } from './i18n';
import { useInboxChoice } from './inbox-choice';

export function FilterSheet({ onClose }: { onClose: () => void }) {
  const t = useInboxT();
  const common = useCommonT();
  const { filter } = useInboxChoice();
  const labels = useList<string>('/conversations/labels').items ?? [];
  const fields = [
    ['channelId', 'channel', asOptions(useChannels().filter(({ type }) => type !== 'voice'))],
    ['label', 'label', labels.map((label) => ({ value: label, label }))],
    ['departmentId', 'department', asOptions(useDepartments())],
    ['assigneeId', 'assignee', asOptions(useEmployees())],
  ] as const;
  const footer = (
    <>
      <Button label={t('clearFilters')} onPress={() => useInboxChoice.setState({ filter: {} })} />
      <Button kind="primary" label={common('done')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t('filters')} onClose={onClose} footer={footer}>
      {fields.map(([name, label, options]) => (
        <Select<string | null>
          key={name}
          label={t(label)}
          options={[{ value: null, label: common('all') }, ...options]}
          value={filter[name]}
          onChange={(value) =>
            useInboxChoice.setState({ filter: { ...filter, [name]: value ?? undefined } })
          }
        />
      ))}
    </Sheet>
  );
}
