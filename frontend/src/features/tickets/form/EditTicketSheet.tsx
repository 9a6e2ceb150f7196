import { diffTickets } from '@contact-center/contract/ticket-diff';
import type { FieldChange } from '@contact-center/contract/ticket-events';
import { missingToResolve } from '@contact-center/contract/ticket-fields';
import { TicketChanges, type Ticket } from '@contact-center/contract/tickets';
import { useState } from 'react';
import { api } from '@/api/client';
import { ApiError } from '@/api/errors';
import { FormSheet } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { Notice } from '@/components/States';
import { useT } from '../i18n';
import { changeTicket, showTicket, ticketPath, useTicketFields } from '../ticket-data';
import { useChangeWords } from '../useChangeWords';
import { editsOf } from './edits';
import { CustomFields, FurtherFields, MainFields } from './TicketFields';

interface EditProps {
  ticket: Ticket;
  onClose: () => void;
}

export function EditTicketSheet({ ticket, onClose }: EditProps) {
  const t = useT();
  const word = useChangeWords();
  const [base, setBase] = useState(ticket);
  const [theirs, setTheirs] = useState<FieldChange[]>();

  const form = useForm(TicketChanges, base, async (values) => {
    if (!values.title) {
      const message = t('titleRequired');
      throw new ApiError(422, { code: 'required', message, fields: { title: message } });
    }
    const edits = editsOf(base, values);
    try {
      await changeTicket(base.id, { ...edits, version: base.version });
      onClose();
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 409) throw error;
      const latest = await api.get<Ticket>(ticketPath(base.id));
      showTicket(latest);
      setTheirs(diffTickets(base, latest));
      setBase(latest);
      const rebased = { ...latest, ...edits, fields: { ...latest.fields, ...edits.fields } };
      form.reset(rebased, { keepDefaultValues: true });
      const message = t('conflictShort');
      throw new ApiError(409, { code: 'conflict_shown', message });
    }
  });

  return (
    <FormSheet form={form} title={t('editTicket')} onClose={onClose} key={base.version}>
      {theirs && <Notice text={[t('conflict'), ...theirs.map(word)].join('\n')} />}
      <MainFields form={form} />
      <FurtherFields form={form} />
    </FormSheet>
  );
}

/** Asks for the fields that the ticket lacks, and resolves it. */
export function ResolveSheet({ ticket, onClose }: EditProps) {
  const t = useT();
  const missing = missingToResolve(useTicketFields(), ticket.fields);
  const form = useForm(TicketChanges, { status: 'resolved', fields: {} }, async (values) => {
    await changeTicket(ticket.id, { ...values, version: ticket.version });
    onClose();
  });
  return (
    <FormSheet
      form={form}
      title={t('requiredToResolve')}
      submitLabel={t('resolve')}
      onClose={onClose}
    >
      <CustomFields form={form} fields={missing} />
    </FormSheet>
  );
}
