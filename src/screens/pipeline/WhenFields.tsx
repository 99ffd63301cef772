import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useRuntime } from '../../context/RuntimeContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { clockOf, dayOf, instantOf } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { layout } from '../../theme/measures';
import { clockTime, nearDate, phoneTimeZone } from '../../utils/formatTime';

/** A date and a time in the workspace's zone. Changing one keeps the other. */
export function WhenFields({
  value,
  onChange,
}: {
  value: number;
  onChange(value: number): void;
}) {
  const { Field } = useRuntime().device.dateTimePicker;
  const { timeZone } = useWorkspace();
  const now = useNow();
  const combine = (date: number, time: number) =>
    onChange(
      instantOf(dayOf(date, timeZone), clockOf(time, timeZone), timeZone),
    );
  return (
    <View style={[layout.wrap, layout.shrink]}>
      <Field
        label="Date"
        mode="date"
        value={value}
        timeZone={timeZone}
        text={nearDate(value, now, timeZone)}
        onChange={date => combine(date, value)}
      />
      <Field
        label="Time"
        mode="time"
        value={value}
        timeZone={timeZone}
        text={clockTime(value, timeZone)}
        onChange={time => combine(value, time)}
      />
    </View>
  );
}

/** Says what Scheduled means, and asks for notifications at the moment they make sense. */
export function ReminderNote() {
  const { notifications } = useRuntime().device;
  const { timeZone } = useWorkspace();
  const [isAllowed, setAllowed] = useState(true);
  useEffect(() => {
    notifications.requestPermission().then(setAllowed, () => setAllowed(false));
  }, [notifications]);
  return (
    <Text variant="caption" color={isAllowed ? 'quiet' : 'warning'}>
      {isAllowed
        ? 'You’ll get a reminder.'
        : 'Allow notifications in your phone’s settings to get a reminder.'}
      {' Nothing posts by itself.'}
      {timeZone !== phoneTimeZone() &&
        ` Times are in ${timeZone.replace(/_/g, ' ')}.`}
    </Text>
  );
}
