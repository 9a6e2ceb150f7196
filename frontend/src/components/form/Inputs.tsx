import type { PropsWithChildren } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Switch } from 'react-native-paper';
import { font, makeStyles, radius, space, TOUCH_TARGET, useColors } from '@/theme';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

export interface LabelProps {
  label: string;
  hint?: string;
  error?: string;
}

function Remark({ hint, error }: Omit<LabelProps, 'label'>) {
  if (error)
    return (
      <Text variant="small" tone="danger" role="alert">
        {error}
      </Text>
    );
  return hint ? <Text variant="small">{hint}</Text> : null;
}

export function Labelled({ label, children, ...remark }: PropsWithChildren<LabelProps>) {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      <Remark {...remark} />
    </Column>
  );
}

const literal = { autoCapitalize: 'none', autoCorrect: false } as const;
const KEYBOARDS = {
  text: {},
  literal,
  email: { ...literal, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel' },
  number: { inputMode: 'decimal' },
  url: { ...literal, inputMode: 'url' },
  secret: { ...literal, secureTextEntry: true, autoComplete: 'new-password' },
} as const satisfies Record<string, TextInputProps>;

export interface InputProps extends LabelProps, Omit<TextInputProps, 'onChange'> {
  kind?: keyof typeof KEYBOARDS;
}

export function Input({ label, hint, error, kind = 'text', style, ...rest }: InputProps) {
  const styles = useInputStyles();
  return (
    <Labelled label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={useColors().muted}
        style={[
          styles.box,
          styles.text,
          rest.multiline && styles.multiline,
          error ? styles.invalid : null,
          style,
        ]}
        {...KEYBOARDS[kind]}
        {...rest}
      />
    </Labelled>
  );
}

export interface ToggleProps extends LabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled, ...remark }: ToggleProps) {
  return (
    <Row gap="md" style={{ minHeight: TOUCH_TARGET }}>
      <Column grow gap="none">
        <Text onPress={disabled ? undefined : () => onChange(!value)}>{label}</Text>
        <Remark {...remark} />
      </Column>
      <Switch aria-label={label} value={value} onValueChange={onChange} disabled={disabled} />
    </Row>
  );
}

export const useInputStyles = makeStyles((colors) => ({
  box: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  // Under 16, Safari on a phone zooms in on focus.
  text: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    fontFamily: font.body,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 104, paddingVertical: space.md, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
