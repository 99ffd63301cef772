import NativePicker from '@react-native-community/datetimepicker';
import type {
  DateTimeFieldProps,
  DateTimePicker,
} from '../src/device/dateTimePicker';

function Field({ label, mode, value, timeZone, onChange }: DateTimeFieldProps) {
  return (
    <NativePicker
      accessibilityLabel={label}
      mode={mode}
      value={new Date(value)}
      timeZoneName={timeZone}
      onChange={(_, date) => date && onChange(date.getTime())}
    />
  );
}

export const dateTimePicker: DateTimePicker = { Field };
