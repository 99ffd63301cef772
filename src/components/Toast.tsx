import { AccessibilityInfo, Platform, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import NativeToast, {
  type ToastConfigParams,
  type ToastPosition,
} from 'react-native-toast-message';
import { problemOf, type Problem } from '../domain/errors';
import { useBottomInset } from '../hooks/useBottomSpace';
import { themedStyles } from '../hooks/useStyles';
import {
  GUTTER,
  HEADER_CIRCLE,
  layout,
  RADIUS,
  TAB_BAR_HEIGHT,
} from '../theme/measures';
import { SHADOWS } from '../theme/shadows';
import { Text } from './Text';
import { Pinned } from './TextScale';
import { Touchable } from './Touchable';

type ToastAction = { label: string; onPress(): unknown };

const AT_ONCE = { type: 'timing', duration: 0 } as const;

/** A note sits under the header, clear of composers. One with a button sits in the thumb's reach, unless told otherwise. */
export function showToast(
  message: string,
  action?: ToastAction,
  position: ToastPosition = action ? 'bottom' : 'top',
): void {
  // VoiceOver has no live regions.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibility(message);
  }
  NativeToast.show({
    type: 'note',
    text1: message,
    props: { action },
    position,
    visibilityTime: action ? 7000 : 4000,
  });
}

export function showProblem({ message }: Problem): void {
  showToast(message);
}

/** For the `catch` of something that nothing waits for. */
export function showFailure(error: unknown): void {
  showProblem(problemOf(error));
}

function Note({
  text1,
  isVisible,
  hide,
  props: { action },
}: ToastConfigParams<{ action?: ToastAction }>) {
  const styles = useStyles();
  return (
    isVisible && (
      <View role="status" aria-live="polite" style={styles.note}>
        <Text
          variant="section"
          weight="medium"
          color="onAction"
          style={[layout.shrink, styles.message]}
        >
          {text1}
        </Text>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => {
              hide();
              Promise.resolve(action.onPress()).catch(showFailure);
            }}
          >
            <Text variant="section" weight="bold" color="onAction">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    )
  );
}

const CONFIG = {
  note: (params: ToastConfigParams<{ action?: ToastAction }>) => (
    <Pinned>
      <Note {...params} />
    </Pinned>
  ),
};

export function ToastHost() {
  return (
    <NativeToast
      config={CONFIG}
      type="note"
      animationConfig={useReducedMotion() ? AT_ONCE : undefined}
      bottomOffset={useBottomInset() + TAB_BAR_HEIGHT + 10}
      topOffset={useSafeAreaInsets().top + HEADER_CIRCLE + GUTTER}
    />
  );
}

const useStyles = themedStyles(palette => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    maxWidth: '92%',
    paddingHorizontal: 18,
    borderRadius: RADIUS.composer,
    backgroundColor: palette.action,
    boxShadow: SHADOWS.raised,
  },
  message: { paddingVertical: 12 },
}));
