import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { PRESS_SPRING, TOUCH_TARGET } from '../theme/measures';

export type TouchableProps = Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> & {
  label: string;
  onPress(): void;
  /** The visible shape, which may be smaller than the touch target around it. */
  shape?: StyleProp<ViewStyle>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every button: labelled, thumb-sized, and springing when pressed. */
export function Touchable({
  label,
  onPress,
  shape,
  style,
  children,
  ...props
}: TouchableProps) {
  const pressed = useSharedValue(0);
  const feedback = useAnimatedStyle(() => ({
    opacity: 1 - 0.2 * pressed.value,
    transform: [{ scale: 1 + 0.03 * pressed.value }],
  }));
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      style={[styles.target, style]}
      onPress={() => onPress()}
      onPressIn={() => pressed.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressed.set(withSpring(0, PRESS_SPRING))}
    >
      <Animated.View style={[shape, feedback]}>{children}</Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
  },
});
