import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import type {
  DateTimeFieldProps,
  DateTimePicker,
} from '../../src/device/dateTimePicker';

function Field({ label, mode, value, timeZone, onChange }: DateTimeFieldProps) {
  const parts = {
    date: formatInTimeZone(value, timeZone, 'yyyy-MM-dd'),
    time: formatInTimeZone(value, timeZone, 'HH:mm'),
  };
  function change(typed: string) {
    const { date, time } = { ...parts, [mode]: typed || parts[mode] };
    onChange(fromZonedTime(`${date}T${time}`, timeZone).getTime());
  }
  return (
    <input
      aria-label={label}
      type={mode}
      value={parts[mode]}
      onChange={event => change(event.target.value)}
    />
  );
}

export const inputDateTimePicker: DateTimePicker = { Field };
