import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { formatCount } from '../domain/text';
import { themedStyles } from '../hooks/useStyles';
import { RADIUS } from '../theme/measures';
import { SHADOWS } from '../theme/shadows';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  /** An option with an icon shows only that. */
  options: { value: Value; label: string; count?: number; icon?: IconName }[];
  value: Value;
  onChange(value: Value): void;
};

/** One choice of a few, in a capsule that scrolls where they do not fit. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const isInLaterHalf =
    options.findIndex(option => option.value === value) >= options.length / 2;
  useEffect(() => {
    const view = scroller.current;
    if (isInLaterHalf) {
      view?.scrollToEnd({ animated });
      return () => view?.scrollTo({ x: 0, animated });
    }
  }, [isInLaterHalf, animated]);

  return (
    <View style={styles.capsule}>
      <ScrollView
        ref={scroller}
        horizontal
        role="radiogroup"
        aria-label={label}
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.track}
      >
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
              {!!figure && (
                <Text variant="caption" color={isChosen ? 'onAction' : 'quiet'}>
                  {figure}
                </Text>
              )}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  capsule: {
    overflow: 'hidden',
    borderRadius: RADIUS.capsule,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.card,
    boxShadow: SHADOWS.floating,
  },
  track: { flexGrow: 1, paddingHorizontal: 2 },
  target: { flexGrow: 1, paddingHorizontal: 2 },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: 36,
    paddingHorizontal: 9,
    borderRadius: RADIUS.capsule,
  },
  round: { width: 40, height: 40, paddingHorizontal: 0 },
  chosen: { backgroundColor: palette.action },
}));
