import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useCommonT } from '@/i18n/common';
import { useColors } from '@/theme';
import { Button } from '../Button';
import { ToggleChip } from '../Chip';
import { Row } from '../Layout';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Labelled, useInputStyles, type LabelProps } from './Inputs';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SelectProps<Value> extends LabelProps {
  /** Add `{value: null, label}` to offer "none". */
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function Select<Value>({
  options,
  value,
  onChange,
  disabled,
  ...labels
}: SelectProps<Value>) {
  const t = useCommonT();
  const styles = useInputStyles();
  const colors = useColors();
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => (option.value ?? null) === (value ?? null));
  const box = [styles.box, labels.error ? styles.invalid : null];
  const picker = (
    <Picker
      accessibilityLabel={labels.label}
      enabled={!disabled}
      selectedValue={chosen ? String(chosen.value) : ''}
      onValueChange={(picked) => {
        const option = options.find((option) => String(option.value) === picked);
        if (option) onChange(option.value);
      }}
      dropdownIconColor={colors.muted}
      itemStyle={{ color: colors.text }}
      style={Platform.OS !== 'ios' && [box, styles.text]}
    >
      {[...(chosen ? [] : [{ value: '', label: t('choose') }]), ...options].map((option) => (
        <Picker.Item key={String(option.value)} value={String(option.value)} label={option.label} />
      ))}
    </Picker>
  );
  if (Platform.OS !== 'ios') return <Labelled {...labels}>{picker}</Labelled>;

  // On iOS the picker is a tall wheel, so it opens in a sheet.
  const close = () => setOpen(false);
  return (
    <Labelled {...labels}>
      <Touchable
        aria-label={labels.label}
        aria-valuetext={chosen?.label}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[box, { padding: 12 }]}
      >
        <Text>{chosen?.label ?? t('choose')}</Text>
      </Touchable>
      {isOpen && (
        <Sheet
          title={labels.label}
          onClose={close}
          footer={<Button kind="primary" label={t('done')} onPress={close} />}
        >
          {picker}
        </Sheet>
      )}
    </Labelled>
  );
}

export interface MultiSelectProps<Value> extends LabelProps {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

const SHOWN_AT_ONCE = 12;

/** Chips to tick. A long list shows those ticked, and the rest by searching. */
export function MultiSelect<Value>({
  options,
  value,
  onChange,
  ...labels
}: MultiSelectProps<Value>) {
  const [search, setSearch] = useState('');
  const matches = options
    .filter(({ label }) => label.toLowerCase().includes(search.toLowerCase()))
    .slice(0, SHOWN_AT_ONCE);
  const shown = options.filter(
    (option) => value.includes(option.value) || matches.includes(option),
  );
  const toggle = (one: Value) =>
    onChange(value.includes(one) ? value.filter((other) => other !== one) : [...value, one]);
  return (
    <Labelled {...labels}>
      {options.length > SHOWN_AT_ONCE && <SearchField value={search} onChange={setSearch} />}
      <Row wrap role="group" aria-label={labels.label} style={{ rowGap: 0 }}>
        {shown.map((option) => (
          <ToggleChip
            key={String(option.value)}
            label={option.label}
            selected={value.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </Row>
    </Labelled>
  );
}
