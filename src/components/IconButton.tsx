import type { ReactNode } from 'react';
import { themedStyles } from '../hooks/useStyles';
import { HEADER_CIRCLE, RADIUS } from '../theme/measures';
import { SHADOWS } from '../theme/shadows';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** Drawn in place of an icon. */
  children?: ReactNode;
  kind?: 'floating' | 'main' | 'quiet' | 'plain';
  size?: number;
  disabled?: boolean;
};

export function IconButton({
  icon,
  children,
  kind = 'floating',
  size = HEADER_CIRCLE,
  ...props
}: Props) {
  const styles = useStyles();
  const color =
    kind === 'main' ? 'onAction' : kind === 'plain' ? 'quiet' : 'text';
  return (
    <Touchable
      {...props}
      style={props.disabled && styles.disabled}
      shape={[
        styles.circle,
        kind !== 'plain' && styles[kind],
        { width: size, height: size },
      ]}
    >
      {icon ? <Icon name={icon} color={color} /> : children}
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
  },
  floating: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.rule,
    boxShadow: SHADOWS.floating,
  },
  main: { backgroundColor: palette.action },
  quiet: { backgroundColor: palette.fill },
  disabled: { opacity: 0.4 },
}));
