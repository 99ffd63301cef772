import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { themedStyles, usePalette } from '../hooks/useStyles';
import { layout, RADIUS } from '../theme/measures';
import type { ColorName } from '../theme/palette';
import { SHADOWS } from '../theme/shadows';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  main: 'onAction',
  outline: 'text',
  quiet: 'text',
  plain: 'supporting',
  danger: 'error',
} satisfies Record<string, ColorName>;

type Props = {
  label: string;
  /** What a screen reader says, where the label alone is ambiguous. */
  spokenLabel?: string;
  onPress(): void;
  kind?: keyof typeof LABEL_COLORS;
  /** `block` fills its row. `capsule` and `small` hug their label. */
  size?: 'block' | 'capsule' | 'small';
  icon?: IconName;
  iconAfter?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  spokenLabel,
  kind = 'main',
  size = 'block',
  icon,
  iconAfter,
  isBusy,
  disabled,
  ...props
}: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const color = disabled ? 'quiet' : LABEL_COLORS[kind];
  return (
    <Touchable
      {...props}
      label={spokenLabel ?? label}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      shape={[
        styles.shape,
        styles[size],
        styles[kind],
        disabled && kind !== 'plain' && styles.quiet,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size="small" color={palette[color]} />
      ) : (
        icon && <Icon name={icon} size={17} color={color} />
      )}
      <Text
        variant={size === 'block' ? 'row' : 'section'}
        color={color}
        style={[layout.shrink, layout.centeredText]}
      >
        {label}
      </Text>
      {iconAfter && <Icon name={iconAfter} size={17} color={color} />}
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  shape: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  block: {
    minHeight: 50,
    paddingVertical: 10,
    paddingHorizontal: 16,
    borderRadius: RADIUS.button,
  },
  capsule: {
    minHeight: 44,
    paddingVertical: 8,
    paddingHorizontal: 16,
    borderRadius: RADIUS.capsule,
  },
  small: {
    minHeight: 34,
    marginVertical: 3,
    paddingVertical: 5,
    paddingHorizontal: 13,
    borderRadius: RADIUS.capsule,
  },
  main: { backgroundColor: palette.action },
  outline: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.outline,
    boxShadow: SHADOWS.card,
  },
  quiet: { backgroundColor: palette.fill },
  plain: { paddingHorizontal: 4 },
  danger: { backgroundColor: palette.errorFill },
}));
