import { TICKET_PRIORITIES, TICKET_STATUSES } from '@contact-center/contract/tickets';
import { asOptions, useDepartments, useEmployees } from '@/api/directory';
import { useT } from './i18n';

export function useTicketOptions() {
  const t = useT();
  return {
    statuses: TICKET_STATUSES.map((value) => ({ value, label: t(value) })),
    priorities: TICKET_PRIORITIES.map((value) => ({ value, label: t(value) })),
    colleagues: asOptions(useEmployees().filter(({ active }) => active)),
    departments: asOptions(useDepartments()),
  };
}
