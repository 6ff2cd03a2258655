import { colors, size, space, type } from '../../styles/tokens';
import { toCalendarDate } from '../../utils/dates';
import { useNow } from '../../utils/useNow';

export function DatePicker({ label, value, onChange, onFocusChange }) {
  return (
    <input
      type="date"
      aria-label={label}
      min={toCalendarDate(useNow())}
      value={value ?? ''}
      onChange={({ target }) => onChange(target.value || null)}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      style={{ ...style, color: value ? colors.text : colors.muted }}
    />
  );
}

const style = {
  flex: 1,
  minWidth: 0,
  height: size.touch,
  padding: `0 ${space.sm}px 0 0`,
  border: 0,
  background: 'none',
  fontFamily: type.large.fontFamily,
  fontSize: type.large.fontSize,
};
