import type { Department, Employee } from '@contact-center/contract/organization';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useWholeList } from '@/api/queries';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Column, Row, Section } from '@/components/Layout';
import { Menu, type MenuItem } from '@/components/Menu';
import { RowCard } from '@/components/RowCard';
import { SearchField } from '@/components/SearchField';
import { Empty, Pending } from '@/components/States';
import { Text } from '@/components/Text';
import { useCommonT } from '@/i18n/common';
import { space } from '@/theme';
import { inTreeOrder } from './department-tree';
import { DeleteDepartment, DepartmentEditor } from './DepartmentSheets';
import { EmployeeEditor, InviteSheet } from './EmployeeSheets';
import { useT } from './i18n';
import { VerificationReviews } from './VerificationReviews';

const DEEPEST_INDENT = 3;
const SEARCH_FROM = 10;

function EmployeeRow({ employee, onPress }: { employee: Employee; onPress: () => void }) {
  const t = useT();
  const common = useCommonT();
  const { name, email, role, active, imEnabled, voiceEnabled } = employee;
  return (
    <RowCard title={name} subtitle={email} leading={<Avatar name={name} />} onPress={onPress}>
      <Row wrap gap="xs">
        <Chip label={common(role)} />
        {active ? (
          <>
            <Chip
              label={t(imEnabled ? 'imOn' : 'imOff')}
              tone={imEnabled ? 'success' : 'attention'}
            />
            <Chip
              label={t(voiceEnabled ? 'voiceOn' : 'voiceOff')}
              tone={voiceEnabled ? 'success' : 'attention'}
            />
          </>
        ) : (
          <Chip label={t('disabled')} tone="danger" />
        )}
      </Row>
    </RowCard>
  );
}

export function PeopleTab() {
  const t = useT();
  const common = useCommonT();
  const departments = useWholeList<Department>('/departments');
  const employees = useWholeList<Employee>('/employees');
  const [search, setSearch] = useState('');
  const [sheet, setSheet] = useState<ReactNode>();
  if (!departments.items) return <Pending query={departments} />;
  if (!employees.items) return <Pending query={employees} />;

  const onClose = () => setSheet(undefined);
  const invite = (departmentId: string | null) =>
    setSheet(<InviteSheet {...{ departmentId, onClose }} />);
  const edit = (department: Partial<Department>) =>
    setSheet(<DepartmentEditor {...{ department, onClose }} />);
  const actionsFor = (department: Department): MenuItem[] => [
    { label: t('inviteEmployee'), icon: UserPlus, onPress: () => invite(department.id) },
    { label: t('addInside'), icon: FolderPlus, onPress: () => edit({ parentId: department.id }) },
    { label: t('editDepartment'), icon: Pencil, onPress: () => edit(department) },
    {
      label: common('delete'),
      icon: Trash,
      danger: true,
      onPress: () => setSheet(<DeleteDepartment {...{ department, onClose }} />),
    },
  ];

  const wanted = search.trim().toLowerCase();
  const found = employees.items.filter(({ name, email }) =>
    `${name} ${email}`.toLowerCase().includes(wanted),
  );
  const groups = [...inTreeOrder(departments.items), undefined]
    .map((branch) => ({
      branch,
      people: found.filter(({ departmentId }) => departmentId === (branch?.id ?? null)),
    }))
    .filter(({ branch, people }) => people.length > 0 || (branch && !wanted));

  return (
    <>
      <Row wrap>
        <Button kind="primary" icon={UserPlus} label={t('invite')} onPress={() => invite(null)} />
        <Button icon={FolderPlus} label={t('addDepartment')} onPress={() => edit({})} />
      </Row>
      <VerificationReviews />
      {employees.items.length > SEARCH_FROM && (
        <SearchField value={search} onChange={setSearch} label={t('findPerson')} />
      )}
      {groups.length === 0 && <Empty title={common('noMatches')} />}
      {groups.map(({ branch, people }) => {
        const name = branch?.fullName ?? t('noDepartment');
        const marginLeft = Math.min(branch?.depth ?? 0, DEEPEST_INDENT) * space.lg;
        return (
          <Column key={branch?.id ?? ''} role="group" aria-label={name} style={{ marginLeft }}>
            <Section
              title={name}
              action={
                branch && <Menu label={t('actionsFor', { name })} items={actionsFor(branch)} />
              }
            >
              {people.length === 0 && <Text variant="small">{t('nobodyHere')}</Text>}
              {people.map((employee) => (
                <EmployeeRow
                  key={employee.id}
                  employee={employee}
                  onPress={() => setSheet(<EmployeeEditor {...{ employee, onClose }} />)}
                />
              ))}
            </Section>
          </Column>
        );
      })}
      {sheet}
    </>
  );
}
