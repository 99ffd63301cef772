import { Pressable, Switch } from 'react-native';
import { usePalette } from '../hooks/useStyles';
import type { IconName } from './Icon';
import { Row } from './Row';

type Props = {
  icon: IconName;
  title: string;
  detail: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
};

export function SwitchRow({ value, disabled, onChange, ...row }: Props) {
  const palette = usePalette();
  // The second is the name that react-native-web reads.
  const thumb = {
    thumbColor: palette.markGround,
    activeThumbColor: palette.markGround,
  };
  return (
    // The whole row is the touch target. Screen readers use the switch itself.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => !disabled && onChange(!value)}
    >
      <Row
        {...row}
        trailing={
          <Switch
            {...thumb}
            aria-label={row.title}
            value={value}
            disabled={disabled}
            onValueChange={onChange}
            trackColor={{ true: palette.positive, false: palette.fieldOutline }}
          />
        }
      />
    </Pressable>
  );
}
