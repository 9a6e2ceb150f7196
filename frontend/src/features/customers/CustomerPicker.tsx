import type { Customer } from '@contact-center/contract/customers';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { setRecord, useList, useRecord } from '@/api/queries';
import { IconButton } from '@/components/Button';
import { Labelled, useInputStyles, type LabelProps } from '@/components/form/Inputs';
import { Row } from '@/components/Layout';
import { LinkRow } from '@/components/RowCard';
import { SearchField, useSettled } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { Empty, Pending } from '@/components/States';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useCommonT } from '@/i18n/common';
import { space, TOUCH_TARGET } from '@/theme';
import { contactLine } from './ContactParts';

function Choices({ onPick }: { onPick: (customer: Customer) => void }) {
  const t = useCommonT();
  const [search, setSearch] = useState('');
  const list = useList<Customer>('/customers', { q: useSettled(search.trim()), limit: 20 });
  return (
    <>
      <SearchField value={search} onChange={setSearch} />
      {list.items?.map((customer) => (
        <LinkRow
          key={customer.id}
          label={customer.name}
          hint={contactLine(customer)}
          trailing={null}
          onPress={() => onPick(customer)}
        />
      )) ?? <Pending query={list} />}
      {list.items?.length === 0 && <Empty title={t('noMatches')} />}
    </>
  );
}

interface CustomerPickerProps extends LabelProps {
  value: string | null;
  onChange: (id: string | null) => void;
}

/** A form field that holds a customer's id, chosen by searching. */
export function CustomerPicker({ value, onChange, ...labels }: CustomerPickerProps) {
  const t = useCommonT();
  const [isOpen, setOpen] = useState(false);
  const name = useRecord<Customer>(value && `/customers/${value}`).data?.name ?? '…';
  const pick = (customer: Customer) => {
    setRecord(`/customers/${customer.id}`, customer);
    onChange(customer.id);
    setOpen(false);
  };
  return (
    <Labelled {...labels}>
      <Row gap="none" style={useInputStyles().box}>
        <Touchable
          aria-label={`${labels.label}: ${value ? name : t('choose')}`}
          onPress={() => setOpen(true)}
          style={{
            flex: 1,
            minHeight: TOUCH_TARGET,
            justifyContent: 'center',
            paddingHorizontal: space.md,
          }}
        >
          <Text tone={value ? 'text' : 'muted'}>{value ? name : t('choose')}</Text>
        </Touchable>
        {value && (
          <IconButton icon={X} label={t('remove', { name })} onPress={() => onChange(null)} />
        )}
      </Row>
      {isOpen && (
        <Sheet title={labels.label} onClose={() => setOpen(false)}>
          <Choices onPick={pick} />
        </Sheet>
      )}
    </Labelled>
  );
}
