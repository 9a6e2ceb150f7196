import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Platform, StyleSheet, View, type TextStyle } from 'react-native';
import { useCommonT } from '@/i18n/common';
import { space, useColors } from '@/theme';
import { Button } from '../Button';
import { ToggleChip } from '../Chip';
import { Icon } from '../Icon';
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
      style={Platform.OS !== 'ios' && [box, styles.text, Platform.OS === 'web' && own.bare]}
    >
      {[...(chosen ? [] : [{ value: '', label: t('choose') }]), ...options].map((option) => (
        <Picker.Item key={String(option.value)} value={String(option.value)} label={option.label} />
      ))}
    </Picker>
  );
  const arrow = (
    <View style={own.arrow}>
      <Icon icon={ChevronDown} size={18} tone="muted" />
    </View>
  );
  if (Platform.OS !== 'ios') {
    return (
      <Labelled {...labels}>
        <View>
          {picker}
          {Platform.OS === 'web' && arrow}
        </View>
      </Labelled>
    );
  }

  // On iOS the picker is a tall wheel, so it opens in a sheet.
  const close = () => setOpen(false);
  return (
    <Labelled {...labels}>
      <Touchable
        aria-label={labels.label}
        aria-valuetext={chosen?.label}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[box, { padding: space.md, paddingRight: ARROW_ROOM }]}
      >
        <Text>{chosen?.label ?? t('choose')}</Text>
        {arrow}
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

const ARROW_ROOM = 40;

const own = StyleSheet.create({
  // A browser draws its own arrow hard against the border.
  bare: { appearance: 'none', paddingRight: ARROW_ROOM, textOverflow: 'ellipsis' } as TextStyle,
  arrow: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: space.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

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
