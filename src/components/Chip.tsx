import type { ReactNode } from 'react';
import { formatCount } from '../domain/text';
import { themedStyles } from '../hooks/useStyles';
import { layout, RADIUS } from '../theme/measures';
import { SHADOWS } from '../theme/shadows';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  count?: number;
  isSelected: boolean;
  onPress(): void;
  /** `radio` for one choice of several, `checkbox` for choices that combine. */
  role?: 'radio' | 'checkbox';
  leading?: ReactNode;
};

export function Chip({
  label,
  count,
  isSelected,
  onPress,
  role = 'radio',
  leading,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      label={count === undefined ? label : `${label} ${formatCount(count)}`}
      onPress={onPress}
      shape={[styles.chip, isSelected && styles.selected]}
    >
      {leading}
      <Text
        variant="section"
        numberOfLines={1}
        color={isSelected ? 'onAction' : 'text'}
        style={layout.shrink}
      >
        {label}
      </Text>
      {count !== undefined && (
        <Text
          variant="section"
          weight="medium"
          color={isSelected ? 'onAction' : 'quiet'}
        >
          {formatCount(count)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    marginVertical: 3,
    paddingHorizontal: 12,
    borderRadius: RADIUS.capsule,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    boxShadow: SHADOWS.card,
  },
  selected: { backgroundColor: palette.action, borderColor: palette.action },
}));
