import type { Macro } from '@contact-center/contract/automation';
import type { Ticket } from '@contact-center/contract/tickets';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { api, newId } from '@/api/client';
import { showDone } from '@/api/errors';
import { useAction, useWholeList } from '@/api/queries';
import { IconButton } from '@/components/Button';
import { MenuSheet } from '@/components/Menu';
import { useT } from './i18n';
import { useVocabulary } from './vocabulary';

function MacroMenu(props: { macros: Macro[]; onRun: (macro: Macro) => void; onClose: () => void }) {
  const t = useT();
  const { describeAction } = useVocabulary('macro');
  const items = props.macros.map((macro) => ({
    label: macro.name,
    hint: macro.actions.map(describeAction).join('\n'),
    onPress: () => props.onRun(macro),
  }));
  return <MenuSheet title={t('runMacro')} items={items} onClose={props.onClose} />;
}

/** Shows nothing where there are no macros or the ticket is closed. */
export function MacroButton({ ticket }: { ticket: Ticket }) {
  const t = useT();
  const macros = useWholeList<Macro>('/macros').items ?? [];
  const [isOpen, setOpen] = useState(false);
  // A run whose answer was lost keeps its id, so that trying again sends no second reply.
  const [unconfirmed] = useState(() => new Map<string, string>());
  const { run, busy } = useAction(
    async ({ id, name }: Macro) => {
      const key = `${id} ${ticket.id}`;
      const clientId = unconfirmed.get(key) ?? newId();
      unconfirmed.set(key, clientId);
      await api.post(`/macros/${id}/run`, { ticketId: ticket.id, clientId });
      unconfirmed.delete(key);
      showDone(t('macroRan', { name }));
    },
    { refresh: ['/tickets'] },
  );
  if (macros.length === 0 || ticket.status === 'closed') return null;
  return (
    <>
      <IconButton icon={Zap} label={t('runMacro')} busy={busy} onPress={() => setOpen(true)} />
      {isOpen && <MacroMenu macros={macros} onRun={run} onClose={() => setOpen(false)} />}
    </>
  );
}
