import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { TextInput } from 'react-native';
import { useCommonT } from '@/i18n/common';
import { space, useColors } from '@/theme';
import { IconButton } from './Button';
import { useInputStyles } from './form/Inputs';
import { Icon } from './Icon';
import { Row } from './Layout';

export function SearchField({
  value,
  onChange,
  label,
}: {
  value: string;
  onChange: (text: string) => void;
  label?: string;
}) {
  const t = useCommonT();
  const styles = useInputStyles();
  return (
    <Row gap="none" testID="search-field" style={[styles.box, { paddingLeft: space.md }]}>
      <Icon icon={Search} size={18} tone="muted" />
      <TextInput
        aria-label={label ?? t('search')}
        placeholder={label ?? t('search')}
        placeholderTextColor={useColors().muted}
        value={value}
        onChangeText={onChange}
        maxLength={200}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.text, { flex: 1, minWidth: 0 }]}
      />
      {value ? <IconButton icon={X} label={t('clearSearch')} onPress={() => onChange('')} /> : null}
    </Row>
  );
}

/** The value once it has stopped changing, as for searching while someone types. */
export function useSettled<Value>(value: Value, milliseconds = 250): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), milliseconds);
    return () => clearTimeout(timer);
  }, [value, milliseconds]);
  return settled;
}
