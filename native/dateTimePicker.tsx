import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';
import { Button } from '../src/components/Button';
import { useAppearance } from '../src/context/AppearanceContext';
import type {
  DateTimeFieldProps,
  DateTimePicker,
} from '../src/device/dateTimePicker';

function pickerOptions({
  mode,
  value,
  timeZone,
  onChange,
}: DateTimeFieldProps) {
  return {
    mode,
    value: new Date(value),
    timeZoneName: timeZone,
    onValueChange: (_: unknown, date: Date) => onChange(date.getTime()),
  };
}

/** Android's picker is a dialog, which the component would open as soon as it was drawn. */
function DialogField(props: DateTimeFieldProps) {
  return (
    <Button
      kind="quiet"
      size="small"
      label={props.text}
      spokenLabel={`${props.label}, ${props.text}`}
      onPress={() => DateTimePickerAndroid.open(pickerOptions(props))}
    />
  );
}

function CompactField(props: DateTimeFieldProps) {
  const { scheme, palette } = useAppearance();
  return (
    <NativePicker
      {...pickerOptions(props)}
      accessibilityLabel={props.label}
      display="compact"
      themeVariant={scheme}
      accentColor={palette.link}
    />
  );
}

export const dateTimePicker: DateTimePicker = {
  Field: Platform.OS === 'android' ? DialogField : CompactField,
  firstWeekday: () => (getCalendars()[0].firstWeekday ?? 1) - 1,
};
