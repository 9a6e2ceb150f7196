import type { Macro, TicketRule } from '@contact-center/contract/automation';
import Plus from 'lucide-react-native/icons/plus';
import Workflow from 'lucide-react-native/icons/workflow';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { api } from '@/api/client';
import { useAction, useWholeList } from '@/api/queries';
import { Button, IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Confirm } from '@/components/Confirm';
import { Column } from '@/components/Layout';
import { Menu, type MenuItem } from '@/components/Menu';
import { RowCard } from '@/components/RowCard';
import { RoleGate, Screen } from '@/components/Screen';
import { Empty, Pending } from '@/components/States';
import { Tabs } from '@/components/Tabs';
import { Text } from '@/components/Text';
import { useCommonT } from '@/i18n/common';
import { formatDuration } from '@/i18n/time';
import { MacroEditor, RuleEditor } from './Editors';
import { useT } from './i18n';
import { useVocabulary } from './vocabulary';

const RULES = '/ticket-rules';
const MACROS = '/macros';

function RowMenu(props: { list: string; item: Macro; more?: (MenuItem | false)[] }) {
  const {
    list,
    item: { id, name },
    more = [],
  } = props;
  const t = useT();
  const common = useCommonT();
  const [isAsking, setAsking] = useState(false);
  const remove = useAction(() => api.delete(`${list}/${id}`), { refresh: [list] });
  const ask = { label: common('delete'), danger: true, onPress: () => setAsking(true) };
  return (
    <>
      <Menu label={t('actionsFor', { name })} items={[...more, ask]} />
      {isAsking && (
        <Confirm
          title={t('deleteTitle', { name })}
          action={common('delete')}
          busy={remove.busy}
          onConfirm={remove.run}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function Rules({ onEdit }: { onEdit: (rule?: TicketRule) => void }) {
  const t = useT();
  const words = useVocabulary('rule');
  const list = useWholeList<TicketRule>(RULES);
  const write = useAction((send: () => Promise<unknown>) => send(), { refresh: [RULES] });
  const rules = list.items;
  if (!rules) return <Pending query={list} />;
  if (rules.length === 0) {
    return (
      <Empty icon={Workflow} title={t('noRules')} hint={t('noRulesHint')}>
        <Button kind="primary" label={t('addRule')} onPress={() => onEdit()} />
      </Empty>
    );
  }

  const menuOf = (rule: TicketRule, index: number) => {
    const moveTo = (position: number) => () => {
      const ids = rules.map(({ id }) => id).filter((id) => id !== rule.id);
      ids.splice(position, 0, rule.id);
      write.run(() => api.post(`${RULES}/order`, { ids }));
    };
    const toggle = () => api.put(`${RULES}/${rule.id}`, { ...rule, enabled: !rule.enabled });
    return [
      { label: t(rule.enabled ? 'switchOff' : 'switchOn'), onPress: () => write.run(toggle) },
      index > 0 && { label: t('moveUp'), onPress: moveTo(index - 1) },
      index < rules.length - 1 && { label: t('moveDown'), onPress: moveTo(index + 1) },
    ];
  };
  const whenOf = ({ trigger, anchor, afterMinutes }: TicketRule) =>
    afterMinutes
      ? t('after', { anchor: t(`anchor.${anchor}`), time: formatDuration(afterMinutes * 60_000) })
      : t(`trigger.${trigger}`);

  return (
    <Column gap="sm">
      <Text variant="small">{t('orderHint')}</Text>
      {rules.map((rule, index) => (
        <RowCard
          key={rule.id}
          title={rule.name}
          subtitle={whenOf(rule)}
          trailing={!rule.enabled && <Chip label={t('off')} />}
          actions={<RowMenu list={RULES} item={rule} more={menuOf(rule, index)} />}
          onPress={() => onEdit(rule)}
        >
          {rule.conditions.length > 0 && (
            <Text variant="small" tone="text">
              {`${t('if')} ${rule.conditions.map(words.describeCondition).join(t(`join.${rule.match}`))}`}
            </Text>
          )}
          <Text variant="small" tone="text">
            {rule.actions.map(words.describeAction).join('\n')}
          </Text>
          {rule.lastError && (
            <Text variant="small" tone="danger">
              {t('lastError', { reason: rule.lastError })}
            </Text>
          )}
        </RowCard>
      ))}
    </Column>
  );
}

function Macros({ onEdit }: { onEdit: (macro?: Macro) => void }) {
  const t = useT();
  const { describeAction } = useVocabulary('macro');
  const list = useWholeList<Macro>(MACROS);
  if (!list.items) return <Pending query={list} />;
  if (list.items.length === 0) {
    return (
      <Empty icon={Zap} title={t('noMacros')} hint={t('noMacrosHint')}>
        <Button kind="primary" label={t('addMacro')} onPress={() => onEdit()} />
      </Empty>
    );
  }
  return (
    <Column gap="sm">
      {list.items.map((macro) => (
        <RowCard
          key={macro.id}
          title={macro.name}
          actions={<RowMenu list={MACROS} item={macro} />}
          onPress={() => onEdit(macro)}
        >
          <Text variant="small">{macro.actions.map(describeAction).join('\n')}</Text>
        </RowCard>
      ))}
    </Column>
  );
}

export function AutomationScreen() {
  const t = useT();
  const [tab, setTab] = useState<'rules' | 'macros'>('rules');
  const [editing, setEditing] = useState<{ rule?: TicketRule; macro?: Macro }>();
  const isRules = tab === 'rules';
  const Editor = isRules ? RuleEditor : MacroEditor;
  const add = (
    <IconButton
      kind="primary"
      icon={Plus}
      label={t(isRules ? 'addRule' : 'addMacro')}
      onPress={() => setEditing({})}
    />
  );
  return (
    <RoleGate atLeast="admin">
      <Screen title={t('title')} back="/me" actions={add}>
        <Tabs
          tabs={(['rules', 'macros'] as const).map((value) => ({ value, label: t(value) }))}
          value={tab}
          onChange={setTab}
        />
        {isRules ? (
          <Rules onEdit={(rule) => setEditing({ rule })} />
        ) : (
          <Macros onEdit={(macro) => setEditing({ macro })} />
        )}
        {editing && <Editor {...editing} onClose={() => setEditing(undefined)} />}
      </Screen>
    </RoleGate>
  );
}
