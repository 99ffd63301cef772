import { View } from 'react-native';
import { formatCount } from '../domain/text';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { themedStyles } from '../hooks/useStyles';
import { RADIUS, TOUCH_TARGET } from '../theme/measures';
import { SHADOWS } from '../theme/shadows';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  /** An option with an icon shows only that. A count is only spoken where room is short. */
  options: { value: Value; label: string; count?: number; icon?: IconName }[];
  value: Value;
  onChange(value: Value): void;
};

/** One choice of a few, in a capsule that wraps where they do not fit. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View role="radiogroup" aria-label={label} style={styles.capsule}>
      {options.map(({ icon, count, ...option }) => {
        const isChosen = option.value === value;
        const color = isChosen ? 'onAction' : 'text';
        const figure = count === undefined ? '' : formatCount(count);
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            label={`${option.label} ${figure}`.trim()}
            onPress={() => onChange(option.value)}
            style={styles.target}
            shape={[
              styles.segment,
              icon && styles.round,
              isChosen && styles.chosen,
            ]}
          >
            {icon ? (
              <Icon name={icon} size={18} color={color} />
            ) : (
              <Text variant="caption" weight="semibold" color={color}>
                {option.label}
              </Text>
            )}
            {!!figure && !isNarrow && (
              <Text variant="caption" color={isChosen ? 'onAction' : 'quiet'}>
                {figure}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  capsule: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 2,
    borderRadius: TOUCH_TARGET / 2 + 1,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.card,
    boxShadow: SHADOWS.floating,
  },
  target: { flexGrow: 1, paddingHorizontal: 2 },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: 36,
    paddingHorizontal: 6,
    borderRadius: RADIUS.capsule,
  },
  round: { width: 40, height: 40, paddingHorizontal: 0 },
  chosen: { backgroundColor: palette.action },
}));
