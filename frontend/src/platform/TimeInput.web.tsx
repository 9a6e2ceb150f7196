import moment from 'moment';
import type { TimeInputProps } from './TimeInput';

export function TimeInput({ label, value, onChange, style }: TimeInputProps) {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      max="2999-12-31T23:59"
      value={value ? moment(value).format('YYYY-MM-DDTHH:mm') : ''}
      onChange={({ target }) => onChange(target.value ? moment(target.value).toISOString() : null)}
      style={{
        border: 0,
        background: 'none',
        minHeight: style.minHeight as number,
        paddingInline: style.paddingHorizontal as number,
        color: style.color as string,
        fontFamily: style.fontFamily,
        fontSize: style.fontSize,
      }}
    />
  );
}
