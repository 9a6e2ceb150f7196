import type { Ref } from 'react';
import { Platform, TextInput, type TextInputKeyPressEvent, type TextStyle } from 'react-native';
import { useInputStyles } from '@/components/form/Inputs';
import { makeStyles, useColors } from '@/theme';
import { useT } from '../i18n';

/** A phone's input grows with its text by itself; a browser's has to be told. */
const GROWING = Platform.OS === 'web' ? ({ fieldSizing: 'content' } as TextStyle) : null;

interface DraftInputProps {
  ref: Ref<TextInput>;
  text: string;
  isNote: boolean;
  disabled: boolean;
  onChange: (text: string) => void;
  onSend: () => void;
}

export function DraftInput({ ref, text, isNote, disabled, onChange, onSend }: DraftInputProps) {
  const t = useT();
  const input = useInputStyles();
  const styles = useStyles();
  const sendOnShortcut = (event: TextInputKeyPressEvent) => {
    const { key, ctrlKey, metaKey } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || !(ctrlKey || metaKey)) return;
    event.preventDefault();
    onSend();
  };
  return (
    <TextInput
      ref={ref}
      multiline
      aria-label={t(isNote ? 'note' : 'reply')}
      aria-disabled={disabled}
      readOnly={disabled}
      placeholder={disabled ? undefined : t(isNote ? 'noteHint' : 'replyHint')}
      placeholderTextColor={useColors().muted}
      value={text}
      onChangeText={onChange}
      onKeyPress={sendOnShortcut}
      style={[
        input.box,
        input.text,
        styles.input,
        GROWING,
        isNote && styles.note,
        disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  input: { maxHeight: 160, paddingVertical: 11, textAlignVertical: 'top' },
  note: { backgroundColor: colors.attentionFill, borderColor: colors.attention },
  disabled: { backgroundColor: colors.fill },
}));
