import type { CSSProperties } from 'react';
import { Button } from '../../src/components/Button';
import type {
  DateTimeFieldProps,
  DateTimePicker,
} from '../../src/device/dateTimePicker';
import { clockOf, dayOf, instantOf } from '../../src/domain/time';

const FRAME: CSSProperties = { position: 'relative' };
const UNSEEN: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** The browser's own input, unseen over the button that a phone shows. */
function Field({
  label,
  mode,
  value,
  text,
  timeZone,
  onChange,
}: DateTimeFieldProps) {
  const parts = {
    date: dayOf(value, timeZone),
    time: clockOf(value, timeZone),
  };
  function change(typed: string) {
    const { date, time }: typeof parts = { ...parts, [mode]: typed };
    onChange(instantOf(date, time, timeZone));
  }
  return (
    <div style={FRAME}>
      <div inert>
        <Button kind="quiet" size="small" label={text} onPress={() => {}} />
      </div>
      <input
        aria-label={label}
        type={mode}
        required
        {...(mode === 'date' && { min: '1971-01-01', max: '2100-12-31' })}
        value={parts[mode]}
        style={UNSEEN}
        onClick={event => event.currentTarget.showPicker()}
        onChange={({ target }) => target.validity.valid && change(target.value)}
      />
    </div>
  );
}

type LocaleWithWeeks = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

export const inputDateTimePicker: DateTimePicker = {
  Field,
  firstWeekday() {
    const locale: LocaleWithWeeks = new Intl.Locale(navigator.language);
    return (locale.getWeekInfo?.().firstDay ?? 0) % 7;
  },
};
