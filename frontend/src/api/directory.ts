import type { Channel } from '@contact-center/contract/channels';
import type { Department, Employee } from '@contact-center/contract/organization';
import { useWholeList } from './queries';

const NONE: never[] = [];

/** Disabled ones too, so that old records can name them. */
export const useEmployees = (): Employee[] => useWholeList<Employee>('/employees').items ?? NONE;

export const useDepartments = (): Department[] =>
  useWholeList<Department>('/departments').items ?? NONE;

export const useChannels = (): Channel[] => useWholeList<Channel>('/channels').items ?? NONE;

export const asOptions = (records: { id: string; name: string }[]) =>
  records.map(({ id, name }) => ({ value: id, label: name }));
