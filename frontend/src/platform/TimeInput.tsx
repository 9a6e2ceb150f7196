import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { Platform, Pressable, Text, type TextStyle } from 'react-native';

export interface TimeInputProps {
  label: string;
  placeholder: string;
  /** An ISO 8601 instant. */
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  style: TextStyle;
}

// Android has no combined picker: it asks for the date, then for the time.
const STEPS = Platform.OS === 'ios' ? (['datetime'] as const) : (['date', 'time'] as const);

export function TimeInput({ label, placeholder, value, onChange, style }: TimeInputProps) {
  const [step, setStep] = useState<number>();
  const mode = step === undefined ? undefined : STEPS[step];
  const shown = value ? moment(value) : moment().add(1, 'hour').startOf('hour');
  const text = value ? shown.format('lll') : placeholder;

  const toggle = () => {
    // The wheel reports only turns, so what it first shows must already be the value.
    if (Platform.OS === 'ios' && !mode) onChange(shown.toISOString());
    setStep(mode ? undefined : 0);
  };
  const pick = (time: Date) => {
    onChange(time.toISOString());
    if (Platform.OS === 'android') setStep((step ?? 0) + 1);
  };
  return (
    <>
      <Pressable role="button" aria-label={label} aria-valuetext={text} onPress={toggle}>
        <Text style={[style, { paddingVertical: 12 }]}>{text}</Text>
      </Pressable>
      {mode && (
        <DateTimePicker
          key={mode}
          mode={mode}
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          value={shown.toDate()}
          onValueChange={(_, time) => pick(time)}
          onDismiss={() => setStep(undefined)}
        />
      )}
    </>
  );
}
